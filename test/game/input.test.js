import {capped} from '../../src/wording/terms';
import {cleanName, initialOf} from '../../src/game/names';
import {seatPlayer} from '../../src/game/players';
import {parseStartingLife} from '../../src/game/setup';

const FAMILY = '👩‍👩‍👧‍👦';

test.each([
  ['  Zoë \n', 'Zoë'],
  ['Zoe\u0308', 'Zoë'],
  ['O’Neil\u00a0 Jr', 'O’Neil Jr'],
  [' \t', 'Player 3'],
  ['x'.repeat(25), 'x'.repeat(20)],
  [FAMILY.repeat(21), FAMILY.repeat(20)],
  [`${'x'.repeat(19)}🇧🇷🇧🇷`, `${'x'.repeat(19)}🇧🇷`],
])('the name %j becomes %j', (typed, name) => {
  expect(cleanName(typed, 2)).toBe(name);
});

test.each([
  [
    ['', '', ''],
    ['P1', 'P2', 'P3'],
  ],
  [
    ['ann', 'Ada', 'Bo'],
    ['An', 'Ad', 'B'],
  ],
  [
    ['Sam', 'Sara', FAMILY],
    ['S1', 'S2', FAMILY],
  ],
  [
    ['P2', '', ''],
    ['P1', 'P2', 'P3'],
  ],
])('%j are told apart as %j', (names, initials) => {
  const players = names.map((name, seat) => seatPlayer({name}, seat));
  expect(players.map(player => initialOf(player, players))).toEqual(initials);
});

test('a starting life is a whole number from 1 to 999', () => {
  expect(['1', ' 40 ', '007', '４０', '999'].map(parseStartingLife)).toEqual([
    1, 40, 7, 40, 999,
  ]);
  expect(
    ['', '0', '1000', '-5', '2.5', '1e2', '0x10', 'ten'].filter(
      parseStartingLife,
    ),
  ).toEqual([]);
});

test('a panel caps its figure at 9999 either way', () => {
  expect([9999, 10003, -9999, -10000].map(capped)).toEqual([
    '9999',
    '9999+',
    '-9999',
    '-9999+',
  ]);
});
