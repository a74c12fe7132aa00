import {nextHoldTick} from '../game/hold';

/** Runs the repeats of every finger that is being held down. */
export interface Holds {
  /** Returns the function that ends this hold. */
  start(onTick: (size: number) => void): () => void;
  endAll(): void;
}

export const createHolds = (): Holds => {
  const running = new Set<() => void>();
  return {
    start(onTick) {
      const pressedAt = performance.now();
      let timer: ReturnType<typeof setTimeout>;
      const schedule = (lastTickAt: number): void => {
        const elapsed = performance.now() - pressedAt;
        // A timer can fire a hair early, which must not repeat its tick.
        const {at, size} = nextHoldTick(Math.max(elapsed, lastTickAt));
        timer = setTimeout(() => {
          schedule(at);
          onTick(size);
        }, at - elapsed);
      };
      const end = (): void => {
        clearTimeout(timer);
        running.delete(end);
      };
      schedule(0);
      running.add(end);
      return end;
    },
    endAll: () => running.forEach(end => end()),
  };
};
