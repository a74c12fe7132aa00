import type {Rulebook} from '../../types/rulebook';

export interface Passage {
  /** A rule's number or a glossary term. */
  label?: string;
  text: string;
  examples?: string[];
}

/** What is read on one screen: a numbered section, or the introduction, glossary or credits. */
export interface Part {
  id: string;
  title: string;
  /** The title, after its number if it has one. */
  heading: string;
  passages: Passage[];
}

export interface Place {
  part: Part;
  /** Missing for the part as a whole. */
  passageIndex?: number;
}

export const INTRODUCTION = 'Introduction';
export const GLOSSARY = 'Glossary';
export const CREDITS = 'Credits';

export const headingOf = ({
  number,
  title,
}: {
  number: string;
  title: string;
}): string => `${number}. ${title}`;

export const wholeText = ({text, examples}: Passage): string =>
  examples?.length ? [text, ...examples].join('\n') : text;

const named = (id: string, passages: Passage[]): Part => ({
  id,
  title: id,
  heading: id,
  passages,
});

export const partsOf = (book: Rulebook): Part[] => [
  ...book.chapters
    .flatMap(chapter => chapter.sections)
    .map(section => ({
      id: section.number,
      title: section.title,
      heading: headingOf(section),
      passages: section.rules.map(({number, text, examples}) => ({
        label: number,
        text,
        examples,
      })),
    })),
  named(
    GLOSSARY,
    book.glossary.map(({term, text}) => ({label: term, text})),
  ),
  named(
    INTRODUCTION,
    book.introduction.map(text => ({text})),
  ),
  named(
    CREDITS,
    book.credits.map(text => ({text})),
  ),
];
