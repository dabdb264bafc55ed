import { MINUTE } from '@Constants/durations';
import { useModuleState } from '@Hooks/useModuleState';
import { useNow } from '@Hooks/useNow';
import { usePlace } from '@Services/Saved/places';
import { usePreference } from '@Services/Saved/preferences';
import { type Clock, timeText } from '@Utils/time';

import { leaveByFor } from './leaveBy';
import { tripPlan, type TripPlan } from './plan';
import { directionAt, etaMinutes, isOutdated, TRAFFIC_LIFETIME } from './rules';
import { dueArrival, swappedIn, type Trip, tripSource } from './tripSource';
import { leaveByWording, trafficWording } from './wording';

/** What a trip that is not outdated says about now. */
function claimsOf(trip: Trip, { mode }: TripPlan, now: number, clock: Clock) {
  const arrival = dueArrival(now);
  return {
    arrive: `Arrive ${timeText(now + etaMinutes(trip.durationSec) * MINUTE, clock)}`,
    traffic: trafficWording(trip, mode),
    leaveBy:
      arrival === undefined ? undefined : leaveByWording(leaveByFor(arrival, trip, now), clock),
  };
}
export type Claims = ReturnType<typeof claimsOf>;

export function useCommute() {
  const state = useModuleState(tripSource);
  const loaded = 'payload' in state ? state : undefined;
  const now = useNow(loaded && loaded.updatedAt + TRAFFIC_LIFETIME);
  const plan = tripPlan.use();
  const clock = usePreference('clock');
  const destination = usePlace('destination');
  const direction = directionAt(now, swappedIn.use());

  const trip = loaded?.payload;
  const current = trip && !isOutdated(trip.liveTraffic, loaded.updatedAt, now);
  return {
    state,
    plan,
    heading: `to ${direction === 'toHome' ? 'home' : destination?.label.toLowerCase()}`,
    claims: current ? claimsOf(trip, plan, now, clock) : undefined,
  };
}
