import {AccessibilityInfo} from 'react-native';
import type {Device} from '../types/device';
import CachedImage, {clearImageCache, readCachedImage} from './CachedImage';
import {isOnline, onReconnect} from './connectivity';
import Gradient from './Gradient';
import {hapticTick} from './haptics';
import {setKeepAwake} from './keepAwake';
import {randomBytes} from './random';
import {loadRulebook} from './rulebook';
import {artworkStorage, cardStorage, gameStorage} from './storage';

export const phone: Device = {
  gameStorage,
  cardStorage,
  artworkStorage,
  fetch: (url, init) => fetch(url, init),
  isOnline,
  onReconnect,
  readCachedImage,
  clearImageCache,
  loadRulebook,
  loadCamera: async () => (await import('./camera')).camera,
  isScreenReaderOn: () => AccessibilityInfo.isScreenReaderEnabled(),
  hapticTick,
  setKeepAwake,
  randomBytes,
  CachedImage,
  Gradient,
};
