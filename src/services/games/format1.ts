import * as v from 'valibot';
import {lifeOf} from '../../game/gauges';
import type {Effect, Move} from '../../game/moves';
import type {GameEvent} from '../../game/types';
import type {Schema} from '../../types/schema';
import {
  byType,
  cell,
  count,
  flagChange,
  integer,
  plainGauge,
  reset,
  roll,
  stamp,
  text,
} from './fields';

const shift = {before: integer, after: integer};

/** Format 1 stored an event's values before and after, in place of its move. */
const StoredEvent = byType([
  v.object({...stamp, ...plainGauge, ...shift}),
  v.object({...stamp, ...cell, before: count, after: count}),
  v.object({
    ...stamp,
    type: v.picklist(['eachOpponent', 'drain']),
    playerId: text,
    lives: v.pipe(
      v.array(v.object({playerId: text, ...shift})),
      v.check(lives => lives.length > 0 && lives[0].after < lives[0].before),
    ),
  }),
  v.object({...stamp, ...flagChange}),
  v.object({...stamp, ...roll}),
  v.object({...stamp, ...reset}),
]);

const upgrade = ({
  id,
  at,
  undone,
  redoable,
  ...body
}: v.InferOutput<typeof StoredEvent>): GameEvent => {
  const eventOf = (move: Move, undoneEffects: Effect[]): GameEvent =>
    undone
      ? {id, at, move, undone, undoneEffects, redoable}
      : {id, at, move, undone};

  if ('lives' in body) {
    const {type, playerId, lives} = body;
    const loss = {
      playerId,
      amount: lives[0].before - lives[0].after,
      victimIds: lives
        .map(life => life.playerId)
        .filter(victimId => victimId !== playerId),
    };
    return eventOf(
      type === 'drain' ? {type, ...loss, gain: 'total'} : {type, ...loss},
      lives.map(({playerId: whose, ...life}) => ({
        gauge: lifeOf(whose),
        ...life,
      })),
    );
  }
  if ('after' in body) {
    const {before, after, ...gauge} = body;
    const amount = after - before;
    return eventOf(
      gauge.type === 'commander'
        ? {...gauge, amount}
        : {...gauge, mode: 'add', amount},
      [{gauge, before, after}],
    );
  }
  return eventOf(body, []);
};

export const Format1Event: Schema<GameEvent> = v.pipe(
  StoredEvent,
  v.transform(upgrade),
);
