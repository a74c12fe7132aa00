import {capped} from '../../src/wording/terms';

test('a panel caps its figure at 9999 either way', () => {
  expect([9999, 10002, -9999, -10000].map(capped)).toEqual([
    '9999',
    '9999+',
    '-9999',
    '-9999+',
  ]);
});
