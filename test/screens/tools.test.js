import {screen} from '@testing-library/react-native';
import {activate, goBack, renderApp, startGame} from '../support/renderApp';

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
