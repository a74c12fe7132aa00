import {commanderName} from '../../../wording/terms';
import type {Threat} from '../../../game/commanders';
import {
  LETHAL_COMMANDER_DAMAGE,
  wouldBeLethal,
} from '../../../game/elimination';
import type {Move} from '../../../game/play';
import type {Gauge, Player, Tally} from '../../../game/types';

/** A question for the amount pad, and what its answer does. */
export interface AmountRequest {
  title: string;
  subtitle: string;
  toMove(amount: number): Move;
  isLethal?(amount: number): boolean;
}

export const LIFE_ACTIONS = {
  lose: 'Lose life',
  gain: 'Gain life',
  set: 'Set life',
  each: 'Each opponent',
  drain: 'Drain',
};

export type LifeAction = keyof typeof LIFE_ACTIONS;

export const distanceToLethal = (amount: number): string =>
  amount < LETHAL_COMMANDER_DAMAGE
    ? `${LETHAL_COMMANDER_DAMAGE - amount} more to ${LETHAL_COMMANDER_DAMAGE}`
    : `Reached ${LETHAL_COMMANDER_DAMAGE}`;

export const hitRequest = (
  {cell, owner, amount, pips}: Threat,
  target: Player,
  tally: Tally,
): AmountRequest => ({
  title: `${target.name} is hit by ${commanderName(owner.name, pips)}`,
  subtitle: `${distanceToLethal(amount)} · ${tally.life} life`,
  toMove: by => ({kind: 'add', gauge: cell, by}),
  isLethal: by => wouldBeLethal(tally, cell, by),
});

export const lifeRequest = (
  action: LifeAction,
  {id: playerId, name}: Player,
  tally: Tally,
): AmountRequest => {
  const gauge: Gauge = {type: 'life', playerId};
  const subtitle = `Now at ${tally.life}`;
  switch (action) {
    case 'lose':
      return {
        title: `${name} loses life`,
        subtitle,
        toMove: amount => ({kind: 'add', gauge, by: -amount}),
        isLethal: amount => wouldBeLethal(tally, gauge, -amount),
      };
    case 'gain':
      return {
        title: `${name} gains life`,
        subtitle,
        toMove: by => ({kind: 'add', gauge, by}),
      };
    case 'set':
      return {
        title: `Set ${name}’s life`,
        subtitle,
        toMove: to => ({kind: 'set', gauge, to}),
      };
    case 'each':
      return {
        title: `Each opponent of ${name} loses life`,
        subtitle: 'Players who are out lose none',
        toMove: amount => ({kind: 'eachOpponent', playerId, amount}),
      };
    case 'drain':
      return {
        title: 'Each opponent loses life',
        subtitle: `${name} gains the total`,
        toMove: amount => ({kind: 'drain', playerId, amount}),
      };
  }
};
