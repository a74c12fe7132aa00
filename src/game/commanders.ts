import {commanderKey} from './gauges';
import {COMMANDER_INDEXES} from './moves';
import type {Commander, Keywords} from './moves';
import type {Player, Tallies} from './types';

const NO_KEYWORDS: Keywords = {};

export const keywordsOf = (tallies: Tallies, commander: Commander): Keywords =>
  tallies[commander.sourcePlayerId].keywords[commanderKey(commander)] ??
  NO_KEYWORDS;

/** The amount last entered for a commander, whoever it hit. */
export const lastHit = (
  tallies: Tallies,
  commander: Commander,
): number | undefined =>
  tallies[commander.sourcePlayerId].lastHits[commanderKey(commander)];

export const commandersOf = (ownerId: string, partners: boolean): Commander[] =>
  COMMANDER_INDEXES.slice(0, partners ? 2 : 1).map(commanderIndex => ({
    sourcePlayerId: ownerId,
    commanderIndex,
  }));

export const secondCommanderHasHit = (
  tallies: Tallies,
  ownerId: string,
): boolean => {
  const key = commanderKey({sourcePlayerId: ownerId, commanderIndex: 1});
  return Object.values(tallies).some(tally => tally.commanderDamage[key]);
};

/** Undo can bring back a second commander's damage after its switch went off. */
export const hasPartners = (tallies: Tallies, owner: Player): boolean =>
  owner.partner || secondCommanderHasHit(tallies, owner.id);
