import { warn, warnSeldom } from '../util/log';

const TIMEOUT_MS = 500;

/** Commands fail at once while Redis is away, so that callers can carry on without it. */
export async function connectRedis(url: string) {
  const { Redis } = await import('ioredis');
  const redis = new Redis(url, {
    // The number is the format of the stored values.
    keyPrefix: 'morning-board:1:',
    lazyConnect: true,
    enableOfflineQueue: false,
    enableAutoPipelining: true,
    maxRetriesPerRequest: 0,
    connectTimeout: 4 * TIMEOUT_MS,
    commandTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS,
  });
  let isAway = false;
  redis.on('error', () => {
    if (!isAway) warn('Redis is away. This replica caches and counts by itself.');
    isAway = true;
  });
  redis.on('ready', () => {
    if (isAway) warn('Redis is back.');
    isAway = false;
  });
  await redis.connect().catch(() => undefined);
  return redis;
}

/** A full Redis stays connected and refuses every write, so nothing else would tell of it. */
export function noteRedisError(error: Error): undefined {
  if (!error.message.startsWith('OOM')) return;
  warnSeldom('Redis is full, so replicas share nothing new. Raise its maxmemory.');
}
