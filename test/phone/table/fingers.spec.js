import {add, cell, life} from '../../support/sampleGames';
import {
  expect,
  expectLives,
  fingersOn,
  history,
  middle,
  overlays,
  restFinger,
  sitDown,
  test,
} from './support';

const ticks = phone => phone.calls('RNHapticFeedback.trigger').length;

test.describe('a hold', () => {
  test('steps on landing, repeats from 300 ms, and goes by tens from 1,050', async ({
    phone,
  }) => {
    await sitDown(phone);
    const finger = await phone.down('plus-0');
    const totals = [];
    for (const ms of [0, 299, 1, 700, 50, 150]) {
      await phone.wait(ms);
      totals.push(Number(phone.text('life-0')));
    }
    await phone.up(finger);
    await phone.wait(1000);
    expect(totals).toEqual([41, 41, 42, 46, 56, 66]);
    expectLives(phone, 66, 40, 40, 40);
    expect(ticks(phone)).toBe(8);
  });

  test('on a stepper repeats by 1', async ({phone}) => {
    await sitDown(phone);
    await phone.tap('open-sheet-0');
    for (const stepper of ['poison', 'experience', 'storm', 'damage-1-0']) {
      await phone.press(`${stepper}-plus`, 1500);
      expect(phone.text(`${stepper}-value`)).toBe('10');
      await phone.press(`${stepper}-minus`, 1200);
      expect(phone.text(`${stepper}-value`)).toBe('2');
    }
  });

  test('at any seat lasts to the edge of its half, and not beyond', async ({
    phone,
  }) => {
    await sitDown(phone, 4, {layout: 'around'});
    for (const seat of [0, 1, 2, 3]) {
      const finger = await phone.down(`minus-${seat}`);
      const {x, y, width, height} = phone.box(`minus-${seat}`);
      await phone.move(finger, {x: x + 1, y: y + 1});
      await phone.move(finger, {x: x + width - 1, y: y + height - 1});
      await phone.wait(300);
      await phone.move(finger, `plus-${seat}`);
      await phone.move(finger, `minus-${seat}`);
      await phone.wait(1000);
      await phone.up(finger);
    }
    expectLives(phone, 38, 38, 38, 38);
  });

  for (const [cover, uncover] of [
    ['tile-0-1-0', 'pad-0-close'],
    ['open-sheet-3', 'sheet-close'],
    ['table-menu', 'confirm-no'],
  ]) {
    test(`ends for good when ${cover} covers it`, async ({phone}) => {
      await sitDown(phone);
      await phone.down('minus-0');
      await phone.tap(cover, uncover);
      await phone.wait(2000);
      expectLives(phone, 39, 40, 40, 40);
      await phone.cancel();
      expectLives(phone, 39, 40, 40, 40);
    });
  }

  test('goes on beside another player’s pad and sheet', async ({phone}) => {
    await sitDown(phone);
    const finger = await phone.down('minus-1');
    for (const control of [
      'tile-0-1-0',
      'pad-0-1',
      'open-sheet-3',
      'sheet-close',
    ]) {
      await phone.press(control, 250);
    }
    await phone.up(finger);
    expectLives(phone, 39, 34, 40, 40);
  });

  test('ends at Undo, which takes back all of it', async ({phone}) => {
    await sitDown(phone);
    await phone.down('minus-0');
    await phone.wait(700);
    await phone.tap('table-undo');
    await phone.wait(2000);
    await phone.cancel();
    expectLives(phone, 40, 40, 40, 40);
    await phone.tap('table-redo');
    expectLives(phone, 36, 40, 40, 40);
  });

  test('ends at an Undo of something else', async ({phone}) => {
    await sitDown(phone);
    await phone.down('minus-0');
    await phone.press('plus-1');
    await phone.tap('table-undo');
    await phone.wait(2000);
    expectLives(phone, 39, 40, 40, 40);
  });

  test('on a stepper at 0 does not eat what Redo brings back', async ({
    phone,
  }) => {
    await sitDown(phone, 4, {moves: [add(cell(1, 2), 7), {type: 'undo'}]});
    await phone.tap('open-sheet-0');
    await phone.down('damage-1-0-minus');
    await phone.tap('table-redo');
    await phone.wait(2000);
    expect(phone.text('damage-1-0-value')).toBe('7');
  });
});

