import {StyleSheet, View} from 'react-native';
import {useShallow} from 'zustand/react/shallow';
import type {Size} from '../../../components/seating';
import {fitText} from '../../../components/textFit';
import {threatsTo} from '../../../game/commanders';
import {eliminationReason} from '../../../game/elimination';
import {COUNTERS} from '../../../game/types';
import type {Player} from '../../../game/types';
import {usePlayers, useSession} from '../../../state/hooks';
import {colors, common} from '../../../theme';
import FittedText from '../FittedText';
import FloatingDelta from './FloatingDelta';
import LifeTotal from './LifeTotal';
import {planPanel} from './panelPlan';
import {panelStyles} from './panelStyles';
import Readouts from './Readouts';
import StatusLine from './StatusLine';

interface PanelFaceProps {
  player: Player;
  size: Size;
}

const LEAST_NAME_SIZE = 9;

/** All that a panel shows. It takes no touches, and a change of life alone does not redraw it. */
const PanelFace = ({player, size}: PanelFaceProps) => {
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
    hasCredit: !!player.artUrl,
  });
  const nameSize = Math.max(
    LEAST_NAME_SIZE,
    fitText(name, plan.name.width, plan.name.height * 0.8),
  );
  const [long, thin] = [plan.markSize, plan.markSize / 7];

  return (
    <View style={common.overlay}>
      <View style={[panelStyles.placed, styles.name, plan.name]}>
        <FittedText
          testID={`name-${seat}`}
          numberOfLines={1}
          style={{fontSize: nameSize}}>
          {name}
        </FittedText>
      </View>
      {hasStatus && (
        <StatusLine
          seat={seat}
          box={plan.status}
          reason={reason}
          cantLose={tally.cantLose}
        />
      )}
      <View style={[panelStyles.placed, common.centre, styles.mark, plan.plus]}>
        <View style={[styles.stroke, {width: long, height: thin}]} />
        <View style={[styles.stroke, {width: thin, height: long}]} />
      </View>
      <View
        style={[panelStyles.placed, common.centre, styles.mark, plan.minus]}>
        <View style={[styles.stroke, {width: long, height: thin}]} />
      </View>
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
  name: {justifyContent: 'center'},
  mark: {opacity: 0.65},
  stroke: {
    position: 'absolute',
    borderRadius: 2,
    backgroundColor: colors.onPlayer,
  },
});

export default PanelFace;
