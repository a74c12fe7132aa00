import type {KeyValueStorage} from '../../types/device';
import {openDatabase} from './database';
import {NoAnswer, inTime} from './inTime';
import {encodeRecord} from './records';

const RETRY_MS = 2000;

/** The text to store, made only when it is written; null removes the key. */
type Unsaved = (() => string) | null;
type Batch = (readonly [key: string, text: Unsaved])[];

/** The one writer of a database. Reads through it see changes that are not stored yet. */
export interface Saver {
  /** Everything put in one turn of the event loop is stored together or not at all. */
  put(key: string, data: unknown): void;
  putText(key: string, text: string): void;
  remove(keys: string[]): void;
  read(keys: string[]): Promise<(string | null)[]>;
  keys(): Promise<string[]>;
  /** Ends when everything is stored, or storing it has failed for now. */
  flush(): Promise<void>;
}

/** `onResult` hears of each failure, and when nothing is left to store. */
export const createSaver = (
  storage: KeyValueStorage,
  onResult: (result: 'saved' | 'refused' | 'unanswered') => void,
): Saver => {
  const database = openDatabase(storage);
  const unsaved = new Map<string, Unsaved>();
  let writing: Promise<void> | undefined;
  let retry: ReturnType<typeof setTimeout> | undefined;

  const markSaved = (batch: Batch): void => {
    for (const [key, text] of batch) {
      if (unsaved.get(key) === text) {
        unsaved.delete(key);
      }
    }
    if (unsaved.size === 0) {
      onResult('saved');
    }
  };

  /** Says whether the batch was stored in time. One that is stored later still counts as saved. */
  const follow = (batch: Batch, storing: Promise<void>): Promise<boolean> =>
    inTime(storing.then(() => markSaved(batch))).then(
      () => true,
      error => {
        if (unsaved.size > 0) {
          onResult(error instanceof NoAnswer ? 'unanswered' : 'refused');
        }
        return false;
      },
    );

  const writeAll = (): Promise<boolean> | false => {
    const batch = Array.from(unsaved).flatMap(([key, text]) =>
      text ? [[key, text] as const] : [],
    );
    const texts = Object.fromEntries(batch.map(([key, text]) => [key, text()]));
    return batch.length > 0 && follow(batch, database.write(texts));
  };

  const removeAll = (): Promise<boolean> | false => {
    const batch = Array.from(unsaved).filter(([, text]) => !text);
    const keys = batch.map(([key]) => key);
    return batch.length > 0 && follow(batch, database.remove(keys));
  };

  const drain = async (): Promise<void> => {
    clearTimeout(retry);
    // The rest of this turn's changes join the batch, and React draws them first.
    await Promise.resolve();
    while (unsaved.size > 0) {
      const wrote = await writeAll();
      // On a full phone, removing is what lets the next write through.
      const removed = await removeAll();
      if (!wrote && !removed) {
        retry = setTimeout(flush, RETRY_MS);
        break;
      }
    }
    writing = undefined;
  };

  const flush = async (): Promise<void> => {
    if (unsaved.size > 0) {
      writing ??= drain();
    }
    await writing;
  };

  const change = (key: string, text: Unsaved): void => {
    unsaved.set(key, text);
    writing ??= drain();
  };

  return {
    flush,
    put: (key, data) => change(key, () => encodeRecord(data)),
    putText: (key, text) => change(key, () => text),
    remove: keys => keys.forEach(key => change(key, null)),
    async read(keys) {
      const pending = new Map(unsaved);
      const stored = await database.read(keys);
      return keys.map((key, index) =>
        pending.has(key) ? (pending.get(key)?.() ?? null) : stored[index],
      );
    },
    async keys() {
      const pending = new Map(unsaved);
      const stored = await database.keys();
      return pending.size === 0
        ? stored
        : Array.from(new Set([...stored, ...pending.keys()])).filter(
            key => pending.get(key) !== null,
          );
    },
  };
};
