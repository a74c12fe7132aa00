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

/** The pads, sheets and dialogs that are open. */
export const overlays = phone =>
  phone.find(
    phone.page.getByTestId(/^pad-\d$/).or(phone.page.locator('[role=dialog]')),
  );

/** Puts a status bar and a home bar of these heights over the page. */
export const setSystemBars = ({cdp}, {top, bottom}) =>
  cdp.send('Emulation.setSafeAreaInsetsOverride', {insets: {top, bottom}});
