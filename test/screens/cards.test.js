import {act, fireEvent, screen} from '@testing-library/react-native';
import {FlatList} from 'react-native';
import {SAMPLE_CARDS} from '../../dev/cards/sampleCards';
import {answerAsScryfall, scryfallOf} from '../../dev/cards/sampleService';
import {memoryStorage} from '../support/memoryStorage';
import {
  activate,
  goBack,
  lives,
  pass,
  renderApp,
  startGame,
} from '../support/renderApp';

const type = text =>
  fireEvent.changeText(screen.getByTestId('search-input'), text);
const search = async text => {
  type(text);
  fireEvent(screen.getByTestId('search-input'), 'submitEditing');
  await pass(600);
};
const openSearch = async (cards = SAMPLE_CARDS) => {
  const device = await renderApp({
    fetch: jest.fn(async url => scryfallOf(cards)(url)),
  });
  await activate('home-search');
  return device;
};
const openPlayerTab = () => activate('open-sheet-0', 'sheet-tab-player');
const openToPick = async query => {
  await activate('choose-artwork');
  await search(query);
  await activate('card-result');
};
const pickArtwork = async () => {
  await openPlayerTab();
  await openToPick('kettle');
  await activate('use-as-background');
};
const pictures = () => screen.UNSAFE_queryAllByType('CachedImage');
const listed = () =>
  screen.UNSAFE_getByType(FlatList).props.data.map(({name}) => name);

test('suggestions start at 2 characters, 300 ms after the last key', async () => {
  const {fetch} = await openSearch();
  for (const [text, pause] of [
    ['k', 1000],
    ['ke', 299],
    ['ket', 299],
  ]) {
    type(text);
    await pass(pause);
  }
  expect(fetch).not.toHaveBeenCalled();
  await pass(1);
  await pass(10);
  expect(fetch.mock.calls.map(([url]) => new URL(url).search)).toEqual([
    '?q=ket',
  ]);
  await activate('card-suggestion');
  await pass(200);
  await pass(200);
  expect(screen.getByText(/nothing untaps/)).toBeOnTheScreen();
  expect(screen.getByTestId('legality-banned')).toHaveTextContent(
    'BannedLegacy',
  );
  expect(screen.getByTestId('legality-restricted')).toHaveTextContent(
    'RestrictedVintage',
  );
});

test('while suggestions hang there is progress, and no row of the last query', async () => {
  const {fetch} = await openSearch();
  type('bolt');
  await pass(400);
  expect(screen.getAllByTestId('card-suggestion')).toHaveLength(5);
  expect(screen.queryByLabelText('Loading')).toBeNull();
  fetch.mockReturnValueOnce(new Promise(() => {}));
  type('puddle');
  for (const pause of [0, 5000]) {
    await pass(pause);
    expect(screen.queryByTestId('card-suggestion')).toBeNull();
    expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
  }
});

test('a late reply never replaces a newer one', async () => {
  const {fetch} = await openSearch();
  fetch.mockImplementationOnce(
    url =>
      new Promise(resolve =>
        setTimeout(() => resolve(answerAsScryfall(url)), 5000),
      ),
  );
  await search('bolt');
  await search('puddle');
  await pass(5000);
  expect(screen.getByTestId('card-result')).toHaveTextContent(/Puddle Oracle/);
});

test('results page on scroll, and an exact name from the last page comes first and once', async () => {
  await openSearch([...SAMPLE_CARDS, {id: 'exact', name: 'E'}]);
  await search('e');
  expect([listed()[0], listed().length]).toEqual(['E', 21]);
  fireEvent(screen.UNSAFE_getByType(FlatList), 'endReached');
  await pass(600);
  expect([listed().lastIndexOf('E'), listed().length]).toEqual([0, 29]);
});

