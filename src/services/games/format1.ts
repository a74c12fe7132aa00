import * as v from 'valibot';
import {cellOf, lifeOf} from '../../game/gauges';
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

type Stored = v.InferOutput<typeof StoredEvent>;

const moveOf = (event: Stored): Move => {
  if (event.type === 'reset') {
    return {type: 'reset'};
  }
  const {type, playerId} = event;
  switch (type) {
    case 'dice': {
      const {diceSides, diceResults} = event;
      return {type, playerId, diceSides, diceResults};
    }
    case 'conceded':
    case 'cantLose':
      return {type, playerId, on: event.on};
    case 'eachOpponent':
    case 'drain': {
      const victims = event.lives.filter(life => life.playerId !== playerId);
      const loss = {
        playerId,
        amount: event.lives[0].before - event.lives[0].after,
        victimIds: victims.map(life => life.playerId),
      };
      return type === 'drain'
        ? {type, ...loss, gain: 'total'}
        : {type, ...loss};
    }
    case 'commander': {
      const {sourcePlayerId, commanderIndex, before, after} = event;
      const amount = after - before;
      return {type, playerId, sourcePlayerId, commanderIndex, amount};
    }
    default:
      return {type, playerId, mode: 'add', amount: event.after - event.before};
  }
};

const effectsIn = (event: Stored): Effect[] => {
  if ('lives' in event) {
    return event.lives.map(({playerId, before, after}) => ({
      gauge: lifeOf(playerId),
      before,
      after,
    }));
  }
  if ('after' in event) {
    const {type, playerId, before, after} = event;
    const gauge =
      type === 'commander' ? cellOf(playerId, event) : {type, playerId};
    return [{gauge, before, after}];
  }
  return [];
};

const upgrade = (event: Stored): GameEvent => {
  const {id, at, undone, redoable} = event;
  const move = moveOf(event);
  return undone
    ? {id, at, move, undone, undoneEffects: effectsIn(event), redoable}
    : {id, at, move, undone};
};

export const Format1Event: Schema<GameEvent> = v.pipe(
  StoredEvent,
  v.transform(upgrade),
);
