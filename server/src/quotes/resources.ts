// What is asked of the provider, and how long each answer holds.
import type { HistoryRange } from '@morning-board/contract';

import type { Listing } from '../assets/listing';
import type { Resource } from '../cache/cache';
import { Problem } from '../util/problem';
import { DAY, MINUTE } from '../util/time';
import { extendedFreshMs, quoteFreshMs } from './marketHours';
import {
  chartSchema,
  latestTradeSchema,
  type Chart,
  type LatestTrade,
  type QuoteProvider,
} from './provider';

const LONG_RANGE_FRESH_MS = 5 * MINUTE;
const NOT_FOUND_FRESH_MS = 5 * MINUTE;
/** Friday's close is still the last price on the Tuesday after a long weekend. */
const KEEP_MS = 4 * DAY;

const nullableChart = chartSchema.nullable();

/** One call for 1D gives both the quote and the day's chart, so the two always agree. */
export const chartOf = (
  asset: Listing,
  range: HistoryRange,
  provider: QuoteProvider,
): Resource<Chart | null> => ({
  key: `chart:${asset.symbol}:${range}`,
  schema: nullableChart,
  keepMs: KEEP_MS,
  async load(lastGood) {
    const chart = await provider.chart(asset, range);
    // Providers mislay symbols for a moment. One that is really gone outlasts its last chart.
    if (!chart && lastGood) throw new Problem(502, 'The provider has lost this symbol.');
    if (!chart) return { value: null, freshMs: NOT_FOUND_FRESH_MS };
    const freshMs =
      range === '1D' ? quoteFreshMs(chart, asset.kind, Date.now()) : LONG_RANGE_FRESH_MS;
    return { value: chart, freshMs };
  },
});

export const latestTradeOf = (asset: Listing, provider: QuoteProvider): Resource<LatestTrade> => ({
  key: `trade:${asset.symbol}`,
  schema: latestTradeSchema,
  keepMs: DAY,
  async load() {
    const latest = await provider.latestTrade(asset);
    return { value: latest, freshMs: extendedFreshMs(latest.extendedSession, Date.now()) };
  },
});
