import {eliminationReason} from '../../src/game/elimination';
import {play} from '../../src/game/play';
import {readGauge} from '../../src/game/table';
import {playAll, sampleSetup} from './sampleGames';

/** A game played on a clock that moves only when told to. */
export const sitDown = (players, changes) => {
  const now = {wall: 1e12, monotonic: 0};
  const table = {
    now,
    session: playAll(sampleSetup(players, changes), []),
    play(kind, move) {
      table.session = play(table.session, {kind, ...move}, now);
      return table;
    },
    wait(ms) {
      now.monotonic += ms;
      return table;
    },
    step: (gauge, by) => table.play('step', {gauge, by}),
    add: (gauge, by) => table.play('add', {gauge, by}),
    set: (gauge, to) => table.play('set', {gauge, to}),
    flag: (player, kind, on) => table.play(kind, {playerId: `p${player}`, on}),
    edit: (player, edits) =>
      table.play('profile', {playerId: `p${player}`, changes: edits}),
    read: gauge => readGauge(table.session.table, gauge),
    lives: () => Object.values(table.session.table).map(({life}) => life),
    out: player => eliminationReason(table.session.table[`p${player}`]),
    events: () => table.session.game.log.flat(),
  };
  return table;
};
