import {clamp} from '../../../src/clamp';
import {distance} from '../../../src/geometry';
import {add, cell, life, longGame} from '../../support/sampleGames';
import {WINDOWS} from '../harness/windows';
import {
  drum,
  expect,
  expectLives,
  idsOf,
  middle,
  overlays,
  search,
  seatsOf,
  seed,
  sitDown,
  test,
} from './support';

/** Each is within a fingertip. */
const DRIFTS = [
  [0, 0],
  [21, 21],
  [-21, 21],
  [0, -30],
  [30, 0],
  [-21, -21],
  [21, -21],
];

/** What a tap can change, without what comes and goes by itself. */
const outcome = phone => ({
  screen: phone.screen,
  shown: idsOf(phone, /^(?!sheet-more$|delta-)./).join(' '),
  checked: phone
    .all(/./)
    .map(({props}) => props.accessibilityState?.checked)
    .filter(Boolean).length,
  sheets: phone.all('sheet-body').map(body => phone.box(body)),
  stored: JSON.stringify(phone.launch.storage['tallyward-games']),
});

/** Double-taps controls, each with another drift. The first tap must act, and the second must not. */
const doubleTapper = (phone, meanwhile) => {
  let count = 0;
  return async (...controls) => {
    for (const control of controls) {
      const {x, y} = await phone.aim(control);
      const [across, down] = DRIFTS[count++ % DRIFTS.length];
      const {width, height} = phone.box(control);
      const before = outcome(phone);
      await drum(phone, {x, y});
      expect(outcome(phone), `the first tap on ${control}`).not.toEqual(before);
      await meanwhile?.({x, y});
      const once = outcome(phone);
      await phone.tap({
        x: clamp(
          x + Math.min(across, width / 2 - 1),
          0,
          phone.launch.window.width,
        ),
        y: y + Math.max(down, 1 - height / 2),
      });
      expect(outcome(phone), `the second tap on ${control}`).toEqual(once);
    }
  };
};

/** Opens and closes all that a seat has. Its own life ends as it began. */
const tourSeat = async (phone, twice, seat) => {
  const [sheet, pad] = [`open-sheet-${seat}`, `pad-${seat}`];
  const key = name => new RegExp(`^(${pad}|amount|sheet)-${name}$`);
  for (const opener of [new RegExp(`^tile-${seat}-`), `lose-${seat}`]) {
    if (phone.has(opener)) {
      await twice(opener);
      if (phone.has(pad)) {
        await twice(`${pad}-more`, 'amount-back');
      }
      await twice(key('close'), opener, key(7));
      await twice(sheet, 'action-gain', 'amount-7');
    }
  }
  await twice(sheet, 'own-commander', /^damage-.*-enter$/, 'hit-no-life');
  await twice('amount-other');
  await phone.tap('key-2');
  await twice('key-ok', sheet, 'action-set', 'set-double');
  await twice(sheet, 'action-set', 'set-halve', sheet);
  await phone.tap('storm-plus');
  await twice('storm-clear', 'sheet-tab-player', 'concede', 'concede');
  await twice(
    'cant-lose-switch',
    'player-name',
    'sheet-tab-game',
    'sheet-close',
  );
};

/** Each seat in turn, while another player, if any is uncovered, taps between the two taps. */
const tourTable = (players, layout) =>
  test(`each of ${players}, ${layout}, double-taps everything while another plays on`, async ({
    phone,
  }) => {
    await sitDown(phone, players, {layout});
    const lives = Array(players).fill(40);
    for (const seat of seatsOf(players)) {
      const playOn = async finger => {
        const other = seatsOf(players).find(
          one =>
            one !== seat &&
            !phone.has(`dim-${one}`) &&
            distance(finger, middle(phone.box(`plus-${one}`))) > 64,
        );
        if (other !== undefined) {
          await phone.press(`plus-${other}`);
          lives[other]++;
        }
      };
      await tourSeat(phone, doubleTapper(phone, playOn), seat);
      expectLives(phone, ...lives);
    }
  });

tourTable(2, 'facing');
tourTable(4, 'sides');
tourTable(6, 'around');

test.describe('on the smallest phone', () => {
  test.use({window: WINDOWS.small});
  tourTable(5, 'head');
});

test('no amount of any pad acts twice, or on what lies under it', async ({
  phone,
}) => {
  await sitDown(phone);
  const twice = doubleTapper(phone);
  for (let amount = 1; amount <= 21; amount++) {
    await phone.tap('tile-0-1-0');
    await twice(`pad-0-${amount}`);
    await phone.tap('open-sheet-2', 'action-drain');
    await twice(`amount-${amount}`);
    const victims = amount < 21 ? 3 : 2;
    expectLives(
      phone,
      40 - (victims - 1) * amount,
      40 - amount,
      40 + victims * amount,
      40 - amount,
    );
    await drum(phone, 'table-undo', 'table-undo');
  }
});

