import {spansOf} from '../spans';
import type {Span} from '../spans';
import {wholeText} from './parts';
import type {Passage} from './parts';
import {matches} from './query';
import type {RuleQuery} from './query';

const USUAL_LENGTH = 170;
const GREATEST_LENGTH = 300;
const MARGIN = 30;
const SENTENCE = /\S.*?(?:[.!?][”")]*(?= [^a-z\d])|$)/gm;

const shorten = (text: string, length: number = USUAL_LENGTH): string => {
  const line = text.replaceAll('\n', ' ');
  const end = line.indexOf(' ', length);
  return end < 0 ? line : `${line.slice(0, end).replace(/[.,;:]$/, '')}…`;
};

/** The sentence that holds the most patterns: from its start or, if they lie too deep in it, from just before them. */
const aroundMatch = (text: string, patterns: RegExp[]): string => {
  let best = {start: 0, offsets: [] as number[]};
  for (const sentence of text.matchAll(SENTENCE)) {
    const offsets = patterns
      .map(pattern => sentence[0].search(pattern))
      .filter(offset => offset >= 0);
    if (offsets.length > best.offsets.length) {
      // What comes before is kept, if there is room for both.
      const end = sentence.index + sentence[0].length;
      best = {start: end > USUAL_LENGTH ? sentence.index : 0, offsets};
    }
  }
  const rest = text.slice(best.start);
  const reaches = best.offsets
    .map(offset => offset + MARGIN)
    .filter(reach => reach <= GREATEST_LENGTH);
  if (reaches.length === 0 && best.offsets.length > 0) {
    const space = rest.lastIndexOf(' ', Math.min(...best.offsets) - MARGIN);
    return `…${shorten(rest.slice(space + 1))}`;
  }
  return shorten(rest, Math.max(USUAL_LENGTH, ...reaches));
};

/** The stretch of a passage in which the query stands, with the matches set apart. */
export const excerpt = (passage: Passage, {ways}: RuleQuery): Span[] => {
  const text = wholeText(passage).normalize('NFD');
  const way = ways.find(patterns => matches(text, patterns));
  if (!way) {
    return [{text: shorten(text), matched: false}];
  }
  return spansOf(
    matches(passage.label ?? '', way) ? shorten(text) : aroundMatch(text, way),
    new RegExp(`(${way.map(({source}) => source).join('|')})`, 'i'),
  );
};
