import * as v from 'valibot';
import {MAX_PLAYERS} from '../game/setup';
import {
  COMMANDER_INDEXES,
  COUNTERS,
  FLAGS,
  FORMATS,
  RESULTS,
  SPREADS,
} from '../game/types';

const text = v.string();
const integer = v.pipe(v.number(), v.integer());
const count = v.pipe(v.number(), v.integer(), v.minValue(0));

export const ProfileSchema = v.object({
  name: text,
  color: v.pipe(text, v.hexColor()),
  partner: v.boolean(),
  artCardId: v.optional(text),
  artUrl: v.optional(text),
  artist: v.optional(text),
});

const HeaderFields = v.object({
  id: text,
  format: v.picklist(FORMATS),
  startingLife: count,
  layout: text,
  status: v.picklist(['active', 'finished']),
  createdAt: integer,
  endedAt: v.optional(integer),
  result: v.optional(v.picklist(RESULTS)),
  winnerPlayerId: v.optional(text),
  players: v.pipe(
    v.array(v.object({...ProfileSchema.entries, id: text, seat: count})),
    v.minLength(1),
    v.maxLength(MAX_PLAYERS),
    v.everyItem((player, index) => player.seat === index),
  ),
  // Far more than any game reaches; it keeps a damaged count from exhausting memory.
  pageCount: v.pipe(count, v.maxValue(100_000)),
});

export const HeaderSchema = v.pipe(
  HeaderFields,
  v.check(
    ({winnerPlayerId, players}) =>
      !winnerPlayerId || players.some(({id}) => id === winnerPlayerId),
  ),
);

const stamp = {
  id: v.pipe(text, v.digits()),
  at: v.number(),
  undone: v.boolean(),
  redoable: v.optional(v.boolean()),
};
const lifeShift = {playerId: text, before: integer, after: integer};
const countShift = {playerId: text, before: count, after: count};

export const PageSchema = v.array(
  v.variant('type', [
    v.object({type: v.literal('life'), ...stamp, ...lifeShift}),
    v.object({
      type: v.literal('commander'),
      ...stamp,
      ...countShift,
      sourcePlayerId: text,
      commanderIndex: v.picklist(COMMANDER_INDEXES),
    }),
    v.object({type: v.picklist(COUNTERS), ...stamp, ...countShift}),
    v.object({
      type: v.picklist(SPREADS),
      ...stamp,
      playerId: text,
      lives: v.pipe(v.array(v.object(lifeShift)), v.minLength(1)),
    }),
    v.object({
      type: v.picklist(FLAGS),
      ...stamp,
      playerId: text,
      on: v.boolean(),
    }),
    v.object({
      type: v.literal('dice'),
      ...stamp,
      playerId: v.optional(text),
      diceSides: count,
      diceResults: v.array(count),
    }),
    v.object({type: v.literal('reset'), ...stamp}),
  ]),
);
