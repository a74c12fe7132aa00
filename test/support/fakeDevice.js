import {randomBytes} from 'node:crypto';
import {memoryStorage} from './memoryStorage';

export const fakeDevice = (overrides = {}) => ({
  gameStorage: memoryStorage(),
  hapticTick: jest.fn(),
  setKeepAwake: jest.fn(),
  randomBytes,
  ...overrides,
});
