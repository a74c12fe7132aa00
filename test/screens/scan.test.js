import {fireEvent, screen} from '@testing-library/react-native';
import {
  activate,
  goBack,
  pass,
  renderApp,
  setAppState,
} from '../support/renderApp';

const openScan = async (answer, access = 'unasked') => {
  const camera = {
    access: jest.fn(async () => access),
    ask: jest.fn(async () => (access = answer)),
    openSettings: jest.fn(),
    Viewfinder: 'Viewfinder',
  };
  const {fetch} = await renderApp({loadCamera: async () => camera});
  await activate('home-scan');
  return {
    camera,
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

test('three recognitions open the card once, and repeated frames are not recognitions', async () => {
  const {lookUps} = await openScan('granted');
  await show('Kettie Bolt', 600);
  await show('Kettle Bolt ®', 600);
  expect(lookUps()).toEqual([]);
  await show('Kettle Bolt R', 600);
  expect(screen.getByRole('heading', {name: 'Kettle Bolt'})).toBeOnTheScreen();
  expect(viewfinder()).toBeNull();
  await goBack();
  await show('Kettle Bolt', 2000);
  expect([lookUps(), !!viewfinder()]).toEqual([['Kettle Bolt'], true]);
});

test('text with no match is looked up once, and a tap looks up at once', async () => {
  const {lookUps} = await openScan('granted');
  await show('Smudge', 4000);
  expect(
    screen.getByText("Couldn't read the name — try more light or type it"),
  ).toBeOnTheScreen();
  await show('Puddle Oracle', 40);
  await activate('scan-text');
  expect(lookUps()).toEqual(['Smudge', 'Puddle Oracle']);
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

test('a device with no camera says so, and offers search', async () => {
  await openScan(undefined, 'absent');
  expect(screen.getByText('This device has no camera')).toBeOnTheScreen();
  await activate('scan-search');
  expect(screen.getByTestId('search-input')).toBeOnTheScreen();
});

test('a camera that fails says so, and starts again on request', async () => {
  await openScan('granted');
  fireEvent(viewfinder(), 'error');
  expect(screen.getByText('The camera couldn’t start')).toBeOnTheScreen();
  await activate(screen.getByText('Try again'));
  expect(viewfinder()).not.toBeNull();
});
