import type {Schema} from '../../types/schema';
import {decodeRecord} from './records';
import type {RecordProblem} from './records';
import type {Saver} from './saver';

/** Neither a value nor a problem means that nothing was ever stored. */
export interface Found<T> {
  value?: T;
  problem?: RecordProblem;
}

/** A record under a fixed key. One that cannot be read is set aside before the key is used again. */
export interface Slot<T> {
  load(): Promise<Found<T>>;
  save(value: T): void;
}

export const createSlot = <T>(
  saver: Saver,
  key: string,
  schema: Schema<T>,
): Slot<T> => {
  let unreadable: string | null = null;
  return {
    async load() {
      const [text] = await saver.read([key]);
      if (text === null) {
        return {};
      }
      const decoded = decodeRecord(schema, text);
      unreadable = decoded.problem ? text : null;
      return decoded;
    },
    save(value) {
      if (unreadable !== null) {
        saver.putText(`kept:${key}:${Date.now()}`, unreadable);
        unreadable = null;
      }
      saver.put(key, value);
    },
  };
};
