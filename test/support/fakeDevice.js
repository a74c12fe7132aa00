import {randomBytes} from 'node:crypto';
import {answerAsScryfall} from '../../dev/cards/sampleService';
import {SAMPLE_RULEBOOK} from '../../dev/sampleRulebook';
import {memoryStorage} from './memoryStorage';

export const fakeDevice = (overrides = {}) => ({
  gameStorage: memoryStorage(),
  cardStorage: memoryStorage(),
  artworkStorage: memoryStorage(),
  fetch: jest.fn(async url => answerAsScryfall(url)),
  isOnline: jest.fn(async () => true),
  onReconnect: jest.fn(() => () => {}),
  readCachedImage: jest.fn(),
  clearImageCache: jest.fn(),
  loadRulebook: jest.fn(async () => SAMPLE_RULEBOOK),
  isScreenReaderOn: jest.fn(async () => false),
  hapticTick: jest.fn(),
  setKeepAwake: jest.fn(),
  randomBytes,
  CachedImage: 'CachedImage',
  Gradient: 'Gradient',
  ...overrides,
});
