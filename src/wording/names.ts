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

const readsAlike = (one: string, other: string): boolean =>
  one.toLowerCase() === other.toLowerCase();

/** Whether another player, or a commander of theirs, goes by this name too. */
export const isNameShared = (
  players: readonly Player[],
  ownerId: string,
  name: string,
): boolean =>
  players.some(
    other =>
      other.id !== ownerId &&
      [other.name, ...(other.commanders ?? [])].some(one =>
        readsAlike(one, name),
      ),
  );

/** Its own name, with its owner's where that is missing or does not tell it apart. */
export const commanderName = (
  players: readonly Player[],
  {sourcePlayerId, commanderIndex}: Commander,
): string => {
  const {name, partner, commanders} = findPlayer(players, sourcePlayerId);
  const own = commanders?.[commanderIndex];
  const which = commanderIndex ? 'second ' : partner ? 'first ' : '';
  return own && !isNameShared(players, sourcePlayerId, own)
    ? isolate(own)
    : `${isolate(name)}’s ${isolate(own || `${which}commander`)}`;
};

const LONGEST_PREFIX = 5;

const lettersOf = (name: string): string[] =>
  characters(name.replace(/ /g, ''));

/** Where a name first differs from another. Where one ends inside the other, its last letter counts too. */
const forksBetween = (letters: string[], other: string[]): number[] => {
  const shared = Math.min(letters.length, other.length);
  for (let index = 0; index < shared; index++) {
    if (!readsAlike(letters[index], other[index])) {
      return [index];
    }
  }
  return letters.length === other.length
    ? []
    : [shared - 1, Math.min(shared, letters.length - 1)];
};

/**
 * The fewest letters that tell each name from the others: "Sam" and "Sar". Far into a name, only the
 * letters that differ are kept: "P1" and "P2".
 */
export const shortLabels = (names: string[]): string[] => {
  const spelled = names.map(lettersOf);
  return spelled.map(letters => {
    const forks = spelled.flatMap(other => forksBetween(letters, other));
    const last = Math.max(0, ...forks.filter(fork => fork < LONGEST_PREFIX));
    const [first, ...rest] = letters.filter(
      (_, index) => index <= last || forks.includes(index),
    );
    return first.toUpperCase() + rest.join('');
  });
};

const UNNAMED = /^Player (\d)$/;

const firstWord = (name: string): string => name.split(/[ ,]/)[0] || name;

/** For each name, its forms from the longest to the shortest: "Tymna the Weaver", "Tymna", "T". */
export const labelsOf = (names: string[]): string[][] => {
  const bare = names.map(name => name.replace(/^the /i, ''));
  const words = bare.map(firstWord);
  return shortLabels(bare).map((short, index) => {
    const [name, word] = [names[index], words[index]];
    const isWordShared = names.some(
      (other, place) => other !== name && readsAlike(words[place], word),
    );
    if (UNNAMED.test(name)) {
      return [name, name.replace(UNNAMED, 'P$1')];
    }
    return isWordShared ? [name, short] : [name, word, short];
  });
};

const knownLabels = new WeakMap<readonly Player[], string[][]>();

/** `labelsOf` the players' names, by seat. Every row and panel asks, so they are worked out once. */
export const playerLabels = (players: readonly Player[]): string[][] => {
  const labels =
    knownLabels.get(players) ?? labelsOf(players.map(({name}) => name));
  knownLabels.set(players, labels);
  return labels;
};
