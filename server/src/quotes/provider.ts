import type { Credit, HistoryRange } from '@morning-board/contract';
import * as z from 'zod';

import type { Listing } from '../assets/listing';
import type { Security } from '../assets/securities';
import { dayIn, zoneNamed } from '../util/time';

const pointSchema = z.object({ time: z.number(), price: z.number() });
export type PricePoint = z.output<typeof pointSchema>;

const sessionSchema = z.object({ start: z.number(), end: z.number() });
export type Session = z.output<typeof sessionSchema>;

/** One asset's prices as a provider has them. Times are in milliseconds. */
export const chartSchema = z.object({
  last: pointSchema,
  /** Oldest first, with no gaps left as nulls. */
  points: z.array(pointSchema),
  /** Values for the last close before the range, the most trusted first. */
  baselines: z.array(z.number().nullish()),
  dayLow: z.number().optional(),
  dayHigh: z.number().optional(),
  /** As the provider spells it: GBp is pence and GBP is pounds. */
  currency: z.string().optional(),
  /** The exchange's IANA zone, and its offset in minutes should this runtime not know the name. */
  zone: z.tuple([z.string(), z.number()]),
  /** The session in progress, else the last or the next one. */
  session: sessionSchema.optional(),
  /** How far the feed runs behind the exchange. */
  delayMs: z.number(),
});
export type Chart = z.output<typeof chartSchema>;

export const latestTradeSchema = z.object({
  trade: pointSchema.optional(),
  /** The day's hours, with those before and after the bell. */
  extendedSession: sessionSchema.optional(),
});
export type LatestTrade = z.output<typeof latestTradeSchema>;

/** Each call rejects when the provider fails. */
export interface QuoteProvider {
  credit: Credit;
  /** Null for an asset that the provider does not have. A fund's 1D holds its recent closes. */
  chart(asset: Listing, range: HistoryRange): Promise<Chart | null>;
  /** The latest trade, counting those before and after the bell. */
  latestTrade(asset: Listing): Promise<LatestTrade>;
  /** Shares, ETFs, funds and coins by name or ticker, the best match first. */
  search(text: string): Promise<Security[]>;
}

export const zoneOf = ({ zone }: Pick<Chart, 'zone'>) => zoneNamed(...zone);

/** The calendar day of an instant at a chart's exchange. */
export const dayAt = (chart: Pick<Chart, 'zone'>, time: number) => dayIn(zoneOf(chart), time);
