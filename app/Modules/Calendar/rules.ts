import { addDays } from 'date-fns/addDays';
import { startOfDay } from 'date-fns/startOfDay';

import { DAY } from '@Constants/durations';
import type { DeviceEvent } from '@Types/calendar';
import { uniqueBy } from '@Utils/lists';
import { minutesUntil } from '@Utils/span';
import { millis } from '@Utils/time';

const MAX_CLOSED_ROWS = 6;

/** The local day around `now`, which is 23 or 25 hours long when the clocks change. */
export function dayAround(now: number) {
  const start = startOfDay(now);
  return { start, end: startOfDay(addDays(start, 1)) };
}

/** Occurrences of a series share its id. */
export const occurrenceKey = ({ eventId, start }: DeviceEvent) => `${eventId} ${start}`;

/** Events that overlap today: all-day and multi-day ones first, the rest by start. */
export function todaysEvents(events: DeviceEvent[], now: number): DeviceEvent[] {
  const day = dayAround(now);
  const overlapsDay = ({ start, end }: DeviceEvent) =>
    millis(start) < +day.end && (millis(end) > +day.start || millis(start) >= +day.start);

  return uniqueBy(events.filter(overlapsDay), occurrenceKey)
    .map((event) => ({
      ...event,
      allDay: event.allDay || millis(event.end) - millis(event.start) >= DAY,
    }))
    .sort((a, b) => Number(b.allDay) - Number(a.allDay) || millis(a.start) - millis(b.start));
}

export const isFinished = ({ end }: DeviceEvent, now: number) => millis(end) <= now;

/** A timed event that runs into today from yesterday. */
export const beganEarlier = ({ allDay, start }: DeviceEvent, now: number) =>
  !allDay && millis(start) < +dayAround(now).start;

export const nextToStart = (events: DeviceEvent[], now: number) =>
  events.find(({ allDay, start }) => !allDay && minutesUntil(millis(start), now) > 0);

/** The next event always has a row. Finished ones give way first, from the earliest on. */
export function closedRows(events: DeviceEvent[], now: number) {
  const next = nextToStart(events, now);
  const finished = events.filter((event) => isFinished(event, now));
  const byClaim = new Set([
    ...events.filter((event) => event === next),
    ...events.filter((event) => !isFinished(event, now)),
    ...finished.reverse(),
  ]);
  const shown = [...byClaim].slice(0, MAX_CLOSED_ROWS);
  return events.filter((event) => shown.includes(event));
}
