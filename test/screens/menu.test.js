import {fireEvent, screen} from '@testing-library/react-native';
import {memoryStorage} from '../support/memoryStorage';
import {
  activate,
  goBack,
  lives,
  resume,
  resumeAfter,
  startGame,
  texts,
} from '../support/renderApp';
import {add, cell, life, playAll, sampleSetup} from '../support/sampleGames';

const END_IN_A_DRAW = ['table-menu', 'menu-end', 'end-draw'];

test('each look-up opens from the menu, and Back returns to the Table', async () => {
  await resumeAfter(add(life(1), -5));
  for (const [item, title] of [
    ['search', 'Card search'],
    ['scan', 'Scan'],
    ['rulebook', 'Rulebook'],
  ]) {
    await activate('table-menu', `menu-${item}`);
    expect(
      screen.UNSAFE_getAllByType('RNSScreenStackHeaderConfig').at(-1).props
        .title,
    ).toBe(title);
    await goBack();
    await activate('minus-0');
  }
  expect(lives()[0]).toBe('32');
});

test.each([0, 1, 2, 3])(
  'First player marks seat %d as the dice’s source says, until play begins',
  async seat => {
    await startGame({randomBytes: count => new Uint8Array(count).fill(seat)});
    await activate('table-menu', 'menu-first');
    expect(screen.getByTestId(/^first-/).props.testID).toBe(`first-${seat}`);
    expect(screen.getByTestId('table-undo')).toBeDisabled();
    await activate('minus-1');
    expect(texts(/^first-/)).toEqual([]);
  },
);

test.each([
  [0, 1],
  [1, 3],
])(
  'First player passes over those who are out: byte %d marks seat %d',
  async (byte, seat) => {
    await resume(
      playAll(sampleSetup(), [add(life(1), -40), add(life(3), -40)]).game,
      {randomBytes: count => new Uint8Array(count).fill(byte)},
    );
    await activate('table-menu', 'menu-first');
    expect(screen.getByTestId(/^first-/).props.testID).toBe(`first-${seat}`);
  },
);

test('the result and the past game show the finishing order, and whose commander did it', async () => {
  await resumeAfter(add(life(1), -30), add(life(4), -35), add(cell(2, 3), 21));
  await activate('open-sheet-2', 'action-each', 'amount-10', 'declare-result');
  const standings = () => texts('standing', {includeHiddenElements: false});
  const order = [
    /^1st.*Player 340$/,
    /^2nd.*Player 1Out: no life left0$/,
    /^2nd.*Player 4Out: no life left.5$/,
    /^4th.*Player 2Out: damage from Player 3’s commander19$/,
  ].map(row => expect.stringMatching(row));
  expect(standings()).toEqual(order);
  await activate('result-home', 'home-history', 'past-game');
  expect(standings()).toEqual(order);
});

test('Change players opens New game with that game’s format and life', async () => {
  await resume(
    playAll(sampleSetup(4, {format: 'custom', startingLife: 55}), []).game,
  );
  await activate(...END_IN_A_DRAW, 'result-change-players');
  expect(screen.getByTestId('setup-format-custom')).toBeChecked();
  await activate('setup-start');
  expect(lives()).toEqual(Array(4).fill('55'));
});

test('the result does not hide "Not saved"', async () => {
  const setMany = jest.fn().mockRejectedValue(new Error('full'));
  await startGame({gameStorage: {...memoryStorage(), setMany}});
  await activate(...END_IN_A_DRAW);
  expect(screen.getByText('Not saved')).toBeVisible();
});

test('hundreds of accents on a letter do not reach the Table or History', async () => {
  await resumeAfter(add(life(1), -5));
  await activate('open-sheet-0', 'sheet-tab-player');
  fireEvent.changeText(
    screen.getByTestId('player-name'),
    `Max${'\u0301'.repeat(300)}`,
  );
  await activate('sheet-close');
  expect(texts('name-0')).toEqual(['Max\u0301\u0301']);
  await activate('table-menu', 'menu-history');
  expect(texts('history-event')[0]).toMatch(/Max\u0301{2}\d/);
});
