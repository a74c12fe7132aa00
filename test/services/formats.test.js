import {createStores} from '../../src/state/stores';
import {fakeDevice} from '../support/fakeDevice';
import {memoryStorage} from '../support/memoryStorage';
// What release 1.0.0 stored. It must open in every later release, so it never changes.
import FORMAT_1 from './format-1.json';

test('format 1 opens whole', async () => {
  const {load, suspend, games, settings, group, archive} = createStores(
    fakeDevice({gameStorage: memoryStorage(FORMAT_1)}),
  );
  await load();
  const {game, tallies} = games.getState().session;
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
  expect(settings.getState()).toEqual({
    defaultFormat: 'modern',
    keepAwake: true,
    haptics: false,
  });
  expect(group.getState()).toMatchObject({playerCount: 3, customLife: 25});
  const [, past] = await archive.keys();
  expect((await archive.load(past)).value).toMatchObject({
    status: 'finished',
    winnerPlayerId: 'p2',
  });
  games.dispatch({type: 'redo'});
  expect(games.getState().session.tallies.p1.life).toBe(35);
  await suspend();
});
