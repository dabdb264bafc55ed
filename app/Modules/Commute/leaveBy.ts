import { addDays } from 'date-fns/addDays';

import { HOUR, MINUTE } from '@Constants/durations';
import { minutesUntil } from '@Utils/span';

import type { TripPlan } from './plan';
import { etaMinutes } from './rules';

export const MARGIN_MINUTES = 5;
/** The traffic now stands for a trip that starts this soon. */
const LIVE_MINUTES = 20;
/** How long after the time to be there the card still says how late you would be. */
const OVERDUE = 30 * MINUTE;
/** A time after midnight counts from this long before it. */
const EVE = 4 * HOUR;

/** The provider's answer to when one must set off for an arrival. */
export interface Prediction {
  arrival: number;
  departAt: number;
}

interface Timing {
  durationSec: number;
  prediction?: Prediction;
}

/** The time to be there that matters now, if today has one. */
export function arrivalAt({ arriveBy, weekdays }: TripPlan, now: number) {
  if (!arriveBy) return undefined;
  const [hours = 0, minutes = 0] = arriveBy.split(':').map(Number);
  const noon = new Date(now).setHours(12);
  for (const daysOn of [-1, 0, 1]) {
    const day = addDays(noon, daysOn);
    const arrival = new Date(day).setHours(hours, minutes, 0, 0);
    const matters = now < arrival + OVERDUE && (daysOn < 1 || arrival - now <= EVE);
    if (matters && weekdays.includes(day.getDay())) return arrival;
  }
  return undefined;
}

const withMargin = (departAt: number) => (Math.floor(departAt / MINUTE) - MARGIN_MINUTES) * MINUTE;

/** When to leave, and whether that is so far off that the traffic now says little about it. */
export function departureFor(arrival: number, { durationSec, prediction }: Timing, now: number) {
  const live = withMargin(arrival - etaMinutes(durationSec) * MINUTE);
  const predicted = prediction?.arrival === arrival ? withMargin(prediction.departAt) : live;
  // Clear roads now must not put off leaving to an hour for which a jam is predicted.
  const farOff = minutesUntil(Math.max(live, predicted), now) > LIVE_MINUTES;
  return { leaveAt: farOff ? predicted : live, farOff };
}

export type LeaveBy = { arrival: number; leaveAt: number } & (
  | { stage: 'ahead'; minutesLeft: number }
  | { stage: 'now' }
  | { stage: 'late'; minutesLate: number }
);

export function leaveByFor(arrival: number, timing: Timing, now: number): LeaveBy {
  const { leaveAt } = departureFor(arrival, timing, now);
  const minutesLeft = minutesUntil(leaveAt, now);
  if (minutesLeft > 0) return { arrival, leaveAt, stage: 'ahead', minutesLeft };
  const minutesLate = etaMinutes(timing.durationSec) - minutesUntil(arrival, now);
  if (minutesLate > 0) return { arrival, leaveAt, stage: 'late', minutesLate };
  return { arrival, leaveAt, stage: 'now' };
}
