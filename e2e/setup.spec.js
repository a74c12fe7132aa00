import {expect, expectLives, test} from './support/test';

test('setup refuses a starting life out of range, and remembers the group', async ({
  phone,
}) => {
  await phone.tap('home-new-game');
  await phone.find('setup-life').fill('1000');
  await phone.find('setup-name-1').fill('  Émile ');
  await phone.tap('setup-players-3', 'setup-layout-sides', 'setup-start');
  await expect(phone.text('from 1 to 999')).toBeInViewport();
  await phone.tap('setup-format-modern', 'setup-start');
  await expectLives(phone, 20, 20, 20);
  await phone.relaunch();
  await phone.tap('home-new-game');
  await expect(phone.find('setup-name-1')).toHaveValue('Émile');
  await expect(phone.find('setup-layout-sides')).toBeChecked();
  await phone.tap('setup-players-2');
  await expect(phone.find('setup-layout-facing')).toBeChecked();
  await phone.tap('setup-players-3', 'setup-start');
  await expect(phone.text('A game is still going')).toBeVisible();
  await phone.tap('confirm-discard');
  await expectLives(phone, 40, 40, 40);
});

const MIDNIGHT = 'rgb(37, 39, 107)';

test('a player’s colour and commander follow them to another seat', async ({
  phone,
}) => {
  await phone.startGame({names: ['Sam', 'Ann']});
  await phone.tap('open-sheet-0', 'sheet-tab-player', 'colour-9');
  await phone.find('commander-name-0').fill('Old Oak');
  await phone.tap(
    'sheet-close',
    'table-menu',
    'menu-end',
    'end-draw',
    'result-change-players',
  );
  for (const typed of ['', 'Sam', 'Samantha']) {
    await phone.find('setup-name-0').fill(typed);
  }
  await expect(phone.find('setup-brings-0')).toHaveCount(0);
  await phone.find('setup-name-2').fill('sam ');
  await expect(phone.find('setup-brings-2')).toHaveText('Old Oak');
  await phone.tap('setup-swap-2', 'setup-swap-1', 'setup-start');
  await expect(phone.find('panel-1')).toHaveCSS('background-color', MIDNIGHT);
  await expect(phone.find('panel-0')).not.toHaveCSS(
    'background-color',
    MIDNIGHT,
  );
  await expect(phone.find('panel-2')).toContainText('Ann');
});

test.describe('on a small phone', () => {
  test.use({viewport: {width: 320, height: 568}});

  test('the first and last of six seats are swapped without scrolling between them', async ({
    phone,
  }) => {
    await phone.tap('home-new-game', 'setup-players-6');
    await phone.find('setup-name-5').fill('W'.repeat(20));
    await phone.tap('setup-swap-5');
    await expect(phone.find('setup-swap-0')).toBeInViewport({ratio: 1});
    await phone.tap('setup-swap-0');
    await expect(phone.find('setup-name-0')).toHaveValue('W'.repeat(20));
    await expect(phone.find('setup-name-5')).toHaveValue('');
  });
});
