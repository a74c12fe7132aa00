import {hasRealData} from '../test/support/realData';
import {expect, test} from './support/test';

test('check 12: the real rulebook is searched offline, and a hit opens in place', async ({
  phone,
  context,
}, {title}) => {
  test.skip(!hasRealData('assets/rules.json', title));
  await phone.tap('home-rulebook');
  await expect(phone.find('rules-chapter')).toHaveCount(9);
  // A phone has the asset in its bundle; the preview has just fetched it.
  await context.setOffline(true);
  await phone.find('rules-input').fill('commander');
  await expect(phone.find('rule-hit').first()).toContainText('903. Commander');
  await context.setOffline(false);
  await phone.find('rules-input').fill('702.124d');
  await expect(phone.find('rule-hit').first()).toContainText('702.124d');
  await phone.tap('rule-hit');
  await expect(phone.find('rule-found')).toContainText('702.124d');
  await expect(phone.find('rule-found')).toBeInViewport({ratio: 0.9});
  for (const neighbour of [/^702\.124c/, /^702\.124e/]) {
    await expect(
      phone.find('rule').filter({hasText: neighbour}),
    ).toBeInViewport();
  }
});
