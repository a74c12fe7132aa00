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

/** Takes points off the top of a stack, each with whatever it did. */
const takeOff = (
  from: HitStack | undefined,
  count: number,
): {pushes: Push[]; stack?: HitStack} => {
  const pushes: Push[] = [];
  let stack = from;
  for (let owed = count; owed > 0 && stack;) {
    const points = Math.min(owed, stack.points);
    const left: number = stack.points - points;
    pushes.push(...pushesOf(stack.hit, -points, left ? 0 : -1));
    stack = left ? {...stack, points: left} : stack.under;
    owed -= points;
  }
  return {pushes, stack};
};

const stackBefore = (tallies: Tallies, hit: Hit): HitStack | undefined =>
  tallies[hit.playerId].hitsTaken[commanderKey(hit)];

export const hitPushes = (tallies: Tallies, hit: Hit): Push[] =>
  hit.amount > 0
    ? pushesOf(hit, hit.amount, 1)
    : takeOff(stackBefore(tallies, hit), -hit.amount).pushes;

export const stackAfter = (
  tallies: Tallies,
  hit: Hit,
): HitStack | undefined => {
  const under = stackBefore(tallies, hit);
  return hit.amount > 0
    ? {hit, points: hit.amount, under}
    : takeOff(under, -hit.amount).stack;
};
