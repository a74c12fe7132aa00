import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useState} from 'react';
import type {GameState} from '../state/gameStore';
import {useStores} from '../state/hooks';

/** For a screen that stays mounted under the Table and must not redraw on its taps. */
export const useGameWhileFocused = (): GameState => {
  const {games} = useStores();
  const [state, setState] = useState(games.getState);
  useFocusEffect(
    useCallback(() => {
      setState(games.getState());
      return games.subscribe(next => setState(next));
    }, [games]),
  );
  return state;
};
