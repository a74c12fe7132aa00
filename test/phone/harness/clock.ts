type Callback = (...args: unknown[]) => void;

interface Timer {
  due: number;
  run: () => void;
  every?: number;
}

const FRAME_MS = 16;

/** Time that passes only when it is told to. */
export class Clock {
  now = 0;
  private timers = new Map<number, Timer>();
  private lastId = 0;

  private add(run: () => void, ms: number, every?: number): number {
    this.timers.set(++this.lastId, {due: this.now + ms, run, every});
    return this.lastId;
  }

  /** How many timers and queued tasks have yet to run. */
  get pending(): number {
    return this.timers.size;
  }

  private clear = (id: number) => this.timers.delete(id);

  readonly globals: object = {
    nativePerformanceNow: () => this.now,
    setTimeout: (run: Callback, ms = 0, ...args: unknown[]) =>
      this.add(() => run(...args), ms),
    setInterval: (run: Callback, ms = 0) => this.add(run, ms, Math.max(ms, 1)),
    requestAnimationFrame: (run: Callback) =>
      this.add(() => run(this.now), FRAME_MS),
    clearTimeout: this.clear,
    clearInterval: this.clear,
    cancelAnimationFrame: this.clear,
  };

  /** Moves on to the next timer and returns its callback, or to `end` if none is due by then. */
  advance(end: number): (() => void) | undefined {
    const [next] = [...this.timers]
      .filter(([, {due}]) => due <= end)
      .sort(([, a], [, b]) => a.due - b.due);
    if (!next) {
      this.now = end;
      return undefined;
    }
    const [id, timer] = next;
    this.now = Math.max(this.now, timer.due);
    if (timer.every) {
      timer.due += timer.every;
    } else {
      this.clear(id);
    }
    return timer.run;
  }
}
