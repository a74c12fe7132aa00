import {eliminationReason} from './elimination';
import {playersIn} from './log';
import {applyEvent, startingTable} from './table';
import type {EliminationReason, Game, GameEvent} from './types';

interface Elimination {
  type: 'eliminated';
  id: string;
  at: number;
  playerId: string;
  reason: EliminationReason;
  undone: false;
}

export type TimelineEntry = GameEvent | Elimination;

/** The log, newest first, with each elimination beside its cause. */
export const timeline = (game: Game): TimelineEntry[] => {
  const entries: TimelineEntry[] = [];
  let table = startingTable(game);
  for (const event of game.log.flat()) {
    entries.push(event);
    const before = table;
    table = event.undone ? table : applyEvent(game, table, event);
    for (const {id} of game.players) {
      const tally = table[id];
      const reason = tally !== before[id] && eliminationReason(tally);
      if (reason && !eliminationReason(before[id])) {
        entries.push({
          type: 'eliminated',
          id: `${event.id}/${id}`,
          at: event.at,
          playerId: id,
          reason,
          undone: false,
        });
      }
    }
  }
  return entries.reverse();
};

/** Whether an entry is part of one player's own story. Damage belongs to whoever took it. */
export const concerns = (entry: TimelineEntry, playerId: string): boolean => {
  switch (entry.type) {
    case 'reset':
      return true;
    case 'eachOpponent':
    case 'drain':
      return playersIn(entry).includes(playerId);
    default:
      return entry.playerId === playerId;
  }
};
