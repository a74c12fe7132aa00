import {splitGraphemes} from 'unicode-segmenter/grapheme';
import type {Player} from './types';

export const MAX_NAME_LENGTH = 20;

const characters = (text: string): string[] => [...splitGraphemes(text)];
const tidy = (text: string): string =>
  text.normalize().replace(/\s+/g, ' ').trim();

export const defaultName = (seat: number): string => `Player ${seat + 1}`;

export const nameLength = (typed: string): number =>
  characters(tidy(typed)).length;

export const cleanName = (typed: string, seat: number): string =>
  characters(tidy(typed)).slice(0, MAX_NAME_LENGTH).join('').trim() ||
  defaultName(seat);

const leading = (name: string, count: number): string => {
  const [first = '', ...rest] = characters(name.replace(/ /g, '')).slice(
    0,
    count,
  );
  return first.toUpperCase() + rest.join('').toLowerCase();
};

/** The shortest mark that tells a player from the others: "A", then "Al", then "A3". */
export const initialOf = (
  player: Player,
  players: readonly Player[],
): string => {
  const unique = (count: number): string | undefined => {
    const mark = leading(player.name, count);
    const shared = players.some(
      other => other.id !== player.id && leading(other.name, count) === mark,
    );
    // A trailing digit always means a seat.
    return shared || /.\d$/.test(mark) ? undefined : mark;
  };
  return (
    unique(1) ?? unique(2) ?? `${leading(player.name, 1)}${player.seat + 1}`
  );
};
