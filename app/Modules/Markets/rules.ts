import type { AssetKind, Quote, QuoteEntry } from '@morning-board/contract';

import { MINUTE } from '@Constants/durations';
import type { Loaded } from '@Types/moduleSource';
import type { ModuleState } from '@Types/moduleState';
import { withoutData } from '@Utils/payloads';
import { isoDay, millis, wallClock } from '@Utils/time';

const DELAYED_AFTER = 30 * MINUTE;

export const isQuote = (entry: QuoteEntry | undefined): entry is Quote =>
  entry !== undefined && 'price' in entry;

export function isDelayed(quote: Quote, kind: AssetKind, now: number) {
  const atExchange = wallClock(now, quote.utcOffsetMin);
  const isWeekday = atExchange.getUTCDay() % 6 !== 0;
  const isTradingDay = kind === 'crypto' || (isWeekday && isoDay(atExchange) !== quote.noSessionOn);
  return isTradingDay && now - millis(quote.quotedAt) > DELAYED_AFTER;
}

/** Undefined when the quote no longer tells whether its market is open. */
export function sessionOf({ marketState, opensAt, closesAt }: Quote, now: number) {
  if (marketState === 'open') {
    return closesAt && millis(closesAt) <= now ? undefined : { open: true, until: closesAt };
  }
  if (!marketState || (opensAt && millis(opensAt) <= now)) return undefined;
  return { open: false, until: opensAt };
}

/** The exchange's date that a quote's change belongs to. */
export const tradingDayOf = ({ day, quotedAt, utcOffsetMin }: Quote) =>
  day ?? isoDay(wallClock(quotedAt, utcOffsetMin));

/** Only while the market is known to be closed. A future that has stopped is not moving now. */
export function outOfHoursOf(quote: Quote, kind: AssetKind, now: number) {
  const { outOfHours } = quote;
  if (!outOfHours || sessionOf(quote, now)?.open !== false) return undefined;
  const isCurrent = now - millis(outOfHours.quotedAt) <= DELAYED_AFTER;
  return isCurrent || kind !== 'index' ? { ...outOfHours, isCurrent } : undefined;
}

/** A reply need not name the previous close, since its change implies it. */
export const withPreviousClose = (entry: QuoteEntry): QuoteEntry =>
  isQuote(entry) && typeof entry.change === 'number'
    ? { previousClose: entry.price - entry.change, ...entry }
    : entry;

/** One entry for each symbol. Where the reply has no quote to read, the last one stays, as stale. */
export function keepLastQuotes(
  symbols: string[],
  entries: QuoteEntry[],
  previous: Loaded<QuoteEntry[]> | undefined,
) {
  return symbols.map((symbol): QuoteEntry => {
    const isOwn = (entry: QuoteEntry) => entry.symbol === symbol;
    const entry = entries.find(isOwn) ?? { symbol, unavailable: true };
    const last = previous?.payload.find(isOwn);
    if (!('unavailable' in entry) || !previous || !isQuote(last)) return entry;
    return last.stale
      ? last
      : { ...last, stale: true, fetchedAt: new Date(previous.fetchedAt).toISOString() };
  });
}

/** Its payload is null for a symbol that does not exist. */
export type QuoteState = ModuleState<Quote | null>;

export function stateOfSymbol(
  all: ModuleState<QuoteEntry[]>,
  symbol: string,
  retry: () => void,
): QuoteState {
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
  return entry ? { status: 'error', message: 'No quote right now', retry } : withoutData(all);
}
