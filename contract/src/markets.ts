import * as z from 'zod/mini';

import { creditSchema, freshness, instant, utcOffsetMin } from './fields';

export const MAX_WATCHED_ASSETS = 10;

/** What trades while an asset's own market is closed. Its change is since that close. */
const outOfHoursSchema = z.object({
  /** "Futures", "Pre-market" or "After hours". */
  name: z.string(),
  /** The index that the futures follow, where that is another one: "Nasdaq 100". */
  of: z.optional(z.string()),
  price: z.number(),
  change: z.number(),
  changePct: z.number(),
  quotedAt: instant,
});
export type OutOfHours = z.infer<typeof outOfHoursSchema>;

/** With no usable previous close, a quote has no `change` and no `changePct`. */
export const quoteSchema = z.object({
  symbol: z.string(),
  price: z.number(),
  change: z.nullish(z.number()),
  changePct: z.nullish(z.number()),
  quotedAt: instant,
  /** The trading day that the price and its change belong to, in the exchange's zone. */
  day: z.optional(z.iso.date()),
  previousClose: z.optional(z.number()),
  dayLow: z.optional(z.number()),
  dayHigh: z.optional(z.number()),
  /** Shown after the price: "pts", "USD", "USD/oz", "US¢/bu". */
  unit: z.optional(z.string()),
  /** The latest session's prices, or a fund's for a month, oldest first. */
  spark: z.optional(z.array(z.number())),
  marketState: z.optional(z.enum(['open', 'closed'])),
  opensAt: z.optional(instant),
  closesAt: z.optional(instant),
  utcOffsetMin,
  /** A weekday, in the exchange's zone, on which the provider shows no session. */
  noSessionOn: z.optional(z.iso.date()),
  outOfHours: z.optional(outOfHoursSchema),
  credit: z.optional(creditSchema),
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
  /** A daily point has the exchange's trading `day`, which `time` gives in no other zone. */
  points: z.array(z.object({ time: instant, price: z.number(), day: z.optional(z.iso.date()) })),
  /** The last close before the range: what its change is measured from. */
  baseline: z.optional(z.number()),
  ...freshness,
});
export type PriceHistory = z.infer<typeof historySchema>;

export const ASSET_KINDS = ['index', 'fx', 'commodity', 'share', 'etf', 'fund', 'crypto'] as const;
export type AssetKind = (typeof ASSET_KINDS)[number];

/** The heading that each kind is listed under. Searching for a heading finds its assets. */
export const ASSET_GROUPS: Record<AssetKind, string> = {
  index: 'Indices',
  fx: 'Currency pairs',
  commodity: 'Commodities',
  share: 'Shares',
  etf: 'ETFs and funds',
  fund: 'ETFs and funds',
  crypto: 'Crypto',
};

export const isDailyRange = (range: HistoryRange) => range !== '1D' && range !== '1W';

/** A fund has one price a day. */
export const rangesOf = (kind: AssetKind) =>
  HISTORY_RANGES.filter((range) => kind !== 'fund' || isDailyRange(range));

export const assetSchema = z.object({
  symbol: z.string(),
  displayName: z.string(),
  kind: z.enum(ASSET_KINDS),
  /** A second line: "United Kingdom", "Euro in US dollars", "AAPL · Nasdaq · USD". */
  detail: z.optional(z.string()),
  /** For tight places, when the name is long: "VFIAX". */
  shortName: z.optional(z.string()),
});
export const assetsSchema = z.array(assetSchema);
export type Asset = z.infer<typeof assetSchema>;
