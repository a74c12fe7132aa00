import {useRef} from 'react';
import type {ViewProps} from 'react-native';
import {common} from '../theme';
import FingerArea from './FingerArea';
import PressedView from './PressedView';
import type {CountFinger} from './PressedView';
import {asButton} from './screenReader';
import {useLatest} from './useLatest';

export interface ButtonBaseProps extends Omit<ViewProps, 'hitSlop'> {
  onPress?: () => unknown;
  disabled?: boolean;
}

/** A button that works while other players' fingers are on the screen. */
const FingerButton = ({onPress, disabled, ...props}: ButtonBaseProps) => {
  const fingers = useRef<CountFinger>(null);
  const latest = useLatest(disabled ? undefined : onPress);
  const press = () => {
    latest.current?.();
  };
  const onFinger = () => {
    if (disabled) {
      return {};
    }
    fingers.current?.(1);
    return {onLeave: () => fingers.current?.(-1), onLift: press};
  };
  return (
    <FingerArea onFinger={onFinger} look={props['aria-checked']}>
      <PressedView
        {...asButton(props['aria-label'], disabled ? undefined : press)}
        {...props}
        fingers={fingers}
        pressedStyle={common.pressed}
      />
    </FingerArea>
  );
};

export default FingerButton;
