import fc from 'fast-check';
import {sitDown} from '../support/tableDriver';
import {Model} from './model';

const oneOf = words => fc.constantFrom(...words.split(' '));
const seldom = fc.constantFrom(false, false, true);
const seat = fc.nat(5);

export const PADS = 'add hit set eachOpponent drain';

/** All the choices that an action might need. */
export const choices = (changes = PADS) =>
  fc.record({
    change: oneOf(changes),
    field: oneOf('life life commander commander poison experience storm'),
    seats: fc.tuple(seat, seat, fc.option(seat, {freq: 2})),
    commanderIndex: fc.constantFrom(0, 0, 0, 1),
    by: fc.constantFrom(1, 1, -1, -1, 3, -3, 10, -10, 7, 21),
    lifelink: fc.boolean(),
    infect: seldom,
    toxic: fc.constantFrom(0, 0, 1, 4),
    on: seldom,
  });

export const randomGames = fc.record({
  count: fc.constantFrom(1, 2, 2, 3, 3, 4, 5, 6),
  startingLife: fc.constantFrom(1, 20, 40, 40),
  turns: fc.array(
    fc.record({
      type: oneOf(
        'step step step step step takeBack change change change change change correction correction correction keywords undo undo redo redo dice reset',
      ),
      chosen: choices(`${PADS} hit hit double halve swap conceded cantLose`),
      // Most steps go back to the gauge last stepped or hit, so that they merge and take points back.
      elsewhere: seldom,
      linesBack: fc.constantFrom(0, 0, 1, 1, 2, 3, 5, 9),
      pause: fc.constantFrom(0, 0, 0, 200, 200, 1500, 1501),
    }),
    {maxLength: 50, size: 'max'},
  ),
});

const gaugeOf = ({ids}, {field, seats, commanderIndex}) => {
  const [playerId, sourcePlayerId] = seats.map(at => ids[at % ids.length]);
  return field === 'commander'
    ? {type: field, playerId, sourcePlayerId, commanderIndex}
    : {type: field, playerId};
};

export const changeOf = (model, chosen) => {
  const {change: type, by, lifelink, infect, toxic, on} = chosen;
  const [playerId, otherPlayerId, controllerId] = chosen.seats.map(at =>
    at === null ? undefined : model.ids[at % model.ids.length],
  );
  const gauge = gaugeOf(model, chosen);
  if (type === 'hit' || (type === 'add' && gauge.type === 'commander')) {
    const cell = gaugeOf(model, {...chosen, field: 'commander'});
    const options = {lifelink, infect, toxic, noLifeLoss: on, controllerId};
    return {...cell, ...options, amount: by};
  }
  if (type === 'eachOpponent' || type === 'drain') {
    const {table} = model;
    const victimIds = model.ids.filter(id =>
      id === playerId ? on && type !== 'drain' : !table.out(id),
    );
    const gain = type === 'drain' && {gain: on ? 'thatMuch' : 'total'};
    return {type, playerId, victimIds, amount: Math.abs(by), ...gain};
  }
  const others = {
    add: {...gauge, mode: 'add', amount: by},
    set: {type: on ? 'poison' : 'life', mode: 'set', amount: by},
    swap: {otherPlayerId},
    conceded: {on: by > 0},
    cantLose: {on: by > 0},
  };
  return {type, playerId, ...others[type]};
};

/** The id of the event on a line of the model's sheet. */
export const eventIdAt = (table, line) =>
  table
    .events()
    .filter(({move}) => move.type !== 'dice' && move.type !== 'correction')[
    line
  ]?.id ?? '0';

/** Plays a game on the core and on the model. */
export const playBoth = ({count, startingLife, turns}, afterEach) => {
  const table = sitDown(count, {startingLife});
  const model = new Model(count, startingLife);
  let gauge = {type: 'life', playerId: 'p1'};
  for (const {type, chosen, elsewhere, linesBack, pause} of turns) {
    const before = table.wait(pause).session;
    const {by, lifelink, infect, toxic} = chosen;
    const cell = gaugeOf(model, {...chosen, field: 'commander'});
    const act = action => {
      table.act(action);
      model.play(action, table.now.monotonic);
    };
    if (type === 'correction') {
      const line = Math.max(0, model.lines.length - 1 - linesBack);
      const change = elsewhere ? undefined : changeOf(model, chosen);
      table.play(type, {eventId: eventIdAt(table, line), change});
      model.correct(line, change);
    } else if (type === 'change') {
      const change = changeOf(model, chosen);
      gauge = change.type === 'commander' ? cell : gauge;
      act(change);
    } else if (type === 'step' || type === 'takeBack') {
      gauge = elsewhere ? gaugeOf(model, chosen) : gauge;
      act({type, gauge, by});
    } else if (type === 'keywords') {
      const {sourcePlayerId, commanderIndex} = {...cell, ...gauge};
      const keywords = {lifelink, infect, toxic};
      act({type, sourcePlayerId, commanderIndex, keywords});
    } else {
      act(type === 'dice' ? {type, diceSides: 6, diceResults: [1]} : {type});
    }
    afterEach?.(table.session, model, before);
  }
  return {table, model};
};
