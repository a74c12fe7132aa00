let wanted = false;
let lock: Promise<WakeLockSentinel | undefined> | undefined;

const apply = (): void => {
  lock?.then(sentinel => sentinel?.release());
  // The browser may refuse, and the preview works without it.
  lock = wanted
    ? navigator.wakeLock?.request().catch(() => undefined)
    : undefined;
};

// A hidden page loses its lock.
document.addEventListener('visibilitychange', apply);

export const setKeepAwake = (on: boolean): void => {
  wanted = on;
  apply();
};
