// When a source loads, as pure rules. A time in the future means that the clock was set back, and
// counts as long ago.
import { CALL_TIMEOUT, HOUR, MINUTE, SECOND } from '@Constants/durations';
import { BackendError } from '@Services/Backend/failure';
import type { Loaded, ModuleSource } from '@Types/moduleSource';

const FIRST_RETRY = 5 * SECOND;
const LONGEST_RETRY = MINUTE;
const JITTER = 0.15;
/** A mistaken `Retry-After` must not silence a card for days. */
const LONGEST_RETRY_AFTER = HOUR;
const FOLLOW_UP = 5 * SECOND;
/** A load that starts on time may take this long, and its card must not flicker to stale. */
export const LOAD_GRACE = CALL_TIMEOUT + 2 * SECOND;

export interface Failure {
  error: unknown;
  /** How many loads in a row have failed. */
  count: number;
  at: number;
  wait: number;
}

export const retryAfterOf = (error: unknown) =>
  error instanceof BackendError ? Math.min(error.retryAfter, LONGEST_RETRY_AFTER) : 0;

/** The pause after `count` failures in a row. The jitter keeps phones from coming back together. */
export function retryWait(count: number, error: unknown): number {
  const backOff = Math.min(FIRST_RETRY * 2 ** (count - 1), LONGEST_RETRY);
  const jittered = backOff * (1 + JITTER * (2 * Math.random() - 1));
  return Math.max(Math.min(jittered, LONGEST_RETRY), retryAfterOf(error));
}

const after = (since: number, wait: number, now: number) => (now < since ? now : since + wait);

export interface Progress<Payload> {
  source: ModuleSource<Payload>;
  inputs: string;
  data: Loaded<Payload> | undefined;
  failure: Failure | undefined;
}

export const staleSinceOf = <Payload>({ source, data }: Progress<Payload>) =>
  data && source.remote?.staleSince?.(data.payload);

/** The data, if it answers the present inputs and was new when it came. */
export function soundData<Payload>(progress: Progress<Payload>) {
  const { data, inputs, failure } = progress;
  return !failure && data?.inputs === inputs && !staleSinceOf(progress) ? data : undefined;
}

/** When the source next loads by itself. Behind another screen, only new inputs load. */
export function nextLoadAt<Payload>(
  progress: Progress<Payload>,
  context: { now: number; untouchedFor: number; boardShown: boolean },
): number {
  const { source, failure } = progress;
  const { now, boardShown } = context;
  if (failure) return boardShown ? after(failure.at, failure.wait, now) : Infinity;

  const data = soundData(progress);
  if (!data) return now;
  if (data.awaitsRest) return after(data.fetchedAt, source.remote ? FOLLOW_UP : 0, now);
  return boardShown ? after(data.fetchedAt, source.interval(data.payload, context), now) : Infinity;
}

export function pullMayLoad<Payload>(progress: Progress<Payload>, now: number): boolean {
  const { source, failure } = progress;
  if (failure) return now >= after(failure.at, retryAfterOf(failure.error), now);
  const data = soundData(progress);
  return !data || now >= after(data.fetchedAt, source.remote?.minInterval ?? 0, now);
}
