import {between} from '../../../geometry';
import type {Box, Size} from '../../../geometry';
import {LEAST_TEXT} from '../../../wording/textFit';
import {panelScale} from './controlPlan';
import type {ControlPlan} from './controlPlan';

/** Boxes that never overlap, as the seated player sees them. */
export interface FacePlan {
  name: Box;
  delta: Box;
  plus: Box;
  minus: Box;
  /** The room there is for the life total. */
  life: Box;
  status: Box;
  credit: Box;
}

/** Metrics of the figures font, in ems. */
const FIGURE_WIDTH = 0.51;
const FIGURE_HEIGHT = 0.8;

export const planFace = (
  panel: Size,
  {main, header}: ControlPlan,
  {hasCredit, hasStatus}: {hasCredit: boolean; hasStatus: boolean},
): FacePlan => {
  const scale = panelScale(panel);
  const isTight = main.width < 150 || panel.height < 150;
  const side = isTight ? 7 : 8 * scale;
  const line = (isTight ? 18 : 22) * scale;
  const [left, right] = [main.left + side, main.left + main.width - side / 2];
  const labels = header
    ? between(
        header.left + side,
        header.top + (header.height - line) / 2,
        header.left + header.width - side,
        header.top + (header.height + line) / 2,
      )
    : between(left, main.top + 5, right, main.top + 5 + line);
  const deltaWidth = line * 1.9;
  // Where the two cannot share a line, the delta stands under the name.
  const sharesLine = labels.width >= 2.5 * deltaWidth;
  const deltaTop = labels.top + (sharesLine ? 0 : line);
  const top = header ? main.top + 4 : deltaTop + line;
  const bottom = main.top + main.height - 4;
  const creditTop = bottom - (hasCredit ? 9 * scale : 0);
  // Under a name, the status's room is kept even when empty, to hold the total in the middle.
  const statusTop = creditTop - (header && !hasStatus ? 0 : line * 0.85);
  const mark = (isTight ? 9 : 13) * scale;
  const middle = panel.height / 2;
  const markBox = (from: number) => ({
    left: left - 3,
    top: middle + from * mark,
    width: mark,
    height: 2 * mark,
  });

  // Where it costs the total little, it stands in the middle of the whole panel.
  const margin = Math.max(left + mark, panel.width - right);
  const isCentred =
    panel.width - 2 * margin >=
    Math.min(1.9 * (statusTop - top), 0.85 * (right - left - mark));
  return {
    name: {...labels, width: labels.width - (sharesLine ? deltaWidth : 0)},
    delta: {
      ...labels,
      left: labels.left + labels.width - deltaWidth,
      top: deltaTop,
      width: deltaWidth,
    },
    plus: markBox(-2.5),
    minus: markBox(0.5),
    life: between(
      isCentred ? margin : left + mark,
      top,
      isCentred ? panel.width - margin : right,
      statusTop,
    ),
    status: between(left, statusTop, right, creditTop),
    credit: between(left, creditTop, right, bottom),
  };
};

export const figureSize = (length: number, room: Size): number =>
  Math.max(
    LEAST_TEXT,
    Math.floor(
      Math.min(
        room.height / FIGURE_HEIGHT,
        room.width / (length * FIGURE_WIDTH),
      ),
    ),
  );

/** A line of figures, as large as a box allows and across its middle. */
export const placeFigures = (
  length: number,
  room: Box,
): Box & {fontSize: number} => {
  // The spare point keeps rounding from wrapping the last figure.
  const fontSize = figureSize(length, {...room, width: room.width - 1});
  const height = FIGURE_HEIGHT * fontSize;
  const width = Math.max(room.width, length * FIGURE_WIDTH * fontSize + 1);
  return {
    left: room.left,
    top: room.top + (room.height - height) / 2,
    width,
    height,
    fontSize,
  };
};
