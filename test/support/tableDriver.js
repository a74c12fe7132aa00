import {eliminationReason, victimsOf} from '../../src/game/elimination';
import {readGauge} from '../../src/game/gauges';
import {play} from '../../src/game/play';
import {add, playAll, sampleSetup} from './sampleGames';

/** A game played on a clock that moves only when told to. Players are numbered from 1. */
export const sitDown = (players, changes) => {
  const now = {wall: 1e12, monotonic: 0};
  const groupLoss = (type, player, amount, {includeSelf, ...more} = {}) =>
    table.play(type, {
      playerId: `p${player}`,
      amount,
      victimIds: victimsOf(table.session.tallies, `p${player}`, includeSelf),
      ...more,
    });
  const table = {
    now,
    session: playAll(sampleSetup(players, changes), []),
    act(action) {
      table.session = play(table.session, action, now);
      return table;
    },
    play: (type, fields) => table.act({type, ...fields}),
    wait(ms) {
      now.monotonic += ms;
      return table;
    },
    step: (gauge, by) => table.play('step', {gauge, by}),
    add: (gauge, amount, options) => table.act(add(gauge, amount, options)),
    set: (gauge, amount) => table.act({...gauge, mode: 'set', amount}),
    eachOpponent: (player, amount, includeSelf) =>
      groupLoss('eachOpponent', player, amount, {includeSelf}),
    drain: (player, amount, gain = 'total') =>
      groupLoss('drain', player, amount, {gain}),
    flag: (player, type, on) => table.play(type, {playerId: `p${player}`, on}),
    keywords: (owner, keywords, commanderIndex = 0) =>
      table.play('keywords', {
        sourcePlayerId: `p${owner}`,
        commanderIndex,
        keywords,
      }),
    roll: () => table.play('dice', {diceSides: 6, diceResults: [4]}),
    /** Corrects the event at that index of the log. Without a change, removes it. */
    correct: (index, change) =>
      table.play('correction', {eventId: table.events().at(index).id, change}),
    edit: (player, edits) =>
      table.play('profile', {playerId: `p${player}`, changes: edits}),
    read: gauge => readGauge(table.session.tallies, gauge),
    lives: () => Object.values(table.session.tallies).map(({life}) => life),
    out: player => eliminationReason(table.session.tallies[`p${player}`]),
    events: () => table.session.game.log.flat(),
  };
  return table;
};
