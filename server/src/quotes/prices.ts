import type { HistoryRange, PriceHistory, Quote } from '@morning-board/contract';

import type { Listing } from '../assets/catalogue';
import type { Resource } from '../cache/cache';
import { DAY, MINUTE, toIso } from '../util/time';
import { quoteFreshMs } from './marketHours';
import type { Chart, QuoteProvider } from './provider';
import { baselineOf, toQuote } from './quote';

const LONG_RANGE_FRESH_MS = 5 * MINUTE;
const NOT_FOUND_FRESH_MS = 5 * MINUTE;

/** One call for 1D gives both the quote and the day's chart, so the two always agree. */
export type Prices = { history: PriceHistory; quote?: Quote } | null;

const toHistory = (asset: Listing, range: HistoryRange, chart: Chart): PriceHistory => ({
  symbol: asset.symbol,
  range,
  points: chart.points.map(({ time, price }) => ({ time: toIso(time), price })),
  baseline: baselineOf(chart, asset),
});

export const pricesOf = (
  asset: Listing,
  range: HistoryRange,
  provider: QuoteProvider,
): Resource<Prices> => ({
  key: `prices:${asset.symbol}:${range}`,
  // Friday's close is still the last price on the Tuesday after a long weekend.
  keepMs: 4 * DAY,
  async load() {
    const chart = await provider(asset, range);
    if (!chart) return { value: null, freshMs: NOT_FOUND_FRESH_MS };
    const history = toHistory(asset, range, chart);
    if (range !== '1D') return { value: { history }, freshMs: LONG_RANGE_FRESH_MS };
    const now = Date.now();
    return {
      value: { history, quote: toQuote(asset, chart, now) },
      freshMs: quoteFreshMs(chart, asset.kind, now),
    };
  },
});
