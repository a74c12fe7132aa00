import {layoutsFor} from '../../../src/seating/layouts';
import {crowdedGame, playAll, sampleSetup} from '../../support/sampleGames';
import {WINDOWS} from '../harness/windows';
import {expectLives, inEveryWindow, seed, test} from '../support';

/** Partners that share a tile are told apart in a step of its own. */
const SECOND_PARTNER = /-commander-1$/;

const visitSeat = async (phone, walk, seat) => {
  await walk(`open-sheet-${seat}`, 'sheet-tab-player', 'sheet-tab-game');
  await walk('action-gain', 'amount-other', 'key-1', 'key-ok');
  // A small panel has no tiles, and a middling one opens the full pad from them.
  const tile = new RegExp(`^tile-${seat}-`);
  if (phone.has(tile)) {
    await walk(tile);
    if (phone.has(SECOND_PARTNER)) {
      await walk(SECOND_PARTNER);
    }
    await walk(new RegExp(`^(pad-${seat}|amount)-1$`));
  }
  await walk(`open-sheet-${seat}`, /^damage-.*-enter$/, 'amount-1');
};

inEveryWindow(() => {
  for (let players = 1; players <= 6; players++) {
    for (const {id: layout} of layoutsFor(players)) {
      test(
        `the Table for ${players}, ${layout}, fits with each sheet and pad`,
        {tag: '@android'},
        async ({phone, walk}) => {
          await seed(phone, playAll(sampleSetup(players, {layout}), []).game);
          await walk('home-resume', 'minus-0');
          await seed(phone, crowdedGame(players, layout));
          await walk('home-resume');
          for (let seat = 0; seat < players; seat++) {
            await visitSeat(phone, walk, seat);
          }
        },
      );
    }
  }
});

test('a game goes on as the window is split and restored', async ({
  phone,
  walk,
}) => {
  await walk(
    'home-new-game',
    'setup-players-6',
    'setup-layout-around',
    'setup-start',
  );
  for (const window of [WINDOWS.split, WINDOWS.usual]) {
    await phone.resize(window);
    await walk('minus-0', 'plus-4');
  }
  expectLives(phone, 38, 40, 40, 40, 42, 40);
});
