import * as v from 'valibot';
import {DRAIN_GAINS} from '../../game/moves';
import {MAX_PLAYERS} from '../../game/setup';
import {FORMATS, RESULTS} from '../../game/types';
import type {GameEvent, GameSummary, Profile} from '../../game/types';
import type {Fits, Leaves} from '../../types/schema';
import {
  byType,
  cell,
  commander,
  count,
  eventId,
  flag,
  flagChange,
  integer,
  plainGauge,
  reset,
  roll,
  stamp,
  text,
  time,
} from './fields';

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
  createdAt: time,
  endedAt: v.optional(time),
  result: v.optional(v.picklist(RESULTS)),
  winnerPlayerId: v.optional(text),
  players: v.pipe(
    v.array(v.object({...ProfileSchema.entries, id: text, seat: count})),
    v.minLength(1),
    v.maxLength(MAX_PLAYERS),
    v.everyItem(
      ({id, seat, name}, index) =>
        seat === index && id === `p${seat + 1}` && name.trim() !== '',
    ),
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

const keywords = {lifelink: flag, infect: flag, toxic: v.optional(count)};
const groupLoss = {playerId: text, amount: count, victimIds: v.array(text)};

const CHANGES = [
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
  v.object(flagChange),
];

const MoveSchema = byType([
  ...CHANGES,
  v.object({
    type: v.literal('correction'),
    eventId,
    change: v.optional(byType(CHANGES)),
  }),
  v.object({
    type: v.literal('keywords'),
    ...commander,
    keywords: v.object(keywords),
  }),
  v.object(roll),
  v.object(reset),
]);

const EffectSchema = v.object({
  gauge: byType([v.object(plainGauge), v.object(cell)]),
  before: integer,
  after: integer,
});

export const EventSchema = v.object({
  ...stamp,
  move: MoveSchema,
  undoneEffects: v.optional(v.array(EffectSchema)),
});

type Played = Leaves<{
  profile: Profile;
  header: GameSummary & {pageCount: number};
  event: GameEvent;
}>;
type Stored = Leaves<{
  profile: v.InferOutput<typeof ProfileSchema>;
  header: v.InferOutput<typeof HeaderSchema>;
  event: v.InferOutput<typeof EventSchema>;
}>;

/** Compiles only while the game's types and these schemas agree: a schema drops any field that it lacks. */
export type Agreement = [Fits<Played, Stored>, Fits<Stored, Played>];
