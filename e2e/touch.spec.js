import {expect, expectLives, freezeTime, test} from './support/test';

const fingersOn = (phone, ...ids) =>
  Promise.all(ids.map((id, finger) => phone.centre(id, finger)));

test.beforeEach(({phone}) => phone.startGame({layout: 'around'}));

test('every finger counts when four players tap at once', async ({phone}) => {
  const fingers = await fingersOn(
    phone,
    'plus-0',
    'minus-1',
    'plus-2',
    'minus-3',
  );
  await freezeTime(phone);
  for (let round = 0; round < 10; round++) {
    await phone.touch('touchStart', ...fingers);
    await phone.touch('touchEnd');
  }
  await expectLives(phone, 50, 30, 50, 30);
});

test('two fingers drumming on one half both count', async ({phone}) => {
  const [first] = await fingersOn(phone, 'minus-0');
  const second = {...first, x: first.x - 60, id: 1};
  await freezeTime(phone);
  await phone.touch('touchStart', first);
  await phone.touch('touchStart', first, second);
  await phone.touch('touchEnd', first);
  await phone.touch('touchStart', first, second);
  await phone.touch('touchEnd');
  await phone.page.clock.runFor(1000);
  await expectLives(phone, 37, 40, 40, 40);
});

test('one player holds minus for a second while another taps plus three times', async ({
  phone,
}) => {
  const [holder, tapper] = await fingersOn(phone, 'minus-0', 'plus-1');
  await freezeTime(phone);
  await phone.touch('touchStart', holder);
  for (let tap = 0; tap < 3; tap++) {
    await phone.page.clock.runFor(250);
    await phone.touch('touchStart', holder, tapper);
    await phone.touch('touchEnd', tapper);
  }
  await phone.page.clock.runFor(250);
  await phone.touch('touchEnd');
  await phone.page.clock.resume();
  await expectLives(phone, 34, 43, 40, 40);
  await phone.tap('table-menu', 'menu-history');
  await expect(phone.find('history-event')).toHaveText([/40 → 34/, /40 → 43/]);
});

test('a hold survives drift, and ends when the finger slides off', async ({
  phone,
}) => {
  const [finger, otherHalf] = await fingersOn(phone, 'minus-1', 'plus-1');
  const moveTo = async point => {
    await phone.touch('touchMove', {...point, id: 0});
    // Moves are delivered with the next frame.
    await phone.page.waitForTimeout(150);
  };
  await freezeTime(phone);
  await phone.touch('touchStart', finger);
  await moveTo({x: finger.x + 10, y: finger.y + 120});
  await phone.page.clock.runFor(1050);
  await expectLives(phone, 40, 24, 40, 40);
  await moveTo(otherHalf);
  await phone.page.clock.runFor(1000);
  await expectLives(phone, 40, 24, 40, 40);
});

test('a button works under another finger, and its overlay ends the hold', async ({
  phone,
}) => {
  const [holder, opener] = await fingersOn(phone, 'minus-0', 'open-sheet-2');
  await freezeTime(phone);
  await phone.touch('touchStart', holder);
  await phone.touch('touchStart', holder, opener);
  await phone.touch('touchEnd', opener);
  await expect(phone.find('sheet')).toBeVisible();
  await phone.page.clock.runFor(2000);
  await expectLives(phone, 39, 40, 40, 40);
});

test('a touch that the system takes is taken back, unless it had become a hold', async ({
  phone,
}) => {
  const [finger] = await fingersOn(phone, 'minus-0');
  await freezeTime(phone);
  await phone.touch('touchStart', finger);
  await expectLives(phone, 39, 40, 40, 40);
  await phone.touch('touchCancel');
  await expectLives(phone, 40, 40, 40, 40);
  await expect(phone.find('table-undo')).toBeDisabled();
  await phone.touch('touchStart', finger);
  await phone.page.clock.runFor(300);
  await phone.touch('touchCancel');
  await expectLives(phone, 38, 40, 40, 40);
});

test('a stepper repeats when held', async ({phone}) => {
  await phone.tap('open-sheet-1');
  const [finger] = await fingersOn(phone, 'damage-0-0-plus');
  await freezeTime(phone);
  await phone.touch('touchStart', finger);
  await phone.page.clock.runFor(1000);
  await phone.touch('touchEnd');
  await expect(phone.find('damage-0-0-value')).toHaveText('6');
  await expectLives(phone, 40, 34, 40, 40);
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

for (const [reducedMotion, started] of [
  ['no-preference', ['transitionrun', 'animationstart']],
  ['reduce', []],
]) {
  test(`the delta and the sheet follow the motion setting: ${reducedMotion}`, async ({
    phone,
    page,
  }) => {
    await page.emulateMedia({reducedMotion});
    await phone.relaunch();
    await phone.tap('home-resume');
    await phone.box('table-menu');
    await page.evaluate(() => {
      window.started = [];
      for (const type of ['transitionrun', 'animationstart']) {
        document
          .getElementById('root')
          .addEventListener(type, () => window.started.push(type));
      }
    });
    await phone.tap('plus-0', 'open-sheet-0', 'sheet-close');
    expect(await page.evaluate(() => window.started)).toEqual(started);
  });
}
