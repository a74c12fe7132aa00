import {memo} from 'react';
import {StyleSheet, Text, View} from 'react-native';
import Icon from '../../components/Icon';
import PlayerBadge from '../../components/players/PlayerBadge';
import Tappable from '../../components/Tappable';
import type {TimelineRow} from '../../game/timeline';
import type {Player} from '../../game/types';
import {colors, common, space, type} from '../../theme';
import {describeRow} from '../../wording/describeEntry';

interface EntryRowProps {
  row: TimelineRow;
  players: readonly Player[];
  onCorrect?: (eventId: string) => void;
}

const TIME = new Intl.DateTimeFormat(undefined, {
  hour: 'numeric',
  minute: '2-digit',
  second: '2-digit',
});

const fateOf = ({
  type: kind,
  entry: {event, move, inEffect},
}: TimelineRow): string => {
  if (!inEffect) {
    return event.undone ? 'Undone' : 'Removed';
  }
  return kind === 'event' && move !== event.move ? 'Corrected' : '';
};

const EntryRow = ({row, players, onCorrect}: EntryRowProps) => {
  const {event, move, inEffect} = row.entry;
  const {playerId, what, details} = describeRow(row, players);
  const player = players.find(({id}) => id === playerId);
  const who = player?.name ?? 'Table';
  const when = [fateOf(row), TIME.format(event.at)].filter(Boolean).join(' · ');
  const struck = !inEffect && styles.struck;
  const correctId = onCorrect && row.correctId;
  const Frame = correctId ? Tappable : View;
  return (
    <Frame
      testID="history-event"
      accessible
      aria-label={[who, what, ...details, when].join(', ')}
      accessibilityHint={correctId ? 'Corrects this' : undefined}
      onPress={correctId ? () => onCorrect?.(correctId) : undefined}
      style={[common.ruled, styles.row]}>
      {player ? (
        <PlayerBadge player={player} players={players} />
      ) : (
        <Icon
          name={move.type === 'dice' ? 'dice-multiple' : 'restart'}
          size={32}
          color={colors.textMuted}
        />
      )}
      <View style={styles.text}>
        <View style={common.row}>
          <Text
            numberOfLines={1}
            style={[type.caption, common.fill, styles.who]}>
            {who}
          </Text>
          <Text style={type.caption}>{when}</Text>
        </View>
        <View style={common.row}>
          <View style={styles.text}>
            <Text
              style={[
                type.strong,
                row.type === 'eliminated' && styles.eliminated,
                struck,
              ]}>
              {what}
            </Text>
            {details.length > 0 && (
              <Text style={[type.caption, struck]}>{details.join('\n')}</Text>
            )}
          </View>
          {!!correctId && (
            <Icon name="pencil-outline" size={20} color={colors.accent} />
          )}
        </View>
      </View>
    </Frame>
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
  who: {textAlign: 'left'},
  eliminated: {color: colors.amber},
  struck: {color: colors.placeholder, textDecorationLine: 'line-through'},
});

export default memo(EntryRow);
