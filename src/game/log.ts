import type {EventBody, GameEvent, Log} from './types';

const PAGE_SIZE = 64;

export function* newestFirst(log: Log): Generator<GameEvent, undefined> {
  for (let page = log.length - 1; page >= 0; page--) {
    for (let index = log[page].length - 1; index >= 0; index--) {
      yield log[page][index];
    }
  }
}

export const newestEvent = (log: Log): GameEvent | undefined =>
  newestFirst(log).next().value;

/** Ids count up along the log. */
export const nextEventId = (log: Log): string =>
  String(Number(newestEvent(log)?.id ?? 0) + 1);

export const appendEvent = (log: Log, event: GameEvent): Log => {
  const last = log[log.length - 1];
  return last && last.length < PAGE_SIZE
    ? [...log.slice(0, -1), [...last, event]]
    : [...log, [event]];
};

const splice = (log: Log, id: string, replacement: GameEvent[]): Log => {
  for (let page = log.length - 1; page >= 0; page--) {
    if (log[page].some(event => event.id === id)) {
      const pages = [...log];
      pages[page] = log[page].flatMap(event =>
        event.id === id ? replacement : event,
      );
      return pages;
    }
  }
  return log;
};

export const replaceEvent = (log: Log, event: GameEvent): Log =>
  splice(log, event.id, [event]);

export const removeEvent = (log: Log, id: string): Log => splice(log, id, []);

/** Everyone an event names: its subject, a commander's owner, those drained. */
export const playersIn = (event: EventBody): string[] => {
  switch (event.type) {
    case 'commander':
      return [event.playerId, event.sourcePlayerId];
    case 'eachOpponent':
    case 'drain':
      return [event.playerId, ...event.lives.map(life => life.playerId)];
    default:
      return event.playerId ? [event.playerId] : [];
  }
};
