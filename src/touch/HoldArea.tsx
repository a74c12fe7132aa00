import {useEffect, useRef} from 'react';
import {AccessibilityInfo} from 'react-native';
import {useStores} from '../state/hooks';
import FingerArea from './FingerArea';
import type {AreaProps} from './FingerArea';
import type {Finger} from './trackFingers';

/** A number that steps act on. */
export interface Steppable {
  /** Returns the way to take the step back, or nothing if it changed nothing. */
  step(by: number): (() => void) | undefined;
  read(): number;
}

interface HoldAreaProps extends AreaProps {
  target: Steppable;
  direction: 1 | -1;
}

/** Steps once as a finger lands, and repeats while it stays. */
const HoldArea = ({target, direction, ...props}: HoldAreaProps) => {
  const {holds, tick} = useStores();
  const running = useRef(new Set<() => void>()).current;

  useEffect(() => () => running.forEach(end => end()), [running]);

  const step = (size: number) => {
    const takeBack = target.step(size * direction);
    if (takeBack) {
      tick();
    }
    return takeBack;
  };

  const onFinger = (): Finger => {
    let takeBack = step(1);
    const end = holds.start(size => {
      takeBack = undefined;
      step(size);
    });
    running.add(end);
    return {
      onLeave() {
        end();
        running.delete(end);
      },
      onCancel: () => takeBack?.(),
    };
  };

  const onActivate = () => {
    step(1);
    AccessibilityInfo.announceForAccessibility(String(target.read()));
  };

  return <FingerArea {...props} onFinger={onFinger} onActivate={onActivate} />;
};

export default HoldArea;
