import {LETHAL_COMMANDER_DAMAGE} from '../../game/elimination';
import {isLethal} from '../../game/forecast';
import {readGauge} from '../../game/gauges';
import type {DamageCell, HitOptions} from '../../game/moves';
import type {Session} from '../../game/types';
import {COUNTER_LOOKS, hitOptionNames} from '../../wording/terms';
import type {Draft} from './requests';

/** The smallest hit that would put the player out: by reaching 21, or sooner by its other effects. */
export const distanceToLethal = (
  session: Session,
  hit: DamageCell & HitOptions,
): string => {
  let least = LETHAL_COMMANDER_DAMAGE - readGauge(session.tallies, hit);
  while (least > 1 && isLethal(session, {...hit, amount: least - 1})) {
    least--;
  }
  return least > 0 ? `${least} to lethal` : 'Lethal';
};

/** A hit's title follows its attacker's name. */
export const padTitle = (draft: Draft, name: string): string => {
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

/** How things stand and what the amount will do, from the longest wording to the shortest. */
export const padSubtitles = (session: Session, draft: Draft): string[] => {
  const {game, tallies} = session;
  if (draft.type !== 'commander') {
    return [
      'victimIds' in draft
        ? 'Players who are out lose none'
        : `Now at ${readGauge(tallies, draft)}`,
    ];
  }
  const distance = distanceToLethal(session, draft);
  const cost = draft.infect || draft.noLifeLoss ? [] : ['costs life'];
  const options = hitOptionNames(draft, game.players);
  return [
    [distance, ...cost, ...options].join(' · '),
    [distance, ...options].join(' · '),
    options.join(', ') || distance,
  ];
};
