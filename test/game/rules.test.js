import {lastHit, threatsTo} from '../../src/game/commanders';
import {offeredOutcome, wouldBeLethal} from '../../src/game/elimination';
import {concerns, timeline} from '../../src/game/timeline';
import {cell, counter, life} from '../support/sampleGames';
import {sitDown} from '../support/tableDriver';

const ROLL = {roll: {diceSides: 6, diceResults: [4]}};

describe('commander damage', () => {
  test('cells are never summed', () => {
    const table = sitDown().add(cell(1, 2), 20).add(cell(1, 3), 10);
    expect([table.read(life(1)), table.out(1)]).toEqual([10, undefined]);
    table.add(cell(1, 2), 1);
    expect([table.read(life(1)), table.out(1)]).toEqual([9, 'commander']);
  });

  test('partners count apart', () => {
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

  test.each(['step', 'add'])(
    'lowering by %s gives back only what the cell held',
    kind => {
      const table = sitDown().add(cell(1, 2), 3)[kind](cell(1, 2), -10);
      expect([cell(1, 2), life(1)].map(table.read)).toEqual([0, 40]);
    },
  );

  test('one Undo takes back a hit that was lethal twice over', () => {
    const table = sitDown().set(life(1), 21).add(cell(1, 2), 21);
    expect(table.out(1)).toBe('commander');
    table.play('undo');
    expect([table.out(1), table.read(life(1)), table.read(cell(1, 2))]).toEqual(
      [undefined, 21, 0],
    );
  });

  test('a stolen commander can kill its owner', () => {
    expect(sitDown().add(cell(1, 1), 21).out(1)).toBe('commander');
  });

  test('damage stays when its dealer is out', () => {
    expect(
      sitDown().add(cell(1, 2), 9).flag(2, 'conceded', true).read(cell(1, 2)),
    ).toBe(9);
  });

  test.each(['standard', 'modern', 'custom'])('%s has none', format => {
    expect(sitDown(2, {format}).add(cell(1, 2), 21).events()).toEqual([]);
  });

  test('the partner switch stays on while the second commander has damage out', () => {
    const table = sitDown()
      .edit(2, {partner: true})
      .add(cell(1, 2, 1), 4);
    const isOn = () => table.session.game.players[1].partner;
    table.edit(2, {partner: false});
    expect(isOn()).toBe(true);
    table.play('reset');
    expect(isOn()).toBe(true);
    table.edit(2, {partner: false}).play('undo');
    expect(isOn()).toBe(false);
    const {players} = table.session.game;
    const threats = threatsTo(
      players,
      players[0],
      table.session.table.p1.commanderDamage,
    );
    expect(
      threats.map(({owner, pips, amount}) => `${owner.id} ${pips} ${amount}`),
    ).toEqual(['p2 1 0', 'p2 2 4', 'p3 0 0', 'p4 0 0', 'p1 0 0']);
  });

  test('the last hit follows the commander from one target to the next', () => {
    const table = sitDown().add(cell(4, 2), 7);
    const again = () => lastHit(table.session.table, cell(3, 2));
    expect(again()).toBe(7);
    table.step(cell(1, 2), 1).step(cell(1, 2), 1);
    expect(again()).toBe(2);
    table.step(cell(1, 2), -2).step(cell(4, 2), -1);
    expect(again()).toBe(7);
  });

  test('an amount is lethal by the cell or by life, whichever comes first', () => {
    const table = sitDown().add(cell(1, 2), 14);
    const leastLethal = () =>
      [...Array(22).keys()].find(by =>
        wouldBeLethal(table.session.table.p1, cell(1, 2), by),
      );
    expect(leastLethal()).toBe(7);
    table.set(life(1), 3);
    expect(leastLethal()).toBe(3);
    table.flag(1, 'cantLose', true);
    expect(leastLethal()).toBeUndefined();
  });
});

describe('elimination', () => {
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

  test('"Can’t lose" suspends the thresholds', () => {
    const table = sitDown(2, {startingLife: 1})
      .flag(1, 'cantLose', true)
      .set(life(1), -3);
    expect([table.out(1), offeredOutcome(table.session)]).toEqual([
      undefined,
      undefined,
    ]);
    expect(table.flag(1, 'cantLose', false).out(1)).toBe('life');
    expect(offeredOutcome(table.session)).toEqual({
      result: 'winner',
      winnerPlayerId: 'p2',
    });
    expect(offeredOutcome(table.step(life(2), -1).session)).toEqual({
      result: 'draw',
    });
  });

  test('one player is never offered a result', () => {
    const table = sitDown(1, {startingLife: 1}).step(life(1), -1);
    expect([table.out(1), offeredOutcome(table.session)]).toEqual([
      'life',
      undefined,
    ]);
    table.step(life(1), 1);
    expect([table.out(1), offeredOutcome(table.session)]).toEqual([
      undefined,
      undefined,
    ]);
  });

  test('its history row stands beside its cause and goes with it', () => {
    const table = sitDown()
      .add(cell(1, 2), 21)
      .step(life(1), -1)
      .step(life(2), 1);
    const types = () =>
      timeline(table.session.game)
        .filter(entry => concerns(entry, 'p1'))
        .map(({type}) => type);
    expect(types()).toEqual(['life', 'eliminated', 'commander']);
    table.play('undo').play('undo').play('undo');
    expect(types()).toEqual(['life', 'commander']);
  });

  test('a drain passes over players who are out, as one event', () => {
    const table = sitDown()
      .flag(4, 'conceded', true)
      .play('drain', {playerId: 'p1', amount: 3});
    expect(table.lives()).toEqual([46, 37, 37, 40]);
    expect(
      table
        .play('undo')
        .play('eachOpponent', {playerId: 'p2', amount: 2})
        .lives(),
    ).toEqual([38, 40, 38, 40]);
  });

  test('a finished game takes no move until it is reopened', () => {
    const table = sitDown()
      .play('finish', {outcome: {result: 'draw'}})
      .step(life(1), 1);
    expect(table.events()).toEqual([]);
    expect(table.play('reopen').session).toEqual(sitDown().session);
  });
});

describe('merging', () => {
  test('the window slides, and each player has their own', () => {
    const table = sitDown()
      .step(life(1), 1)
      .wait(1400)
      .step(life(2), -1)
      .step(life(1), 1)
      .wait(1400)
      .step(life(1), 1);
    expect(table.events()).toMatchObject([
      {after: 39},
      {before: 40, after: 43},
    ]);
    expect(table.wait(1501).step(life(1), 1).events()).toHaveLength(3);
  });

  test('steps that net to zero, or change nothing, leave no event', () => {
    const table = sitDown()
      .step(life(1), 1)
      .step(life(1), -1)
      .step(counter(1, 'storm'), -1);
    expect([table.read(life(1)), table.events()]).toEqual([40, []]);
  });

  test.each([
    ['another kind of change', table => table.step(counter(1, 'poison'), 1)],
    ['an amount from the pad', table => table.add(life(1), -1)],
    ['a drain', table => table.play('drain', {playerId: 'p2', amount: 1})],
    ['Reset', table => table.play('reset')],
    ['an Undo of someone else', table => table.step(life(2), 1).play('undo')],
  ])('%s closes the window', (_, interrupt) => {
    expect(
      interrupt(sitDown().step(life(1), -1))
        .step(life(1), -1)
        .events(),
    ).toHaveLength(3);
  });

  test('setting the phone’s clock changes neither windows nor order', () => {
    const table = sitDown().step(life(1), -1).step(life(2), -1);
    table.now.wall -= 86_400_000;
    expect(table.step(life(1), -1).play('undo').lives()).toEqual([
      40, 39, 40, 40,
    ]);
  });

  test('a step that Undo has dealt with is not taken back twice', () => {
    const table = sitDown()
      .step(life(1), -1)
      .play('undo')
      .play('takeBack', {gauge: life(1), by: -1});
    expect(table.read(life(1))).toBe(40);
  });
});

describe('Undo and Redo', () => {
  test('they pass over dice, which stay listed', () => {
    const table = sitDown().add(life(1), -5).play('roll', ROLL).play('undo');
    expect(table.read(life(1))).toBe(40);
    expect(table.events()).toMatchObject([
      {undone: true},
      {type: 'dice', undone: false},
    ]);
    expect(table.play('roll', ROLL).play('redo').read(life(1))).toBe(35);
  });

  test('undoing a Reset brings back the whole table, and what came before it', () => {
    const table = sitDown()
      .flag(2, 'conceded', true)
      .flag(3, 'cantLose', true)
      .add(counter(4, 'storm'), 2)
      .add(cell(1, 2), 6);
    const before = table.session.table;
    expect(table.play('reset').session.table).toEqual(sitDown().session.table);
    expect(table.play('undo').session.table).toEqual(before);
    expect(table.play('undo').read(life(1))).toBe(40);
  });

  test('a new change ends Redo for good', () => {
    const table = sitDown().add(life(1), -5).play('undo').add(life(2), -1);
    expect(table.play('redo').lives()).toEqual([40, 39, 40, 40]);
    expect(table.play('undo').play('redo').play('redo').lives()).toEqual([
      40, 39, 40, 40,
    ]);
  });

  test('names and colours are not events', () => {
    const table = sitDown()
      .add(life(1), 1)
      .edit(1, {name: 'Zoë', color: '#123456'})
      .play('undo');
    expect([table.session.game.players[0].name, table.read(life(1))]).toEqual([
      'Zoë',
      40,
    ]);
  });
});
