import {screen} from '@testing-library/react-native';
import {
  activate,
  lives,
  resumeAfter,
  startGame,
  texts,
} from '../support/renderApp';
import {add, cell, counter, life} from '../support/sampleGames';

const FULL_PAD = ['tile-0-1-0', 'pad-0-more'];

const amountsLabelled = label =>
  screen
    .queryAllByLabelText(label)
    .map(({props}) => parseInt(props['aria-label'], 10));
const leastLethal = () => amountsLabelled(/^\d.*, lethal$/)[0];
const poison = () => Number(texts('counter-0-poison'));

describe('a hit of 6', () => {
  test.each([
    [[], ['34', '40'], 0],
    [['hit-lifelink'], ['34', '46'], 0],
    [['hit-infect'], ['40', '40'], 6],
    [['hit-toxic-plus', 'hit-toxic-plus'], ['34', '40'], 2],
    [['hit-no-life'], ['40', '40'], 0],
    [['hit-no-life', 'hit-lifelink'], ['40', '46'], 0],
    [['hit-infect', 'hit-toxic-plus', 'hit-lifelink'], ['40', '46'], 7],
  ])(
    'with %j leaves %j and %d poison, for one Undo',
    async (options, totals, poisoned) => {
      await startGame();
      await activate(...FULL_PAD, ...options, 'amount-6');
      const read = () => [
        lives().slice(0, 2),
        poison(),
        ...texts('taken-0-1-0'),
      ];
      expect(read()).toEqual([totals, poisoned, '6']);
      await activate('table-undo');
      expect(read()).toEqual([['40', '40'], 0, '0']);
      expect(screen.getByTestId('table-undo')).toBeDisabled();
    },
  );
});

test('a pad says who hits whom, how far lethal is, and what the hit will do', async () => {
  await resumeAfter(add(cell(1, 2), 13));
  await activate('tile-0-1-0');
  expect(
    screen.getByLabelText('Player 2’s commander hits Player 1'),
  ).toBeOnTheScreen();
  expect(texts('pad-0-subtitle')).toEqual(['8 to lethal · costs life']);
  expect(leastLethal()).toBe(8);
});

test('a pad marks that commander’s last hit on anyone, and a stepper does not move the mark', async () => {
  await resumeAfter(add(cell(3, 2), 7), add(cell(1, 3), 2));
  await activate(
    'open-sheet-0',
    'damage-1-0-plus',
    'sheet-close',
    'tile-0-1-0',
  );
  expect(amountsLabelled(/as before/)).toEqual([7]);
});

test('an open pad’s lethal marks follow what other players do', async () => {
  await startGame();
  await activate('tile-0-1-0', 'open-sheet-1', 'action-drain', 'amount-21');
  expect(leastLethal()).toBe(19);
});

test('lethal marks take a hit’s options into account', async () => {
  await resumeAfter(add(life(1), -36), add(counter(1, 'poison'), 2));
  await activate(...FULL_PAD);
  const marks = [leastLethal()];
  for (const option of ['hit-no-life', 'hit-infect', 'hit-toxic-plus']) {
    await activate(option);
    marks.push(leastLethal());
  }
  expect(marks).toEqual([4, 21, 8, 7]);
});

test('keywords stay with their commander until a Reset, and "No life loss" lasts one hit', async () => {
  await startGame();
  await activate(...FULL_PAD, 'hit-lifelink', 'hit-no-life', 'amount-3');
  await activate('tile-2-1-0', 'tile-3-0-0');
  expect(texts(/^pad-\d-subtitle$/)).toEqual([
    '21 to lethal · costs life · lifelink',
    '21 to lethal · costs life',
  ]);
  await activate('pad-2-5', 'pad-3-2', 'open-sheet-0', 'damage-1-0-plus');
  expect(screen.getByText('17 to lethal · lifelink')).toBeOnTheScreen();
  expect(lives()).toEqual(['39', '49', '35', '38']);
  await activate(
    'table-menu',
    'menu-reset',
    'confirm-yes',
    'tile-0-1-0',
    'pad-0-4',
  );
  expect(lives()).toEqual(['36', '40', '40', '40']);
});

