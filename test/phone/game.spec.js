import {expect, expectLives, startGame, test} from './support';

test('a game is played to a winner, across a restart', async ({phone}) => {
  await phone.tap('home-new-game', 'setup-players-4', 'setup-layout-facing');
  await phone.type('setup-name-3', 'Éowyn');
  await phone.submit();
  await phone.tap('setup-start');
  expectLives(phone, 40, 40, 40, 40);

  const holding = await phone.down('minus-0');
  expectLives(phone, 39, 40, 40, 40);
  for (const half of ['plus-1', 'plus-1', 'minus-2', 'plus-1']) {
    await phone.press(half, 50);
    await phone.wait(200);
  }
  await phone.up(holding);
  expectLives(phone, 34, 43, 39, 40);

  await phone.down('plus-3');
  expectLives(phone, 34, 43, 39, 41);
  await phone.cancel();
  await phone.wait(2000);
  expectLives(phone, 34, 43, 39, 40);

  await phone.tap('open-sheet-0', 'damage-3-0-enter', 'amount-21');
  expectLives(phone, 13, 43, 39, 40);
  expect(phone.text('out-0')).toMatch(/commander/i);

  await phone.relaunch();
  await phone.tap('home-resume');
  expectLives(phone, 13, 43, 39, 40);
  await phone.tap('table-undo');
  expectLives(phone, 34, 43, 39, 40);
  expect(phone.has('out-0')).toBe(false);
  await phone.tap('table-redo');

  await phone.tap('open-sheet-1', ...Array(10).fill('poison-plus'));
  await phone.tap('sheet-close');
  expect(phone.text('out-1')).toMatch(/poison/i);
  await phone.tap('open-sheet-2', 'action-lose', 'amount-other');
  await phone.tap('key-3', 'key-9', 'key-ok');
  expectLives(phone, 13, 43, 0, 40);

  await phone.tap('declare-result');
  expect(phone.text('result-title')).toMatch(/Éowyn.? wins/);
  await phone.relaunch();
  expect(phone.has('home-resume')).toBe(false);
  await phone.tap('home-history');
  expect(phone.text('past-game')).toMatch(/Éowyn.? wins/);
});

test('six fingers count at once, each for its own seat', async ({phone}) => {
  await startGame(phone, 6);
  const fingers = [];
  for (let seat = 0; seat < 6; seat++) {
    fingers.push(await phone.down(`${seat % 2 ? 'plus' : 'minus'}-${seat}`));
  }
  await phone.wait(200);
  for (const finger of fingers) {
    await phone.up(finger);
    await phone.wait(150);
  }
  expectLives(phone, 39, 42, 37, 44, 35, 46);
});

test('two sideways seats enter hits in their own panels at once', async ({
  phone,
}) => {
  await startGame(phone);
  await phone.tap('tile-0-1-0', 'tile-2-3-0');
  const fingers = [await phone.down('pad-0-7'), await phone.down('pad-2-12')];
  for (const finger of fingers) {
    await phone.up(finger);
  }
  expectLives(phone, 33, 40, 28, 40);
  expect(phone.texts(/^taken-(0-1|2-3)-0$/)).toEqual(['7', '12']);
});

test('a sheet works beside a resting finger, and a double tap acts once', async ({
  phone,
}) => {
  await startGame(phone, 2);
  const resting = await phone.down('plus-1');
  await phone.move(resting, 'minus-1');
  await phone.tap('open-sheet-0', 'action-lose');
  await phone.doubleTap('amount-7');
  expectLives(phone, 33, 41);
});

test('a hold at a sideways seat lasts until the finger slides off', async ({
  phone,
}) => {
  await startGame(phone);
  const finger = await phone.down('plus-0');
  const {y, height} = phone.box('plus-0');
  await phone.move(finger, {x: finger.x, y: y + height - 2});
  await phone.wait(350);
  expectLives(phone, 42, 40, 40, 40);
  await phone.move(finger, 'minus-0');
  await phone.wait(1000);
  await phone.up(finger);
  expectLives(phone, 42, 40, 40, 40);
});

test('going to the background ends a hold, and keeps its steps', async ({
  phone,
}) => {
  await startGame(phone, 2);
  await phone.down('minus-0');
  await phone.wait(500);
  await phone.setAppState('background');
  await phone.wait(5000);
  await phone.relaunch();
  await phone.tap('home-resume');
  expectLives(phone, 37, 40);
});

test('a scroll that starts on a stepper changes nothing, however late its cancel', async ({
  phone,
}) => {
  await startGame(phone, 2);
  await phone.tap('open-sheet-0');
  const finger = await phone.down('poison-plus');
  expect(phone.text('poison-value')).toBe('1');
  await phone.beginScroll(finger);
  await phone.wait(1000);
  await phone.cancel();
  expect(phone.text('poison-value')).toBe('0');
});

test('a screen reader starts a game and enters a hit', async ({phone}) => {
  for (const control of [
    'home-new-game',
    'setup-players-2',
    'setup-start',
    'plus-1',
    'open-sheet-0',
    'damage-1-0-enter',
    'amount-7',
  ]) {
    await phone.activate(control);
  }
  expectLives(phone, 33, 41);
});

test(
  'Android’s back button closes a sheet, and never leaves the game',
  {tag: '@android'},
  async ({phone}) => {
    await startGame(phone, 2);
    await phone.tap('open-sheet-0');
    await phone.back();
    expect(phone.has('sheet')).toBe(false);
    await phone.back();
    expect(phone.has('menu-home')).toBe(true);
    await phone.back();
    expect(phone.has('menu-home')).toBe(false);
    expectLives(phone, 40, 40);
  },
);
