import type { Redis } from 'ioredis';
import { setTimeout as sleep } from 'node:timers/promises';

import { SECOND } from '../util/time';
import { isCurrent, type Reading } from './reading';

/** Short enough that a replica can outwait a dead one, call the provider and still be in time. */
const CLAIM_MS = 3 * SECOND;
const POLL_MS = 25;

const ignore = () => undefined;

/** Readings in Redis. One replica claims a key and asks the provider; the others wait for it. */
export class SharedReadings {
  constructor(private readonly redis: Redis) {}

  async read<Value>(
    resource: { key: string; keepMs: number },
    known: Reading<Value> | undefined,
    ask: (previous: Reading<Value> | undefined) => Promise<Reading<Value>>,
  ) {
    const key = `reading:${resource.key}`;
    const claim = `claim:${resource.key}`;
    // Without Redis a replica asks for itself.
    const shared = await this.#currentOrClaimed<Value>(key, claim).catch(ignore);
    if (shared && isCurrent(shared)) return shared;

    const isNewer = (shared?.good?.fetchedAt ?? 0) >= (known?.good?.fetchedAt ?? 0);
    const reading = await ask(isNewer ? shared : known);
    await this.redis
      .multi()
      .set(key, JSON.stringify(reading), 'PX', resource.keepMs)
      .del(claim)
      .exec()
      .catch(ignore);
    return reading;
  }

  async #currentOrClaimed<Value>(key: string, claim: string) {
    const giveUpAt = performance.now() + CLAIM_MS;
    for (;;) {
      // Claiming before reading leaves no gap in which another replica can finish unseen.
      const [claimed, json] = await Promise.all([
        this.redis.set(claim, '', 'PX', CLAIM_MS, 'NX'),
        this.redis.get(key),
      ]);
      const reading = json ? (JSON.parse(json) as Reading<Value>) : undefined;
      if (reading && isCurrent(reading)) {
        if (claimed) await this.redis.del(claim);
        return reading;
      }
      if (claimed || performance.now() > giveUpAt) return reading;
      await sleep(POLL_MS);
    }
  }
}
