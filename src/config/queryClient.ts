import { QueryClient } from '@tanstack/react-query';

/** Nothing is cached past its screen, and a failure is shown at once with its own retry button. */
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { networkMode: 'always', retry: false, gcTime: 0 },
    mutations: { networkMode: 'always', gcTime: 0 },
  },
});
