import {cellOf, commanderKey, lifeOf} from './gauges';
import type {DamageCell, Gauge, Hit, HitOptions} from './moves';
import type {HitStack, Tallies} from './types';

/** How far a move pushes a gauge, before any limit. */
export interface Push {
  gauge: Gauge;
  by: number;
}

/** A commander never hits its controller, so one's own gains nobody life until a controller is chosen. */
export const lifelinkGainer = (
  hit: DamageCell & HitOptions,
): string | undefined => {
  const controllerId = hit.controllerId ?? hit.sourcePlayerId;
  return hit.lifelink && controllerId !== hit.playerId
    ? controllerId
    : undefined;
};

/** The rule of each hit option (CR 120.3). Toxic counts by the hit, and the rest by the point. */
const pushesOf = (hit: Hit, points: number, hits: number): Push[] => {
  const {playerId, infect, toxic = 0, noLifeLoss} = hit;
  const gainerId = lifelinkGainer(hit);
  const poison = (infect ? points : 0) + toxic * hits;
  const pushes: Push[] = [{gauge: cellOf(playerId, hit), by: points}];
  if (!infect && !noLifeLoss) {
    pushes.push({gauge: lifeOf(playerId), by: -points});
  }
  if (poison) {
    pushes.push({gauge: {type: 'poison', playerId}, by: poison});
  }
  if (gainerId) {
    pushes.push({gauge: lifeOf(gainerId), by: points});
  }
  return pushes;
};

/** What a hit pushes, and the stack that it leaves. A point taken back reverses whatever it did. */
export const resolveHit = (
  tallies: Tallies,
  hit: Hit,
): {pushes: Push[]; stack?: HitStack} => {
  let stack = tallies[hit.playerId].hitsTaken[commanderKey(hit)];
  if (hit.amount > 0) {
    return {
      pushes: pushesOf(hit, hit.amount, 1),
      stack: {hit, points: hit.amount, under: stack},
    };
  }
  const pushes: Push[] = [];
  for (let owed = -hit.amount; owed > 0 && stack;) {
    const points = Math.min(owed, stack.points);
    const left: number = stack.points - points;
    pushes.push(...pushesOf(stack.hit, -points, left ? 0 : -1));
    stack = left ? {...stack, points: left} : stack.under;
    owed -= points;
  }
  return {pushes, stack};
};
