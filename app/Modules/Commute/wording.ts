import type { TravelMode } from '@morning-board/contract';

import type { Tone } from '@Constants/palette';
import { spanText } from '@Utils/span';
import { type Clock, timeOfDayText, timeText } from '@Utils/time';

import type { LeaveBy } from './leaveBy';
import { MODES, type TripPlan, WEEK } from './plan';
import { congestionOf, delayText } from './rules';
import type { Trip } from './tripSource';

const CONGESTION_TONES = { Clear: 'up', Moderate: 'warning', Heavy: 'down' } as const;

interface TrafficWording {
  /** Only against the user's own usual time. */
  badge?: { text: string; tone: Tone };
  /** The delay, or the way of travelling. */
  figure?: string;
  /** For a tile: the minutes over the usual or the typical time. */
  delay?: string;
  note?: string;
}

function againstTypical(durationSec: number, typicalSec: number) {
  const minutes = Math.round((durationSec - typicalSec) / 60);
  if (minutes === 0) return 'Typical traffic';
  return `${Math.abs(minutes)} min ${minutes > 0 ? 'over' : 'under'} typical`;
}

export function trafficWording(trip: Trip, mode: TravelMode): TrafficWording {
  const { durationSec, usualSec, typicalSec, liveTraffic } = trip;
  if (mode !== 'drive') return { figure: MODES[mode].title };
  if (liveTraffic === false) return { note: 'No live traffic' };
  if (usualSec !== null) {
    const text = congestionOf(durationSec, usualSec);
    const delay = delayText(durationSec, usualSec);
    return { badge: { text, tone: CONGESTION_TONES[text] }, figure: delay, delay };
  }
  const note = 'Learning your usual time';
  if (typicalSec === undefined) return { note };
  const delay = delayText(durationSec, typicalSec, 'Typical');
  return { note, figure: againstTypical(durationSec, typicalSec), delay };
}

interface LeaveByWording {
  title: string;
  detail: string;
  tone: Tone;
  /** For a tile. */
  value: string;
  word: string;
}

export function leaveByWording(leaveBy: LeaveBy, clock: Clock): LeaveByWording {
  const detail = `for ${timeText(leaveBy.arrival, clock)}`;
  if (leaveBy.stage === 'now') {
    return { title: 'Leave now', detail, tone: 'warning', value: 'Go now', word: detail };
  }
  if (leaveBy.stage === 'late') {
    const title = `${leaveBy.minutesLate} min late`;
    const value = `${leaveBy.minutesLate} min`;
    return { title, detail: `${detail} · if you go now`, tone: 'down', value, word: 'late' };
  }
  const time = timeText(leaveBy.leaveAt, clock);
  return {
    title: `Leave by ${time}`,
    detail: `${detail} · in ${spanText(leaveBy.minutesLeft)}`,
    tone: 'commute',
    value: time,
    word: 'Leave by',
  };
}

export function scheduleText({ arriveBy, weekdays }: TripPlan, clock: Clock) {
  if (!arriveBy) return 'Not set';
  const days = WEEK.filter(({ day }) => weekdays.includes(day)).map(({ short }) => short);
  const listed = days.join(' ').replace('Mon Tue Wed Thu Fri', 'Mon–Fri') || 'no days';
  return `${timeOfDayText(arriveBy, clock)}, ${days.length === WEEK.length ? 'every day' : listed}`;
}
