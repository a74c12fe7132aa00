import {add, cell, crowdedGame} from '../../support/sampleGames';
import {ancestry, isSpoken, textOf} from '../harness/views';
import {isButton, roleOf} from './parts';
import {expect, expectLives, overlays, seed, sitDown, test} from './support';

const activate = async (phone, ...controls) => {
  for (const control of controls) {
    await phone.activate(control);
  }
};

const lastSaid = phone =>
  ['AccessibilityInfo', 'AccessibilityManager']
    .flatMap(module => phone.calls(`${module}.announceForAccessibility`))
    .at(-1)?.[0];

const reachable = phone =>
  phone.system.fabric.shown.filter(view => isButton(view) && isSpoken(view));

test.beforeEach(({phone}) => {
  phone.launch.screenReader = true;
});

test('each action is carried out once, and its result is spoken', async ({
  phone,
}) => {
  await sitDown(phone);
  for (const [controls, said] of [
    [['plus-0'], /^41$/],
    [['tile-0-1-0', 'pad-0-7'], /Commander damage \+7.*Life 41 → 34/],
    [['table-undo'], /Undid commander damage \+7 Player 1/],
    [['table-redo'], /Redid/],
    [['open-sheet-2', 'poison-plus'], /^1$/],
    [['action-lose', 'amount-other', 'key-4'], /^4\. Life 40 → 36$/],
    [['key-0'], /^40\. Lethal 40 → 0$/],
    [['key-delete', 'key-ok'], /Life −4/],
    [
      ['tile-3-1-0', 'pad-3-more', 'hit-lifelink', 'amount-2'],
      /Player 2: 40 → 42/,
    ],
    [['table-menu', 'menu-first'], /^Player \d goes first$/],
    [['table-menu', 'menu-end', 'end-winner-1'], /^Player 2 wins$/],
  ]) {
    await activate(phone, ...controls);
    expect(lastSaid(phone)).toMatch(said);
  }
  expectLives(phone, 34, 42, 36, 38);
});

test('a pad says that it has opened, and a lethal hit that its player is out', async ({
  phone,
}) => {
  await sitDown(phone);
  await phone.activate('tile-0-1-0');
  expect
    .soft(String(lastSaid(phone)))
    .toMatch(/Player 2’s commander hits Player 1/);
  await phone.activate('pad-0-21');
  expect(lastSaid(phone)).toMatch(/\b(out|eliminated)\b/i);
});

test('a pad waits as long as it takes', async ({phone}) => {
  await sitDown(phone);
  await phone.activate('tile-0-1-0');
  await phone.wait(60_000);
  await phone.activate('pad-0-3');
  expectLives(phone, 37, 40, 40, 40);
});

test('every control has a name, and answers a double tap', async ({phone}) => {
  await seed(phone, crowdedGame(4, 'sides'));
  for (const control of [
    'home-resume',
    'tile-2-0-0',
    'open-sheet-0',
    'sheet-tab-player',
    'sheet-tab-game',
    'damage-1-1-enter',
    'amount-other',
    'table-menu',
    'menu-end',
    'end-draw',
  ]) {
    await phone.activate(control);
    const mute = reachable(phone).filter(view => {
      const {props} = view;
      const acts =
        phone.launch.platform === 'ios'
          ? props.onAccessibilityTap
          : props.accessibilityActions?.length;
      const named = /[\p{L}\d]/u.test(props.accessibilityLabel ?? textOf(view));
      return !(
        props.accessible &&
        named &&
        (acts || props.accessibilityState?.disabled)
      );
    });
    expect(reachable(phone).length).toBeGreaterThan(3);
    expect(mute.map(({props}) => props.testID)).toEqual([]);
  }
});

test('what a pad or a sheet covers is not spoken, and the rest is', async ({
  phone,
}) => {
  await sitDown(phone);
  await activate(phone, 'tile-1-0-0', 'open-sheet-0');
  expect(phone.all(/^plus-\d$/).map(isSpoken)).toEqual([
    false,
    false,
    true,
    false,
  ]);
});

for (const path of [
  ['table-menu'],
  ['table-menu', 'menu-reset'],
  ['table-menu', 'menu-end'],
  ['table-menu', 'menu-end', 'end-draw'],
  ['table-menu', 'menu-history', 'history-event'],
  ['table-menu', 'menu-history', 'history-event', 'event-amount'],
]) {
  test(`the dialog that ${path.at(-1)} opens is modal`, async ({phone}) => {
    await sitDown(phone, 4, {moves: [add(cell(1, 2), 7)]});
    await activate(phone, 'open-sheet-0', ...path);
    const dialogs = reachable(phone).map(view =>
      ancestry(view).find(one => roleOf(one) === 'dialog'),
    );
    expect(new Set(dialogs).size).toBe(1);
    expect(dialogs[0].props).toMatchObject(
      phone.launch.platform === 'ios' ? {accessibilityViewIsModal: true} : {},
    );
  });
}

test(
  'VoiceOver’s escape goes back one step',
  {tag: '@ios'},
  async ({phone}) => {
    await sitDown(phone);
    await activate(
      phone,
      'tile-0-1-0',
      'pad-0-more',
      'amount-other',
      'table-menu',
    );
    for (const focus of ['menu-dice', 'key-1', 'amount-1', 'pad-0-1']) {
      await phone.escape(focus);
      expect(phone.has(focus)).toBe(false);
    }
    expect(overlays(phone)).toEqual([]);
  },
);

test('a button that was disabled says so when it no longer is', async ({
  phone,
}) => {
  await sitDown(phone);
  const state = () => phone.find('table-undo').props.accessibilityState;
  expect(state().disabled).toBe(true);
  await phone.activate('minus-0');
  expect(state().disabled).toBe(false);
});
