import fc from 'fast-check';
import {seatPlayer} from '../../src/game/players';
import {attackersOf} from '../../src/wording/attackers';
import {isolate, shortLabels} from '../../src/wording/names';

const FAMILY = '👩‍👩‍👧‍👦';

describe('short labels', () => {
  test.each([
    ['Sam,Sara,Bo', 'Sam,Sar,B'],
    ['ann,Ada', 'An,Ad'],
    ['Player 1,Player 2,Player 3', 'P1,P2,P3'],
    ['P2,Player 2,Player 3', 'P2,Pl2,Pl3'],
    ['Sam,Samantha', 'Sam,Sama'],
    ['Chris,Christine', 'Chris,Christ'],
    ['Daniel,Danielle', 'Dl,Dll'],
    ['Sam B,Sam K', 'SamB,SamK'],
    ['Sam,sam', 'S,S'],
    [`${FAMILY}s,Éowyn,Eve`, `${FAMILY},É,E`],
    ['שרה,שלום', 'שר,של'],
  ])('%s are %s', (names, labels) => {
    expect(shortLabels(names.split(',')).join()).toBe(labels);
  });

  test('differ whenever the names do', () => {
    const name = fc.string({
      unit: fc.constantFrom(...'aaaab'),
      minLength: 1,
      maxLength: 9,
    });
    fc.assert(
      fc.property(fc.uniqueArray(name, {maxLength: 6}), names => {
        expect(new Set(shortLabels(names)).size).toBe(names.length);
      }),
      {seed: 6, numRuns: 1000},
    );
  });
});

test.each(['שרה', 'محمد', 'Sam ١٢'])(
  '%s cannot reorder the text around it',
  name => {
    expect(isolate(name)).toBe(`\u200E\u2068${name}\u2069\u200E`);
  },
);

test('a left-to-right name needs no such marks', () => {
  expect(isolate(`Zoë 龍 ${FAMILY}`)).toBe(`Zoë 龍 ${FAMILY}`);
});

describe('a commander', () => {
  const shown = (...profiles) =>
    attackersOf(
      profiles.map(seatPlayer),
      profiles.map(({partner}) => partner),
    )
      .flat()
      .map(
        ({name, labels, pips}) =>
          `${name}: ${labels.join(' / ')}${'•'.repeat(pips)}`,
      );

  test('goes by its owner’s name, with pips for partners', () => {
    expect(shown({name: 'Sam Lee'}, {name: 'Bo', partner: true})).toEqual([
      'Sam Lee’s commander: Sam Lee / Sam / S',
      'Bo’s first commander: Bo / Bo / B•',
      'Bo’s second commander: Bo / Bo / B••',
    ]);
  });

  test('goes by its own name once it has one', () => {
    const commanders = ['Thrasios, Triton Hero', 'Tymna the Weaver'];
    expect(shown({name: 'Bo', partner: true, commanders})).toEqual([
      'Thrasios, Triton Hero: Thrasios, Triton Hero / Thrasios / Th',
      'Tymna the Weaver: Tymna the Weaver / Tymna / Ty',
    ]);
  });

  test('is never shortened to "The"', () => {
    expect(shown({name: 'Bo', commanders: ['The Ur-Dragon', '']})).toEqual([
      'The Ur-Dragon: The Ur-Dragon / Ur-Dragon / U',
    ]);
  });

  test('is never shortened to "Player"', () => {
    expect(shown({name: 'Bo'}, {name: ''})[1]).toBe(
      'Player 2’s commander: Player 2 / P2',
    );
  });

  test('is never shortened to a word that another starts with', () => {
    expect(shown({name: 'sam b'}, {name: 'Sam K'})).toEqual([
      'sam b’s commander: sam b / Samb',
      'Sam K’s commander: Sam K / SamK',
    ]);
  });

  test('is told by its owner when two players bring the same one', () => {
    const commanders = ['Atraxa', ''];
    expect(shown({name: 'Al', commanders}, {name: 'Bo', commanders})).toEqual([
      'Al’s Atraxa: Al / Al / A',
      'Bo’s Atraxa: Bo / Bo / B',
    ]);
  });
});
