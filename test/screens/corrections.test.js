import {screen} from '@testing-library/react-native';
import {
  activate,
  goBack,
  lives,
  resumeAfter,
  texts,
} from '../support/renderApp';
import {add, cell, life} from '../support/sampleGames';

const rows = () => screen.getAllByTestId('history-event');
const correctableRows = () => screen.queryAllByHintText('Corrects this');

const openHistory = async (...moves) => {
  await resumeAfter(...moves);
  await activate('table-menu', 'menu-history');
};

const table = () => [lives().map(Number), texts(/^taken-0-/).map(Number)];

describe('the first of a hit of 7, a loss of 1 and a hit of 5', () => {
  beforeEach(() =>
    openHistory(add(cell(1, 2), 7), add(life(1), -1), add(cell(1, 2), 5)),
  );

  test.each([
    [['event-remove'], [34, 40, 40, 40], [5, 0, 0]],
    [['event-source-2-0'], [27, 40, 40, 40], [5, 7, 0]],
    [['event-player-3'], [34, 40, 40, 33], [5, 0, 0]],
    [
      ['event-amount', 'amount-2'],
      [32, 40, 40, 40],
      [7, 0, 0],
    ],
    [
      ['event-amount', 'amount-other', 'key-3', 'key-0', 'key-ok'],
      [4, 40, 40, 40],
      [35, 0, 0],
    ],
    [
      ['event-amount', 'hit-lifelink', 'amount-same'],
      [27, 47, 40, 40],
      [12, 0, 0],
    ],
    [
      ['event-amount', 'hit-infect', 'amount-3'],
      [34, 40, 40, 40],
      [8, 0, 0],
    ],
  ])(
    'after %j gives %j and %j, for one Undo and Redo',
    async (controls, ...corrected) => {
      await activate(rows().at(-1), ...controls);
      expect(screen.getByText(/^Correction/)).toBeOnTheScreen();
      await goBack();
      expect(table()).toEqual(corrected);
      await activate('table-undo');
      expect(table()).toEqual([
        [27, 40, 40, 40],
        [12, 0, 0],
      ]);
      await activate('table-redo');
      expect(table()).toEqual(corrected);
    },
  );

  test('can be removed and restored, and later rows show the life that follows', async () => {
    expect(rows().at(-3)).toHaveTextContent(/Life 32 → 27/);
    await activate(rows().at(-1), 'event-remove');
    expect(rows().at(-1)).toHaveTextContent(/Removed/);
    expect(rows().at(-3)).toHaveTextContent(/Life 39 → 34/);
    await activate(rows().at(-1), 'event-restore');
    expect(rows().at(-3)).toHaveTextContent(/Life 32 → 27/);
  });

  test('logs nothing when it is left as it was', async () => {
    for (const controls of [
      ['confirm-no'],
      ['event-source-1-0'],
      ['event-player-0'],
      ['event-amount', 'amount-7'],
      ['event-amount', 'hit-infect', 'hit-infect', 'amount-same'],
      ['event-amount', 'hit-infect', 'sheet-close'],
    ]) {
      await activate(rows().at(-1), ...controls);
      expect(rows()).toHaveLength(3);
    }
  });

  test('gains lifelink without giving it to the commander', async () => {
    await activate(
      rows().at(-1),
      'event-amount',
      'hit-lifelink',
      'amount-same',
    );
    await goBack();
    await activate('tile-0-1-0', 'pad-0-1');
    expect(lives()).toEqual(['26', '47', '40', '40']);
  });
});

test.each([
  ['event-gain', '42'],
  ['event-set', '2'],
])('a loss of 5, before one of 3, becomes %s', async (direction, total) => {
  await openHistory(add(life(1), -5), add(life(1), -3));
  await activate(rows().at(-1), 'event-amount', direction, 'amount-same');
  await goBack();
  expect(lives()[0]).toBe(total);
});

test('a corrected hit brings back the player that it had put out', async () => {
  await openHistory(add(cell(1, 2), 12), add(cell(1, 2), 9));
  await activate(rows().at(-1), 'event-source-3-0');
  await goBack();
  expect(texts(/^out-/)).toEqual([]);
});

test('dice, a Reset, what came before it and what is undone cannot be corrected', async () => {
  await openHistory(
    add(life(1), -5),
    {type: 'reset'},
    {type: 'dice', diceSides: 6, diceResults: [4]},
    add(life(2), -2),
    add(life(3), -3),
    {type: 'undo'},
  );
  expect(rows()).toHaveLength(5);
  expect(correctableRows()).toHaveLength(1);
  expect(correctableRows()[0]).toHaveTextContent(/40 → 38/);
});

test('a finished game cannot be corrected', async () => {
  await resumeAfter(add(life(1), -5));
  await activate(
    'table-menu',
    'menu-end',
    'end-draw',
    'result-home',
    'home-history',
    'past-game',
  );
  expect(rows()).toHaveLength(1);
  expect(correctableRows()).toHaveLength(0);
});
