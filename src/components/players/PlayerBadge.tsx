import {memo} from 'react';
import {View} from 'react-native';
import type {Player} from '../../game/types';
import {common} from '../../theme';
import {playerLabels} from '../../wording/names';
import {fitWording} from '../../wording/textFit';
import FittedText from '../FittedText';

interface PlayerBadgeProps {
  player: Player;
  players: readonly Player[];
  size?: number;
}

/** A player's short label on their colour. */
const PlayerBadge = ({player, players, size = 32}: PlayerBadgeProps) => {
  const {text, fontSize} = fitWording(
    playerLabels(players)[player.seat].slice(-1),
    size * 0.9,
    size * 0.6,
  );
  return (
    <View
      aria-hidden
      style={[
        common.centre,
        {
          width: size,
          height: size,
          borderRadius: size / 4,
          backgroundColor: player.color,
        },
      ]}>
      <FittedText numberOfLines={1} style={{fontSize}}>
        {text}
      </FittedText>
    </View>
  );
};

export default memo(PlayerBadge);
