import {CardError} from '../../src/services/cards/cardError';
import {findCard} from '../../src/services/scan/findCard';
import {readTitle} from '../../src/services/scan/title';
import {readData, realDataTest} from '../support/realData';

const readings = recognised => readTitle(recognised)?.readings ?? [];

test.each([
  ['Spider-Man 2099', ['Spider-Man 2099', 'Spider-Man']],
  ['Pain 101 1B', ['Pain 101 1B', 'Pain 101', 'Pain']],
  ['Dimension X', ['Dimension X', 'Dimension']],
  ['fo\nSol Ring 1', ['Sol Ring 1', 'Sol Ring']],
  ['Fo\nSol Ring\n1', ['Sol Ring']],
  ['lll\nSol Ring 1', ['lll', 'Sol Ring 1', 'Sol Ring']],
  ['fo Sol Ring 1', ['fo Sol Ring 1', 'Sol Ring']],
  ['{ Sol Ring 1 }', ['Sol Ring 1', 'Sol Ring']],
  ['[Opt]', ['Opt']],
  ['Counterspell ee', ['Counterspell ee', 'Counterspell']],
  ['Kettle Bolt {1}{R/G}', ['Kettle Bolt']],
  ['Marrow Duchess3OO', ['Marrow Duchess3OO', 'Marrow Duchess']],
  [
    '| Café Duelist (2) @ ® e',
    ['Café Duelist (2) e', 'Café Duelist (2)', 'Café Duelist'],
  ],
  ['(Ferryman’s  Excuse\r\n', ["Ferryman's Excuse"]],
  ['4 GG\nEmber, Left Hand', ['Ember, Left Hand']],
  ['KETTLE BOLT 1R', ['KETTLE BOLT 1R', 'KETTLE BOLT']],
  ['2 @@\nfo\n3WUB', []],
  ['', []],
])('%j is read as %j', (recognised, expected) => {
  expect(readings(recognised)).toEqual(expected);
});

test('a title keeps its key while debris flickers around it', () => {
  const frames = ['Sol Ring', 'fo\nSol Ring 1', '{ SOL RING ee', 'l Sol Ring1'];
  expect(new Set(frames.map(text => readTitle(text).key)).size).toBe(1);
});

describe('the real names', () => {
  const NAMES = 'scryfall/card-names.txt';
  const names = () =>
    readData(NAMES)
      .trim()
      .split('\n')
      .flatMap(name => [...new Set([name, ...name.split(' // ')])]);

  realDataTest(NAMES, 'are each asked for whole, and first', () => {
    expect(names().filter(name => readings(name)[0] !== name)).toEqual([]);
  });

  realDataTest(NAMES, 'are each asked for whole from among debris', () => {
    const lost = names().flatMap(name =>
      [`${name} 2WU ®`, `fo\n{ ${name} 1 }`, `${name} ee`].filter(
        text => !readings(text).includes(name),
      ),
    );
    expect(lost).toEqual([]);
  });
});

describe('finding the card', () => {
  /** `answers` has the name that each reading matches. Any other reading fails. */
  const find = async (text, answers, failure = 'notFound', online = true) => {
    const named = jest.fn(async reading => {
      if (!answers[reading]) {
        throw new CardError(failure);
      }
      return {faces: [{name: answers[reading]}]};
    });
    const outcome = await findCard(
      readTitle(text),
      named,
      async () => online,
    ).then(
      card => card.faces[0].name,
      error => error.failure,
    );
    return [outcome, named.mock.calls.length];
  };

  test('a whole name is not cut short to another card’s', async () => {
    expect(
      await find('Pain 101 1B', {'Pain 101': 'Pain 101', Pain: 'Pain'}),
    ).toEqual(['Pain 101', 2]);
  });

  test('a name that is spelled out beats a near match that debris made', async () => {
    expect(
      await find('Shock R', {'Shock R': 'Shocker', Shock: 'Shock'}),
    ).toEqual(['Shock', 2]);
  });

  test('a misread name gives its near match', async () => {
    expect(await find('Sol Rlng 1', {'Sol Rlng': 'Sol Ring'})).toEqual([
      'Sol Ring',
      2,
    ]);
  });

  test('no text costs more than three requests', async () => {
    expect(await find('Smudge 1 e e\nBlot 2\nSmear', {})).toEqual([
      'notFound',
      3,
    ]);
  });

  test('a failing service is asked once, but offline every reading may be a stored card', async () => {
    const stored = {'Sol Ring': 'Sol Ring'};
    expect(await find('Sol Ring 1', stored, 'unavailable')).toEqual([
      'unavailable',
      1,
    ]);
    expect(await find('Sol Ring 1', stored, 'unavailable', false)).toEqual([
      'Sol Ring',
      2,
    ]);
    expect(await find('Opt U', stored, 'unavailable', false)).toEqual([
      'unavailable',
      2,
    ]);
  });
});
