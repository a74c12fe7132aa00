import {StyleSheet, View} from 'react-native';
import Label from '../../../components/Label';
import Tappable from '../../../components/Tappable';
import {victimsOf} from '../../../game/elimination';
import type {Player} from '../../../game/types';
import {useSession} from '../../../state/hooks';
import {colors, common, radius, space, type} from '../../../theme';
import {lifeRequest} from '../../amount/requests';
import {useOverlays} from '../overlays';

interface LifeActionsProps {
  player: Player;
}

const ACTIONS = [
  {action: 'lose', verb: 'Lose', object: 'life'},
  {action: 'gain', verb: 'Gain', object: 'life'},
  {action: 'set', verb: 'Set', object: 'life'},
  {action: 'each', verb: 'Damage', object: 'opponents'},
  {action: 'drain', verb: 'Drain', object: 'opponents'},
] as const;

const LifeActions = ({player: {id, seat}}: LifeActionsProps) => {
  const {editSheet} = useOverlays();
  const opposed = useSession(({tallies}) => victimsOf(tallies, id).length > 0);
  return (
    <View style={styles.row}>
      {ACTIONS.map(({action, verb, object}) => (
        <Tappable
          key={action}
          testID={`action-${action}`}
          aria-label={`${verb} ${object}`}
          disabled={object === 'opponents' && !opposed}
          onPress={() =>
            editSheet(seat, {request: lifeRequest(action, id), from: 'tabs'})
          }
          style={[
            common.centre,
            styles.action,
            object === 'opponents' && styles.wide,
          ]}>
          <Label maxFontSizeMultiplier={1.15} style={type.compact}>
            {verb}
          </Label>
          <Label maxFontSizeMultiplier={1.15} style={type.fine}>
            {object}
          </Label>
        </Tappable>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: space.xs},
  action: {
    flex: 1,
    borderRadius: radius.control,
    backgroundColor: colors.raised,
  },
  wide: {flex: 1.3},
});

export default LifeActions;
