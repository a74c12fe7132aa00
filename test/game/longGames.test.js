import {play} from '../../src/game/play';
import {backFrom, openSession} from '../../src/game/replay';
import {add, cell, life, longGame} from '../support/sampleGames';

const NOW = {wall: 0, monotonic: 0};

/** What an action reads and makes anew, in a game whose last event is undone. */
const workOf = (events, actionFor) => {
  const before = openSession(longGame(events, 0, {type: 'undo'}));
  const entries = new Set(backFrom(before.latest));
  const read = new Set();
  const watch = (object, field) => {
    const value = object[field];
    Object.defineProperty(object, field, {
      get() {
        read.add(object);
        return value;
      },
    });
  };
  for (const entry of entries) {
    watch(entry, 'previous');
    ['id', 'move', 'undone'].forEach(field => watch(entry.event, field));
  }
  const after = play(before, actionFor(String(events - 5)), NOW);
  return {
    read: read.size,
    entries: [...backFrom(after.latest)].filter(one => !entries.has(one))
      .length,
    pages: after.game.log.filter(page => !before.game.log.includes(page))
      .length,
  };
};

test.each([
  ['a tap', 1, () => ({type: 'step', gauge: life(1), by: 1})],
  ['a hit', 1, () => add(cell(1, 2), 3)],
  ['Undo', 2, () => ({type: 'undo'})],
  ['Redo', 1, () => ({type: 'redo'})],
  ['correcting a recent event', 7, eventId => ({type: 'correction', eventId})],
])(
  '%s takes the same work in a game ten times as long',
  (_, entries, actionFor) => {
    // Both logs end equally far into a page.
    const work = workOf(300, actionFor);
    expect(work).toMatchObject({entries, pages: 1});
    expect(workOf(3052, actionFor)).toEqual(work);
  },
);
