import {useMemo} from 'react';
import type {ReactElement} from 'react';
import {GestureDetector, usePanGesture} from 'react-native-gesture-handler';
import type {Point} from '../geometry';
import {useSurface} from './context';
import {trackFingers} from './trackFingers';
import type {PlacedFinger} from './trackFingers';
import {useLatest} from './useLatest';

interface FingerAreaProps {
  /** Given where a finger lands, in the view's own frame. */
  onFinger: (point: Point) => PlacedFinger;
  /** When this changes, the area is no longer what a run of taps was aimed at. */
  look?: unknown;
  /** One view that is not collapsable. */
  children: ReactElement;
}

/**
 * Hears each finger on a view, whatever other fingers do. React Native's own touches have one
 * responder for the whole app, so this listens through gesture-handler.
 */
const FingerArea = ({onFinger, look, children}: FingerAreaProps) => {
  const scope = useSurface(look);
  const latest = useLatest(onFinger);
  const gesture = usePanGesture(
    useMemo(
      () => trackFingers(scope, point => latest.current(point)),
      [scope, latest],
    ),
  );
  return (
    <GestureDetector
      gesture={gesture}
      touchAction={scope.scrolls ? 'manipulation' : 'none'}>
      {children}
    </GestureDetector>
  );
};

export default FingerArea;
