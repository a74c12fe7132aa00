import {fireEvent, screen, within} from '@testing-library/react-native';
import {StyleSheet} from 'react-native';
import {PLAYER_COLORS} from '../../src/playerColors';
import {midGame} from '../support/busyTables';
import {
  activate,
  goBack,
  lives,
  renderApp,
  resume,
  resumeAfter,
  startGame,
  texts,
} from '../support/renderApp';
import {
  add,
  cell,
  counter,
  crowdedGame,
  playAll,
  sampleSetup,
} from '../support/sampleGames';

test('a sheet names who is hit, and the hit lands on them', async () => {
  await startGame();
  await activate('open-sheet-2');
  expect(
    screen.getByRole('heading', {name: 'Commander damage to Player 3'}),
  ).toBeOnTheScreen();
  await activate('damage-0-0-enter');
  expect(
    screen.getByRole('heading', {name: 'Player 1’s commander hits Player 3'}),
  ).toBeOnTheScreen();
  await activate('amount-5');
  expect(lives()).toEqual(['40', '40', '35', '40']);
  await activate('open-sheet-2', 'damage-0-0-enter');
  expect(screen.getAllByLabelText(/, lethal$/)).toHaveLength(6);
  await activate('amount-10');
  expect(
    screen.getByLabelText(
      /Player 3 has taken 15 from Player 1’s commander, danger/,
    ),
  ).toHaveTextContent(/15!/);
});

test('a player’s own commander is tucked away until opened or above 0', async () => {
  await startGame();
  expect(texts(/^taken-0-/)).toEqual(['0', '0', '0']);
  await activate('open-sheet-0');
  expect(screen.queryByTestId('damage-0-0-plus')).toBeNull();
  await activate(
    'own-commander',
    'damage-0-0-plus',
    'sheet-close',
    'open-sheet-0',
  );
  expect(texts(/^(taken-0-0-0|damage-0-0-value)$/)).toEqual(['1', '1']);
});

test('the own commander’s row stays once Redo has shown it', async () => {
  await resumeAfter(add(cell(1, 1), 1), {type: 'undo'});
  await activate('open-sheet-0', 'table-redo', 'damage-0-0-minus');
  expect(texts('damage-0-0-value')).toEqual(['0']);
});

test('a tile has its owner’s colour, and a bar that fills toward 21', async () => {
  await resumeAfter(add(cell(1, 2), 7));
  const tile = screen.getByTestId('tile-0-1-0');
  expect(within(tile).getByText('Player 2')).toHaveStyle({
    backgroundColor: PLAYER_COLORS[1].hex,
  });
  expect(
    tile
      .findAllByType('View')
      .map(({props}) => StyleSheet.flatten(props.style).width),
  ).toContainEqual(expect.stringMatching(/^33\.3+\d*%$/));
});

test('over artwork, a player’s name stands on their colour', async () => {
  await resume(midGame(4, 'sides'));
  expect(screen.getByTestId('credit-0')).toBeOnTheScreen();
  expect(screen.getByTestId('name-0')).toHaveStyle({
    backgroundColor: PLAYER_COLORS[0].hex,
  });
});

test('a row says how far lethal is, by damage or by life', async () => {
  await resumeAfter(add(cell(1, 2), 13), add(cell(1, 3), 12));
  await activate('open-sheet-0');
  expect(screen.getByTestId('sheet')).toHaveTextContent(
    /Player 28 to lethal.*Player 39 to lethal.*Player 415 to lethal/,
  );
});

test('a player near lethal by commander or poison has an amber edge', async () => {
  await resumeAfter(
    add(cell(1, 2), 14),
    add(cell(2, 1), 15),
    add(counter(3, 'poison'), 6),
    add(counter(4, 'poison'), 7),
  );
  expect(
    screen.getAllByTestId(/^danger-/).map(({props}) => props.testID),
  ).toEqual(['danger-1', 'danger-3']);
});

test('a player who is out has dimmed tiles elsewhere, and a sheet that says when and why', async () => {
  await resumeAfter(add(cell(2, 3), 21));
  expect(screen.getByTestId('tile-0-1-0')).toHaveStyle({
    opacity: expect.any(Number),
  });
  expect(screen.getByTestId('tile-0-2-0')).not.toHaveStyle({
    opacity: expect.any(Number),
  });
  await activate('open-sheet-1');
  expect(screen.getByTestId('sheet-subtitle')).toHaveTextContent(
    /Out at \d+:\d\d.*: commander damage/,
  );
});

test('names that start alike are told apart by letters', async () => {
  const setup = sampleSetup(6);
  const names = ['Samantha-Josephine', 'Sarah-Wilhelmina', 'Bartholomew-James'];
  names.forEach((name, index) => (setup.players[index + 1].name = name));
  await resume(playAll(setup, []).game);
  expect(texts(/^tile-0-[1-3]-/)).toEqual(['Sam0', 'Sar0', 'B0']);
});

test('a commander’s name stands on its tiles, its pad and its hits, until it is cleared', async () => {
  await startGame();
  const rename = async name => {
    await activate('open-sheet-1', 'sheet-tab-player');
    fireEvent.changeText(screen.getByTestId('commander-name-0'), name);
    await activate('sheet-close');
  };
  await rename(' Ember,  Left Hand of Dawn ');
  expect(texts(/^tile-\d-1-0$/)).toEqual(Array(3).fill('Ember0'));
  await activate('tile-0-1-0');
  expect(
    screen.getByLabelText('Ember, Left Hand of Dawn hits Player 1'),
  ).toBeOnTheScreen();
  await activate('pad-0-4', 'table-menu', 'menu-history');
  expect(
    screen.getByText(/0 → 4 from Ember, Left Hand of Dawn/),
  ).toBeOnTheScreen();
  await goBack();
  await rename(' ');
  expect(
    screen.getByLabelText(/taken 4 from Player 2’s commander/),
  ).toBeOnTheScreen();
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
    expect(screen.getByTestId('table-menu')).toBeOnTheScreen();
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
  await resume(crowdedGame(6, 'sides'));
  const labels = screen.getByTestId('panel-0').findAllByType('Text');
  expect(new Set(labels.map(text => text.props.allowFontScaling))).toEqual(
    new Set([false]),
  );
  const buttons = screen.getAllByRole('button');
  expect(
    buttons.filter(
      ({props}) =>
        props['aria-label'] &&
        (props.onAccessibilityAction || props['aria-disabled']),
    ),
  ).toHaveLength(buttons.length);
  expect(buttons.length).toBeGreaterThanOrEqual(6 * (2 + 5 + 1) + 3);
});
