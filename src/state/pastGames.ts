import {
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import type {
  UseInfiniteQueryResult,
  UseMutationResult,
  UseQueryResult,
} from '@tanstack/react-query';
import type {ListedGame, LoadedGame} from '../services/games/archive';
import {gameKey} from '../services/games/keys';
import {inTime} from '../services/storage/inTime';
import {activeGame} from './gameStore';
import {useStores} from './hooks';

const PAGE_SIZE = 30;
const queryKey = ['pastGames'];

export const usePastGames = (): UseInfiniteQueryResult<ListedGame[]> => {
  const {archive, games} = useStores();
  const pastKeys = async () => {
    const active = activeGame(games.getState());
    const activeKey = active && gameKey(active);
    return (await archive.keys()).filter(key => key !== activeKey);
  };
  const readPage = async (unread?: string[]) => {
    const keys = unread ?? (await pastKeys());
    return {
      listed: await archive.summaries(keys.slice(0, PAGE_SIZE)),
      rest: keys.slice(PAGE_SIZE),
    };
  };
  return useInfiniteQuery({
    queryKey,
    initialPageParam: undefined as string[] | undefined,
    queryFn: ({pageParam}) => inTime(readPage(pageParam)),
    getNextPageParam: ({rest}) => (rest.length > 0 ? rest : undefined),
    select: ({pages}) => pages.flatMap(page => page.listed),
  });
};

export const usePastGame = (key: string): UseQueryResult<LoadedGame> => {
  const {archive} = useStores();
  return useQuery({
    queryKey: ['pastGame', key],
    queryFn: () => inTime(archive.load(key)),
  });
};

export const useDeleteGame = (): UseMutationResult<void, Error, string> => {
  const {games} = useStores();
  const queries = useQueryClient();
  return useMutation({
    mutationFn: games.removePast,
    onSuccess: () => queries.invalidateQueries({queryKey}),
  });
};
