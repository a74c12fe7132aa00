import type {GameSummary} from '../../game/types';

const GAME = 'game:';
const ENDED = 'ended:';
const TIME_DIGITS = 14;

const sortable = (time: number): string =>
  String(time).padStart(TIME_DIGITS, '0');

export const gameKey = ({createdAt, id}: GameSummary): string =>
  `${GAME}${sortable(createdAt)}:${id}`;

export const pageKey = (key: string, page: number | ''): string =>
  `log:${key}:${page}`;

/** Lets the keys alone put finished games in order. It is made again if it is lost. */
export const endedKey = (key: string, endedAt: number): string =>
  `${ENDED}${sortable(endedAt)}:${key}`;

const gameOf = (ended: string): string => ended.slice(ended.indexOf(GAME));

/** All that is stored of one game, its pages last. */
export const keysOfGame = (all: string[], key: string): string[] => {
  const pages = pageKey(key, '');
  return all
    .filter(other => gameOf(other) === key || other.startsWith(pages))
    .sort();
};

const endedKeys = (all: string[]): Map<string, string> =>
  new Map(
    all.filter(key => key.startsWith(ENDED)).map(key => [gameOf(key), key]),
  );

const games = (all: string[]): string[] =>
  all.filter(key => key.startsWith(GAME));

/** The games that no key says have ended, newest first. */
export const notKnownEnded = (all: string[]): string[] => {
  const ended = endedKeys(all);
  return games(all)
    .filter(key => !ended.has(key))
    .sort()
    .reverse();
};

/** Every game, the last to end first. One with no end goes by its start. */
export const byEnding = (all: string[]): string[] => {
  const ended = endedKeys(all);
  const startOf = (key: string) =>
    Number(key.slice(GAME.length, GAME.length + TIME_DIGITS));
  return games(all)
    .map(key => ended.get(key) ?? endedKey(key, startOf(key)))
    .sort()
    .reverse()
    .map(gameOf);
};
