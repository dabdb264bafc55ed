import { QueryClient } from '@tanstack/react-query';

export const queryClient = new QueryClient({
  defaultOptions: {
    // The board's rules decide when to load, and a card offers Retry instead of waiting.
    queries: { retry: false, networkMode: 'always', refetchOnWindowFocus: false },
  },
});
