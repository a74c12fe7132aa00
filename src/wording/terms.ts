import {lifelinkGainer} from '../game/hits';
import type {Counter, DamageCell, DrainGain, HitOptions} from '../game/moves';
import type {Exit} from '../game/standings';
import type {
  EliminationReason,
  Format,
  GameSummary,
  Player,
  Profile,
} from '../game/types';
import type {IconName} from '../components/Icon';
import {commanderName, nameOf} from './names';

export const FORMAT_NAMES: Record<Format, string> = {
  commander: 'Commander',
  standard: 'Standard',
  modern: 'Modern',
  custom: 'Custom',
};

export const COUNTER_LOOKS: Record<Counter, {name: string; icon: IconName}> = {
  poison: {name: 'Poison', icon: 'skull-crossbones'},
  experience: {name: 'Experience', icon: 'star-four-points'},
  storm: {name: 'Storm', icon: 'lightning-bolt'},
};

export const REASON_NAMES: Record<EliminationReason, string> = {
  conceded: 'conceded',
  commander: 'commander damage',
  poison: 'poison',
  life: 'no life left',
};

export const NEEDS_CONNECTION = 'Search needs a connection';

export const artCredit = ({artist}: Profile, short = false): string =>
  short
    ? `${artist ?? 'Art'} © WotC`
    : `${artist ? `Art: ${artist}` : 'Art'} © Wizards of the Coast`;

const DISPLAY_CAP = 9999;

export const capped = (value: number): string =>
  Math.abs(value) > DISPLAY_CAP
    ? `${Math.sign(value) * DISPLAY_CAP}+`
    : String(value);

export const signed = (
  value: number,
  format: (size: number) => string = String,
): string => (value < 0 ? '−' : '+') + format(Math.abs(value));

export const GAIN_NAMES: Record<DrainGain, string> = {
  total: 'the total',
  thatMuch: 'that much',
};

export const hitOptionNames = (
  hit: DamageCell & HitOptions,
  players: readonly Player[],
): string[] => {
  const gainerId = hit.controllerId && lifelinkGainer(hit);
  return [
    hit.lifelink &&
      (gainerId ? `lifelink to ${nameOf(players, gainerId)}` : 'lifelink'),
    hit.infect && 'infect',
    hit.toxic && `toxic ${hit.toxic}`,
    hit.noLifeLoss && 'no life loss',
  ].flatMap(name => name || []);
};

export const exitCause = (
  {reason, by}: Exit,
  players: readonly Player[],
): string =>
  by ? `damage from ${commanderName(players, by)}` : REASON_NAMES[reason];

export const outcomeText = (game: GameSummary): string => {
  if (game.status === 'active') {
    return 'Unfinished';
  }
  if (game.winnerPlayerId) {
    return `${nameOf(game.players, game.winnerPlayerId)} wins`;
  }
  return game.result === 'draw' ? 'Draw' : 'No result';
};
