import {useContext} from 'react';
import type {Context} from 'react';

/** The value of a context that has no default. It throws outside the provider. */
export const useProvided = <T>(
  context: Context<T | undefined>,
  ifMissing: string,
): T => {
  const value = useContext(context);
  if (!value) {
    throw new Error(ifMissing);
  }
  return value;
};
