import type {GenericSchema} from 'valibot';

/** Checks anything, and gives a `T`. */
export type Schema<T> = GenericSchema<unknown, T>;

/** `T` with every field required at every depth, so that even an optional one cannot be left out. */
export type Shape<T> = T extends object
  ? {-readonly [Field in keyof T]-?: {is: Shape<T[Field]>}}
  : T;

export type Fits<Narrow extends Wide, Wide> = Narrow;
