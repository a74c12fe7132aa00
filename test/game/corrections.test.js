import {findCorrectable, forPlayer} from '../../src/game/corrections';
import {timeline} from '../../src/game/timeline';
import {add, cell, counter, life} from '../support/sampleGames';
import {sitDown} from '../support/tableDriver';

const giveTo = (table, index, playerId) => {
  const entry = findCorrectable(table.session, table.events()[index].id);
  return table.correct(index, forPlayer(entry, playerId));
};

describe('after a correction', () => {
  test('a later loss stays relative', () => {
    const table = sitDown().add(life(1), -5).add(life(1), -3).correct(0);
    expect(table.read(life(1))).toBe(37);
  });

  test('a later total stays absolute', () => {
    const table = sitDown()
      .add(life(1), -10)
      .set(life(1), 25)
      .add(life(1), -2)
      .correct(0);
    expect(table.read(life(1))).toBe(23);
  });

  test('a later drain keeps its victims', () => {
    const table = sitDown().add(life(4), -40).drain(1, 2).correct(0);
    expect(table.lives()).toEqual([44, 38, 38, 40]);
  });

  test('a later halving and swap work on the right totals', () => {
    const table = sitDown()
      .add(life(1), -10)
      .play('halve', {playerId: 'p1'})
      .play('swap', {playerId: 'p1', otherPlayerId: 'p2'});
    expect(table.correct(0, add(life(1), -20)).lives()).toEqual([
      40, 10, 40, 40,
    ]);
  });

  test('a later lowering gives back no more than the cell then held', () => {
    const table = sitDown()
      .add(cell(1, 2), 7)
      .add(cell(1, 2), -5)
      .correct(0, add(cell(1, 2), 2));
    expect([cell(1, 2), life(1)].map(table.read)).toEqual([0, 40]);
  });
});

test('a hit can be moved to another attacker, and Undo and Redo move it again', () => {
  const table = sitDown()
    .add(cell(1, 2), 7)
    .add(life(1), -1)
    .add(cell(1, 2), 5)
    .correct(0, add(cell(1, 3), 7));
  const values = () => [life(1), cell(1, 2), cell(1, 3)].map(table.read);
  expect(values()).toEqual([27, 5, 7]);
  table.play('undo');
  expect(values()).toEqual([27, 12, 0]);
  table.play('redo');
  expect(values()).toEqual([27, 5, 7]);
});

test('a hit can be given other options', () => {
  const table = sitDown().set(life(1), 4).add(cell(1, 2), 5);
  expect(table.out(1)).toBe('life');
  table.correct(1, add(cell(1, 2), 5, {infect: true}));
  expect([table.out(1), table.read(counter(1, 'poison'))]).toEqual([
    undefined,
    5,
  ]);
});

describe('given to another player', () => {
  test('a concession puts that player out instead', () => {
    const table = giveTo(sitDown().flag(1, 'conceded', true), 0, 'p2');
    expect([table.out(1), table.out(2)]).toEqual([undefined, 'conceded']);
  });

  test('a drain takes from those who were that player’s opponents then', () => {
    const table = sitDown()
      .flag(4, 'conceded', true)
      .drain(1, 2)
      .flag(3, 'conceded', true);
    expect(giveTo(table, 1, 'p2').lives()).toEqual([38, 44, 38, 40]);
  });

  test('a loss for everyone still takes from everyone', () => {
    const table = sitDown().eachOpponent(1, 2, true);
    expect(giveTo(table, 0, 'p2').lives()).toEqual([38, 38, 38, 38]);
  });

  test('a swap is never with oneself', () => {
    const table = sitDown()
      .set(life(1), 9)
      .play('swap', {playerId: 'p1', otherPlayerId: 'p2'});
    expect(giveTo(table, 1, 'p2').lives()).toEqual([40, 9, 40, 40]);
  });
});

test('an event can be corrected again, removed and restored, with an Undo for each', () => {
  const table = sitDown().add(life(1), -5);
  const repeat = type => [1, 2, 3, 4].map(() => table.play(type).read(life(1)));
  const changes = [
    add(life(1), -6),
    add(life(1), -7),
    undefined,
    add(life(1), -7),
  ];
  expect(changes.map(change => table.correct(0, change).read(life(1)))).toEqual(
    [34, 33, 40, 33],
  );
  expect(repeat('undo')).toEqual([40, 33, 34, 35]);
  expect(repeat('redo')).toEqual([34, 33, 40, 33]);
});

test('a correction ends Redo like any other change', () => {
  const table = sitDown()
    .add(life(1), -5)
    .add(life(2), -5)
    .play('undo')
    .correct(0);
  expect(table.play('redo').lives()).toEqual([40, 40, 40, 40]);
});

test('a correction to what already stands logs nothing', () => {
  const table = sitDown()
    .add(cell(1, 2), 5)
    .correct(0, add(cell(1, 2), 5, {infect: false, toxic: 0}));
  expect(table.events()).toHaveLength(1);
  expect(table.correct(0).correct(0).events()).toHaveLength(2);
});

test.each([
  ['a roll', table => table.roll()],
  ['a Reset', table => table.play('reset')],
  ['an undone change', table => table.add(life(1), -5).play('undo')],
  [
    'a change before the last Reset',
    table => table.add(life(1), -5).play('reset'),
  ],
  [
    'a finished game',
    table => table.add(life(1), -5).play('finish', {outcome: {result: 'none'}}),
  ],
])('%s cannot be corrected, and no row offers it', (_, begin) => {
  const table = begin(sitDown());
  const {session} = table;
  expect(table.correct(0).correct(0, add(life(1), -1)).session).toBe(session);
  expect(timeline(session).filter(row => row.correctId)).toEqual([]);
});

test('undoing a Reset opens what came before it to correction', () => {
  const table = sitDown().add(life(1), -5).play('reset').play('undo');
  expect(timeline(table.session).map(row => row.correctId)).toEqual([
    undefined,
    table.events()[0].id,
  ]);
  expect(table.correct(0).read(life(1))).toBe(40);
});
