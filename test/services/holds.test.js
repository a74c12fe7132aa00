import {nextHoldTick} from '../../src/game/hold';
import {createHolds} from '../../src/services/holds';

jest.useFakeTimers();

test.each([
  [299, 1],
  [300, 2],
  [1000, 6],
  [1050, 16],
  [1200, 26],
])('a press of %d ms totals %d', (ms, expected) => {
  const holds = createHolds();
  let total = 1;
  holds.start(size => (total += size));
  jest.advanceTimersByTime(ms);
  holds.endAll();
  jest.advanceTimersByTime(1000);
  expect(total).toBe(expected);
});

test('ticks missed during a stall are not replayed', () => {
  expect(nextHoldTick(820)).toEqual({at: 900, size: 1});
});
