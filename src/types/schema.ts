import type {GenericSchema} from 'valibot';

/** Checks anything, and gives a `T`. */
export type Schema<T> = GenericSchema<unknown, T>;

type Tag<T> = T extends {type: infer Type extends string} ? `(${Type})` : '';

/**
 * Every field of `T` at every depth, as a union of `[path, value]`. Comparing two types themselves,
 * the compiler overlooks optional fields.
 */
export type Leaves<T, Path extends string = ''> = T extends readonly unknown[]
  ? Leaves<T[number], `${Path}[${T['length']}]`>
  : T extends object
    ? {
        [Field in keyof T & string]: Leaves<
          T[Field],
          `${Path}${Tag<T>}.${Field}`
        >;
      }[keyof T & string]
    : Path extends unknown
      ? [Path, T]
      : never;

export type Fits<Narrow extends Wide, Wide> = Narrow;
