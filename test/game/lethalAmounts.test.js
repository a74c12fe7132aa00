import {lethalAmounts} from '../../src/game/forecast';
import {add, cell, counter, life} from '../support/sampleGames';
import {sitDown} from '../support/tableDriver';

const leastLethal = (table, gauge, options) =>
  lethalAmounts(table.session, amount => add(gauge, amount, options), 21)[0];

test('a hit is lethal by the cell or by life, whichever comes first', () => {
  const table = sitDown().add(cell(1, 2), 14);
  expect(leastLethal(table, cell(1, 2))).toBe(7);
  expect(leastLethal(table.set(life(1), 3), cell(1, 2))).toBe(3);
});

test.each([
  [{lifelink: true}, 4],
  [{infect: true}, 7],
  [{infect: true, toxic: 2}, 5],
  [{toxic: 7}, 1],
  [{noLifeLoss: true}, 21],
])(
  'at 4 life and 3 poison, a hit with %j is lethal from %d',
  (options, least) => {
    const table = sitDown().set(life(1), 4).set(counter(1, 'poison'), 3);
    expect(leastLethal(table, cell(1, 2), options)).toBe(least);
  },
);

test.each(['cantLose', 'conceded'])('nothing is lethal with %s on', flag => {
  expect(
    leastLethal(sitDown().flag(1, flag, true), cell(1, 2)),
  ).toBeUndefined();
});

test('a drain is lethal from its weakest victim’s life', () => {
  const {session} = sitDown(3).set(life(1), 2).set(life(3), 19);
  const drain = {
    type: 'drain',
    playerId: 'p1',
    victimIds: ['p2', 'p3'],
    gain: 'total',
  };
  expect(lethalAmounts(session, amount => ({...drain, amount}), 21)).toEqual([
    19, 20, 21,
  ]);
});

test('a correction can be lethal at both ends and safe between', () => {
  const hit = amount => add(cell(1, 2), amount, {lifelink: true});
  const table = sitDown()
    .set(life(2), 1)
    .act(hit(5))
    .play('swap', {playerId: 'p1', otherPlayerId: 'p2'})
    .add(life(1), -3);
  const eventId = table.events()[1].id;
  const correction = amount => ({
    type: 'correction',
    eventId,
    change: hit(amount),
  });
  expect(lethalAmounts(table.session, correction, 21)).toEqual([1, 2, 21]);
});
