import {allowedValue, setGauge} from './changes';
import {newestEvent, removeEvent} from './log';
import {gaugeKey, readGauge} from './table';
import type {Gauge, MergeWindow, Moment, Session} from './types';

export const MERGE_WINDOW_MS = 1500;

const openWindow = (
  session: Session,
  gauge: Gauge,
  now: Moment,
): MergeWindow | undefined => {
  const merge = session.windows[gauge.playerId];
  return merge?.gaugeKey === gaugeKey(gauge) &&
    now.monotonic - merge.touchedAt <= MERGE_WINDOW_MS
    ? merge
    : undefined;
};

/** The session as it would be had the window's steps never been made. */
const withoutSteps = (
  session: Session,
  gauge: Gauge,
  {eventId, start}: MergeWindow,
): Session => {
  if (!eventId) {
    return session;
  }
  const game = {...session.game, log: removeEvent(session.game.log, eventId)};
  const table = {...session.table, [gauge.playerId]: start};
  return {...session, game, table};
};

/** A tap or a tick of a hold. Its merged event moves to the end of the log, where Undo looks first. */
export const step = (
  session: Session,
  gauge: Gauge,
  by: number,
  now: Moment,
): Session => {
  const current = readGauge(session.table, gauge);
  if (allowedValue(session, gauge, current + by) === current) {
    return session;
  }
  const open = openWindow(session, gauge, now);
  const base = open ? withoutSteps(session, gauge, open) : session;
  const next = setGauge(base, gauge, current + by, now);
  const merge: MergeWindow = {
    gaugeKey: gaugeKey(gauge),
    start: base.table[gauge.playerId],
    eventId: next === base ? undefined : newestEvent(next.game.log)?.id,
    touchedAt: now.monotonic,
  };
  return {...next, windows: {...next.windows, [gauge.playerId]: merge}};
};

/** Reverses a step, unless something such as Undo has dealt with it since. */
export const takeBack = (
  session: Session,
  gauge: Gauge,
  by: number,
  now: Moment,
): Session =>
  openWindow(session, gauge, now) ? step(session, gauge, -by, now) : session;

/** How far a move took a life total, counting the steps it merged with. */
export const lifeSwing = (
  was: Session,
  now: Session,
  playerId: string,
): number | undefined => {
  const before = was.table[playerId];
  const {life} = now.table[playerId];
  return life === before.life
    ? undefined
    : life - (now.windows[playerId]?.start ?? before).life;
};
