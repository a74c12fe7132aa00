import {effectsOf} from './effects';
import {eliminationReason} from './elimination';
import type {Move} from './moves';
import {play} from './play';
import {talliesAfter} from './tallies';
import type {Session, Tallies} from './types';

/** The tallies as they would be after a move. */
export const forecast = (session: Session, move: Move): Tallies => {
  const {game, tallies} = session;
  return move.type === 'correction'
    ? play(session, move, {wall: 0, monotonic: 0}).tallies
    : talliesAfter(game, tallies, move, effectsOf(tallies, move));
};

/** Whether a move would put out someone who is in. */
export const isLethal = (session: Session, move: Move): boolean => {
  const before = session.tallies;
  const after = forecast(session, move);
  return session.game.players.some(
    ({id}) =>
      after[id] !== before[id] &&
      eliminationReason(after[id]) &&
      !eliminationReason(before[id]),
  );
};

/**
 * Which amounts from 1 to `most` would be lethal. Each is tried: with a swap after a corrected
 * hit, the smallest and the largest can be lethal and those between them safe.
 */
export const lethalAmounts = (
  session: Session,
  moveFor: (amount: number) => Move,
  most: number,
): number[] =>
  Array.from({length: most}, (_, index) => index + 1).filter(amount =>
    isLethal(session, moveFor(amount)),
  );
