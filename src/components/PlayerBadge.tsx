import {memo} from 'react';
import {View} from 'react-native';
import type {Player} from '../game/types';
import {common} from '../theme';
import {shortLabels} from '../wording/names';
import {fitWording} from '../wording/textFit';
import FittedText from './FittedText';

interface PlayerBadgeProps {
  player: Player;
  players: readonly Player[];
  size?: number;
}

/** A list draws a badge on every row, all from the same players. */
const knownLabels = new WeakMap<readonly Player[], string[]>();

/** A player's short label on their colour. */
const PlayerBadge = ({player, players, size = 32}: PlayerBadgeProps) => {
  const labels =
    knownLabels.get(players) ?? shortLabels(players.map(({name}) => name));
  knownLabels.set(players, labels);
  const {text, fontSize} = fitWording(
    [labels[player.seat]],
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
