import * as z from 'zod';

import { Problem } from '../util/problem';
import { SECOND, toIso } from '../util/time';

/** Replicas' clocks differ a little, so a reading may come from just ahead of this one. */
const CLOCK_SKEW_MS = 2 * SECOND;

/** The outcome of asking a provider. With both `good` and `failure`, the value is stale. */
export interface Reading<Value> {
  good?: { value: Value; fetchedAt: number };
  failure?: { status: number; message: string; inARow: number; retryAt?: number };
  checkedAt: number;
  dueAt: number;
  /** The provider has not answered yet, and its call goes on. */
  late?: true;
  /** The provider was not called. This says nothing to other clients, so it is not kept. */
  notAsked?: true;
}

const time = z.number().min(0).max(Date.UTC(9999, 0));

/** A reading as replicas store it; its resource's schema checks the value. */
export const storedReadingSchema = z
  .object({
    good: z.object({ value: z.unknown(), fetchedAt: time }).optional(),
    failure: z
      .object({
        status: z.int().min(400).max(599),
        message: z.string().max(200),
        inARow: z.int().min(0),
        retryAt: time.optional(),
      })
      .optional(),
    checkedAt: time,
    dueAt: time,
  })
  .refine(({ good, failure }) => good ?? failure);

/** A reading from the future means that the clock was set back, and its age is unknown. */
export function isCurrent({ checkedAt, dueAt }: Reading<unknown>, now = Date.now()) {
  return now < dueAt && now > checkedAt - CLOCK_SKEW_MS;
}

/** The last good value; with none, it throws the provider's failure. */
export function valueOf<Value>({ good, failure }: Reading<Value>) {
  if (good) return good.value;
  if (!failure) throw new Problem(504, 'The provider is slow to answer.');
  const retryAfterMs = failure.retryAt && failure.retryAt - Date.now();
  throw new Problem(failure.status, failure.message, { retryAfterMs });
}

/** The fields that tell a client how old a value is. */
export const freshnessOf = ({ good, failure, late }: Reading<unknown>) => ({
  ...(good && { fetchedAt: toIso(good.fetchedAt) }),
  stale: failure || late ? true : undefined,
});
