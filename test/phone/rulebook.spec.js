import {WINDOWS} from './harness/windows';
import {expect, test} from './support';

test('a hit deep in its section opens in view', async ({phone}) => {
  await phone.tap('home-rulebook');
  await phone.type('rules-input', 'rule 104.3j');
  await phone.tap('rule-hit');
  const {y} = phone.box('rule-found');
  expect(phone.text('rule-found')).toMatch(/^104\.3j/);
  expect(y).toBeGreaterThan(0);
  expect(y).toBeLessThan(WINDOWS.usual.height / 2);
});

test('the glossary’s letters fit, and scroll into reach', async ({phone}) => {
  await phone.tap('home-rulebook');
  await phone.type('rules-input', 'layers');
  await phone.tap('rule-hit', 'rules-letter-T');
  expect(phone.text('rule')).toMatch(/^Tap/);
  expect(phone.layoutFaults()).toEqual([]);
});
