import type { Schedule } from '@morning-board/contract/requests';
import type { Redis } from 'ioredis';
import { LRUCache } from 'lru-cache';

import { noteRedisError } from '../cache/redis';
import { Problem } from '../util/problem';
import { DAY } from '../util/time';

/** Each write starts this again, and the app writes at every launch. */
const EXPIRY_MS = 60 * DAY;
const MAX_IN_MEMORY = 100_000;

/** All that the server knows of a device: a random id and, while it is set, the reminder. */
export interface Devices {
  add(id: string): Promise<unknown>;
  /** Resolves with false for an unknown or expired id, which stays unknown. */
  setSchedule(id: string, schedule: Schedule | null): Promise<boolean>;
  remove(id: string): Promise<unknown>;
}

export function devicesInMemory(): Devices {
  // `max` would set aside the room for all of them at once.
  const records = new LRUCache<string, string>({
    maxSize: MAX_IN_MEMORY,
    sizeCalculation: () => 1,
    ttl: EXPIRY_MS,
  });
  return {
    add: async (id) => records.set(id, JSON.stringify(null)),
    async setSchedule(id, schedule) {
      if (!records.has(id)) return false;
      records.set(id, JSON.stringify(schedule));
      return true;
    },
    remove: async (id) => records.delete(id),
  };
}

export function devicesInRedis(redis: Redis): Devices {
  const key = (id: string) => `device:${id}`;
  // A deletion that did not happen must not look done: the app retries after a failure.
  const away = (error: Error) => {
    noteRedisError(error);
    throw new Problem(503, 'Reminder records cannot be reached. Try again later.');
  };
  return {
    add: (id) => redis.set(key(id), JSON.stringify(null), 'PX', EXPIRY_MS).catch(away),
    setSchedule: (id, schedule) =>
      redis.set(key(id), JSON.stringify(schedule), 'PX', EXPIRY_MS, 'XX').then(Boolean, away),
    remove: (id) => redis.del(key(id)).catch(away),
  };
}
