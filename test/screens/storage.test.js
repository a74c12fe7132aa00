import {screen} from '@testing-library/react-native';
import {gameKey, pageKey} from '../../src/services/games/keys';
import {never, relaunch} from '../support/launch';
import {memoryStorage} from '../support/memoryStorage';
import {
  activate,
  goBack,
  lives,
  pass,
  renderApp,
  setAppState,
  startGame,
} from '../support/renderApp';
import {add, life, longGame, storedGames} from '../support/sampleGames';

const game = longGame(3, 0, {type: 'reset'}, add(life(1), -5));
const key = gameKey(game);
const diskOfGame = async () => memoryStorage(await storedGames([game]));

test('going to the background retries a failed save at once', async () => {
  const {gameStorage} = await startGame();
  jest.spyOn(gameStorage, 'setMany').mockRejectedValueOnce(new Error('busy'));
  await activate('minus-0');
  expect(screen.getByText('Not saved')).toBeOnTheScreen();
  await setAppState('background');
  const {games} = await relaunch(gameStorage.data);
  expect(games.getState().session.tallies.p1.life).toBe(39);
});

test.each([
  ['fail', () => Promise.reject(new Error('full'))],
  ['get no answer', never],
])('"Not saved" shows while writes %s', async (_, fault) => {
  const setMany = jest.fn(fault);
  await startGame({gameStorage: {...memoryStorage(), setMany}});
  await activate('minus-0');
  await pass(3000);
  expect(lives()[0]).toBe('39');
  expect(screen.getByText('Not saved')).toBeOnTheScreen();
  setMany.mockResolvedValue();
  await pass(2000);
  expect(screen.queryByText('Not saved')).toBeNull();
});

describe.each(['getMany', 'getAllKeys'])('at launch, %s', method => {
  test.each([
    ['fails', () => Promise.reject(new Error('locked'))],
    ['never settles', never],
  ])('%s: the app says so, and Try again opens the game', async (_, fault) => {
    const disk = await diskOfGame();
    const faulty = jest.fn(fault);
    await renderApp({gameStorage: {...disk, [method]: faulty}});
    await pass(3000);
    expect(screen.getByText(/Couldn’t read your saved/)).toBeOnTheScreen();
    faulty.mockImplementation(disk[method]);
    await activate('recover', 'home-resume');
    expect(lives()[0]).toBe('35');
  });

  const renderSlow = async () => {
    const disk = await diskOfGame();
    const slow = jest.fn(disk[method]).mockImplementationOnce(async keys => {
      await new Promise(resolve => setTimeout(resolve, 10_000));
      return disk[method](keys);
    });
    await renderApp({gameStorage: {...disk, [method]: slow}});
    await pass(3000);
  };

  test('answers late: the app opens by itself', async () => {
    await renderSlow();
    await pass(7000);
    expect(screen.getByTestId('home-resume')).toBeOnTheScreen();
  });

  test('answers after Try again: the play since then stands', async () => {
    await renderSlow();
    await activate('recover', 'home-resume', 'minus-0');
    await pass(7000);
    expect(lives()[0]).toBe('34');
  });
});

test.each([
  [
    '"amount":3',
    /^1 event from before the last Reset .* totals are right/,
    '35',
  ],
  ['"amount":-5', /^1 event couldn’t be read, so the totals may be off/, '40'],
])(
  'Home names the damage to %s, and offers the rest',
  async (spoiled, words, total) => {
    const gameStorage = await diskOfGame();
    const {data} = gameStorage;
    data[pageKey(key, 0)] = data[pageKey(key, 0)].replace(
      spoiled,
      '"amount":{}',
    );
    await renderApp({gameStorage});
    expect(screen.getByText(words)).toBeOnTheScreen();
    await activate('home-history', 'history-tab-past', 'past-game');
    expect(screen.getByText(words)).toBeOnTheScreen();
    await goBack();
    await goBack();
    await activate('home-resume');
    expect(lives()[0]).toBe(total);
  },
);

test.each([
  ['{', /damaged. It has been kept/],
  ['{"version":3}', /newer version of Tallyward/],
])(
  'the notice of a last game stored as %s goes when it is deleted',
  async (text, words) => {
    const gameStorage = await diskOfGame();
    gameStorage.data[key] = text;
    await renderApp({gameStorage});
    expect(screen.getByText(words)).toBeOnTheScreen();
    await activate('home-history', 'past-game', 'delete-game', 'confirm-yes');
    await goBack();
    expect(screen.getByTestId('home-new-game')).toBeOnTheScreen();
    expect(screen.queryByText(/your last game/)).toBeNull();
    expect((await relaunch(gameStorage.data)).flaw()).toBeUndefined();
  },
);

test('the notices of unreadable settings and group each go when that is saved again', async () => {
  await renderApp({gameStorage: memoryStorage({settings: '{', group: '{'})});
  const notices = () =>
    screen.queryAllByText(/^Couldn’t read/).map(({props}) => props.children);
  expect(notices()).toHaveLength(2);
  await activate('home-settings', 'settings-haptics');
  await goBack();
  expect(notices()).toEqual(['Couldn’t read your group']);
  await activate('home-new-game', 'setup-start', 'table-menu', 'menu-home');
  expect(notices()).toEqual([]);
});
