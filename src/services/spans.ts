export interface Span {
  text: string;
  matched: boolean;
}

/** Cuts a text at the edges of each match. The pattern must be one capturing group. */
export const spansOf = (text: string, pattern: RegExp): Span[] =>
  text
    .split(pattern)
    .map((piece, index) => ({text: piece, matched: index % 2 === 1}))
    .filter(span => span.text);
