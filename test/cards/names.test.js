import {scryfallOf} from '../../dev/cards/sampleService';
import {cardsNamed} from '../../src/services/cards/cardNames';
import {searchExactFirst} from '../../src/services/cards/exactFirst';
import {createScryfall} from '../../src/services/cards/scryfall';
import {readData, realDataTest} from '../support/realData';

jest.useFakeTimers();

const card = (id, name, face) => ({
  id,
  name,
  faces: name.split(' // ').map(side => ({name: side, ...face})),
});

const CARDS = [
  card('token', 'Puddle Oracle', {typeLine: 'Token Creature'}),
  card('split', 'Puddle Oracle // Kettle Bolt'),
  card('comma', 'Puddle, Oracle'),
  card('plain', 'Puddle Oracle'),
  card('longer', 'Puddle Oracles'),
  card('two-sided', "Café Duelist // Ferryman's Excuse", {imageNormal: 'url'}),
];

test.each([
  [' puddle  ORACLE ', ['plain', 'comma', 'split', 'token']],
  ['Puddle, Oracle', ['comma', 'plain', 'split', 'token']],
  ['“cafe duelist”', ['two-sided']],
  ['Ferryman’s Excuse', ['two-sided']],
  // A spell printed inside one card is often a card of its own too.
  ['Kettle Bolt', []],
  ['Puddle', []],
])('the cards named %j are %j', (text, ids) => {
  expect(cardsNamed(text, CARDS).map(({id}) => id)).toEqual(ids);
});

const searchAmong = async (names, query, failing) => {
  const answer = scryfallOf(names.map(name => ({id: name, name})));
  const fetch = jest.fn(async url =>
    failing?.test(url) ? Promise.reject(new TypeError()) : answer(url),
  );
  const page = searchExactFirst(
    createScryfall({fetch, isOnline: async () => true, onTraffic: () => {}}),
    query,
  );
  await jest.runAllTimersAsync();
  return [(await page).cards[0].name, fetch.mock.calls.length];
};

const MANY = Array.from({length: 30}, (_, index) => `Adopt t:elf ${index}`);

test.each([
  ['on the first page', ['Adopt', 'Opt', ...MANY], 'opt', ['Opt', 1]],
  ['on a later page', [...MANY, 'Opt'], 'opt', ['Opt', 2]],
  ['on no page', MANY, 'opt', [MANY[0], 2]],
  ['not on the only page', ['Adopt'], 'opt', ['Adopt', 1]],
  ['ruled out by syntax', MANY, 't:elf', [MANY[0], 1]],
])(
  'the first card and the number of requests, with the exact name %s',
  async (_, names, query, expected) => {
    expect(await searchAmong(names, query)).toEqual(expected);
  },
);

test('the results still show when the exact name cannot be asked for', async () => {
  expect(await searchAmong([...MANY, 'Opt'], 'opt', /exact=/)).toEqual([
    MANY[0],
    2,
  ]);
});

realDataTest(
  'scryfall/card-names.txt',
  'short real names lead their own search',
  async () => {
    const names = readData('scryfall/card-names.txt').trim().split('\n');
    for (const name of ['Opt', 'Ow', 'Fog', 'Void', 'Shock', 'Island']) {
      expect((await searchAmong(names, name.toLowerCase()))[0]).toBe(name);
    }
  },
);
