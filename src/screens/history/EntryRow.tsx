import {memo} from 'react';
import {StyleSheet, Text, View} from 'react-native';
import {describeEntry} from '../../wording/describeEntry';
import Icon from '../../components/Icon';
import PlayerBadge from '../../components/PlayerBadge';
import type {TimelineEntry} from '../../game/timeline';
import type {Player} from '../../game/types';
import {colors, common, space, type} from '../../theme';

interface EntryRowProps {
  entry: TimelineEntry;
  players: readonly Player[];
}

const TIME = new Intl.DateTimeFormat(undefined, {
  hour: 'numeric',
  minute: '2-digit',
  second: '2-digit',
});

const EntryRow = ({entry, players}: EntryRowProps) => {
  const {player, what, details} = describeEntry(entry, players);
  const time = TIME.format(entry.at);
  const who = player?.name ?? 'Table';
  const struck = entry.undone && styles.undone;
  return (
    <View
      testID="history-event"
      accessible
      aria-label={[
        entry.undone ? `Undone: ${who}` : who,
        what,
        ...details,
        time,
      ].join(', ')}
      style={[common.ruled, styles.row]}>
      {player ? (
        <PlayerBadge player={player} players={players} />
      ) : (
        <Icon
          name={entry.type === 'dice' ? 'dice-multiple' : 'restart'}
          size={32}
          color={colors.textMuted}
        />
      )}
      <View style={styles.text}>
        <View style={common.row}>
          <Text numberOfLines={1} style={[type.caption, common.fill]}>
            {who}
          </Text>
          <Text style={type.caption}>{time}</Text>
        </View>
        <Text
          style={[
            type.strong,
            entry.type === 'eliminated' && styles.eliminated,
            struck,
          ]}>
          {what}
        </Text>
        {details.length > 0 && (
          <Text style={[type.caption, struck]}>{details.join('\n')}</Text>
        )}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: space.md,
    marginHorizontal: space.lg,
    paddingVertical: space.md,
  },
  text: {flex: 1, gap: 2},
  eliminated: {color: colors.redText},
  undone: {color: colors.placeholder, textDecorationLine: 'line-through'},
});

export default memo(EntryRow);
