import type {Box, Size} from '../../../geometry';
import {clamp} from '../../../clamp';
import {TOUCH} from '../../../theme';

export interface PanelContents {
  chipCount: number;
  hasStatus: boolean;
  hasCredit: boolean;
}

/** Boxes that never overlap, as the seated player sees them. */
export interface PanelPlan {
  name: Box;
  status: Box;
  plus: Box;
  minus: Box;
  /** The room there is for the life total. */
  life: Box;
  delta: Box;
  chips: Box[];
  credit: Box;
  markSize: number;
}

/** Metrics of the figures font, in ems. */
const FIGURE_WIDTH = 0.51;
const FIGURE_HEIGHT = 0.8;

const CHIP_ASPECT = {least: 2.2, usual: 2.5};

/** Labels grow more slowly than the panel, which leaves the gain to the life total. */
const scaleOf = ({width, height}: Size): number => {
  const ratio = Math.min(width, height * 1.3) / 200;
  return clamp(Math.min(ratio, ratio ** 0.6), 0.75, 1.8);
};

/** The touch area of the button in the far right corner. */
export const sheetButtonSize = (panel: Size): Size => {
  const scale = scaleOf(panel);
  return panel.width < 250
    ? {width: TOUCH, height: TOUCH}
    : {
        width: Math.round(Math.max(68, 58 * scale)),
        height: Math.round(Math.max(48, 43 * scale)),
      };
};

/** The largest equal chips that fit, in rows that stack up from the area's bottom. */
const packChips = (count: number, area: Box, tallest: number): Box[] => {
  const gap = count > 6 ? 2 : tallest / 6;
  let best = {columns: 1, width: 0, height: 0};
  for (let rows = 1; rows <= count; rows++) {
    const columns = Math.ceil(count / rows);
    const room = (area.width + gap) / columns - gap;
    const height = Math.min(
      tallest,
      room / CHIP_ASPECT.least,
      (area.height + gap) / rows - gap,
    );
    // Another row shrinks the life total, so it has to be worth it.
    if (height > best.height * 1.15) {
      best = {
        columns,
        height,
        width: Math.min(room, height * CHIP_ASPECT.usual),
      };
    }
  }
  const {columns, width, height} = best;
  const top =
    area.top + area.height + gap - Math.ceil(count / columns) * (height + gap);
  return Array.from({length: count}, (_, index) => ({
    left: area.left + (index % columns) * (width + gap),
    top: top + Math.floor(index / columns) * (height + gap),
    width,
    height,
  }));
};

const between = (
  left: number,
  top: number,
  right: number,
  bottom: number,
): Box => ({
  left,
  top,
  width: right - left,
  height: bottom - top,
});

export const planPanel = (panel: Size, contents: PanelContents): PanelPlan => {
  const {width, height} = panel;
  const scale = scaleOf(panel);
  const side = 8 * scale;
  const edge = 5 * scale;
  const right = width - side;
  const button = sheetButtonSize(panel);
  const buttonLeft = width - button.width;

  const nameBottom = edge + 19 * scale;
  const headerBottom = nameBottom + (contents.hasStatus ? 19 * scale : 0);
  const creditTop = height - edge - (contents.hasCredit ? 12 * scale : 0);
  const chipHeight = 22 * scale;
  const chips = packChips(
    contents.chipCount,
    between(side, creditTop - height * 0.31, right, creditTop),
    chipHeight,
  );
  // Room for one row is always kept, so that a first hit does not resize the total.
  const footerTop = Math.min(chips[0]?.top ?? Infinity, creditTop - chipHeight);

  const shared = {
    name: between(side, edge, buttonLeft, nameBottom),
    status: between(side, nameBottom, buttonLeft, headerBottom),
    credit: between(side, creditTop, right, height - edge),
    chips,
    markSize: 30 * scale,
  };

  if (height < 240 || height < width * 1.15) {
    const gutter = side + shared.markSize * FIGURE_WIDTH + edge;
    return {
      ...shared,
      plus: between(side, headerBottom, gutter, height / 2),
      minus: between(side, height / 2, gutter, footerTop),
      life: between(gutter, headerBottom, buttonLeft, footerTop - 2),
      delta: between(
        buttonLeft + edge,
        button.height,
        width - edge,
        Math.min(footerTop, height - button.height),
      ),
    };
  }

  const band = 30 * scale;
  const reach = width * 0.45 + band;
  const top = Math.max(headerBottom, button.height, height / 2 - reach);
  const bottom = Math.min(footerTop, height / 2 + reach);
  const [markLeft, markRight] = [(width - band) / 2, (width + band) / 2];
  return {
    ...shared,
    plus: between(markLeft, top, markRight, top + band),
    minus: between(markLeft, bottom - band, markRight, bottom),
    life: between(side, top + band, right, bottom - band),
    delta: between(markRight, top, right, top + band),
  };
};

export const figureSize = (length: number, room: Size): number =>
  Math.floor(
    Math.min(room.height / FIGURE_HEIGHT, room.width / (length * FIGURE_WIDTH)),
  );

/** A line of figures across the middle of a box. */
export const figureLine = (
  box: Box,
  fontSize: number,
): Box & {fontSize: number} => {
  const height = FIGURE_HEIGHT * fontSize;
  return {...box, top: box.top + (box.height - height) / 2, height, fontSize};
};

/** The life total, as large as its room allows and as near the panel's centre. */
export const placeLife = (
  length: number,
  room: Box,
  panel: Size,
): Box & {fontSize: number} => {
  const fontSize = figureSize(length, {...room, width: room.width - 2});
  // The spare points keep rounding from wrapping the last digit.
  const width = length * FIGURE_WIDTH * fontSize + 2;
  const height = FIGURE_HEIGHT * fontSize;
  return {
    fontSize,
    width,
    height,
    left: clamp(
      (panel.width - width) / 2,
      room.left,
      room.left + room.width - width,
    ),
    top: clamp(
      (panel.height - height) / 2,
      room.top,
      room.top + room.height - height,
    ),
  };
};
