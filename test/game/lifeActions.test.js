import {counter, life} from '../support/sampleGames';
import {sitDown} from '../support/tableDriver';

const P1 = {playerId: 'p1'};

test.each([
  ['total', [43, 39, 39, 39]],
  ['thatMuch', [41, 39, 39, 39]],
])('a drain of 1 that gains %s leaves %j', (gain, lives) => {
  expect(sitDown().drain(1, 1, gain).lives()).toEqual(lives);
});

test('a loss for each opponent passes over players who are out, as one event', () => {
  const table = sitDown().flag(4, 'conceded', true).drain(1, 3);
  expect(table.lives()).toEqual([46, 37, 37, 40]);
  expect(table.play('undo').eachOpponent(2, 2).lives()).toEqual([
    38, 40, 38, 40,
  ]);
  expect(table.play('undo').eachOpponent(2, 2, true).lives()).toEqual([
    38, 38, 38, 40,
  ]);
});

test('halving rounds the loss up, and a swap trades totals', () => {
  const table = sitDown().set(life(1), 35).play('halve', P1);
  expect(table.read(life(1))).toBe(17);
  table.play('swap', {...P1, otherPlayerId: 'p2'});
  expect(table.lives()).toEqual([40, 17, 40, 40]);
});

test.each([
  ['double', 35, 70],
  ['double', -3, -6],
  ['halve', 1, 0],
  ['halve', -3, -3],
])('to %s a total of %d leaves %d', (type, from, to) => {
  expect(sitDown().set(life(1), from).play(type, P1).read(life(1))).toBe(to);
});

test('however often life is doubled, a tap and a new total still count exactly', () => {
  const table = sitDown();
  for (let times = 0; times < 1100; times++) {
    table.play('double', P1);
  }
  const total = table.read(life(1));
  expect(total - table.step(life(1), -1).read(life(1))).toBe(1);
  expect(table.set(life(1), 7).read(life(1))).toBe(7);
});

test('life goes below 0, and counters do not', () => {
  const table = sitDown()
    .add(life(1), -45)
    .add(counter(1, 'storm'), 2)
    .add(counter(1, 'storm'), -5);
  expect([life(1), counter(1, 'storm')].map(table.read)).toEqual([-5, 0]);
});
