import {StyleSheet, View} from 'react-native';
import type {ViewStyle} from 'react-native';
import {useShallow} from 'zustand/react/shallow';
import Icon from '../../../components/Icon';
import Tappable from '../../../components/Tappable';
import type {Player} from '../../../game/types';
import type {Box} from '../../../geometry';
import {useSession} from '../../../state/hooks';
import {colors, common} from '../../../theme';
import type {Attacker} from '../../../wording/attackers';
import {useOverlays} from '../overlays';
import {CONTROL_GAP, panelStyles} from './panelStyles';
import ReadoutRow from './ReadoutRow';
import {readoutsOf} from './readouts';

interface SheetButtonProps {
  player: Player;
  box: Box;
  tint?: ViewStyle;
  /** The commanders that have no tile, by owner. */
  untiled: Attacker[][];
}

const LEAST_ROW = 13;

/** Opens the sheet, and shows what is counted there. */
const SheetButton = ({player, box, tint, untiled}: SheetButtonProps) => {
  const {id, seat, name} = player;
  const {openSheet} = useOverlays();
  const counts = useSession(
    useShallow(({tallies}) => {
      const {poison, experience, storm, commanderDamage} = tallies[id];
      return {
        poison,
        experience,
        storm,
        damage: untiled.length > 0 ? commanderDamage : undefined,
      };
    }),
  );
  const width = box.width - 2 * CONTROL_GAP;
  const room = box.height - 2 * CONTROL_GAP;
  const rows = readoutsOf(seat, counts, untiled, Math.floor(room / LEAST_ROW));
  const height = Math.min(
    room / rows.length,
    Math.max(22, Math.min(width, room) * 0.42),
  );
  const dots = Math.min(
    room - rows.length * height,
    Math.min(width, room) * 0.55,
  );
  const spoken = rows.flatMap(({values}) =>
    values.map(({label, value}) => `${label} ${value}. `),
  );
  return (
    <Tappable
      testID={`open-sheet-${seat}`}
      aria-label={`${name}: ${spoken.join('')}Counters and options`}
      onPress={() => openSheet({seat, damageFirst: untiled.length > 0})}
      style={[panelStyles.control, box]}>
      <View
        style={[
          panelStyles.plate,
          common.centre,
          rows.length > 0 && styles.filled,
          untiled.length === 0 && tint,
        ]}>
        {rows.map(row => (
          <ReadoutRow
            key={row.values[0].testID}
            readout={row}
            width={width}
            height={height}
          />
        ))}
        {dots >= 12 && (
          <Icon name="dots-horizontal" size={dots} color={colors.onPlayer} />
        )}
      </View>
    </Tappable>
  );
};

const styles = StyleSheet.create({
  filled: {backgroundColor: colors.inset, overflow: 'hidden'},
});

export default SheetButton;
