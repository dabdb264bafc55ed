import { useQuery } from '@tanstack/react-query';
import { useEffect, useReducer } from 'react';

import { useDataSource } from '@Services/Backend/dataSource';
import { awaitingReply } from '@Services/Backend/failure';
import { useOnline, usePresence } from '@Services/Device/presence';
import { freshFor, isStale, nextLoadIn, updatedAt } from '@Services/Engine/freshness';
import { moduleQuery } from '@Services/Engine/moduleQuery';
import type { ModuleSource } from '@Services/Engine/moduleSource';
import { queryClient } from '@Services/Engine/queryClient';
import type { ModuleState } from '@Types/moduleState';

import { useNow } from './useNow';

function useRenderAt(time: number) {
  const [, render] = useReducer((count: number) => count + 1, 0);
  useEffect(() => {
    const wait = time - Date.now();
    // Timers overflow at 2^31 ms, and the minute tick covers anything that far off.
    if (wait <= 0 || wait >= 2 ** 31) return;
    const timer = setTimeout(render, wait + 1);
    return () => clearTimeout(timer);
  }, [time]);
}

/** Loads a module's data by the board's rules, and tells which of the five states it is in. */
export function useModuleState<Payload>(source: ModuleSource<Payload>): ModuleState<Payload> {
  const now = useNow();
  const reachable = useOnline() || !source.remote;
  const inFront = usePresence(({ foreground, boardShown }) => foreground && boardShown);

  const query = moduleQuery(source, useDataSource());
  const enabled = reachable && source.inputs !== null;
  // The call goes out while the rest of the first frame is still being drawn.
  if (enabled && !queryClient.getQueryState(query.queryKey)) void queryClient.prefetchQuery(query);

  const { data, error, refetch } = useQuery({
    ...query,
    enabled,
    refetchInterval: ({ state }) =>
      inFront && state.fetchStatus === 'idle' && nextLoadIn(source, state, Date.now()),
  });
  useRenderAt((data?.fetchedAt ?? 0) + freshFor(source));

  if (source.inputs === null) return { status: 'needsSetup' };

  const retry = error && reachable ? () => void refetch({ cancelRefetch: false }) : undefined;
  if (data) {
    const stale = !reachable || isStale(source, { data, error }, now);
    const status = stale ? 'stale' : 'ready';
    return { status, payload: data.payload, updatedAt: updatedAt(source, data), retry };
  }
  if (error && !source.remote)
    return { status: 'error', message: 'Could not read this from the device', retry };
  return awaitingReply({ online: reachable, failed: error !== null, error, retry });
}
