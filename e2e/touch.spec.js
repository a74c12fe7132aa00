import {expect, expectLives, overlays, test} from './support/test';

const fingersOn = (phone, ...ids) =>
  Promise.all(ids.map((id, finger) => phone.centre(id, finger)));

test.beforeEach(async ({phone}) => {
  await phone.startGame({layout: 'around'});
  await phone.freezeTime();
});

test('every finger counts when four players tap at once', async ({phone}) => {
  const fingers = await fingersOn(
    phone,
    'plus-0',
    'minus-1',
    'plus-2',
    'minus-3',
  );
  for (let round = 0; round < 10; round++) {
    await phone.touch('touchStart', ...fingers);
    await phone.touch('touchEnd');
  }
  await expectLives(phone, 50, 30, 50, 30);
});

test('two fingers drumming on one half both count', async ({phone}) => {
  const [first] = await fingersOn(phone, 'minus-0');
  const second = {...first, x: first.x - 60, id: 1};
  await phone.touch('touchStart', first);
  await phone.touch('touchStart', first, second);
  await phone.touch('touchEnd', first);
  await phone.touch('touchStart', first, second);
  await phone.touch('touchEnd');
  await phone.wait(1000);
  await expectLives(phone, 37, 40, 40, 40);
});

test('one player holds minus for a second while another taps plus three times', async ({
  phone,
}) => {
  const [holder, tapper] = await fingersOn(phone, 'minus-0', 'plus-1');
  await phone.touch('touchStart', holder);
  for (let tap = 0; tap < 3; tap++) {
    await phone.wait(250);
    await phone.touch('touchStart', holder, tapper);
    await phone.touch('touchEnd', tapper);
  }
  await phone.wait(250);
  await phone.touch('touchEnd');
  await expectLives(phone, 34, 43, 40, 40);
  await phone.tap('table-menu', 'menu-history');
  await expect(phone.find('history-event')).toHaveText([/40 → 34/, /40 → 43/]);
});

test('a hold survives drift, and ends when the finger slides off', async ({
  phone,
}) => {
  const [finger, otherHalf] = await fingersOn(phone, 'minus-1', 'plus-1');
  const moveTo = async point => {
    // Moves are delivered with the next frame.
    const delivery = await phone.page.evaluateHandle(() => ({
      done: new Promise(done => addEventListener('pointermove', () => done())),
    }));
    await phone.touch('touchMove', {...point, id: 0});
    await delivery.evaluate(({done}) => done);
  };
  await phone.touch('touchStart', finger);
  await moveTo({x: finger.x + 10, y: finger.y + 120});
  await phone.wait(1050);
  await expectLives(phone, 40, 24, 40, 40);
  await moveTo(otherHalf);
  await phone.wait(1000);
  await expectLives(phone, 40, 24, 40, 40);
});

test('a button works beside another finger, and its sheet ends the hold that it covers', async ({
  phone,
}) => {
  const [holder, opener] = await fingersOn(phone, 'minus-0', 'open-sheet-0');
  await phone.touch('touchStart', holder);
  await phone.touch('touchStart', holder, opener);
  await phone.touch('touchEnd', opener);
  await expect(phone.find('sheet')).toBeVisible();
  await phone.wait(2000);
  await expectLives(phone, 39, 40, 40, 40);
});

test('a touch that the system takes is taken back, unless it had become a hold', async ({
  phone,
}) => {
  const [finger] = await fingersOn(phone, 'minus-0');
  await phone.touch('touchStart', finger);
  await expectLives(phone, 39, 40, 40, 40);
  await phone.touch('touchCancel');
  await expectLives(phone, 40, 40, 40, 40);
  await expect(phone.find('table-undo')).toBeDisabled();
  await phone.touch('touchStart', finger);
  await phone.wait(300);
  await phone.touch('touchCancel');
  await expectLives(phone, 38, 40, 40, 40);
});

test('fingers that the system takes together keep their steps', async ({
  phone,
}) => {
  await phone.touch(
    'touchStart',
    ...(await fingersOn(phone, 'minus-0', 'plus-1', 'minus-2')),
  );
  await phone.touch('touchCancel');
  await phone.wait(1000);
  await expectLives(phone, 39, 41, 39, 40);
});

