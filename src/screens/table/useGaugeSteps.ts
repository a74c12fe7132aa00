import {AccessibilityInfo} from 'react-native';
import type {Steppable} from '../../components/touch/HoldArea';
import {readGauge} from '../../game/table';
import type {Gauge} from '../../game/types';
import {useStores} from '../../state/hooks';

export const useGaugeSteps = (gauge: Gauge): Steppable => {
  const {games} = useStores();
  return {
    step: by =>
      games.dispatch({kind: 'step', gauge, by})
        ? () => games.dispatch({kind: 'takeBack', gauge, by})
        : undefined,
    announce() {
      const {session} = games.getState();
      if (session) {
        AccessibilityInfo.announceForAccessibility(
          String(readGauge(session.table, gauge)),
        );
      }
    },
  };
};
