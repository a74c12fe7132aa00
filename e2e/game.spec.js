import {expect, expectLives, test} from './support/test';

test('check 1: a fresh install has no game and no history', async ({phone}) => {
  await expect(phone.text('Start your first game')).toBeVisible();
  await expect(phone.find('home-resume')).toHaveCount(0);
  await phone.tap('home-history');
  await expect(phone.text(/^No (game|past)/)).toBeVisible();
  await expect(phone.find('history-event')).toHaveCount(0);
  await expect(phone.find('past-game')).toHaveCount(0);
});

test('check 2: three taps are one +3 event', async ({phone}) => {
  await phone.startGame();
  await expectLives(phone, 40, 40, 40, 40);
  await phone.freezeTime();
  await phone.tapTimes('plus-0', 3);
  await expect(phone.find('delta-0')).toHaveText('+3');
  await expectLives(phone, 43, 40, 40, 40);
  await phone.wait(1500);
  await expect(phone.find('delta-0')).toHaveCount(0);
  await phone.tap('table-menu', 'menu-history');
  await expect(phone.find('history-event')).toHaveText([
    /Player 1.*Life \+3.*40 → 43/,
  ]);
});

test('check 3: 21 commander damage eliminates and costs 21 life', async ({
  phone,
}) => {
  await phone.startGame();
  await phone.tap('open-sheet-1');
  await phone.tapTimes('damage-2-0-plus', 21);
  await expect(phone.find('damage-2-0-value')).toHaveText('21');
  await phone.tap('sheet-close');
  await expect(phone.find('out-1')).toContainText('commander');
  await expectLives(phone, 40, 19, 40, 40);
});

test('check 4: ten poison eliminates and nine does not', async ({phone}) => {
  await phone.startGame({format: 'standard', players: 2});
  await phone.tap('open-sheet-1');
  await phone.tapTimes('poison-plus', 10);
  await expect(phone.find('damage-0-0-enter')).toHaveCount(0);
  await expect(phone.find('out-1')).toContainText('poison');
  await phone.tap('poison-minus');
  await expect(phone.find('out-1')).toHaveCount(0);
});

test('check 5: Undo takes back commander damage and its life', async ({
  phone,
}) => {
  await phone.startGame();
  await phone.tap('tile-1-2-0', 'pad-1-7');
  await expect(phone.find('taken-1-2-0')).toHaveText('7');
  await phone.tap('table-menu', 'menu-history', 'history-undo');
  await expect(phone.text('Commander damage +7')).toHaveCSS(
    'text-decoration-line',
    'line-through',
  );
  await phone.back();
  await expectLives(phone, 40, 40, 40, 40);
  await expect(phone.find('taken-1-2-0')).toHaveText('0');
});

test('check 11: every value survives a restart, and Undo still works', async ({
  phone,
}) => {
  await phone.startGame({names: ['Zoë']});
  await phone.tap(
    'open-sheet-1',
    'sheet-tab-player',
    'partner-switch',
    'cant-lose-switch',
    'colour-9',
    'sheet-close',
  );
  await phone.tap('open-sheet-2', 'sheet-tab-player', 'concede', 'sheet-close');
  await phone.tap(
    'open-sheet-0',
    'poison-plus',
    'experience-plus',
    'storm-plus',
    'damage-1-1-enter',
    'amount-9',
  );
  await expect(phone.find('delta-0')).toHaveCount(0);
  const panels = phone.page.getByTestId(/^panel-/);
  const before = await panels.allTextContents();
  await phone.relaunch();
  await expect(phone.find('home-resume')).toContainText(/Commander.*Zoë31/);
  await phone.tap('home-resume');
  await expect(panels).toHaveText(before);
  await expect(phone.find('panel-1')).toHaveCSS(
    'background-color',
    'rgb(37, 39, 107)',
  );
  await expectLives(phone, 31, 40, 40, 40);
  await phone.tap('table-undo');
  await expectLives(phone, 40, 40, 40, 40);
});

