import {
  useInfiniteQuery,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import type {
  UseInfiniteQueryResult,
  UseQueryResult,
} from '@tanstack/react-query';
import {searchExactFirst} from '../services/cards/exactFirst';
import {sleep} from '../services/cards/pacer';
import type {RecentList} from '../services/cards/recentList';
import type {Card, ResultPage, Ruling} from '../types/card';
import type {CardLibrary} from './cardLibrary';
import {useStores} from './hooks';

/** A card in hand, or the way to look one up. */
export type CardRef = {card: Card} | {name: string; id?: string};

export const nameOf = (ref: CardRef): string =>
  'card' in ref ? ref.card.name : ref.name;

/** How many of a search's results count as recently seen. */
const TOP_RESULTS = 5;
const DEBOUNCE_MS = 300;

/** Each card once, where it first appears. */
const distinct = (cards: Card[]): Card[] => [
  ...new Map(cards.map(card => [card.id, card])).values(),
];

export const useCardLibrary = (): CardLibrary => useStores().cards;

export const useRecent = <T>(list: RecentList<T>): T[] | undefined =>
  useQuery({queryKey: [list.key], queryFn: list.read}).data;

export const useRecentCards = (): Card[] => {
  const {readCards, foundCards} = useCardLibrary();
  const read = useRecent(readCards);
  const found = useRecent(foundCards);
  return read && found ? distinct([...read, ...found]) : [];
};

export const useSuggestions = (text: string): UseQueryResult<string[]> => {
  const {source} = useCardLibrary();
  return useQuery({
    queryKey: ['suggest', text],
    enabled: [...text].length >= 2,
    queryFn: async ({signal}) => {
      await sleep(DEBOUNCE_MS);
      return signal.aborted ? [] : source.suggest(text, signal);
    },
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
  const {source, foundCards, recentSearches} = useCardLibrary();
  return useInfiniteQuery({
    queryKey: searchKey(query),
    initialPageParam: undefined as string | undefined,
    queryFn: async ({pageParam, signal}) => {
      if (pageParam) {
        return source.search(query, pageParam, signal);
      }
      const page = await searchExactFirst(source, query, signal);
      recentSearches.add([{query, at: Date.now()}]);
      foundCards.add(page.cards.slice(0, TOP_RESULTS));
      return page;
    },
    getNextPageParam: page => page.next,
    select: ({pages}) => ({
      warnings: pages[0].warnings,
      cards: distinct(pages.flatMap(page => page.cards)),
    }),
    staleTime: Infinity,
  });
};

export const useCard = (ref: CardRef): UseQueryResult<Card> => {
  const {source, readCards} = useCardLibrary();
  const lookUp = (signal: AbortSignal) => {
    if ('card' in ref) {
      return ref.card;
    }
    return ref.id
      ? source.byId(ref.id, signal)
      : source.named(ref.name, signal);
  };
  return useQuery({
    queryKey: ['card', ref],
    queryFn: async ({signal}) => {
      const card = await lookUp(signal);
      readCards.add([card]);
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
