import type {ComponentType} from 'react';
import type {Camera} from './camera';
import type {Rulebook} from './rulebook';

export interface CachedImageProps {
  uri: string;
  fit: 'cover' | 'contain';
  onError: () => void;
}

export interface GradientProps {
  /** From top to bottom. */
  colors: string[];
}

export interface KeyValueStorage {
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  /** Writes all of the entries or none. */
  setMany(entries: Record<string, string>): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
  getAllKeys(): Promise<string[]>;
  clear(): Promise<void>;
}

/** Everything the app needs from what it runs on. An entry point hands it in. */
export interface Device {
  gameStorage: KeyValueStorage;
  cardStorage: KeyValueStorage;
  artworkStorage: KeyValueStorage;
  fetch(
    url: string,
    init: {headers: Record<string, string>; signal: AbortSignal},
  ): Promise<Response>;
  isOnline(): Promise<boolean>;
  /** Tells when the connection returns or moves to another network. Returns the way to stop. */
  onReconnect(listener: () => void): () => void;
  /** An image's file, if the image cache holds it. */
  readCachedImage(uri: string): Promise<ArrayBuffer | undefined>;
  clearImageCache(): Promise<void>;
  loadCamera(): Promise<Camera>;
  loadRulebook(): Promise<Rulebook>;
  isScreenReaderOn(): Promise<boolean>;
  hapticTick(): void;
  setKeepAwake(on: boolean): void;
  randomBytes(count: number): Uint8Array;
  /** Fills its parent. */
  CachedImage: ComponentType<CachedImageProps>;
  /** Fills its parent. */
  Gradient: ComponentType<GradientProps>;
}
