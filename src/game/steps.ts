import {keywordsOf} from './commanders';
import {effectsOf, shiftOf} from './effects';
import {enter} from './enter';
import {lifeOf} from './gauges';
import {removeEvent} from './log';
import {isSameMove} from './moves';
import type {Gauge} from './moves';
import {replayFrom} from './replay';
import type {MergeWindow, Moment, Session} from './types';

export const MERGE_WINDOW_MS = 1500;

const stepMove = (
  {tallies}: Session,
  gauge: Gauge,
  amount: number,
): MergeWindow['move'] => {
  if (gauge.type !== 'commander') {
    return {...gauge, mode: 'add', amount};
  }
  const {lifelink, infect} = keywordsOf(tallies, gauge);
  return {...gauge, amount, lifelink, infect, stepped: true};
};

/** The session as it would be had a window's steps never been made. */
const withoutSteps = (session: Session, eventId?: string): Session =>
  eventId
    ? {
        ...replayFrom(session, removeEvent(session.game.log, eventId), eventId),
        windows: session.windows,
      }
    : session;

/** A tap or a tick of a hold. Its merged event moves to the end of the log, where Undo looks first. */
export const step = (
  session: Session,
  gauge: Gauge,
  by: number,
  now: Moment,
  mergeWithinMs = MERGE_WINDOW_MS,
): Session => {
  const single = stepMove(session, gauge, by);
  const shift = shiftOf(effectsOf(session.tallies, single), gauge);
  if (shift === 0) {
    return session;
  }
  const last = session.windows[gauge.playerId];
  const open =
    last &&
    now.monotonic - last.touchedAt <= mergeWithinMs &&
    isSameMove({...last.move, amount: by}, single)
      ? last
      : undefined;
  const move = {...single, amount: (open?.move.amount ?? 0) + shift};
  const base = withoutSteps(session, open?.eventId);
  const next = enter(base, move, now);
  if (next === session) {
    return session;
  }
  const entry = next === base ? undefined : next.latest;
  const merge: MergeWindow = {
    move,
    eventId: entry?.event.id,
    playerIds: entry?.effects.map(effect => effect.gauge.playerId) ?? [
      gauge.playerId,
    ],
    touchedAt: now.monotonic,
  };
  return {...next, windows: {...next.windows, [gauge.playerId]: merge}};
};

/** Reverses the steps of a press that was not meant, however long it lasted. */
export const takeBack = (
  session: Session,
  gauge: Gauge,
  by: number,
  now: Moment,
): Session => step(session, gauge, -by, now, Infinity);

/** How far an action took a life total, counting the steps it merged with. */
export const lifeSwing = (
  was: Session,
  now: Session,
  playerId: string,
): number | undefined => {
  const shift = now.tallies[playerId].life - was.tallies[playerId].life;
  const merge = now.windows[playerId];
  if (shift === 0 || !merge) {
    return shift || undefined;
  }
  return merge.eventId && now.latest
    ? shiftOf(now.latest.effects, lifeOf(playerId))
    : 0;
};
