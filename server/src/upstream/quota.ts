import { LRUCache } from 'lru-cache';

import { DAY, HOUR } from '../util/time';

interface Calls {
  perHour: number;
  perDay: number;
  perClientHour: number;
}

/** Counts a provider's calls by the UTC hour and day, as the provider does. */
export class Quota {
  readonly #counts: LRUCache<string, number>;

  constructor(private readonly calls: Calls) {
    // Room for the two totals, and a client for each of an hour's calls.
    this.#counts = new LRUCache({ max: calls.perHour + 2, ttl: HOUR, ttlAutopurge: true });
  }

  /** How long until `client` may call again: 0 while there are calls left for it. */
  waitMs(client: string) {
    const spent = this.#tallies(client).filter(({ used, allowed }) => used >= allowed);
    return Math.max(0, ...spent.map(({ leftMs }) => leftMs));
  }

  count(client: string) {
    for (const { key, used, leftMs } of this.#tallies(client)) {
      this.#counts.set(key, used + 1, { ttl: leftMs });
    }
  }

  #tallies(client: string) {
    const now = Date.now();
    const tally = (whose: string, allowed: number, periodMs: number) => {
      const key = `${whose} ${periodMs} ${Math.floor(now / periodMs)}`;
      const used = this.#counts.get(key) ?? 0;
      return { key, used, allowed, leftMs: periodMs - (now % periodMs) };
    };
    const { perHour, perDay, perClientHour } = this.calls;
    return [
      tally('all', perHour, HOUR),
      tally('all', perDay, DAY),
      tally(`client ${client}`, perClientHour, HOUR),
    ];
  }
}
