import {test as base, expect} from '@playwright/test';
import {Phone} from './phone';

export {expect};

export const test = base.extend({
  query: ['', {option: true}],
  phone: async ({page, query}, provide) => {
    const errors = [];
    page.on('pageerror', error => errors.push(error.message));
    await provide(await Phone.open(page, `/${query}`));
    expect(errors).toEqual([]);
  },
});

export const expectLives = (phone, ...lives) =>
  expect(phone.find(phone.page.getByTestId(/^life-\d$/))).toHaveText(
    lives.map(String),
  );

/** Stops the page's clock, so that holds and merge windows move only when the test says. */
export const freezeTime = async ({page}) => {
  await page.clock.install();
  await page.clock.pauseAt(Date.now() + 60_000);
};
