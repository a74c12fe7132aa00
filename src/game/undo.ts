import {newestFirst, playersIn, replaceEvent} from './log';
import {openSession} from './table';
import type {GameEvent, Log, Session} from './types';

const isInEffect = (event: GameEvent): boolean =>
  !event.undone && event.type !== 'dice';

export const nextUndo = (log: Log): GameEvent | undefined => {
  for (const event of newestFirst(log)) {
    if (isInEffect(event)) {
      return event;
    }
  }
  return undefined;
};

/** The undone events that follow the last one in effect, newest first. */
const redoQueue = (log: Log): GameEvent[] => {
  const queue: GameEvent[] = [];
  for (const event of newestFirst(log)) {
    if (isInEffect(event)) {
      break;
    }
    if (event.redoable) {
      queue.push(event);
    }
  }
  return queue;
};

export const nextRedo = (log: Log): GameEvent | undefined =>
  redoQueue(log).pop();

/** Players whom the event does not name keep the very same tally, so their panels need no redraw. */
const replayed = (
  {game, table}: Session,
  log: Log,
  event: GameEvent,
): Session => {
  const session = openSession({...game, log});
  const untouched = Object.entries(table).filter(
    ([id]) => event.type !== 'reset' && !playersIn(event).includes(id),
  );
  return {
    ...session,
    table: {...session.table, ...Object.fromEntries(untouched)},
  };
};

export const undo = (session: Session): Session => {
  const target = nextUndo(session.game.log);
  if (!target) {
    return session;
  }
  const marked = replaceEvent(session.game.log, {
    ...target,
    undone: true,
    redoable: true,
  });
  // What was already undone when the target was made can never come back.
  const log = redoQueue(marked)
    .filter(event => Number(event.id) < Number(target.id))
    .reduce(
      (next, event) => replaceEvent(next, {...event, redoable: undefined}),
      marked,
    );
  return replayed(session, log, target);
};

export const redo = (session: Session): Session => {
  const target = nextRedo(session.game.log);
  if (!target) {
    return session;
  }
  const log = replaceEvent(session.game.log, {
    ...target,
    undone: false,
    redoable: undefined,
  });
  return replayed(session, log, target);
};
