import {add, cell, sampleSetup} from '../../support/sampleGames';
import {WINDOWS} from '../harness/windows';
import {
  expect,
  expectLives,
  history,
  idsOf,
  middle,
  overlays,
  seatsOf,
  sitDown,
  test,
} from './support';

const withPartners = count => ({
  players: sampleSetup(count).players.map(one => ({...one, partner: true})),
});

for (const [size, players, most] of [
  ['usual', 2, 21],
  ['usual', 3, 21],
  ['usual', 4, 21],
  ['usual', 5, 10],
  ['usual', 6, 10],
  ['compact', 4, 10],
  ['tablet', 6, 21],
]) {
  test.describe(size, () => {
    test.use({window: WINDOWS[size]});

    test(`each of ${players} takes a hit of up to ${most} from anyone, within their own panel`, async ({
      phone,
    }) => {
      await sitDown(phone, players);
      const seats = seatsOf(players);
      for (const seat of seats) {
        for (const owner of seats.filter(other => other !== seat)) {
          const count = `taken-${seat}-${owner}-0`;
          await phone.tap(middle(phone.box(count)));
          expect(idsOf(phone, /^(pad-\d|dim-\d|sheet)$/)).toEqual([
            `pad-${seat}`,
          ]);
          expect(phone.box(`pad-${seat}`)).toEqual(phone.box(`panel-${seat}`));
          await phone.tap(`pad-${seat}-${most}`);
          expect(phone.text(count)).toBe(String(most));
          expectLives(
            phone,
            ...seats.map(one => (one === seat ? 40 - most : 40)),
          );
          await phone.tap('table-undo');
        }
      }
    });
  });
}

for (const format of ['commander', 'standard']) {
  test(`in ${format}, up to four players each lose up to 21 within their own panel`, async ({
    phone,
  }) => {
    for (const players of [1, 2, 3, 4]) {
      await sitDown(phone, players, {format});
      expect(phone.has(/^tile-/)).toBe(format === 'commander' && players > 1);
      await phone.tap(...seatsOf(players).map(seat => `lose-${seat}`));
      await phone.tap(...seatsOf(players).map(seat => `pad-${seat}-21`));
      expectLives(phone, ...Array(players).fill(19));
    }
  });
}

test('partners who share a tile are told apart before the amount', async ({
  phone,
}) => {
  await sitDown(phone, 6, withPartners(6));
  await phone.tap('tile-0-1-0', 'pad-0-commander-1', 'pad-0-4');
  expect(phone.texts(/^taken-0-1-/)).toEqual(['0', '4']);
});

test.describe('on the smallest phone', () => {
  test.use({window: WINDOWS.small});

  test('a read-out that is too small for a tile opens the sheet, and costs no life', async ({
    phone,
  }) => {
    await sitDown(phone, 6, {moves: [add(cell(1, 2), 7)]});
    expect(phone.has(/^tile-/)).toBe(false);
    for (const owner of [1, 2, 3, 4, 5]) {
      await phone.tap(middle(phone.box(`taken-0-${owner}-0`)), 'sheet-close');
    }
    expectLives(phone, 33, 40, 40, 40, 40, 40);
  });

  test('a tile opens the full pad where fewer than ten amounts fit', async ({
    phone,
  }) => {
    await sitDown(phone);
    await phone.tap('tile-0-1-0');
    expect(overlays(phone)).toEqual(['sheet']);
    await phone.tap('amount-21');
    expectLives(phone, 19, 40, 40, 40);
  });

  test('a sheet shows that there is more below, until its end is in view', async ({
    phone,
  }) => {
    await sitDown(phone, 6, withPartners(6));
    await phone.tap('open-sheet-0');
    expect(phone.has('sheet-more')).toBe(true);
    await phone.beginScroll(await phone.down('damage-1-0-enter'), 2000);
    await phone.cancel();
    expect(phone.has('sheet-more')).toBe(false);
  });
});

test('on a tablet a sheet’s controls grow', async ({phone}) => {
  await sitDown(phone);
  await phone.tap('open-sheet-0');
  await phone.resize(WINDOWS.tablet);
  for (const control of [
    'poison-plus',
    'action-lose',
    'damage-1-0-enter',
    'sheet-close',
  ]) {
    const {width, height} = phone.box(control);
    expect(Math.min(width, height)).toBeGreaterThan(56);
  }
});

