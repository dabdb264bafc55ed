import { addDays } from 'date-fns/addDays';
import { startOfDay } from 'date-fns/startOfDay';

import { DAY } from '@Constants/durations';
import type { DeviceEvent } from '@Types/calendar';
import { uniqueBy } from '@Utils/lists';
import { millis } from '@Utils/time';

export const MAX_EVENT_ROWS = 6;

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

export const titleOf = ({ title }: DeviceEvent) => title?.trim() || '(No title)';

export const isFinished = ({ end }: DeviceEvent, now: number) => millis(end) <= now;

/** The timed event that is on or comes next, else one that lasts all day. */
export function nextEvent(events: DeviceEvent[], now: number) {
  const open = events.filter((event) => !isFinished(event, now));
  return open.find(({ allDay }) => !allDay) ?? open[0];
}
