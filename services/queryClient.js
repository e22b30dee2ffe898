import { MINUTE_MS } from '@sabacho/functions/models/time.js';
import { MutationCache, QueryCache, QueryClient } from '@tanstack/react-query';
import { CACHED_LISTS } from './cachedLists.js';
import { toAppError } from './errors.js';

const FRESH_FOR_MS = MINUTE_MS;

export function createQueryClient({ crashReporter }) {
  function onError(error) {
    if (toAppError(error).code === 'unexpected') crashReporter.capture(error.cause ?? error);
  }

  const queryClient = new QueryClient({
    queryCache: new QueryCache({ onError }),
    mutationCache: new MutationCache({ onError }),
    // 'always' keeps react-query from pausing work offline and firing it later, unseen.
    defaultOptions: {
      queries: {
        networkMode: 'always',
        refetchOnReconnect: true,
        retry: false,
        staleTime: FRESH_FOR_MS,
        // Refreshes already keep unchanged rows, so comparing thousands of them again is waste.
        structuralSharing: false,
      },
      mutations: { networkMode: 'always' },
    },
  });
  for (const [name, { staleTime = FRESH_FOR_MS }] of Object.entries(CACHED_LISTS)) {
    queryClient.setQueryDefaults([name], { gcTime: Infinity, staleTime });
  }
  return queryClient;
}
