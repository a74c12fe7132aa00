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
import type {Game} from '../game/types';
import {gameKey} from '../services/gameArchive';
import type {ArchiveEntry} from '../services/gameArchive';
import type {Decoded} from '../services/storage/records';
import {activeGame} from './gameStore';
import {useStores} from './hooks';

const PAGE_SIZE = 30;
const queryKey = ['pastGames'];

export const usePastGames = (): UseInfiniteQueryResult<ArchiveEntry[]> => {
  const {archive, games} = useStores();
  const pastKeys = async () => {
    const active = activeGame(games.getState());
    const activeKey = active && gameKey(active);
    return (await archive.keys()).filter(key => key !== activeKey);
  };
  return useInfiniteQuery({
    queryKey,
    initialPageParam: undefined as string[] | undefined,
    queryFn: async ({pageParam}) => {
      const keys = pageParam ?? (await pastKeys());
      return {
        entries: await archive.summaries(keys.slice(0, PAGE_SIZE)),
        rest: keys.slice(PAGE_SIZE),
      };
    },
    getNextPageParam: ({rest}) => (rest.length > 0 ? rest : undefined),
    select: ({pages}) => pages.flatMap(page => page.entries),
  });
};

export const usePastGame = (key: string): UseQueryResult<Decoded<Game>> => {
  const {archive} = useStores();
  return useQuery({
    queryKey: ['pastGame', key],
    queryFn: () => archive.load(key),
  });
};

export const useDeleteGame = (): UseMutationResult<void, Error, string> => {
  const {archive} = useStores();
  const queries = useQueryClient();
  return useMutation({
    mutationFn: archive.remove,
    onSuccess: () => queries.invalidateQueries({queryKey}),
  });
};
