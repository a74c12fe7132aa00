import type {KeyValueStorage} from '../../types/device';
import {encodeRecord} from './records';

const RETRY_MS = 2000;
/** SQLite on older Android takes at most 999 keys in a query. */
const KEYS_PER_QUERY = 500;

/** The text to store, made only when it is written; null removes the key. */
type Change = (() => string) | null;

/** The one writer of a database. Reads through it see changes that are not stored yet. */
export interface Saver {
  /** Everything put in one turn of the event loop is stored together or not at all. */
  put(key: string, data: unknown): void;
  putText(key: string, text: string): void;
  remove(keys: string[]): void;
  read(keys: string[]): Promise<(string | null)[]>;
  keys(): Promise<string[]>;
  flush(): Promise<void>;
}

const inBatches = (keys: string[]): string[][] =>
  Array.from({length: Math.ceil(keys.length / KEYS_PER_QUERY)}, (_, batch) =>
    keys.slice(batch * KEYS_PER_QUERY, (batch + 1) * KEYS_PER_QUERY),
  );

export const createSaver = (
  storage: KeyValueStorage,
  onResult: (saved: boolean) => void,
): Saver => {
  const unsaved = new Map<string, Change>();
  let writing: Promise<void> | undefined;
  let retry: ReturnType<typeof setTimeout> | undefined;

  const writeBatch = async (): Promise<void> => {
    const batch = [...unsaved];
    const entries = batch.flatMap(([key, text]) =>
      text ? [[key, text()]] : [],
    );
    if (entries.length > 0) {
      await storage.setMany(Object.fromEntries(entries));
    }
    for (const keys of inBatches(
      batch.flatMap(([key, text]) => (text ? [] : key)),
    )) {
      await storage.removeMany(keys);
    }
    for (const [key, written] of batch) {
      if (unsaved.get(key) === written) {
        unsaved.delete(key);
      }
    }
  };

  const drain = async (): Promise<void> => {
    clearTimeout(retry);
    // The rest of this turn's changes join the batch, and React draws them first.
    await Promise.resolve();
    try {
      while (unsaved.size > 0) {
        await writeBatch();
      }
    } catch {
      retry = setTimeout(flush, RETRY_MS);
    }
    writing = undefined;
    onResult(unsaved.size === 0);
  };

  const flush = async (): Promise<void> => {
    if (unsaved.size > 0) {
      writing ??= drain();
    }
    await writing;
  };

  const change = (key: string, text: Change): void => {
    unsaved.set(key, text);
    flush();
  };

  return {
    flush,
    put: (key, data) => change(key, () => encodeRecord(data)),
    putText: (key, text) => change(key, () => text),
    remove: keys => keys.forEach(key => change(key, null)),
    async read(keys) {
      const pending = new Map(unsaved);
      const batches = await Promise.all(
        inBatches(keys).map(batch => storage.getMany(batch)),
      );
      const stored: Record<string, string | null> = Object.assign(
        {},
        ...batches,
      );
      return keys.map(
        key => (pending.has(key) ? pending.get(key)?.() : stored[key]) ?? null,
      );
    },
    async keys() {
      const pending = new Map(unsaved);
      const all = new Set([...(await storage.getAllKeys()), ...pending.keys()]);
      return [...all].filter(key => pending.get(key) !== null);
    },
  };
};
