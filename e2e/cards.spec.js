import {SAMPLE_CARDS} from '../dev/cards/sampleCards';
import {scryfallOf} from '../dev/cards/sampleService';
import {expect, test} from './support/test';

test.describe('with the real network, which reaches nothing', () => {
  test.use({query: '?cards=live'});

  test('check 8: a search says that it needs a connection', async ({
    phone,
    context,
  }) => {
    await phone.find('home-search').waitFor();
    await context.setOffline(true);
    await phone.tap('home-search');
    await phone.search('bolt');
    await expect(phone.text('Search needs a connection')).toBeVisible();
  });

  test('artwork loads once the connection is back, and shows offline after Clear cache', async ({
    phone,
    page,
    context,
  }) => {
    const art_crop = 'https://images.test/art.jpg';
    const answer = scryfallOf([{...SAMPLE_CARDS[0], image_uris: {art_crop}}]);
    const picture = await page.screenshot({type: 'jpeg'});
    await page.route('https://api.scryfall.com/**', async route =>
      route.fulfill({json: await answer(route.request().url()).json()}),
    );
    const art = phone.find('panel-0').locator('img');
    await phone.startGame();
    await phone.tap('open-sheet-0', 'sheet-tab-player', 'choose-artwork');
    await phone.search('bolt');
    await phone.tap('card-result');
    await context.setOffline(true);
    await phone.tap('use-as-background');
    await phone.find('life-0').waitFor();
    await expect(art).toHaveCount(0);

    await page.route(art_crop, route => route.fulfill({body: picture}));
    await context.setOffline(false);
    await expect(art).toHaveJSProperty('naturalWidth', 390);

    await phone.tap(
      'table-menu',
      'menu-home',
      'home-settings',
      'settings-clear-cache',
    );
    await phone.text('Cache cleared').waitFor();
    await page.unroute(art_crop);
    await phone.relaunch();
    await phone.tap('home-resume');
    await expect(art).toHaveAttribute('src', /^data:/);
    await expect(art).toHaveJSProperty('naturalWidth', 390);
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
