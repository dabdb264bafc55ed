import type { Quote } from '@morning-board/contract';

import type { Listing } from '../assets/catalogue';
import { toIso } from '../util/time';
import { marketHours } from './marketHours';
import type { Chart } from './provider';

const MAX_SPARK_POINTS = 48;
/** A base further than this from the price is a fault in the feed, or is in another unit. */
const MAX_PLAUSIBLE_RATIO = 20;
/** Hundredths of a currency. The codes are case-sensitive. */
const MINOR_UNITS = new Map([
  ['GBp', 'pence'],
  ['GBX', 'pence'],
  ['USX', 'US¢'],
  ['ZAc', 'ZA¢'],
  ['ILA', 'agorot'],
]);

function isPlausible(base: number, price: number, { kind }: Listing) {
  // Oil has crossed zero, so a future's base may have the other sign.
  const ratio = kind === 'commodity' ? Math.abs(price / base) : price / base;
  return ratio >= 1 / MAX_PLAUSIBLE_RATIO && ratio <= MAX_PLAUSIBLE_RATIO;
}

export const baselineOf = ({ baselines, last }: Chart, asset: Listing) =>
  baselines.find((base) => base && isPlausible(base, last.price, asset)) ?? undefined;

/** Drops what binary arithmetic adds: 1.1592 − 1.1593 is −0.0001. */
const decimal = (value: number) => Number(value.toPrecision(9));

function changeFrom(previousClose: number | undefined, price: number) {
  if (previousClose === undefined) return {};
  const change = decimal(price - previousClose);
  return { change, changePct: decimal((change / previousClose) * 100), previousClose };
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
  ...changeFrom(baselineOf(chart, asset), chart.last.price),
  quotedAt: toIso(chart.last.time),
  ...dayRange(chart, asset),
  unit: unitOf(asset, chart.currency),
  spark: sparkOf(chart),
  ...marketHours(chart, asset.kind, now),
  utcOffsetMin: chart.zone(now),
});
