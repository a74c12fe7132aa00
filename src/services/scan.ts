import {fold, straighten} from './text';

/** The frame over the title line: centred, its width a percentage of the viewfinder's. */
export const SCAN_FRAME = {width: 84, aspectRatio: 4} as const;

/** The recogniser repeats its last result until it has a new one, so nearer frames prove nothing. */
const SAMPLE_GAP_MS = 400;
const MATCHES_NEEDED = 3;

/** What mana symbols and the frame's edge come out as. */
const isDebris = (word: string): boolean =>
  (word.match(/\p{L}/gu) ?? []).length < 2 ||
  !/\p{L}/u.test(word.replace(/[WUBRGCXO]/g, ''));

const titleIn = (line: string): string => {
  const words = straighten(line.replace(/\{[^}]*\}|[|@©®*•●○]/g, ' ')).split(
    ' ',
  );
  while (words.length > 0 && isDebris(words[words.length - 1])) {
    words.pop();
  }
  return words
    .join(' ')
    .replace(/^[^\p{L}\d"+_]+/u, '')
    .replace(/(\p{Ll})\d[\dWUBRGCXO]*$/u, '$1');
};

/** The card's name in recognised text, or '' if there is none. */
export const cleanTitle = (recognised: string): string =>
  recognised.split('\n').map(titleIn).find(Boolean) ?? '';

/** Returns a function that is given each frame's title and says whether it has held steady. */
export const watchForSteadyTitle = (): ((title: string) => boolean) => {
  let last = {title: '', matches: 0, at: 0};
  return seen => {
    const title = fold(seen);
    const at = performance.now();
    if (title !== last.title) {
      last = {title, matches: 1, at};
    } else if (at - last.at >= SAMPLE_GAP_MS) {
      last = {title, matches: last.matches + 1, at};
    }
    return title !== '' && last.matches >= MATCHES_NEEDED;
  };
};
