import type {GameEvent, Log} from './types';

const PAGE_SIZE = 64;

export function* newestFirst(log: Log): Generator<GameEvent, undefined> {
  for (let page = log.length - 1; page >= 0; page--) {
    for (let index = log[page].length - 1; index >= 0; index--) {
      yield log[page][index];
    }
  }
}

const newestEvent = (log: Log): GameEvent | undefined =>
  newestFirst(log).next().value;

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
