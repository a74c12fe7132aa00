import {createStore} from 'zustand';
import type {StoreApi} from 'zustand';
import type {RecordProblem} from '../services/storage/records';
import type {Slot} from '../services/storage/slot';

export interface SavedStore<T> extends StoreApi<T> {
  load(): Promise<RecordProblem | undefined>;
  update(changes: Partial<T>): void;
}

export const createSavedStore = <T extends object>(
  slot: Slot<T>,
  initial: T,
): SavedStore<T> => {
  const store = createStore<T>(() => initial);
  return {
    ...store,
    async load() {
      const {value = initial, problem} = await slot.load();
      store.setState(value);
      return problem;
    },
    update(changes) {
      store.setState(changes);
      slot.save(store.getState());
    },
  };
};
