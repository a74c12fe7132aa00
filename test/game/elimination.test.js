import {offeredOutcome} from '../../src/game/elimination';
import {standings} from '../../src/game/standings';
import {cell, counter, life} from '../support/sampleGames';
import {sitDown} from '../support/tableDriver';

const offer = table => offeredOutcome(table.session);

describe('elimination', () => {
  test.each([
    ['life', life(1), -39, -1],
    ['poison', counter(1, 'poison'), 9, 1],
    ['commander', cell(1, 2), 20, 1],
  ])('by %s comes and goes at its threshold', (reason, gauge, nearly, last) => {
    const table = sitDown().add(gauge, nearly);
    expect(table.out(1)).toBeUndefined();
    expect(table.add(gauge, last).out(1)).toBe(reason);
    expect(table.add(gauge, -last).out(1)).toBeUndefined();
  });

  test('reasons show in order, and a player is in only when none holds', () => {
    const table = sitDown()
      .add(cell(1, 2), 21)
      .set(life(1), -1)
      .set(counter(1, 'poison'), 10);
    expect(table.flag(1, 'conceded', true).out(1)).toBe('conceded');
    expect(table.flag(1, 'conceded', false).out(1)).toBe('commander');
    expect(table.step(cell(1, 2), -1).out(1)).toBe('poison');
    expect(table.read(life(1))).toBe(0);
    expect(table.step(counter(1, 'poison'), -1).out(1)).toBe('life');
    expect(table.step(life(1), 1).out(1)).toBeUndefined();
  });

  test('neither life nor "Can’t lose" clears a concession, but Undo does', () => {
    const table = sitDown()
      .flag(1, 'conceded', true)
      .add(life(1), 5)
      .flag(1, 'cantLose', true);
    expect(table.out(1)).toBe('conceded');
    expect(table.play('undo').play('undo').play('undo').out(1)).toBeUndefined();
  });

  test('"Can’t lose" suspends all three thresholds, and can be undone', () => {
    const table = sitDown()
      .add(cell(1, 2), 40, {toxic: 10})
      .flag(1, 'cantLose', true);
    expect(table.out(1)).toBeUndefined();
    expect(table.play('undo').out(1)).toBe('commander');
  });
});

describe('the offer', () => {
  test('of a winner waits for "Can’t lose" to go off, and lasts while it is true', () => {
    const table = sitDown(2, {startingLife: 1})
      .flag(1, 'cantLose', true)
      .add(life(1), -4);
    expect([table.out(1), offer(table)]).toEqual([undefined, undefined]);
    expect(table.flag(1, 'cantLose', false).out(1)).toBe('life');
    expect(offer(table)).toEqual({result: 'winner', winnerPlayerId: 'p2'});
    expect(offer(table.add(life(1), 4))).toBeUndefined();
  });

  test('is a draw when everyone goes out by one event', () => {
    const table = sitDown(4, {startingLife: 3}).eachOpponent(1, 3, true);
    expect([table.events().length, offer(table)]).toEqual([
      1,
      {result: 'draw'},
    ]);
  });

  test('is never made to one player', () => {
    const table = sitDown(1, {startingLife: 1}).step(life(1), -1);
    expect([table.out(1), offer(table)]).toEqual(['life', undefined]);
    table.step(life(1), 1);
    expect([table.out(1), offer(table)]).toEqual([undefined, undefined]);
  });
});

describe('standings', () => {
  const places = table =>
    standings(table.session)
      .map(({place, player}) => `${place}. ${player.id}`)
      .join(' ');
  const killer = table => standings(table.session).at(-1).exit.by;

  test('run from the winner to the first out, and those who went together share a place', () => {
    const table = sitDown().flag(2, 'conceded', true).drain(3, 40);
    expect(places(table)).toBe('1. p3 2. p1 2. p4 4. p2');
  });

  test('count from a player’s last exit, and not from a change of reason', () => {
    const table = sitDown()
      .set(life(1), 0)
      .set(life(2), 0)
      .flag(1, 'conceded', true);
    expect(places(table)).toBe('1. p3 1. p4 3. p2 4. p1');
    table.flag(1, 'conceded', false).set(life(1), 5).set(life(1), 0);
    expect(places(table)).toBe('1. p3 1. p4 3. p1 4. p2');
  });

  test('put a declared winner first, even one who is out', () => {
    const table = sitDown()
      .set(life(4), 0)
      .set(life(1), 0)
      .play('finish', {outcome: {result: 'winner', winnerPlayerId: 'p4'}});
    expect(places(table)).toBe('1. p4 2. p2 2. p3 4. p1');
  });

  test('name the commander that reached 21 first, while it stands there', () => {
    const table = sitDown()
      .set(life(1), 99)
      .add(cell(1, 3, 1), 21)
      .add(cell(1, 2), 30);
    expect(killer(table)).toEqual({sourcePlayerId: 'p3', commanderIndex: 1});
    table.step(cell(1, 3, 1), -1);
    expect(killer(table)).toEqual({sourcePlayerId: 'p2', commanderIndex: 0});
  });
});

test.each([
  {result: 'winner', winnerPlayerId: 'p2'},
  {result: 'draw'},
  {result: 'none'},
])('a game that ends as %j takes no move until it is reopened', outcome => {
  const table = sitDown().play('finish', {outcome}).step(life(1), 1);
  expect(table.session.game).toMatchObject({
    ...outcome,
    status: 'finished',
    endedAt: table.now.wall,
    log: [],
  });
  expect(table.play('reopen').session).toEqual(sitDown().session);
});
