import * as v from 'valibot';
import type {Schema} from '../../types/schema';

const FORMAT_VERSION = 2;

export type RecordProblem = 'damaged' | 'newer';

export type Decoded<T> =
  {value: T; problem?: undefined} | {value?: undefined; problem: RecordProblem};

const Envelope = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({version: v.number(), data: v.optional(v.unknown())}),
);

export const encodeRecord = (data: unknown): string =>
  JSON.stringify({version: FORMAT_VERSION, data});

/** `format1` reads a record of that format as today's value, so upgrading writes nothing. */
export const decodeRecord = <T>(
  schema: Schema<T>,
  text: string | null,
  format1: Schema<T> = schema,
): Decoded<T> => {
  const envelope = v.safeParse(Envelope, text);
  if (!envelope.success) {
    return {problem: 'damaged'};
  }
  const {version, data} = envelope.output;
  if (version > FORMAT_VERSION) {
    return {problem: 'newer'};
  }
  const parsed = v.safeParse(version === 1 ? format1 : schema, data);
  return parsed.success ? {value: parsed.output} : {problem: 'damaged'};
};
