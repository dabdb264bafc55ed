import { routeSchema } from '@morning-board/contract';
import * as z from 'zod/mini';

import { DAY, MINUTE } from '@Constants/durations';
import { useModuleState } from '@Hooks/useModuleState';
import { useNow } from '@Hooks/useNow';
import { callBackend, readReply } from '@Services/Backend/client';
import { nullIfNotFound } from '@Services/Backend/failure';
import { storedCache } from '@Services/Engine/cache';
import { getPlace, usePlace } from '@Services/Saved/places';
import { storedValue } from '@Services/Storage/storedValue';
import type { Answer, ModuleSource } from '@Types/moduleSource';
import { pointText } from '@Utils/geo';

import { directionAt, halfDayOf, sampleOf, usualSeconds, withoutExpired } from './rules';
import { commuteSamples, type Direction } from './samples';

const MIN_INTERVAL = 3 * MINUTE;
const IDLE_INTERVAL = 10 * MINUTE;
const IDLE_AFTER = 30 * MINUTE;

const tripSchema = z.extend(routeSchema, { usualSec: z.nullable(z.number()) });
export type Trip = z.infer<typeof tripSchema>;

const cacheOf = (direction: Direction) =>
  storedCache({ name: `commute.${direction}`, version: 1, schema: z.nullable(tripSchema) });
const caches = { toWork: cacheOf('toWork'), toHome: cacheOf('toHome') };

const swappedIn = storedValue({
  key: 'commuteSwap',
  version: 2,
  format1Key: 'commuteSwap',
  schema: z.optional(z.string()),
});

export function swapDirection() {
  const halfDay = halfDayOf(Date.now());
  swappedIn.set(swappedIn.get() === halfDay ? undefined : halfDay);
}

async function loadTrip(
  direction: Direction,
  params: object,
  signal: AbortSignal,
): Promise<Answer<Trip | null>> {
  const response = await callBackend({ url: '/route', params, signal }).catch(nullIfNotFound);
  if (!response) return { payload: null };

  const route = readReply(routeSchema, response);
  const { durationSec, liveTraffic = true } = route;
  const now = Date.now();
  const usualSec = liveTraffic ? usualSeconds(commuteSamples.get(), direction, now) : null;
  return {
    payload: { ...route, usualSec },
    onKept: () =>
      commuteSamples.set([
        ...withoutExpired(commuteSamples.get(), now, Date.parse(response.headers.date)),
        sampleOf(direction, durationSec, liveTraffic, now),
      ]),
  };
}

/** The payload is null when there is no route. */
export const tripSource: ModuleSource<Trip | null> = {
  name: 'commute',
  remote: { provider: 'Traffic', minInterval: MIN_INTERVAL, creditOf: (trip) => trip?.credit },
  // Each load spends some of the routing provider's allowance.
  interval(trip, { untouchedFor }) {
    if (trip?.liveTraffic === false) return 7 * DAY;
    return trip && untouchedFor < IDLE_AFTER ? MIN_INTERVAL : IDLE_INTERVAL;
  },
  request(now) {
    const direction = directionAt(now, swappedIn.get());
    const ends = [getPlace('home'), getPlace('destination')].map((end) => end && pointText(end));
    const [from, to] = direction === 'toWork' ? ends : ends.reverse();
    if (!from || !to) return null;
    return {
      inputs: `${from} ${to}`,
      cache: caches[direction],
      load: ({ signal }) => loadTrip(direction, { from, to }, signal),
    };
  },
};

export function useCommute() {
  const direction = directionAt(useNow(), swappedIn.use());
  const destination = usePlace('destination');
  const heading = `to ${direction === 'toHome' ? 'home' : destination?.label.toLowerCase()}`;
  return { state: useModuleState(tripSource), heading };
}
