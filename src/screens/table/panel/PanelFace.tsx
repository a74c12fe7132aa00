import {StyleSheet, View} from 'react-native';
import {useShallow} from 'zustand/react/shallow';
import type {Box, Size} from '../../../geometry';
import {threatsTo} from '../../../game/commanders';
import {eliminationReason} from '../../../game/elimination';
import {COUNTERS} from '../../../game/types';
import type {Player} from '../../../game/types';
import {usePlayers, useSession} from '../../../state/hooks';
import {colors, common} from '../../../theme';
import FittedText from '../FittedText';
import FloatingDelta from './FloatingDelta';
import LifeTotal from './LifeTotal';
import PanelLine from './PanelLine';
import {figureLine, planPanel} from './panelPlan';
import {panelStyles} from './panelStyles';
import Readouts from './Readouts';
import StatusLine from './StatusLine';

interface PanelFaceProps {
  player: Player;
  size: Size;
  credit?: string;
}

/** All that a panel shows. It takes no touches, and a change of life alone does not redraw it. */
const PanelFace = ({player, size, credit}: PanelFaceProps) => {
  const {id, seat, name} = player;
  const players = usePlayers();
  const {reason, ...tally} = useSession(
    useShallow(({table}) => ({
      ...table[id],
      life: undefined,
      reason: eliminationReason(table[id]),
    })),
  );
  const hits = threatsTo(players, player, tally.commanderDamage).filter(
    ({amount}) => amount > 0,
  );
  const counters = COUNTERS.map(type => ({type, value: tally[type]})).filter(
    ({value}) => value > 0,
  );
  const hasStatus = !!reason || tally.cantLose;
  const plan = planPanel(size, {
    chipCount: hits.length + counters.length,
    hasStatus,
    hasCredit: !!credit,
  });
  const mark = (sign: string, box: Box) => (
    <FittedText
      aria-hidden
      style={[
        panelStyles.placed,
        panelStyles.figures,
        styles.mark,
        figureLine(box, plan.markSize),
      ]}>
      {sign}
    </FittedText>
  );

  return (
    <View style={common.overlay}>
      <PanelLine
        testID={`name-${seat}`}
        text={name}
        box={plan.name}
        leastSize={9}
      />
      {!!credit && (
        <PanelLine
          testID={`credit-${seat}`}
          text={credit}
          box={plan.credit}
          leastSize={6}
        />
      )}
      {hasStatus && (
        <StatusLine
          seat={seat}
          box={plan.status}
          reason={reason}
          cantLose={tally.cantLose}
        />
      )}
      {mark('+', plan.plus)}
      {mark('−', plan.minus)}
      <LifeTotal
        testID={`life-${seat}`}
        playerId={id}
        room={plan.life}
        panel={size}
        out={!!reason}
      />
      <FloatingDelta testID={`delta-${seat}`} playerId={id} box={plan.delta} />
      <Readouts
        seat={seat}
        players={players}
        hits={hits}
        counters={counters}
        boxes={plan.chips}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  mark: {color: colors.faint},
});

export default PanelFace;
