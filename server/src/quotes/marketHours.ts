import type { AssetKind, Quote } from '@morning-board/contract';

import { DAY, dayIn, HOUR, isWeekday, MINUTE, SECOND, toIso } from '../util/time';
import { dayAt, zoneOf, type Chart, type Session } from './provider';

const OPEN_FRESH_MS = 45 * SECOND;
const CLOSED_FRESH_MS = 5 * MINUTE;
/** On top of the feed's delay: the time for a first or a final price to come through. */
const SETTLING_MS = 10 * MINUTE;
/** Currency and futures sessions are given as whole days, so only silence shows their breaks. */
const BREAK_MS = HOUR;

type Hours = Pick<Quote, 'marketState' | 'opensAt' | 'closesAt' | 'noSessionOn'>;

const RINGS_A_BELL: AssetKind[] = ['index', 'share', 'etf'];

export const toIsoDay = (day: number) => toIso(day * DAY).slice(0, 10);

/** The day that the last price belongs to. Friday's can be stamped on Saturday. */
export function tradingDay(chart: Chart, kind: AssetKind) {
  const day = dayAt(chart, chart.last.time);
  const sessionDay = chart.session ? dayAt(chart, chart.session.start) : day;
  return kind !== 'crypto' && !isWeekday(day) ? Math.min(day, sessionDay) : day;
}

export function marketHours(chart: Chart, kind: AssetKind, now: number): Hours {
  if (kind === 'crypto') return { marketState: 'open' };
  if (kind === 'fund') return { marketState: 'closed' };
  const { session, last, delayMs } = chart;
  const zone = zoneOf(chart);
  if (!session) return {};
  const { start, end } = session;
  const hasBell = RINGS_A_BELL.includes(kind);

  const isTrading = hasBell
    ? last.time >= start || now < start + delayMs + SETTLING_MS
    : now - last.time < delayMs + BREAK_MS;
  if (start <= now && now < end && isTrading) {
    return { marketState: 'open', closesAt: hasBell ? toIso(end) : undefined };
  }

  // No session today: nothing has traded, and the next one is later or today's bell is past.
  const today = dayIn(zone, now);
  const daysToSession = dayIn(zone, start) - today;
  const bellIsPast = now > start - daysToSession * DAY + delayMs + SETTLING_MS;
  const isHoliday =
    isWeekday(today) && dayIn(zone, last.time) < today && (daysToSession > 0 || bellIsPast);
  return {
    marketState: 'closed',
    opensAt: hasBell && start > now ? toIso(start) : undefined,
    noSessionOn: isHoliday ? toIsoDay(today) : undefined,
  };
}

/** Judged by the time of day alone, so an earlier day's session will do. */
export const isOutsideHours = ({ start, end }: Session, now: number) =>
  (((now - start) % DAY) + DAY) % DAY > end - start + MINUTE;

export const extendedFreshMs = (hours: Session | undefined, now: number) =>
  hours && hours.start <= now && now < hours.end ? OPEN_FRESH_MS : CLOSED_FRESH_MS;

/** How long a quote holds: a closed market's for longer, but never past the next bell. */
export function quoteFreshMs(chart: Chart, kind: AssetKind, now: number) {
  const { session, delayMs } = chart;
  if (!session) return OPEN_FRESH_MS;
  const isSettling = now >= session.end && now < session.end + delayMs + SETTLING_MS;
  const isMoving = isSettling || marketHours(chart, kind, now).marketState === 'open';
  const nextBell = [session.start, session.end].find((bell) => bell > now) ?? Infinity;
  return Math.min(isMoving ? OPEN_FRESH_MS : CLOSED_FRESH_MS, nextBell - now);
}
