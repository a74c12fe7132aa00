import {createContext, useLayoutEffect, useMemo} from 'react';
import {useProvided} from '../hooks/useProvided';
import type {Surface} from './tapRuns';
import type {Touches} from './touches';

export interface TouchScope {
  touches: Touches;
  /** The layers around here, innermost first. */
  surfaces: readonly Surface[];
  /** Several players' fingers may be on the screen. */
  crowded?: boolean;
  scrolls?: boolean;
}

export const TouchContext = createContext<TouchScope | undefined>(undefined);

export const useTouchScope = (): TouchScope =>
  useProvided(TouchContext, 'A control was drawn outside <TouchRoot>');

/** The scope with one more surface, which retires when it goes or its `look` changes. */
export const useSurface = (look?: unknown): TouchScope => {
  const outer = useTouchScope();
  const scope = useMemo(
    () => ({...outer, surfaces: [{}, ...outer.surfaces]}),
    [outer],
  );
  useLayoutEffect(() => {
    const {touches, surfaces} = scope;
    touches.runs.reveal(surfaces[0]);
    return () => touches.retire(surfaces[0]);
  }, [scope, look]);
  return scope;
};
