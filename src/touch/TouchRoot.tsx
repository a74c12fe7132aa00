import {useEffect, useState} from 'react';
import type {ReactNode} from 'react';
import {AppState, View} from 'react-native';
import type {GestureResponderEvent} from 'react-native';
import type {Point} from '../geometry';
import {common} from '../theme';
import {TouchContext} from './context';
import {createTouches} from './touches';

interface TouchRootProps {
  children: ReactNode;
}

const pointsOf = ({nativeEvent}: GestureResponderEvent): Point[] =>
  Array.from(nativeEvent.changedTouches, ({pageX: x, pageY: y}) => ({x, y}));

/** Also hears the taps that land on no control of ours, since they too start or carry on a run. */
const TouchRoot = ({children}: TouchRootProps) => {
  const [scope] = useState(() => ({touches: createTouches(), surfaces: []}));
  const {runs, endHolds} = scope.touches;

  useEffect(() => {
    const subscription = AppState.addEventListener('change', endHolds);
    return () => subscription.remove();
  }, [endHolds]);

  return (
    <TouchContext value={scope}>
      <View
        onTouchStart={event =>
          pointsOf(event).forEach(point => runs.land(point))
        }
        onTouchEnd={event =>
          pointsOf(event)
            .flatMap(point => runs.near(point) ?? [])
            .forEach(runs.prolong)
        }
        style={common.fill}>
        {children}
      </View>
    </TouchContext>
  );
};

export default TouchRoot;
