import { QueryClient } from '@tanstack/react-query';

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        // The HTTP client owns retries.
        retry: false,
        // A finite gcTime would start a timer for each unused query and drop offline copies.
        gcTime: Infinity,
        staleTime: 60_000,
      },
      mutations: { networkMode: 'always', gcTime: Infinity },
    },
  });
}
