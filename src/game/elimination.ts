import {readTally, writeTally} from './table';
import type {
  EliminationReason,
  Gauge,
  Outcome,
  Player,
  Session,
  Tally,
} from './types';

export const LETHAL_COMMANDER_DAMAGE = 21;
const LETHAL_POISON = 10;
const WARN_FROM: Partial<Record<Gauge['type'], number>> = {
  commander: 15,
  poison: 7,
};

const thresholdCrossed = (tally: Tally): EliminationReason | undefined => {
  if (tally.cantLose) {
    return undefined;
  }
  if (
    Object.values(tally.commanderDamage).some(
      (amount = 0) => amount >= LETHAL_COMMANDER_DAMAGE,
    )
  ) {
    return 'commander';
  }
  if (tally.poison >= LETHAL_POISON) {
    return 'poison';
  }
  return tally.life <= 0 ? 'life' : undefined;
};

export const eliminationReason = (
  tally: Tally,
): EliminationReason | undefined =>
  tally.conceded ? 'conceded' : thresholdCrossed(tally);

export const wouldBeLethal = (
  tally: Tally,
  gauge: Gauge,
  by: number,
): boolean =>
  thresholdCrossed(writeTally(tally, gauge, readTally(tally, gauge) + by)) !==
  undefined;

export const isNearLethal = (type: Gauge['type'], value: number): boolean =>
  value >= (WARN_FROM[type] ?? Infinity);

export const survivors = ({game, table}: Session): Player[] =>
  game.players.filter(({id}) => !eliminationReason(table[id]));

/** The result that the table shows, once it shows one. */
export const offeredOutcome = (session: Session): Outcome | undefined => {
  const left = survivors(session);
  if (session.game.players.length < 2 || left.length > 1) {
    return undefined;
  }
  return left.length === 1
    ? {result: 'winner', winnerPlayerId: left[0].id}
    : {result: 'draw'};
};