test.describe('when the system cancels', () => {
  test('a lone finger, its step goes and the taps before it stay', async ({
    phone,
  }) => {
    await sitDown(phone);
    await phone.tap('minus-0', 'minus-0');
    for (const half of ['minus-0', 'plus-1']) {
      await phone.down(half);
      await phone.wait(299);
      await phone.cancel();
    }
    expectLives(phone, 38, 40, 40, 40);
    expect(await history(phone)).toEqual([expect.stringContaining('40 → 38')]);
  });

  test('a lone finger that had begun to repeat, its steps stay', async ({
    phone,
  }) => {
    await sitDown(phone);
    await phone.down('minus-0');
    await phone.wait(300);
    await phone.cancel();
    await phone.wait();
    expectLives(phone, 38, 40, 40, 40);
  });

  test('a lone finger once its swipe has left the app, its step goes', async ({
    phone,
  }) => {
    await sitDown(phone);
    await phone.down('minus-0');
    await phone.setAppState('inactive');
    await phone.cancel();
    expectLives(phone, 40, 40, 40, 40);
  });

  test('one finger of two, only its step goes', async ({phone}) => {
    await sitDown(phone);
    const [holding, swiping] = await fingersOn(phone, 'minus-0', 'plus-2');
    await phone.cancel(swiping);
    await phone.wait(1000);
    await phone.up(holding);
    expectLives(phone, 34, 40, 40, 40);
  });

  test('several at once, their steps stay, their holds end, and no button acts', async ({
    phone,
  }) => {
    await sitDown(phone);
    await fingersOn(phone, 'minus-0', 'plus-1', 'minus-2', 'tile-3-0-0');
    await phone.cancel();
    await phone.wait(2000);
    expectLives(phone, 39, 41, 39, 40);
    expect(overlays(phone)).toEqual([]);
  });

  test('two on one half, both steps stay', async ({phone}) => {
    await sitDown(phone);
    const {x, y} = await phone.down('minus-0');
    await phone.down({x, y: y - 40});
    await phone.cancel();
    await phone.wait();
    expectLives(phone, 38, 40, 40, 40);
  });

  test('a finger along with one that is on no control, its step stays', async ({
    phone,
  }) => {
    await sitDown(phone);
    await fingersOn(phone, middle(phone.box('table-message')), 'minus-0');
    await phone.cancel();
    await phone.wait();
    expectLives(phone, 39, 40, 40, 40);
  });
});

test.describe('a scroll', () => {
  test('takes back the whole press of a stepper, however late it starts', async ({
    phone,
  }) => {
    await sitDown(phone, 4, {
      moves: [add(cell(1, 2), 3, {infect: true, lifelink: true})],
    });
    await phone.tap('open-sheet-0');
    for (const stepper of [
      'poison-plus',
      'damage-1-0-plus',
      'damage-1-0-minus',
    ]) {
      const finger = await phone.down(stepper);
      await phone.wait(2500);
      await phone.beginScroll(finger);
      await phone.wait(1000);
      await phone.cancel();
      expect(phone.texts(/^(poison|damage-1-0)-value$/)).toEqual(['3', '3']);
      expectLives(phone, 40, 43, 40, 40);
    }
    expect(await history(phone)).toHaveLength(1);
  });

  test('takes back only its own press when it cancels every finger', async ({
    phone,
  }) => {
    await sitDown(phone);
    await phone.tap('open-sheet-0');
    const [scrolling] = await fingersOn(phone, 'poison-plus', 'plus-1');
    await phone.beginScroll(scrolling);
    await phone.cancel();
    await phone.wait();
    expect(phone.text('poison-value')).toBe('0');
    expectLives(phone, 40, 41, 40, 40);
  });

  test('presses no button, even if its cancel never comes', async ({phone}) => {
    await sitDown(phone);
    await phone.tap('open-sheet-0', 'sheet-tab-player');
    const finger = await phone.down('concede');
    await phone.beginScroll(finger);
    await phone.up(finger);
    expect(phone.has('out-0')).toBe(false);
  });
});

