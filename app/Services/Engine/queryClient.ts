import { QueryClient } from '@tanstack/react-query';

export const queryClient = new QueryClient({
  defaultOptions: {
    // The engine's schedule decides when to load, and when to try again.
    queries: { retry: false, networkMode: 'always', refetchOnWindowFocus: false },
  },
});
