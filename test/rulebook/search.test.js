import fc from 'fast-check';
import {SAMPLE_RULEBOOK} from '../../dev/sampleRulebook';
import {excerpt} from '../../src/services/rulebook/excerpt';
import {partsOf} from '../../src/services/rulebook/parts';
import {readQuery} from '../../src/services/rulebook/query';
import {createRuleSearch} from '../../src/services/rulebook/search';
import {nameOf, realRulesTest} from './realRules';

const searcher = book => {
  const search = createRuleSearch(partsOf(book));
  return query => search(query).map(nameOf);
};

test.each([
  [
    'commander',
    ['200. Commander', 'Commander Damage', '200.1', '200.2', '200.4', '200.3'],
  ],
  ["  CAN'T   LOSE ", ['102.3']],
  ['can‘t\u00a0lose', ['102.3']],
  ['cant lose', ['102.3']],
  ['count', ['101.3', '200.3', '101. Counters', '101.1', '101.2', 'Poison']],
  ['layer', []],
  ['stórm', ['101.3']],
  ['steals commander', ['200.4']],
  ['still in', ['200.2']],
  ['200.2', ['200.2', 'Commander Damage']],
  ['Rule 200.2.', ['200.2', 'Commander Damage']],
  ['100', ['100. Life', '100.1', '100.2']],
  ['.*', []],
  ['([\\', []],
  ['  ', []],
])('%j finds %j', (query, labels) => {
  expect(searcher(SAMPLE_RULEBOOK)(query)).toEqual(labels);
});

test.each([
  ['commander damage', '"commander damage"'],
  ['commander damage', '‘Commander damage’'],
  ['commander damage', 'commander damage?'],
  ['commander damage', '(commander, damage)…'],
  ['commander damage', 'commander-damage'],
  ['commander damage', 'commander – damage'],
  ['200.2', '200.2,'],
  ['200.2', 'rules 200.2'],
  ['200.2', 'CR200.2)'],
  ['200.2', 'rules 200.2–4'],
  ['200', 'section 200'],
])('%j may be typed as %j', (clean, typed) => {
  const find = searcher(SAMPLE_RULEBOOK);
  expect(find(clean)).toContain('200.2');
  expect(find(typed)).toEqual(find(clean));
});

const marked = (passage, typed) =>
  excerpt(passage, readQuery(typed))
    .map(({text, matched}) => (matched ? `[${text}]` : text))
    .join('')
    .normalize();
const FILLER = 'word '.repeat(60);

test.each([
  ['layers', 'Players use layers.', /^Players use \[layers]\.$/],
  ['a die', 'Roll a die and add a pip.', /^Roll \[a die] and add a pip\.$/],
  ['+1/+1 {t}', '{T}: Add +1/+1.', /^\[\{T}]: Add \[\+1\/\+1]\.$/],
  ['red blue', `Red ${FILLER.slice(100)}blue.`, /^\[Red] (word )+\[blue]\.$/],
  ['deja', `${FILLER}Déjà vu.`, /^…(word ){6}\[Déjà] vu\.$/],
  [
    'red blue',
    `Red ${FILLER}ends. Then blue beats red ${FILLER}`,
    /^Then \[blue] beats \[red] (word )+word…$/,
  ],
])(
  'the excerpt for %j shows the match in its sentence',
  (typed, text, shown) => {
    expect(marked({text}, typed)).toMatch(shown);
  },
);

test('whatever is typed is read as text', () => {
  const find = searcher(SAMPLE_RULEBOOK);
  fc.assert(
    fc.property(fc.string(), typed => find(`${typed} zzz`).length === 0),
    {seed: 1, numRuns: 500},
  );
});

realRulesTest('each number finds its rule first', book => {
  const find = searcher(book);
  const numbers = book.chapters
    .flatMap(chapter => chapter.sections)
    .flatMap(section => section.rules.map(rule => rule.number));
  expect(
    numbers.filter(
      (number, index) => index % 7 === 0 && find(number)[0] !== number,
    ),
  ).toEqual([]);
});

realRulesTest(
  'each keyword is led by its own rule and glossary entry',
  book => {
    const find = searcher(book);
    const terms = book.glossary.map(({term}) => term);
    const keywords = partsOf(book)
      .find(({id}) => id === '702')
      .passages.filter(({text}) => terms.includes(text));
    expect(keywords.length).toBeGreaterThan(180);
    expect(keywords.map(({text}) => find(text).slice(0, 2))).toEqual(
      keywords.map(({label, text}) => [label, text]),
    );
  },
);

realRulesTest('what players ask for comes first', book => {
  const find = searcher(book);
  for (const [typed, ...first] of [
    ['layers', 'Layer', '613.1', '613.3'],
    ['commander', '903. Commander', 'Commander'],
    ['trample', '702.19', 'Trample', '702.19a'],
    ['tramp', '702.19', 'Trample'],
    ['702.19. Trample', '702.19'],
    ['kicked', 'Kicker, Kicked'],
    ['state based actions', '704. State-Based Actions'],
    ['704.5AA', '704.5aa'],
    ['903.10a,', '903.10a'],
    ['rules 903.10a', '903.10a'],
    ['rules 601.2f–h', '601.2f'],
    ["C'tan", '205.3m'],
    ['dandan', '206.3a'],
  ]) {
    expect(find(typed).slice(0, first.length)).toEqual(first);
  }
  const {part, passageIndex} = createRuleSearch(partsOf(book))(
    'commander damage',
  ).find(hit => nameOf(hit) === '903.10a');
  expect(marked(part.passages[passageIndex], 'commander damage')).toMatch(
    /^A player.* 21 .*\[damage].*\[commander]/,
  );
});
