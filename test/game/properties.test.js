import fc from 'fast-check';
import {eliminationReason} from '../../src/game/elimination';
import {gaugeKey, openSession} from '../../src/game/table';
import {nextUndo} from '../../src/game/undo';
import {createGameArchive} from '../../src/services/gameArchive';
import {createSaver} from '../../src/services/storage/saver';
import {memoryStorage} from '../support/memoryStorage';
import {cell, counter, life} from '../support/sampleGames';
import {sitDown} from '../support/tableDriver';
import {Model} from './model';

const KINDS =
  'step step step step step add add undo undo redo drain eachOpponent conceded cantLose roll reset'.split(
    ' ',
  );

const randomGames = fc.record({
  count: fc.integer({min: 1, max: 6}),
  startingLife: fc.constantFrom(1, 20, 40),
  actions: fc.array(
    fc.record({
      kind: fc.constantFrom(...KINDS),
      // Most actions stay on the gauge before them, so that steps merge.
      aim: fc.option(fc.tuple(fc.nat(5), fc.nat(5), fc.nat(6)), {freq: 2}),
      by: fc.constantFrom(1, 1, -1, -1, 10, -10, 7, 21),
      pause: fc.constantFrom(0, 200, 200, 1500, 1501),
    }),
    {maxLength: 50, size: 'max'},
  ),
});

const playBoth = ({count, startingLife, actions}, afterEach = () => {}) => {
  const table = sitDown(count, {startingLife});
  const model = new Model(count, startingLife);
  let lastAim = [0, 0, 0];
  for (const {kind, aim, by, pause} of actions) {
    lastAim = aim ?? lastAim;
    const seat = lastAim[0] % count;
    const [player, owner] = [seat + 1, (lastAim[1] % count) + 1];
    const counters = ['poison', 'experience', 'storm'].map(type =>
      counter(player, type),
    );
    const gauge = [
      life(player),
      life(player),
      cell(player, owner),
      cell(player, owner, 1),
      ...counters,
    ][lastAim[2]];
    const before = table.session;
    const amount = Math.abs(by);
    table.wait(pause).play(kind, {
      gauge,
      by,
      amount,
      playerId: gauge.playerId,
      on: by > 0,
      roll: {diceSides: 6, diceResults: [1]},
    });
    ({
      step: () => model.step(seat, gaugeKey(gauge), by, table.now.monotonic),
      add: () => model.add(seat, gaugeKey(gauge), by),
      drain: () => model.spread(seat, amount, true),
      eachOpponent: () => model.spread(seat, amount, false),
      conceded: () => model.flag(seat, kind, by > 0),
      cantLose: () => model.flag(seat, kind, by > 0),
      undo: () => model.undo(),
      redo: () => model.redo(),
      reset: () => model.reset(),
    })[kind]?.();
    afterEach(table.session, model, before);
  }
  return table;
};

const describeValues = (values, reason) =>
  Object.entries({...values, reason})
    .filter(([, value]) => value)
    .sort()
    .join(' ');

test('values and eliminations match the model after every move of 2,000 games', () => {
  const agree = (session, model) => {
    const tallies = Object.values(session.table);
    const actual = tallies.map(tally =>
      describeValues(
        {...tally, ...tally.commanderDamage, commanderDamage: 0, lastHits: 0},
        eliminationReason(tally),
      ),
    );
    const counts = tallies.flatMap(tally => [
      tally.poison,
      tally.experience,
      tally.storm,
      ...Object.values(tally.commanderDamage),
    ]);
    const expected = model.players.map((player, seat) =>
      describeValues(player, model.out(seat)),
    );
    expect(`${actual.join('\n')}\nleast ${Math.min(0, ...counts)}`).toBe(
      `${expected.join('\n')}\nleast 0`,
    );
  };
  fc.assert(
    fc.property(randomGames, game => {
      playBoth(game, agree);
    }),
    {seed: 21, numRuns: 2000},
  );
});

test('undoing everything restores the start, and redoing it restores the end', () => {
  fc.assert(
    fc.property(randomGames, game => {
      const table = playBoth(game);
      const end = table.session.table;
      let undone = 0;
      for (; nextUndo(table.session.game.log); undone++) {
        table.play('undo');
      }
      expect(table.session.table).toEqual(
        playBoth({...game, actions: []}).session.table,
      );
      for (; undone > 0; undone--) {
        table.play('redo');
      }
      expect(table.session.table).toEqual(end);
    }),
    {seed: 40, numRuns: 2000},
  );
});

test('saving each change and loading changes nothing', async () => {
  await fc.assert(
    fc.asyncProperty(randomGames, async game => {
      const storage = memoryStorage();
      const saver = createSaver(storage, () => {});
      const archive = createGameArchive(saver);
      archive.save(playBoth({...game, actions: []}).session.game);
      const {session} = playBoth(game, (now, _, before) =>
        archive.save(now.game, before.game),
      );
      await saver.flush();
      const loaded = await createGameArchive(
        createSaver(storage, () => {}),
      ).loadActive();
      expect(openSession(loaded.value)).toEqual({...session, windows: {}});
    }),
    {seed: 10, numRuns: 2000},
  );
});
