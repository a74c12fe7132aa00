import {createStore} from 'zustand';
import type {StoreApi} from 'zustand';
import type {RecordProblem} from '../services/storage/records';
import type {Found, Slot} from '../services/storage/slot';

export interface SavedStore<T> extends StoreApi<T> {
  /** Why what was stored could not be read, until it is saved again. */
  problem: StoreApi<RecordProblem | undefined>;
  restore(found: Found<T>): void;
  update(changes: Partial<T>): void;
}

export const createSavedStore = <T extends object>(
  slot: Slot<T>,
  initial: T,
): SavedStore<T> => {
  const store = createStore<T>(() => initial);
  const problem = createStore<RecordProblem | undefined>(() => undefined);
  return {
    ...store,
    problem,
    restore(found) {
      store.setState(found.value ?? initial);
      problem.setState(found.problem);
    },
    update(changes) {
      store.setState(changes);
      slot.save(store.getState());
      problem.setState(undefined);
    },
  };
};
