import {StyleSheet, View} from 'react-native';
import {isInDanger} from '../../../game/elimination';
import type {Player} from '../../../game/types';
import {useSession} from '../../../state/hooks';
import {colors, common, radius} from '../../../theme';
import {useOverlay} from '../overlays';

interface PanelEdgeProps {
  player: Player;
}

/** White for the player who goes first, and amber for one who is near lethal. */
const PanelEdge = ({player: {id, seat}}: PanelEdgeProps) => {
  const inDanger = useSession(({tallies}) => isInDanger(tallies[id]));
  if (useOverlay(({firstSeat}) => firstSeat === seat)) {
    return <View style={[common.overlay, styles.edge, styles.first]} />;
  }
  return inDanger ? (
    <View testID={`danger-${seat}`} style={[common.overlay, styles.edge]} />
  ) : null;
};

const styles = StyleSheet.create({
  edge: {borderWidth: 3, borderRadius: radius.panel, borderColor: colors.amber},
  first: {borderWidth: 5, borderColor: colors.onPlayer},
});

export default PanelEdge;
