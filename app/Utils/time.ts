import { format } from 'date-fns/format';
import { isSameDay } from 'date-fns/isSameDay';

import { DAY, MINUTE } from '@Constants/durations';

import { dateText } from './locale';

export type Clock = 'h24' | 'h12';
type Instant = number | string;

export const millis = (instant: Instant) => new Date(instant).getTime();

/** A date whose UTC fields read as the wall clock at that offset, by default the device's. */
export function wallClock(instant: Instant, utcOffsetMin?: number): Date {
  const date = new Date(instant);
  return new Date(date.getTime() + (utcOffsetMin ?? -date.getTimezoneOffset()) * MINUTE);
}

export const isoDay = (wall: Date) => wall.toISOString().slice(0, 10);

/** Takes HH:mm. */
export function timeOfDayText(time: string, clock: Clock): string {
  if (clock === 'h24') return time;
  const hour = Number(time.slice(0, 2));
  return `${hour % 12 || 12}${time.slice(2)} ${hour < 12 ? 'AM' : 'PM'}`;
}

export const timeText = (instant: Instant, clock: Clock, utcOffsetMin?: number) =>
  timeOfDayText(wallClock(instant, utcOffsetMin).toISOString().slice(11, 16), clock);

/** The time, with the day when that is not today. */
export function momentText(instant: Instant, now: number, clock: Clock): string {
  const time = timeText(instant, clock);
  if (isSameDay(instant, now)) return time;
  const withinWeek = Math.abs(now - millis(instant)) < 6 * DAY;
  return `${withinWeek ? format(instant, 'EEE') : dateText(instant, 'short')} ${time}`;
}
