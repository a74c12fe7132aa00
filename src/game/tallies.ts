import {commanderKey} from './gauges';
import {resolveHit} from './hits';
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
  return Object.fromEntries(game.players.map(({id}) => [id, tally]));
};

const write = <Field extends keyof Tally>(
  tallies: Tallies,
  playerId: string,
  field: Field,
  value: Tally[Field],
): Tallies => ({
  ...tallies,
  [playerId]: {...tallies[playerId], [field]: value},
});

const writeFor = <
  Field extends 'commanderDamage' | 'hitsTaken' | 'keywords' | 'lastHits',
>(
  tallies: Tallies,
  playerId: string,
  field: Field,
  commander: Commander,
  value: Tally[Field][string],
): Tallies =>
  write(tallies, playerId, field, {
    ...tallies[playerId][field],
    [commanderKey(commander)]: value,
  });

const withEffect = (tallies: Tallies, {gauge, after}: Effect): Tallies =>
  gauge.type === 'commander'
    ? writeFor(tallies, gauge.playerId, 'commanderDamage', gauge, after)
    : write(tallies, gauge.playerId, gauge.type, after);

/** The tallies with a move's effects, and with what later moves need to know of it. */
export const talliesAfter = (
  game: GameSummary,
  before: Tallies,
  move: Move,
  effects: Effect[],
): Tallies => {
  const tallies = effects.reduce(withEffect, before);
  switch (move.type) {
    case 'reset':
      return startingTallies(game);
    case 'conceded':
    case 'cantLose':
      return write(tallies, move.playerId, move.type, move.on);
    case 'keywords':
      return writeFor(
        tallies,
        move.sourcePlayerId,
        'keywords',
        move,
        move.keywords,
      );
    case 'commander': {
      const {playerId, sourcePlayerId, amount, stepped} = move;
      const {stack} = resolveHit(before, move);
      const hit = writeFor(tallies, playerId, 'hitsTaken', move, stack);
      return amount > 0 && !stepped
        ? writeFor(hit, sourcePlayerId, 'lastHits', move, amount)
        : hit;
    }
    default:
      return tallies;
  }
};
