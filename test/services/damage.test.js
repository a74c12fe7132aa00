import {openSession} from '../../src/game/replay';
import {gameKey, pageKey} from '../../src/services/games/keys';
import {encodeRecord} from '../../src/services/storage/records';
import {DRAW, launch, relaunch} from '../support/launch';
import {memoryStorage} from '../support/memoryStorage';
import {
  add,
  life,
  longGame,
  sampleSetup,
  storedGames,
} from '../support/sampleGames';

jest.useFakeTimers();

const past = longGame(5, 0, DRAW);
/** Three pages, with a Reset in the last. */
const current = longGame(130, 1, {type: 'reset'}, add(life(1), -5));
const key = gameKey(current);

const diskWith = async (spoil, games = [past, current]) => {
  const disk = memoryStorage(await storedGames(games));
  spoil(disk.data);
  return disk;
};
const edit = (name, change) => data => {
  const record = JSON.parse(data[name]);
  change(record.data);
  data[name] = JSON.stringify(record);
};
const ofGame = (data, itsKey) =>
  Object.entries(data).filter(([name]) => name.includes(itsKey));

const cutShort = text => text.slice(0, -9);
const fromLaterRelease = text => text.replace('"version":2', '"version":3');

test.each([
  ['no move', {move: null}],
  ['an unknown move', {move: {type: 'constructor'}}],
  ['an amount that is text', {move: add(life(1), '3')}],
  ['a player who is not there', {move: add(life(9), 3)}],
  [
    'a correction of a later event',
    {move: {type: 'correction', eventId: '90'}},
  ],
  ['a time that no date can hold', {at: 1.79e19}],
  ['an id that is too low', {id: '2'}],
  ['an id that is too high', {id: '900'}],
])('an event with %s is the only one left out', async (_, fault) => {
  for (const index of [10, 63]) {
    const app = await launch(
      await diskWith(
        edit(pageKey(key, 0), events => Object.assign(events[index], fault)),
      ),
    );
    expect(app.flaw()).toEqual({
      key,
      gaps: {events: 1, pages: 0, sinceReset: false},
    });
    expect(app.playing().log.flat()).toEqual(
      current.log.flat().toSpliced(index, 1),
    );
    expect(app.games.getState().session.tallies).toEqual(
      openSession(current).tallies,
    );
  }
});

describe.each([
  ['cut short', cutShort],
  ['of the wrong shape', () => encodeRecord(7)],
  ['missing', () => undefined],
  ['too large for Android to read', text => text.padEnd(3_000_000)],
])('with a page that is %s', (_, spoil) => {
  const page = pageKey(key, 2);
  const open = async () => {
    const disk = await diskWith(data => (data[page] = spoil(data[page])));
    const android = {
      ...disk,
      getMany: names =>
        names.some(name => disk.data[name]?.length > 2_000_000)
          ? Promise.reject(new Error('Row too big to fit into CursorWindow'))
          : disk.getMany(names),
    };
    return {android, before: {...disk.data}, app: await launch(android)};
  };

  test('the rest is offered, and nothing is written until it is played', async () => {
    const {app, android, before} = await open();
    expect(app.flaw().gaps).toEqual({events: 0, pages: 1, sinceReset: true});
    expect(app.playing().log).toEqual(current.log.slice(0, 2));
    await app.suspend();
    expect(android.data).toEqual(before);
  });

  test('play goes on in a copy, and the original stays as it was', async () => {
    const {app, android, before} = await open();
    app.games.dispatch({type: 'undo'});
    app.games.dispatch(add(life(2), 1));
    await app.suspend();
    const next = await launch(android);
    expect([next.playing(), next.flaw()]).toEqual([app.playing(), undefined]);
    next.games.dispatch(DRAW);
    await next.suspend();
    expect((await launch(android)).games.getState()).toEqual({});
    expect(ofGame(android.data, key)).toEqual(ofGame(before, key));
  });

  test('discarding the copy keeps the original', async () => {
    const {app, android, before} = await open();
    app.games.start(sampleSetup(), 'discard');
    await jest.runAllTimersAsync();
    expect(ofGame(android.data, key)).toEqual(ofGame(before, key));
    expect(await app.archive.keys()).toHaveLength(3);
  });

  test('deleting the original keeps the copy', async () => {
    const {app, android} = await open();
    await app.games.removePast(key);
    await app.suspend();
    expect([app.flaw(), ofGame(android.data, key)]).toEqual([undefined, []]);
    expect((await launch(android)).playing()).toEqual(app.playing());
  });
});

test.each([
  ['a header cut short', 'damaged', data => (data[key] = cutShort(data[key]))],
  ['no header', 'damaged', data => delete data[key]],
  [
    'two players of one id',
    'damaged',
    edit(key, ({players}) => (players[1].id = 'p1')),
  ],
  [
    'a winner who is not there',
    'damaged',
    edit(key, game => (game.winnerPlayerId = 'p9')),
  ],
  ...[key, pageKey(key, 1)].map(name => [
    `${name} from a later release`,
    'newer',
    data => (data[name] = fromLaterRelease(data[name])),
  ]),
])(
  'a game with %s is reported as %s and kept, and others open',
  async (_, problem, spoil) => {
    const disk = await diskWith(spoil);
    const before = ofGame(disk.data, key);
    const app = await launch(disk);
    expect(app.games.getState()).toEqual({flaw: {key, problem}});
    app.games.start(sampleSetup());
    await app.suspend();
    expect(ofGame(disk.data, key)).toEqual(before);
    expect((await app.archive.load(gameKey(past))).value).toEqual(past);
  },
);

describe.each([
  ['is missing', undefined],
  ['is null', encodeRecord(null)],
  ['names a finished game', encodeRecord(gameKey(past))],
  ['names no game', encodeRecord('game:1:gone')],
  ['is cut short', '{"version":2,"da'],
])('when `active` %s', (_, active) => {
  test('the game is found, even if the clock was set back before it began', async () => {
    const games = [past, longGame(5, 9, DRAW), current];
    const app = await relaunch({...(await storedGames(games)), active});
    expect([app.playing(), app.flaw()]).toEqual([current, undefined]);
  });

  test('and every game is finished, nothing is reported', async () => {
    const app = await relaunch({...(await storedGames([past])), active});
    expect(app.games.getState()).toEqual({});
  });
});

test('a damaged game is found without `active` too', async () => {
  const app = await launch(
    await diskWith(data => {
      delete data.active;
      delete data[pageKey(key, 0)];
    }),
  );
  expect(app.playing().log).toEqual(current.log.slice(1));
});

test.each([
  ['damaged', '{"version":2,"da'],
  ['newer', '{"version":3}'],
])(
  'settings that are %s are set aside when they are saved again',
  async (problem, text) => {
    const disk = memoryStorage({settings: text});
    const {settings, suspend} = await launch(disk);
    expect(settings.problem.getState()).toBe(problem);
    settings.update({haptics: false});
    await suspend();
    expect(Object.values(disk.data)).toContain(text);
    expect((await launch(disk)).settings.getState().haptics).toBe(false);
  },
);
