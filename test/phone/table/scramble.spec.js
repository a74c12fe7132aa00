import fc from 'fast-check';
import {midGame} from '../../support/busyTables';
import {isSpoken} from '../harness/views';
import {WINDOWS} from '../harness/windows';
import {isButton} from './parts';
import {expect, expectLives, middle, seatsOf, seed, test} from './support';

const LEAVES_THE_TABLE =
  /^(menu-(dice|history|search|scan|rulebook|home)|result-(home|change-players)|choose-artwork)$/;
const CLOSES = /^(result-back|confirm-no|sheet-close|pad-\d-close)$/;

/** Where a finger might land: on the middle of any control in the window. */
const targets = phone => {
  const {width, height} = phone.system.fabric.window;
  return phone
    .all(/./)
    .filter(
      view =>
        isButton(view) &&
        isSpoken(view) &&
        !LEAVES_THE_TABLE.test(view.props.testID),
    )
    .map(view => middle(phone.box(view)))
    .filter(({x, y}) => Math.min(x, y, width - x, height - y) > 0);
};

const MOVE = fc.record({
  hand: fc.nat(3),
  target: fc.nat(9999),
  cancelled: fc.nat(9).map(roll => roll === 0),
  ms: fc.constantFrom(0, 0, 20, 100, 400),
});

for (const [size, players, layout] of [
  ['usual', 4, 'sides'],
  ['usual', 6, 'around'],
  ['small', 3, 'facing'],
]) {
  test.describe(size, () => {
    test.use({window: WINDOWS[size]});

    test(`four hands at random leave nothing running and nothing dead among ${players}`, async ({
      phone,
    }) => {
      await seed(phone, midGame(players, layout));
      await phone.tap('home-resume');
      const fingers = new Map();
      const moves = fc.sample(fc.noBias(MOVE), {seed: players, numRuns: 300});
      for (const {hand, target, cancelled, ms} of moves) {
        const finger = fingers.get(hand);
        if (fingers.delete(hand)) {
          await (cancelled ? phone.cancel(finger) : phone.up(finger));
        } else {
          const points = targets(phone);
          fingers.set(hand, await phone.down(points[target % points.length]));
        }
        await phone.wait(ms);
      }
      await phone.up(...fingers.values());
      await phone.wait();
      const stored = structuredClone(phone.launch.storage);
      await phone.wait(10_000);
      expect(phone.launch.storage).toEqual(stored);

      while (phone.has(CLOSES)) {
        const closer = phone.all(CLOSES).findLast(isSpoken);
        await phone.tap(closer);
        expect(phone.has(closer)).toBe(false);
      }
      await phone.tap('table-menu', 'menu-reset', 'confirm-yes');
      await phone.tap(...seatsOf(players).map(seat => `plus-${seat}`));
      expectLives(phone, ...Array(players).fill(41));
    });
  });
}
