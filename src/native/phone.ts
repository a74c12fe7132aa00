import type {Device} from '../types/device';
import {hapticTick} from './haptics';
import {setKeepAwake} from './keepAwake';
import {randomBytes} from './random';
import {gameStorage} from './storage';

export const phone: Device = {
  gameStorage,
  hapticTick,
  setKeepAwake,
  randomBytes,
};
