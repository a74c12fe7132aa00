import {WINDOWS} from '../test/phone/harness/windows';
import {
  expect,
  expectLives,
  overlays,
  setSystemBars,
  test,
} from './support/test';

/** Taps controls, each of which must be wholly in view with no scrolling, until nothing is open. */
const job = async (phone, ...controls) => {
  for (const control of controls) {
    await expect(phone.find(control)).toBeInViewport({ratio: 0.99});
    await phone.tap(control);
  }
  await expect(overlays(phone)).toHaveCount(0);
};

const startGame = async (phone, options) => {
  await setSystemBars(phone, WINDOWS.usual);
  await phone.startGame(options);
  await phone.freezeTime();
};

const HIT_OF_7 = ['tile-0-1-0', 'pad-0-7'];

for (const [players, most] of [
  [4, 21],
  [6, 10],
]) {
  test(`among ${players} players, any hit from 1 to ${most} takes 2 touches`, async ({
    phone,
  }) => {
    await startGame(phone, {players});
    for (let amount = 1; amount <= most; amount++) {
      await job(phone, 'tile-0-1-0', `pad-0-${amount}`);
      await expect(phone.find('taken-0-1-0')).toHaveText(String(amount));
      await expectLives(phone, 40 - amount, ...Array(players - 1).fill(40));
      await phone.tap('table-undo');
    }
  });
}

for (const [keyword, lives, poison] of [
  ['lifelink', [33, 47, 40, 40], []],
  ['infect', [40, 40, 40, 40], ['7']],
]) {
  test(`the first hit with ${keyword} takes 4, and later ones 2`, async ({
    phone,
  }) => {
    await startGame(phone);
    await job(phone, 'tile-0-1-0', 'pad-0-more', `hit-${keyword}`, 'amount-4');
    await job(phone, 'tile-0-1-0', 'pad-0-3');
    await expectLives(phone, ...lives);
    await expect(phone.find('counter-0-poison')).toHaveText(poison);
  });
}

test('losing up to 21 life takes 2', async ({phone}) => {
  await startGame(phone);
  await job(phone, 'lose-2', 'pad-2-21');
  await expectLives(phone, 40, 40, 19, 40);
});

for (const lives of [
  [49, 37, 37, 37],
  [55, 37, 37, 37, 37, 37],
]) {
  test(`draining 3 among ${lives.length} players takes 3`, async ({phone}) => {
    await startGame(phone, {players: lives.length});
    await job(phone, 'open-sheet-0', 'action-drain', 'amount-3');
    await expectLives(phone, ...lives);
  });
}

test('setting life to 1,000 takes 8', async ({phone}) => {
  await startGame(phone);
  const digits = [...'1000'].map(digit => `key-${digit}`);
  await job(
    phone,
    'open-sheet-3',
    'action-set',
    'amount-other',
    ...digits,
    'key-ok',
  );
  await expectLives(phone, 40, 40, 40, 1000);
});

test('Undo and Redo take 1 each, and say what they did', async ({phone}) => {
  await startGame(phone);
  await phone.tap(...HIT_OF_7);
  await job(phone, 'table-undo');
  await expect(phone.find('table-message')).toHaveText(
    /Undid commander damage \+7.*Player 1/,
  );
  await expectLives(phone, 40, 40, 40, 40);
  await job(phone, 'table-redo');
  await expect(phone.find('table-message')).toContainText('Redid');
  await expectLives(phone, 33, 40, 40, 40);
});

test('correcting a wrong attacker, three actions later, takes 4', async ({
  phone,
}) => {
  await startGame(phone);
  await phone.tap(...HIT_OF_7, 'minus-0', 'plus-2', 'tile-0-1-0', 'pad-0-5');
  const row = phone.find('history-event').filter({hasText: '+7'});
  await job(phone, 'table-menu', 'menu-history', row, 'event-source-2-0');
  await phone.tap(phone.page.getByLabel(/back$/));
  await expect(phone.page.getByTestId(/^taken-0-/)).toHaveText(['5', '7', '0']);
  await expectLives(phone, 27, 40, 41, 40);
});

test('a rematch takes 1', async ({phone}) => {
  await startGame(phone, {names: ['Zoë']});
  await phone.tap(...HIT_OF_7, 'table-menu', 'menu-end', 'end-draw');
  await expect(phone.find('result-title')).toHaveText('Draw');
  await job(phone, 'result-rematch');
  await expectLives(phone, 40, 40, 40, 40);
  await expect(phone.find('name-0')).toHaveText('Zoë');
});
