import {isDeepStrictEqual} from 'node:util';
import fc from 'fast-check';
import {gameKey} from '../../src/services/games/keys';
import {DRAW, launch, never, pass, relaunch} from '../support/launch';
import {memoryStorage} from '../support/memoryStorage';
import {
  add,
  cell,
  life,
  longGame,
  sampleSetup,
  storedGames,
} from '../support/sampleGames';
import FORMAT_1 from './format-1.json';

jest.useFakeTimers();

const act = action => games => games.dispatch(action);
const TAP = {type: 'step', gauge: life(1), by: -1};

/** It plays on in a game of format 1, crosses a page in the middle of a merge, and changes games both ways. */
const SCRIPT = [
  ...['redo', 'undo', 'undo'].map(type => act({type})),
  games => games.start(sampleSetup()),
  ...Array.from({length: 63}, (_, index) =>
    act(add(cell((index % 4) + 1, 2), 1)),
  ),
  ...[1, 2, 1, 2].map(player => act({...TAP, gauge: life(player)})),
  act({type: 'profile', playerId: 'p2', changes: {name: 'Zoë', partner: true}}),
  act({type: 'correction', eventId: '3'}),
  ...['reset', 'undo', 'undo', 'redo'].map(type => act({type})),
  act(DRAW),
  act({type: 'reopen'}),
  games => games.start(sampleSetup(2), 'finish'),
  act(add(cell(1, 2), 5)),
  games => games.start(sampleSetup(6), 'discard'),
];

/** Plays the script, passing each write and its number through `around`. `cuts` are what a kill could leave. */
const playScript = async (around, pause = 10) => {
  const disk = memoryStorage(FORMAT_1);
  const cuts = [];
  let writes = 0;
  const wrap = write => argument =>
    around(async () => {
      await write(argument);
      cuts.push({...disk.data});
    }, writes++);
  const app = await launch({
    ...disk,
    setMany: wrap(disk.setMany),
    removeMany: wrap(disk.removeMany),
  });
  const states = [app.playing()];
  for (const step of SCRIPT) {
    step(app.games);
    states.push(app.playing());
    await pass(pause);
  }
  await pass(300_000);
  return {app, disk, cuts, states, writes};
};

const after = (ms, write) =>
  new Promise(resolve => setTimeout(resolve, ms)).then(write);

/** Each kill finds a state that the game really had, and none finds an older one than the kill before. */
const expectOnlyProgress = async ({cuts, states}) => {
  const plain = game => game && JSON.parse(JSON.stringify(game));
  const ahead = states.map(plain);
  for (const cut of cuts) {
    const {playing, flaw} = await relaunch(cut);
    const found = plain(playing());
    const index = ahead.findIndex(state => isDeepStrictEqual(state, found));
    expect([index >= 0, flaw()]).toEqual([true, undefined]);
    ahead.splice(0, index);
  }
};

const expectAllStored = async ({app, disk}) => {
  expect([app.saved(), jest.getTimerCount()]).toEqual([true, 0]);
  const {playing, archive, suspend} = await relaunch(disk.data);
  expect(playing()).toEqual(app.playing());
  const games = await Promise.all((await archive.keys()).map(archive.load));
  expect(games.map(({value}) => value.log.flat().length).sort()).toEqual([
    0, 0, 12, 67,
  ]);
  await suspend();
};

test.each([0, 25, 10_000])(
  'killed after any write, each taking %d ms, the game reopens as it really was',
  async ms => {
    const played = await playScript(write => after(ms, write), 10 + ms / 20);
    expect(played.cuts.length).toBeGreaterThanOrEqual(ms ? 8 : SCRIPT.length);
    await expectAllStored(played);
    await expectOnlyProgress(played);
  },
);

