import {memo} from 'react';
import {StyleSheet, Text, View} from 'react-native';
import {initialOf} from '../game/names';
import type {Player} from '../game/types';
import {colors, common, fonts} from '../theme';
import {fitText} from '../wording/textFit';

interface PlayerBadgeProps {
  player: Player;
  players: readonly Player[];
  size?: number;
  /** One pip or two tells partner commanders apart. */
  pips?: number;
}

/** A player's initial on their colour. */
const PlayerBadge = ({
  player,
  players,
  size = 32,
  pips = 0,
}: PlayerBadgeProps) => {
  const initial = initialOf(player, players);
  const fontSize = fitText(initial, size * 0.9, size * (pips ? 0.58 : 0.66));
  const pip = {width: size * 0.26, height: Math.max(2, size * 0.11)};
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
        pips > 0 && {paddingBottom: size * 0.2},
      ]}>
      <Text allowFontScaling={false} style={[styles.initial, {fontSize}]}>
        {initial}
      </Text>
      {pips > 0 && (
        <View style={[styles.pips, {bottom: size * 0.1, gap: size * 0.12}]}>
          {Array.from({length: pips}, (_, index) => (
            <View key={index} style={[styles.pip, pip]} />
          ))}
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  initial: {color: colors.onPlayer, fontFamily: fonts.display},
  pips: {position: 'absolute', flexDirection: 'row'},
  pip: {borderRadius: 2, backgroundColor: colors.onPlayer},
});

export default memo(PlayerBadge);
