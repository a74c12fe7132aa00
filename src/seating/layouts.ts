/** How many players sit at each edge of the phone. Seats run clockwise: bottom, left, top, right. */
export interface Layout {
  id: string;
  label: string;
  bottom: number;
  left: number;
  top: number;
  right: number;
}

const facing = (bottom: number, top: number): Layout => ({
  id: 'facing',
  label: 'Face to face',
  bottom,
  left: 0,
  top,
  right: 0,
});
const sides = (left: number, right: number): Layout => ({
  id: 'sides',
  label: 'Two sides',
  bottom: 0,
  left,
  top: 0,
  right,
});
const head = (each: number): Layout => ({
  id: 'head',
  label: 'Three sides',
  bottom: 1,
  left: each,
  top: 0,
  right: each,
});
const around = (each: number): Layout => ({
  id: 'around',
  label: 'All around',
  bottom: 1,
  left: each,
  top: 1,
  right: each,
});

const BY_COUNT: readonly (readonly Layout[])[] = [
  [facing(1, 0)],
  [facing(1, 1), sides(1, 1)],
  [head(1), sides(2, 1), facing(1, 2)],
  [sides(2, 2), around(1), facing(2, 2)],
  [head(2), sides(3, 2)],
  [sides(3, 3), around(2)],
];

export const layoutsFor = (playerCount: number): readonly Layout[] =>
  BY_COUNT[playerCount - 1];

/** The named layout, or the usual one where this many players have none by that name. */
export const findLayout = (playerCount: number, id?: string): Layout => {
  const layouts = layoutsFor(playerCount);
  return layouts.find(layout => layout.id === id) ?? layouts[0];
};
