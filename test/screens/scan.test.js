import {act, fireEvent, screen} from '@testing-library/react-native';
import {answerAsScryfall} from '../../dev/cards/sampleService';
import TableScreen from '../../src/screens/table/TableScreen';
import {
  activate,
  goBack,
  pass,
  renderApp,
  setAppState,
  startGame,
} from '../support/renderApp';

const ADVICE = "Couldn't read the name — try more light or type it";
const OFFLINE = 'Search needs a connection';

const fakeCamera = (answer, access = 'unasked') => ({
  access: jest.fn(async () => access),
  ask: jest.fn(async () => (access = answer)),
  openSettings: jest.fn(),
  Viewfinder: 'Viewfinder',
});

const openScan = async (answer, access) => {
  const camera = fakeCamera(answer, access);
  const {fetch, isOnline} = await renderApp({loadCamera: async () => camera});
  await activate('home-scan');
  return {
    camera,
    fetch,
    isOnline,
    lookUps: () =>
      fetch.mock.calls.flatMap(([url]) =>
        new URL(url).searchParams.getAll('fuzzy'),
      ),
  };
};

const viewfinder = () => screen.UNSAFE_queryByType('Viewfinder');

const show = async (text, ms) => {
  for (let time = 0; time < ms && viewfinder(); time += 40) {
    fireEvent(viewfinder(), 'text', text);
    await pass(40);
  }
};

const isOpen = name => screen.queryAllByRole('heading', {name}).length > 0;

const answerAfter = ms => url =>
  new Promise(resolve => setTimeout(() => resolve(answerAsScryfall(url)), ms));

test('three recognitions open the card once, and repeated frames are not recognitions', async () => {
  const {lookUps} = await openScan('granted');
  await show('Kettie Bolt', 600);
  await show('Kettle Bolt R', 600);
  expect(lookUps()).toEqual([]);
  await show('Kettle Bolt ®', 600);
  expect(isOpen('Kettle Bolt')).toBe(true);
  expect(viewfinder()).toBeNull();
  await goBack();
  await show('Kettle Bolt', 2000);
  expect([lookUps(), !!viewfinder()]).toEqual([['Kettle Bolt'], true]);
});

test('text with no match is looked up once, and a tap looks up at once', async () => {
  const {lookUps} = await openScan('granted');
  await show('Smudge', 4000);
  expect(screen.getByText(ADVICE)).toBeOnTheScreen();
  await show('Puddle Oracle', 40);
  await activate('scan-text');
  expect(lookUps()).toEqual(['Smudge', 'Puddle Oracle']);
});

test.each([
  ['fo\nKettle Bolt 1', 'Kettle Bolt 1'],
  ['{ Kettle Bolt 1 }', 'Kettle Bolt 1'],
  ['Kettle Bolt ee', 'Kettle Bolt ee'],
])(
  '%j is asked for as read, then trimmed at Scryfall’s pace',
  async (text, asRead) => {
    const {lookUps} = await openScan('granted');
    await show(text, 1200);
    expect(lookUps()).toEqual([asRead]);
    await show(text, 400);
    expect(lookUps()).toEqual([asRead, 'Kettle Bolt']);
    expect(isOpen('Kettle Bolt')).toBe(true);
  },
);

test.each([
  ['no text', '', ''],
  ['debris', '2 @ fo', '2 @ fo'],
  ['flicker', 'Kettie Bolt', 'Kettle Boit'],
])(
  'seconds of %s bring advice, until a name is read',
  async (_, first, second) => {
    const {lookUps} = await openScan('granted');
    for (let round = 0; round < 7; round++) {
      expect(screen.queryByText(ADVICE)).toBeNull();
      await show(first, 280);
      await show(second, 320);
    }
    expect(screen.getByText(ADVICE)).toBeOnTheScreen();
    await show('Kettle Bolt', 1000);
    await goBack();
    expect([lookUps(), screen.queryByText(ADVICE)]).toEqual([
      ['Kettle Bolt'],
      null,
    ]);
  },
);

