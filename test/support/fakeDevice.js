import {randomBytes} from 'node:crypto';
import {SAMPLE_RULEBOOK} from '../../dev/sampleRulebook';
import {memoryStorage} from './memoryStorage';

export const fakeDevice = (overrides = {}) => ({
  gameStorage: memoryStorage(),
  cardStorage: memoryStorage(),
  clearImageCache: jest.fn(),
  loadRulebook: jest.fn(async () => SAMPLE_RULEBOOK),
  hapticTick: jest.fn(),
  setKeepAwake: jest.fn(),
  randomBytes,
  ...overrides,
});
