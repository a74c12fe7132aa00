import app from '../../app.json';
import {CACHED_IMAGE} from './harness/native/network';
import {expect, search, startGame, test} from './support';

const HEADERS = {
  'user-agent': `Tallyward/${app.version}`,
  accept: 'application/json;q=0.9,*/*;q=0.8',
};

const lowerCased = headers => Object.fromEntries(new Headers(headers));

const images = ({system}) =>
  system.fabric.shown
    .filter(({type}) => type === 'FastImageView')
    .map(({props}) => props.source);

const isAwake = ({system}) =>
  system.calls.findLast(({name}) => name.includes('KeepAwake'))?.name ===
  'ReactNativeKCKeepAwake.activate';

const switchOff = async (phone, setting) => {
  await phone.relaunch();
  await phone.tap('home-settings', setting);
  await phone.relaunch();
};

test('a step is in storage before the finger lifts', async ({phone}) => {
  await startGame(phone, 1);
  await phone.down('minus-0');
  await phone.relaunch();
  await phone.tap('home-resume');
  expect(phone.text('life-0')).toBe('39');
});

test('a step ticks as the finger lands, unless haptics are off', async ({
  phone,
}) => {
  const ticks = () =>
    phone.calls('RNHapticFeedback.trigger').map(([kind]) => kind);
  await startGame(phone);
  const finger = await phone.down('plus-0');
  expect(ticks()).toEqual(['impactLight']);
  await phone.up(finger);
  expect(ticks()).toEqual(['impactLight']);

  await switchOff(phone, 'settings-haptics');
  await phone.tap('home-resume', 'plus-0');
  expect(phone.text('life-0')).toBe('42');
  expect(ticks()).toEqual([]);
});

test('the screen stays awake during a game, unless that is off', async ({
  phone,
}) => {
  expect(isAwake(phone)).toBe(false);
  await startGame(phone);
  expect(isAwake(phone)).toBe(true);
  await phone.tap('table-menu', 'menu-dice');
  await phone.back();
  expect(isAwake(phone)).toBe(true);
  await phone.tap('table-menu', 'menu-end', 'end-draw');
  expect(isAwake(phone)).toBe(false);

  await switchOff(phone, 'settings-keep-awake');
  await startGame(phone);
  expect(isAwake(phone)).toBe(false);
});

test('a game sends no request, and loads no camera library', async ({
  phone,
}) => {
  await startGame(phone);
  await phone.tap('minus-0');
  await phone.wait(120_000);
  expect(phone.system.network.requests).toEqual([]);
  expect(phone.calls('NitroModules.install')).toEqual([]);
  await phone.tap('table-menu', 'menu-home', 'home-scan');
  expect(phone.calls('NitroModules.install')).toHaveLength(1);
});

test('requests and images carry the headers that Scryfall asks for', async ({
  phone,
}) => {
  await phone.tap('home-search');
  await search(phone, 'bolt');
  const sources = images(phone);
  await phone.tap('card-result');
  sources.push(...images(phone));
  const {requests} = phone.system.network;
  expect(requests.map(({url}) => url)).toEqual([
    expect.stringMatching('^https://api.scryfall.com/cards/autocomplete.*bolt'),
    expect.stringMatching('^https://api.scryfall.com/cards/search.*bolt'),
    expect.stringMatching('^https://api.scryfall.com/cards/.*/rulings$'),
  ]);
  expect(sources).toHaveLength(6);
  for (const {headers} of [...requests, ...sources]) {
    expect(lowerCased(headers)).toEqual(HEADERS);
  }
});

test('offline, a search says so and sends nothing', async ({phone}) => {
  phone.system.network.online = false;
  await phone.tap('home-search');
  await search(phone, 'bolt');
  expect(phone.text()).toContain('Search needs a connection');
  expect(phone.system.network.requests).toEqual([]);
});

test('Clear cache empties the cards and images, and keeps the game and its artwork', async ({
  phone,
}) => {
  const {storage} = phone.launch;
  await startGame(phone, 2);
  await phone.tap('open-sheet-0', 'sheet-tab-player', 'choose-artwork');
  await search(phone, 'bolt');
  await phone.tap('card-result', 'use-as-background');
  const [{uri}] = images(phone);
  expect(storage['tallyward-cards']).not.toEqual({});

  await phone.tap('table-menu', 'menu-home', 'home-settings');
  await phone.tap('settings-clear-cache');
  expect(phone.calls('FastImageView.clearDiskCache')).toHaveLength(1);
  expect(storage['tallyward-cards']).toEqual({});
  expect(storage['tallyward-artwork']).toEqual({[uri]: CACHED_IMAGE});
  await phone.relaunch();
  await phone.tap('home-resume');
  expect(images(phone)).toHaveLength(1);
});
