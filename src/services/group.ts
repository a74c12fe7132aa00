import * as v from 'valibot';
import {PLAYER_COLORS} from '../playerColors';
import {defaultName} from '../game/names';
import {FORMAT_LIFE, MAX_PLAYERS} from '../game/setup';
import type {GameSummary} from '../game/types';
import {ProfileSchema} from './gameSchemas';

/** Who played last, and how they sat. It keeps all six seats, however many are in use. */
export const GroupSchema = v.object({
  playerCount: v.pipe(
    v.number(),
    v.integer(),
    v.minValue(1),
    v.maxValue(MAX_PLAYERS),
  ),
  layout: v.optional(v.string()),
  customLife: v.number(),
  profiles: v.pipe(v.array(ProfileSchema), v.length(MAX_PLAYERS)),
});

export type Group = v.InferOutput<typeof GroupSchema>;

export const DEFAULT_GROUP: Group = {
  playerCount: 4,
  customLife: FORMAT_LIFE.custom,
  profiles: PLAYER_COLORS.slice(0, MAX_PLAYERS).map(({hex}) => ({
    name: '',
    color: hex,
    partner: false,
  })),
};

export const groupAfter = (group: Group, game: GameSummary): Group => ({
  playerCount: game.players.length,
  layout: game.layout,
  customLife: game.format === 'custom' ? game.startingLife : group.customLife,
  profiles: group.profiles.map((absent, seat) => {
    const profile = v.parse(ProfileSchema, game.players[seat] ?? absent);
    return profile.name === defaultName(seat)
      ? {...profile, name: ''}
      : profile;
  }),
});
