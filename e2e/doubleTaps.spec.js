import {expect, expectLives, overlays, test} from './support/test';

/** The second tap drifts, and waits for what the first one brings, on a clock that stands still. */
const doubleTap = async (phone, target, brings) => {
  const {x, y} = await phone.centre(target);
  await phone.tapAt({x, y});
  await phone.wait(200);
  await expect(phone.find(brings).first()).toBeVisible();
  await phone.tapAt({x: x + 9, y: y - 12});
  await phone.pause();
  await expect(phone.find(brings).first()).toBeVisible();
};

const expectTable = async (phone, ...lives) => {
  await expectLives(phone, ...lives);
  await expect(overlays(phone)).toHaveCount(0);
};

test('a double tap on a tile, an amount, Drain or Close acts once, from every seat', async ({
  phone,
}) => {
  await phone.startGame({layout: 'around'});
  await phone.freezeTime();
  for (const seat of [0, 1, 2, 3]) {
    await doubleTap(phone, `tile-${seat}-${(seat + 1) % 4}-0`, `pad-${seat}`);
    await doubleTap(phone, `pad-${seat}-7`, `delta-${seat}`);
    await doubleTap(phone, `open-sheet-${seat}`, 'action-drain');
    await doubleTap(phone, 'action-drain', 'amount-1');
    await doubleTap(phone, 'sheet-close', 'table-menu');
  }
  await expectTable(phone, 33, 33, 33, 33);
});

test('a double tap in the menu still gets its question', async ({phone}) => {
  await phone.startGame({layout: 'around'});
  await phone.freezeTime();
  await phone.tap('minus-0');
  await doubleTap(phone, 'table-menu', 'menu-reset');
  await doubleTap(phone, 'menu-reset', 'confirm-yes');
  await doubleTap(phone, 'confirm-no', 'table-menu');
  await expectTable(phone, 39, 40, 40, 40);
  await phone.tap('table-menu');
  await doubleTap(phone, 'menu-end', 'end-draw');
  await doubleTap(phone, 'end-draw', 'result-title');
  await doubleTap(phone, 'result-rematch', 'table-menu');
  await expectTable(phone, 40, 40, 40, 40);
});

test('a double tap on Start, Resume or a back arrow changes no life', async ({
  phone,
}) => {
  await phone.tap('home-new-game', 'setup-layout-around');
  await phone.freezeTime();
  await doubleTap(phone, 'setup-start', 'table-menu');
  await phone.tap('table-menu', 'menu-home');
  await doubleTap(phone, 'home-resume', 'table-menu');
  await phone.tap('table-menu', 'menu-dice');
  await doubleTap(phone, phone.page.getByLabel(/back$/), 'table-menu');
  await expectTable(phone, 40, 40, 40, 40);
});

test('a double tap on Use as background changes no life', async ({phone}) => {
  await phone.startGame({layout: 'around'});
  await phone.tap('open-sheet-0', 'sheet-tab-player', 'choose-artwork');
  await phone.search('bolt');
  await phone.tap('card-result');
  await phone.find('use-as-background').waitFor();
  await phone.freezeTime();
  await doubleTap(phone, 'use-as-background', 'credit-0');
  await expectTable(phone, 40, 40, 40, 40);
});

test('a double tap in History corrects once', async ({phone}) => {
  await phone.startGame({layout: 'around'});
  await phone.freezeTime();
  await phone.tap('tile-0-1-0', 'pad-0-7', 'table-menu', 'menu-history');
  await doubleTap(phone, 'history-event', 'event-amount');
  await doubleTap(phone, 'event-amount', 'amount-9');
  await doubleTap(phone, 'amount-9', phone.page.getByText('Correction'));
  await expect(phone.find('history-event')).toHaveCount(2);
  await phone.tap(phone.page.getByLabel(/back$/));
  await expectTable(phone, 31, 40, 40, 40);
});
