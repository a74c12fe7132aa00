import {timeline} from '../../src/game/timeline';
import {describeRow} from '../../src/wording/describeEntry';
import {isolate} from '../../src/wording/names';
import {add, cell, counter, life} from '../support/sampleGames';
import {sitDown} from '../support/tableDriver';

const seated = (names = ['Al', 'Bo', 'Cy']) =>
  names.reduce(
    (table, name, seat) => table.edit(seat + 1, {name}),
    sitDown(names.length),
  );

/** Newest first, with a row that is struck through between tildes. */
const rows = ({session}, filter) =>
  timeline(session, filter).map(row => {
    const {playerId, what, details} = describeRow(row, session.game.players);
    const text = [playerId ?? 'all', what, ...details].join(' | ');
    return row.entry.inEffect ? text : `~${text}~`;
  });

test.each([
  [{}, '0 → 6 from Bo’s commander | Life 40 → 34'],
  [
    {lifelink: true},
    '0 → 6 from Bo’s commander, lifelink | Life 40 → 34 | Bo: 40 → 46',
  ],
  [
    {lifelink: true, controllerId: 'p3'},
    '0 → 6 from Bo’s commander, lifelink to Cy | Life 40 → 34 | Cy: 40 → 46',
  ],
  [
    {infect: true},
    '0 → 6 from Bo’s commander, infect | Life stays at 40 | Poison 0 → 6',
  ],
  [
    {toxic: 2},
    '0 → 6 from Bo’s commander, toxic 2 | Life 40 → 34 | Poison 0 → 2',
  ],
  [
    {noLifeLoss: true},
    '0 → 6 from Bo’s commander, no life loss | Life stays at 40',
  ],
])('a hit with %j shows each number that it moved', (options, details) => {
  expect(rows(seated().add(cell(1, 2), 6, options))).toEqual([
    `p1 | Commander damage +6 | ${details}`,
  ]);
});

test.each([
  ['p1 | Life −5 | 40 → 35', table => table.add(life(1), -5)],
  ['p1 | Life set to 25 | 40 → 25', table => table.set(life(1), 25)],
  [
    'p1 | Life −1 | 10003 → 10002',
    table => table.set(life(1), 10003).step(life(1), -1),
  ],
  ['p2 | Storm +1 | 0 → 1', table => table.step(counter(2, 'storm'), 1)],
  [
    'p1 | Commander damage −1 | 6 → 5 from Bo’s commander | Life 34 → 35',
    table =>
      table.add(cell(1, 2), 6).keywords(2, {infect: true}).step(cell(1, 2), -1),
  ],
  [
    'p1 | Each opponent loses 2 | Bo: 40 → 38 | Cy: 40 → 38',
    table => table.eachOpponent(1, 2),
  ],
  [
    'p1 | Everyone loses 2 | Al: 40 → 38 | Bo: 40 → 38 | Cy: 40 → 38',
    table => table.eachOpponent(1, 2, true),
  ],
  [
    'p1 | Drain 2 | Bo: 40 → 38 | Cy: 40 → 38 | Al: 40 → 44',
    table => table.drain(1, 2),
  ],
  [
    'p1 | Life doubled | 40 → 80',
    table => table.play('double', {playerId: 'p1'}),
  ],
  [
    'p1 | Life halved | 40 → 20',
    table => table.play('halve', {playerId: 'p1'}),
  ],
  [
    'p1 | Life swapped with Bo | Al: 9 → 40 | Bo: 40 → 9',
    table =>
      table.set(life(1), 9).play('swap', {playerId: 'p1', otherPlayerId: 'p2'}),
  ],
  ['p1 | Can’t lose on', table => table.flag(1, 'cantLose', true)],
  ['all | Dice 1d6: 4', table => table.roll()],
  [
    'p2 | Dice 2d20: 21 | 20 + 1',
    table =>
      table.play('dice', {playerId: 'p2', diceSides: 20, diceResults: [20, 1]}),
  ],
  ['all | Game reset', table => table.set(life(1), 0).play('reset')],
])('the newest row reads "%s"', (text, act) => {
  expect(rows(act(seated()), {limit: 1})).toEqual([text]);
});

