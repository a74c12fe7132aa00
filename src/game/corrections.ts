import {victimsOf} from './elimination';
import {enter} from './enter';
import {isChange, isSameMove} from './moves';
import type {Change, Correction} from './moves';
import {backFrom} from './replay';
import type {Entry, Moment, Session} from './types';

export interface Correctable extends Entry {
  move: Change;
}

export const isResetInEffect = ({move, inEffect}: Entry): boolean =>
  move.type === 'reset' && inEffect;

/** True of a removed change too, which a correction can bring back. */
export const isCorrectable = (entry: Entry): entry is Correctable =>
  isChange(entry.move) && !entry.event.undone;

/** An event's entry, if it can be corrected. Nothing before the last Reset can. */
export const findCorrectable = (
  {latest}: Session,
  eventId: string,
): Correctable | undefined => {
  for (const entry of backFrom(latest)) {
    if (entry.event.id === eventId || isResetInEffect(entry)) {
      return isCorrectable(entry) ? entry : undefined;
    }
  }
  return undefined;
};

export const correct = (
  session: Session,
  correction: Correction,
  now: Moment,
): Session => {
  const {eventId, change} = correction;
  const entry = findCorrectable(session, eventId);
  if (!entry) {
    return session;
  }
  const isSoAlready = entry.inEffect
    ? change && isSameMove(change, entry.move)
    : !change;
  return isSoAlready ? session : enter(session, correction, now);
};

/** The change as it would have been entered for another player. */
export const forPlayer = (
  {move, before}: Correctable,
  playerId: string,
): Change => {
  if (playerId === move.playerId) {
    return move;
  }
  if ('victimIds' in move) {
    const includesSelf = move.victimIds.includes(move.playerId);
    const victimIds = victimsOf(before, playerId, includesSelf);
    return {...move, playerId, victimIds};
  }
  return move.type === 'swap' && move.otherPlayerId === playerId
    ? {...move, playerId, otherPlayerId: move.playerId}
    : {...move, playerId};
};

/** What a correction's event stood as until then. */
export const replacedBy = (
  {previous}: Entry,
  {eventId}: Correction,
): Change | undefined => {
  for (const {event, inEffect} of backFrom(previous)) {
    const {id, move} = event;
    if (id === eventId && isChange(move)) {
      return move;
    }
    if (
      inEffect &&
      move.type === 'correction' &&
      move.eventId === eventId &&
      move.change
    ) {
      return move.change;
    }
  }
  return undefined;
};
