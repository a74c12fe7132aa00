import type {Gauge} from './moves';
import type {
  EliminationReason,
  Outcome,
  Session,
  Tallies,
  Tally,
} from './types';

export const LETHAL_COMMANDER_DAMAGE = 21;
const LETHAL_POISON = 10;
const WARN_FROM: Partial<Record<Gauge['type'], number>> = {
  commander: 15,
  poison: 7,
};

const worstDamage = (tally: Tally): number =>
  Object.values(tally.commanderDamage).reduce<number>(
    (worst, amount = 0) => Math.max(worst, amount),
    0,
  );

export const eliminationReason = (
  tally: Tally,
): EliminationReason | undefined => {
  if (tally.conceded) {
    return 'conceded';
  }
  if (tally.cantLose) {
    return undefined;
  }
  if (worstDamage(tally) >= LETHAL_COMMANDER_DAMAGE) {
    return 'commander';
  }
  if (tally.poison >= LETHAL_POISON) {
    return 'poison';
  }
  return tally.life <= 0 ? 'life' : undefined;
};

export const isNearLethal = (type: Gauge['type'], value: number): boolean =>
  value >= (WARN_FROM[type] ?? Infinity);

/** Still in, but near lethal by one commander or by poison. */
export const isInDanger = (tally: Tally): boolean =>
  (isNearLethal('commander', worstDamage(tally)) ||
    isNearLethal('poison', tally.poison)) &&
  !eliminationReason(tally);

export const survivorIds = (tallies: Tallies): string[] =>
  Object.keys(tallies).filter(id => !eliminationReason(tallies[id]));

/** Who loses life when each opponent of a player does. Those who are out lose none. */
export const victimsOf = (
  tallies: Tallies,
  playerId: string,
  includeSelf = false,
): string[] =>
  Object.keys(tallies).filter(id =>
    id === playerId ? includeSelf : !eliminationReason(tallies[id]),
  );

/** The result that the tallies show, once they show one. */
export const offeredOutcome = ({
  game,
  tallies,
}: Session): Outcome | undefined => {
  const left = survivorIds(tallies);
  if (game.players.length < 2 || left.length > 1) {
    return undefined;
  }
  return left.length === 1
    ? {result: 'winner', winnerPlayerId: left[0]}
    : {result: 'draw'};
};
