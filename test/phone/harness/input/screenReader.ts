import type {Fabric} from '../fabric';
import {isSpoken, nameOf} from '../views';
import type {View} from '../views';

/** Sends what TalkBack or VoiceOver would. It returns false if VoiceOver has nothing to send. */
export const performAction = (
  fabric: Fabric,
  view: View,
  actionName: string,
): boolean => {
  const {accessible, accessibilityActions, onAccessibilityTap} = view.props;
  const listed = accessibilityActions?.some(({name}) => name === actionName);
  const doubleTap = actionName === 'activate';
  if (!accessible || !isSpoken(view) || !(listed || doubleTap)) {
    throw new Error(`A screen reader cannot ${actionName} ${nameOf(view)}`);
  }
  if (fabric.platform === 'android' || !doubleTap) {
    fabric.send(view, listed ? 'AccessibilityAction' : 'Click', {actionName});
    return true;
  }
  if (onAccessibilityTap) {
    fabric.send(view, 'AccessibilityTap');
  }
  return !!onAccessibilityTap;
};
