import {parseStartingLife} from '../../src/game/setup';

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
