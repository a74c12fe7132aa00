import {PLAYER_COLORS} from '../../src/playerColors';
import {findLayout} from '../../src/seating/layouts';
import {play} from '../../src/game/play';
import type {Action} from '../../src/game/play';
import {createGame} from '../../src/game/setup';
import {openSession} from '../../src/game/replay';
import {COMMANDER_INDEXES, COUNTERS} from '../../src/game/moves';
import type {Counter, Gauge, HitOptions} from '../../src/game/moves';
import type {Game, Session, Setup} from '../../src/game/types';
import {createGameArchive} from '../../src/services/games/archive';
import {createSaver} from '../../src/services/storage/saver';
import {memoryStorage} from './memoryStorage';

const EPOCH = Date.UTC(2026, 0, 1);

// Players are numbered from 1, as at the table.
export const life = (player: number): Gauge => ({
  type: 'life',
  playerId: `p${player}`,
});
export const counter = (player: number, type: Counter): Gauge => ({
  type,
  playerId: `p${player}`,
});
export const cell = (
  target: number,
  owner: number,
  commanderIndex: 0 | 1 = 0,
): Gauge => ({
  type: 'commander',
  playerId: `p${target}`,
  sourcePlayerId: `p${owner}`,
  commanderIndex,
});

/** An amount entered on a pad. */
export const add = (
  gauge: Gauge,
  amount: number,
  options?: HitOptions,
): Action =>
  gauge.type === 'commander'
    ? {...gauge, ...options, amount}
    : {...gauge, mode: 'add', amount};

export const sampleSetup = (
  count = 4,
  changes: Partial<Setup> = {},
): Setup => ({
  format: 'commander',
  startingLife: 40,
  layout: findLayout(count).id,
  players: PLAYER_COLORS.slice(0, count).map(({hex}) => ({
    name: '',
    color: hex,
    partner: false,
  })),
  ...changes,
});

export const playAll = (setup: Setup, moves: Action[], serial = 0): Session => {
  const start = EPOCH + serial * 3_600_000;
  return moves.reduce(
    (session, move, index) =>
      play(session, move, {
        wall: start + index * 2000,
        monotonic: index * 2000,
      }),
    openSession(createGame(setup, `sample-${serial}`, start)),
  );
};

/** Six players trade life and commander damage, and give it all back every 24 events. */
export const longGame = (
  events: number,
  serial = 0,
  ...ending: Action[]
): Game => {
  const moves = Array.from({length: events}, (_, index): Action => {
    const player = (index % 6) + 1;
    const round = Math.floor(index / 6);
    return add(
      round % 2 ? cell(player, (player % 6) + 1) : life(player),
      round % 4 < 2 ? 3 : -3,
    );
  });
  return playAll(sampleSetup(6), [...moves, ...ending], serial).game;
};

const LONG_NAMES = [
  'Wandering Wurm Mages',
  'The Unblinking Judge',
  'Éowyn’s Second Squad',
  'Goblin Wedding Party',
  'Повелитель Драконов!',
  'Sliver Queen Fan 🐉🐉🐉',
];

/** The most a panel ever has to show. */
export const crowdedGame = (count: number, layout: string): Game => {
  const setup = sampleSetup(count, {layout});
  const players = setup.players.map((profile, seat) => ({
    ...profile,
    name: LONG_NAMES[seat],
    partner: true,
  }));
  const numbers = players.map((_, seat) => seat + 1);
  const moves = numbers.flatMap(target => [
    ...numbers.flatMap(owner =>
      COMMANDER_INDEXES.map(index =>
        add(cell(target, owner, index), ((owner * 7 + index * 7) % 20) + 1),
      ),
    ),
    ...COUNTERS.map(type =>
      add(counter(target, type), type === 'poison' ? 9 : 12),
    ),
    {
      type: 'life',
      playerId: `p${target}`,
      mode: 'set',
      amount: [12000, -12, 40, 128, -10003, 7][target - 1],
    } as const,
  ]);
  return playAll({...setup, players}, [
    ...moves,
    {type: 'cantLose', playerId: 'p1', on: true},
    add(cell(count, 1), 13),
  ]).game;
};

/** What the game database holds once these games are saved. */
export const storedGames = async (
  games: Game[],
): Promise<Record<string, string>> => {
  const storage = memoryStorage();
  const saver = createSaver(storage, () => {});
  const archive = createGameArchive(saver);
  games.forEach(game => archive.save(game));
  await saver.flush();
  return storage.data;
};
