import {effectsOf} from './effects';
import {newestFirst} from './log';
import type {Change} from './moves';
import {applyMove, startingTallies, talliesAfter} from './tallies';
import type {Entry, Game, GameEvent, Log, Session, Tallies} from './types';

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

const playOn = (
  game: Game,
  events: GameEvent[],
  verdicts: Map<string, Verdict>,
  {latest, tallies = latest?.after ?? startingTallies(game)}: Partial<Session>,
): Session => {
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

/** The tallies after these events, with no entry or copy made on the way. */
const runThrough = (
  game: Game,
  events: GameEvent[],
  verdicts: Map<string, Verdict>,
): Tallies => {
  const tallies = startingTallies(game);
  const inPlace = (playerId: string) => tallies[playerId];
  const reset = events
    .map(({move, undone}) => move.type === 'reset' && !undone)
    .lastIndexOf(true);
  for (const event of events.slice(reset + 1)) {
    const verdict = verdicts.get(event.id);
    if (!event.undone && !verdict?.removed) {
      const move = verdict?.change ?? event.move;
      applyMove(tallies, move, effectsOf(tallies, move), inPlace);
    }
  }
  return tallies;
};

/** The entries before the `recent` last are worked out only when something looks back that far. */
export const openSession = (game: Game, recent = 128): Session => {
  const events = game.log.flat();
  const verdicts = verdictsIn(events);
  const older = events.slice(0, -recent);
  const tallies = runThrough(game, older, verdicts);
  const session = playOn(game, events.slice(-recent), verdicts, {tallies});
  let earlier: Session | undefined;
  Object.defineProperty([...backFrom(session.latest)].pop() ?? {}, 'previous', {
    get: () => (earlier ??= playOn(game, older, verdicts, {})).latest,
  });
  return session;
};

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
  events.reverse();
  return playOn({...game, log}, events, verdictsIn(events), {latest: from});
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
