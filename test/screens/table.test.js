import {fireEvent, screen} from '@testing-library/react-native';
import {StyleSheet} from 'react-native';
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
import {crowdedGame, longGame, storedGames} from '../support/sampleGames';

test('a sheet names who is hit, and the hit lands on them', async () => {
  await startGame();
  await activate('open-sheet-2');
  expect(
    screen.getByRole('heading', {name: 'Commander damage to Player 3'}),
  ).toBeOnTheScreen();
  await activate('damage-0-0-enter');
  expect(
    screen.getByText('Player 3 is hit by Player 1’s commander'),
  ).toBeOnTheScreen();
  await activate('amount-5');
  expect(lives()).toEqual(['40', '40', '35', '40']);
  await activate('open-sheet-2', 'damage-0-0-enter');
  expect(screen.getAllByLabelText(/, lethal$/)).toHaveLength(6);
  await activate('amount-10');
  expect(
    screen.getByLabelText('Damage from Player 1’s commander: 15, danger'),
  ).toHaveTextContent(/15!/);
});

test('a player’s own commander is tucked away until opened or above 0', async () => {
  await startGame();
  await activate('open-sheet-0');
  expect(screen.queryByTestId('damage-0-0-plus')).toBeNull();
  await activate(
    'own-commander',
    'damage-0-0-plus',
    'sheet-close',
    'open-sheet-0',
  );
  expect(screen.getByTestId('damage-0-0-value')).toHaveTextContent('1');
});

test('the partner switch says why it stays on', async () => {
  await startGame();
  const flip = ['open-sheet-1', 'sheet-tab-player', 'partner-switch'];
  await activate(
    ...flip,
    'sheet-close',
    'open-sheet-0',
    'damage-1-1-enter',
    'amount-3',
    ...flip,
  );
  expect(screen.getByTestId('partner-switch')).toBeChecked();
  expect(screen.getByText(/second commander has damage/)).toBeOnTheScreen();
});

test('storm clears, and a player who conceded can rejoin', async () => {
  await startGame();
  await activate('open-sheet-0', 'storm-plus', 'storm-plus', 'storm-clear');
  expect(screen.getByTestId('storm-value')).toHaveTextContent('0');
  await activate('sheet-tab-player', 'concede');
  await activate(screen.getByText('Rejoin'), 'sheet-close');
  expect(screen.queryByTestId('out-0')).toBeNull();
});

test('past 9999 the panel is capped, and the sheet and History are exact', async () => {
  await startGame();
  await activate(
    'open-sheet-0',
    'action-set',
    'amount-other',
    ...[...'10003'].map(digit => `key-${digit}`),
    'key-ok',
    'minus-0',
  );
  expect(lives()[0]).toBe('9999+');
  await activate('open-sheet-0');
  expect(screen.getByText('10002 life')).toBeOnTheScreen();
  await activate('sheet-close', 'table-menu', 'menu-history');
  expect(screen.getByText('10003 → 10002')).toBeOnTheScreen();
});

test('a tenth digit and a twenty-first letter are refused, and nothing is lost', async () => {
  await startGame();
  await activate('open-sheet-0', 'sheet-tab-player');
  const name = 'abcdefghijklmnopqrst';
  fireEvent.changeText(screen.getByTestId('player-name'), name);
  fireEvent.changeText(screen.getByTestId('player-name'), `X${name}`);
  expect(screen.getByTestId('player-name')).toHaveDisplayValue(name);
  expect(screen.getByText(/up to 20 characters/)).toBeOnTheScreen();
  await activate(
    'sheet-tab-game',
    'action-gain',
    'amount-other',
    ...Array(9).fill('key-9'),
    'key-1',
  );
  expect(screen.getByTestId('key-display')).toHaveTextContent('999999999');
  expect(screen.getByText('Up to 9 digits')).toBeOnTheScreen();
});

test('the screen is awake at each return to the Table, and not after the end', async () => {
  const {setKeepAwake} = await startGame();
  const trips = [
    () => activate('table-menu', 'menu-dice').then(goBack),
    () => activate('table-menu', 'menu-reset', 'confirm-yes'),
    () => activate('table-menu', 'menu-history').then(goBack),
    () => activate('open-sheet-0', 'sheet-close'),
  ];
  for (const trip of trips) {
    await trip();
    expect(lives()).toHaveLength(4);
    expect(setKeepAwake).toHaveBeenLastCalledWith(true);
  }
  await activate('table-menu', 'menu-end', 'end-none');
  expect(setKeepAwake).toHaveBeenLastCalledWith(false);
});

test('panels keep clear of the notch and the home bar', async () => {
  await renderApp();
  await activate('home-new-game', 'setup-players-2', 'setup-start');
  const [near, far] = screen
    .getAllByTestId(/^panel-/)
    .map(panel => StyleSheet.flatten(panel.props.style));
  expect([far.top, near.top + near.height]).toEqual([47, 844 - 34]);
});

test('the system’s text size scales nothing on a panel, and every control has a name', async () => {
  await renderApp({
    gameStorage: memoryStorage(await storedGames([crowdedGame(6, 'sides')])),
  });
  await activate('home-resume');
  const texts = screen.getByTestId('panel-0').findAllByType('Text');
  expect(new Set(texts.map(text => text.props.allowFontScaling))).toEqual(
    new Set([false]),
  );
  const buttons = screen.getAllByRole('button');
  expect(
    buttons.filter(
      ({props}) => props['aria-label'] && props.onAccessibilityAction,
    ),
  ).toHaveLength(21);
  expect(buttons).toHaveLength(21);
});

test('going to the background retries a failed save at once', async () => {
  const {gameStorage} = await startGame();
  jest.spyOn(gameStorage, 'setMany').mockRejectedValueOnce(new Error('busy'));
  await activate('minus-0');
  expect(screen.getByText('Not saved')).toBeOnTheScreen();
  await setAppState('background');
  expect(Object.values(gameStorage.data).join()).toContain('"after":39');
});

test('"Not saved" shows while writes fail', async () => {
  const setMany = jest.fn().mockRejectedValue(new Error('full'));
  await startGame({gameStorage: {...memoryStorage(), setMany}});
  await activate('minus-0');
  expect(lives()[0]).toBe('39');
  expect(screen.getByText('Not saved')).toBeOnTheScreen();
  setMany.mockResolvedValue();
  await pass(2000);
  expect(screen.queryByText('Not saved')).toBeNull();
});

test('a failed read is not taken for a fresh install', async () => {
  const disk = memoryStorage(await storedGames([longGame(3)]));
  const getMany = jest.fn().mockRejectedValue(new Error('locked'));
  await renderApp({gameStorage: {...disk, getMany}});
  expect(screen.queryByTestId('home-new-game')).toBeNull();
  getMany.mockImplementation(disk.getMany);
  await activate('recover', 'home-resume');
  expect(lives()).toEqual(['43', '43', '43', '40', '40', '40']);
});

test('Home says when the last game cannot be opened', async () => {
  await renderApp({gameStorage: memoryStorage({active: '{"version":2}'})});
  expect(screen.getByText(/newer version of Tallyward/)).toBeOnTheScreen();
});
