import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import type {Device} from '../src/types/device';
import {answerAsScryfall} from './cards/sampleService';
import {CachedImage, Gradient, readCachedImage} from './pictures';
import {loadRulebook} from './rulebook';
import {typedCamera} from './typedCamera';
import {setKeepAwake} from './wakeLock';

const switches = new URLSearchParams(location.search);
const live = switches.get('cards') === 'live';
const cameraAnswer = switches.get('camera') === 'denied' ? 'denied' : 'granted';

export const browserDevice: Device = {
  gameStorage: createAsyncStorage('tallyward-games'),
  // Sample cards must never answer for real ones.
  cardStorage: createAsyncStorage(
    live ? 'tallyward-cards' : 'tallyward-sample-cards',
  ),
  artworkStorage: createAsyncStorage('tallyward-artwork'),
  fetch: live
    ? // A browser sends its own User-Agent.
      (url, {headers: {Accept}, signal}) =>
        fetch(url, {headers: {Accept}, signal})
    : async url => answerAsScryfall(url),
  isOnline: async () => !live || navigator.onLine,
  onReconnect(listener) {
    addEventListener('online', listener);
    return () => removeEventListener('online', listener);
  },
  readCachedImage,
  // A page cannot empty the browser's image cache.
  clearImageCache: async () => {},
  loadRulebook,
  loadCamera: async () => typedCamera(cameraAnswer),
  // A page cannot tell.
  isScreenReaderOn: async () => false,
  hapticTick: () => navigator.vibrate?.(8),
  setKeepAwake,
  randomBytes: count => crypto.getRandomValues(new Uint8Array(count)),
  CachedImage,
  Gradient,
};
