import { notifyManager } from '@tanstack/react-query';

import { MINUTE } from '@Constants/durations';
import { onForeground } from '@Services/Device/presence';

import { isDue, updatedAt } from './freshness';
import { mountedModules } from './moduleQuery';
import type { ModuleSource } from './moduleSource';
import { queryClient } from './queryClient';

const FOREGROUND_RELOAD_AFTER = 10 * MINUTE;

let boardLoadedAt = 0;

const loadDue = (include: (source: ModuleSource<unknown>) => boolean) =>
  Promise.all(
    mountedModules()
      .filter(({ source, state }) => include(source) && isDue(source, state, Date.now()))
      .map(({ query: { queryKey } }) =>
        queryClient.refetchQueries({ queryKey, exact: true }, { cancelRefetch: false }),
      ),
  );

/** Loads, side by side, every module whose minimum interval allows it. */
export function refreshBoard() {
  boardLoadedAt = Date.now();
  return loadDue(() => true);
}

/** Picks up a permission that was just granted or withdrawn. */
export const rereadDevice = () => loadDue(({ remote }) => !remote);

export function refreshOnForeground() {
  boardLoadedAt = Date.now();
  return onForeground(() => {
    const elapsed = Date.now() - boardLoadedAt;
    void (elapsed > FOREGROUND_RELOAD_AFTER || elapsed < 0 ? refreshBoard() : rereadDevice());
  });
}

export const onModuleChange = (listener: () => void) =>
  queryClient.getQueryCache().subscribe(notifyManager.batchCalls(listener));

/** Reading the device always works, so it counts only when no module needs the network. */
export function lastRefreshedAt(): number | undefined {
  const all = mountedModules();
  const remote = all.filter(({ source }) => source.remote);
  const times = (remote.length > 0 ? remote : all).flatMap(({ source, state }) =>
    state.data ? [updatedAt(source, state.data)] : [],
  );
  return times.length > 0 ? Math.max(...times) : undefined;
}
