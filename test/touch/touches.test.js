import {createTouches} from '../../src/touch/touches';

jest.useFakeTimers();

const HERE = {x: 100, y: 100};

/** A control that counts its presses. One that `closes` retires in a microtask, as React would have it. */
const button = (touches, {closes} = {}) => {
  const control = {presses: 0};
  const onLift = () => {
    control.presses++;
    if (closes) {
      queueMicrotask(() => touches.retire(control));
    }
  };
  control.tap = (point = HERE) =>
    touches.press(point, [control], () => ({onLift})).lift();
  touches.runs.reveal(control);
  return control;
};

test.each([
  [true, 1],
  [false, 3],
])(
  'three taps that arrive before any is drawn, where the first closes: %s, act %d times',
  async (closes, presses) => {
    const control = button(createTouches(), {closes});
    control.tap();
    control.tap();
    control.tap();
    await jest.runAllTimersAsync();
    expect(control.presses).toBe(presses);
  },
);

test('a slow drawing does not turn a double tap into two taps', async () => {
  const touches = createTouches();
  const [key, beneath] = [button(touches, {closes: true}), button(touches)];
  key.tap();
  jest.runAllTicks();
  const now = jest.spyOn(performance, 'now').mockReturnValue(1e9);
  beneath.tap();
  now.mockRestore();
  await jest.runAllTimersAsync();
  expect([key.presses, beneath.presses]).toEqual([1, 0]);
});

test('a run does not press what appears under it, until it pauses', async () => {
  const touches = createTouches();
  touches.runs.land(HERE);
  const control = button(touches);
  const presses = [];
  for (const ms of [350, 350, 351, 50]) {
    await jest.advanceTimersByTimeAsync(ms);
    control.tap();
    presses.push(control.presses);
  }
  expect(presses).toEqual([0, 0, 1, 2]);
});
