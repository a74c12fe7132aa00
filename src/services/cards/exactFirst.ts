import type {CardSource, ResultPage} from '../../types/card';
import {cardsNamed} from './cardNames';

/** Such as `t:goblin` or `mv>3`. In a card's name, a colon has a space after it. */
const SYNTAX = /[:=<>]\S/;

/** A search's first page, led by the card of that very name. Scryfall sorts by the alphabet. */
export const searchExactFirst = async (
  source: CardSource,
  query: string,
  signal?: AbortSignal,
): Promise<ResultPage> => {
  const page = await source.search(query, undefined, signal);
  let exact = cardsNamed(query, page.cards);
  if (exact.length === 0 && page.next && !SYNTAX.test(query)) {
    exact = await source.exactly(query, signal).catch(() => []);
  }
  return {...page, cards: [...new Set([...exact, ...page.cards])]};
};
