import {createCardLibrary} from '../../src/state/cardLibrary';
import {RECORDS} from '../support/fakeCardSource';
import {fakeDevice} from '../support/fakeDevice';
import {memoryStorage} from '../support/memoryStorage';

test('the recent searches and cards that 1.0 stored open offline', async () => {
  const searches = [{query: 'bolt', at: 1}];
  const stored = data => JSON.stringify({version: 1, data});
  const {recentSearches, foundCards, source} = createCardLibrary(
    fakeDevice({
      isOnline: async () => false,
      cardStorage: memoryStorage({
        index: stored([
          ['recentCards', 400],
          ['recentSearches', 50],
        ]),
        recentCards: stored(RECORDS),
        recentSearches: stored(searches),
      }),
    }),
  );
  expect(await recentSearches.read()).toEqual(searches);
  expect(await foundCards.read()).toEqual(RECORDS);
  expect(await source.named('Puddle Oracle')).toEqual(RECORDS[1]);
});

test('Clear cache keeps a copy of artwork for as long as it is in use', async () => {
  const images = new Map(
    ['a', 'b', 'c'].map(url => [url, new TextEncoder().encode(url).buffer]),
  );
  const device = fakeDevice({
    readCachedImage: async url => images.get(url),
    clearImageCache: async () => images.clear(),
  });
  let inUse = ['a', 'b', 'never loaded'];
  const {clearCache} = createCardLibrary(device, () => inUse);
  expect(await clearCache()).toBe(true);
  expect([images.size, Object.keys(device.artworkStorage.data)]).toEqual([
    0,
    ['a', 'b'],
  ]);
  inUse = ['b'];
  await clearCache();
  expect(device.artworkStorage.data).toEqual({
    b: 'data:image/jpeg;base64,Yg==',
  });
});

test('Clear cache fails, and spares the images, if artwork cannot be copied out', async () => {
  const device = fakeDevice({
    readCachedImage: () => Promise.reject(new Error('unreadable')),
  });
  expect(await createCardLibrary(device, () => ['a']).clearCache()).toBe(false);
  expect(device.clearImageCache).not.toHaveBeenCalled();
});
