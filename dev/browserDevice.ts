import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import type {Device} from '../src/types/device';
import {loadRulebook} from './rulebook';
import {setKeepAwake} from './wakeLock';

export const browserDevice: Device = {
  gameStorage: createAsyncStorage('tallyward-games'),
  cardStorage: createAsyncStorage('tallyward-cards'),
  // A page cannot empty the browser's image cache.
  clearImageCache: async () => {},
  loadRulebook,
  hapticTick: () => navigator.vibrate?.(8),
  setKeepAwake,
  randomBytes: count => crypto.getRandomValues(new Uint8Array(count)),
};
