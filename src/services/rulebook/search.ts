import {fold} from '../text';
import {GLOSSARY} from './parts';
import type {Part, Passage} from './parts';

export interface RuleHit {
  key: string;
  part: Part;
  /** Missing when the hit is the part's heading. */
  passageIndex?: number;
}

interface Entry extends RuleHit {
  label: string;
  body: string;
}

const EXCERPT_LEAD = 30;
const EXCERPT_LENGTH = 240;

const foldRules = (text: string): string => fold(text).replace(/"/g, "'");

/** "Rule 903.10a." and "CR 903.10a" both mean the number. */
const foldQuery = (typed: string): string =>
  foldRules(typed).replace(/^(?:rule |cr ?)?(\d{3}(?:\.\d+[a-z]*)?)\.?$/, '$1');

const wholeText = ({text, examples = []}: Passage): string =>
  [text, ...examples].join(' ');

const RANKS = [
  'number',
  'heading',
  'exactTerm',
  'label',
  'phrase',
  'words',
] as const;

const rankOf = (
  {part, passageIndex, label, body}: Entry,
  query: string,
  words: string[],
): (typeof RANKS)[number] | undefined => {
  if (passageIndex === undefined) {
    if (part.id === query) {
      return 'number';
    }
    return label.includes(query) ? 'heading' : undefined;
  }
  const isTerm = part.id === GLOSSARY;
  if (label === query) {
    return isTerm ? 'exactTerm' : 'number';
  }
  if (isTerm ? label.includes(query) : label.startsWith(query)) {
    return 'label';
  }
  if (words.every(word => body.includes(word))) {
    return body.includes(query) ? 'phrase' : 'words';
  }
  return undefined;
};

export const createRuleSearch = (
  parts: Part[],
): ((typed: string) => RuleHit[]) => {
  const entries = parts.flatMap((part): Entry[] => [
    {key: part.id, part, label: foldRules(part.heading), body: ''},
    ...part.passages.map((passage, passageIndex) => ({
      key: `${part.id}/${passageIndex}`,
      part,
      passageIndex,
      label: foldRules(passage.label ?? ''),
      body: foldRules(wholeText(passage)),
    })),
  ]);
  return typed => {
    const query = foldQuery(typed);
    if (!query) {
      return [];
    }
    // The longest word rules out the most, soonest.
    const words = [...new Set(query.split(' '))].sort(
      (a, b) => b.length - a.length,
    );
    const ranked = RANKS.map((): RuleHit[] => []);
    for (const entry of entries) {
      const rank = rankOf(entry, query, words);
      if (rank) {
        ranked[RANKS.indexOf(rank)].push(entry);
      }
    }
    return ranked.flat();
  };
};

/** The stretch of a passage in which the query stands. */
export const excerpt = (passage: Passage, typed: string): string => {
  const text = wholeText(passage).replace(/\s+/g, ' ');
  const query = foldQuery(typed);
  const folded = foldRules(text);
  const match = folded.indexOf(
    folded.includes(query) ? query : query.split(' ')[0],
  );
  const start = text.lastIndexOf(' ', match - EXCERPT_LEAD) + 1;
  return (start > 0 ? '…' : '') + text.slice(start, start + EXCERPT_LENGTH);
};
