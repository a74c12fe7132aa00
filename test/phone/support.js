import {test as base, expect} from '@playwright/test';
import {OUT} from '../../scripts/phoneTools';
import {storedGames} from '../support/sampleGames';
import {Phone} from './harness/phone';
import {WINDOWS} from './harness/windows';

export {expect};

const BUNDLES = process.env.PHONE_BUNDLES ?? OUT;

export const test = base.extend({
  window: [WINDOWS.usual, {option: true}],
  phone: async ({window}, provide, {project: {name: platform}}) => {
    const bundle = `${BUNDLES}/${platform}.js`;
    const phone = await Phone.open({bundle, platform, window});
    await provide(phone);
    // An error in a timer that the test left behind fails it too.
    await phone.wait(5000);
  },
  /**
   * Takes steps, each a control to tap or an action, and checks the layout after each. The test
   * fails at its end, with each fault and the step that first showed it.
   */
  walk: async ({phone}, provide) => {
    const faults = {};
    await provide(async (...steps) => {
      for (const step of steps) {
        await (typeof step === 'function' ? step(phone) : phone.tap(step));
        for (const fault of phone.layoutFaults()) {
          faults[`${phone.screen}: ${fault}`] ??= `after ${step}`;
        }
      }
    });
    expect(faults).toEqual({});
  },
});

export const expectLives = (phone, ...lives) =>
  expect(lives.map((_, seat) => phone.text(`life-${seat}`))).toEqual(
    lives.map(String),
  );

export const startGame = (phone, players = 4) =>
  phone.tap('home-new-game', `setup-players-${players}`, 'setup-start');

/** Restarts the app with these games, and no others, stored. */
export const seed = async (phone, ...games) => {
  phone.launch.storage['tallyward-games'] = await storedGames(games);
  await phone.relaunch();
};

export const search = async (phone, query) => {
  await phone.type('search-input', query);
  await phone.submit();
  await phone.wait(1000);
};

export const inEveryWindow = body => {
  for (const [name, window] of Object.entries(WINDOWS)) {
    test.describe(`${name}, ${window.width}×${window.height}`, () => {
      test.use({window});
      body();
    });
  }
};
