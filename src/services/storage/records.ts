import * as v from 'valibot';
import type {Schema} from '../../types/schema';

const FORMAT_VERSION = 1;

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

export const decodeRecord = <T>(
  schema: Schema<T>,
  text: string | null,
): Decoded<T> => {
  const envelope = v.safeParse(Envelope, text);
  if (!envelope.success) {
    return {problem: 'damaged'};
  }
  if (envelope.output.version > FORMAT_VERSION) {
    return {problem: 'newer'};
  }
  const data = v.safeParse(schema, envelope.output.data);
  return data.success ? {value: data.output} : {problem: 'damaged'};
};