test('the menu, its dialogs and the result act once', async ({phone}) => {
  await sitDown(phone, 4, {moves: [add(life(1), -5)]});
  const twice = doubleTapper(phone);
  await twice('table-menu', 'confirm-no', 'table-menu', 'menu-first');
  await twice('table-menu', 'menu-reset', 'confirm-no');
  await twice('table-menu', 'menu-end', 'confirm-no');
  for (const ending of [
    'end-winner-0',
    'end-winner-3',
    'end-draw',
    'end-none',
  ]) {
    await twice('table-menu', 'menu-end', ending, 'result-back');
  }
  expectLives(phone, 35, 40, 40, 40);
  await twice('table-menu', 'menu-reset', 'confirm-yes');
  await twice('open-sheet-0', 'action-each', 'each-include-me', 'amount-other');
  await drum(phone, 'key-4', 'key-4');
  await twice('key-ok', 'declare-result');
  expectLives(phone, -4, -4, -4, -4);
  await twice('result-rematch');
  expectLives(phone, 40, 40, 40, 40);
});

test('every way to and from the Table acts once', async ({phone}) => {
  const twice = doubleTapper(phone);
  const end = ['table-menu', 'menu-end', 'end-draw'];
  const anew = ['table-menu', 'menu-home', 'home-new-game', 'setup-start'];
  await twice('home-new-game', 'setup-start');
  for (const screen of ['dice', 'history', 'search', 'scan', 'rulebook']) {
    await twice('table-menu', `menu-${screen}`);
    await phone.back();
  }
  await twice('table-menu', 'menu-home', 'home-resume');
  await twice(...anew, 'confirm-no', 'setup-start', 'confirm-discard');
  await twice(...anew, 'confirm-yes');
  await twice('open-sheet-0', 'sheet-tab-player', 'choose-artwork');
  await search(phone, 'bolt');
  await phone.tap('card-result');
  await twice('use-as-background');
  expectLives(phone, 40, 40, 40, 40);
  await twice(...end, 'result-change-players', 'setup-start');
  await twice(...end, 'result-home');
});

test('the second tap on a back arrow does not reach the Table', async ({
  phone,
}) => {
  await sitDown(phone, 4, {layout: 'around'});
  await phone.tap('table-menu', 'menu-dice');
  const arrow = {x: 28, y: WINDOWS.usual.top + 24};
  await phone.press(arrow);
  await phone.back(100);
  await phone.tap(arrow);
  expectLives(phone, 40, 40, 40, 40);
  expect(overlays(phone)).toEqual([]);
});

test('History’s corrections act once', async ({phone}) => {
  await sitDown(phone, 4, {
    moves: [add(life(4), -1), add(life(3), -2), add(cell(1, 2), 7)],
  });
  await phone.tap('table-menu', 'menu-history');
  const twice = doubleTapper(phone);
  for (const answers of [
    ['confirm-no'],
    ['event-source-2-0'],
    ['event-player-1'],
    ['event-remove'],
    ['event-restore'],
    ['event-amount', 'amount-back', 'event-amount', 'sheet-close'],
    ['event-amount', 'hit-lifelink', 'amount-same'],
    ['event-amount', 'amount-20'],
  ]) {
    await twice(phone.all('history-event').at(-3), ...answers);
  }
  await phone.back();
  expectLives(phone, 40, 20, 58, 39);
});

test('opening and deleting a past game act once', async ({phone}) => {
  const draw = {type: 'finish', outcome: {result: 'draw'}};
  await seed(phone, ...seatsOf(6).map(serial => longGame(3, serial, draw)));
  const twice = doubleTapper(phone);
  await twice('home-history', 'past-game', /delete/, 'confirm-no');
  await twice(/delete/, 'confirm-yes');
  expect(phone.all('past-game')).toHaveLength(5);
});

test('a second tap that drifts off a tab does not press what the tab brought', async ({
  phone,
}) => {
  await sitDown(phone, 2);
  await phone.tap('open-sheet-0');
  const {x, y, width} = phone.box('experience-plus');
  const below = {x: x + width - 2, y: y + 1};
  await phone.tap('sheet-tab-player');
  await drum(phone, {...below, y: below.y - 31}, below);
  expect(phone.text('experience-value')).toBe('0');
  await phone.wait();
  await phone.tap(below);
  expect(phone.text('experience-value')).toBe('1');
});

test('a tap counts again after 350 ms, or a fingertip away', async ({
  phone,
}) => {
  await sitDown(phone, 1);
  for (const [ms, away, gained] of [
    [350, 31, 0],
    [351, 0, 1],
    [0, 33, 1],
  ]) {
    await phone.tap('lose-0');
    const {x, y} = middle(phone.box('pad-0-1'));
    await phone.press({x, y});
    const total = Number(phone.text('life-0'));
    await phone.wait(ms);
    await phone.tap({x: x + away, y});
    expectLives(phone, total + gained);
  }
});

test('fast taps on an unchanged control all count', async ({phone}) => {
  await sitDown(phone);
  const thrice = async control => {
    await drum(phone, control, control, control);
    await phone.wait();
  };
  await thrice('minus-1');
  await phone.tap('open-sheet-0');
  await thrice('storm-plus');
  await thrice('damage-2-0-plus');
  await phone.tap('damage-1-0-enter');
  await thrice('hit-toxic-plus');
  await phone.tap('amount-other');
  await thrice('key-1');
  await phone.tap('key-ok');
  expectLives(phone, -74, 37, 40, 40);
  expect(phone.texts(/^counter-0-/)).toEqual(['3', '3']);
  await thrice('table-undo');
  expect(phone.texts(/^counter-0-/)).toEqual([]);
  await thrice('table-redo');
  expectLives(phone, -74, 37, 40, 40);
});
