import {createStore} from 'zustand';
import type {StoreApi} from 'zustand';
import {createGameArchive} from '../services/games/archive';
import type {GameArchive} from '../services/games/archive';
import {groupAfter} from '../services/group/follow';
import {DEFAULT_GROUP, GroupSchema} from '../services/group/schema';
import type {Group} from '../services/group/schema';
import {DEFAULT_SETTINGS, SettingsSchema} from '../services/settings';
import type {Settings} from '../services/settings';
import {inTime} from '../services/storage/inTime';
import {createSaver} from '../services/storage/saver';
import {createSlot} from '../services/storage/slot';
import type {Device} from '../types/device';
import {createCardLibrary} from './cardLibrary';
import type {CardLibrary} from './cardLibrary';
import {createGameStore} from './gameStore';
import type {GameStore} from './gameStore';
import {createSavedStore} from './savedStore';
import type {SavedStore} from './savedStore';

interface StorageState {
  phase: 'loading' | 'ready' | 'unreadable';
  saved: boolean;
}

export interface Stores {
  device: Device;
  archive: GameArchive;
  storage: StoreApi<StorageState>;
  games: GameStore;
  cards: CardLibrary;
  settings: SavedStore<Settings>;
  group: SavedStore<Group>;
  load(): Promise<void>;
  /** The app is leaving the screen, and may not be given time again. */
  suspend(): Promise<void>;
  /** A haptic tick, if they are on. */
  tick(): void;
}

export const createStores = (device: Device): Stores => {
  const storage = createStore<StorageState>(() => ({
    phase: 'loading',
    saved: true,
  }));
  const saver = createSaver(device.gameStorage, result => {
    const saved = result === 'saved';
    if (saved === storage.getState().saved) {
      return;
    }
    storage.setState({saved});
    if (result === 'refused') {
      // When the phone is full, cached cards give up their room to the game.
      cards.clearCache();
    }
  });
  const archive = createGameArchive(saver);
  const games = createGameStore(archive, device.randomBytes);
  const settingsSlot = createSlot(saver, 'settings', SettingsSchema);
  const settings = createSavedStore(settingsSlot, DEFAULT_SETTINGS);
  const groupSlot = createSlot(saver, 'group', GroupSchema);
  const group = createSavedStore(groupSlot, DEFAULT_GROUP);

  games.subscribe(({session}, was) => {
    if (
      session &&
      session.game.players !== was.session?.game.players &&
      storage.getState().phase === 'ready'
    ) {
      group.update(
        groupAfter(group.getState(), session.game, was.session?.game),
      );
    }
  });

  const cards = createCardLibrary(device, () =>
    [
      ...group.getState().profiles,
      ...(games.getState().session?.game.players ?? []),
    ].flatMap(({artUrl}) => artUrl ?? []),
  );

  const open = async (): Promise<void> => {
    const [storedSettings, storedGroup, game] = await Promise.all([
      settingsSlot.load(),
      groupSlot.load(),
      archive.loadActive(),
    ]);
    // An answer that comes after a second try has opened the app is out of date.
    if (storage.getState().phase !== 'ready') {
      settings.restore(storedSettings);
      group.restore(storedGroup);
      if (game) {
        games.restore(game);
      }
      storage.setState({phase: 'ready'});
    }
  };

  return {
    device,
    archive,
    storage,
    games,
    cards,
    settings,
    group,
    load: () =>
      inTime(open()).catch(() => {
        if (storage.getState().phase === 'loading') {
          storage.setState({phase: 'unreadable'});
        }
      }),
    suspend: saver.flush,
    tick() {
      if (settings.getState().haptics) {
        device.hapticTick();
      }
    },
  };
};
