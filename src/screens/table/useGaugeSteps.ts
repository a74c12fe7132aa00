import {readGauge} from '../../game/gauges';
import type {Gauge} from '../../game/moves';
import {requireSession} from '../../state/gameStore';
import {useStores} from '../../state/hooks';
import type {Steppable} from '../../touch/hold';

export const useGaugeSteps = (gauge: Gauge): Steppable => {
  const {games} = useStores();
  return {
    read: () => readGauge(requireSession(games.getState()).tallies, gauge),
    step: by => games.dispatch({type: 'step', gauge, by}),
    takeBack: by => games.dispatch({type: 'takeBack', gauge, by}),
  };
};
