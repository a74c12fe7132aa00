import {WINDOWS} from './harness/windows';
import {expect, search, test} from './support';

test('a card’s picture is 340 by 474 on a tablet, and its symbols wrap on a small phone', async ({
  phone,
}) => {
  await phone.resize(WINDOWS.tablet);
  await phone.tap('home-search');
  await search(phone, 'orchard');
  await phone.tap('card-result');
  expect(phone.find('card-picture').frame).toMatchObject({
    width: 340,
    height: 474,
  });
  await phone.resize(WINDOWS.small);
  expect(phone.texts('symbol')).toEqual(['T', 'G', 'U']);
  expect(phone.layoutFaults()).toEqual([]);
});
