import type {CardSource} from '../../types/card';
import {straighten} from '../text';
import {CardError, failureOf} from './cardError';
import {createRequester} from './requester';
import type {Network} from './requester';
import {WireCard, WireNames, WirePage, WireRulings} from './wire';

const CARDS = 'https://api.scryfall.com/cards';
const MAX_QUERY_LENGTH = 1000;

const encode = (typed: string): string => {
  // Half an emoji cannot be encoded.
  const characters = [...straighten(typed).normalize()].filter(
    character => !/^[\ud800-\udfff]$/.test(character),
  );
  if (characters.length > MAX_QUERY_LENGTH) {
    throw new CardError(
      'refused',
      `A search holds up to 1,000 characters. This one has ${characters.length}.`,
    );
  }
  return encodeURIComponent(characters.join(''));
};

export const createScryfall = (network: Network): CardSource => {
  const get = createRequester(network);
  return {
    suggest: async (text, signal) =>
      get(
        `${CARDS}/autocomplete?q=${encode(text)}`,
        'quick',
        WireNames,
        signal,
      ),
    async search(query, page, signal) {
      if (page && !page.startsWith(`${CARDS}/search?`)) {
        throw new CardError('unavailable');
      }
      return get(
        page ?? `${CARDS}/search?q=${encode(query)}`,
        'slow',
        WirePage,
        signal,
      );
    },
    named: async (name, signal) =>
      get(`${CARDS}/named?fuzzy=${encode(name)}`, 'slow', WireCard, signal),
    async exactly(name, signal) {
      try {
        const url = `${CARDS}/named?exact=${encode(name)}`;
        return [await get(url, 'slow', WireCard, signal)];
      } catch (error) {
        if (failureOf(error) === 'notFound') {
          return [];
        }
        throw error;
      }
    },
    byId: async (id, signal) =>
      get(`${CARDS}/${encode(id)}`, 'quick', WireCard, signal),
    rulings: async (id, signal) =>
      get(`${CARDS}/${encode(id)}/rulings`, 'quick', WireRulings, signal),
  };
};
