import {fireEvent, screen} from '@testing-library/react-native';
import {
  activate,
  goBack,
  lives,
  renderApp,
  startGame,
} from '../support/renderApp';

const type = (id, text) => fireEvent.changeText(screen.getByTestId(id), text);
const life = () => screen.getByTestId('setup-life').props.value;
const names = () =>
  screen.getAllByTestId(/^setup-name-/).map(field => field.props.value);
const concede = seat => [
  `open-sheet-${seat}`,
  'sheet-tab-player',
  'concede',
  'sheet-close',
];
const TO_HOME = ['table-menu', 'menu-home'];
const CHANGE_PLAYERS = [
  'table-menu',
  'menu-end',
  'end-draw',
  'result-change-players',
];

const openSetup = async () => {
  await renderApp();
  await activate('home-new-game');
};

test('a typed starting life survives tapping Custom', async () => {
  await openSetup();
  await activate('setup-format-custom');
  expect(life()).toBe('30');
  await activate('setup-format-commander');
  type('setup-life', '55');
  await activate('setup-format-custom', 'setup-format-custom');
  expect(life()).toBe('55');
  await activate('setup-format-modern');
  expect(life()).toBe('20');
  await activate('setup-format-custom', 'setup-start');
  expect(lives()).toEqual(['55', '55', '55', '55']);
});

test('a swap can be cancelled, and is dropped when the number of players changes', async () => {
  await openSetup();
  type('setup-name-0', 'Sam');
  await activate(
    'setup-swap-0',
    'setup-swap-0',
    'setup-swap-3',
    'setup-players-3',
  );
  expect(screen.getAllByText('Swap')).toHaveLength(3);
  await activate('setup-swap-0');
  await activate(screen.getByLabelText('Here: swap Sam with Player 3'));
  expect(names()).toEqual(['', '', 'Sam']);
  await activate('setup-players-1');
  expect(screen.queryByText('Swap')).toBeNull();
});

test('leaving New game half-way loses nothing', async () => {
  await openSetup();
  type('setup-name-0', 'Sam');
  await activate('setup-players-2', 'setup-swap-0', 'setup-swap-1');
  await goBack();
  await activate('home-new-game');
  expect(names()).toEqual(['', 'Sam']);
});

test('Change players opens with that game’s format, life and players', async () => {
  await openSetup();
  await activate(
    'setup-format-modern',
    'setup-players-2',
    'setup-layout-sides',
  );
  type('setup-life', '25');
  type('setup-name-1', 'Sam');
  await activate('setup-start', ...TO_HOME, 'home-new-game', 'setup-players-5');
  type('setup-name-1', 'Eve');
  await goBack();
  await activate('home-resume', ...CHANGE_PLAYERS);
  expect(screen.getByTestId('setup-format-modern')).toBeChecked();
  expect(screen.getByTestId('setup-layout-sides')).toBeChecked();
  expect(names()).toEqual(['', 'Sam']);
  expect(life()).toBe('25');
  await activate('setup-format-custom', 'setup-start');
  expect(lives()).toEqual(['25', '25']);
});

describe('starting while a game is going', () => {
  const ASK = [...TO_HOME, 'home-new-game', 'setup-start'];
  const pastGames = async () => {
    await activate(...TO_HOME, 'home-history', 'history-tab-past');
    return screen.queryAllByTestId('past-game');
  };

  test.each([
    ['No result', ['minus-0']],
    ['No result', ['minus-0', 'table-menu', 'menu-reset', 'confirm-yes']],
    ['Player 4 wins', [0, 1, 2].flatMap(concede)],
    ['Draw', [0, 1, 2, 3].flatMap(concede)],
  ])('says “%s” and records it', async (result, moves) => {
    await startGame();
    await activate(...moves, ...ASK);
    expect(
      screen.getByText(`record “${result}”`, {exact: false}),
    ).toBeOnTheScreen();
    await activate('confirm-yes');
    const filed = await pastGames();
    expect(filed).toHaveLength(1);
    expect(filed[0]).toHaveTextContent(result, {exact: false});
  });

  test.each([
    ['confirm-yes', []],
    ['confirm-yes', ['minus-0', 'table-undo']],
    ['confirm-discard', []],
  ])(
    '%s files no game in which nothing happened: %j',
    async (answer, moves) => {
      await startGame();
      await activate(...moves, ...ASK);
      expect(screen.getByText(/^Nothing has happened/)).toBeOnTheScreen();
      await activate(answer);
      expect(await pastGames()).toHaveLength(0);
      expect(screen.getByText(/^No past games/)).toBeOnTheScreen();
    },
  );
});
