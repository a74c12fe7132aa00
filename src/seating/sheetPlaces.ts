import {clamp} from '../clamp';
import {between, overlap} from '../geometry';
import type {Box, Size} from '../geometry';
import {GUTTER} from './places';
import type {Place, Seating} from './places';

const LEAST_SIDE = 320;
const MOST_SIDE = 440;

/** How much larger than on a phone a sheet's controls are. */
export const sheetScale = (area: Size): number =>
  clamp(Math.min(area.width, area.height) / 540, 1, 1.4);

/** A band across the screen, as near to a panel's side as it can lie. */
const band = (area: Box, near: Box, top: number, height: number): Box => {
  const width = Math.min(area.width, MOST_SIDE * sheetScale(area));
  const centred = near.left + (near.width - width) / 2;
  return {
    left: clamp(centred, area.left, area.left + area.width - width),
    top,
    width,
    height,
  };
};

/** Half of the screen, or two thirds where half is too little. Panels end there too. */
const bandHeight = (area: Box): number => {
  const least = LEAST_SIDE * sheetScale(area);
  const [half, twoThirds] = [1 / 2, 2 / 3].map(
    share => (area.height + GUTTER) * share - GUTTER,
  );
  return half >= least
    ? half
    : Math.min(area.height, Math.max(least, twoThirds));
};

/** Where a seat's sheet can lie. The first covers the fewest panels. */
export const sheetPlaces = (
  {seats}: Seating,
  area: Box,
  seat: number,
): Place[] => {
  const {box, turn} = seats[seat];
  const height = bandHeight(area);
  const bands = [
    band(area, box, area.top + area.height - height, height),
    band(area, box, area.top, height),
  ];
  const side = box.height / sheetScale(area);
  if (side >= LEAST_SIDE && side <= MOST_SIDE) {
    bands.unshift(band(area, box, box.top, box.height));
  }
  const middle = ({top, height: extent}: Box): number => top + extent / 2;
  const cost = (one: Box): number =>
    seats.filter(place => overlap(place.box, one)).length +
    Math.abs(middle(one) - middle(box)) / area.height;
  return bands
    .filter(one => overlap(one, box))
    .sort((a, b) => cost(a) - cost(b))
    .map(one => ({box: one, turn}));
};

/** For typing, a sheet stands upright above the keyboard. */
export const typingPlace = (area: Box): Place => ({
  box: band(area, area, area.top, bandHeight(area)),
  turn: 0,
});

/** The longest stretch of the centre strip that no sheet covers. */
export const stripBeside = (strip: Place, sheets: Box[]): Place => {
  const box = sheets.reduce((free, sheet) => {
    if (!overlap(free, sheet)) {
      return free;
    }
    const right = free.left + free.width;
    const above = between(free.left, free.top, right, sheet.top);
    const below = between(
      free.left,
      sheet.top + sheet.height,
      right,
      free.top + free.height,
    );
    return above.height > below.height ? above : below;
  }, strip.box);
  return {...strip, box};
};
