import {readFileSync} from 'node:fs';
import {crowdedGame, longGame} from '../support/sampleGames';
import {expect, inEveryWindow, search, seed, test} from './support';

const ROUTES = readFileSync('src/navigation/ScreenStack.tsx', 'utf8').match(
  /(?<=<Stack\.Screen\s+name=")\w+/g,
);

const WON = {type: 'finish', outcome: {result: 'winner', winnerPlayerId: 'p2'}};

const type = (field, text) => phone => phone.type(field, text);
const back = phone => phone.back();
const submit = phone => phone.submit();

/** Each leads away from Home. A step is a control to tap, or an action. */
const WALKS = [
  [
    'home-new-game',
    'setup-players-6',
    'setup-format-custom',
    type('setup-life', '30'),
    submit,
    'setup-start',
    'confirm-no',
  ],
  [
    'home-resume',
    'table-menu',
    'menu-end',
    'end-winner-0',
    'result-back',
    'table-menu',
    'menu-home',
  ],
  ['home-history', 'history-tab-past', 'past-game'],
  ['home-dice', 'dice-count-plus', 'dice-roll'],
  [
    'home-rulebook',
    'rules-chapter',
    phone => phone.tap(phone.withText('General')),
  ],
  ['home-rulebook', type('rules-input', 'commander'), submit, 'rule-hit'],
  ['home-search', phone => search(phone, 'bolt'), 'card-result'],
  ['home-scan'],
  ['home-settings', 'settings-privacy'],
];

inEveryWindow(() => {
  test('every screen opens, and fits', async ({phone, walk}) => {
    await walk('home-history', back);
    await seed(phone, longGame(30, -1, WON), crowdedGame(6, 'around'));
    const opened = new Set();
    for (const steps of WALKS) {
      for (const step of steps) {
        await walk(step);
        opened.add(phone.screen);
      }
      for (let left = steps.length; left && phone.screen !== 'Home'; left--) {
        await walk(back);
      }
    }
    expect(opened).toEqual(new Set(ROUTES));
  });
});
