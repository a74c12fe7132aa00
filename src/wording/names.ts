import type {Commander} from '../game/moves';
import {characters} from '../game/names';
import {findPlayer} from '../game/players';
import type {Player} from '../game/types';

const RIGHT_TO_LEFT =
  /[\u0590-\u08FF\u200F\u202A-\u202E\u2066-\u2069\uFB1D-\uFDFF\uFE70-\uFEFC\u{10800}-\u{10FFF}\u{1E800}-\u{1EFFF}]/u;

/** A name that cannot reorder the text around it. Use it wherever a name meets other text. */
export const isolate = (name: string): string =>
  RIGHT_TO_LEFT.test(name) ? `\u200E\u2068${name}\u2069\u200E` : name;

export const nameOf = (players: readonly Player[], playerId: string): string =>
  isolate(findPlayer(players, playerId).name);

/** Its own name, or else its owner's. */
export const commanderName = (
  players: readonly Player[],
  {sourcePlayerId, commanderIndex}: Commander,
): string => {
  const {name, partner, commanders} = findPlayer(players, sourcePlayerId);
  const own = commanders?.[commanderIndex];
  const which = commanderIndex ? 'second ' : partner ? 'first ' : '';
  return own ? isolate(own) : `${isolate(name)}’s ${which}commander`;
};

const LONGEST_PREFIX = 5;

const lettersOf = (name: string): string[] =>
  characters(name.replace(/ /g, ''));

/**
 * The fewest letters that tell each name from the others: "Sam" and "Sar". Where names share a long
 * start, only the first letter and those that differ are kept: "P1" and "P2".
 */
export const shortLabels = (names: string[]): string[] => {
  const spelled = names.map(lettersOf);
  return spelled.map(letters => {
    const forks = spelled.map(other => {
      const fork = letters.findIndex(
        (letter, index) => letter.toLowerCase() !== other[index]?.toLowerCase(),
      );
      return fork < 0 && other.length > letters.length
        ? letters.length - 1
        : fork;
    });
    const last = Math.max(0, ...forks);
    const [first, ...rest] = letters.filter((_, index) =>
      last < LONGEST_PREFIX
        ? index <= last
        : index === 0 || forks.includes(index),
    );
    return first.toUpperCase() + rest.join('');
  });
};
