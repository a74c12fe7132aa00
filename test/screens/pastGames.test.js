import {fireEvent, screen} from '@testing-library/react-native';
import {gameKey} from '../../src/services/games/keys';
import {never} from '../support/launch';
import {memoryStorage} from '../support/memoryStorage';
import {activate, goBack, pass, renderApp} from '../support/renderApp';
import {longGame, storedGames} from '../support/sampleGames';

const wonBy = (player, serial = player) =>
  longGame(2, serial, {
    type: 'finish',
    outcome: {result: 'winner', winnerPlayerId: `p${player}`},
  });
const january = (day, hour = 12, minute = 0) =>
  new Date(2027, 0, day, hour, minute).getTime();

const openPastGames = async data => {
  const gameStorage = memoryStorage(data);
  jest.spyOn(gameStorage, 'getMany');
  await renderApp({gameStorage});
  await activate('home-history');
  return gameStorage;
};
const rows = () => screen.queryAllByTestId('past-game');

test.each([
  ['', () => true],
  [
    ', also where only their headers say when',
    key => !key.startsWith('ended:'),
  ],
])('games are dated and ordered by when they ended%s', async (_, isStored) => {
  const data = await storedGames([
    {...wonBy(1), createdAt: january(8), endedAt: january(15, 21, 5)},
    {...wonBy(2), createdAt: january(9), endedAt: january(10)},
    // The clock was wrong as this one began.
    {...wonBy(3), createdAt: january(30), endedAt: january(12)},
  ]);
  await openPastGames(
    Object.fromEntries(Object.entries(data).filter(([key]) => isStored(key))),
  );
  const [first, second, third] = rows();
  expect(first).toHaveTextContent(/Player 1 winsJan 15, 2027.*9:05\sPM/);
  expect(second).toHaveTextContent(/Player 3 winsJan 12/);
  expect(third).toHaveTextContent(/Player 2 winsJan 10/);
});

test('of 1,000 past games only the first page is read', async () => {
  const games = Array.from({length: 1000}, (_, serial) => wonBy(1, serial));
  const {getMany} = await openPastGames(await storedGames(games));
  expect(rows()).toHaveLength(10);
  expect(getMany.mock.calls.flat(2).length).toBeLessThan(40);
});

test('a game’s page has Delete, whose question names the game', async () => {
  const {data} = await openPastGames(await storedGames([wonBy(1), wonBy(2)]));
  await activate('past-game', 'delete-game');
  expect(
    screen.getByText(
      /^Player 2 wins .*2026.*Commander Player.1, .*brought back/,
    ),
  ).toBeOnTheScreen();
  await activate('confirm-no');
  expect(screen.getAllByTestId('history-event')).toHaveLength(2);
  await activate('delete-game', 'confirm-yes');
  expect(screen.getByTestId('past-game')).toHaveTextContent(/Player 1 wins/);
  expect(Object.keys(data).join()).not.toContain('sample-2');
});

test.each([
  ['a start', {createdAt: 1.79e19}],
  ['an end', {endedAt: 1.79e19}],
])(
  '%s that no date can hold is one unreadable row, which a screen reader can delete',
  async (_, time) => {
    const spoiled = {...wonBy(2), ...time};
    const {data} = await openPastGames(await storedGames([wonBy(1), spoiled]));
    expect(rows()).toHaveLength(2);
    fireEvent(screen.getByText(/can’t be opened/), 'accessibilityAction', {
      nativeEvent: {actionName: 'delete'},
    });
    await activate('confirm-yes');
    expect(screen.getByTestId('past-game')).toHaveTextContent(/Player 1 wins/);
    expect(Object.keys(data).join()).not.toContain(gameKey(spoiled));
  },
);

test('when storage does not answer, the list and a game’s page offer Try again', async () => {
  const {getMany} = await openPastGames(await storedGames([wonBy(1)]));
  await goBack();
  for (const control of ['home-history', 'past-game']) {
    getMany.mockImplementationOnce(never);
    await activate(control);
    await pass(3000);
    await activate(screen.getByText('Try again'));
  }
  expect(screen.getAllByTestId('history-event')).toHaveLength(2);
});
