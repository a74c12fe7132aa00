import {startHold} from '../../src/touch/hold';

jest.useFakeTimers();

const hold = (kind, most = Infinity) => {
  const count = {total: 0};
  const step = size => count.total < most && !!(count.total += size);
  return Object.assign(
    count,
    startHold(kind, step, size => (count.total -= size)),
  );
};

test.each([
  ['half', 299, 1],
  ['half', 300, 2],
  ['half', 1000, 6],
  ['half', 1050, 16],
  ['half', 1200, 26],
  ['stepper', 1200, 8],
])('a %s pressed for %d ms totals %d', (kind, ms, expected) => {
  const press = hold(kind);
  jest.advanceTimersByTime(ms);
  press.stop();
  jest.advanceTimersByTime(1000);
  expect(press.total).toBe(expected);
});

test.each([
  ['half', 299, Infinity, 0],
  ['half', 300, Infinity, 2],
  ['stepper', 2000, Infinity, 0],
  ['stepper', 2000, 3, 0],
])(
  'a %s taken after %d ms, with room for %d, leaves %d',
  (kind, ms, most, left) => {
    const press = hold(kind, most);
    jest.advanceTimersByTime(ms);
    press.stop();
    press.takeBack();
    expect(press.total).toBe(left);
  },
);

test('ticks missed during a stall are not replayed', () => {
  const press = hold('half');
  const late = performance.now() + 820;
  const now = jest.spyOn(performance, 'now').mockReturnValue(late);
  jest.advanceTimersByTime(300 + 79);
  expect(press.total).toBe(2);
  jest.advanceTimersByTime(1);
  expect(press.total).toBe(3);
  now.mockRestore();
  press.stop();
});
