import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import type {Device} from '../src/types/device';
import {setKeepAwake} from './wakeLock';

export const browserDevice: Device = {
  gameStorage: createAsyncStorage('tallyward-games'),
  hapticTick: () => navigator.vibrate?.(8),
  setKeepAwake,
  randomBytes: count => crypto.getRandomValues(new Uint8Array(count)),
};
