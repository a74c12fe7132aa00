import {secondCommanderHasHit} from './commanders';
import {cleanName} from './names';
import type {Player, Profile, Session} from './types';

export const seatPlayer = (profile: Profile, seat: number): Player => ({
  ...profile,
  id: `p${seat + 1}`,
  seat,
  name: cleanName(profile.name, seat),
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
  if (changes.partner === false && secondCommanderHasHit(session, playerId)) {
    return session;
  }
  const players = session.game.players.map(player =>
    player.id === playerId
      ? seatPlayer({...player, ...changes}, player.seat)
      : player,
  );
  return {...session, game: {...session.game, players}};
};
