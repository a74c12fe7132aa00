import {createStore} from 'zustand';
import type {StoreApi} from 'zustand';
import {createGameArchive} from '../services/gameArchive';
import type {GameArchive} from '../services/gameArchive';
import {groupAfter} from '../services/group/follow';
import {DEFAULT_GROUP, GroupSchema} from '../services/group/schema';
import type {Group} from '../services/group/schema';
import {DEFAULT_SETTINGS, SettingsSchema} from '../services/settings';
import type {Settings} from '../services/settings';
import type {RecordProblem} from '../services/storage/records';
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
  preferencesProblem?: RecordProblem;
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
  const saver = createSaver(device.gameStorage, saved =>
    storage.setState({saved}),
  );
  const archive = createGameArchive(saver);
  const games = createGameStore(archive, device.randomBytes);
  const settings = createSavedStore(
    createSlot(saver, 'settings', SettingsSchema),
    DEFAULT_SETTINGS,
  );
  const group = createSavedStore(
    createSlot(saver, 'group', GroupSchema),
    DEFAULT_GROUP,
  );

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

  // When the phone is full, cached cards give up their room to the game.
  storage.subscribe(({saved}, was) => {
    if (was.saved && !saved) {
      cards.clearCache();
    }
  });

  return {
    device,
    archive,
    storage,
    games,
    cards,
    settings,
    group,
    async load() {
      try {
        const [settingsProblem, groupProblem] = await Promise.all([
          settings.load(),
          group.load(),
          games.load(),
        ]);
        storage.setState({
          phase: 'ready',
          preferencesProblem: settingsProblem ?? groupProblem,
        });
      } catch {
        storage.setState({phase: 'unreadable'});
      }
    },
    suspend: saver.flush,
    tick() {
      if (settings.getState().haptics) {
        device.hapticTick();
      }
    },
  };
};
