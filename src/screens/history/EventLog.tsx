import {useMemo, useState} from 'react';
import type {ReactNode} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import EmptyState from '../../components/status/EmptyState';
import List from '../../components/frames/List';
import PlayerChoices from '../../components/players/PlayerChoices';
import {timeline} from '../../game/timeline';
import type {Session} from '../../game/types';
import {space} from '../../theme';
import EntryRow from './EntryRow';

interface EventLogProps {
  session: Session;
  onCorrect?: (eventId: string) => void;
  header?: ReactNode;
}

const FIRST_ROWS = 100;

const EventLog = ({session, onCorrect, header}: EventLogProps) => {
  const [playerId, setPlayerId] = useState<string>();
  const [limit, setLimit] = useState(FIRST_ROWS);
  const rows = useMemo(
    () => timeline(session, {playerId, limit}),
    [session, playerId, limit],
  );
  const {players} = session.game;
  return (
    <List
      data={rows}
      onEndReached={() => rows.length === limit && setLimit(2 * limit)}
      renderItem={({item}) => (
        <EntryRow row={item} onCorrect={onCorrect} players={players} />
      )}
      ListHeaderComponent={
        <>
          {header}
          <ScrollView
            horizontal
            showsHorizontalScrollIndicator={false}
            contentContainerStyle={styles.filter}>
            <PlayerChoices
              testID="history-filter"
              players={players}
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
