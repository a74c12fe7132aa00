import type {Point} from '../views';

/** A finger on the glass, at a point of the window. */
export interface Finger extends Point {
  id: number;
}

export type Phase = 'Start' | 'Move' | 'End' | 'Cancel';

/** Both systems give a new finger the lowest number that is free. */
export const freeId = (taken: number[]): number =>
  [...taken.keys(), taken.length].find(id => !taken.includes(id))!;
