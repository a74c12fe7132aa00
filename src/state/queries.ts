import {QueryClient} from '@tanstack/react-query';
import {useStores} from './hooks';
import type {Stores} from './stores';

/** A hook for a service that is built on first use, so that launch does not pay for it. */
export const onDemand = <T>(create: (stores: Stores) => T): (() => T) => {
  const built = new WeakMap<Stores, T>();
  return function useService() {
    const stores = useStores();
    const service = built.get(stores) ?? create(stores);
    built.set(stores, service);
    return service;
  };
};

/** Tracks what a screen is waiting for. Caching and retries belong to the services. */
export const useQueryTracker = onDemand(
  () =>
    new QueryClient({
      defaultOptions: {
        queries: {
          networkMode: 'always',
          retry: false,
          gcTime: 0,
          structuralSharing: false,
        },
        mutations: {networkMode: 'always', gcTime: 0},
      },
    }),
);
