import { queryOptions } from '@tanstack/react-query';

import { CALL_TIMEOUT } from '@Constants/durations';
import type { DataSource } from '@Services/Backend/dataSource';
import { withDeadline } from '@Utils/deadline';

import { isDue, type LoadState } from './freshness';
import { readCache, writeCache } from './moduleCache';
import type { Loaded, ModuleSource } from './moduleSource';
import { queryClient } from './queryClient';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: { source: unknown };
  }
}

export function moduleQuery<Payload>(source: ModuleSource<Payload>, dataSource: DataSource) {
  const queryKey = ['module', source.slot, dataSource, source.inputs];
  return queryOptions<Loaded<Payload>>({
    queryKey,
    meta: { source },
    initialData: () => readCache(source),
    // The disk is the cache; memory holds only what is on the board.
    gcTime: 0,
    // Zero would count data as fresh after the clock was set back.
    staleTime: ({ state }) => (isDue(source, state, Date.now()) ? -Infinity : Infinity),
    async queryFn({ signal }) {
      const previous = queryClient.getQueryData<Loaded<Payload>>(queryKey);
      const payload = await withDeadline(source.load(signal, previous), CALL_TIMEOUT);
      if (signal.aborted) throw new Error('Cancelled');

      const loaded = { inputs: source.inputs, payload, fetchedAt: Date.now() };
      if (source.remote) writeCache(source.slot, loaded);
      source.onLoaded?.(payload);
      return loaded;
    },
  });
}

/** The queries of the modules that are switched on. */
export const mountedModules = () =>
  queryClient
    .getQueryCache()
    .findAll({ queryKey: ['module'], predicate: (query) => query.getObserversCount() > 0 })
    .map((query) => ({
      query,
      source: query.meta?.source as ModuleSource<unknown>,
      state: query.state as LoadState<unknown>,
    }));
