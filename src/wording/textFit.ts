/** Advance widths in the display font, in ems, rounded up by kind of character. */
const WIDTHS: [RegExp, number][] = [
  [/[\p{M}\u200D]/u, 0],
  [/[ .,:'’·!Iijl]/, 0.26],
  [/[MWmw©]/, 0.78],
  [/[A-Z]/, 0.58],
  [/[ -\u024F−]/, 0.51],
  [/[\u0250-\u1FFF]/, 0.72],
];
const WIDE = 1.25;

const textWidth = (text: string): number =>
  [...text].reduce(
    (sum, character) =>
      sum + (WIDTHS.find(([kind]) => kind.test(character))?.[1] ?? WIDE),
    0,
  );

/** The largest font size, up to `most`, at which a line fits a width. It needs no layout pass. */
export const fitText = (text: string, width: number, most: number): number =>
  Math.min(most, width / textWidth(text));

/** Nothing on the Table but an artist's credit is smaller. */
export const LEAST_TEXT = 10;

export interface Fitted {
  text: string;
  fontSize: number;
}

/** The first of these wordings that fits a width at a readable size, or else the last. */
export const fitWording = (
  wordings: string[],
  width: number,
  most: number,
): Fitted => {
  const readable = Math.min(most, LEAST_TEXT + 2);
  const text =
    wordings.find(wording => fitText(wording, width, most) >= readable) ??
    wordings[wordings.length - 1];
  return {text, fontSize: Math.max(LEAST_TEXT, fitText(text, width, most))};
};
