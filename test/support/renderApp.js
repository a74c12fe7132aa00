import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {AppState} from 'react-native';
import App from '../../App';
import {createStores} from '../../src/state/stores';
import {fakeDevice} from './fakeDevice';
import {memoryStorage} from './memoryStorage';
import {playAll, sampleSetup, storedGames} from './sampleGames';

const METRICS = {
  frame: {x: 0, y: 0, width: 390, height: 844},
  insets: {top: 47, right: 0, bottom: 34, left: 0},
};

export const pass = ms => act(() => jest.advanceTimersByTimeAsync(ms));

/** Renders the whole app as a phone would, on a fake clock. */
export const renderApp = async overrides => {
  jest.useFakeTimers();
  AppState.currentState = 'active';
  AppState.addEventListener.mockClear();
  const device = fakeDevice(overrides);
  const stores = createStores(device);
  stores.load();
  render(<App stores={stores} />);
  fireEvent(screen.UNSAFE_getByType('RNCSafeAreaProvider'), 'insetsChange', {
    nativeEvent: METRICS,
  });
  await pass(10);
  return device;
};

/** Works each control the way a screen reader does. */
export const activate = async (...targets) => {
  for (const target of targets) {
    const control =
      typeof target === 'string' ? screen.getAllByTestId(target)[0] : target;
    if (control.props.onAccessibilityTap) {
      fireEvent(control, 'accessibilityTap');
    } else {
      fireEvent.press(control);
    }
    // For the next screen's first frame, then its code, then its data.
    await pass(20);
    await pass(10);
    await pass(10);
  }
};

export const goBack = async () => {
  fireEvent(screen.UNSAFE_getAllByType('RNSScreen').at(-1), 'dismissed', {
    nativeEvent: {dismissCount: 1},
  });
  await pass(10);
};

export const setAppState = state =>
  act(async () => {
    AppState.currentState = state;
    AppState.addEventListener.mock.calls.forEach(([, listener]) =>
      listener(state),
    );
  });

export const startGame = async overrides => {
  const device = await renderApp(overrides);
  await activate('home-new-game', 'setup-start');
  return device;
};

export const resume = async (game, overrides) => {
  const gameStorage = memoryStorage(await storedGames([game]));
  const device = await renderApp({gameStorage, ...overrides});
  await activate('home-resume');
  return device;
};

/** Opens the Table of a four-player Commander game in which these moves were made. */
export const resumeAfter = (...moves) =>
  resume(playAll(sampleSetup(), moves).game);

const textOf = node =>
  typeof node === 'string' ? node : node.children.map(textOf).join('');

/** Also reads what a sheet or a dialog has dimmed. */
export const texts = (testID, options = {includeHiddenElements: true}) =>
  screen.queryAllByTestId(testID, options).map(textOf);

export const lives = () => texts(/^life-/);
