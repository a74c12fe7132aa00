import {secondCommanderHasHit} from './commanders';
import {MAX_COMMANDER_NAME_LENGTH, asName, cleanName} from './names';
import type {Player, Profile, Session} from './types';

export const seatPlayer = (profile: Profile, seat: number): Player => ({
  ...profile,
  id: `p${seat + 1}`,
  seat,
  name: cleanName(profile.name, seat),
  commanders: profile.commanders && [
    asName(profile.commanders[0], MAX_COMMANDER_NAME_LENGTH),
    asName(profile.commanders[1], MAX_COMMANDER_NAME_LENGTH),
  ],
});

export const findPlayer = (players: readonly Player[], id: string): Player => {
  const player = players.find(candidate => candidate.id === id);
  if (!player) {
    throw new Error(`No player ${id} in this game`);
  }
  return player;
};

export const editProfile = (
  session: Session,
  playerId: string,
  changes: Partial<Profile>,
): Session => {
  if (
    changes.partner === false &&
    secondCommanderHasHit(session.tallies, playerId)
  ) {
    return session;
  }
  const players = session.game.players.map(player =>
    player.id === playerId
      ? seatPlayer({...player, ...changes}, player.seat)
      : player,
  );
  return {...session, game: {...session.game, players}};
};

/** The first commander, unless it has a name and a partner that has none. */
export const nextUnnamedCommander = ({partner, commanders}: Profile): number =>
  partner && commanders?.[0] && !commanders[1] ? 1 : 0;

export const withCommanderName = (
  {commanders: [first, second] = ['', '']}: Profile,
  index: number,
  name: string,
): Pick<Profile, 'commanders'> => ({
  commanders: index ? [first, name] : [name, second],
});
