import {longGame, storedGames} from '../test/support/sampleGames';
import {expect, expectLives, test} from './support/test';

test('check 6: three d6 show three values and their sum, and are logged', async ({
  phone,
}) => {
  await phone.startGame();
  await phone.tap(
    'table-menu',
    'menu-dice',
    'dice-sides-6',
    'dice-count-plus',
    'dice-count-plus',
    'dice-player-1',
    'dice-roll',
  );
  await expect(phone.find('dice-result')).toHaveText([
    /^[1-6]$/,
    /^[1-6]$/,
    /^[1-6]$/,
  ]);
  const [a, b, c] = (await phone.find('dice-result').allTextContents()).map(
    Number,
  );
  await expect(phone.find('dice-sum')).toHaveText(String(a + b + c));
  await phone.back();
  await phone.tap('table-menu', 'menu-history');
  await expect(phone.find('history-event')).toHaveText([
    new RegExp(`Player 2.*Dice 3d6: ${a + b + c}`),
  ]);
  await expect(phone.find('history-undo')).toBeDisabled();
});

test('a past game opens read-only, and a swipe alone deletes nothing', async ({
  phone,
}) => {
  const won = player =>
    longGame(5, player, {
      type: 'finish',
      outcome: {result: 'winner', winnerPlayerId: `p${player}`},
    });
  await phone.seed(await storedGames([won(1), won(2)]));
  await phone.tap('home-history');
  await expect(phone.find('past-game')).toHaveText([
    /^Player 2 wins.*Commander.*Player\s6/,
    /^Player 1 wins/,
  ]);
  await phone.tap('past-game');
  await expect(phone.find('history-event')).toHaveCount(5);
  await expect(phone.find('history-undo')).toHaveCount(0);
  await phone.back();
  await phone.swipe('past-game', -180, 0);
  await expect
    .poll(async () => (await phone.find('past-game').first().boundingBox()).x)
    .toBeLessThan(-100);
  await expect(phone.find('past-game')).toHaveCount(2);
  await phone.tap('past-game-delete', 'confirm-yes');
  await expect(phone.find('past-game')).toHaveCount(1);
  await phone.relaunch();
  await phone.tap('home-history');
  await expect(phone.find('past-game')).toHaveText([/^Player 1 wins/]);
});

test('a past game is deleted from its own page', async ({phone}) => {
  const draw = {type: 'finish', outcome: {result: 'draw'}};
  await phone.seed(await storedGames([longGame(5, 0, draw)]));
  await phone.tap('home-history', 'past-game', 'delete-game');
  await phone.back();
  await expect(phone.find('confirm-yes')).toHaveCount(0);
  await phone.tap('delete-game', 'confirm-yes');
  await expect(phone.text('No past games')).toBeVisible();
  await phone.back();
  await expect(phone.find('home-new-game')).toBeVisible();
});

test('settings survive a restart and take effect', async ({phone}) => {
  await phone.tap(
    'home-settings',
    'settings-format-modern',
    'settings-haptics',
  );
  await phone.relaunch();
  await phone.tap('home-settings');
  await expect(phone.find('settings-haptics')).not.toBeChecked();
  await expect(phone.find('settings-keep-awake')).toBeChecked();
  await phone.back();
  await phone.startGame({players: 2});
  await expectLives(phone, 20, 20);
});
