import type { Redis } from 'ioredis';
import { setTimeout as sleep } from 'node:timers/promises';
import * as z from 'zod';

import { warnSeldom } from '../util/log';
import { SECOND } from '../util/time';
import type { Resource } from './cache';
import { isCurrent, storedReadingSchema, type Reading } from './reading';
import { noteRedisError } from './redis';

/** Short enough that a replica can outwait a dead one, call the provider and still be in time. */
const CLAIM_MS = 3 * SECOND;
const POLL_MS = 25;

/** Anything can be in Redis, such as another release's values. What does not fit is a miss. */
function readStored<Value>(json: string, { schema }: Resource<Value>): Reading<Value> | undefined {
  try {
    const { good, ...rest } = storedReadingSchema.parse(JSON.parse(json));
    return { ...rest, good: good && { ...good, value: z.parse(schema, good.value) } };
  } catch {
    warnSeldom('Redis held a cached value of the wrong shape. It is fetched again.');
    return undefined;
  }
}

/** Readings in Redis. One replica claims a key and asks the provider; the others wait for it. */
export class SharedReadings {
  constructor(private readonly redis: Redis) {}

  async read<Value>(
    resource: Resource<Value>,
    known: Reading<Value> | undefined,
    ask: (previous: Reading<Value> | undefined) => Promise<Reading<Value>>,
  ) {
    const key = `reading:${resource.key}`;
    const claim = `claim:${resource.key}`;
    // Without Redis a replica asks for itself.
    const shared = await this.#currentOrClaimed(resource, key, claim).catch(noteRedisError);
    if (shared && isCurrent(shared)) return shared;

    const isNewer = (shared?.good?.fetchedAt ?? 0) >= (known?.good?.fetchedAt ?? 0);
    const reading = await ask(isNewer ? shared : known);
    // One connection keeps the order, so the value is there before the claim goes.
    await Promise.all([
      reading.notAsked ?? this.redis.set(key, JSON.stringify(reading), 'PX', resource.keepMs),
      this.redis.del(claim),
    ]).catch(noteRedisError);
    return reading;
  }

  async #currentOrClaimed<Value>(resource: Resource<Value>, key: string, claim: string) {
    const giveUpAt = performance.now() + CLAIM_MS;
    for (;;) {
      // Claiming before reading leaves no gap in which another replica can finish unseen.
      const [claimed, json] = await Promise.all([
        this.redis.set(claim, '', 'PX', CLAIM_MS, 'NX'),
        this.redis.get(key),
      ]);
      const reading = json ? readStored(json, resource) : undefined;
      if (reading && isCurrent(reading)) {
        if (claimed) await this.redis.del(claim);
        return reading;
      }
      if (claimed || performance.now() > giveUpAt) return reading;
      await sleep(POLL_MS);
    }
  }
}