test('a card opens again after another, or after seconds out of view', async () => {
  await openScan('granted');
  for (const name of ['Kettle Bolt', 'Puddle Oracle', 'Kettle Bolt']) {
    await show(name, 1000);
    expect(isOpen(name)).toBe(true);
    await goBack();
  }
  await show('', 1000);
  await show('Kettle Bolt', 6000);
  expect([isOpen('Kettle Bolt'), screen.queryByText(ADVICE)]).toEqual([
    false,
    null,
  ]);
  await show('', 4200);
  await show('Kettle Bolt', 1000);
  expect(isOpen('Kettle Bolt')).toBe(true);
});

test.each(['Puddle Oracle', 'Kettle Bolt'])(
  'after Kettle Bolt fails, %s opens and the error goes',
  async name => {
    const {isOnline} = await openScan('granted');
    isOnline.mockResolvedValue(false);
    await show('Kettle Bolt', 1000);
    expect(screen.getByText(OFFLINE)).toBeOnTheScreen();
    isOnline.mockResolvedValue(true);
    await show('', 200);
    await show(name, 1000);
    expect(isOpen(name)).toBe(true);
    await goBack();
    expect(screen.queryByText(OFFLINE)).toBeNull();
  },
);

test('offline, a stored card opens from among debris', async () => {
  const {isOnline} = await openScan('granted');
  await show('Kettle Bolt', 1000);
  await goBack();
  isOnline.mockResolvedValue(false);
  await show('Kettle Bolt 1R', 40);
  await activate('scan-text');
  expect(isOpen('Kettle Bolt')).toBe(true);
});

test('a tap replaces the pending look-up, and a second tap adds none', async () => {
  const {fetch, lookUps} = await openScan('granted');
  fetch.mockImplementation(answerAfter(3000));
  await show('Kettle Bolt', 1600);
  await show('Puddle Oracle', 40);
  await activate('scan-text');
  await pass(600);
  await activate('scan-text');
  await pass(5000);
  expect(lookUps()).toEqual(['Kettle Bolt', 'Puddle Oracle']);
  expect(isOpen('Puddle Oracle')).toBe(true);
  await goBack();
  expect(viewfinder()).not.toBeNull();
});

test('a late reply opens nothing over Search, and the card can be scanned on return', async () => {
  const {fetch} = await openScan('granted');
  fetch.mockImplementationOnce(answerAfter(3000));
  await show('Kettle Bolt', 1000);
  await activate('scan-search');
  await pass(5000);
  expect(isOpen('Kettle Bolt')).toBe(false);
  await goBack();
  await show('Kettle Bolt', 1000);
  expect(isOpen('Kettle Bolt')).toBe(true);
});

test('opened from the Table, Back leads from the card to the viewfinder to the Table', async () => {
  const camera = fakeCamera('granted');
  await startGame({loadCamera: async () => camera});
  act(() =>
    screen.UNSAFE_getByType(TableScreen).props.navigation.navigate('Scan'),
  );
  await pass(40);
  await show('Kettle Bolt', 1000);
  await goBack();
  expect(viewfinder()).not.toBeNull();
  await goBack();
  expect(viewfinder()).toBeNull();
  expect(screen.getByTestId('table-menu')).toBeOnTheScreen();
});

test('a refusal is checked again on return from settings, and the camera stops in the background', async () => {
  const {camera} = await openScan('denied');
  await activate('scan-settings');
  expect([camera.openSettings.mock.calls.length, viewfinder()]).toEqual([
    1,
    null,
  ]);
  await setAppState('background');
  camera.access.mockResolvedValue('granted');
  await setAppState('active');
  await pass(10);
  expect([camera.ask.mock.calls.length, !!viewfinder()]).toEqual([1, true]);
  await setAppState('background');
  expect(viewfinder()).toBeNull();
});

test.each([
  ['absent', 'This device has no camera'],
  ['unsupported', 'Scanning needs Android 9 or later'],
])(
  'a camera that is %s says so, and offers search',
  async (access, message) => {
    const {camera} = await openScan(undefined, access);
    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(camera.ask).not.toHaveBeenCalled();
    await activate('scan-search');
    expect(screen.getByTestId('search-input')).toBeOnTheScreen();
  },
);

test('a camera that fails says so, and starts again on request', async () => {
  await openScan('granted');
  fireEvent(viewfinder(), 'error');
  expect(screen.getByText('The camera couldn’t start')).toBeOnTheScreen();
  await activate(screen.getByText('Try again'));
  expect(viewfinder()).not.toBeNull();
});