test('Undo ends another player’s hold', async ({phone}) => {
  const [holder, undoer] = await fingersOn(phone, 'minus-0', 'table-undo');
  await phone.touch('touchStart', holder);
  await phone.wait(700);
  await expectLives(phone, 36, 40, 40, 40);
  await phone.touch('touchStart', holder, undoer);
  await phone.touch('touchEnd', undoer);
  await phone.wait(2000);
  await expectLives(phone, 40, 40, 40, 40);
});

test('pads, sheets and the menu work beside a resting finger', async ({
  phone,
}) => {
  const [resting] = await fingersOn(phone, 'table-redo');
  await phone.touch('touchStart', resting);
  for (const control of [
    'tile-0-1-0',
    'pad-0-7',
    'open-sheet-2',
    'action-gain',
    'amount-3',
    'table-menu',
    'menu-end',
    'end-draw',
  ]) {
    const finger = await phone.centre(control, 1);
    await phone.touch('touchStart', resting, finger);
    await phone.touch('touchEnd', finger);
    await phone.pause();
  }
  await expect(phone.find('result-title')).toHaveText('Draw');
  await expectLives(phone, 33, 40, 43, 40);
});

test('four players enter hits at the same moment', async ({phone}) => {
  for (const controls of [
    ['tile-0-1-0', 'tile-1-2-0', 'tile-2-3-0', 'tile-3-0-0'],
    ['pad-0-1', 'pad-1-2', 'pad-2-3', 'pad-3-4'],
  ]) {
    await phone.touch('touchStart', ...(await fingersOn(phone, ...controls)));
    await phone.touch('touchEnd');
    await phone.pause();
  }
  await expectLives(phone, 39, 38, 37, 36);
  await expect(overlays(phone)).toHaveCount(0);
});

test('a stepper repeats by 1 when held', async ({phone}) => {
  await phone.tap('open-sheet-1');
  const [finger] = await fingersOn(phone, 'damage-0-0-plus');
  await phone.touch('touchStart', finger);
  await phone.wait(1200);
  await phone.touch('touchEnd');
  await expect(phone.find('damage-0-0-value')).toHaveText('8');
  await expectLives(phone, 40, 32, 40, 40);
});

test('scrolling a turned sheet from a stepper changes nothing', async ({
  phone,
}) => {
  await phone.page.setViewportSize({width: 320, height: 568});
  for (const seat of [0, 2, 3]) {
    await phone.tap(
      `open-sheet-${seat}`,
      'sheet-tab-player',
      'partner-switch',
      'sheet-close',
    );
  }
  await phone.tap('open-sheet-1');
  await expect(phone.find('own-commander')).not.toBeInViewport();
  await phone.swipe('damage-2-1-plus', 130, 0);
  await expect(phone.find('own-commander')).toBeInViewport();
  await phone.swipe('damage-2-1-minus', -100, 0);
  await expect(phone.find('damage-2-1-value')).toHaveText('0');
  await expectLives(phone, 40, 40, 40, 40);
});

test('a half is lit only while it is pressed, however often its panel is redrawn', async ({
  phone,
  page,
}) => {
  const lit = () =>
    page
      .getByTestId(/^(plus|minus)-\d$/)
      .evaluateAll(halves =>
        halves
          .filter(half => getComputedStyle(half.firstChild).opacity !== '0')
          .map(half => half.dataset.testid),
      );
  await phone.tap('tile-1-0-0', 'pad-1-21');
  await expect(phone.find('out-1')).toBeVisible();
  expect(await lit()).toEqual([]);
  await phone.touch('touchStart', await phone.aim('minus-0'));
  await expect.poll(lit).toEqual(['minus-0']);
  await phone.touch('touchEnd');
  await phone.tap('table-menu', 'menu-reset', 'confirm-yes');
  await expectLives(phone, 40, 40, 40, 40);
  expect(await lit()).toEqual([]);
});
