import {fireEvent, screen} from '@testing-library/react-native';
import {gameKey} from '../../src/services/gameArchive';
import {memoryStorage} from '../support/memoryStorage';
import {activate, goBack, renderApp, startGame} from '../support/renderApp';
import {longGame, storedGames} from '../support/sampleGames';

const drawn = serial =>
  longGame(2, serial, {kind: 'finish', outcome: {result: 'draw'}});

test('dice go up to ten, and outside a game nothing is stored', async () => {
  const {gameStorage} = await renderApp({
    randomBytes: count => new Uint8Array(count).fill(2),
  });
  await activate(
    'home-dice',
    'dice-count-minus',
    ...Array(11).fill('dice-count-plus'),
    'dice-roll',
  );
  expect(screen.getAllByTestId('dice-result')).toHaveLength(10);
  expect(screen.getByTestId('dice-sum')).toHaveTextContent('30');
  expect(gameStorage.data).toEqual({});
});

test('of 1,000 past games only the first page is read', async () => {
  const disk = memoryStorage(
    await storedGames([...Array(1000).keys()].map(drawn)),
  );
  const getMany = jest.fn(disk.getMany);
  await renderApp({gameStorage: {...disk, getMany}});
  await activate('home-history');
  expect(screen.getAllByTestId('past-game')).toHaveLength(10);
  expect(getMany.mock.calls.flat(2).length).toBeLessThan(40);
});

test('a damaged past game is listed beside the others, and a screen reader can delete one', async () => {
  const gameStorage = memoryStorage({
    ...(await storedGames([drawn(1), drawn(2)])),
    [gameKey(drawn(1))]: '{',
  });
  await renderApp({gameStorage});
  await activate('home-history', 'past-game');
  expect(screen.getAllByTestId('history-event')).toHaveLength(2);
  await goBack();
  fireEvent(screen.getAllByTestId('past-game')[0], 'accessibilityAction', {
    nativeEvent: {actionName: 'delete'},
  });
  await activate('confirm-yes');
  expect(screen.getByTestId('past-game')).toHaveTextContent(/can’t be opened/);
  expect(
    Object.keys(gameStorage.data).filter(key => key.includes('sample-2')),
  ).toEqual([]);
});

test('haptics and keep-awake stop as soon as they are switched off', async () => {
  const {hapticTick, setKeepAwake} = await startGame();
  await activate(
    'minus-0',
    'table-menu',
    'menu-home',
    'home-settings',
    'settings-haptics',
    'settings-keep-awake',
  );
  await goBack();
  await activate('home-resume', 'minus-0');
  expect(hapticTick).toHaveBeenCalledTimes(1);
  expect(setKeepAwake.mock.calls).toEqual([[true], [false]]);
});
