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
  heading: string;
  passages: Passage[];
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

const named = (id: string, passages: Passage[]): Part => ({
  id,
  heading: id,
  passages,
});

export const partsOf = (book: Rulebook): Part[] => [
  ...book.chapters
    .flatMap(chapter => chapter.sections)
    .map(section => ({
      id: section.number,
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
