import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import type {
  UseInfiniteQueryResult,
  UseQueryResult,
} from '@tanstack/react-query';
import type {RecentList} from '../services/cards/recentList';
import type {Card, ResultPage, Ruling} from '../types/card';
import type {CardLibrary} from './cardLibrary';
import {useStores} from './hooks';

/** A card in hand, or the way to look one up. */
export type CardRef = {card: Card} | {id: string} | {name: string};

/** How many of a search's results count as recently seen. */
const TOP_RESULTS = 5;

export const useCardLibrary = (): CardLibrary => useStores().cards;

export const useRecent = <T>(list: RecentList<T>): T[] | undefined =>
  useQuery({queryKey: [list.key], queryFn: list.read}).data;

export const useSuggestions = (text: string): UseQueryResult<string[]> => {
  const {source} = useCardLibrary();
  return useQuery({
    queryKey: ['suggest', text],
    queryFn: ({signal}) =>
      [...text].length < 2 ? [] : source.suggest(text, signal),
    placeholderData: keepPreviousData,
  });
};

const searchKey = (query: string): string[] => ['search', query];

/** Runs a search again if it is the one on screen. */
export const useRetrySearch = (): ((query: string) => void) => {
  const queries = useQueryClient();
  return query =>
    queries.invalidateQueries(
      {queryKey: searchKey(query)},
      {cancelRefetch: false},
    );
};

export const useResults = (
  query: string,
): UseInfiniteQueryResult<ResultPage> => {
  const {source, recentCards, recentSearches} = useCardLibrary();
  return useInfiniteQuery({
    queryKey: searchKey(query),
    initialPageParam: undefined as string | undefined,
    queryFn: async ({pageParam, signal}) => {
      const page = await source.search(query, pageParam, signal);
      if (!pageParam) {
        recentSearches.add([{query, at: Date.now()}]);
        recentCards.add(page.cards.slice(0, TOP_RESULTS));
      }
      return page;
    },
    getNextPageParam: page => page.next,
    select: ({pages}) => ({
      warnings: pages[0].warnings,
      cards: pages.flatMap(page => page.cards),
    }),
    staleTime: Infinity,
  });
};

export const useCard = (ref: CardRef): UseQueryResult<Card> => {
  const {source, recentCards} = useCardLibrary();
  const lookUp = (signal: AbortSignal) => {
    if ('card' in ref) {
      return ref.card;
    }
    return 'id' in ref
      ? source.byId(ref.id, signal)
      : source.named(ref.name, signal);
  };
  return useQuery({
    queryKey: ['card', ref],
    queryFn: async ({signal}) => {
      const card = await lookUp(signal);
      recentCards.add([card]);
      return card;
    },
    placeholderData: 'card' in ref ? ref.card : undefined,
  });
};

export const useRulings = (id: string): UseQueryResult<Ruling[]> => {
  const {source} = useCardLibrary();
  return useQuery({
    queryKey: ['rulings', id],
    queryFn: ({signal}) => source.rulings(id, signal),
  });
};
