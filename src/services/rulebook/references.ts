import type {Chapter} from '../../types/rulebook';
import {spansOf} from '../spans';
import {GLOSSARY} from './parts';
import type {Part, Place} from './parts';
import {namesIn} from './topics';

export type Destination = Place | {chapter: Chapter};

export interface LinkedSpan {
  text: string;
  destination?: Destination;
}

/** "903.10a", and the ranges "601.2f–h", "119.7–8" and "608.3a and b". */
const RULE = /\d{3}\.\d+[a-z]*(?:[–-](?:[a-z]{1,2}|\d\d?)\b| and [b-z]\b)?/;
/** Three digits are a section only where they are cited: "rules 716, 721, and 723", or before a title. */
const SECTION =
  /\d{3}\b(?:(?<=(?:[Rr]ules?|[Ss]ee) (?:\d{3},? )*(?:and |or )?\d{3})|(?=, [“"]))/;
const CHAPTER = /(?:[Ss]ection|[Cc]hapter) \d\b/;
/** "See Landwalk", or "See also Dependency, Timestamp Order". */
const TERMS = /[A-Z](?<=See (?:also )?[“"]?.)[^.\d]*(?=\.)/;
// The word before a number is part of its link, which makes it wide enough for a thumb.
const REFERENCE = new RegExp(
  `\\b((?:[Rr]ules? )?(?:${RULE.source}|${SECTION.source})|${CHAPTER.source}|${TERMS.source})`,
);

/** Cuts a text at its references. One that leads nowhere stays plain text, and a range leads to its first rule. */
export const createLinker = (
  chapters: Chapter[],
  parts: Part[],
): ((text: string) => LinkedSpan[]) => {
  const placeOf = (
    id: string,
    test?: (label: string) => boolean,
  ): Place | undefined => {
    const part = parts.find(each => each.id === id);
    const passageIndex =
      test && part?.passages.findIndex(({label = ''}) => test(label));
    return part && passageIndex !== -1 ? {part, passageIndex} : undefined;
  };

  const destinationOf = (reference: string): Destination | undefined => {
    const [number, head, rest] = /(\d+)(\.\w+)?/.exec(reference) ?? [];
    if (!number) {
      return (
        placeOf(GLOSSARY, term => term === reference) ??
        placeOf(GLOSSARY, term =>
          namesIn(term).includes(reference.replace(/s$/, '')),
        )
      );
    }
    if (rest) {
      return placeOf(head, label => label === number);
    }
    const chapter = chapters.find(each => each.number === number);
    return chapter ? {chapter} : placeOf(number);
  };

  const link = (text: string): LinkedSpan => ({
    text,
    destination: destinationOf(text),
  });

  return whole =>
    spansOf(whole, REFERENCE).flatMap(({text, matched}) => {
      if (!matched) {
        return {text};
      }
      const linked = link(text);
      return linked.destination ? linked : text.split(/(, )/).map(link);
    });
};
