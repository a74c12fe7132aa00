import type {KeyValueStorage} from '../../types/device';
import {inTime} from './inTime';
import {readValues, removeValues} from './queries';

/** Storage in which the last change asked for wins, whatever order the changes land in. */
export interface Database {
  keys(): Promise<string[]>;
  read(keys: string[]): Promise<(string | null)[]>;
  /** Writes all of the texts or none. */
  write(texts: Record<string, string>): Promise<void>;
  remove(keys: string[]): Promise<void>;
}

/** A write or removal of one key. */
interface Change {
  key: string;
  edition: number;
  removes: boolean;
  settled: boolean;
}

const nameOf = (key: string, edition = 0): string =>
  edition ? `${key}#${edition}` : key;

/**
 * Native writes land in any order and cannot be called back. So while a change to a key is
 * unsettled, the next goes to a new edition of it, `<key>#1`, and the highest edition is the value.
 */
export const openDatabase = (storage: KeyValueStorage): Database => {
  const lastChanges = new Map<string, Change>();
  let editions: Map<string, number> | undefined;
  let listing: Promise<Map<string, number>> | undefined;

  const list = async (): Promise<Map<string, number>> => {
    const found = new Map<string, number>();
    for (const name of await storage.getAllKeys()) {
      const mark = name.indexOf('#');
      const key = mark < 0 ? name : name.slice(0, mark);
      const edition = mark < 0 ? 0 : Number(name.slice(mark + 1));
      if (edition >= (found.get(key) ?? 0)) {
        found.set(key, edition);
      }
    }
    return (editions ??= found);
  };

  /** The highest stored edition of each key. */
  const stored = (): Promise<Map<string, number>> => {
    if (!listing) {
      listing = list();
      inTime(listing).catch(() => (listing = undefined));
    }
    return listing;
  };

  const send = async (
    keys: string[],
    removes: boolean,
    call: (changes: Change[]) => Promise<void>,
  ): Promise<Change[]> => {
    const changes = keys.map(key => {
      const last = lastChanges.get(key);
      const edition = last
        ? last.edition + (last.settled ? 0 : 1)
        : (editions?.get(key) ?? 0);
      const change = {key, edition, removes, settled: false};
      lastChanges.set(key, change);
      return change;
    });
    try {
      await call(changes);
    } finally {
      changes.forEach(change => (change.settled = true));
    }
    return changes;
  };

  return {
    keys: async () => Array.from((await stored()).keys()),

    async read(keys) {
      const highest = await stored();
      return readValues(
        storage,
        keys.map(key => nameOf(key, highest.get(key))),
      );
    },

    async write(texts) {
      const highest = await stored();
      const written = await send(Object.keys(texts), false, changes =>
        storage.setMany(
          Object.fromEntries(
            changes.map(({key, edition}) => [nameOf(key, edition), texts[key]]),
          ),
        ),
      );
      // Of two editions the lower goes, and so does one whose key was removed meanwhile.
      const outdated = written.flatMap(({key, edition}) => {
        if (lastChanges.get(key)?.removes) {
          return nameOf(key, edition);
        }
        const other = highest.get(key) ?? edition;
        highest.set(key, Math.max(edition, other));
        return other === edition ? [] : nameOf(key, Math.min(edition, other));
      });
      removeValues(storage, outdated).catch(() => {});
    },

    async remove(keys) {
      const highest = await stored();
      const removed = await send(keys, true, changes =>
        removeValues(
          storage,
          changes.flatMap(({key, edition}) =>
            Array.from({length: edition + 1}, (_, each) => nameOf(key, each)),
          ),
        ),
      );
      for (const {key, edition} of removed) {
        if ((highest.get(key) ?? 0) <= edition) {
          highest.delete(key);
        }
      }
    },
  };
};
