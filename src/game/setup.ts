import {seatPlayer} from './players';
import type {Format, Game, Setup} from './types';

export const MAX_PLAYERS = 6;
export const MAX_STARTING_LIFE = 999;

export const FORMAT_LIFE: Record<Format, number> = {
  commander: 40,
  standard: 20,
  modern: 20,
  custom: 30,
};

export const parseStartingLife = (typed: string): number | undefined => {
  const digits = typed.normalize('NFKC').trim();
  const life = Number(digits);
  return /^\d+$/.test(digits) && life >= 1 && life <= MAX_STARTING_LIFE
    ? life
    : undefined;
};

export const createGame = (
  {format, startingLife, layout, players}: Setup,
  id: string,
  createdAt: number,
): Game => ({
  id,
  format,
  startingLife,
  layout,
  status: 'active',
  createdAt,
  players: players.map(seatPlayer),
  log: [],
});
