import {seenSize} from '../../../seating/places';
import type {Box} from '../../../geometry';
import type {Place} from '../../../seating/places';
import {clamp} from '../../../clamp';

export interface SheetPlan {
  /** The whole screen, turned to whoever reads the sheet. */
  frame: Place;
  sheet: {left: number; width: number; height?: number};
  /** There is room for two columns. */
  wide: boolean;
  atTop: boolean;
}

/** The sheet faces its seat and lies near it; for typing it stands upright, above the keyboard. */
export const planSheet = (
  {box, turn}: Place,
  area: Box,
  typing: boolean,
): SheetPlan => {
  const frame: Place = {box: area, turn: typing ? 0 : turn};
  const room = seenSize(frame);
  const wide = room.width >= 540;
  const width = Math.min(room.width, wide ? 720 : 480);
  const across = box.left + box.width / 2 - area.left - area.width / 2;
  const down = box.top + box.height / 2 - area.top - area.height / 2;
  const towardSeat = {0: across, 90: down, 180: -across, 270: -down}[
    frame.turn
  ];
  const slack = (room.width - width) / 2;
  return {
    frame,
    sheet: {
      left: clamp(towardSeat, -slack, slack),
      width,
      height: wide ? 420 : undefined,
    },
    wide,
    atTop: typing,
  };
};
