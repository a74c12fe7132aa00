import {effectsOf} from './effects';
import {appendEvent, nextEventId} from './log';
import {isChange} from './moves';
import type {Move} from './moves';
import {reachOf, replayFrom} from './replay';
import type {Entry, MergeWindow, Moment, Session} from './types';

const changesNothing = ({game, tallies}: Session, move: Move): boolean => {
  if ('on' in move) {
    return tallies[move.playerId][move.type] === move.on;
  }
  if ('commanderIndex' in move && game.format !== 'commander') {
    return true;
  }
  return isChange(move) && effectsOf(tallies, move).length === 0;
};

/** A merged event moves to the end of the log, which it must not do past a change to the same player. */
const closes = ({move, effects}: Entry, {playerIds}: MergeWindow): boolean => {
  if (move.type === 'reset' || move.type === 'correction') {
    return true;
  }
  return ('on' in move ? [move] : effects.map(({gauge}) => gauge)).some(
    ({playerId}) => playerIds.includes(playerId),
  );
};

/** Logs a move as a new event, unless it changes nothing. */
export const enter = (session: Session, move: Move, now: Moment): Session => {
  if (changesNothing(session, move)) {
    return session;
  }
  const {log} = session.game;
  const event = {id: nextEventId(log), at: now.wall, move, undone: false};
  const next = replayFrom(session, appendEvent(log, event), reachOf(event));
  const open = Object.entries(session.windows).filter(
    ([, merge]) => merge && next.latest && !closes(next.latest, merge),
  );
  return {...next, windows: Object.fromEntries(open)};
};
