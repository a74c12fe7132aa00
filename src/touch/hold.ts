const HOLD_AFTER_MS = 300;
const REPEAT_MS = 150;
const TENS_AFTER_MS = 1000;

/** A number that steps act on. */
export interface Steppable {
  /** Says whether it changed anything. */
  step(by: number): boolean;
  takeBack(by: number): void;
  read(): number;
}

export interface Hold {
  stop(): void;
  /** The touch was a swipe or a scroll after all. */
  takeBack(): void;
}

/** The first tick due after `elapsed`. Ticks already missed are skipped. */
const nextTickAt = (elapsed: number): number =>
  HOLD_AFTER_MS +
  REPEAT_MS *
    Math.max(0, Math.floor((elapsed - HOLD_AFTER_MS) / REPEAT_MS) + 1);

/**
 * Steps now, and again on every tick. A panel's half speeds up to tens, and is meant once it
 * repeats. A stepper repeats by 1, and a scroll can start on it however late.
 */
export const startHold = (
  kind: 'half' | 'stepper',
  step: (size: number) => boolean,
  takeBack: (size: number) => void,
): Hold => {
  const pressedAt = performance.now();
  let timer: ReturnType<typeof setTimeout>;
  let unsure = 0;

  const tick = (at: number): void => {
    const elapsed = performance.now() - pressedAt;
    // A timer can fire a hair early, which must not repeat its tick.
    const next = nextTickAt(Math.max(elapsed, at));
    timer = setTimeout(() => tick(next), next - elapsed);
    const size = kind === 'half' && at > TENS_AFTER_MS ? 10 : 1;
    const stepped = step(size) ? size : 0;
    unsure = kind === 'half' && at > 0 ? 0 : unsure + stepped;
  };
  tick(0);

  return {
    stop: () => clearTimeout(timer),
    takeBack() {
      if (unsure > 0) {
        takeBack(unsure);
      }
    },
  };
};
