import {QueryClient} from '@tanstack/react-query';

/** Tracks what a screen is waiting for. Caching and retries belong to the services. */
export const createQueryClient = (): QueryClient =>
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
  });
