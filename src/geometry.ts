export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

export interface Box extends Size {
  left: number;
  top: number;
}

export const between = (
  left: number,
  top: number,
  right: number,
  bottom: number,
): Box => ({left, top, width: right - left, height: bottom - top});

export const distance = (from: Point, to: Point): number =>
  Math.hypot(to.x - from.x, to.y - from.y);

export const contains = (box: Box, {x, y}: Point, margin = 0): boolean =>
  x >= box.left - margin &&
  x <= box.left + box.width + margin &&
  y >= box.top - margin &&
  y <= box.top + box.height + margin;

/** Boxes that only share an edge do not. */
export const overlap = (one: Box, other: Box): boolean =>
  Math.min(
    one.left + one.width - other.left,
    other.left + other.width - one.left,
    one.top + one.height - other.top,
    other.top + other.height - one.top,
  ) > 0.5;

/** Equal cells that fill a box, row by row. */
export const cellsOf = (box: Box, columns: number, rows: number): Box[] => {
  const width = box.width / columns;
  const height = box.height / rows;
  return Array.from({length: columns * rows}, (_, index) => ({
    left: box.left + (index % columns) * width,
    top: box.top + Math.floor(index / columns) * height,
    width,
    height,
  }));
};
