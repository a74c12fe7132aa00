import {isCorrectable, isResetInEffect, replacedBy} from './corrections';
import {eliminationReason} from './elimination';
import {playersIn} from './moves';
import {backFrom} from './replay';
import type {Entry, Session} from './types';

/** A row of History. */
export type TimelineRow = {
  key: string;
  entry: Entry;
  /** The event to correct from this row, if there is one. */
  correctId?: string;
} & (
  | {type: 'event'}
  /** The entry put this player out, changed the reason, or brought them back in. */
  | {type: 'eliminated'; playerId: string}
);

const correctIdOf = (entry: Entry): string | undefined => {
  if (entry.move.type === 'correction' && entry.inEffect) {
    return entry.move.eventId;
  }
  return isCorrectable(entry) ? entry.event.id : undefined;
};

function* rowsOf({game, latest}: Session): Generator<TimelineRow, undefined> {
  let open = game.status === 'active';
  for (const entry of backFrom(latest)) {
    const {event, move, before, after} = entry;
    open &&= !isResetInEffect(entry);
    const correctId = open ? correctIdOf(entry) : undefined;
    for (const {id} of move.type === 'reset' ? [] : game.players) {
      if (
        before[id] !== after[id] &&
        eliminationReason(before[id]) !== eliminationReason(after[id])
      ) {
        yield {
          type: 'eliminated',
          key: `${event.id}/${id}`,
          entry,
          playerId: id,
          correctId,
        };
      }
    }
    if (move.type !== 'keywords') {
      yield {type: 'event', key: event.id, entry, correctId};
    }
  }
}

/** Whether a row is part of one player's own story. Damage belongs to whoever took it. */
const concerns = (row: TimelineRow, playerId: string): boolean => {
  if (row.type === 'eliminated') {
    return row.playerId === playerId;
  }
  const {move, effects} = row.entry;
  if (move.type === 'correction') {
    return [move.change, replacedBy(row.entry, move)].some(
      change => change && playersIn(change).includes(playerId),
    );
  }
  return (
    move.type === 'reset' ||
    ('playerId' in move && move.playerId === playerId) ||
    effects.some(({gauge}) => gauge.playerId === playerId)
  );
};

/** The newest rows, up to a limit, with each elimination beside its cause. */
export const timeline = (
  session: Session,
  {playerId, limit = Infinity}: {playerId?: string; limit?: number} = {},
): TimelineRow[] => {
  const rows: TimelineRow[] = [];
  for (const row of rowsOf(session)) {
    if ((!playerId || concerns(row, playerId)) && rows.push(row) >= limit) {
      break;
    }
  }
  return rows;
};
