import { CALL_TIMEOUT, SECOND } from '@Constants/durations';

import type { Loaded, ModuleSource } from './moduleSource';

/** A poll that is on time may still be in flight, and its card must not flicker to stale. */
const POLL_GRACE = CALL_TIMEOUT + 2 * SECOND;
const FOLLOW_UP = 5 * SECOND;

export interface LoadState<Payload> {
  data: Loaded<Payload> | undefined;
  error: Error | null;
}

/** Data from the future has an unknown age: the clock was set back. */
const isOlderThan = (limit: number, { fetchedAt }: Loaded<unknown>, now: number) =>
  now < fetchedAt || now - fetchedAt >= limit;

export const freshFor = <Payload>({ remote }: ModuleSource<Payload>) =>
  remote ? remote.minInterval + (remote.polls ? POLL_GRACE : 0) : Infinity;

export function updatedAt<Payload>({ remote }: ModuleSource<Payload>, loaded: Loaded<Payload>) {
  const since = remote?.staleSince?.(loaded.payload);
  return since ? Date.parse(since) : loaded.fetchedAt;
}

function isSuspect<Payload>(source: ModuleSource<Payload>, { data, error }: LoadState<Payload>) {
  return (
    error !== null ||
    data?.inputs !== source.inputs ||
    source.remote?.staleSince?.(data.payload) !== undefined
  );
}

export function isDue<Payload>(
  source: ModuleSource<Payload>,
  state: LoadState<Payload>,
  now: number,
) {
  if (!source.remote || !state.data) return true;
  return isSuspect(source, state) || isOlderThan(source.remote.minInterval, state.data, now);
}

export function isStale<Payload>(
  source: ModuleSource<Payload>,
  state: LoadState<Payload>,
  now: number,
) {
  if (!state.data || isSuspect(source, state)) return true;
  return source.remote !== undefined && isOlderThan(freshFor(source), state.data, now);
}

/** Milliseconds until the module loads by itself, or false if it does not. */
export function nextLoadIn<Payload>(
  { remote }: ModuleSource<Payload>,
  { data, error, errorUpdatedAt }: LoadState<Payload> & { errorUpdatedAt: number },
  now: number,
): number | false {
  const followUp = data && !error && remote?.awaitsRest?.(data.payload) ? FOLLOW_UP : undefined;
  const wait = followUp ?? (remote?.polls ? remote.minInterval : undefined);
  if (wait === undefined) return false;
  const elapsed = now - (error ? errorUpdatedAt : (data?.fetchedAt ?? now));
  return elapsed < 0 ? 1 : Math.max(1, wait - elapsed);
}
