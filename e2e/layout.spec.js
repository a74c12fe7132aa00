import {WINDOWS} from '../test/phone/harness/windows';
import {
  SEATINGS,
  fullestGame,
  midGame,
  namesIn,
} from '../test/support/busyTables';
import {legibilityFaults} from '../test/support/legibility';
import {storedGames} from '../test/support/sampleGames';
import {partsOf} from './support/parts';
import {expect, expectLives, setSystemBars, test} from './support/test';

const turnOf = locator =>
  locator.evaluate(element => {
    let matrix = new DOMMatrix();
    for (let node = element; node; node = node.parentElement) {
      matrix = matrix.multiply(new DOMMatrix(getComputedStyle(node).transform));
    }
    return (
      (Math.round((Math.atan2(matrix.b, matrix.a) * 180) / Math.PI) + 360) % 360
    );
  });

const undersizedControls = phone =>
  phone
    .find(
      phone.page.locator(
        'a, button, [role=tab], [role=radio], div[role=switch]',
      ),
    )
    .evaluateAll(controls =>
      controls
        .filter(control => {
          const {width, height} = control.getBoundingClientRect();
          return (
            Math.min(width, height) + 0.01 <
            (/^(plus|minus)-/.test(control.dataset.testid) ? 64 : 44)
          );
        })
        .map(control => control.dataset.testid),
    );

for (const size of ['small', 'usual', 'tablet']) {
  const {width, height} = WINDOWS[size];

  /** Plays each game from Home, and gives each fault with the tap that first showed it. */
  const faultsIn = async (phone, games, play) => {
    const faults = {};
    await setSystemBars(phone, WINDOWS[size]);
    for (const game of games) {
      await phone.seed(await storedGames([game]));
      await play(async (...controls) => {
        for (const control of controls) {
          await phone.tap(control);
          await phone.find('life-0').waitFor();
          for (const fault of legibilityFaults(
            await partsOf(phone),
            namesIn(game),
          )) {
            faults[fault] ??=
              `${game.players.length}, ${game.layout}, after ${control}`;
          }
        }
      });
      await phone.relaunch();
    }
    return faults;
  };

  test.describe(`at ${width}×${height}`, () => {
    test.use({viewport: {width, height}});

    for (const gameFor of [midGame, fullestGame]) {
      test(`the panels of every layout are legible: ${gameFor.name}`, async ({
        phone,
      }) => {
        const games = SEATINGS.map(seating => gameFor(...seating));
        expect(
          await faultsIn(phone, games, inspect =>
            inspect('home-resume', 'minus-0'),
          ),
        ).toEqual({});
      });
    }

    test('pads, sheets, keypads, the menu and the result are legible', async ({
      phone,
    }) => {
      const games = [midGame(4, 'sides'), midGame(6, 'sides')];
      const faults = await faultsIn(phone, games, async inspect => {
        await inspect('home-resume');
        if (await phone.find('tile-1-2-0').count()) {
          await inspect('tile-1-2-0', phone.page.getByTestId(/-close$/));
        }
        await inspect('open-sheet-3', 'sheet-tab-player', 'sheet-tab-game');
        await inspect(
          'action-set',
          'amount-back',
          'action-drain',
          'amount-back',
        );
        await inspect('damage-2-0-enter', 'amount-other', 'key-9', 'key-ok');
        await inspect('table-undo', 'table-menu', 'menu-end', 'end-winner-3');
      });
      expect(faults).toEqual({});
    });

    test('the other screens have thumb-sized controls', async ({phone}) => {
      for (const screen of [
        'new-game',
        'search',
        'scan',
        'rulebook',
        'dice',
        'history',
        'settings',
      ]) {
        await phone.tap(`home-${screen}`);
        await expect(phone.find('home-new-game')).toHaveCount(0);
        await phone.find(phone.page.locator('[data-testid]')).first().waitFor();
        expect(await undersizedControls(phone)).toEqual([]);
        await phone.tap(phone.page.getByLabel(/back$/));
      }
    });
  });
}

