/** Each database's records, by its name. */
export type Databases = Record<string, Record<string, string>>;

interface Entry {
  key: string;
  value: string;
}

export const storageModule = (databases: Databases): object => {
  const open = (name: string) => (databases[name] ??= {});
  return {
    getKeys: async (name: string) => Object.keys(open(name)),
    getValues: async (name: string, keys: string[]) =>
      keys.map(key => ({key, value: open(name)[key] ?? null})),
    setValues: async (name: string, entries: Entry[]) => {
      entries.forEach(({key, value}) => (open(name)[key] = value));
      return entries;
    },
    removeValues: async (name: string, keys: string[]) =>
      keys.forEach(key => delete open(name)[key]),
    clearStorage: async (name: string) => {
      databases[name] = {};
    },
  };
};
