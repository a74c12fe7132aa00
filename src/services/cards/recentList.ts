import * as v from 'valibot';
import type {Schema} from '../../types/schema';
import type {Cache} from './cache';

const MAX_RECENT = 20;

export interface RecentList<T> {
  key: string;
  read(): Promise<T[]>;
  /** Moves items to the front. */
  add(items: T[]): void;
}

export const createRecentList = <T>(
  cache: Cache,
  key: string,
  item: Schema<T>,
  identify: (item: T) => string,
): RecentList<T> => {
  const schema = v.array(item);
  return {
    key,
    read: async () => (await cache.get(key, schema)) ?? [],
    add(items) {
      const added = new Set(items.map(identify));
      cache.update(key, schema, (older = []) =>
        [...items, ...older.filter(old => !added.has(identify(old)))].slice(
          0,
          MAX_RECENT,
        ),
      );
    },
  };
};
