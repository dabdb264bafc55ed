import {
  isDailyRange,
  type HistoryRange,
  type PriceHistory,
  type Quote,
} from '@morning-board/contract';

import type { Listing } from '../assets/listing';
import { toIso } from '../util/time';
import { marketHours, toIsoDay, tradingDay } from './marketHours';
import { dayAt, zoneOf, type Chart } from './provider';
import { changeFrom, isNear } from './series';

const MAX_SPARK_POINTS = 48;
/** Hundredths of a currency. The codes are case-sensitive. */
const MINOR_UNITS = new Map([
  ['GBp', 'pence'],
  ['GBX', 'pence'],
  ['USX', 'US¢'],
  ['ZAc', 'ZA¢'],
  ['ILA', 'agorot'],
]);

/** Oil has crossed zero, so a future's base may have the other sign. */
const isPlausible = (base: number, price: number, { kind }: Listing) =>
  kind === 'commodity' ? isNear(Math.abs(base), Math.abs(price)) : isNear(base, price);

/** A base far from the price still counts if the series starts near it: that is a real move. */
export function baselineOf({ baselines, last, points }: Chart, asset: Listing) {
  const witnesses = [last, ...points.slice(0, 1)];
  const isUsable = (base: number) => witnesses.some(({ price }) => isPlausible(base, price, asset));
  return baselines.find((base) => base && isUsable(base)) ?? undefined;
}

function dayChange(chart: Chart, asset: Listing) {
  const previousClose = baselineOf(chart, asset);
  return previousClose ? { ...changeFrom(previousClose, chart.last.price), previousClose } : {};
}

function dayRange({ dayLow, dayHigh, last: { price } }: Chart, asset: Listing) {
  if (!dayLow || !dayHigh || dayLow > dayHigh) return {};
  if (![dayLow, dayHigh].every((bound) => isPlausible(bound, price, asset))) return {};
  return { dayLow: Math.min(dayLow, price), dayHigh: Math.max(dayHigh, price) };
}

function unitOf({ kind, measure, currency: usual }: Listing, currency = usual) {
  const minor = MINOR_UNITS.get(currency ?? '');
  if (kind === 'index') return minor ?? 'pts';
  return [minor ?? currency, measure].filter(Boolean).join('/');
}

/** Evenly spaced prices, always with the first and the last. */
function sparkOf({ points }: Chart) {
  if (points.length < 2) return undefined;
  const length = Math.min(points.length, MAX_SPARK_POINTS);
  const step = (points.length - 1) / (length - 1);
  return Array.from({ length }, (_, at) => points[Math.round(at * step)]?.price ?? []).flat();
}

export const toQuote = (asset: Listing, chart: Chart, now: number): Quote => ({
  symbol: asset.symbol,
  price: chart.last.price,
  ...dayChange(chart, asset),
  quotedAt: toIso(chart.last.time),
  day: toIsoDay(tradingDay(chart, asset.kind)),
  ...dayRange(chart, asset),
  unit: unitOf(asset, chart.currency) || undefined,
  spark: sparkOf(chart),
  ...marketHours(chart, asset.kind, now),
  utcOffsetMin: zoneOf(chart)(now),
});

export const toHistory = (asset: Listing, range: HistoryRange, chart: Chart): PriceHistory => ({
  symbol: asset.symbol,
  range,
  points: chart.points.map(({ time, price }) => ({
    time: toIso(time),
    price,
    day: isDailyRange(range) ? toIsoDay(dayAt(chart, time)) : undefined,
  })),
  baseline: baselineOf(chart, asset),
});
