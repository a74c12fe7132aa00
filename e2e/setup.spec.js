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