test.each([
  ['fails', () => Promise.reject(new Error('full'))],
  ['never settles', never],
  ['lands but never settles', write => write().then(never)],
])('whichever write %s, everything is stored in the end', async (_, fault) => {
  const {writes} = await playScript(write => write());
  for (let faulty = 0; faulty < writes; faulty++) {
    await expectAllStored(
      await playScript((write, index) =>
        index === faulty ? fault(write) : write(),
      ),
    );
  }
});

test('however late writes land, none overtakes a newer one', () =>
  fc.assert(
    fc.asyncProperty(
      fc.array(fc.constantFrom(0, 0, 4000, 9000, 25_000), {minLength: 7}),
      async delays => {
        const played = await playScript(
          (write, index) => after(delays[index % delays.length], write),
          700,
        );
        await expectAllStored(played);
        await expectOnlyProgress(played);
      },
    ),
    {seed: 10, numRuns: 12},
  ));

test('a write that lands after its game is deleted does not bring it back', async () => {
  const disk = memoryStorage(await storedGames([longGame(3)]));
  const setMany = jest
    .fn(disk.setMany)
    .mockImplementationOnce(texts => after(60_000, () => disk.setMany(texts)));
  const app = await launch({...disk, setMany});
  const key = gameKey(app.playing());
  app.games.dispatch(DRAW);
  app.games.removePast(key);
  await pass(60_010);
  expect(Object.keys(disk.data)).toEqual([expect.stringMatching(/^active/)]);
});

test('a write with no answer is reported within seconds, and what follows it is stored', async () => {
  const disk = memoryStorage(await storedGames([longGame(3)]));
  const setMany = jest.fn(disk.setMany).mockImplementationOnce(never);
  const app = await launch({...disk, setMany});
  for (let change = 0; change < 150; change++) {
    app.games.dispatch(add(life(1), 1));
    await pass(20);
  }
  expect(app.saved()).toBe(false);
  await pass(2000);
  expect(app.saved()).toBe(true);
  expect((await relaunch(disk.data)).playing().log.flat()).toHaveLength(153);
  expect(app.device.clearImageCache).not.toHaveBeenCalled();
});

test('on a full phone the card cache goes, a delete goes through, and saving resumes', async () => {
  const past = longGame(20, 0, DRAW);
  const disk = memoryStorage(await storedGames([past, longGame(3, 1)]));
  const room = JSON.stringify(disk.data).length;
  const app = await launch({
    ...disk,
    setMany: texts =>
      JSON.stringify({...disk.data, ...texts}).length > room
        ? Promise.reject(new Error('full'))
        : disk.setMany(texts),
  });
  app.games.dispatch(TAP);
  await pass(60_000);
  expect(app.saved()).toBe(false);
  expect(app.device.clearImageCache).toHaveBeenCalledTimes(1);
  await app.games.removePast(gameKey(past));
  await pass(0);
  expect(app.saved()).toBe(true);
  const next = await relaunch(disk.data);
  expect(next.playing()).toEqual(app.playing());
  expect(await next.archive.keys()).toEqual([gameKey(app.playing())]);
});

test('a game that is reopened after it was deleted is stored whole again', async () => {
  const game = longGame(100);
  const disk = memoryStorage(await storedGames([game]));
  const app = await launch(disk);
  app.games.dispatch(DRAW);
  await app.games.removePast(gameKey(game));
  await pass(0);
  app.games.dispatch({type: 'reopen'});
  await pass(0);
  expect((await relaunch(disk.data)).playing()).toEqual(game);
});

test('at 30,000 events every value is small, and a tap writes one page', async () => {
  const disk = memoryStorage(await storedGames([longGame(30_000)]));
  expect(
    Math.max(...Object.values(disk.data).map(text => text.length)),
  ).toBeLessThan(50_000);
  const setMany = jest.fn(disk.setMany);
  const app = await launch({...disk, setMany});
  app.games.dispatch(TAP);
  await pass(0);
  expect(
    setMany.mock.calls.map(([entries]) => Object.keys(entries).length),
  ).toEqual([1]);
  expect(app.playing().log.flat()).toHaveLength(30_001);
});
