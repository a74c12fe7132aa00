import {findPlayer} from '../game/players';
import type {
  Counter,
  EliminationReason,
  Format,
  GameSummary,
  Profile,
} from '../game/types';
import type {RecordProblem} from '../services/storage/records';
import type {IconName} from '../components/Icon';

export const FORMAT_NAMES: Record<Format, string> = {
  commander: 'Commander',
  standard: 'Standard',
  modern: 'Modern',
  custom: 'Custom',
};

export const COUNTER_LOOKS: Record<Counter, {name: string; icon: IconName}> = {
  poison: {name: 'Poison', icon: 'bottle-tonic-skull'},
  experience: {name: 'Experience', icon: 'star-four-points'},
  storm: {name: 'Storm', icon: 'lightning-bolt'},
};

export const REASON_NAMES: Record<EliminationReason, string> = {
  conceded: 'conceded',
  commander: 'commander damage',
  poison: 'poison',
  life: 'no life left',
};

export const PROBLEM_DETAILS: Record<RecordProblem, string> = {
  damaged: 'The saved data is damaged. It has been kept as it is.',
  newer:
    'The data was saved by a newer version of Tallyward, and has been kept. Update the app.',
};

export const NEEDS_CONNECTION = 'Search needs a connection';

export const artCredit = ({artist}: Profile): string =>
  `${artist ? `Art: ${artist}` : 'Art'} © Wizards of the Coast`;

const DISPLAY_CAP = 9999;

export const capped = (value: number): string =>
  Math.abs(value) > DISPLAY_CAP
    ? `${Math.sign(value) * DISPLAY_CAP}+`
    : String(value);

export const signed = (
  value: number,
  format: (size: number) => string = String,
): string => (value < 0 ? '−' : '+') + format(Math.abs(value));

/** `pips` is 0 for a lone commander, and 1 or 2 for a partner. */
export const commanderName = (ownerName: string, pips: number): string =>
  `${ownerName}’s ${['', 'first ', 'second '][pips]}commander`;

export const outcomeText = (game: GameSummary): string => {
  if (game.status === 'active') {
    return 'Unfinished';
  }
  if (game.winnerPlayerId) {
    return `${findPlayer(game.players, game.winnerPlayerId).name} wins`;
  }
  return game.result === 'draw' ? 'Draw' : 'No result';
};
