import {hasRealData} from '../test/support/realData';
import {expect, test} from './support/test';

test.skip(!hasRealData('assets/rules.json', 'the rulebook’s flows'));

const openRule = async (phone, number) => {
  await phone.find('rules-input').fill(number);
  await expect(phone.find('rule-hit').first()).toContainText(number);
  await phone.tap('rule-hit');
};

const expectFound = async (phone, label) => {
  await expect(
    phone.find('rule-found').getByText(label, {exact: true}),
  ).toBeInViewport({ratio: 1});
};

const linkTo = (phone, hasText) => phone.find('rule-link').filter({hasText});

test('check 12: offline from Home, the real rulebook is searched and a hit opens in place', async ({
  phone,
  context,
}) => {
  await phone.find('home-rulebook').waitFor();
  await context.setOffline(true);
  await phone.tap('home-rulebook');
  await expect(phone.find('rules-chapter')).toHaveCount(9);
  await phone.find('rules-input').fill('commander');
  await expect(phone.find('rule-hit').first()).toContainText('903. Commander');
  await openRule(phone, '702.124d');
  await expectFound(phone, '702.124d');
  for (const neighbour of [/^702\.124c/, /^702\.124e/]) {
    await expect(
      phone.find('rule').filter({hasText: neighbour}),
    ).toBeInViewport();
  }
});

test('a reference opens at its rule, and Back returns to the same spot', async ({
  phone,
}) => {
  await phone.tap('home-rulebook');
  await openRule(phone, '104.3j');
  await expectFound(phone, '104.3j');
  const link = linkTo(phone, '903.10');
  const spot = await phone.box(link);
  await phone.tap(link);
  await expectFound(phone, '903.10');
  await phone.back();
  await expect.poll(() => link.boundingBox()).toEqual(spot);
});

test('a letter leads to Trample, and Back finds it again far down the list', async ({
  phone,
}) => {
  await phone.tap('home-rulebook', phone.text('Glossary'), 'rules-letter-T');
  await expect(phone.find('rule').first()).toHaveText(/^Tap/);
  const link = linkTo(phone, /702\.19$/).first();
  await expect(async () => {
    await phone.box(phone.find('rule').last());
    expect(await link.count()).toBe(1);
    await phone.swipe(link, 0, -40);
  }).toPass({intervals: [100]});
  await phone.tap(link);
  await expectFound(phone, '702.19');
  await phone.back();
  await expect(link).toBeInViewport();
});