test('check 7: six panels face their seats, and so do their pads and sheets', async ({
  phone,
}) => {
  await phone.startGame({players: 6, layout: 'around'});
  expect(await undersizedControls(phone)).toEqual([]);
  for (const [seat, turn] of [0, 90, 90, 180, 270, 270].entries()) {
    expect(await turnOf(phone.find(`life-${seat}`))).toBe(turn);
    const tiles = phone.page.getByTestId(new RegExp(`^tile-${seat}-`));
    await expect(tiles).toHaveCount(5);
    await phone.tap(tiles);
    expect(await turnOf(phone.find(`pad-${seat}`))).toBe(turn);
    await phone.tap(`pad-${seat}-close`, `open-sheet-${seat}`);
    expect(await turnOf(phone.find('sheet'))).toBe(turn);
    const needed = phone.page.getByTestId(/^(action-|poison-plus)/);
    await expect(needed).toHaveCount(6);
    for (const control of await needed.all()) {
      await expect(control).toBeInViewport({ratio: 0.99});
    }
    await phone.tap('sheet-close');
  }
});

test('a name is typed upright', async ({phone}) => {
  await phone.startGame();
  await phone.tap('open-sheet-2', 'sheet-tab-player', 'player-name');
  await expect.poll(() => turnOf(phone.find('player-name'))).toBe(0);
  await phone.find('player-name').fill('李小龍 🐉');
  await phone.page.keyboard.press('Enter');
  await expect.poll(() => turnOf(phone.find('sheet'))).toBe(270);
  await expect(phone.find('name-2')).toHaveText('李小龍 🐉');
});

test('a Hebrew or Arabic name turns no numbers round', async ({phone}) => {
  await phone.startGame({names: ['דוד', 'ليلى']});
  await phone.tap('tile-0-1-0', 'pad-0-more', 'hit-lifelink', 'amount-5');
  await phone.tap('table-menu', 'menu-history');
  const drawnLines = await phone
    .text(/Life 40 → 35/)
    .evaluate(({firstChild: text}) =>
      [...text.data.matchAll(/.+/g)].map(line =>
        [...line[0].matchAll(/\d+|→/g)]
          .map(({0: word, index}) => {
            const range = new Range();
            range.setStart(text, line.index + index);
            range.setEnd(text, line.index + index + word.length);
            return {word, x: range.getBoundingClientRect().x};
          })
          .sort((a, b) => a.x - b.x)
          .map(({word}) => word)
          .join(' '),
      ),
    );
  expect(drawnLines).toEqual(['0 → 5', '40 → 35', '40 → 45']);
});

test.describe('six players on the smallest phone', () => {
  test.use({viewport: {width: 320, height: 568}});

  test('every attacker’s Hit, and the whole menu, need no scrolling', async ({
    phone,
  }) => {
    await setSystemBars(phone, WINDOWS.small);
    await phone.startGame({players: 6});
    for (const [opener, ids, count] of [
      ['open-sheet-0', /^damage-.*-enter$/, 5],
      ['table-menu', /^(menu-|confirm-no)/, 10],
    ]) {
      await phone.tap(opener);
      const controls = phone.page.getByTestId(ids);
      await expect(controls).toHaveCount(count);
      for (const control of await controls.all()) {
        await expect(control).toBeInViewport({ratio: 0.99});
      }
    }
  });

  test('a tap just inside any edge of a button acts and changes no life', async ({
    phone,
  }) => {
    await phone.startGame({players: 6});
    const edges = async id => {
      const {x, y, width, height} = await phone.box(id);
      return [
        {x: x + 1, y: y + height / 2},
        {x: x + width - 1, y: y + height / 2},
        {x: x + width / 2, y: y + 1},
        {x: x + width / 2, y: y + height - 1},
      ];
    };
    const closers = [0, 1, 2, 3, 4, 5].map(seat => [
      `open-sheet-${seat}`,
      'sheet-close',
    ]);
    for (const [opener, closer] of [...closers, ['table-menu', 'confirm-no']]) {
      for (const point of await edges(opener)) {
        await phone.tapAt(point);
        await phone.tap(closer);
      }
    }
    await phone.tap('open-sheet-0', 'storm-plus', 'sheet-close');
    const redoEdges = await edges('table-redo');
    for (const [index, point] of (await edges('table-undo')).entries()) {
      await phone.tapAt(point);
      await expect(phone.find('counter-0-storm')).toHaveCount(0);
      await phone.tapAt(redoEdges[index]);
      await expect(phone.find('counter-0-storm')).toHaveText('1');
    }
    await expectLives(phone, 40, 40, 40, 40, 40, 40);
  });
});
