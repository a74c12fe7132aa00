import type {Rulebook} from './rulebook';

export interface KeyValueStorage {
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  /** Writes all of the entries or none. */
  setMany(entries: Record<string, string>): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
  getAllKeys(): Promise<string[]>;
  clear(): Promise<void>;
}

/** Everything the app needs from what it runs on. An entry point hands it to `<App>`. */
export interface Device {
  gameStorage: KeyValueStorage;
  cardStorage: KeyValueStorage;
  clearImageCache(): Promise<void>;
  loadRulebook(): Promise<Rulebook>;
  hapticTick(): void;
  setKeepAwake(on: boolean): void;
  randomBytes(count: number): Uint8Array;
}
