import {COUNTERS} from '../../src/game/moves';
import {openSession} from '../../src/game/replay';
import {cell, counter, life} from '../support/sampleGames';
import {sitDown} from '../support/tableDriver';

const busyTable = () =>
  COUNTERS.reduce((table, type) => table.add(counter(4, type), 2), sitDown())
    .flag(2, 'conceded', true)
    .flag(3, 'cantLose', true)
    .edit(2, {partner: true})
    .add(cell(1, 2, 1), 6);

test('Undo takes the event that was touched last', () => {
  const table = sitDown().step(life(1), -1).add(life(2), -5).step(life(1), -1);
  expect(table.play('undo').lives()).toEqual([40, 35, 40, 40]);
});

test('Undo and Redo pass over dice, which stay listed', () => {
  const table = sitDown().add(life(1), -5).roll().play('undo');
  expect(table.read(life(1))).toBe(40);
  expect(table.events()).toMatchObject([
    {undone: true},
    {move: {type: 'dice'}, undone: false},
  ]);
  expect(
    table.roll().keywords(2, {infect: true}).play('redo').read(life(1)),
  ).toBe(35);
});

test.each(['undo', 'redo'])('with nothing to %s, nothing changes', type => {
  const table = sitDown().roll();
  const {session} = table;
  expect(table.play(type).session).toBe(session);
});

test('undoing a Reset brings back the whole table, and what came before it', () => {
  const table = busyTable();
  const {tallies} = table.session;
  expect(table.play('reset').session.tallies).toEqual(
    sitDown().session.tallies,
  );
  expect(table.play('undo').session.tallies).toEqual(tallies);
  expect(table.play('undo').read(life(1))).toBe(40);
});

test('a new change ends Redo for good', () => {
  const table = sitDown().add(life(1), -5).play('undo').add(life(2), -1);
  expect(table.play('redo').lives()).toEqual([40, 39, 40, 40]);
  expect(table.play('undo').play('redo').play('redo').lives()).toEqual([
    40, 39, 40, 40,
  ]);
});

test('every value, Undo and Redo outlast a relaunch', () => {
  const table = busyTable();
  const {tallies} = table.session;
  const relaunch = () => {
    table.session = openSession(JSON.parse(JSON.stringify(table.session.game)));
    return table;
  };
  expect(relaunch().session.tallies).toEqual(tallies);
  expect(table.play('undo').read(life(1))).toBe(40);
  expect(relaunch().play('redo').session.tallies).toEqual(tallies);
});

test('names, colours and artwork are not events', () => {
  const profile = {name: 'Zoë', color: '#123456', artCardId: 'bolt'};
  const table = sitDown().add(life(1), 1).edit(1, profile).play('undo');
  expect(table.session.game.players[0]).toMatchObject(profile);
  expect(table.read(life(1))).toBe(40);
});