test('a finger that slides off a tile, a key or a button presses nothing', async ({
  phone,
}) => {
  await sitDown(phone);
  await phone.tap('tile-1-0-0');
  for (const [from, to] of [
    ['tile-0-1-0', 'tile-0-2-0'],
    ['pad-1-7', 'pad-1-8'],
    ['open-sheet-2', 'minus-2'],
  ]) {
    const finger = await phone.down(from);
    await phone.move(finger, to);
    await phone.up(finger);
  }
  expect(overlays(phone)).toEqual(['pad-1']);
  expectLives(phone, 40, 40, 40, 40);
});

test('pads, sheets, the menu and its dialogs work beside a resting finger', async ({
  phone,
}) => {
  await sitDown(phone);
  await restFinger(phone, 2);
  await phone.tap('tile-0-1-0', 'pad-0-more', 'hit-lifelink', 'amount-other');
  await phone.tap('key-4', 'key-ok', 'lose-0', 'pad-0-2');
  await phone.tap('open-sheet-0', 'poison-plus', 'action-drain', 'amount-1');
  expectLives(phone, 37, 43, 39, 39);
  await phone.tap('open-sheet-0', 'sheet-tab-player', 'concede', 'sheet-close');
  expect(phone.texts(/^(out-0|counter-0-poison)$/)).toEqual([
    'Out: conceded',
    '1',
  ]);
  await phone.tap('table-menu', 'menu-reset', 'confirm-yes');
  expectLives(phone, 40, 40, 40, 40);
  await phone.tap('table-undo', 'table-menu', 'menu-end', 'end-winner-1');
  expect(phone.text('result-title')).toBe('Player 2 wins');
  await phone.tap('result-back');
  expectLives(phone, 37, 43, 39, 39);
  expect(phone.has('result-title')).toBe(false);
});

test.describe('of fingers that lift together', () => {
  const pressTogether = async (phone, ...targets) => {
    await phone.up(...(await fingersOn(phone, ...targets)));
    await phone.wait();
  };

  test('two on one pad enter one hit', async ({phone}) => {
    await sitDown(phone);
    await phone.tap('tile-0-1-0');
    await pressTogether(phone, 'pad-0-7', 'pad-0-8');
    expectLives(phone, 33, 40, 40, 40);
  });

  test('two on a keypad type both digits', async ({phone}) => {
    await sitDown(phone);
    await phone.tap('lose-0', 'pad-0-more', 'amount-other');
    await pressTogether(phone, 'key-2', 'key-5');
    expect(phone.text('key-display')).toBe('25');
  });

  test('each on a pad of its own counts', async ({phone}) => {
    await sitDown(phone);
    await pressTogether(
      phone,
      'tile-0-1-0',
      'tile-1-2-0',
      'lose-2',
      'tile-3-0-0',
    );
    await pressTogether(phone, 'pad-0-1', 'pad-1-2', 'pad-2-3', 'pad-3-4');
    expectLives(phone, 39, 38, 37, 36);
    expect(overlays(phone)).toEqual([]);
  });

  test('one on Declare leaves nothing open in the rematch', async ({phone}) => {
    await sitDown(phone, 2, {startingLife: 1});
    for (const other of ['table-menu', 'open-sheet-1', 'tile-1-0-0']) {
      for (const pair of [
        [other, 'declare-result'],
        ['declare-result', other],
      ]) {
        await phone.tap('minus-0');
        await pressTogether(phone, ...pair);
        // A menu that opened first has covered Declare.
        if (pair[0] === 'table-menu') {
          await phone.tap('confirm-no', 'declare-result');
        }
        await phone.tap('result-rematch');
        expect(overlays(phone)).toEqual([]);
        expectLives(phone, 1, 1);
      }
    }
  });

  test('two on a dialog give one answer', async ({phone}) => {
    await sitDown(phone, 4, {moves: [add(life(1), -5)]});
    await phone.tap('table-menu', 'menu-reset');
    await pressTogether(phone, 'confirm-no', 'confirm-yes');
    expectLives(phone, 35, 40, 40, 40);
    await phone.tap('table-menu', 'menu-end');
    await pressTogether(phone, 'end-winner-0', 'end-winner-3');
    expect(phone.text('result-title')).toBe('Player 1 wins');
  });
});
