import {splitGraphemes} from 'unicode-segmenter/grapheme';

export const MAX_NAME_LENGTH = 20;
/** Room for the longest name of a legal commander. */
export const MAX_COMMANDER_NAME_LENGTH = 50;

/** Controls, marks that set the direction of text, and characters that only take up room. */
const UNSEEN =
  /(?!\s)\p{Cc}|[\u00AD\u061C\u115F\u1160\u200B\u200E\u200F\u202A-\u202E\u2060-\u206F\u2800\u3164\uFFA0]/gu;
/** Real scripts stack no more marks than this on a letter; the accents of Latin stack upward without end. */
const EXCESS_MARKS = /([\p{Mn}\p{Me}]{4})[\p{Mn}\p{Me}]+/gu;
const EXCESS_ACCENTS = /([\u0300-\u036F]{2})[\u0300-\u036F]+/g;
/** In code points: the longest emoji. */
const LONGEST_CHARACTER = 10;
/** Marks and joiners with no letter before them. */
const LOOSE_START = /^[\s\p{M}\p{Cf}]+/u;

export const characters = (text: string): string[] => [...splitGraphemes(text)];

const tidy = (typed: string): string[] => {
  const text = typed
    .replace(UNSEEN, '')
    .replace(LOOSE_START, '')
    .normalize()
    .replace(EXCESS_MARKS, '$1')
    .replace(EXCESS_ACCENTS, '$1')
    .replace(/\s+/g, ' ')
    .trim();
  return characters(text).map(one =>
    [...one].slice(0, LONGEST_CHARACTER).join(''),
  );
};

export const defaultName = (seat: number): string => `Player ${seat + 1}`;

export const nameLength = (typed: string): number => tidy(typed).length;

/** What was typed, as a name of up to `most` characters; '' if none of it can be seen. */
export const asName = (typed: string, most: number): string =>
  tidy(typed).slice(0, most).join('').trim();

export const cleanName = (typed: string, seat: number): string =>
  asName(typed, MAX_NAME_LENGTH) || defaultName(seat);
