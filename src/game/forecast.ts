import {eliminationReason, survivorIds} from './elimination';
import type {Move} from './moves';
import {play} from './play';
import type {Session, Tallies} from './types';

/** The tallies as they would be after a move. */
export const forecast = (session: Session, move: Move): Tallies =>
  play(session, move, {wall: 0, monotonic: 0}).tallies;

/** Whether a move would put out someone who is in. */
export const isLethal = (session: Session, move: Move): boolean => {
  const after = forecast(session, move);
  return survivorIds(session.tallies).some(id => eliminationReason(after[id]));
};

/**
 * Which amounts from 1 to `most` would be lethal. A player's fate turns at one amount at most, so
 * a range whose ends agree needs no look inside.
 */
export const lethalAmounts = (
  session: Session,
  moveFor: (amount: number) => Move,
  most: number,
): number[] => {
  const playing = survivorIds(session.tallies);
  const fallenAt = (amount: number): string => {
    const after = forecast(session, moveFor(amount));
    return playing.filter(id => eliminationReason(after[id])).join();
  };
  const fallen = ['', fallenAt(1)];
  fallen[most] = fallenAt(most);
  const fillIn = (low: number, high: number): void => {
    const middle = Math.floor((low + high) / 2);
    if (fallen[low] === fallen[high]) {
      fallen.fill(fallen[low], low, high);
    } else if (middle > low) {
      fallen[middle] = fallenAt(middle);
      fillIn(low, middle);
      fillIn(middle, high);
    }
  };
  fillIn(1, most);
  return fallen.flatMap((ids, amount) => (ids ? amount : []));
};
