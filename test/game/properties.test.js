import fc from 'fast-check';
import {commandersOf, keywordsOf, lastHit} from '../../src/game/commanders';
import {eliminationReason} from '../../src/game/elimination';
import {lethalAmounts} from '../../src/game/forecast';
import {COUNTERS, FLAGS} from '../../src/game/moves';
import {backFrom, openSession} from '../../src/game/replay';
import {standings} from '../../src/game/standings';
import {timeline} from '../../src/game/timeline';
import {nextRedo, nextUndo} from '../../src/game/undo';
import {createGameArchive} from '../../src/services/games/archive';
import {createSaver} from '../../src/services/storage/saver';
import {describeRow} from '../../src/wording/describeEntry';
import {memoryStorage} from '../support/memoryStorage';
import {spell} from './model';
import {
  changeOf,
  choices,
  eventIdAt,
  playBoth,
  randomGames,
} from './randomGames';

const RUNS = {seed: 21, numRuns: 300};
const AMOUNTS = Array.from({length: 21}, (_, index) => index + 1);

const forAllGames = (check, ...more) =>
  fc.assert(fc.property(randomGames, ...more, check), RUNS);

const valuesOf = tally => ({
  ...Object.fromEntries(
    ['life', ...COUNTERS, ...FLAGS].map(field => [field, tally[field]]),
  ),
  ...tally.commanderDamage,
});

const unplayed = game => playBoth({...game, turns: []}).table.session;

test('the core matches the model after every action', () => {
  const agree = (session, model) => {
    const {tallies, latest} = session;
    const {table, ids} = model;
    const commanders = ids.flatMap(id => commandersOf(id, true));
    const places = standings(session);
    const actual = {
      players: ids.map(id => valuesOf(tallies[id])),
      out: ids.map(id => eliminationReason(tallies[id])),
      places: ids.map(id => places.find(({player}) => player.id === id).place),
      commanders: commanders.map(one => ({
        keywords: keywordsOf(tallies, one),
        mark: lastHit(tallies, one),
      })),
      moves: [...backFrom(latest)]
        .filter(({inEffect}) => inEffect)
        .map(({move}) => move)
        .filter(({type}) => type !== 'dice' && type !== 'correction')
        .reverse(),
      canUndo: !!nextUndo(session),
      canRedo: !!nextRedo(session),
    };
    const expected = {
      players: ids.map(id => table.values(id)),
      out: ids.map(id => table.out(id)),
      places: ids.map(id => table.place(id)),
      commanders: commanders.map(one => table.commander(one)),
      moves: model.moves,
      canUndo: model.done.length > 0,
      canRedo: model.canRedo,
    };
    expect(spell(actual)).toBe(spell(expected));
  };
  forAllGames(game => {
    playBoth(game, agree);
  });
});

test('a corrected game equals the same game entered rightly at first', () => {
  const story = session => ({
    tallies: session.tallies,
    places: standings(session).map(({player, place, exit}) => [
      player.id,
      place,
      exit?.by,
    ]),
    history: timeline(session)
      .filter(
        ({entry: {inEffect, move}}) =>
          inEffect && move.type !== 'dice' && move.type !== 'correction',
      )
      .map(row => describeRow(row, session.game.players)),
  });
  forAllGames(game => {
    const {table, model} = playBoth(game);
    const events = model.moves.map((move, at) => ({id: `${at + 1}`, at, move}));
    const right = openSession({...unplayed(game).game, log: [events]});
    expect(story(table.session)).toEqual(story(right));
  });
});

test('undoing everything restores the start, and redoing it restores the end', () => {
  // Keywords are switches, which Undo leaves alone.
  const values = ({tallies}) =>
    Object.values(tallies).map(tally => ({...tally, keywords: {}}));
  forAllGames(game => {
    const {table} = playBoth(game);
    const end = table.session.tallies;
    let undone = 0;
    for (; nextUndo(table.session); undone++) {
      table.play('undo');
    }
    expect(values(table.session)).toEqual(values(unplayed(game)));
    for (; undone > 0; undone--) {
      table.play('redo');
    }
    expect(table.session.tallies).toEqual(end);
  });
});

test('a session built action by action equals one opened from its log', () => {
  forAllGames(game => {
    const {session} = playBoth(game).table;
    for (const recent of [1, 7, undefined]) {
      expect(openSession(session.game, recent)).toEqual({
        ...session,
        windows: {},
      });
    }
  });
});

test('saving each change and loading changes nothing', async () => {
  await fc.assert(
    fc.asyncProperty(randomGames, async game => {
      const storage = memoryStorage();
      const saver = createSaver(storage, () => {});
      const archive = createGameArchive(saver);
      archive.save(unplayed(game).game);
      const {table} = playBoth(game, (now, _, before) =>
        archive.save(now.game, before.game),
      );
      await saver.flush();
      const loaded = await createGameArchive(
        createSaver(storage, () => {}),
      ).loadActive();
      expect(loaded.value).toEqual(table.session.game);
    }),
    RUNS,
  );
});

test('a pad marks the amounts that prove lethal when tried on the model', () => {
  forAllGames(
    (game, chosen, pick) => {
      const {table, model} = playBoth(game);
      const now = model.table;
      const sized = (draft, size) => ({
        ...draft,
        amount: Math.sign(draft.amount) * size,
      });
      const isFatal = then =>
        model.ids.some(id => then.out(id) && !now.out(id));
      const marks = moveFor =>
        lethalAmounts(table.session, moveFor, AMOUNTS.length);

      const draft = changeOf(model, chosen);
      expect(marks(size => sized(draft, size))).toEqual(
        AMOUNTS.filter(size => isFatal(model.table.apply(sized(draft, size)))),
      );

      const lines = [...model.lines.keys()].filter(
        line => model.lines[line].move?.amount && model.isCorrectable(line),
      );
      if (lines.length > 0) {
        const line = lines[pick % lines.length];
        const {move} = model.lines[line];
        const eventId = eventIdAt(table, line);
        expect(
          marks(size => ({
            type: 'correction',
            eventId,
            change: sized(move, size),
          })),
        ).toEqual(
          AMOUNTS.filter(size => {
            model.correct(line, sized(move, size));
            return isFatal(model.table);
          }),
        );
      }
    },
    choices(),
    fc.nat(),
  );
});
