import {newestFirst} from './log';
import type {
  Commander,
  GameEvent,
  Game,
  GameSummary,
  Gauge,
  Session,
  Table,
  Tally,
} from './types';

export const commanderKey = (commander: Commander): string =>
  `${commander.sourcePlayerId}/${commander.commanderIndex}`;

export const gaugeKey = (gauge: Gauge): string =>
  gauge.type === 'commander' ? commanderKey(gauge) : gauge.type;

export const readTally = (tally: Tally, gauge: Gauge): number =>
  gauge.type === 'commander'
    ? (tally.commanderDamage[commanderKey(gauge)] ?? 0)
    : tally[gauge.type];

export const readGauge = (table: Table, gauge: Gauge): number =>
  readTally(table[gauge.playerId], gauge);

/** Sets a gauge. Life moves opposite to commander damage. */
export const writeTally = (tally: Tally, gauge: Gauge, value: number): Tally =>
  gauge.type === 'commander'
    ? {
        ...tally,
        life: tally.life - (value - readTally(tally, gauge)),
        commanderDamage: {
          ...tally.commanderDamage,
          [commanderKey(gauge)]: value,
        },
      }
    : {...tally, [gauge.type]: value};

export const startingTable = (game: GameSummary): Table => {
  const tally: Tally = {
    life: game.startingLife,
    poison: 0,
    experience: 0,
    storm: 0,
    conceded: false,
    cantLose: false,
    commanderDamage: {},
    lastHits: {},
  };
  return Object.fromEntries(game.players.map(({id}) => [id, tally]));
};

const withValues = (
  table: Table,
  playerId: string,
  values: Partial<Tally>,
): Table => ({
  ...table,
  [playerId]: {...table[playerId], ...values},
});

export const applyEvent = (
  game: GameSummary,
  table: Table,
  event: GameEvent,
): Table => {
  switch (event.type) {
    case 'dice':
      return table;
    case 'reset':
      return startingTable(game);
    case 'conceded':
    case 'cantLose':
      return withValues(table, event.playerId, {[event.type]: event.on});
    case 'eachOpponent':
    case 'drain':
      return event.lives.reduce(
        (next, {playerId, after}) => withValues(next, playerId, {life: after}),
        table,
      );
    default: {
      const {playerId, before, after} = event;
      const tally = writeTally(table[playerId], event, after);
      if (event.type === 'commander' && after > before) {
        const hit = {amount: after - before, order: Number(event.id)};
        const lastHits = {...tally.lastHits, [commanderKey(event)]: hit};
        return withValues(table, playerId, {...tally, lastHits});
      }
      return withValues(table, playerId, tally);
    }
  }
};

/** Replays the log from its last Reset. Every merge window starts closed. */
export const openSession = (game: Game): Session => {
  const sinceReset: GameEvent[] = [];
  for (const event of newestFirst(game.log)) {
    if (event.undone) {
      continue;
    }
    if (event.type === 'reset') {
      break;
    }
    sinceReset.push(event);
  }
  const table = sinceReset.reduceRight(
    (next, event) => applyEvent(game, next, event),
    startingTable(game),
  );
  return {game, table, windows: {}};
};
