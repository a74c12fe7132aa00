import {offeredOutcome} from './elimination';
import type {Outcome, Session} from './types';

/** What a game is filed as when another takes its place. One in which nothing happened is not filed. */
export const outcomeIfLeft = (session: Session): Outcome | undefined =>
  session.game.log
    .flat()
    .some(({move, undone}) => !undone && move.type !== 'reset')
    ? (offeredOutcome(session) ?? {result: 'none'})
    : undefined;
