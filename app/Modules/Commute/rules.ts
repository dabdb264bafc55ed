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

export function sampleOf(
  direction: Direction,
  durationSec: number,
  liveTraffic: boolean,
  now: number,
): CommuteSample {
  const date = new Date(now);
  return {
    id: `${direction}-${now}`,
    direction,
    recordedAt: date.toISOString(),
    durationSec,
    weekday: date.getDay(),
    hour: date.getHours(),
    liveTraffic,
  };
}

/** The median of like trips, or null while there are too few. */
export function usualSeconds(samples: CommuteSample[], direction: Direction, now: number) {
  const [weekday, hour] = [new Date(now).getDay(), new Date(now).getHours()];
  const durations = samples
    .filter(
      (sample) =>
        sample.liveTraffic &&
        sample.direction === direction &&
        sample.weekday === weekday &&
        Math.abs(sample.hour - hour) <= 1 &&
        millis(sample.recordedAt) <= now &&
        !hasExpired(sample, now),
    )
    .map(({ durationSec }) => durationSec)
    .sort((a, b) => a - b);
  if (durations.length < MIN_SAMPLES) return null;

  const middle = durations.slice(
    Math.ceil(durations.length / 2) - 1,
    Math.floor(durations.length / 2) + 1,
  );
  return middle.reduce((sum, duration) => sum + duration) / middle.length;
}

export function congestionOf(etaSec: number, usualSec: number) {
  // Multiplying instead of dividing keeps the 10% and 30% edges exact.
  const tenfoldDelay = (etaSec - usualSec) * 10;
  if (tenfoldDelay < usualSec || etaSec <= usualSec) return 'Clear';
  return tenfoldDelay <= 3 * usualSec ? 'Moderate' : 'Heavy';
}

export function delayText(etaSec: number, usualSec: number) {
  const minutes = Math.round(Math.abs(etaSec - usualSec) / 60);
  if (minutes === 0) return 'As usual';
  return `${etaSec > usualSec ? '+' : MINUS}${minutes} min`;
}

export const etaMinutes = (etaSec: number) => Math.max(1, Math.round(etaSec / 60));

const isMorning = (now: number) => new Date(now).getHours() < 12;

/** Names the stretch between two automatic changes of direction. */
export const halfDayOf = (now: number) =>
  `${isoDay(wallClock(now))} ${isMorning(now) ? 'am' : 'pm'}`;

/** A swap holds for the half day in which it was made. */
export const directionAt = (now: number, swappedIn: string | undefined): Direction =>
  isMorning(now) !== (swappedIn === halfDayOf(now)) ? 'toWork' : 'toHome';
