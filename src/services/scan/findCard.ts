import type {Card} from '../../types/card';
import {CardError, failureOf} from '../cards/cardError';
import type {CardFailure} from '../cards/cardError';
import {fold} from '../text';
import type {Title} from './title';

const spellsOut = (reading: string, {faces}: Card): boolean =>
  faces.some(({name}) => fold(reading).includes(fold(name)));

/**
 * Asks for each reading in turn. Debris can lead a fuzzy match astray, as from "Shock R" to
 * Shocker, so a near match counts only if no reading spells out a name.
 */
export const findCard = async (
  {readings}: Title,
  named: (reading: string) => Promise<Card>,
  isOnline: () => Promise<boolean>,
): Promise<Card> => {
  let near: Card | undefined;
  let failure: CardFailure = 'notFound';
  for (const reading of readings) {
    try {
      const card = await named(reading);
      if (spellsOut(reading, card)) {
        return card;
      }
      near ??= card;
    } catch (error) {
      failure = failureOf(error);
      // A failing service would make each reading wait. Offline, one may be a stored card's name.
      if (failure !== 'notFound' && (await isOnline())) {
        break;
      }
    }
  }
  if (!near) {
    throw new CardError(failure);
  }
  return near;
};