test('a whole game, with a restart in the middle, ends in a declared winner', async ({
  phone,
}) => {
  await phone.startGame();
  await phone.tap('tile-1-0-0', 'pad-1-21');
  await phone.relaunch();
  await phone.tap('home-resume', 'open-sheet-2', 'action-lose');
  await phone.keyIn(40);
  await expect(phone.find('declare-result')).toHaveCount(0);
  await phone.tap('open-sheet-3', 'sheet-tab-player', 'concede', 'sheet-close');
  await expect(phone.find('declare-result')).toHaveText('Declare winner');
  await phone.tap('declare-result', 'result-back', 'plus-2');
  await expect(phone.find('declare-result')).toHaveCount(0);
  await phone.tap('table-undo', 'declare-result');
  await expect(phone.find('result-title')).toHaveText('Player 1 wins');
  await phone.tap('result-home');
  await expect(phone.find('home-new-game')).toBeVisible();
  await expect(phone.find('home-resume')).toHaveCount(0);
});

test('the back button never leaves the Table', async ({phone}) => {
  await phone.startGame();
  await phone.tap('open-sheet-0');
  await phone.back();
  await expect(phone.find('sheet')).toHaveCount(0);
  await phone.back();
  await phone.tap('menu-home');
  await expect(phone.find('home-resume')).toBeVisible();
});

test('History filters by player', async ({phone}) => {
  await phone.startGame();
  await phone.tap('minus-0', 'plus-1', 'table-menu', 'menu-history');
  await expect(phone.find('history-event')).toHaveText([
    /Player 2/,
    /Player 1/,
  ]);
  await phone.tap('history-filter-0');
  await expect(phone.find('history-event')).toHaveText([/40 → 39/]);
});

for (const [reducedMotion, moves] of [
  ['no-preference', true],
  ['reduce', false],
]) {
  test(`the delta and the sheet follow the motion setting: ${reducedMotion}`, async ({
    phone,
    page,
  }) => {
    await page.emulateMedia({reducedMotion});
    await phone.relaunch();
    await phone.startGame();
    await phone.freezeTime();
    await phone.tapTimes('plus-0', 1);
    const places = new Set();
    for (const ms of [50, 40, 500]) {
      await phone.wait(ms);
      places.add(JSON.stringify(await phone.box('delta-0')));
    }
    expect(places.size).toBe(moves ? 3 : 1);

    await page.evaluate(() => {
      window.animated = false;
      addEventListener('animationstart', () => (window.animated = true));
    });
    await phone.tap('open-sheet-0', 'sheet-close');
    expect(await page.evaluate(() => window.animated)).toBe(moves);
  });
}

test.describe('on a desktop', () => {
  test.use({
    viewport: {width: 1280, height: 900},
    isMobile: false,
    hasTouch: false,
  });

  test('the app plays by mouse and keyboard in a phone-sized frame', async ({
    phone,
  }) => {
    for (const id of [
      'home-new-game',
      'setup-start',
      'minus-0',
      'open-sheet-1',
      'action-lose',
      'amount-5',
      'tile-3-0-0',
      'pad-3-7',
    ]) {
      await phone.find(id).click();
      await phone.pause();
    }
    await phone.find('plus-2').press('Enter');
    await expectLives(phone, 39, 35, 41, 33);
    expect((await phone.box('panel-0')).width).toBe(173);

    for (const id of [
      'table-menu',
      'menu-end',
      'end-draw',
      'result-home',
      'home-history',
    ]) {
      await phone.find(id).click();
      await phone.pause();
    }
    const {x, y} = await phone.centre('past-game');
    const {mouse} = phone.page;
    await mouse.move(x, y);
    await mouse.down();
    await mouse.move(x - 140, y, {steps: 8});
    await mouse.up();
    await phone.find('past-game-delete').click();
    await expect(phone.text('Delete this game?')).toBeVisible();
  });
});
