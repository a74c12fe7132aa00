import {SAMPLE_RULEBOOK} from '../../dev/sampleRulebook';
import {parseRules} from '../../scripts/rules/parse';
import {partsOf} from '../../src/services/rulebook/parts';
import {createRuleSearch, excerpt} from '../../src/services/rulebook/search';
import {readData, realDataTest} from '../support/realData';

const searcher = book => {
  const search = createRuleSearch(partsOf(book));
  return query =>
    search(query).map(
      ({part, passageIndex}) =>
        part.passages[passageIndex]?.label ?? part.heading,
    );
};

test.each([
  [
    'commander',
    ['200. Commander', 'Commander Damage', '200.1', '200.2', '200.3', '200.4'],
  ],
  ["  CAN'T   LOSE ", ['102.3']],
  ['can‘t\u00a0lose', ['102.3']],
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

test('an excerpt shows the match, wherever it stands', () => {
  expect(excerpt({text: `${'word '.repeat(200)}Déjà vu.`}, 'deja')).toMatch(
    /^…(word ){6}Déjà vu\.$/,
  );
});

const EDITION = 'rules/MagicCompRules-20261106.txt';

realDataTest(
  EDITION,
  'in the real rules, each number finds its rule first and titles lead',
  () => {
    const book = parseRules(readData(EDITION));
    const find = searcher(book);
    const numbers = book.chapters
      .flatMap(chapter => chapter.sections)
      .flatMap(section => section.rules.map(rule => rule.number));
    expect(
      numbers.filter(
        (number, index) => index % 7 === 0 && find(number)[0] !== number,
      ),
    ).toEqual([]);
    expect(find('704.5AA')[0]).toBe('704.5aa');
    expect(find('commander').slice(0, 2)).toEqual([
      '903. Commander',
      'Commander',
    ]);
  },
);
