import {hasPartners, keywordsOf, lastHit} from '../../src/game/commanders';
import {cell, counter, life} from '../support/sampleGames';
import {sitDown} from '../support/tableDriver';

/** Player 1's numbers, with the cell of Player 2's commander. */
const victim = table => ({
  life: table.read(life(1)),
  poison: table.read(counter(1, 'poison')),
  cell: table.read(cell(1, 2)),
});

describe('cells', () => {
  test('are never summed', () => {
    const table = sitDown().add(cell(1, 2), 20).add(cell(1, 3), 10);
    expect([table.read(life(1)), table.out(1)]).toEqual([10, undefined]);
    table.add(cell(1, 2), 1);
    expect([table.read(life(1)), table.out(1)]).toEqual([9, 'commander']);
  });

  test('count partners apart', () => {
    const table = sitDown()
      .edit(2, {partner: true})
      .add(cell(1, 2), 11)
      .add(cell(1, 2, 1), 10);
    expect([table.read(life(1)), table.out(1)]).toEqual([19, undefined]);
    table.play('undo');
    expect([cell(1, 2), cell(1, 2, 1), life(1)].map(table.read)).toEqual([
      11, 0, 29,
    ]);
  });

  test('cost the life of whoever was hit', () => {
    expect(sitDown().add(cell(3, 1), 5).lives()).toEqual([40, 40, 35, 40]);
  });

  test('let a stolen commander kill its owner', () => {
    expect(sitDown().add(cell(1, 1), 21).out(1)).toBe('commander');
  });

  test('stay when their dealer is out', () => {
    const table = sitDown().add(cell(1, 2), 9).flag(2, 'conceded', true);
    expect(victim(table)).toEqual({life: 31, poison: 0, cell: 9});
  });

  test.each(['standard', 'modern', 'custom'])('are not kept in %s', format => {
    const table = sitDown(2, {format}).add(cell(1, 2), 21).step(cell(1, 2), 1);
    expect(table.events()).toEqual([]);
  });
});

describe('hit options', () => {
  test('lifelink gains the owner as much, and one Undo takes back both', () => {
    const table = sitDown(2).add(cell(1, 2), 6, {lifelink: true});
    expect([table.lives(), victim(table).cell]).toEqual([[34, 46], 6]);
    table.play('undo');
    expect([table.lives(), victim(table).cell]).toEqual([[40, 40], 0]);
  });

  test.each([
    ['another’s commander gains whoever is chosen', 2, 'p3', [34, 40, 46, 40]],
    ['one’s own commander gains whoever is chosen', 1, 'p3', [34, 40, 46, 40]],
    [
      'one’s own commander gains nobody without the choice',
      1,
      undefined,
      [34, 40, 40, 40],
    ],
  ])('lifelink on %s', (_, owner, controllerId, lives) => {
    const table = sitDown().add(cell(1, owner), 6, {
      lifelink: true,
      controllerId,
    });
    expect(table.lives()).toEqual(lives);
  });

  test('infect gives poison in place of the life', () => {
    const table = sitDown().set(life(1), 4).add(cell(1, 2), 5, {infect: true});
    expect(victim(table)).toEqual({life: 4, poison: 5, cell: 5});
    expect(table.out(1)).toBeUndefined();
  });

  test('toxic gives its poison once a hit', () => {
    const table = sitDown()
      .add(cell(1, 2), 3, {toxic: 2})
      .add(cell(1, 2), 3, {toxic: 2});
    expect(victim(table)).toEqual({life: 34, poison: 4, cell: 6});
  });

  test('toxic adds to infect', () => {
    const table = sitDown().add(cell(1, 2), 3, {infect: true, toxic: 2});
    expect(victim(table)).toEqual({life: 40, poison: 5, cell: 3});
  });

  test('"No life loss" stops no lifelink, and lasts for one hit', () => {
    const table = sitDown(2).add(cell(1, 2), 8, {
      lifelink: true,
      noLifeLoss: true,
    });
    expect([table.lives(), victim(table).cell]).toEqual([[40, 48], 8]);
    expect(table.step(cell(1, 2), 1).read(life(1))).toBe(39);
  });

  test.each([{lifelink: true}, {infect: true}, {toxic: 1}, {noLifeLoss: true}])(
    'a hit with %j is one event, and counts in full toward 21',
    options => {
      const table = sitDown().add(cell(1, 2), 21, options);
      expect([table.out(1), table.events().length]).toEqual(['commander', 1]);
    },
  );
});

