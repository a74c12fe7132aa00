import Awaiting from '../../components/status/Awaiting';
import EmptyState from '../../components/status/EmptyState';
import List from '../../components/frames/List';
import type {ListedGame} from '../../services/games/archive';
import {usePastGames} from '../../state/pastGames';
import PastGameRow from './PastGameRow';

interface PastGamesProps {
  onOpen: (key: string) => void;
  onDelete: (game: ListedGame) => void;
}

const PastGames = (actions: PastGamesProps) => {
  const query = usePastGames();
  if (query.data?.length === 0) {
    return (
      <EmptyState
        icon="trophy-outline"
        title="No past games"
        detail="Each game you finish is kept here."
      />
    );
  }
  return (
    <List
      data={query.data}
      renderItem={({item}) => <PastGameRow listed={item} {...actions} />}
      onEndReached={() =>
        query.hasNextPage && query.fetchNextPage({cancelRefetch: false})
      }
      ListFooterComponent={
        query.isSuccess ? null : (
          <Awaiting query={query} failure="Couldn’t read your past games" />
        )
      }
    />
  );
};

export default PastGames;
