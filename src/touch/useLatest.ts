import {useLayoutEffect, useRef} from 'react';
import type {RefObject} from 'react';

/** A value as last drawn, for a handler that outlives the render that made it. */
export const useLatest = <T>(value: T): RefObject<T> => {
  const latest = useRef(value);
  useLayoutEffect(() => {
    latest.current = value;
  });
  return latest;
};
