import {useMemo, useState} from 'react';
import type {ReactNode} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import EmptyState from '../../components/EmptyState';
import List from '../../components/List';
import PlayerChoices from '../../components/PlayerChoices';
import {concerns, timeline} from '../../game/timeline';
import type {Game} from '../../game/types';
import {space} from '../../theme';
import EntryRow from './EntryRow';

interface EventLogProps {
  game: Game;
  header?: ReactNode;
}

const EventLog = ({game, header}: EventLogProps) => {
  const [playerId, setPlayerId] = useState<string>();
  const entries = useMemo(() => timeline(game), [game]);
  const shown = useMemo(
    () =>
      playerId ? entries.filter(entry => concerns(entry, playerId)) : entries,
    [entries, playerId],
  );
  return (
    <List
      data={shown}
      renderItem={({item}) => <EntryRow entry={item} players={game.players} />}
      ListHeaderComponent={
        <>
          {header}
          <ScrollView
            horizontal
            showsHorizontalScrollIndicator={false}
            contentContainerStyle={styles.filter}>
            <PlayerChoices
              testID="history-filter"
              players={game.players}
              nobody="Everyone"
              selectedId={playerId}
              onSelect={setPlayerId}
            />
          </ScrollView>
        </>
      }
      ListEmptyComponent={
        <EmptyState
          icon="history"
          title="No events"
          detail="Life changes, counters and dice rolls are listed here."
        />
      }
    />
  );
};

const styles = StyleSheet.create({
  filter: {
    gap: space.xs,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
});

export default EventLog;
