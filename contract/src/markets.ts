import * as z from 'zod/mini';

import { freshness, instant, utcOffsetMin } from './fields';

export const MAX_WATCHED_ASSETS = 10;

/** With no usable previous close, a quote has no `change` and no `changePct`. */
export const quoteSchema = z.object({
  symbol: z.string(),
  price: z.number(),
  change: z.nullish(z.number()),
  changePct: z.nullish(z.number()),
  quotedAt: instant,
  previousClose: z.optional(z.number()),
  dayLow: z.optional(z.number()),
  dayHigh: z.optional(z.number()),
  /** Shown after the price: "pts", "USD", "USD/oz", "US¢/bu". */
  unit: z.optional(z.string()),
  /** The latest session's prices, oldest first. */
  spark: z.optional(z.array(z.number())),
  marketState: z.optional(z.enum(['open', 'closed'])),
  opensAt: z.optional(instant),
  closesAt: z.optional(instant),
  utcOffsetMin,
  /** A weekday, in the exchange's zone, on which the provider shows no session. */
  noSessionOn: z.optional(z.iso.date()),
  ...freshness,
});
export type Quote = z.infer<typeof quoteSchema>;

export const quoteEntrySchema = z.union([
  quoteSchema,
  z.object({ symbol: z.string(), notFound: z.literal(true) }),
  z.object({ symbol: z.string(), unavailable: z.literal(true) }),
]);
export const quotesSchema = z.array(quoteEntrySchema);
export type QuoteEntry = z.infer<typeof quoteEntrySchema>;

export const HISTORY_RANGES = ['1D', '1W', '1M', '6M', '1Y'] as const;
export type HistoryRange = (typeof HISTORY_RANGES)[number];

export const historySchema = z.object({
  symbol: z.string(),
  range: z.enum(HISTORY_RANGES),
  points: z.array(z.object({ time: instant, price: z.number() })),
  /** The last close before the range: what its change is measured from. */
  baseline: z.optional(z.number()),
  ...freshness,
});
export type PriceHistory = z.infer<typeof historySchema>;

export const ASSET_KINDS = ['index', 'fx', 'commodity'] as const;
export type AssetKind = (typeof ASSET_KINDS)[number];

export const assetSchema = z.object({
  symbol: z.string(),
  displayName: z.string(),
  kind: z.enum(ASSET_KINDS),
  /** A second line: "United Kingdom", "Euro in US dollars", "Futures, USD per troy ounce". */
  detail: z.optional(z.string()),
});
export const assetsSchema = z.array(assetSchema);
export type Asset = z.infer<typeof assetSchema>;
