import * as v from 'valibot';
import {COMMANDER_INDEXES, COUNTERS, DRAIN_GAINS, FLAGS} from '../game/moves';
import {MAX_PLAYERS} from '../game/setup';
import {FORMATS, RESULTS} from '../game/types';

const text = v.string();
const integer = v.pipe(v.number(), v.integer());
const count = v.pipe(v.number(), v.integer(), v.minValue(0));
const flag = v.optional(v.boolean());

export const ProfileSchema = v.object({
  name: text,
  color: v.pipe(text, v.hexColor()),
  partner: v.boolean(),
  commanders: v.optional(v.tuple([text, text])),
  artCardId: v.optional(text),
  artName: v.optional(text),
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

const commander = {
  sourcePlayerId: text,
  commanderIndex: v.picklist(COMMANDER_INDEXES),
};
const cell = {type: v.literal('commander'), playerId: text, ...commander};
const plainGauge = {type: v.picklist(['life', ...COUNTERS]), playerId: text};
const keywords = {lifelink: flag, infect: flag, toxic: v.optional(count)};
const groupLoss = {playerId: text, amount: count, victimIds: v.array(text)};

const ChangeSchema = v.variant('type', [
  v.object({...plainGauge, mode: v.picklist(['add', 'set']), amount: integer}),
  v.object({
    ...cell,
    ...keywords,
    amount: integer,
    controllerId: v.optional(text),
    noLifeLoss: flag,
    stepped: flag,
  }),
  v.object({type: v.literal('eachOpponent'), ...groupLoss}),
  v.object({
    type: v.literal('drain'),
    ...groupLoss,
    gain: v.picklist(DRAIN_GAINS),
  }),
  v.object({type: v.picklist(['double', 'halve']), playerId: text}),
  v.object({type: v.literal('swap'), playerId: text, otherPlayerId: text}),
  v.object({type: v.picklist(FLAGS), playerId: text, on: v.boolean()}),
]);

const MoveSchema = v.variant('type', [
  ...ChangeSchema.options,
  v.object({
    type: v.literal('correction'),
    eventId: v.pipe(text, v.digits()),
    change: v.optional(ChangeSchema),
  }),
  v.object({
    type: v.literal('keywords'),
    ...commander,
    keywords: v.object(keywords),
  }),
  v.object({
    type: v.literal('dice'),
    playerId: v.optional(text),
    diceSides: count,
    diceResults: v.array(count),
  }),
  v.object({type: v.literal('reset')}),
]);

const EffectSchema = v.object({
  gauge: v.variant('type', [v.object(plainGauge), v.object(cell)]),
  before: integer,
  after: integer,
});

export const PageSchema = v.array(
  v.object({
    id: v.pipe(text, v.digits()),
    at: v.number(),
    move: MoveSchema,
    undone: v.boolean(),
    undoneEffects: v.optional(v.array(EffectSchema)),
    redoable: flag,
  }),
);