test('each way a search can fail has its message, and offline the recent cards show', async () => {
  const {fetch, isOnline} = await openSearch();
  await search('zzz');
  expect(screen.getByText('No cards found')).toBeOnTheScreen();
  fetch.mockResolvedValueOnce(
    Response.json({details: 'Unclosed parentheses.'}, {status: 400}),
  );
  await search('(');
  expect(screen.getByText('Unclosed parentheses.')).toBeOnTheScreen();
  fetch.mockResolvedValueOnce(Response.json({}, {status: 429}));
  await search('kettle');
  expect(screen.getByText('Waiting for Scryfall')).toBeOnTheScreen();
  await pass(60_000);
  isOnline.mockResolvedValueOnce(false);
  await search('puddle');
  await pass(10);
  expect(screen.getByText('Search needs a connection')).toBeOnTheScreen();
  expect(screen.getByTestId('card-result')).toHaveTextContent(/Kettle Bolt/);
  fireEvent(screen.getByTestId('search-input'), 'submitEditing');
  await pass(600);
  expect(screen.getByTestId('card-result')).toHaveTextContent(/Puddle Oracle/);
  type('');
  await pass(10);
  expect(screen.getAllByTestId('recent-search')).toHaveLength(2);
});

test('after two 429s nothing is promised, until the search is tried again', async () => {
  const {fetch} = await openSearch();
  const refuse = async () => Response.json({}, {status: 429});
  const promise = () => screen.queryByText(/carry on by itself/);
  fetch.mockImplementationOnce(refuse).mockImplementationOnce(refuse);
  await search('kettle');
  expect(promise()).toBeOnTheScreen();
  await pass(60_000);
  expect(promise()).toBeNull();
  expect(screen.getByText('Scryfall asked for a pause')).toBeOnTheScreen();
  await activate(screen.getByRole('button', {name: 'Try again'}));
  expect(promise()).toBeOnTheScreen();
  await pass(60_000);
  expect(listed()).toEqual(['Kettle Bolt']);
  expect(screen.queryByText(/pause/)).toBeNull();
});

test('offline, the suggestion of a card that was read opens it', async () => {
  const {isOnline} = await openSearch();
  await search('kettle');
  await activate('card-result');
  await goBack();
  type('ket');
  await pass(400);
  isOnline.mockResolvedValue(false);
  await activate('card-suggestion');
  expect(screen.getByText(/Untap a Food/)).toBeOnTheScreen();
});

test('cards that were read lead the recent cards, however many were found since', async () => {
  const {isOnline} = await openSearch();
  for (const query of ['chimney', 'picnic']) {
    await search(query);
    await activate('card-result');
    await goBack();
  }
  for (const {name} of SAMPLE_CARDS.slice(0, 25)) {
    await search(name);
  }
  isOnline.mockResolvedValue(false);
  await search('zzz');
  await pass(10);
  expect(listed().slice(0, 3)).toEqual([
    'Picnic Truce',
    'Chimney Drake',
    SAMPLE_CARDS[24].name,
  ]);
});

test('a card is headed by its name, draws its symbols, and ends with legalities', async () => {
  await openSearch();
  await search('orchard');
  await activate('card-result');
  expect(
    screen.UNSAFE_getAllByType('RNSScreenStackHeaderConfig').at(-1),
  ).toHaveProp('title', 'Orchard at Low Tide');
  expect(screen.getByLabelText(/T: Add/)).toHaveTextContent(
    /first turn\. T: Add G or U\.$/,
  );
  expect(screen.getAllByTestId('symbol')).toHaveLength(3);
  expect(
    screen.getAllByRole('heading').map(({props}) => props.children),
  ).toEqual(['Orchard at Low Tide', 'Rulings', 'Related cards', 'Legalities']);
});

test('a card shows all its faces, and its related cards without itself', async () => {
  await openSearch();
  await search('siege');
  await activate('card-result');
  for (const text of ['Defence 5', 'Well-Fed Ogre', 'Power/toughness 5/4']) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
  await goBack();
  await search('boltwright');
  await activate('card-result');
  await activate(screen.getByTestId('related-card'));
  await pass(300);
  expect(
    screen.getByRole('heading', {name: 'Wind-Up Beetle'}),
  ).toBeOnTheScreen();
});

test('artwork is credited, can be removed, and falls back to the colour', async () => {
  await startGame();
  await pickArtwork();
  expect(screen.getByTestId('credit-0')).toHaveTextContent(
    'Art: Tallyward © Wizards of the Coast',
  );
  await activate(
    'open-sheet-0',
    'sheet-tab-player',
    'remove-artwork',
    'sheet-close',
  );
  expect(pictures()).toHaveLength(0);
  await pickArtwork();
  fireEvent(pictures()[0], 'error');
  expect([pictures().length, screen.queryByTestId('credit-0')]).toEqual([
    0,
    null,
  ]);
});

