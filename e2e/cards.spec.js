import {expect, test} from './support/test';

test.describe('with the real network, which reaches nothing', () => {
  test.use({query: '?cards=live'});

  test('check 8: a search says that it needs a connection', async ({
    phone,
    context,
  }) => {
    await phone.tap('home-search');
    await phone.find('search-input').waitFor();
    await context.setOffline(true);
    await phone.search('bolt');
    await expect(phone.text('Search needs a connection')).toBeVisible();
  });
});

test.describe('with the camera refused', () => {
  test.use({query: '?camera=denied'});

  test('check 9: Scan explains, and offers settings and search', async ({
    phone,
  }) => {
    await phone.tap('home-scan');
    await expect(phone.text('Scanning needs the camera')).toBeVisible();
    await expect(phone.text('Open settings')).toBeVisible();
    await phone.tap('scan-search');
    await phone.search('bolt');
    await expect(phone.find('card-result')).toHaveCount(5);
  });
});

test('check 10: a chosen art crop is on the panel after a restart', async ({
  phone,
}) => {
  await phone.startGame();
  await phone.tap('open-sheet-2', 'sheet-tab-player', 'choose-artwork');
  await phone.search('bolt');
  await phone.tap('card-result', 'use-as-background');
  const art = phone.find('panel-2').locator('img');
  await expect(art).toBeVisible();
  await phone.relaunch();
  await phone.tap('home-resume', 'minus-2');
  await expect(art).toHaveJSProperty('naturalWidth', 626);
  await expect(phone.find('life-2')).toHaveText('39');
});

test('a name held in the frame opens its card', async ({phone}) => {
  await phone.tap('home-scan');
  await phone.find('camera-text').fill('Old Thistleback 4GG');
  await expect(phone.text('Legendary Creature — Boar')).toBeVisible();
});
