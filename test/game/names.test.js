import {cleanName, nameLength} from '../../src/game/names';
import {sitDown} from '../support/tableDriver';

const FAMILY = '👩‍👩‍👧‍👦';

test.each([
  ['  Zoë \n', 'Zoë'],
  ['Zoe\u0308', 'Zoë'],
  ['Zoe\u200B\u0308', 'Zoë'],
  ['O’Neil\u00a0 Jr', 'O’Neil Jr'],
  ['\u202EmaS', 'maS'],
  ['\u200D\u0301 Sam', 'Sam'],
  ['x'.repeat(25), 'x'.repeat(20)],
  [FAMILY.repeat(21), FAMILY.repeat(20)],
  [`${'x'.repeat(19)}🇧🇷🇧🇷`, `${'x'.repeat(19)}🇧🇷`],
])('the name %j becomes %j', (typed, name) => {
  expect(cleanName(typed, 2)).toBe(name);
});

test.each([
  ['nothing', ''],
  ['spaces', ' \t\u3000\uFEFF'],
  ['zero-width spaces and joiners', '\u200B\u200C\u200D\u2060'],
  ['Hangul fillers', '\u3164\u115F\u1160\uFFA0'],
  ['a blank Braille cell', '\u2800'],
  ['direction marks', '\u200F\u202E\u2067'],
  ['marks with no letter', '\uFE0F\u034F \u0301\u180E'],
  ['tag characters', '\u{E0067}\u{E007F}'],
  ['controls', '\u0000\u007F\u0085'],
])('a name of %s becomes the seat’s', (_, typed) => {
  expect([cleanName(typed, 2), nameLength(typed)]).toEqual(['Player 3', 0]);
});

test.each([
  ['Vietnamese', 'Nguyễn Thị Hường'],
  ['Yoruba', 'Ọ̀ṣúnbùnmi'],
  ['Arabic with vowels', 'مُحَمَّد'],
  ['Persian', 'علی\u200Cرضا'],
  ['Hebrew with points', 'שִׁמְשׁוֹן'],
  ['Hindi', 'लक्ष्मी श्रीवास्तव'],
  ['Sinhala', 'ශ්\u200Dරී'],
  ['Thai', 'น้ำผึ้ง'],
  ['Khmer', 'ស្រីស្ត្រី'],
  ['Burmese', 'မျှော်ကျော့်'],
  ['Tibetan', 'བསྒྲུབས'],
  ['Mongolian', 'ᠰᠠᠷ\u180Eᠠ'],
  ['Korean', '김민준'],
  ['Japanese with a variant', '葛\u{E0100}城'],
  ['a keycap', '1️⃣'],
  ['the longest emoji', '👩🏻‍❤️‍💋‍👨🏼'],
  [
    'the flag of Wales',
    '🏴\u{E0067}\u{E0062}\u{E0077}\u{E006C}\u{E0073}\u{E007F}',
  ],
])('%s comes through whole', (_, name) => {
  expect(cleanName(name, 0)).toBe(name.normalize());
});

test.each([
  ['accents', '\u0301', 2],
  ['Thai tones', '\u0E49', 4],
  ['enclosing rings', '\u0489', 4],
  ['marks of several kinds', '\u0301\u1DC0\u20D0', 4],
  ['accents between joiners', '\u0301\u200D', 5],
])('a pile of %s is cut down', (_, marks, left) => {
  const name = cleanName(`X${marks.repeat(500)}y`, 0);
  expect(name.match(/\p{M}/gu)).toHaveLength(left);
  expect(name.match(/\p{L}/gu)).toEqual(['X', 'y']);
});

test('commanders’ names are cleaned too, and may be long or empty', () => {
  const name = 'Asmoranomardicadaistinaculdacar';
  const {session} = sitDown().edit(1, {commanders: [` ${name} `, '\u200B']});
  expect(session.game.players[0].commanders).toEqual([name, '']);
});