test('choosing artwork names a commander only when asked to', async () => {
  const namesAfter = async (...taps) => {
    await activate(...taps);
    await openPlayerTab();
    return screen
      .getAllByTestId(/^commander-name-\d$/)
      .map(({props}) => props.value);
  };
  await startGame();
  await openPlayerTab();
  await openToPick('marrow');
  expect(await namesAfter('use-as-background')).toEqual(['']);
  expect(screen.getByTestId('commander-from-art')).toHaveTextContent(
    /Marrow Duchess/,
  );
  await openToPick('ember');
  expect(await namesAfter('name-commander', 'use-as-background')).toEqual([
    'Ember, Left Hand',
  ]);
  await activate('partner-switch');
  await openToPick('lamplighter');
  expect(
    await namesAfter(
      'name-commander',
      screen.getByRole('button', {name: 'Use this side’s artwork'}),
    ),
  ).toEqual(['Ember, Left Hand', 'Beacon Warden']);
  await openToPick('marrow');
  expect(screen.getByText('In place of Ember, Left Hand')).toBeOnTheScreen();
});

test('outside Commander, choosing artwork offers no name', async () => {
  await renderApp();
  await activate('home-new-game', 'setup-format-modern', 'setup-start');
  await openPlayerTab();
  await openToPick('marrow');
  expect(screen.getByTestId('use-as-background')).toBeOnTheScreen();
  expect(screen.queryByTestId('name-commander')).toBeNull();
});

test('a picture that failed is tried again when the connection returns, and artwork also when chosen again', async () => {
  const {onReconnect} = await startGame();
  const failAndReconnect = () => {
    fireEvent(pictures().at(-1), 'error');
    const whileFailed = pictures().length;
    act(onReconnect.mock.lastCall[0]);
    return [whileFailed, pictures().length];
  };
  await pickArtwork();
  expect(onReconnect).not.toHaveBeenCalled();
  expect(failAndReconnect()).toEqual([0, 1]);
  fireEvent(pictures()[0], 'error');
  await pickArtwork();
  expect(screen.getByTestId('credit-0')).toBeOnTheScreen();
  await activate('table-menu', 'menu-home', 'home-search');
  await search('kettle');
  expect(failAndReconnect()).toEqual([0, 1]);
});

test('Clear cache empties the cards and leaves games, settings and artwork', async () => {
  const {cardStorage, gameStorage, clearImageCache} = await startGame();
  await pickArtwork();
  await activate(
    'table-menu',
    'menu-home',
    'home-settings',
    'settings-haptics',
  );
  const before = {...gameStorage.data};
  expect(cardStorage.data).not.toEqual({});
  await activate('settings-clear-cache');
  expect([cardStorage.data, gameStorage.data]).toEqual([{}, before]);
  expect(clearImageCache).toHaveBeenCalled();
  expect(screen.getByText('Cache cleared')).toBeOnTheScreen();
});

test('after Clear cache, artwork that cannot be loaded is drawn from its copy', async () => {
  await startGame({readCachedImage: async () => Uint8Array.of(1, 2, 3).buffer});
  await pickArtwork();
  await activate(
    'table-menu',
    'menu-home',
    'home-settings',
    'settings-clear-cache',
  );
  await goBack();
  await activate('home-resume');
  const afterFailing = async () => {
    fireEvent(pictures()[0], 'error');
    await pass(10);
    return pictures().map(({props}) => props.uri);
  };
  expect(await afterFailing()).toEqual(['data:image/jpeg;base64,AQID']);
  expect(await afterFailing()).toEqual([]);
});

test('the card cache makes room when a game cannot be saved', async () => {
  const cardStorage = memoryStorage({'card:1': 'x'});
  await startGame({
    cardStorage,
    gameStorage: {
      ...memoryStorage(),
      setMany: () => Promise.reject(new Error('full')),
    },
  });
  expect(cardStorage.data).toEqual({});
});

test('a render error gives a recovery screen, with the game intact', async () => {
  const logged = jest.spyOn(console, 'error').mockImplementation();
  await startGame({
    CachedImage: () => {
      throw new Error('broken');
    },
  });
  await activate('minus-0', 'table-menu', 'menu-home', 'home-search');
  await search('bolt');
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  await activate('recover', 'home-resume');
  expect(lives()).toEqual(['39', '40', '40', '40']);
  logged.mockRestore();
});
