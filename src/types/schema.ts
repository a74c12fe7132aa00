import type {GenericSchema} from 'valibot';

/** Checks anything, and gives a `T`. */
export type Schema<T> = GenericSchema<unknown, T>;
