import * as v from 'valibot';
import type {Schema} from '../../types/schema';
import type {CardSource} from '../../types/card';
import {straighten} from '../text';
import type {Cache} from './cache';
import {failureOf} from './cardError';
import {
  StoredCard,
  StoredNames,
  StoredPage,
  StoredRulings,
} from './cardSchemas';

const FRESH_MS = 24 * 60 * 60 * 1000;

/** Answers from the cache for 24 hours, and for longer while the source cannot be reached. */
export const withCache = (source: CardSource, cache: Cache): CardSource => {
  const through = async <T>(
    kind: string,
    subject: string,
    schema: Schema<T>,
    fetchFresh: () => Promise<T>,
  ): Promise<T> => {
    const key = `${kind}:${straighten(subject).toLowerCase()}`;
    const cached = await cache.get(
      key,
      v.object({fetchedAt: v.number(), value: schema}),
    );
    if (cached && Math.abs(Date.now() - cached.fetchedAt) < FRESH_MS) {
      return cached.value;
    }
    try {
      const value = await fetchFresh();
      cache.put(key, {fetchedAt: Date.now(), value});
      return value;
    } catch (error) {
      if (cached && failureOf(error) === 'unavailable') {
        return cached.value;
      }
      throw error;
    }
  };

  return {
    suggest: (text, signal) =>
      through('suggest', text, StoredNames, () => source.suggest(text, signal)),
    search: (query, page, signal) =>
      through('search', page ?? query, StoredPage, () =>
        source.search(query, page, signal),
      ),
    named: (name, signal) =>
      through('named', name, StoredCard, () => source.named(name, signal)),
    byId: (id, signal) =>
      through('card', id, StoredCard, () => source.byId(id, signal)),
    rulings: (id, signal) =>
      through('rulings', id, StoredRulings, () => source.rulings(id, signal)),
  };
};
