import { Problem } from '../util/problem';
import { SECOND, toIso } from '../util/time';

/** Replicas' clocks differ a little, so a reading may come from just ahead of this one. */
const CLOCK_SKEW_MS = 2 * SECOND;

/** The outcome of asking a provider. With both `good` and `failure`, the value is stale. */
export interface Reading<Value> {
  good?: { value: Value; fetchedAt: number };
  failure?: { status: number; message: string; inARow: number };
  checkedAt: number;
  dueAt: number;
  /** The provider has not answered yet, and its call goes on. */
  late?: true;
}

/** A reading from the future means that the clock was set back, and its age is unknown. */
export function isCurrent({ checkedAt, dueAt }: Reading<unknown>) {
  const now = Date.now();
  return now < dueAt && now > checkedAt - CLOCK_SKEW_MS;
}

/** The last good value; with none, it throws the provider's failure. */
export function valueOf<Value>({ good, failure }: Reading<Value>) {
  if (good) return good.value;
  throw new Problem(failure?.status ?? 504, failure?.message ?? 'The provider is slow to answer.');
}

/** The fields that tell a client how old a value is. */
export const freshnessOf = ({ good, failure, late }: Reading<unknown>) => ({
  ...(good && { fetchedAt: toIso(good.fetchedAt) }),
  stale: failure || late ? true : undefined,
});
