import {existsSync, readFileSync} from 'node:fs';
import {create} from 'fontkit';
import type {Font} from 'fontkit';
import {isInput} from '../views';
import type {Props, ShadowNode, Size} from '../views';

const FONT_FOLDERS = [
  'assets/fonts',
  'node_modules/@react-native-vector-icons/material-design-icons/fonts',
];
const DEFAULT_SIZE = 14;

/** The system's fonts are not at hand, so Barlow stands in, stretched to Arial's average widths. */
const SYSTEM = {
  family: 'BarlowSemiCondensed-SemiBold',
  regular: 1.14,
  bold: 1.21,
};

/** A line may break after spaces or a hyphen, and must at a line end. */
const PIECES = /\n| +|[^ \n-]*-|[^ \n-]+/g;
const WIDE = /[\p{Extended_Pictographic}\p{Script=Han}]/u;

interface Piece extends Size {
  text: string;
}

const remembered = <T>(compute: (key: string) => T): ((key: string) => T) => {
  const known = new Map<string, T>();
  return key => known.get(key) ?? known.set(key, compute(key)).get(key)!;
};

/** A font's measures in ems. */
const metricsOf = remembered(family => {
  const file = FONT_FOLDERS.map(folder => `${folder}/${family}.ttf`).find(
    existsSync,
  );
  if (!file) {
    throw new Error(`The font ${family} is not bundled`);
  }
  const font = create(readFileSync(file)) as Font;
  const has = (letter: string) =>
    font.hasGlyphForCodePoint(letter.codePointAt(0)!);
  const fallback = (letter: string) => (WIDE.test(letter) ? 1.2 : 0.6);
  return {
    height: (font.ascent - font.descent + font.lineGap) / font.unitsPerEm,
    widthOf: remembered(text => {
      const letters = [...text.replace(/[\p{Cf}\p{Mn}\n]/gu, '')];
      return letters
        .filter(letter => !has(letter))
        .reduce(
          (sum, letter) => sum + fallback(letter),
          font.layout(letters.filter(has).join('')).advanceWidth /
            font.unitsPerEm,
        );
    }),
  };
});

const measurePiece = (text: string, style: Props): Piece => {
  const {height, widthOf} = metricsOf(style.fontFamily ?? SYSTEM.family);
  const size = style.fontSize ?? DEFAULT_SIZE;
  const weight = /bold|[6-9]00/.test(`${style.fontWeight}`)
    ? 'bold'
    : 'regular';
  const stretch = style.fontFamily ? 1 : SYSTEM[weight];
  const drawn = style.textTransform === 'uppercase' ? text.toUpperCase() : text;
  return {
    text,
    width:
      widthOf(drawn) * size * stretch +
      text.length * (style.letterSpacing ?? 0),
    height: style.lineHeight ?? height * size,
  };
};

const piecesOf = (
  {props, children}: ShadowNode,
  inherited?: Props,
): Piece[] => {
  const style = {...inherited, ...props};
  return [
    ...(props.text?.match(PIECES) ?? []).map(text => measurePiece(text, style)),
    ...children.flatMap(child => piecesOf(child, style)),
  ];
};

const wrap = (pieces: Piece[], room: number): Size[] => {
  const lines = [{width: 0, height: 0}];
  for (const {text, width, height} of pieces) {
    const line = lines[lines.length - 1];
    // Yoga hands a measured width back as a 32-bit float.
    const fits = line.width + width <= room + 0.01 || text.startsWith(' ');
    if (fits && text !== '\n') {
      line.width = Math.min(line.width + width, room);
      line.height = Math.max(line.height, height);
      continue;
    }
    if (line.height === 0) {
      lines.pop();
    }
    // A word that is wider than a line breaks between its letters.
    const full = Math.min(Math.floor(width / room), text.length - 1) || 0;
    lines.push(...Array(full).fill({width: room, height}), {
      width: Math.min(width - full * room || 0, room),
      height,
    });
  }
  return lines;
};

/** The size of a text or a field that may be `room` wide. */
export const measureText = (node: ShadowNode, room: number): Size => {
  if (isInput(node)) {
    const {width, height} = measurePiece(node.props.text ?? '', node.props);
    return {width: Math.min(width, room), height};
  }
  const lines = wrap(piecesOf(node), room);
  const shown = lines.slice(0, node.props.numberOfLines || undefined);
  return {
    width:
      shown.length < lines.length
        ? room
        : Math.max(...shown.map(({width}) => width)),
    height: shown.reduce((sum, {height}) => sum + height, 0),
  };
};
