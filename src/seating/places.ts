import type {Box, Size} from '../geometry';
import type {Layout} from './layouts';

/** Degrees clockwise: 0 faces the phone's bottom edge, 90 its left. */
export type Turn = 0 | 90 | 180 | 270;

export interface Place {
  box: Box;
  turn: Turn;
}

export interface Seating {
  seats: Place[];
  strip: Place;
}

const STRIP = 44;
export const GUTTER = 4;
/** Three rows of controls. */
const LEAST_END_DEPTH = 132;
/** Three buttons with a message on each side. */
const USUAL_STRIP_LENGTH = 308;
/** Three buttons, and the offer to declare a winner. */
const LEAST_STRIP_LENGTH = 220;

const isSideways = (turn: Turn): boolean => turn % 180 !== 0;

/** Shares one edge's area among its players, in clockwise order. */
const along = (area: Box, count: number, turn: Turn): Place[] => {
  const [start, extent] = isSideways(turn)
    ? (['top', 'height'] as const)
    : (['left', 'width'] as const);
  const pitch = (area[extent] + GUTTER) / count;
  const places = Array.from({length: count}, (_, index) => ({
    box: {
      ...area,
      [start]: area[start] + index * pitch,
      [extent]: pitch - GUTTER,
    },
    turn,
  }));
  return turn < 180 ? places.reverse() : places;
};

const faceToFace = (layout: Layout, area: Box): Seating => {
  const far = layout.top ? (area.height - STRIP) / 2 : 0;
  const near = {
    ...area,
    top: area.top + far + STRIP,
    height: area.height - far - STRIP,
  };
  return {
    seats: [
      ...along(near, layout.bottom, 0),
      ...along({...area, height: far}, layout.top, 180),
    ],
    strip: {box: {...area, top: area.top + far, height: STRIP}, turn: 0},
  };
};

const withSides = (layout: Layout, area: Box): Seating => {
  const {bottom, left, top, right} = layout;
  const ends = bottom + top;
  const fairShare = area.height / Math.min(ends + left + right, 4.5);
  const depth = Math.round(
    Math.max(
      LEAST_END_DEPTH,
      Math.min(
        fairShare,
        (area.height - USUAL_STRIP_LENGTH) / Math.max(ends, 1),
      ),
    ),
  );
  const column = {
    left: area.left,
    top: area.top + top * (depth + GUTTER),
    width: (area.width - STRIP) / 2,
    height: area.height - ends * (depth + GUTTER),
  };
  if (ends > 0 && column.height < LEAST_STRIP_LENGTH) {
    // A window this short, as in split screen, has no room at its ends.
    return withSides(
      {...layout, bottom: 0, left: bottom + left, top: 0, right: top + right},
      area,
    );
  }
  const stripLeft = area.left + column.width;
  return {
    seats: [
      ...along(
        {...area, top: area.top + area.height - depth, height: depth},
        bottom,
        0,
      ),
      ...along(column, left, 90),
      ...along({...area, height: depth}, top, 180),
      ...along({...column, left: stripLeft + STRIP}, right, 270),
    ],
    strip: {box: {...column, left: stripLeft, width: STRIP}, turn: 90},
  };
};

/** Where each seat's panel and the centre strip lie, and which way they face. */
export const arrangeSeats = (layout: Layout, area: Box): Seating =>
  layout.left ? withSides(layout, area) : faceToFace(layout, area);

/** A place's size as the player who sits there sees it. */
export const seenSize = ({box: {width, height}, turn}: Place): Size =>
  isSideways(turn) ? {width: height, height: width} : {width, height};

interface PlaceStyle extends Box {
  position: 'absolute';
  transform: [{rotate: string}];
}

/** The style of a view that fills a place and faces its player. */
export const placeStyle = (place: Place): PlaceStyle => {
  const {box, turn} = place;
  const {width, height} = seenSize(place);
  return {
    position: 'absolute',
    left: box.left + (box.width - width) / 2,
    top: box.top + (box.height - height) / 2,
    width,
    height,
    transform: [{rotate: `${turn}deg`}],
  };
};
