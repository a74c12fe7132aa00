import * as v from 'valibot';
import {eliminationReason} from '../../src/game/elimination';
import {backFrom} from '../../src/game/replay';
import {createCache} from '../../src/services/cards/cache';
import {launch, relaunch} from '../support/launch';
import {memoryStorage} from '../support/memoryStorage';
// What releases stored. It must open in every later release, so these files never change.
import FORMAT_1_GAMES from './format-1-games.json';
import FORMAT_1 from './format-1.json';
import FORMAT_2 from './format-2.json';

jest.useFakeTimers();

const sessionOf = app => app.games.getState().session;

test('format 2 opens whole, with every kind of move', async () => {
  const app = await relaunch(FORMAT_2);
  const {game, tallies} = sessionOf(app);
  const stored = key => JSON.parse(FORMAT_2[key]).data;
  const key = stored('active');
  const {log, ...header} = game;
  expect({...header, pageCount: log.length}).toEqual(stored(key));
  expect(log).toEqual([stored(`log:${key}:0#1`)]);
  expect(app.settings.getState()).toEqual(stored('settings'));
  expect(app.group.getState()).toEqual(stored('group'));
  expect(tallies).toMatchObject({
    p1: {
      life: 39,
      poison: 3,
      experience: 2,
      storm: 3,
      commanderDamage: {'p2/1': 7, 'p3/0': 1},
    },
    p2: {life: 20, cantLose: true, keywords: {'p2/1': {toxic: 2}}},
    p3: {life: 60, poison: 3, conceded: true},
  });
  const [, past] = await app.archive.keys();
  expect((await app.archive.load(past)).value.winnerPlayerId).toBe('p2');
  app.games.dispatch({type: 'redo'});
  expect(sessionOf(app).tallies.p1.life).toBe(34);
});

describe('format 1', () => {
  test('opens whole, and opening it writes nothing', async () => {
    const disk = memoryStorage(FORMAT_1);
    const app = await launch(disk);
    await app.suspend();
    expect(disk.data).toEqual(FORMAT_1);
    const {game, tallies} = sessionOf(app);
    expect(tallies).toMatchObject({
      p1: {
        life: 30,
        poison: 1,
        experience: 2,
        storm: 3,
        commanderDamage: {'p2/1': 7},
      },
      p2: {life: 43, cantLose: true},
      p3: {life: 38, conceded: true},
    });
    expect(game.log.flat()).toHaveLength(12);
    expect(game.players[1]).toMatchObject({
      name: 'Zoë 🐉',
      partner: true,
      artUrl: 'https://art.example/1.jpg',
    });
    expect(app.settings.getState()).toEqual({
      defaultFormat: 'modern',
      keepAwake: true,
      haptics: false,
    });
    const group = app.group.getState();
    expect(group).toMatchObject({playerCount: 3, customLife: 25});
    expect(group.profiles[1]).toMatchObject({name: 'Zoë 🐉', partner: true});
    const [, past] = await app.archive.keys();
    expect((await app.archive.load(past)).value).toMatchObject({
      status: 'finished',
      winnerPlayerId: 'p2',
    });
    app.games.dispatch({type: 'redo'});
    expect(sessionOf(app).tallies.p1.life).toBe(35);
  });

  test('has events that can be corrected', async () => {
    const app = await relaunch(FORMAT_1);
    app.games.dispatch({type: 'correction', eventId: '3'});
    expect(sessionOf(app).tallies.p1.life).toBe(37);
  });

  test('of the card cache opens', async () => {
    const storage = memoryStorage({names: '{"version":1,"data":["Opt"]}'});
    const names = await createCache(storage).get('names', v.array(v.string()));
    expect(names).toEqual(['Opt']);
  });
});

// Random games that 1.0.0's code played and stored. `walk` has its totals after each Redo and Undo.
describe.each(FORMAT_1_GAMES)('game %# of format 1', ({stored, walk}) => {
  const totalsOf = tally =>
    [
      tally.life,
      tally.poison,
      tally.experience,
      tally.storm,
      Object.entries(tally.commanderDamage)
        .filter(([, amount]) => amount)
        .map(damage => damage.join('='))
        .sort(),
      tally.cantLose ? 'cantLose' : [],
      eliminationReason(tally) ?? [],
    ]
      .flat()
      .join(' ');

  test.each(['in one sitting', 'killed after every write'])(
    'has the same totals at every Redo and Undo, %s',
    async how => {
      const disk = memoryStorage(stored);
      let app = await launch(disk);
      for (const step of walk) {
        const [type, totals] = step.split(': ');
        expect(type === 'open' || app.games.dispatch({type})).toBe(true);
        await app.suspend();
        app = how.startsWith('killed') ? await launch(disk) : app;
        const tallies = Object.values(sessionOf(app).tallies);
        expect(tallies.map(totalsOf).join(' | ')).toBe(totals);
      }
      expect(app.games.dispatch({type: 'redo'})).toBe(false);
    },
  );

  test('has the same before and after on every row, undone or not', async () => {
    const shifts = list => list.map(({before, after}) => [before, after]);
    const events = Object.keys(stored)
      .filter(key => key.startsWith('log:'))
      .flatMap(key => JSON.parse(stored[key]).data);
    const {latest} = sessionOf(await relaunch(stored));
    expect(
      [...backFrom(latest)]
        .reverse()
        .map(({event, move, effects}) => [
          event.undone,
          move.type,
          shifts(move.type === 'commander' ? effects.slice(0, 1) : effects),
        ]),
    ).toEqual(
      events.map(event => [
        event.undone,
        event.type,
        shifts('after' in event ? [event] : (event.lives ?? [])),
      ]),
    );
  });
});
