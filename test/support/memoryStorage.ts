import type {KeyValueStorage} from '../../src/types/device';

export interface MemoryStorage extends KeyValueStorage {
  data: Record<string, string>;
}

export const memoryStorage = (
  initial: Record<string, string> = {},
): MemoryStorage => {
  const data = {...initial};
  const removeMany = async (keys: string[]): Promise<void> =>
    keys.forEach(key => delete data[key]);
  return {
    data,
    getMany: async keys =>
      Object.fromEntries(keys.map(key => [key, data[key] ?? null])),
    setMany: async entries => {
      Object.assign(data, entries);
    },
    removeMany,
    clear: () => removeMany(Object.keys(data)),
    getAllKeys: async () => Object.keys(data),
  };
};
