import {gameKey} from '../../src/services/gameArchive';
import {activeGame} from '../../src/state/gameStore';
import {createStores} from '../../src/state/stores';
import {fakeDevice} from '../support/fakeDevice';
import {memoryStorage} from '../support/memoryStorage';
import {
  cell,
  life,
  longGame,
  sampleSetup,
  storedGames,
} from '../support/sampleGames';

jest.useFakeTimers();

const launch = async gameStorage => {
  const stores = createStores(fakeDevice({gameStorage}));
  await stores.load();
  return {...stores, playing: () => activeGame(stores.games.getState())};
};
const relaunch = data => launch(memoryStorage(data));
const pass = ms => jest.advanceTimersByTimeAsync(ms);

const DRAW = {kind: 'finish', outcome: {result: 'draw'}};
const move = played => games => games.dispatch(played);

/** It crosses a page of the log in the middle of a merge, and changes games both ways. */
const SCRIPT = [
  games => games.start(sampleSetup()),
  ...Array.from({length: 63}, (_, index) =>
    move({kind: 'add', gauge: cell((index % 4) + 1, 2), by: 1}),
  ),
  ...[1, 2, 1, 2].map(player =>
    move({kind: 'step', gauge: life(player), by: -1}),
  ),
  move({kind: 'drain', playerId: 'p3', amount: 2}),
  move({
    kind: 'profile',
    playerId: 'p2',
    changes: {name: 'Zoë', partner: true},
  }),
  ...['reset', 'undo', 'undo', 'redo'].map(kind => move({kind})),
  move(DRAW),
  move({kind: 'reopen'}),
  games => games.start(sampleSetup(2), 'finish'),
  move({kind: 'add', gauge: cell(1, 2), by: 5}),
  games => games.start(sampleSetup(6), 'discard'),
];

/** Plays the script, passing each write and its number through `around`. */
const playScript = async around => {
  const disk = memoryStorage();
  let writes = 0;
  const wrap = write => argument =>
    around(() => write(argument), writes++, disk);
  const app = await launch({
    ...disk,
    setMany: wrap(disk.setMany),
    removeMany: wrap(disk.removeMany),
  });
  const states = [];
  for (const act of SCRIPT) {
    act(app.games);
    states.push(app.playing());
    await pass(10);
  }
  await pass(5000);
  return {app, disk, states, writes};
};

test.each([0, 25])(
  'killed after any write (each taking %d ms), the game reopens as it really was',
  async delay => {
    const disks = [];
    let inFlight = 0;
    const {states, disk} = await playScript(async (write, _, {data}) => {
      inFlight++;
      await new Promise(resolve => setTimeout(resolve, delay));
      await write();
      disks.push({data: {...data}, inFlight: inFlight--});
    });
    expect(disks.length).toBeGreaterThanOrEqual(delay ? 20 : SCRIPT.length);
    for (const cut of disks) {
      const app = await relaunch(cut.data);
      expect([cut.inFlight, app.games.getState().problem]).toEqual([
        1,
        undefined,
      ]);
      expect(states).toContainEqual(app.playing());
    }
    expect((await relaunch(disk.data)).playing()).toEqual(states.at(-1));
  },
);

test('whichever write fails, everything is stored in the end', async () => {
  const {writes} = await playScript(write => write());
  for (let failing = 0; failing < writes; failing++) {
    const {app, disk} = await playScript((write, index) =>
      index === failing ? Promise.reject(new Error('full')) : write(),
    );
    const next = await relaunch(disk.data);
    expect(next.playing()).toEqual(app.playing());
    const games = await Promise.all(
      (await next.archive.keys()).map(next.archive.load),
    );
    expect(games.map(({value}) => value.log.flat().length)).toEqual([0, 67]);
  }
});

test('play goes on while saving fails, and saving retries by itself', async () => {
  const disk = memoryStorage();
  const setMany = jest.fn().mockRejectedValue(new Error('full'));
  const app = await launch({...disk, setMany});
  app.games.start(sampleSetup());
  await pass(60_000);
  expect(app.games.dispatch({kind: 'step', gauge: life(1), by: -1})).toBe(true);
  await pass(10);
  expect(app.storage.getState().saved).toBe(false);
  setMany.mockImplementation(disk.setMany);
  await pass(2000);
  expect([app.storage.getState().saved, jest.getTimerCount()]).toEqual([
    true,
    0,
  ]);
  expect((await relaunch(disk.data)).playing()).toEqual(app.playing());
});

describe.each([
  ['cut short', 'damaged', text => text.slice(0, -9)],
  ['of the wrong shape', 'damaged', () => '{"version":1,"data":7}'],
  [
    'from a later release',
    'newer',
    text => text.replace('"version":1', '"version":2'),
  ],
])('a record that is %s', (_, problem, spoil) => {
  const [past, current] = [longGame(5, 0, DRAW), longGame(100, 1)];

  test.each([gameKey(current), `log:${gameKey(current)}:1`])(
    'is reported and kept, and other games open: %s',
    async key => {
      const disk = memoryStorage(await storedGames([past, current]));
      const spoiled = (disk.data[key] = spoil(disk.data[key]));
      const app = await launch(disk);
      expect(app.games.getState()).toEqual({problem});
      app.games.start(sampleSetup());
      await app.suspend();
      expect(disk.data[key]).toBe(spoiled);
      expect(await app.archive.load(gameKey(past))).toEqual({value: past});
    },
  );

  test('is set aside when it is the settings or the pointer, and the game still opens', async () => {
    const disk = memoryStorage(await storedGames([past, current]));
    const spoiled = spoil(disk.data.active);
    Object.assign(disk.data, {active: spoiled, settings: spoiled});
    const app = await launch(disk);
    expect(app.playing()).toEqual(current);
    expect(app.storage.getState().preferencesProblem).toBe(problem);
    app.settings.update({haptics: false});
    app.games.dispatch(DRAW);
    await app.suspend();
    expect(
      Object.values(disk.data).filter(text => text === spoiled),
    ).toHaveLength(2);
  });
});

test('a game that names a player it does not have is damaged', async () => {
  const won = longGame(5, 0, {
    kind: 'finish',
    outcome: {result: 'winner', winnerPlayerId: 'p2'},
  });
  for (const [key, field] of [
    [gameKey(won), 'winnerPlayerId'],
    [`log:${gameKey(won)}:0`, 'playerId'],
  ]) {
    const data = await storedGames([won]);
    data[key] = data[key].replace(`"${field}":"p2"`, `"${field}":"p9"`);
    expect(await (await relaunch(data)).archive.load(gameKey(won))).toEqual({
      problem: 'damaged',
    });
  }
});

test('at 30,000 events every value is small, and a tap writes one page', async () => {
  const disk = memoryStorage(await storedGames([longGame(30_000)]));
  expect(
    Math.max(...Object.values(disk.data).map(text => text.length)),
  ).toBeLessThan(50_000);
  const setMany = jest.fn(disk.setMany);
  const app = await launch({...disk, setMany});
  app.games.dispatch({kind: 'step', gauge: life(1), by: -1});
  await pass(0);
  expect(
    setMany.mock.calls.map(([entries]) => Object.keys(entries).length),
  ).toEqual([1]);
  expect(app.playing().log.flat()).toHaveLength(30_001);
});
