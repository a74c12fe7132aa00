import {CardError} from './cardError';

/** Scryfall's limits, with a little to spare for requests that bunch up on the way. */
const GAP_MS = {quick: 120, slow: 520};

export type Lane = keyof typeof GAP_MS;

export interface Pacer {
  /** Resolves when a request may be sent. */
  turn(lane: Lane, signal?: AbortSignal): Promise<void>;
  stopFor(ms: number): void;
}

export const sleep = (ms: number): Promise<void> =>
  new Promise(resolve => setTimeout(resolve, ms));

export const createPacer = (onStopped: (stopped: boolean) => void): Pacer => {
  const freeAt = {quick: 0, slow: 0};
  let stoppedUntil = 0;
  let restart: ReturnType<typeof setTimeout>;
  return {
    async turn(lane, signal) {
      const remaining = () =>
        Math.max(stoppedUntil, freeAt.quick, freeAt[lane]) - performance.now();
      while (remaining() > 0) {
        await sleep(Math.ceil(remaining()));
      }
      if (signal?.aborted) {
        throw new CardError('unavailable');
      }
      freeAt.quick = performance.now() + GAP_MS.quick;
      freeAt[lane] = performance.now() + GAP_MS[lane];
    },
    stopFor(ms) {
      stoppedUntil = Math.max(stoppedUntil, performance.now() + ms);
      clearTimeout(restart);
      restart = setTimeout(
        () => onStopped(false),
        stoppedUntil - performance.now(),
      );
      onStopped(true);
    },
  };
};
