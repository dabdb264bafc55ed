import type { HistoryRange } from '@morning-board/contract';
import * as z from 'zod';

import type { Listing } from '../assets/listing';
import { urlAt, type Upstream } from '../upstream/client';
import { DAY, dayIn, HOUR, MINUTE, SECOND, zoneNamed, type Zone } from '../util/time';
import type { Chart, PricePoint, QuoteProvider } from './provider';
import { isStray, withoutNoise, withoutStrays } from './series';
import { yahooTicker } from './yahooTickers';

const WINDOWS: Record<HistoryRange, { range: string; interval: string }> = {
  '1D': { range: '1d', interval: '5m' },
  '1W': { range: '5d', interval: '15m' },
  '1M': { range: '1mo', interval: '1d' },
  '6M': { range: '6mo', interval: '1d' },
  '1Y': { range: '1y', interval: '1d' },
};
/** Covers a weekend joined to a run of holidays. An older close is not the previous session's. */
const MAX_DAYS_BETWEEN_SESSIONS = 10;
/** No clock is further out than this. A fund's price may be stamped with the end of its day. */
const maxAheadMs = ({ kind }: Listing) => (kind === 'fund' ? DAY : HOUR);

const optional = <Schema extends z.ZodType>(schema: Schema) => schema.optional().catch(undefined);
const number = optional(z.number());
const time = z
  .number()
  .min(0)
  .max(1e10)
  .transform((seconds) => seconds * SECOND);
const session = z.object({ start: time, end: time });

const resultSchema = z.object({
  meta: z.object({
    currency: optional(z.string().regex(/^[a-z]{3}$/i)),
    exchangeTimezoneName: z.string().catch('unknown'),
    gmtoffset: z.number().catch(0),
    range: optional(z.string()),
    regularMarketPrice: number,
    regularMarketTime: optional(time),
    regularMarketDayLow: number,
    regularMarketDayHigh: number,
    previousClose: number,
    chartPreviousClose: number,
    exchangeName: optional(z.string()),
    currentTradingPeriod: optional(
      z.object({ pre: optional(session), regular: session, post: optional(session) }),
    ),
  }),
  timestamp: z.array(time).catch([]),
  indicators: optional(
    z.object({ quote: z.array(z.object({ close: optional(z.array(z.number().nullable())) })) }),
  ),
});
type Result = z.output<typeof resultSchema>;

const replySchema = z.object({
  chart: z.union([
    z.object({ result: z.tuple([resultSchema], z.unknown()) }),
    z.object({ error: z.object({ code: z.literal('Not Found') }) }),
  ]),
});

function windowOf({ kind }: Listing, range: HistoryRange) {
  if (kind === 'fund' && range === '1D') return WINDOWS['1M'];
  // Yahoo counts trading days, and a coin's week has seven.
  return kind === 'crypto' && range === '1W' ? { ...WINDOWS[range], range: '7d' } : WINDOWS[range];
}

/** Only futures have ever traded below zero, and a zero is Yahoo's way to say "no price". */
const isPrice = ({ kind }: Listing, price: number) =>
  kind === 'commodity' ? price !== 0 : price > 0;

/** Keeps the last bar of each `slot`, since Yahoo can repeat one. */
function readPoints(asset: Listing, result: Result, slot = (time: number) => time) {
  const closes = result.indicators?.quote[0]?.close ?? [];
  const latest = Date.now() + maxAheadMs(asset);
  const points = result.timestamp
    .map((time, bar) => ({ time, price: withoutNoise(closes[bar] ?? 0) }))
    .filter(({ time, price }) => time <= latest && isPrice(asset, price))
    .sort((a, b) => a.time - b.time);
  return [...new Map(points.map((point) => [slot(point.time), point])).values()];
}

function closeBefore(last: PricePoint, points: PricePoint[], zone: Zone) {
  const day = dayIn(zone, last.time);
  if (!points[0] || dayIn(zone, points[0].time) >= day) return undefined;
  const close = points.findLast(({ time }) => dayIn(zone, time) < day);
  return close && last.time - close.time <= MAX_DAYS_BETWEEN_SESSIONS * DAY
    ? close.price
    : undefined;
}

export function yahooCharts(upstream: Upstream, origin: string) {
  async function ask(asset: Listing, query: Record<string, string>) {
    const path = `/v8/finance/chart/${encodeURIComponent(yahooTicker(asset).ticker)}`;
    const { chart } = await upstream.json(urlAt(origin, path, query), replySchema);
    return 'result' in chart ? chart.result[0] : undefined;
  }

  async function chart(asset: Listing, range: HistoryRange): Promise<Chart | null> {
    const window = windowOf(asset, range);
    const result = await ask(asset, window);
    if (!result) return null;

    const { meta } = result;
    const zone: Chart['zone'] = [meta.exchangeTimezoneName, meta.gmtoffset / 60];
    const offsets = zoneNamed(...zone);
    const isDaily = window.interval === '1d';
    const bars = readPoints(asset, result, isDaily ? (time) => dayIn(offsets, time) : undefined);

    const { regularMarketPrice: price = 0, regularMarketTime: time } = meta;
    if (time && time > Date.now() + maxAheadMs(asset)) throw upstream.failure('sent a future date');
    const isQuoted =
      isPrice(asset, price) && !isStray(price, meta.previousClose, bars.at(-1)?.price);
    const quoted = isQuoted && time ? { price, time } : undefined;
    const points = withoutStrays(
      bars,
      meta.chartPreviousClose ?? meta.previousClose,
      quoted?.price,
    );
    const last = quoted ?? points.at(-1);
    // YHD is where Yahoo parks delisted symbols.
    if (!last && meta.exchangeName === 'YHD') return null;
    if (!last) throw upstream.failure('sent no price');

    // chartPreviousClose precedes the window that was sent, which must be the one asked for.
    const isAsked = (meta.range ?? window.range) === window.range;
    const beforeWindow = isAsked ? meta.chartPreviousClose : null;
    const beforeDay = [
      ...(isDaily ? [] : [meta.previousClose, beforeWindow]),
      closeBefore(last, points, offsets),
    ];
    return {
      last,
      points,
      baselines: range === '1D' ? beforeDay : [beforeWindow],
      dayLow: meta.regularMarketDayLow,
      dayHigh: meta.regularMarketDayHigh,
      currency: meta.currency,
      zone,
      session: meta.currentTradingPeriod?.regular,
      delayMs: yahooTicker(asset).delayMin * MINUTE,
    };
  }

  // A call of its own, so that these bars can never reach the day's chart or its change.
  async function latestTrade(asset: Listing) {
    const result = await ask(asset, { ...WINDOWS['1D'], includePrePost: 'true' });
    const { pre, post } = result?.meta.currentTradingPeriod ?? {};
    return {
      trade: result && readPoints(asset, result).at(-1),
      extendedSession: pre && post && { start: pre.start, end: post.end },
    };
  }

  return { chart, latestTrade } satisfies Partial<QuoteProvider>;
}
