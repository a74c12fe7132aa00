import {fold} from '../text';

export interface RuleQuery {
  /** Runs of letters that a matching text must hold, longest first. */
  fragments: string[];
  /** Matches a line that is the query and no more. */
  exact: RegExp;
  /** The same, in the singular or the plural. */
  nearlyExact: RegExp;
  /** The ways to match, best first. A way needs all of its patterns. */
  ways: RegExp[][];
}

/** More than this narrows nothing, and patterns have a size limit. */
const LONGEST_QUERY = 1000;
const ACCENTS = '\u0300-\u036f';
/** What an apostrophe may stand before, as in "cant". */
const CONTRACTION = /\B(?:[dmst]|re?|ve?|ll?)\b/g;
const BETWEEN_WORDS = /[\s",;:?!()…]+|\.(?!\d)|\B'|'\B|(?<=[a-z])-|-(?!\w)/;
/** "Rules 601.2f–h" and "CR601.2f" both mean the number. */
const CITATION =
  /^(?:(?:cr|(?:sub)?rules?|sections?|chapters?|[§#]) ?)*(\d{3}\.\d+[a-z]*(?=[ -]|$)|\d+$)(?: [a-z]|-[\d.]+)?$/;

const wordsOf = (typed: string): string[] =>
  fold(typed.slice(0, LONGEST_QUERY))
    .split(BETWEEN_WORDS)
    .filter(Boolean)
    .join(' ')
    .replace(CITATION, '$1')
    .split(' ');

/** Allows for the apostrophes and accents that people leave out. */
const spell = (word: string): string =>
  [...word.replaceAll("'", '')]
    .map(sign =>
      sign === '-' ? '[-–—−]' : sign.replace(/[$*+./[\\\]^{|}]/, '\\$&'),
    )
    .join(`['’${ACCENTS}]?`) + `[${ACCENTS}]?`;

/** Matches the words in a row, from the start of a word. The 21 of "702.21" starts none. */
const starting = (words: string[]): string =>
  (/^\w/.test(words[0]) ? '\\b' : '') +
  (/^\d/.test(words[0]) ? '(?<!\\.)' : '') +
  words.map(spell).join('[^\\w.\\n]+');

const whole = (words: string[]): string =>
  `${starting(words)}(?![\\w${ACCENTS}])`;

const alone = (pattern: string): RegExp =>
  new RegExp(`^\\W?${pattern}\\W?$`, 'm');

export const readQuery = (typed: string): RuleQuery | undefined => {
  const words = wordsOf(typed);
  const phrase = words.join(' ');
  if (!phrase) {
    return undefined;
  }
  const singular = phrase.replace(/(\w{3})s$/, '$1');
  const apart = [...new Set(words)].map(word => [word]);
  const groupings = words.length > 1 ? [[words], apart] : [apart];
  return {
    fragments: [...new Set(phrase.replace(CONTRACTION, '').match(/\w+/g))].sort(
      (a, b) => b.length - a.length,
    ),
    exact: alone(starting(words)),
    nearlyExact: alone(`${starting(singular.split(' '))}s?`),
    ways: [whole, starting].flatMap(patternOf =>
      groupings.map(groups =>
        groups.map(group => new RegExp(patternOf(group), 'i')),
      ),
    ),
  };
};

export const matches = (text: string, way: RegExp[]): boolean =>
  way.every(pattern => pattern.test(text));
