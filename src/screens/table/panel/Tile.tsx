import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {clamp} from '../../../clamp';
import FittedText from '../../../components/FittedText';
import {isNearLethal} from '../../../game/elimination';
import type {Player} from '../../../game/types';
import type {Box} from '../../../geometry';
import {asButton} from '../../../touch/screenReader';
import type {Attacker} from '../../../wording/attackers';
import {fitWording} from '../../../wording/textFit';
import {CONTROL_GAP, PLATE_RADIUS, panelStyles} from './panelStyles';
import TileCount from './TileCount';

interface TileProps {
  player: Player;
  box: Box;
  /** One commander, or partners who share the tile. */
  attackers: Attacker[];
  first?: number;
  second?: number;
  dimmed: boolean;
  onPress: () => void;
}

const Tile = ({
  player,
  box,
  attackers,
  first = 0,
  second = 0,
  dimmed,
  onPress,
}: TileProps) => {
  const [{owner, commander, labels, ownerLabels}] = attackers;
  const shared = attackers.length > 1;
  const counts = [first, second];
  const width = box.width - 2 * CONTROL_GAP;
  const band = clamp(box.height * 0.3, 14, 28);
  const height = (box.height - 2 * CONTROL_GAP - band) / attackers.length;
  const {text, fontSize} = fitWording(
    shared ? ownerLabels : labels,
    width - 2,
    band * 0.8,
  );
  const spoken = attackers.map(
    ({name}, index) =>
      `${counts[index]} from ${name}${isNearLethal('commander', counts[index]) ? ', danger' : ''}`,
  );
  return (
    <View
      testID={`tile-${player.seat}-${owner.seat}-${commander.commanderIndex}`}
      {...asButton(
        `${player.name} has taken ${spoken.join(' and ')}. Enter a hit`,
        onPress,
      )}
      style={[panelStyles.control, box, dimmed && styles.dimmed]}>
      <View style={panelStyles.plate}>
        <FittedText
          numberOfLines={1}
          style={[
            styles.band,
            {fontSize, lineHeight: band, backgroundColor: owner.color},
          ]}>
          {text}
        </FittedText>
        {attackers.map((attacker, index) => (
          <TileCount
            key={index}
            testID={`taken-${player.seat}-${owner.seat}-${attacker.commander.commanderIndex}`}
            count={counts[index]}
            isLast={index === attackers.length - 1}
            pips={shared ? index + 1 : attacker.pips}
            width={width}
            height={height}
          />
        ))}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  // Each part rounds its own corners, since clipping thirty tiles would cost on every redraw.
  band: {
    textAlign: 'center',
    borderTopLeftRadius: PLATE_RADIUS,
    borderTopRightRadius: PLATE_RADIUS,
  },
  dimmed: {opacity: 0.45},
});

export default memo(Tile);
