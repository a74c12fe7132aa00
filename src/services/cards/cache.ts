import * as v from 'valibot';
import type {KeyValueStorage} from '../../types/device';
import type {Schema} from '../../types/schema';
import {decodeRecord, encodeRecord} from '../storage/records';

const MAX_ENTRIES = 300;
/** In UTF-8 bytes. */
const MAX_TOTAL_SIZE = 4_000_000;
const MAX_ENTRY_SIZE = 900_000;

const INDEX = 'index';
/** Keys and their sizes, newest first. */
const IndexSchema = v.array(v.tuple([v.string(), v.number()]));

/** A capped store for what can be fetched again. Whatever goes wrong is a miss. */
export interface Cache {
  get<T>(key: string, schema: Schema<T>): Promise<T | undefined>;
  /** Every entry of this shape. */
  all<T>(schema: Schema<T>): Promise<T[]>;
  put(key: string, value: unknown): void;
  update<T>(key: string, schema: Schema<T>, change: (value?: T) => T): void;
}

/** The oldest entries make way for new ones, except those whose keys are `lasting`. */
export const createCache = (
  storage: KeyValueStorage,
  lasting: string[] = [],
): Cache => {
  let queue: Promise<unknown> = Promise.resolve();
  const inTurn = <T>(task: () => Promise<T>): Promise<T | undefined> => {
    const result = queue.then(task).catch(() => undefined);
    queue = result;
    return result;
  };

  const read = async <T>(
    key: string,
    schema: Schema<T>,
  ): Promise<T | undefined> =>
    decodeRecord(schema, (await storage.getMany([key]))[key]).value;

  const write = async (key: string, value: unknown): Promise<void> => {
    // Reading first also lets the screen draw a reply before it is encoded.
    const index = (await read(INDEX, IndexSchema)) ?? [];
    const stored = await storage.getAllKeys();
    const text = encodeRecord(value);
    let total = new TextEncoder().encode(text).length;
    if (total > MAX_ENTRY_SIZE) {
      return;
    }
    const kept = new Map([[key, total]]);
    const first = index.filter(([other]) => lasting.includes(other));
    for (const [other, size] of [...first, ...index]) {
      if (
        !kept.has(other) &&
        kept.size < MAX_ENTRIES &&
        total + size <= MAX_TOTAL_SIZE
      ) {
        kept.set(other, size);
        total += size;
      }
    }
    // Going by the real keys also clears out what a lost index no longer lists.
    const evicted = stored.filter(other => other !== INDEX && !kept.has(other));
    if (evicted.length > 0) {
      await storage.removeMany(evicted);
    }
    await storage.setMany({[key]: text, [INDEX]: encodeRecord([...kept])});
  };

  const get: Cache['get'] = (key, schema) => inTurn(() => read(key, schema));

  return {
    get,
    async all(schema) {
      const index = (await get(INDEX, IndexSchema)) ?? [];
      const values = await Promise.all(index.map(([key]) => get(key, schema)));
      return values.filter(value => value !== undefined);
    },
    put: (key, value) => inTurn(() => write(key, value)),
    update: (key, schema, change) =>
      inTurn(async () => write(key, change(await read(key, schema)))),
  };
};
