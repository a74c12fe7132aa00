import {createHash} from 'node:crypto';
import {mkdtempSync, readFileSync, rmSync, writeFileSync} from 'node:fs';
import {createServer} from 'node:http';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {buildRules} from '../../scripts/rules/build';
import {parseRules} from '../../scripts/rules/parse';
import {readData, realDataTest} from '../support/realData';

const TEXT = readFileSync(join(__dirname, 'houseRules.txt'), 'utf8');

test('irregular numbers, further paragraphs, examples and senses are all read', () => {
  const rule = (number, text, ...examples) => ({number, text, examples});
  expect(parseRules(TEXT)).toEqual({
    effectiveDate: 'May 4, 2026',
    introduction: ['House rules for the café.'],
    chapters: [
      {
        number: '1',
        title: 'Manners',
        sections: [
          {
            number: '100',
            title: 'Snacks',
            rules: [
              rule(
                '100.1',
                'Bring some.\nShare them, too.',
                'Example: Pretzels.',
              ),
              rule('100.1a', 'A stray dot.'),
              rule('100.1aa', 'Two letters.'),
              rule('100.2', 'A dot that isn’t there.'),
            ],
          },
        ],
      },
    ],
    glossary: [
      {term: 'Dip', text: '1. A sauce.\n2. To leave early.'},
      {term: 'Napkin', text: 'See rule 100.1.'},
    ],
    credits: ['Written for these tests.'],
  });
});

describe('building the asset', () => {
  let sources;
  const built = () => JSON.parse(readFileSync(sources.asset, 'utf8'));
  const buildFrom = bytes => {
    const file = join(sources.folder, 'given');
    writeFileSync(file, bytes);
    return buildRules({...sources, file});
  };
  const server = createServer((request, response) =>
    response.writeHead(request.url === '/gone' ? 404 : 200).end(TEXT),
  );

  beforeAll(
    () => new Promise(resolve => server.listen(0, '127.0.0.1', resolve)),
  );
  afterAll(() => new Promise(resolve => server.close(resolve)));
  beforeEach(() => {
    const folder = mkdtempSync(join(tmpdir(), 'rules-'));
    sources = {
      file: undefined,
      folder,
      asset: join(folder, 'rules.json'),
      url: `http://127.0.0.1:${server.address().port}/`,
      sha256: createHash('sha256').update(TEXT).digest('hex'),
    };
  });
  afterEach(() => rmSync(sources.folder, {recursive: true}));

  test.each([
    ['a BOM and CRLF', `\ufeff${TEXT.replaceAll('\n', '\r\n')}`],
    ['CR alone', TEXT.replaceAll('\n', '\r')],
    ['no-break spaces on blank lines', TEXT.replaceAll('\n\n', '\n\u00a0\n')],
    ['U+2028 inside entries', TEXT.replace(/(?<=.)\n(?=.)/g, '\u2028')],
    ['decomposed accents', TEXT.normalize('NFD')],
    ['a NUL at a line’s end', TEXT.replace('some.', 'some.\0')],
    ['a note after the date', TEXT.replace('2026.', '2026. Revised.')],
    ['no space after a number', TEXT.replace(/^(100\S*) /gm, '$1')],
    ['a space inside a number', TEXT.replace(/^100\.(?=\d)/gm, '100. ')],
    ['no blank line before a term', TEXT.replace('\nNapkin', 'Napkin')],
    ['no blank lines at all', TEXT.replaceAll('\n\n', '\n')],
  ])('%s changes nothing', async (_, text) => {
    await buildFrom(text);
    expect(built()).toEqual(parseRules(TEXT));
  });

  test.each([
    [/not valid for encoding utf-8/, Buffer.from(`\ufeff${TEXT}`, 'utf16le')],
    [/not valid for encoding utf-8/, Buffer.from(TEXT, 'latin1')],
    [/not the rules text/, '<html>Not found</html>'],
    [/not the rules text/, ''],
    [/ends before its Glossary/, TEXT.slice(0, TEXT.indexOf('100.2'))],
    [/ends before its Credits/, TEXT.slice(0, TEXT.indexOf('Napkin'))],
    [/line 30 \("101.2 A dot.*is not under/, TEXT.replace('100.2', '101.2')],
    [/line 30 \("100,2 A dot/, TEXT.replace('100.2', '100,2')],
    [/line 30 \("10.2 A dot/, TEXT.replace('100.2', '10.2')],
    [/line 30 \("100. A dot/, TEXT.replace('100.2', '100.')],
    [/line 26 .*repeats the number 100.1/, TEXT.replace('1a.', '1 a')],
    [/line 26 .*runs on/, TEXT.replace('\n\n100.1aa', ' 100.1b')],
    [/line 27 \("f"\)/, TEXT.replace('stray dot.\n', 'stray dot.\nf')],
    [/line 34 \("Dip1. A sauce/, TEXT.replace('Dip\n', 'Dip')],
    [/line 36 .*runs on/, TEXT.replace('\n\nNapkin', ' Napkin')],
    [/line 38 \("Napkin"\)/, TEXT.replace('See rule 100.1.', '')],
  ])(
    'a bad file gets %s, and the last good asset stays',
    async (cause, bytes) => {
      await buildFrom(TEXT);
      await expect(buildFrom(bytes)).rejects.toThrow(cause);
      expect(built()).toEqual(parseRules(TEXT));
    },
  );

  test('a given file comes before the newest in the folder, and that before a download', async () => {
    expect(await buildRules(sources)).toContain('May 4');
    writeFileSync(join(sources.folder, '2.txt'), TEXT.replace('May', 'July'));
    writeFileSync(join(sources.folder, '1.txt'), TEXT.replace('May', 'June'));
    expect(await buildRules(sources)).toContain('July 4');
    expect(await buildFrom(TEXT.replace('May', 'April'))).toContain('April 4');
  });

  test('a download must arrive, and be the pinned edition', async () => {
    await expect(
      buildRules({...sources, url: `${sources.url}gone`}),
    ).rejects.toThrow(/404[^]*RULES_FILE=/);
    await expect(buildRules({...sources, sha256: '0'})).rejects.toThrow(
      /SHA-256/,
    );
  });
});

for (const [edition, counts] of [
  [
    '20261106',
    {
      chapters: 9,
      sections: 148,
      rules: 3183,
      examples: 278,
      glossary: 744,
      date: 'November 6, 2026',
    },
  ],
  [
    '20260925',
    {
      chapters: 9,
      sections: 147,
      rules: 3166,
      glossary: 741,
      date: 'September 25, 2026',
    },
  ],
]) {
  const file = `rules/MagicCompRules-${edition}.txt`;
  realDataTest(
    file,
    `the ${edition} edition has the right counts, and loses no line`,
    () => {
      const text = readData(file);
      const book = parseRules(text);
      const sections = book.chapters.flatMap(chapter => chapter.sections);
      const rules = sections.flatMap(section => section.rules);
      expect({
        chapters: book.chapters.length,
        sections: sections.length,
        rules: rules.length,
        examples: rules.flatMap(rule => rule.examples).length,
        glossary: book.glossary.length,
        date: book.effectiveDate,
      }).toMatchObject(counts);
      const flatten = value =>
        typeof value === 'string'
          ? value
          : Object.values(value).map(flatten).join('');
      const letters = value => flatten(value).replace(/[\s.]/g, '');
      expect(
        letters(text).endsWith(
          letters([
            book.chapters,
            'Glossary',
            book.glossary,
            'Credits',
            book.credits,
          ]),
        ),
      ).toBe(true);
    },
  );
}
