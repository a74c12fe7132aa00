import {createStore} from 'zustand';
import type {StoreApi} from 'zustand';
import {createCache} from '../services/cards/cache';
import {withCache} from '../services/cards/cachedSource';
import {StoredCard, StoredSearch} from '../services/cards/cardSchemas';
import {clearImagesExcept} from '../services/cards/keptArtwork';
import {createRecentList} from '../services/cards/recentList';
import type {RecentList} from '../services/cards/recentList';
import type {Traffic} from '../services/cards/requester';
import {createScryfall} from '../services/cards/scryfall';
import {fold} from '../services/text';
import type {Card, CardSource, RecentSearch} from '../types/card';
import type {Device} from '../types/device';

export interface CardLibrary {
  traffic: StoreApi<Traffic>;
  source: CardSource;
  /** Cards whose page was opened. */
  readCards: RecentList<Card>;
  /** The top results of searches. */
  foundCards: RecentList<Card>;
  recentSearches: RecentList<RecentSearch>;
  /** Changes whenever artwork is chosen, even the same again. */
  artwork: StoreApi<{chosen?: string}>;
  /** Keeps the artwork in use, and says whether it worked. */
  clearCache(): Promise<boolean>;
}

const LISTS = {
  read: 'readCards',
  found: 'recentCards',
  searches: 'recentSearches',
};

export const createCardLibrary = (
  device: Device,
  artUrlsInUse: () => string[],
): CardLibrary => {
  const traffic = createStore<Traffic>(() => ({
    paused: false,
    lookingUp: false,
  }));
  const cache = createCache(device.cardStorage, Object.values(LISTS));
  const cardList = (key: string) =>
    createRecentList<Card>(cache, key, StoredCard, card => card.id);
  const {fetch, isOnline} = device;
  return {
    traffic,
    source: withCache(
      createScryfall({fetch, isOnline, onTraffic: traffic.setState}),
      cache,
    ),
    readCards: cardList(LISTS.read),
    foundCards: cardList(LISTS.found),
    recentSearches: createRecentList<RecentSearch>(
      cache,
      LISTS.searches,
      StoredSearch,
      ({query}) => fold(query),
    ),
    artwork: createStore(() => ({})),
    clearCache: () =>
      Promise.all([
        device.cardStorage.clear(),
        clearImagesExcept(device, artUrlsInUse()),
      ]).then(
        () => true,
        () => false,
      ),
  };
};
