import * as v from 'valibot';
import {FORMAT_LIFE, MAX_PLAYERS} from '../../game/setup';
import {PLAYER_COLORS} from '../../playerColors';
import {ProfileSchema} from '../games/schemas';

const index = v.pipe(v.number(), v.integer(), v.minValue(0));
const arrangement = {
  playerCount: v.pipe(index, v.minValue(1), v.maxValue(MAX_PLAYERS)),
  layout: v.optional(v.string()),
};

/** An unnamed seat has the name ''. */
const SeatSchema = v.object({
  ...ProfileSchema.entries,
  /** Who last settled here, as an index into `people`. It tells namesakes apart. */
  person: v.optional(index),
  /** What was chosen here during this game, and is not yet anyone's. */
  chosen: v.optional(v.array(v.keyof(ProfileSchema))),
});

const DraftSchema = v.object({
  ...arrangement,
  /** For each seat, the last game's seat that moves there, and any name typed over it. */
  places: v.pipe(
    v.array(
      v.object({
        from: v.pipe(index, v.ltValue(MAX_PLAYERS)),
        name: v.optional(v.string()),
      }),
    ),
    v.length(MAX_PLAYERS),
  ),
});

export const GroupSchema = v.pipe(
  v.object({
    ...arrangement,
    customLife: v.number(),
    /** The last game's seats. It keeps all six, however many are in use. */
    profiles: v.pipe(v.array(SeatSchema), v.length(MAX_PLAYERS)),
    /** Everyone who has played under a name, in the order they first did. */
    people: v.optional(v.array(ProfileSchema)),
    /** What has been entered on New game since the last game began. */
    draft: v.optional(DraftSchema),
  }),
  v.transform(group => ({
    ...group,
    people: group.people ?? group.profiles.filter(({name}) => name),
  })),
);

export type Seat = v.InferOutput<typeof SeatSchema>;
export type Draft = v.InferOutput<typeof DraftSchema>;
export type Group = v.InferOutput<typeof GroupSchema>;

export const DEFAULT_GROUP: Group = {
  playerCount: 4,
  customLife: FORMAT_LIFE.custom,
  profiles: PLAYER_COLORS.slice(0, MAX_PLAYERS).map(({hex}) => ({
    name: '',
    color: hex,
    partner: false,
  })),
  people: [],
};
