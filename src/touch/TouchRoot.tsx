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

/** Also hears the fingers on no control of ours, since they too make runs and are cancelled. */
const TouchRoot = ({children}: TouchRootProps) => {
  const [scope] = useState(() => ({touches: createTouches(), surfaces: []}));
  const {runs, interrupt, count} = scope.touches;

  useEffect(() => {
    const subscription = AppState.addEventListener('change', interrupt);
    return () => subscription.remove();
  }, [interrupt]);

  return (
    <TouchContext value={scope}>
      <View
        onTouchStart={event => {
          count(event.nativeEvent.touches.length, 0);
          pointsOf(event).forEach(point => runs.land(point));
        }}
        onTouchEnd={event => {
          count(event.nativeEvent.touches.length, 0);
          pointsOf(event)
            .flatMap(point => runs.near(point) ?? [])
            .forEach(runs.prolong);
        }}
        onTouchCancel={({nativeEvent: {touches, changedTouches}}) =>
          count(touches.length, changedTouches.length)
        }
        style={common.fill}>
        {children}
      </View>
    </TouchContext>
  );
};

export default TouchRoot;
