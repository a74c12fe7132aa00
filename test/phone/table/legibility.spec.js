import {fullestGame, midGame, namesIn} from '../../support/busyTables';
import {holds, legibilityFaults} from '../../support/legibility';
import {partsOf} from './parts';
import {
  SEATINGS,
  expect,
  idsOf,
  inEveryWindow,
  middle,
  seatsOf,
  seed,
  sitDown,
  test,
} from './support';

/**
 * Resumes a game, and gives a function that taps controls, those in brackets only if they are there.
 * It gathers the faults that show after each tap.
 */
const inspector = async (phone, faults, game) => {
  const inspect = async (...controls) => {
    for (const control of controls) {
      if (Array.isArray(control) && !phone.has(control[0])) {
        continue;
      }
      await phone.tap(...[control].flat());
      const parts = partsOf(phone.system.fabric.root);
      for (const fault of legibilityFaults(parts, namesIn(game))) {
        faults[fault] ??= `after ${control}`;
      }
    }
  };
  await seed(phone, game);
  await inspect('home-resume');
  return inspect;
};

const seatsOfEachShape = (phone, players) =>
  new Map(
    seatsOf(players).map(seat => {
      const {width, height} = phone.find(`panel-${seat}`).frame;
      return [`${Math.round(width)}×${Math.round(height)}`, seat];
    }),
  ).values();

const visitSeat = async (phone, inspect, seat) => {
  const [largest, next] = partsOf(phone.find(`panel-${seat}`))
    .filter(({text}) => /\w/.test(text ?? ''))
    .sort((a, b) => b.fontSize - a.fontSize);
  expect(largest.id).toBe(`life-${seat}`);
  expect(largest.fontSize / next.fontSize).toBeGreaterThan(2);
  await inspect([new RegExp(`^tile-${seat}-`)], [/-commander-1$/], [/-close$/]);
  await inspect([`lose-${seat}`], [/-close$/]);
  await inspect(`open-sheet-${seat}`, 'sheet-tab-player', 'sheet-tab-game');
  await inspect(/^damage-.*-enter$/, 'amount-other', 'key-9');
  for (const part of ['key-display', 'key-result', 'key-ok']) {
    expect(holds(phone.box('sheet-body'), phone.box(part)), part).toBe(true);
  }
  await inspect('key-ok', 'table-undo');
};

const visitTheRest = async inspect => {
  await inspect('open-sheet-0', 'action-each', 'amount-back', 'action-set');
  await inspect('set-swap', 'sheet-close', 'open-sheet-0', 'action-drain');
  await inspect('amount-other', 'key-2', 'key-5', 'key-0', 'key-ok');
  await inspect('open-sheet-0', 'action-gain', 'amount-other');
  await inspect(...Array(9).fill('key-8'), 'key-ok');
  await inspect(
    'table-menu',
    'menu-first',
    'table-menu',
    'menu-reset',
    'confirm-no',
  );
  await inspect('table-menu', 'menu-end', 'end-winner-3', 'result-back');
};

// Both platforms lay the Table out alike.
const ONCE = {tag: '@ios'};

inEveryWindow(() => {
  for (const [players, layout] of SEATINGS) {
    test(
      `every seat of ${players}, ${layout}, can read and press all that it opens`,
      ONCE,
      async ({phone}) => {
        const faults = {};
        let inspect = await inspector(phone, faults, midGame(players, layout));
        for (const seat of seatsOfEachShape(phone, players)) {
          await visitSeat(phone, inspect, seat);
        }
        inspect = await inspector(phone, faults, fullestGame(players, layout));
        await inspect('minus-0', `open-sheet-${players - 1}`);
        expect(faults).toEqual({});
      },
    );
  }

  test(
    'the life actions, the menu and the result can be read and pressed',
    ONCE,
    async ({phone}) => {
      const faults = {};
      await visitTheRest(await inspector(phone, faults, midGame(6, 'sides')));
      expect(faults).toEqual({});
    },
  );

  test(
    'no tile or button of a panel moves, whatever happens in the game',
    ONCE,
    async ({phone}) => {
      for (const [players, layout] of SEATINGS) {
        await seed(phone, fullestGame(players, layout));
        await phone.tap(
          'home-resume',
          'table-menu',
          'menu-reset',
          'confirm-yes',
        );
        const controls = idsOf(phone, /^(tile|lose|open-sheet|plus|minus)-/);
        const places = () => controls.map(id => [id, phone.box(id)]);
        const atFirst = places();
        await phone.tap('table-undo');
        expect(phone.text('life-0')).toBe('9999+');
        expect(places()).toEqual(atFirst);
      }
    },
  );
});

test('two players’ totals stand in the middle of their panels', async ({
  phone,
}) => {
  for (const format of ['commander', 'standard']) {
    await sitDown(phone, 2, {format});
    for (const seat of [0, 1]) {
      const [total, panel] = ['life', 'panel'].map(part =>
        middle(phone.box(`${part}-${seat}`)),
      );
      expect(Math.hypot(total.x - panel.x, total.y - panel.y)).toBeLessThan(4);
    }
  }
});
