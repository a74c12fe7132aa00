import {activeGame} from '../../src/state/gameStore';
import {createStores} from '../../src/state/stores';
import {fakeDevice} from './fakeDevice';
import {memoryStorage} from './memoryStorage';

/** The app's stores, with no screens, opened on this storage. */
export const launch = async gameStorage => {
  const stores = createStores(fakeDevice({gameStorage}));
  await stores.load();
  return {
    ...stores,
    playing: () => activeGame(stores.games.getState()),
    flaw: () => stores.games.getState().flaw,
    saved: () => stores.storage.getState().saved,
  };
};

/** What would open after a kill that left this data. */
export const relaunch = data => launch(memoryStorage(data));

export const pass = ms => jest.advanceTimersByTimeAsync(ms);

export const never = () => new Promise(() => {});

export const DRAW = {type: 'finish', outcome: {result: 'draw'}};
