import {createStore} from 'zustand';
import type {StoreApi} from 'zustand';
import {createCache} from '../services/cards/cache';
import {withCache} from '../services/cards/cachedSource';
import {StoredCard, StoredSearch} from '../services/cards/cardSchemas';
import {createRecentList} from '../services/cards/recentList';
import type {RecentList} from '../services/cards/recentList';
import {createScryfall} from '../services/cards/scryfall';
import {fold} from '../services/text';
import type {Card, CardSource, RecentSearch} from '../types/card';
import type {Device} from '../types/device';

export interface CardLibrary {
  /** Whether Scryfall has asked for a pause. */
  waiting: StoreApi<boolean>;
  source: CardSource;
  recentCards: RecentList<Card>;
  recentSearches: RecentList<RecentSearch>;
  /** Changes whenever artwork is chosen, even the same again. */
  artwork: StoreApi<{chosen?: string}>;
  /** Says whether it worked. */
  clearCache(): Promise<boolean>;
}

export const createCardLibrary = (device: Device): CardLibrary => {
  const waiting = createStore(() => false);
  const cache = createCache(device.cardStorage);
  const {fetch, isOnline} = device;
  return {
    waiting,
    source: withCache(
      createScryfall({fetch, isOnline, onWaiting: waiting.setState}),
      cache,
    ),
    recentCards: createRecentList<Card>(
      cache,
      'recentCards',
      StoredCard,
      card => card.id,
    ),
    recentSearches: createRecentList<RecentSearch>(
      cache,
      'recentSearches',
      StoredSearch,
      ({query}) => fold(query),
    ),
    artwork: createStore(() => ({})),
    clearCache: () =>
      Promise.all([device.cardStorage.clear(), device.clearImageCache()]).then(
        () => true,
        () => false,
      ),
  };
};
