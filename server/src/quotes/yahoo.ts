import type { HistoryRange } from '@morning-board/contract';
import * as z from 'zod';

import { urlAt, type Upstream } from '../upstream/client';
import { DAY, dayIn, MINUTE, SECOND, zoneNamed, type Zone } from '../util/time';
import type { PricePoint, QuoteProvider } from './provider';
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

const optional = <Schema extends z.ZodType>(schema: Schema) => schema.optional().catch(undefined);
const number = optional(z.number());
const time = z
  .number()
  .min(0)
  .max(1e10)
  .transform((seconds) => seconds * SECOND);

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
    currentTradingPeriod: optional(z.object({ regular: z.object({ start: time, end: time }) })),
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

/** Series come as 32-bit floats: 1.159151554107666 stands for 1.15915. */
const withoutNoise = (price: number) =>
  Number(Math.abs(price) >= 1000 ? price.toFixed(2) : price.toPrecision(6));

/** Keeps the last bar of each `slot`, since Yahoo can repeat one. */
function readPoints({ timestamp, indicators }: Result, slot: (time: number) => number) {
  const closes = indicators?.quote[0]?.close ?? [];
  const points = timestamp
    .flatMap((time, bar) => (closes[bar] ? { time, price: withoutNoise(closes[bar]) } : []))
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

export function yahoo(upstream: Upstream, origin: string): QuoteProvider {
  return async (asset, range) => {
    const { ticker, delayMin } = yahooTicker(asset.symbol);
    const window = WINDOWS[range];
    const url = urlAt(origin, `/v8/finance/chart/${encodeURIComponent(ticker)}`, window);
    const { chart } = await upstream.json(url, replySchema);
    if (!('result' in chart)) return null;

    const [result] = chart.result;
    const { meta } = result;
    const zone = zoneNamed(meta.exchangeTimezoneName, meta.gmtoffset / 60);
    // Only futures have ever traded below zero, and a zero is Yahoo's way to say "no price".
    const isPrice = (price = 0) => (asset.kind === 'commodity' ? price !== 0 : price > 0);
    const points = readPoints(result, (time) =>
      window.interval === '1d' ? dayIn(zone, time) : time,
    ).filter(({ price }) => isPrice(price));

    const { regularMarketPrice: price = 0, regularMarketTime: time } = meta;
    const last = isPrice(price) && time ? { price, time } : points.at(-1);
    // YHD is where Yahoo parks delisted symbols.
    if (!last && meta.exchangeName === 'YHD') return null;
    if (!last) throw upstream.failure('sent no price');

    // chartPreviousClose precedes the window that was sent, which must be the one asked for.
    const beforeWindow =
      (meta.range ?? window.range) === window.range ? meta.chartPreviousClose : null;
    return {
      last,
      points,
      baselines:
        range === '1D'
          ? [meta.previousClose, beforeWindow, closeBefore(last, points, zone)]
          : [beforeWindow],
      dayLow: meta.regularMarketDayLow,
      dayHigh: meta.regularMarketDayHigh,
      currency: meta.currency,
      zone,
      session: meta.currentTradingPeriod?.regular,
      delayMs: delayMin * MINUTE,
    };
  };
}
