import {useRef} from 'react';
import type {ViewProps} from 'react-native';
import type {Size} from '../geometry';
import {useStores} from '../state/hooks';
import {common} from '../theme';
import FingerArea from './FingerArea';
import FlashView from './FlashView';
import {startHold} from './hold';
import type {Steppable} from './hold';
import PressedView from './PressedView';
import type {CountFinger} from './PressedView';
import {announce, asButton} from './screenReader';

interface HoldAreaProps extends ViewProps, Size {
  target: Steppable;
  direction: 1 | -1;
  kind: 'half' | 'stepper';
}

/** Steps once as a finger lands, and repeats while it stays. */
const HoldArea = ({
  target,
  direction,
  kind,
  width,
  height,
  style,
  ...props
}: HoldAreaProps) => {
  const {tick} = useStores();
  const fingers = useRef<CountFinger>(null);

  const Face = kind === 'half' ? FlashView : PressedView;

  const step = (size: number) => {
    const changed = target.step(size * direction);
    if (changed) {
      tick();
    }
    return changed;
  };

  const onFinger = () => {
    fingers.current?.(1);
    const hold = startHold(kind, step, size =>
      target.takeBack(size * direction),
    );
    return {
      box: {left: 0, top: 0, width, height},
      onTaken: hold.takeBack,
      onLeave() {
        hold.stop();
        fingers.current?.(-1);
      },
    };
  };

  return (
    <FingerArea onFinger={onFinger}>
      <Face
        {...asButton(props['aria-label'], () => {
          step(1);
          announce(String(target.read()));
        })}
        {...props}
        fingers={fingers}
        pressedStyle={common.flash}
        style={[common.centre, {width, height}, style]}
      />
    </FingerArea>
  );
};

export default HoldArea;
