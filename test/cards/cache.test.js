import * as v from 'valibot';
import {createCache} from '../../src/services/cards/cache';
import {withCache} from '../../src/services/cards/cachedSource';
import {CardError} from '../../src/services/cards/cardError';
import {RECORDS, fakeCardSource} from '../support/fakeCardSource';
import {memoryStorage} from '../support/memoryStorage';

jest.useFakeTimers();

const DAY = 24 * 3_600_000;

test.each([
  ['search', 'Bolt'],
  ['suggest', 'Bo'],
  ['named', 'Kettle'],
  ['exactly', 'No Such Card'],
  ['byId', 'card-0'],
  ['rulings', 'card-0'],
])(
  '%s is cached for 24 hours, and after that still serves offline',
  async (call, subject) => {
    const source = fakeCardSource();
    const cached = withCache(source, createCache(memoryStorage()));
    const first = await cached[call](subject);
    jest.advanceTimersByTime(DAY - 1);
    expect(await cached[call](` ${subject.toLowerCase()}`)).toEqual(first);
    expect(source[call]).toHaveBeenCalledTimes(1);
    jest.advanceTimersByTime(1);
    source.offline = true;
    expect(await cached[call](subject)).toEqual(first);
    expect(source[call]).toHaveBeenCalledTimes(2);
    source.error = new CardError('notFound');
    await expect(cached[call](subject)).rejects.toBe(source.error);
  },
);

test.each([
  ['search', 'bolt'],
  ['named', 'kettle'],
  ['byId', 'card-0'],
])(
  'offline, a card that %s stored opens by its name or id',
  async (call, subject) => {
    const source = fakeCardSource();
    const cached = withCache(source, createCache(memoryStorage()));
    await cached[call](subject);
    source.offline = true;
    expect(await cached.named('KETTLE BOLT')).toEqual(RECORDS[0]);
    expect(await cached.byId('card-0')).toEqual(RECORDS[0]);
    await expect(cached.named('Bolt')).rejects.toMatchObject({
      failure: 'unavailable',
    });
  },
);

test('a slow look-up does not hold up a cached one', async () => {
  const source = fakeCardSource();
  const cached = withCache(source, createCache(memoryStorage()));
  await cached.named('kettle');
  source.delay = 5000;
  expect(
    await Promise.race([cached.named('puddle'), cached.named('kettle')]),
  ).toEqual(RECORDS[0]);
});

test('a broken or damaged cache is a miss', async () => {
  const fail = () => Promise.reject(new Error('disk'));
  for (const storage of [
    {getMany: fail},
    memoryStorage({'named:kettle': '{"version":1,"data":{}}', index: '?'}),
  ]) {
    expect(
      await withCache(fakeCardSource(), createCache(storage)).named('kettle'),
    ).toEqual(RECORDS[0]);
  }
});

test.each([
  [400, 10],
  [30, 500_000],
])(
  'after %d entries of %d characters the cache is within its caps, and has what must last',
  async (count, size) => {
    const storage = memoryStorage({unlisted: 'x'});
    const cache = createCache(storage, ['lasting']);
    cache.put('lasting', 'x'.repeat(size));
    for (let entry = 1; entry <= count; entry++) {
      cache.put(`entry${entry}`, 'x'.repeat(size));
    }
    cache.put('huge', '語'.repeat(400_000));
    expect(await cache.get(`entry${count}`, v.string())).toHaveLength(size);
    expect(await cache.get('lasting', v.string())).toHaveLength(size);
    expect(
      ['entry1', 'huge', 'unlisted'].filter(key => key in storage.data),
    ).toEqual([]);
    expect(Object.keys(storage.data).length).toBeLessThanOrEqual(301);
    expect(Object.values(storage.data).join('').length).toBeLessThan(4_000_000);
  },
);
