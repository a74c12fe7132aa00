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
  /** What it was aimed at is no longer there, so it does nothing more. */
  stale: boolean;
}

export interface TapRuns {
  /** The run that a finger joins or starts by landing. */
  land(point: Point, surfaces?: readonly Surface[]): TapRun;
  /** Keeps a run alive from a finger's lift. */
  prolong(run: TapRun): void;
  /** Keeps it alive until what its tap did has been drawn, since the next tap may be queued behind that. */
  prolongUntilDrawn(run: TapRun): void;
  near(point: Point): TapRun | undefined;
  /** Makes stale the runs on one surface, or all of them. */
  retire(surface?: Surface): void;
}

export const createTapRuns = (): TapRuns => {
  let live: TapRun[] = [];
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
        stale: false,
      };
      run.point = point;
      if (surfaces) {
        run.surfaces = surfaces;
        run.stale ||= surfaces.some(surface => surface.covered);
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
    prolongUntilDrawn(run) {
      run.at = Infinity;
      runs.prolong(run);
      setTimeout(() => (run.at = performance.now()), 0);
    },
    retire(surface) {
      for (const run of live) {
        run.stale ||= !surface || run.surfaces.includes(surface);
      }
    },
  };
  return runs;
};