test('lifelink can go to another controller, for one hit', async () => {
  await startGame();
  await activate(
    ...FULL_PAD,
    'hit-lifelink',
    'hit-controller',
    'hit-controller-2',
    'amount-6',
  );
  await activate('tile-0-1-0', 'pad-0-1');
  expect(lives()).toEqual(['33', '41', '46', '40']);
});

test('one’s own commander with lifelink takes no amount until its controller is named', async () => {
  await resumeAfter(add(cell(1, 1), 1));
  await activate('tile-0-0-0', 'pad-0-more', 'hit-lifelink');
  expect(screen.queryByTestId('amount-4')).toBeNull();
  await activate('hit-controller-3', 'amount-4');
  await activate('tile-0-0-0', 'hit-controller-2', 'amount-2');
  expect(lives()).toEqual(['33', '40', '42', '44']);
});

test('for a drain, the keypad shows the result of the opponent with the least life', async () => {
  await resumeAfter(add(life(1), -35), add(life(3), -10));
  await activate(
    'open-sheet-0',
    'action-drain',
    'amount-other',
    'key-2',
    'key-5',
  );
  expect(texts('key-result')).toEqual(['30 → 5']);
});

describe('at 35, 40, 12 and 0 life', () => {
  beforeEach(() =>
    resumeAfter(add(life(1), -5), add(life(3), -28), add(life(4), -40)),
  );

  test.each([
    [
      ['action-lose', 'amount-3'],
      [32, 40, 12, 0],
    ],
    [
      ['action-gain', 'amount-3'],
      [38, 40, 12, 0],
    ],
    [
      ['action-set', 'amount-3'],
      [3, 40, 12, 0],
    ],
    [
      ['action-set', 'amount-other', 'key-0', 'key-ok'],
      [0, 40, 12, 0],
    ],
    [
      ['action-set', 'set-double'],
      [70, 40, 12, 0],
    ],
    [
      ['action-set', 'set-halve'],
      [17, 40, 12, 0],
    ],
    [
      ['action-set', 'set-swap', 'set-swap-2'],
      [12, 40, 35, 0],
    ],
    [
      ['action-each', 'amount-3'],
      [35, 37, 9, 0],
    ],
    [
      ['action-each', 'each-include-me', 'amount-3'],
      [32, 37, 9, 0],
    ],
    [
      ['action-drain', 'amount-3'],
      [41, 37, 9, 0],
    ],
    [
      ['action-drain', 'drain-thatMuch', 'amount-3'],
      [38, 37, 9, 0],
    ],
  ])('%j gives %j, for one Undo', async (controls, totals) => {
    await activate('open-sheet-0', ...controls);
    expect(lives().map(Number)).toEqual(totals);
    expect(screen.queryByTestId('sheet')).toBeNull();
    await activate('table-undo');
    expect(lives().map(Number)).toEqual([35, 40, 12, 0]);
  });

  test('every pad marks the amounts that put someone out', async () => {
    const marks = [];
    for (const [seat, action] of [
      [2, 'lose'],
      [2, 'gain'],
      [2, 'each'],
      [0, 'each'],
      [0, 'drain'],
    ]) {
      await activate(`open-sheet-${seat}`, `action-${action}`);
      marks.push(leastLethal());
      await activate('sheet-close');
    }
    await activate('lose-2');
    expect([...marks, leastLethal()]).toEqual([
      12,
      undefined,
      undefined,
      12,
      12,
      12,
    ]);
  });

  test('the keypad shows the amount with its result', async () => {
    await activate('lose-0', 'pad-0-more', 'amount-other');
    expect(screen.getByTestId('key-ok')).toBeDisabled();
    await activate('key-1', 'key-8');
    expect(texts(/^key-(display|result)$/)).toEqual(['18', '35 → 17']);
  });
});
