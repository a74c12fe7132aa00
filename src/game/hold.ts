const HOLD_AFTER_MS = 300;
const REPEAT_MS = 150;
const FAST_AFTER_MS = 1000;

export interface HoldTick {
  /** Milliseconds after the press. */
  at: number;
  size: number;
}

/** The first tick due after `elapsed`. Ticks already missed are skipped. */
export const nextHoldTick = (elapsed: number): HoldTick => {
  const passed = Math.max(
    0,
    Math.floor((elapsed - HOLD_AFTER_MS) / REPEAT_MS) + 1,
  );
  const at = HOLD_AFTER_MS + passed * REPEAT_MS;
  return {at, size: at > FAST_AFTER_MS ? 10 : 1};
};
