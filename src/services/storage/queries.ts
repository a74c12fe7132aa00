import type {KeyValueStorage} from '../../types/device';

/** SQLite on older Android takes at most 999 keys in a query. */
const KEYS_PER_QUERY = 500;
/** What a value reads as when storage cannot return it. No record decodes from it. */
const UNREADABLE = '';
const NEVER_STORED = 'probe';

const inBatches = (names: string[]): string[][] =>
  Array.from({length: Math.ceil(names.length / KEYS_PER_QUERY)}, (_, batch) =>
    names.slice(batch * KEYS_PER_QUERY, (batch + 1) * KEYS_PER_QUERY),
  );

/** One value that cannot be read, such as one over 2 MB on Android, fails its whole query. */
const readBatch = async (
  storage: KeyValueStorage,
  names: string[],
): Promise<(string | null)[]> => {
  const query = async (some: string[]) => {
    const texts = await storage.getMany(some);
    return some.map(name => texts[name] ?? null);
  };
  try {
    return await query(names);
  } catch {
    // If this fails too, it is the database that cannot be read.
    await query([NEVER_STORED]);
    const singles = names.map(name => query([name]).catch(() => UNREADABLE));
    return (await Promise.all(singles)).flat();
  }
};

export const readValues = async (
  storage: KeyValueStorage,
  names: string[],
): Promise<(string | null)[]> => {
  const batches = inBatches(names).map(batch => readBatch(storage, batch));
  return (await Promise.all(batches)).flat();
};

export const removeValues = async (
  storage: KeyValueStorage,
  names: string[],
): Promise<void> => {
  for (const batch of inBatches(names)) {
    await storage.removeMany(batch);
  }
};
