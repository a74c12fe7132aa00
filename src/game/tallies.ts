import {commanderKey} from './gauges';
import {stackAfter} from './hits';
import type {Commander, Effect, Move} from './moves';
import type {GameSummary, Tallies, Tally} from './types';

export const startingTallies = (game: GameSummary): Tallies => {
  const tally: Tally = {
    life: game.startingLife,
    poison: 0,
    experience: 0,
    storm: 0,
    conceded: false,
    cantLose: false,
    commanderDamage: {},
    hitsTaken: {},
    keywords: {},
    lastHits: {},
  };
  return Object.fromEntries(game.players.map(({id}) => [id, {...tally}]));
};

const writeFor = <
  Field extends 'commanderDamage' | 'hitsTaken' | 'keywords' | 'lastHits',
>(
  tally: Tally,
  field: Field,
  commander: Commander,
  value: Tally[Field][string],
): void => {
  tally[field] = {...tally[field], [commanderKey(commander)]: value};
};

/** Writes a move's effects, and what later moves need to know of it, to the tallies that `edit` gives. */
export const applyMove = (
  before: Tallies,
  move: Move,
  effects: Effect[],
  edit: (playerId: string) => Tally,
): void => {
  for (const effect of effects) {
    const {gauge} = effect;
    if (gauge.type === 'commander') {
      writeFor(edit(gauge.playerId), 'commanderDamage', gauge, effect.after);
    } else {
      edit(gauge.playerId)[gauge.type] = effect.after;
    }
  }
  switch (move.type) {
    case 'conceded':
    case 'cantLose':
      edit(move.playerId)[move.type] = move.on;
      break;
    case 'keywords':
      writeFor(edit(move.sourcePlayerId), 'keywords', move, move.keywords);
      break;
    case 'commander': {
      const stack = stackAfter(before, move);
      writeFor(edit(move.playerId), 'hitsTaken', move, stack);
      if (move.amount > 0 && !move.stepped) {
        writeFor(edit(move.sourcePlayerId), 'lastHits', move, move.amount);
      }
    }
  }
};

export const talliesAfter = (
  game: GameSummary,
  before: Tallies,
  move: Move,
  effects: Effect[],
): Tallies => {
  if (move.type === 'reset') {
    return startingTallies(game);
  }
  const after = {...before};
  applyMove(before, move, effects, playerId => {
    if (after[playerId] === before[playerId]) {
      after[playerId] = {...before[playerId]};
    }
    return after[playerId];
  });
  return after;
};
