import type { onRequestHookHandler } from 'fastify';
import type { Redis } from 'ioredis';
import { RateLimiterMemory, RateLimiterRedis, RateLimiterRes } from 'rate-limiter-flexible';

import { clientNetwork } from '../util/addresses';
import { SECOND } from '../util/time';

const WINDOW_SEC = 60;

export function rateLimit(perMinute: number, redis: Redis | undefined): onRequestHookHandler {
  const limit = { points: perMinute, duration: WINDOW_SEC, keyPrefix: 'requests' };
  const local = new RateLimiterMemory(limit);
  const limiter = redis
    ? new RateLimiterRedis({
        ...limit,
        storeClient: redis,
        rejectIfRedisNotReady: true,
        insuranceLimiter: local,
      })
    : local;

  return (request, reply, done) => {
    limiter.consume(clientNetwork(request.ip ?? '')).then(
      () => done(),
      (refusal: RateLimiterRes | Error) => {
        if (!(refusal instanceof RateLimiterRes)) return done(refusal);
        void reply
          .code(429)
          .header('retry-after', Math.min(Math.ceil(refusal.msBeforeNext / SECOND), WINDOW_SEC))
          .send({ message: `More than ${perMinute} requests in a minute. Try again shortly.` });
      },
    );
  };
}
