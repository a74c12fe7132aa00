import {layoutsFor} from '../src/seating/layouts';
import {crowdedGame, storedGames} from '../test/support/sampleGames';
import {expect, expectLives, test} from './support/test';

const SIZES = [
  [320, 568],
  [390, 844],
  [820, 1180],
];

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

/** The parts of panels that overlap each other or leave their panel. */
const collisions = phone =>
  phone.page.getByTestId(/^panel-/).evaluateAll(panels =>
    panels.flatMap(panel => {
      const shared = (a, b) => [
        Math.min(a.right, b.right) - Math.max(a.left, b.left),
        Math.min(a.bottom, b.bottom) - Math.max(a.top, b.top),
      ];
      const parts = [...panel.querySelectorAll('[data-testid]')]
        .map(part => ({
          id: part.dataset.testid,
          box: part.getBoundingClientRect(),
        }))
        .filter(({id}) => !/^(plus|minus)-/.test(id));
      return parts.flatMap(({id, box}, index) => {
        const [across, down] = shared(box, panel.getBoundingClientRect());
        return [
          ...(across + down < box.width + box.height - 1
            ? [`${id} is clipped`]
            : []),
          ...parts
            .slice(index + 1)
            .filter(other => Math.min(...shared(box, other.box)) > 1)
            .map(other => `${id} meets ${other.id}`),
        ];
      });
    }),
  );

for (const [width, height] of SIZES) {
  test.describe(`at ${width}×${height}`, () => {
    test.use({viewport: {width, height}});

    test('nothing overlaps on the fullest panels of any layout', async ({
      phone,
    }) => {
      for (let players = 1; players <= 6; players++) {
        for (const {id} of layoutsFor(players)) {
          await phone.seed(await storedGames([crowdedGame(players, id)]));
          await phone.tap('home-resume', 'minus-0');
          await expect(phone.find('life-0')).toHaveText('9999+');
          await expect(phone.page.getByTestId(/^taken-/)).toHaveCount(
            2 * players ** 2,
          );
          expect(await collisions(phone)).toEqual([]);
          await phone.page.reload();
        }
      }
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

    test('every layout has large halves and controls', async ({phone}) => {
      await phone.startGame({players: 1});
      expect(await undersizedControls(phone)).toEqual([]);
      for (let players = 2; players <= 6; players++) {
        for (const {id} of layoutsFor(players)) {
          await phone.tap(
            'table-menu',
            'menu-home',
            'home-new-game',
            `setup-players-${players}`,
          );
          await phone.tap(
            `setup-layout-${id}`,
            'setup-start',
            'confirm-discard',
            'open-sheet-0',
          );
          await expect(phone.page.getByTestId(/^panel-/)).toHaveCount(players);
          expect(await undersizedControls(phone)).toEqual([]);
          await phone.tap('sheet-tab-player');
          expect(await undersizedControls(phone)).toEqual([]);
          await phone.tap('sheet-close');
        }
      }
    });
  });
}

test('check 7: six panels face their seats, and so do their sheets', async ({
  phone,
}) => {
  await phone.startGame({players: 6, layout: 'around'});
  expect(await undersizedControls(phone)).toEqual([]);
  for (const [seat, turn] of [0, 90, 90, 180, 270, 270].entries()) {
    expect(await turnOf(phone.find(`life-${seat}`))).toBe(turn);
    await phone.tap(`open-sheet-${seat}`);
    expect(await turnOf(phone.find('sheet'))).toBe(turn);
    const needed = phone.page.getByTestId(/^(action-|damage-.*-enter)/);
    await expect(needed).toHaveCount(10);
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

test.describe('six players on the smallest phone', () => {
  test.use({viewport: {width: 320, height: 568}});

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
