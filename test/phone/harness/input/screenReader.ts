import type {Engine} from '../engine';
import type {Fabric} from '../fabric';
import {ancestry, isSpoken, nameOf} from '../views';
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

/** The gesture goes to the nearest view around the focus that handles it. */
export const performEscape = (fabric: Fabric, focus: View): void => {
  const view = ancestry(focus).find(({props}) => props.onAccessibilityEscape);
  if (!view) {
    throw new Error(`Nothing around ${nameOf(focus)} handles an escape`);
  }
  fabric.send(view, 'AccessibilityEscape');
};

export const screenReaderModules = (
  engine: Engine,
  isOn: boolean,
): Record<string, object> => {
  const tell = (answer: (state: boolean) => void) =>
    engine.later(() => answer(isOn));
  return {
    AccessibilityInfo: {isTouchExplorationEnabled: tell},
    AccessibilityManager: {getCurrentVoiceOverState: tell},
  };
};
