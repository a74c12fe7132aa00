import {survivors} from './elimination';
import {appendEvent, nextEventId} from './log';
import {applyEvent, readGauge} from './table';
import type {EventBody, Flag, Gauge, Moment, Session, Spread} from './types';

/** Logs an event, and closes the merge window of each player it changes. */
export const record = (
  session: Session,
  body: EventBody,
  now: Moment,
): Session => {
  const {game} = session;
  const event = {
    ...body,
    id: nextEventId(game.log),
    at: now.wall,
    undone: false,
  };
  const table = applyEvent(game, session.table, event);
  const untouched = Object.entries(session.windows).filter(
    ([id]) => table[id] === session.table[id],
  );
  return {
    game: {...game, log: appendEvent(game.log, event)},
    table,
    windows: Object.fromEntries(untouched),
  };
};

/** The nearest value that the gauge can hold. */
export const allowedValue = (
  {game}: Session,
  gauge: Gauge,
  value: number,
): number => {
  if (gauge.type === 'commander' && game.format !== 'commander') {
    return 0;
  }
  return gauge.type === 'life' ? value : Math.max(0, value);
};

export const setGauge = (
  session: Session,
  gauge: Gauge,
  value: number,
  now: Moment,
): Session => {
  const before = readGauge(session.table, gauge);
  const after = allowedValue(session, gauge, value);
  return after === before
    ? session
    : record(session, {...gauge, before, after}, now);
};

export const setFlag = (
  session: Session,
  playerId: string,
  type: Flag,
  on: boolean,
  now: Moment,
): Session =>
  session.table[playerId][type] === on
    ? session
    : record(session, {type, playerId, on}, now);

/** Each opponent still in the game loses the amount; a drain gains the total. */
export const spreadLoss = (
  session: Session,
  playerId: string,
  type: Spread,
  amount: number,
  now: Moment,
): Session => {
  const shift = (id: string, by: number) => {
    const before = session.table[id].life;
    return {playerId: id, before, after: before + by};
  };
  const losses = survivors(session)
    .filter(({id}) => id !== playerId)
    .map(({id}) => shift(id, -amount));
  const total = losses.length * amount;
  if (total === 0) {
    return session;
  }
  const lives = type === 'drain' ? [...losses, shift(playerId, total)] : losses;
  return record(session, {type, playerId, lives}, now);
};
