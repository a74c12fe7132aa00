import {commanderKey, readGauge} from './table';
import {COMMANDER_INDEXES} from './types';
import type {
  Commander,
  DamageCell,
  Player,
  Session,
  Table,
  Tally,
} from './types';

/** What a commander dealt the last time it hit anyone. */
export const lastHit = (
  table: Table,
  commander: Commander,
): number | undefined =>
  Object.values(table)
    .flatMap(tally => tally.lastHits[commanderKey(commander)] ?? [])
    .sort((a, b) => a.order - b.order)
    .pop()?.amount;

export const secondCommanderHasHit = (
  {game, table}: Session,
  ownerId: string,
): boolean =>
  game.players.some(
    ({id}) =>
      readGauge(table, {
        type: 'commander',
        playerId: id,
        sourcePlayerId: ownerId,
        commanderIndex: 1,
      }) > 0,
  );

export interface Threat {
  cell: DamageCell;
  owner: Player;
  amount: number;
  /** 0 for a lone commander; 1 or 2 for a partner. */
  pips: number;
}

/** Every commander that can hit a player: the opponents', then their own. */
export const threatsTo = (
  players: readonly Player[],
  target: Player,
  damage: Tally['commanderDamage'],
): Threat[] =>
  [...players.filter(({id}) => id !== target.id), target].flatMap(owner => {
    const [first, second] = COMMANDER_INDEXES.map((commanderIndex): Threat => {
      const cell: DamageCell = {
        type: 'commander',
        playerId: target.id,
        sourcePlayerId: owner.id,
        commanderIndex,
      };
      return {
        cell,
        owner,
        amount: damage[commanderKey(cell)] ?? 0,
        pips: commanderIndex + 1,
      };
    });
    // Undo can bring back a second commander's damage after its switch went off.
    return owner.partner || second.amount > 0
      ? [first, second]
      : [{...first, pips: 0}];
  });
