import {clamp} from '../clamp';
import {isSameGauge, lifeOf, readGauge} from './gauges';
import {hitPushes} from './hits';
import type {Push} from './hits';
import type {Effect, Gauge, Move} from './moves';
import type {Tallies} from './types';

const life = (playerId: string, by: number): Push => ({
  gauge: lifeOf(playerId),
  by,
});

const pushesOf = (tallies: Tallies, move: Move): Push[] => {
  switch (move.type) {
    case 'life':
    case 'poison':
    case 'experience':
    case 'storm': {
      const gauge = {type: move.type, playerId: move.playerId};
      const from = move.mode === 'set' ? readGauge(tallies, gauge) : 0;
      return [{gauge, by: move.amount - from}];
    }
    case 'commander':
      return hitPushes(tallies, move);
    case 'eachOpponent':
      return move.victimIds.map(id => life(id, -move.amount));
    case 'drain': {
      const times = move.gain === 'total' ? move.victimIds.length : 1;
      return pushesOf(tallies, {...move, type: 'eachOpponent'}).concat(
        life(move.playerId, move.amount * times),
      );
    }
    case 'double':
      return [life(move.playerId, tallies[move.playerId].life)];
    case 'halve': {
      // The loss rounds up, and half of a negative total is no loss (CR 107.1b).
      const loss = Math.ceil(Math.max(0, tallies[move.playerId].life) / 2);
      return [life(move.playerId, -loss)];
    }
    case 'swap': {
      const {playerId, otherPlayerId} = move;
      const gap = tallies[otherPlayerId].life - tallies[playerId].life;
      return [life(playerId, gap), life(otherPlayerId, -gap)];
    }
    default:
      return [];
  }
};

const effectOn = (effects: Effect[], gauge: Gauge): Effect | undefined =>
  effects.find(effect => isSameGauge(effect.gauge, gauge));

/** Doubling stops here, short of where a tap would be lost to rounding. */
const LARGEST = 999_999_999_999_999;

/** Whose numbers a move changes, and by how much. Only life goes below 0. */
export const effectsOf = (tallies: Tallies, move: Move): Effect[] => {
  const effects: Effect[] = [];
  for (const {gauge, by} of pushesOf(tallies, move)) {
    if (by === 0) {
      continue;
    }
    let effect = effects.length > 0 ? effectOn(effects, gauge) : undefined;
    if (!effect) {
      const before = readGauge(tallies, gauge);
      effect = {gauge, before, after: before};
      effects.push(effect);
    }
    const least = gauge.type === 'life' ? -LARGEST : 0;
    effect.after = clamp(effect.after + by, least, LARGEST);
  }
  return effects.filter(({before, after}) => after !== before);
};

/** How far these effects move a gauge. */
export const shiftOf = (effects: Effect[], gauge: Gauge): number => {
  const effect = effectOn(effects, gauge);
  return effect ? effect.after - effect.before : 0;
};
