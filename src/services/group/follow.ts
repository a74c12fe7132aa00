import type {GameSummary, Profile} from '../../game/types';
import {givenName, profileOf, settle} from './people';
import type {Group} from './schema';

type Fields = (keyof Profile)[];

/** The fields that each choice sets together. */
const CHOICES: Fields[] = [
  ['color'],
  ['partner'],
  ['commanders'],
  ['artCardId', 'artName', 'artUrl', 'artist'],
];

const chosenBetween = (before: Profile, after: Profile): Fields =>
  CHOICES.filter(
    fields => JSON.stringify(before, fields) !== JSON.stringify(after, fields),
  ).flat();

const seatedAs = (
  group: Group,
  game: GameSummary,
  chosenAt?: (seat: number) => Fields,
): Group => ({
  ...group,
  playerCount: game.players.length,
  layout: game.layout,
  customLife: game.format === 'custom' ? game.startingLife : group.customLife,
  profiles: group.profiles.map((was, seat) => {
    const player = game.players[seat];
    return player
      ? {
          ...profileOf(player),
          name: givenName(player.name, seat),
          person: was.person,
          chosen: chosenAt?.(seat),
        }
      : was;
  }),
});

/** The group with this game's players seated, and nothing entered on New game. */
export const groupOf = (group: Group, game: GameSummary): Group => ({
  ...settle(seatedAs(settle(group), game)),
  draft: undefined,
});

/**
 * The group once a game's players have changed. A name arrives letter by letter, so it is settled only
 * when its player chooses something else or the next game begins.
 */
export const groupAfter = (
  group: Group,
  game: GameSummary,
  before?: GameSummary,
): Group => {
  if (game.id !== before?.id) {
    return groupOf(group, game);
  }
  const justChosen = game.players.map((player, seat) =>
    chosenBetween(before.players[seat], player),
  );
  return settle(
    seatedAs(group, game, seat => [
      ...new Set(justChosen[seat].concat(group.profiles[seat].chosen ?? [])),
    ]),
    seat => justChosen[seat].length > 0,
  );
};
