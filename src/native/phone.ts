import type {Device} from '../types/device';
import {clearImageCache} from './CachedImage';
import {hapticTick} from './haptics';
import {setKeepAwake} from './keepAwake';
import {randomBytes} from './random';
import {loadRulebook} from './rulebook';
import {cardStorage, gameStorage} from './storage';

export const phone: Device = {
  gameStorage,
  cardStorage,
  clearImageCache,
  loadRulebook,
  hapticTick,
  setKeepAwake,
  randomBytes,
};
