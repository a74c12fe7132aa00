import type {KeyValueStorage} from '../../src/types/device';

export interface MemoryStorage extends KeyValueStorage {
  data: Record<string, string>;
}

export const memoryStorage = (
  initial: Record<string, string> = {},
): MemoryStorage => {
  const data = {...initial};
  return {
    data,
    getMany: async keys =>
      Object.fromEntries(keys.map(key => [key, data[key] ?? null])),
    setMany: async entries => {
      Object.assign(data, entries);
    },
    removeMany: async keys => keys.forEach(key => delete data[key]),
    getAllKeys: async () => Object.keys(data),
  };
};