describe('keywords', () => {
  const ALL = {lifelink: true, infect: true, toxic: 2};
  const keywords = (table, commander = cell(1, 2)) =>
    keywordsOf(table.session.tallies, commander);

  test('stay on for that commander alone, through hits and Undo', () => {
    const table = sitDown()
      .keywords(2, ALL)
      .add(cell(3, 2), 1, ALL)
      .play('undo')
      .play('undo');
    expect(
      [cell(1, 2), cell(1, 2, 1), cell(1, 3)].map(one => keywords(table, one)),
    ).toEqual([ALL, {}, {}]);
  });

  test('go when switched off or at a Reset, and come back if that is undone', () => {
    const table = sitDown().keywords(2, ALL).keywords(2, {toxic: 2});
    expect(keywords(table.play('reset'))).toEqual({});
    expect(keywords(table.play('undo'))).toEqual({toxic: 2});
  });

  test('a stepper’s + has the lifelink and infect, and no toxic', () => {
    const table = sitDown().keywords(2, ALL).step(cell(1, 2), 1);
    expect(victim(table)).toEqual({life: 40, poison: 1, cell: 1});
    expect(table.read(life(2))).toBe(41);
  });
});

describe.each(['step', 'add'])('lowering a cell by %s', lower => {
  test('gives back only what the cell held', () => {
    const table = sitDown().add(cell(1, 2), 3)[lower](cell(1, 2), -10);
    expect(victim(table)).toEqual({life: 40, poison: 0, cell: 0});
  });

  test('takes back the newest points first', () => {
    const table = sitDown()
      .add(cell(1, 2), 4)
      .add(cell(1, 2), 3, {infect: true});
    table[lower](cell(1, 2), -5);
    expect(victim(table)).toEqual({life: 38, poison: 0, cell: 2});
  });

  test('reverses what a point did, whatever the keywords are now', () => {
    const table = sitDown()
      .add(cell(1, 2), 4, {lifelink: true, controllerId: 'p3'})
      .keywords(2, {lifelink: true, infect: true});
    expect(table[lower](cell(1, 2), -1).lives()).toEqual([37, 40, 43, 40]);
  });

  test('takes back toxic with a hit’s last point', () => {
    const table = sitDown().add(cell(1, 2), 2, {toxic: 3});
    expect(victim(table[lower](cell(1, 2), -1)).poison).toBe(3);
    expect(victim(table[lower](cell(1, 2), -1)).poison).toBe(0);
  });

  test('takes no poison below 0', () => {
    const table = sitDown()
      .add(cell(1, 2), 4, {infect: true})
      .set(counter(1, 'poison'), 1);
    table[lower](cell(1, 2), -3);
    expect(victim(table)).toEqual({life: 40, poison: 0, cell: 1});
  });
});

test('a pad’s mark follows the commander, and steppers do not move it', () => {
  const table = sitDown().add(cell(4, 2), 7);
  const mark = (commander = cell(3, 2)) =>
    lastHit(table.session.tallies, commander);
  expect([mark(), mark(cell(3, 2, 1))]).toEqual([7, undefined]);
  table.step(cell(1, 2), 1).step(cell(4, 2), -1);
  expect(mark()).toBe(7);
  table.add(cell(1, 2), 9);
  expect(mark()).toBe(9);
  table.play('undo');
  expect(mark()).toBe(7);
});

test('the partner switch stays on while the second commander has damage out', () => {
  const table = sitDown()
    .edit(2, {partner: true})
    .add(cell(1, 2, 1), 4);
  const state = () => {
    const {game, tallies} = table.session;
    return {
      on: game.players[1].partner,
      shown: hasPartners(tallies, game.players[1]),
    };
  };
  table.edit(2, {partner: false});
  expect(state()).toEqual({on: true, shown: true});
  table.play('reset');
  expect(state()).toEqual({on: true, shown: true});
  table.edit(2, {partner: false});
  expect(state()).toEqual({on: false, shown: false});
  table.play('undo');
  expect(state()).toEqual({on: false, shown: true});
});
