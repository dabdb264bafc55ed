import type { TravelMode } from '@morning-board/contract';

import { DAY, MINUTE } from '@Constants/durations';
import { MINUS } from '@Utils/text';
import { isoDay, millis, wallClock } from '@Utils/time';

import type { CommuteSample, Direction } from './samples';

const SAMPLE_LIFETIME = 8 * 7 * DAY;
const MIN_SAMPLES = 3;

/** Traffic that is older says nothing about now. */
export const TRAFFIC_LIFETIME = 15 * MINUTE;

const hasExpired = ({ recordedAt }: CommuteSample, now: number) =>
  now - millis(recordedAt) > SAMPLE_LIFETIME;

/** Samples go only when the server's clock agrees, so that a wrong clock erases nothing. */
export const withoutExpired = (samples: CommuteSample[], now: number, serverNow: number) =>
  samples.filter((sample) => !(hasExpired(sample, now) && hasExpired(sample, serverNow)));

export const isOutdated = (liveTraffic: boolean | undefined, loadedAt: number, now: number) =>
  liveTraffic !== false && (now < loadedAt || now - loadedAt > TRAFFIC_LIFETIME);

type TimedTrip = Pick<CommuteSample, 'direction' | 'mode' | 'durationSec' | 'liveTraffic'>;

export function sampleOf(trip: TimedTrip, now: number): CommuteSample {
  const date = new Date(now);
  return {
    ...trip,
    id: `${trip.direction}-${now}`,
    recordedAt: date.toISOString(),
    weekday: date.getDay(),
    hour: date.getHours(),
  };
}

function median(values: number[]) {
  const middle = [...values]
    .sort((a, b) => a - b)
    .slice(Math.ceil(values.length / 2) - 1, Math.floor(values.length / 2) + 1);
  return middle.reduce((sum, value) => sum + value) / middle.length;
}

const dayOf = (instant: number | string) => isoDay(wallClock(instant));

/**
 * The median of like trips on earlier days, or null while there are too few. Each day counts once,
 * since a jam is looked at more often than a clear road and would otherwise become the usual.
 */
export function usualSeconds(
  samples: CommuteSample[],
  direction: Direction,
  mode: TravelMode,
  now: number,
) {
  const [weekday, hour] = [new Date(now).getDay(), new Date(now).getHours()];
  const alike = samples.filter(
    (sample) =>
      sample.liveTraffic &&
      sample.direction === direction &&
      sample.mode === mode &&
      sample.weekday === weekday &&
      Math.abs(sample.hour - hour) <= 1 &&
      dayOf(sample.recordedAt) < dayOf(now) &&
      !hasExpired(sample, now),
  );
  if (alike.length < MIN_SAMPLES) return null;

  const byDay = new Map<string, number[]>();
  for (const { recordedAt, durationSec } of alike) {
    const day = dayOf(recordedAt);
    byDay.set(day, [...(byDay.get(day) ?? []), durationSec]);
  }
  return median([...byDay.values()].map(median));
}

export function congestionOf(etaSec: number, usualSec: number) {
  // Multiplying instead of dividing keeps the 10% and 30% edges exact.
  const tenfoldDelay = (etaSec - usualSec) * 10;
  if (tenfoldDelay < usualSec || etaSec <= usualSec) return 'Clear';
  return tenfoldDelay <= 3 * usualSec ? 'Moderate' : 'Heavy';
}

export function delayText(etaSec: number, usualSec: number, withoutDelay = 'As usual') {
  const minutes = Math.round(Math.abs(etaSec - usualSec) / 60);
  if (minutes === 0) return withoutDelay;
  return `${etaSec > usualSec ? '+' : MINUS}${minutes} min`;
}

export const etaMinutes = (etaSec: number) => Math.max(1, Math.round(etaSec / 60));

const isMorning = (now: number) => new Date(now).getHours() < 12;

/** Names the stretch between two automatic changes of direction. */
export const halfDayOf = (now: number) => `${dayOf(now)} ${isMorning(now) ? 'am' : 'pm'}`;

/** A swap holds for the half day in which it was made. */
export const directionAt = (now: number, swappedIn: string | undefined): Direction =>
  isMorning(now) !== (swappedIn === halfDayOf(now)) ? 'toWork' : 'toHome';
