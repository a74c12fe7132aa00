import type {Steppable} from '../../touch/hold';
import {readGauge} from '../../game/table';
import type {Gauge} from '../../game/types';
import {requireSession} from '../../state/gameStore';
import {useStores} from '../../state/hooks';

export const useGaugeSteps = (gauge: Gauge): Steppable => {
  const {games} = useStores();
  return {
    read: () => readGauge(requireSession(games.getState()).table, gauge),
    step: by => games.dispatch({kind: 'step', gauge, by}),
    takeBack: by => games.dispatch({kind: 'takeBack', gauge, by}),
  };
};
