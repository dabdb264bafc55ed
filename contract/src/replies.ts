// What the API sends. `zod/mini` keeps these schemas cheap to build at the app's start-up.
import * as z from 'zod/mini';

export const MAX_WATCHED_ASSETS = 10;
export const MAX_TITLE_LENGTH = 200;

/** On a news reply that left out a feed which is still loading. */
export const PARTIAL_HEADER = 'x-partial';
/** On every reply of a server that runs on sample providers. */
export const SAMPLE_HEADER = 'x-sample-data';

const instant = z.iso.datetime({ offset: true });
const webUrl = z.string().check(z.regex(/^https?:\/\//i));
const chancePct = z.nullish(z.number().check(z.gte(0), z.lte(100)));
/** Minutes east of UTC, so that the app needs no time zone database. */
const utcOffsetMin = z.optional(z.number());

export const latitudeSchema = z.number().check(z.gte(-90), z.lte(90));
export const longitudeSchema = z.number().check(z.gte(-180), z.lte(180));

/** `stale` marks a last good value, served because its provider failed. */
const freshness = { stale: z.optional(z.boolean()), fetchedAt: z.optional(instant) };

const creditSchema = z.object({ text: z.string(), url: webUrl });
export type Credit = z.infer<typeof creditSchema>;

const skySchema = z.enum(['clear', 'partlyCloudy', 'cloudy', 'fog', 'rain', 'snow', 'thunder']);
export type Sky = z.infer<typeof skySchema>;

/** A value that the provider does not have is null, never zero. */
export const weatherSchema = z.object({
  latitude: latitudeSchema,
  longitude: longitudeSchema,
  fetchedAt: instant,
  currentTemp: z.number(),
  high: z.nullish(z.number()),
  low: z.nullish(z.number()),
  precipChancePct: chancePct,
  windKph: z.nullish(z.number()),
  shortForecast: z.string(),
  sunrise: z.nullish(instant),
  sunset: z.nullish(instant),
  hourly: z.array(
    z.object({
      time: instant,
      temp: z.nullish(z.number()),
      precipChancePct: chancePct,
      utcOffsetMin,
    }),
  ),
  sky: z.optional(skySchema),
  polar: z.optional(z.enum(['day', 'night'])),
  sunriseUtcOffsetMin: utcOffsetMin,
  credit: z.optional(creditSchema),
  stale: freshness.stale,
});
export type WeatherSnapshot = z.infer<typeof weatherSchema>;

export const routeSchema = z.object({
  durationSec: z.number().check(z.gte(0)),
  liveTraffic: z.optional(z.boolean()),
  credit: z.optional(creditSchema),
});
export type Route = z.infer<typeof routeSchema>;

const headlineSchema = z.object({
  id: z.string(),
  title: z.string(),
  sourceName: z.string(),
  category: z.string(),
  url: webUrl,
  publishedAt: instant,
  ...freshness,
});
export const headlinesSchema = z.array(headlineSchema);
export type Headline = z.infer<typeof headlineSchema>;

const newsSourceSchema = z.object({ id: z.string(), name: z.string(), category: z.string() });
export const newsSourcesSchema = z.array(newsSourceSchema);
export type NewsSource = z.infer<typeof newsSourceSchema>;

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

export const placeSuggestionSchema = z.object({
  addressText: z.string(),
  latitude: latitudeSchema,
  longitude: longitudeSchema,
});
export const placeSuggestionsSchema = z.array(placeSuggestionSchema);
export type PlaceSuggestion = z.infer<typeof placeSuggestionSchema>;

export const pushDeviceSchema = z.object({ id: z.string() });

export const healthSchema = z.object({
  status: z.literal('ok'),
  placeSearch: z.optional(z.enum(['addresses', 'towns', 'none'])),
  placeCredit: z.optional(creditSchema),
});
export type Health = z.infer<typeof healthSchema>;

export const problemSchema = z.object({ message: z.string() });

/** A wall-clock time, HH:mm. */
export const timeOfDaySchema = z.string().check(z.regex(/^([01]\d|2[0-3]):[0-5]\d$/));
