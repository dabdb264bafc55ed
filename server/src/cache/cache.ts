import { LRUCache } from 'lru-cache';
import type { $ZodType } from 'zod/v4/core';

import { currentWaiters, onBehalfOf, type Waiters } from '../upstream/callers';
import { REQUEST_MS } from '../upstream/client';
import { MAX_OWN_BACK_OFF_MS } from '../upstream/pause';
import { warnOfBug } from '../util/log';
import { NotAsked, Problem } from '../util/problem';
import { MINUTE, SECOND } from '../util/time';
import { Packed } from './packed';
import { isCurrent, type Reading } from './reading';
import type { SharedReadings } from './sharedReadings';

const MAX_ENTRIES = 10_000;
const MAX_JSON_BYTES = 8_000_000;
const FIRST_RETRY_MS = SECOND;

/** Something that is the same for every user, and how to get it. */
export interface Resource<Value> {
  key: string;
  /** Checks a value that comes from Redis, and drops the fields that it does not name. */
  schema: $ZodType<Value>;
  /** How long the last good value may stand in for a provider that fails. */
  keepMs: number;
  load(lastGood: Value | undefined): Promise<{ value: Value; freshMs: number }>;
}

export class Cache {
  readonly #readings = new LRUCache<string, Packed<Reading<unknown>>>({
    max: MAX_ENTRIES,
    maxSize: MAX_JSON_BYTES,
    sizeCalculation: ({ bytes }) => bytes,
    ttl: MINUTE,
    ttlAutopurge: true,
  });
  readonly #refreshes = new Map<string, { done: Promise<Reading<unknown>>; waiters: Waiters }>();

  constructor(private readonly shared?: SharedReadings) {}

  /** Never rejects, and gives the same object for as long as the reading is current and held. */
  read<Value>(resource: Resource<Value>): Reading<Value> | Promise<Reading<Value>> {
    const known = this.#known(resource);
    if (known && isCurrent(known)) return known;

    const underWay = this.#refreshes.get(resource.key);
    const waiters = underWay?.waiters ?? [];
    waiters.push(currentWaiters());
    if (underWay) return underWay.done as Promise<Reading<Value>>;

    const done = onBehalfOf(waiters, () => this.#refresh(resource, known)).finally(() =>
      this.#refreshes.delete(resource.key),
    );
    this.#refreshes.set(resource.key, { done, waiters });
    return done;
  }

  /**
   * Reads side by side. Once one has a fresh value the others get `graceMs` more, so a straggler
   * holds nobody up, while a provider that is slow for all of them is still waited for.
   */
  async readAll<Value>(resources: Resource<Value>[], graceMs: number): Promise<Reading<Value>[]> {
    const reads = resources.map((resource) => this.read(resource));
    if (reads.every((read): read is Reading<Value> => !(read instanceof Promise))) return reads;

    const arrived: Reading<Value>[] = [];
    let grace: NodeJS.Timeout | undefined;
    let deadline: NodeJS.Timeout | undefined;
    await new Promise((resolve) => {
      deadline = setTimeout(resolve, REQUEST_MS);
      const arrivals = reads.map(async (read, index) => {
        const reading = (arrived[index] = await read);
        if (!reading.failure) grace ??= setTimeout(resolve, graceMs);
      });
      void Promise.all(arrivals).then(resolve);
    });
    clearTimeout(grace);
    clearTimeout(deadline);
    return resources.map(
      (resource, index) =>
        arrived[index] ?? { checkedAt: 0, dueAt: 0, ...this.#known(resource), late: true },
    );
  }

  #known<Value>({ key }: Resource<Value>) {
    return this.#readings.get(key)?.value as Reading<Value> | undefined;
  }

  async #refresh<Value>(resource: Resource<Value>, known: Reading<Value> | undefined) {
    const reading = await (this.shared
      ? this.shared.read(resource, known, (previous) => ask(resource, previous))
      : ask(resource, known));
    if (reading.notAsked) return reading;
    const packed = new Packed(reading);
    this.#readings.set(resource.key, packed, { ttl: resource.keepMs });
    return packed.value;
  }
}

async function ask<Value>(
  resource: Resource<Value>,
  previous: Reading<Value> | undefined,
): Promise<Reading<Value>> {
  const isKept = previous?.good && Date.now() - previous.good.fetchedAt < resource.keepMs;
  const lastGood = isKept ? previous.good : undefined;
  try {
    const { value, freshMs } = await resource.load(lastGood?.value);
    const now = Date.now();
    return { good: { value, fetchedAt: now }, checkedAt: now, dueAt: now + freshMs };
  } catch (error) {
    if (!(error instanceof Problem)) warnOfBug('Reading a provider', error);
    const { status, message, retryAfterMs } =
      error instanceof Problem ? error : new Problem(502, 'The reply was unreadable.');
    const earlier = previous?.failure?.inARow ?? 0;
    const now = Date.now();
    const retryAt = retryAfterMs === undefined ? undefined : now + retryAfterMs;
    const failure = { status, message, inARow: earlier + 1, retryAt };
    const failed = { good: lastGood, failure, checkedAt: now };
    return error instanceof NotAsked
      ? { ...failed, dueAt: now, notAsked: true }
      : { ...failed, dueAt: now + Math.min(FIRST_RETRY_MS * 2 ** earlier, MAX_OWN_BACK_OFF_MS) };
  }
}
