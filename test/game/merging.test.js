import {openSession} from '../../src/game/replay';
import {lifeSwing} from '../../src/game/steps';
import {cell, counter, life} from '../support/sampleGames';
import {sitDown} from '../support/tableDriver';

const amounts = table => table.events().map(({move}) => move.amount);

test('each step is applied at once, and amends the open event', () => {
  const table = sitDown();
  for (const total of [1, 2, 3]) {
    table.step(life(1), 1);
    expect([table.read(life(1)), amounts(table)]).toEqual([
      40 + total,
      [total],
    ]);
  }
});

test('the window slides, and each player has their own', () => {
  const table = sitDown()
    .step(life(1), 1)
    .wait(1400)
    .step(life(2), -1)
    .step(life(1), 1)
    .wait(1500)
    .step(life(1), 1);
  expect(amounts(table)).toEqual([-1, 3]);
  expect(amounts(table.wait(1501).step(life(1), 1))).toEqual([-1, 3, 1]);
});

test('a hold of 1 s and three taps by a neighbour make one event each', () => {
  const table = sitDown();
  for (let tap = 0; tap < 3; tap++) {
    table
      .step(life(1), -1)
      .step(life(2), 1)
      .wait(150)
      .step(life(1), -1)
      .wait(150);
  }
  expect(table.lives()).toEqual([34, 43, 40, 40]);
  expect(amounts(table)).toEqual([3, -6]);
});

test('steppers merge per counter or cell', () => {
  const table = sitDown();
  for (const gauge of [
    counter(1, 'poison'),
    counter(1, 'storm'),
    cell(1, 2),
    cell(1, 2, 1),
    cell(1, 3),
  ]) {
    table.step(gauge, 1).step(gauge, 1);
  }
  expect(amounts(table)).toEqual([2, 2, 2, 2, 2]);
});

test('steps that net to zero leave no event', () => {
  const table = sitDown().step(life(1), 1).step(life(1), -1);
  expect([table.read(life(1)), table.events()]).toEqual([40, []]);
});

test('a step that changes nothing leaves the session as it is', () => {
  const table = sitDown().step(life(1), 1);
  const {session} = table;
  table.step(counter(1, 'storm'), -1).step(cell(1, 2), -1);
  expect(table.session).toBe(session);
});

test.each([
  ['another counter', table => table.step(counter(1, 'poison'), 1)],
  ['an amount from the pad', table => table.add(life(1), -1)],
  ['a drain', table => table.drain(2, 1)],
  [
    'life gained by lifelink',
    table => table.add(cell(2, 1), 1, {lifelink: true}),
  ],
  ['a concession', table => table.flag(1, 'conceded', true)],
  ['Reset', table => table.play('reset')],
  ['an Undo of someone else', table => table.step(life(2), 1).play('undo')],
  ['a correction', table => table.add(life(2), 1).correct(-1)],
  ['a relaunch', table => (table.session = openSession(table.session.game))],
])('%s closes the window', (_, interrupt) => {
  const table = sitDown().step(life(1), -1);
  interrupt(table);
  const before = amounts(table);
  expect(amounts(table.step(life(1), -1))).toEqual([...before, -1]);
});

test('Redo closes the window', () => {
  const table = sitDown()
    .step(life(1), -1)
    .play('undo')
    .step(life(1), 1)
    .step(life(1), -1)
    .play('redo');
  expect(amounts(table.step(life(1), -1))).toEqual([-1, -1]);
});

test('a roll or a new name leaves it open', () => {
  const table = sitDown()
    .step(life(1), -1)
    .roll()
    .edit(1, {name: 'Zoë'})
    .step(life(1), -1);
  expect(amounts(table)).toEqual([undefined, -2]);
});

test('an amount from the pad is always its own event', () => {
  const table = sitDown().step(life(1), -1).add(life(1), -2).add(life(1), -2);
  expect(amounts(table)).toEqual([-1, -2, -2]);
});

test('steps before and after a keyword is switched each keep their own kind', () => {
  const table = sitDown()
    .step(cell(1, 2), 1)
    .keywords(2, {infect: true})
    .step(cell(1, 2), 1);
  expect([life(1), counter(1, 'poison')].map(table.read)).toEqual([39, 1]);
});

describe('when the life of whoever gained by lifelink is set between two steps', () => {
  test('only the later + adds to it', () => {
    const table = sitDown()
      .keywords(2, {lifelink: true})
      .step(cell(1, 2), 1)
      .set(life(2), 20)
      .step(cell(1, 2), 1);
    expect(table.lives()).toEqual([38, 21, 40, 40]);
  });

  test('only the later − takes from it', () => {
    const table = sitDown()
      .add(cell(1, 2), 5, {lifelink: true, controllerId: 'p3'})
      .step(cell(1, 2), -1)
      .set(life(3), 20)
      .step(cell(1, 2), -1);
    expect(table.lives()).toEqual([37, 40, 19, 40]);
  });
});

test.each([86_400_000, -86_400_000])(
  'moving the phone’s clock by %d ms changes neither windows nor order',
  jump => {
    const table = sitDown().step(life(1), -1).step(life(2), -1);
    table.now.wall += jump;
    expect(table.step(life(1), -1).play('undo').lives()).toEqual([
      40, 39, 40, 40,
    ]);
  },
);

describe('a press that is taken back', () => {
  test('leaves the taps before it, however late it goes', () => {
    const table = sitDown()
      .step(life(1), -1)
      .step(life(1), -1)
      .wait(5000)
      .play('takeBack', {gauge: life(1), by: -1});
    expect(amounts(table)).toEqual([-1]);
  });

  test('puts a cell’s points back as they were', () => {
    const table = sitDown().add(cell(1, 2), 2, {infect: true, toxic: 3});
    const {tallies} = table.session;
    table
      .step(cell(1, 2), -1)
      .step(cell(1, 2), -1)
      .wait(5000)
      .play('takeBack', {gauge: cell(1, 2), by: -2});
    expect([table.session.tallies, amounts(table)]).toEqual([tallies, [2]]);
  });

  test('leaves a pending Redo', () => {
    const table = sitDown()
      .add(life(1), -5)
      .play('undo')
      .step(life(2), 1)
      .play('takeBack', {gauge: life(2), by: 1});
    expect(table.play('redo').lives()).toEqual([35, 40, 40, 40]);
  });
});

test('the floating delta counts the steps that merged', () => {
  const table = sitDown();
  const swing = act => lifeSwing(table.session, act().session, 'p1');
  expect([
    swing(() => table.step(life(1), -1)),
    swing(() => table.step(life(2), -1)),
    swing(() => table.step(life(1), -10)),
    swing(() => table.step(life(1), 11)),
    swing(() => table.add(cell(1, 2), 7)),
    swing(() => table.play('undo')),
  ]).toEqual([-1, undefined, -11, 0, -7, 7]);
});
