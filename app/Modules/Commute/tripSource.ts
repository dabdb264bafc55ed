import { routeSchema, type TravelMode } from '@morning-board/contract';
import * as z from 'zod/mini';

import { DAY, MINUTE } from '@Constants/durations';
import { callBackend, readReply } from '@Services/Backend/client';
import { nullIfNotFound } from '@Services/Backend/failure';
import { storedCache } from '@Services/Engine/cache';
import { getPlace } from '@Services/Saved/places';
import { storedValue } from '@Services/Storage/storedValue';
import type { Answer, LoadContext, ModuleSource } from '@Types/moduleSource';
import { pointText } from '@Utils/geo';
import { joinPresent } from '@Utils/text';
import { millis } from '@Utils/time';

import { arrivalAt, departureFor } from './leaveBy';
import { tripPlan } from './plan';
import {
  directionAt,
  halfDayOf,
  isOutdated,
  sampleOf,
  usualSeconds,
  withoutExpired,
} from './rules';
import { commuteSamples, type Direction } from './samples';

// Each load spends some of the routing provider's allowance.
const MIN_INTERVAL = 3 * MINUTE;
const IDLE_INTERVAL = 10 * MINUTE;
const IDLE_AFTER = 30 * MINUTE;
const ALERT_BEFORE_LEAVING = 90 * MINUTE;

const tripSchema = z.extend(routeSchema, {
  usualSec: z.nullable(z.number()),
  /** Its ends and its mode, which is all that its time depends on. */
  way: z.optional(z.string()),
  prediction: z.optional(
    z.object({ arrival: z.number(), departAt: z.number(), madeAt: z.number() }),
  ),
});
export type Trip = z.infer<typeof tripSchema>;

const cacheOf = (direction: Direction) =>
  storedCache({ name: `commute.${direction}`, version: 1, schema: z.nullable(tripSchema) });
const caches = { toWork: cacheOf('toWork'), toHome: cacheOf('toHome') };

export const swappedIn = storedValue({
  key: 'commuteSwap',
  version: 2,
  format1Key: 'commuteSwap',
  schema: z.optional(z.string()),
});

export function swapDirection() {
  const halfDay = halfDayOf(Date.now());
  swappedIn.set(swappedIn.get() === halfDay ? undefined : halfDay);
}

/** There is no time to be home by. */
export const dueArrival = (now: number) =>
  directionAt(now, swappedIn.get()) === 'toWork' ? arrivalAt(tripPlan.get(), now) : undefined;

interface Journey {
  from: string;
  to: string;
  direction: Direction;
  mode: TravelMode;
  way: string;
}

/** A prediction costs a second call, so one is kept for as long as traffic is believed. */
function predictionNeeds(mode: TravelMode, last: Trip | null | undefined, now: number) {
  const arrival = dueArrival(now);
  if (arrival === undefined || mode !== 'drive') return {};
  if (last && !departureFor(arrival, last, now).farOff) return {};
  const kept = last?.prediction;
  const holds = kept?.arrival === arrival && !isOutdated(true, kept.madeAt, now);
  return holds ? { kept } : { arrival };
}

async function loadTrip(
  { from, to, direction, mode, way }: Journey,
  { signal, previous }: LoadContext<Trip | null>,
): Promise<Answer<Trip | null>> {
  const recent = previous && !isOutdated(true, previous.fetchedAt, Date.now());
  const { arrival, kept } = predictionNeeds(mode, recent ? previous.payload : null, Date.now());
  const params = {
    from,
    to,
    ...(mode !== 'drive' && { mode }),
    ...(arrival && { arriveBy: new Date(arrival).toISOString() }),
  };
  const response = await callBackend({ url: '/route', params, signal }).catch(nullIfNotFound);
  if (!response) return { payload: null };

  const { departAt, ...route } = readReply(routeSchema, response);
  const liveTraffic = mode === 'drive' && route.liveTraffic !== false;
  const now = Date.now();
  const usualSec = liveTraffic ? usualSeconds(commuteSamples.get(), direction, mode, now) : null;
  const prediction =
    liveTraffic && arrival && departAt
      ? { arrival, departAt: millis(departAt), madeAt: now }
      : kept;
  return {
    payload: { ...route, liveTraffic, usualSec, way, prediction },
    onKept: () =>
      commuteSamples.set([
        ...withoutExpired(commuteSamples.get(), now, Date.parse(response.headers.date)),
        sampleOf({ direction, mode, durationSec: route.durationSec, liveTraffic }, now),
      ]),
  };
}

function isLeavingSoon(trip: Trip, now: number) {
  const arrival = dueArrival(now);
  return !!arrival && departureFor(arrival, trip, now).leaveAt - now <= ALERT_BEFORE_LEAVING;
}

/** The payload is null when there is no route. */
export const tripSource: ModuleSource<Trip | null> = {
  name: 'commute',
  remote: { provider: 'Traffic', minInterval: MIN_INTERVAL, creditOf: (trip) => trip?.credit },
  interval(trip, { now, untouchedFor }) {
    if (trip?.liveTraffic === false) return 7 * DAY;
    const watched = trip && (untouchedFor < IDLE_AFTER || isLeavingSoon(trip, now));
    return watched ? MIN_INTERVAL : IDLE_INTERVAL;
  },
  request(now) {
    const direction = directionAt(now, swappedIn.get());
    const ends = [getPlace('home'), getPlace('destination')].map((end) => end && pointText(end));
    const [from, to] = direction === 'toWork' ? ends : ends.reverse();
    if (!from || !to) return null;
    const { mode, arriveBy, weekdays } = tripPlan.get();
    const way = joinPresent(' ', from, to, mode !== 'drive' && mode);
    // A new time to be there needs its prediction at once.
    const schedule =
      mode === 'drive' && direction === 'toWork' && arriveBy && `${arriveBy} ${weekdays}`;
    return {
      inputs: joinPresent(' ', way, schedule),
      cache: caches[direction],
      standIn: (saved) => (saved?.way === way ? saved : undefined),
      load: (context) => loadTrip({ from, to, direction, mode, way }, context),
    };
  },
};
