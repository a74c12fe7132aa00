import {replaceEvent} from './log';
import {isAside} from './moves';
import {reachOf, replayFrom} from './replay';
import type {Entry, Session} from './types';

const isUndoable = ({event}: Entry): boolean =>
  !event.undone && !isAside(event.move);

export const nextUndo = ({latest}: Session): Entry | undefined => {
  let entry = latest;
  while (entry && !isUndoable(entry)) {
    entry = entry.previous;
  }
  return entry;
};

/** The redoable entries from this one back to the nearest undoable one. */
const redoQueue = (newest?: Entry): Entry[] => {
  const queue: Entry[] = [];
  for (
    let entry = newest;
    entry && !isUndoable(entry);
    entry = entry.previous
  ) {
    if (entry.event.redoable) {
      queue.push(entry);
    }
  }
  return queue;
};

export const nextRedo = ({latest}: Session): Entry | undefined =>
  redoQueue(latest).pop();

export const undo = (session: Session): Session => {
  const target = nextUndo(session);
  if (!target) {
    return session;
  }
  const {event, effects, previous} = target;
  // What was already undone when the target was made can never come back.
  const stale = redoQueue(previous).map(entry => entry.event);
  const log = [
    {...event, undone: true, undoneEffects: effects, redoable: true},
    ...stale.map(one => ({...one, redoable: undefined})),
  ].reduce(replaceEvent, session.game.log);
  const ids = [reachOf(event), ...stale.map(({id}) => id)];
  return replayFrom(session, log, String(Math.min(...ids.map(Number))));
};

export const redo = (session: Session): Session => {
  const event = nextRedo(session)?.event;
  if (!event) {
    return session;
  }
  const {id, at, move} = event;
  const log = replaceEvent(session.game.log, {id, at, move, undone: false});
  return replayFrom(session, log, reachOf(event));
};