test('a switched keyword has no row', () => {
  expect(rows(seated().keywords(2, {infect: true}))).toEqual([]);
});

test('an elimination stands beside its cause, and goes when that is undone', () => {
  const table = seated()
    .edit(2, {commanders: ['Atraxa', '']})
    .add(cell(1, 2), 21)
    .step(life(1), -1);
  const hit = 'p1 | Commander damage +21 | 0 → 21 from Atraxa | Life 40 → 19';
  const tap = 'p1 | Life −1 | 19 → 18';
  expect(rows(table)).toEqual([
    tap,
    'p1 | Eliminated: damage from Atraxa',
    hit,
  ]);
  expect(rows(table.play('undo').play('undo'))).toEqual([
    `~${tap}~`,
    `~${hit}~`,
  ]);
});

test('a changed reason and a return each have a row', () => {
  const table = seated()
    .set(life(1), 0)
    .set(counter(1, 'poison'), 10)
    .step(counter(1, 'poison'), -1)
    .step(life(1), 1);
  expect(rows(table)).toEqual([
    'p1 | Back in the game',
    'p1 | Life +1 | 0 → 1',
    'p1 | Still out: no life left',
    'p1 | Poison −1 | 10 → 9',
    'p1 | Still out: poison',
    'p1 | Poison set to 10 | 0 → 10',
    'p1 | Eliminated: no life left',
    'p1 | Life set to 0 | 40 → 0',
  ]);
});

describe('a correction', () => {
  test('is a row, and the rows since show the right numbers', () => {
    const table = seated()
      .add(cell(1, 2), 7)
      .add(life(1), -1)
      .correct(0, add(cell(1, 3), 5));
    expect(rows(table)).toEqual([
      'p1 | Correction | Was Al: Commander damage +7 from Bo’s commander | Now Al: Commander damage +5 from Cy’s commander',
      'p1 | Life −1 | 35 → 34',
      'p1 | Commander damage +5 | 0 → 5 from Cy’s commander | Life 40 → 35',
    ]);
  });

  test('removes and restores the event as it last stood', () => {
    const table = seated()
      .add(life(1), -5)
      .correct(0, add(life(1), -40))
      .correct(0);
    expect(rows(table)).toEqual([
      'p1 | Correction: removed | Al: Life −40',
      'p1 | Correction | Was Al: Life −5 | Now Al: Life −40',
      '~p1 | Life −40 | 40 → 0~',
    ]);
    expect(rows(table.correct(0, add(life(1), -40)))[0]).toBe(
      'p1 | Correction: restored | Al: Life −40',
    );
  });

  test('between two players of one name is not taken for a restoring', () => {
    const table = seated(['Sam', 'Sam'])
      .add(life(1), -5)
      .correct(0, add(life(2), -5));
    expect(rows(table)[0]).toBe(
      'p2 | Correction | Was Sam: Life −5 | Now Sam: Life −5',
    );
  });
});

test('a player’s filter keeps what moved their numbers, or once did', () => {
  const table = seated()
    .play('reset')
    .add(cell(1, 2), 1)
    .add(cell(1, 2), 2, {lifelink: true})
    .add(life(2), -5)
    .correct(-1, add(life(3), -5))
    .roll();
  expect(rows(table, {playerId: 'p2'})).toEqual([
    'p3 | Correction | Was Bo: Life −5 | Now Cy: Life −5',
    'p1 | Commander damage +2 | 1 → 3 from Bo’s commander, lifelink | Life 39 → 37 | Bo: 40 → 42',
    'all | Game reset',
  ]);
});

test('a right-to-left name is isolated wherever a row has it', () => {
  const names = ['שרה', 'محمد', 'דן'];
  const table = seated(names)
    .edit(3, {commanders: ['אטרקסה', '']})
    .add(cell(1, 2), 21, {lifelink: true, controllerId: 'p3'})
    .add(cell(2, 3), 21)
    .play('swap', {playerId: 'p1', otherPlayerId: 'p3'})
    .drain(1, 1)
    .correct(-1);
  const text = rows(table).join('\n');
  for (const name of [...names, 'אטרקסה']) {
    expect(text).toContain(isolate(name));
    expect(text.replaceAll(isolate(name), '')).not.toContain(name);
  }
});
