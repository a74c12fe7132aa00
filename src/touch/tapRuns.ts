import {distance} from '../geometry';
import type {Point} from '../geometry';

export const DOUBLE_TAP_MS = 350;
export const FINGERTIP = 32;

/** A control, or a layer of the screen that holds controls. */
export interface Surface {
  covered?: boolean;
}

/** Taps that each follow the last within a moment and a fingertip. */
export interface TapRun {
  point: Point;
  at: number;
  /** The control that it last landed on, and the layers around that. */
  surfaces: readonly Surface[];
  /** What has appeared or changed since it began. */
  unseen: Set<Surface>;
  /** What it was aimed at is no longer there, so it does nothing more. */
  stale: boolean;
}

export interface TapRuns {
  /** The run that a finger joins or starts by landing. */
  land(point: Point, surfaces?: readonly Surface[]): TapRun;
  /** Keeps a run alive from a finger's lift. */
  prolong(run: TapRun): void;
  /** Does what a run's tap asks for, unless the run is stale by its turn. */
  act(run: TapRun, action: () => void): void;
  near(point: Point): TapRun | undefined;
  /** Makes stale the runs on one surface, or all of them. */
  retire(surface?: Surface): void;
  /** A surface has appeared or changed, so no run under way was aimed at it. */
  reveal(surface: Surface): void;
}

export const createTapRuns = (): TapRuns => {
  let live: TapRun[] = [];
  let undrawn = false;

  // Lifts can arrive in one batch. Each waits for the microtask in which React draws the last.
  const inTurn = (run: TapRun, action: () => void): void => {
    if (undrawn) {
      queueMicrotask(() => inTurn(run, action));
    } else if (!run.stale) {
      action();
      undrawn = true;
      queueMicrotask(() => (undrawn = false));
    }
  };

  const runs: TapRuns = {
    near(point) {
      const now = performance.now();
      live = live.filter(run => now - run.at <= DOUBLE_TAP_MS);
      return live.find(run => distance(run.point, point) <= FINGERTIP);
    },
    land(point, surfaces) {
      const run = runs.near(point) ?? {
        point,
        at: 0,
        surfaces: [],
        unseen: new Set(),
        stale: false,
      };
      run.point = point;
      if (surfaces) {
        run.surfaces = surfaces;
        run.stale ||= surfaces.some(one => one.covered || run.unseen.has(one));
      }
      runs.prolong(run);
      return run;
    },
    prolong(run) {
      run.at = Math.max(run.at, performance.now());
      if (!live.includes(run)) {
        live.push(run);
      }
    },
    act(run, action) {
      // The next tap may be queued behind the drawing, so the run waits for that.
      run.at = Infinity;
      runs.prolong(run);
      setTimeout(() => (run.at = performance.now()), 0);
      inTurn(run, action);
    },
    retire(surface) {
      for (const run of live) {
        run.stale ||= !surface || run.surfaces.includes(surface);
      }
    },
    reveal: surface => live.forEach(run => run.unseen.add(surface)),
  };
  return runs;
};
