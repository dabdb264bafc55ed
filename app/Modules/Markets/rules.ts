import type { Quote, QuoteEntry } from '@morning-board/contract';

import { MINUTE } from '@Constants/durations';
import type { Loaded } from '@Types/moduleSource';
import type { ModuleState } from '@Types/moduleState';
import { withoutData } from '@Utils/payloads';
import { isoDay, millis, wallClock } from '@Utils/time';

const DELAYED_AFTER = 30 * MINUTE;

export const isQuote = (entry: QuoteEntry | undefined): entry is Quote =>
  entry !== undefined && 'price' in entry;

export function isDelayed({ quotedAt, utcOffsetMin, noSessionOn }: Quote, now: number) {
  const atExchange = wallClock(now, utcOffsetMin);
  const tradingDay = atExchange.getUTCDay() % 6 !== 0 && isoDay(atExchange) !== noSessionOn;
  return tradingDay && now - millis(quotedAt) > DELAYED_AFTER;
}

/** Undefined when the quote no longer tells whether its market is open. */
export function sessionOf({ marketState, opensAt, closesAt }: Quote, now: number) {
  if (marketState === 'open') {
    return closesAt && millis(closesAt) <= now ? undefined : { open: true, until: closesAt };
  }
  if (!marketState || (opensAt && millis(opensAt) <= now)) return undefined;
  return { open: false, until: opensAt };
}

/** A reply need not name the previous close, since its change implies it. */
export const withPreviousClose = (entry: QuoteEntry): QuoteEntry =>
  isQuote(entry) && typeof entry.change === 'number'
    ? { previousClose: entry.price - entry.change, ...entry }
    : entry;

/** Where the provider failed, the quote that the app already has stays, marked stale. */
export function keepLastQuotes(entries: QuoteEntry[], previous: Loaded<QuoteEntry[]> | undefined) {
  return entries.map((entry): QuoteEntry => {
    const last = previous?.payload.find(({ symbol }) => symbol === entry.symbol);
    if (!('unavailable' in entry) || !previous || !isQuote(last)) return entry;
    return last.stale
      ? last
      : { ...last, stale: true, fetchedAt: new Date(previous.fetchedAt).toISOString() };
  });
}

/** The state of one asset's page. Its payload is null for a symbol that does not exist. */
export function stateOfSymbol(
  all: ModuleState<QuoteEntry[]>,
  symbol: string,
): ModuleState<Quote | null> {
  if (!('payload' in all)) return all;
  const entry = all.payload.find((candidate) => candidate.symbol === symbol);
  if (isQuote(entry)) {
    if (!entry.stale) return { ...all, payload: entry };
    return {
      ...all,
      status: 'stale',
      payload: entry,
      updatedAt: millis(entry.fetchedAt ?? entry.quotedAt),
    };
  }
  if (entry && 'notFound' in entry) return { ...all, payload: null };
  if (entry) return { status: 'error', message: 'No quote right now' };
  return withoutData(all);
}
