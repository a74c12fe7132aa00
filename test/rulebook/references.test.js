import {partsOf, wholeText} from '../../src/services/rulebook/parts';
import {createLinker} from '../../src/services/rulebook/references';
import {nameOf, realRulesTest} from './realRules';

const section = (number, title, ...rules) => ({
  number,
  title,
  rules: rules.map(rule => ({number: rule, text: 'Some text.'})),
});
const BOOK = {
  chapters: [
    {
      number: '1',
      title: 'Manners',
      sections: [
        section('100', 'Tea', '100.1', '100.1a', '100.1aa', '100.10'),
        section('101', 'Jam'),
        section('102', 'Pie'),
      ],
    },
  ],
  glossary: ['Dip, Dipped', 'Napkin', 'Tea Cosy'].map(term => ({term})),
  introduction: [],
  credits: [],
};

test.each([
  '(See also [rule 100.10>100.10].)',
  'Subrule [100.1aa>100.1aa] follows [100.1a>100.1a].',
  '[Rules 100.1>100.1] and [100.1a–f>100.1a] apply.',
  'See [rules 100.1a-b>100.1a], [100.1–2>100.1] and [100.1>100.1]–[100.10>100.10].',
  'Do [rules 100.1a and b>100.1a], then [rule 100.1a>100.1a] and a dance.',
  'See [rules 100>100. Tea], [101>101. Jam], and [102>102. Pie].',
  'See [rules 100.1>100.1], “Milk,” and [102>102. Pie], “Pie.”',
  'See [101>101. Jam] and [section 1>Manners], “Manners.”',
  'See also [Napkins>Napkin], [Tea Cosy>Tea Cosy]. See “[Dip>Dip, Dipped].”',
  'See [Dip, Dipped>Dip, Dipped].',
  'Bring 100 cards, or 101, in 1 box.',
  'See rule 100.9, rule 199 and section 7. See Spoon.',
])('%s', marked => {
  const link = createLinker(BOOK.chapters, partsOf(BOOK));
  expect(
    link(marked.replace(/\[|>.*?]/g, ''))
      .map(({text, destination}) =>
        destination ? `[${text}>${nameOf(destination)}]` : text,
      )
      .join(''),
  ).toBe(marked);
});

realRulesTest('every reference leads somewhere, and no text is lost', book => {
  const parts = partsOf(book);
  const link = createLinker(book.chapters, parts);
  const texts = parts.flatMap(part => part.passages.map(wholeText));
  const joined = show => texts.map(text => link(text).map(show).join(''));
  expect(joined(({text}) => text)).toEqual(texts);
  // What is left are deck sizes, a count and Wizards' address and patent.
  expect(
    joined(({text, destination}) => (destination ? '@' : text))
      .join('\n')
      .match(/\b\d{3}\b|sections? \d|See (also )?“?[A-Z]|@[–-]\w/g),
  ).toEqual(['100', '999', '999', '100', '100', '707', '957']);
});
