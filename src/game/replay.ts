import {effectsOf} from './effects';
import {newestFirst} from './log';
import type {Change} from './moves';
import {startingTallies, talliesAfter} from './tallies';
import type {Entry, Game, GameEvent, Log, Session} from './types';

interface Verdict {
  change?: Change;
  removed: boolean;
}

/** The last word of the corrections among these events, by the id of the event corrected. */
const verdictsIn = (events: GameEvent[]): Map<string, Verdict> => {
  const verdicts = new Map<string, Verdict>();
  for (const {move, undone} of events) {
    if (move.type === 'correction' && !undone) {
      verdicts.set(move.eventId, {
        change: move.change ?? verdicts.get(move.eventId)?.change,
        removed: !move.change,
      });
    }
  }
  return verdicts;
};

const playOn = (game: Game, events: GameEvent[], from?: Entry): Session => {
  const verdicts = verdictsIn(events);
  let latest = from;
  let tallies = from?.after ?? startingTallies(game);
  for (const event of events) {
    const verdict = verdicts.get(event.id);
    const move = verdict?.change ?? event.move;
    const inEffect = !event.undone && !verdict?.removed;
    const effects = event.undoneEffects ?? effectsOf(tallies, move);
    const before = tallies;
    tallies = inEffect ? talliesAfter(game, before, move, effects) : before;
    latest = {
      event,
      move,
      inEffect,
      effects,
      before,
      after: tallies,
      previous: latest,
    };
  }
  return {game, tallies, latest, windows: {}};
};

export const openSession = (game: Game): Session =>
  playOn(game, game.log.flat());

/**
 * The session with a log that agrees with its own before `eventId`. Only the events from there on
 * are worked out again, so the cost does not grow with the game. Every merge window closes.
 */
export const replayFrom = (
  {game, latest}: Session,
  log: Log,
  eventId: string,
): Session => {
  const isKept = (event: GameEvent) => Number(event.id) < Number(eventId);
  let from = latest;
  while (from && !isKept(from.event)) {
    from = from.previous;
  }
  const events: GameEvent[] = [];
  for (const event of newestFirst(log)) {
    if (isKept(event)) {
      break;
    }
    events.push(event);
  }
  return playOn({...game, log}, events.reverse(), from);
};

/** The id of the first event that works out differently with this one than without it. */
export const reachOf = ({id, move}: GameEvent): string =>
  move.type === 'correction' ? move.eventId : id;

/** An entry and all before it, newest first. */
export function* backFrom(entry?: Entry): Generator<Entry, undefined> {
  for (let next = entry; next; next = next.previous) {
    yield next;
  }
}
