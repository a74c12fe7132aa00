import * as v from 'valibot';
import type {Schema} from '../../types/schema';
import type {Card, CardSource} from '../../types/card';
import {straighten} from '../text';
import type {Cache} from './cache';
import {failureOf} from './cardError';
import {cardsNamed} from './cardNames';
import {
  CardsWithin,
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

  /** With the source out of reach, a card serves however it came to be stored. */
  const orStored =
    (find: (cards: Card[]) => Card | undefined) =>
    async (error: unknown): Promise<Card> => {
      const card =
        failureOf(error) === 'unavailable' &&
        find((await cache.all(CardsWithin)).flat());
      if (!card) {
        throw error;
      }
      return card;
    };

  return {
    suggest: (text, signal) =>
      through('suggest', text, StoredNames, () => source.suggest(text, signal)),
    search: (query, page, signal) =>
      through('search', page ?? query, StoredPage, () =>
        source.search(query, page, signal),
      ),
    named: (name, signal) =>
      through('named', name, StoredCard, () =>
        source.named(name, signal),
      ).catch(orStored(cards => cardsNamed(name, cards)[0])),
    exactly: (name, signal) =>
      through('exactly', name, v.array(StoredCard), () =>
        source.exactly(name, signal),
      ),
    byId: (id, signal) =>
      through('card', id, StoredCard, () => source.byId(id, signal)).catch(
        orStored(cards => cards.find(card => card.id === id)),
      ),
    rulings: (id, signal) =>
      through('rulings', id, StoredRulings, () => source.rulings(id, signal)),
  };
};
