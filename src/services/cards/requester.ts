import * as v from 'valibot';
import type {Device} from '../../types/device';
import type {Schema} from '../../types/schema';
import {CardError} from './cardError';
import {CARD_HEADERS} from './headers';
import {createPacer, sleep} from './pacer';
import type {Lane} from './pacer';

export interface Traffic {
  /** Whether Scryfall has asked us to stop for a while. */
  paused: boolean;
  /** Whether a look-up that is still wanted has yet to succeed or fail. */
  lookingUp: boolean;
}

export interface Network extends Pick<Device, 'fetch' | 'isOnline'> {
  onTraffic(change: Partial<Traffic>): void;
}

type Request = <T>(
  url: string,
  lane: Lane,
  schema: Schema<T>,
  signal?: AbortSignal,
) => Promise<T>;

interface Reply {
  status: number;
  body: string;
}

const TIMEOUT_MS = 10_000;
const SERVER_FAULT_WAIT_MS = 1000;
const RATE_LIMIT_WAIT_MS = 60_000;
/** Timers overflow past this. */
const LONGEST_WAIT_MS = 2 ** 31 - 1;

const Refusal = v.object({
  details: v.string(),
  warnings: v.nullish(v.array(v.string()), []),
});

const readJson = <T>(schema: Schema<T>, body: string): T => {
  const result = v.safeParse(v.pipe(v.string(), v.parseJson(), schema), body);
  if (!result.success) {
    throw new CardError('unavailable');
  }
  return result.output;
};

/** Retry-After is a number of seconds or a date. */
const retryAfterMs = (header: string): number => {
  const ms = /^\d+$/.test(header)
    ? Number(header) * 1000
    : Date.parse(header) - Date.now();
  return ms >= 0 ? Math.min(ms, LONGEST_WAIT_MS) : RATE_LIMIT_WAIT_MS;
};

/** Sends requests at Scryfall's pace, with its headers, a time-out and one retry. */
export const createRequester = ({
  fetch,
  isOnline,
  onTraffic,
}: Network): Request => {
  const pacer = createPacer(paused => onTraffic({paused}));
  const wanted = new Set<unknown>();

  const send = async (
    url: string,
    lane: Lane,
    signal?: AbortSignal,
  ): Promise<Reply> => {
    if (!(await isOnline())) {
      throw new CardError('unavailable');
    }
    await pacer.turn(lane, signal);
    // A request that is no longer wanted still runs to its end, since its reply may be a 429.
    const timeout = new AbortController();
    const timer = setTimeout(() => timeout.abort(), TIMEOUT_MS);
    try {
      const response = await fetch(url, {
        headers: CARD_HEADERS,
        signal: timeout.signal,
      });
      if (response.status === 429) {
        pacer.stopFor(retryAfterMs(response.headers.get('Retry-After') ?? ''));
      }
      return {status: response.status, body: await response.text()};
    } catch {
      throw new CardError('unavailable');
    } finally {
      clearTimeout(timer);
    }
  };

  const request: Request = async (url, lane, schema, signal) => {
    let reply = await send(url, lane, signal);
    if (reply.status === 429 || reply.status >= 500) {
      await sleep(SERVER_FAULT_WAIT_MS);
      reply = await send(url, lane, signal);
    }
    switch (reply.status) {
      case 200:
        return readJson(schema, reply.body);
      case 400: {
        const {details, warnings} = readJson(Refusal, reply.body);
        throw new CardError('refused', [details, ...warnings].join('\n'));
      }
      default:
        throw new CardError(reply.status === 404 ? 'notFound' : 'unavailable');
    }
  };

  return (url, lane, schema, signal) => {
    const end = () => {
      wanted.delete(end);
      onTraffic({lookingUp: wanted.size > 0});
    };
    if (!signal?.aborted) {
      wanted.add(end);
      onTraffic({lookingUp: true});
      signal?.addEventListener('abort', end);
    }
    return request(url, lane, schema, signal).finally(end);
  };
};