test('a pad that a split screen has no room for gives its panel back', async ({
  phone,
}) => {
  await sitDown(phone);
  await phone.tap('tile-0-1-0');
  await phone.resize(WINDOWS.split);
  await phone.tap('plus-0');
  expectLives(phone, 41, 40, 40, 40);
});

test.describe('a pad left alone', () => {
  test('closes by itself and changes nothing, whatever the others do', async ({
    phone,
  }) => {
    await sitDown(phone);
    await phone.tap('tile-0-1-0');
    await phone.wait(5000);
    await phone.tap('lose-2', 'plus-1', 'minus-1');
    expect(overlays(phone)).toEqual(['pad-0', 'pad-2']);
    await phone.wait(3000);
    expect(overlays(phone)).toEqual(['pad-2']);
    await phone.wait(5000);
    expect(overlays(phone)).toEqual([]);
    expect(await history(phone)).toEqual([]);
  });

  test('lets no finger that was on its way, or on a key, change a total', async ({
    phone,
  }) => {
    await sitDown(phone);
    for (const [landsAt, lasts] of [
      [7900, 2000],
      [8300, 40],
      [8500, 2000],
    ]) {
      await phone.press('tile-0-1-0');
      const key = await phone.aim('pad-0-12');
      await phone.wait(landsAt);
      await phone.press(key, lasts);
      await phone.wait();
      expect(overlays(phone)).toEqual([]);
      expectLives(phone, 40, 40, 40, 40);
    }
  });
});

test.describe('Android’s back button', {tag: '@android'}, () => {
  const STEPS =
    /^(key-ok|amount-1|hit-controller-1|set-swap-1|action-lose|pad-0-1|pad-0-commander-0|menu-end|end-draw|confirm-yes)$/;

  for (const [players, ...path] of [
    [4, 'tile-0-1-0', 'pad-0-more', 'amount-other'],
    [6, 'tile-0-1-0', 'pad-0-commander-1', 'pad-0-more', 'amount-other'],
    [4, 'open-sheet-0', 'damage-1-1-enter', 'amount-other'],
    [4, 'open-sheet-0', 'action-set', 'set-swap'],
    [4, 'open-sheet-0', 'table-menu', 'menu-end'],
    [4, 'table-menu', 'menu-reset'],
  ]) {
    test(`retraces ${path.join(', ')}`, async ({phone}) => {
      await sitDown(phone, players, withPartners(players));
      const passed = [];
      for (const control of path) {
        passed.unshift(idsOf(phone, STEPS));
        await phone.tap(control);
      }
      for (const step of passed) {
        expect(idsOf(phone, STEPS)).not.toEqual(step);
        await phone.back();
        expect(idsOf(phone, STEPS)).toEqual(step);
      }
      expect(await history(phone)).toEqual([]);
    });
  }

  test('steps back in what was opened last, and leaves another player’s digits', async ({
    phone,
  }) => {
    await sitDown(phone);
    await phone.tap('open-sheet-0', 'action-lose', 'amount-other', 'key-1');
    await phone.tap('lose-1', 'lose-2');
    await phone.back();
    expect(overlays(phone)).toEqual(['pad-1', 'sheet']);
    expect(phone.text('key-display')).toBe('1');
  });
});

test(
  'Android selects a name once, at focus, and not again when its error appears',
  {tag: '@android'},
  async ({phone}) => {
    await sitDown(phone);
    const selections = [];
    phone.system.fabric.commands.setTextAndSelection = (...args) =>
      selections.push(args.slice(3));
    await phone.tap('open-sheet-0', 'sheet-tab-player');
    await phone.type('player-name', 'x'.repeat(21));
    expect(phone.text('sheet')).toContain('up to 20 characters');
    expect(phone.find('player-name').props.selectTextOnFocus).toBeFalsy();
    expect(selections.filter(([start]) => start >= 0)).toEqual([
      [0, 'Player 1'.length],
    ]);
  },
);
