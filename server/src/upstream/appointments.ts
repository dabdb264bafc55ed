import { LRUCache } from 'lru-cache';

import { MINUTE } from '../util/time';

export const MAX_RETRY_AFTER_MS = 5 * MINUTE;
const MAX_CLIENTS = 10_000;

/** Tells refused clients when to come back, so that they return at the rate that can be served. */
export class Appointments {
  #lastAt = 0;
  #ofClient?: LRUCache<string, number>;

  constructor(private readonly gapMs: number) {}

  /** How long `client` should wait, given that no call can start before `fullUntil`. */
  book(client: string, fullUntil: number) {
    const now = performance.now();
    this.#ofClient ??= new LRUCache({
      max: MAX_CLIENTS,
      ttl: MAX_RETRY_AFTER_MS,
      ttlAutopurge: true,
    });
    // A client holds one place in the line. Its further refusals delay nobody but itself.
    const own = this.#ofClient.get(client) ?? 0;
    const isInLine = own > now;
    const after = Math.max(isInLine ? own : this.#lastAt, fullUntil);
    const at = Math.min(after + this.gapMs, now + MAX_RETRY_AFTER_MS);
    if (!isInLine) this.#lastAt = at;
    this.#ofClient.set(client, at);
    return at - now;
  }
}
