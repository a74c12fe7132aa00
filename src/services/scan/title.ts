import {fold, straighten} from '../text';

export interface Title {
  /** What the name may be: the text as read, then trimmed forms of it. At least one. */
  readings: string[];
  /** Stays the same while the debris around the name flickers. */
  key: string;
}

const MOST_READINGS = 3;

const SYMBOLS = /\{[\dA-Z/]{1,3}\}|[{}[\]|@©*•●○]|\B®/g;
const EDGE_MARKS = /^[^\p{L}\d"+_]+|[^\p{L}\d"_.!?)'-]+$/gu;
const LEADING_DEBRIS = /^([\p{Ll}\d]{1,2} )+(?=\p{Lu})/u;

const letterCount = (text: string): number =>
  text.match(/\p{L}/gu)?.length ?? 0;

const isCost = (text: string): boolean =>
  letterCount(text.replace(/[WUBRGCXO]/g, '')) === 0;

/** Some names have a blank to fill in. */
const hasBlank = (text: string): boolean => text.includes('___');

/** What mana symbols and the card's border come out as. Some names end like this too. */
const mayBeDebris = (word: string): boolean =>
  !hasBlank(word) &&
  (isCost(word) || letterCount(word) < (/\p{Lu}/u.test(word) ? 2 : 4));

const isLikelyName = (text: string): boolean =>
  letterCount(text) >= 3 && !isCost(text);

const mayBeName = (text: string): boolean =>
  isLikelyName(text) || hasBlank(text) || /^\p{Lu}\p{Ll}?$/u.test(text);

/** The line whole, less one word of debris at its end, and less all of them. */
const formsOf = (line: string): string[] => {
  const words = line
    .replace(LEADING_DEBRIS, '')
    .replace(/(\p{Ll})(\d)/gu, '$1 $2')
    .split(' ');
  const nameEnd = words.map(mayBeDebris).lastIndexOf(false) + 1;
  const trimmed = [Math.max(nameEnd, words.length - 1), nameEnd].map(end =>
    words.slice(0, end).join(' '),
  );
  return [line, ...trimmed].filter(mayBeName);
};

/** The card's title in recognised text, unless that is all debris. */
export const readTitle = (recognised: string): Title | undefined => {
  const lines = recognised
    .split('\n')
    .map(line =>
      straighten(line.replace(SYMBOLS, ' ')).replace(EDGE_MARKS, ''),
    );
  const likely = lines.filter(isLikelyName);
  const forms = (likely.length > 0 ? likely : lines).map(formsOf);
  const [barest] = forms.flatMap(ofLine => ofLine.slice(-1));
  return barest
    ? {
        readings: [...new Set(forms.flat())].slice(0, MOST_READINGS),
        key: fold(barest),
      }
    : undefined;
};
