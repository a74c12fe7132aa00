import {GLOSSARY} from './parts';
import type {Part, Passage} from './parts';

const LONGEST_KEYWORD = 50;
const FEWEST_FOR_LETTERS = 20;

/** A glossary term, or the text of a rule that only names a keyword, such as "702.19. Trample". */
export const topicOf = (
  part: Part,
  {label, text}: Passage,
): string | undefined => {
  if (part.id === GLOSSARY) {
    return label;
  }
  return text.length <= LONGEST_KEYWORD && !/[.:]/.test(text)
    ? text
    : undefined;
};

/** "Kicker, Kicked" answers to either word, and "Bury (Obsolete)" to "Bury". */
export const namesIn = (topic: string): string[] =>
  topic.split(' (')[0].split(/,”? /);

/** The glossary files "The Ring" under R. */
const letterOf = (part: Part, passage: Passage): string | undefined =>
  topicOf(part, passage)?.replace(/^The /, '')[0];

/** The letters that a part's topics start with, if it has too many to scroll through. */
export const lettersOf = (part: Part): string[] => {
  const initials = part.passages.flatMap(
    passage => letterOf(part, passage) ?? [],
  );
  return initials.length < FEWEST_FOR_LETTERS
    ? []
    : [...new Set(initials)].sort();
};

/** The topics that start with a letter, each with its subrules. */
export const passagesUnder = (part: Part, letter: string): Passage[] => {
  let current: string | undefined;
  return part.passages.filter(passage => {
    current = letterOf(part, passage) ?? current;
    return current === letter;
  });
};
