import type { Redis } from 'ioredis';
import { RateLimiterMemory, RateLimiterRedis, RateLimiterRes } from 'rate-limiter-flexible';

import { Problem } from '../util/problem';
import { SECOND } from '../util/time';

interface Limit {
  name: string;
  count: number;
  perMs: number;
  refusal: string;
}

/** Counts a client's turn, and rejects with a 429 past the limit. Replicas count together. */
export function rateLimit({ name, count, perMs, refusal }: Limit, redis: Redis | undefined) {
  const limit = { points: count, duration: perMs / SECOND, keyPrefix: name };
  const local = new RateLimiterMemory(limit);
  const limiter = redis
    ? new RateLimiterRedis({
        ...limit,
        storeClient: redis,
        rejectIfRedisNotReady: true,
        insuranceLimiter: local,
      })
    : local;

  return (client: string) =>
    limiter.consume(client).catch((outcome: unknown) => {
      if (!(outcome instanceof RateLimiterRes)) throw outcome;
      throw new Problem(429, refusal, { retryAfterMs: Math.min(outcome.msBeforeNext, perMs) });
    });
}
