import {LETHAL_COMMANDER_DAMAGE} from '../../game/elimination';
import {readGauge} from '../../game/gauges';
import type {DamageCell} from '../../game/moves';
import type {Player, Session, Tallies} from '../../game/types';
import {nameOf} from '../../wording/names';
import {COUNTER_LOOKS, hitOptionNames} from '../../wording/terms';
import type {Draft} from './requests';

/** `least` is the smallest hit that would put the player out, by any of its effects. */
export const distanceToLethal = (
  tallies: Tallies,
  cell: DamageCell,
  least = LETHAL_COMMANDER_DAMAGE - readGauge(tallies, cell),
): string => (least > 0 ? `${least} to lethal` : 'Lethal');

/** A hit's title follows its attacker's name. */
export const padTitle = (draft: Draft, players: readonly Player[]): string => {
  const name = nameOf(players, draft.playerId);
  switch (draft.type) {
    case 'commander':
      return draft.amount > 0 ? `hits ${name}` : `hit ${name} for less`;
    case 'eachOpponent':
      return draft.victimIds.includes(draft.playerId)
        ? 'Everyone loses life'
        : `Each opponent of ${name} loses life`;
    case 'drain':
      return `${name} drains each opponent`;
    default: {
      const what =
        draft.type === 'life'
          ? 'life'
          : COUNTER_LOOKS[draft.type].name.toLowerCase();
      return draft.mode === 'set'
        ? `Set ${name}’s ${what}`
        : `${name} ${draft.amount < 0 ? 'loses' : 'gains'} ${what}`;
    }
  }
};

/** How things stand, and what the amount will do. */
export const padSubtitle = (
  {game, tallies}: Session,
  draft: Draft,
  leastLethal?: number,
): string => {
  if (draft.type === 'commander') {
    return [
      distanceToLethal(tallies, draft, leastLethal),
      ...(draft.infect || draft.noLifeLoss ? [] : ['costs life']),
      ...hitOptionNames(draft, game.players),
    ].join(' · ');
  }
  return 'victimIds' in draft
    ? 'Players who are out lose none'
    : `Now at ${readGauge(tallies, draft)}`;
};
