// Gathers the cached readings that each asset's prices are made of, and puts them together.
import type { HistoryRange, OutOfHours } from '@morning-board/contract';
import { LRUCache } from 'lru-cache';

import { inCatalogue } from '../assets/catalogue';
import type { Listing } from '../assets/listing';
import type { Cache, Resource } from '../cache/cache';
import type { Reading } from '../cache/reading';
import { SECOND } from '../util/time';
import { deriveChart, extendedBack, hasRolledOver, type Leg } from './derived';
import { isOutsideHours, marketHours } from './marketHours';
import { extendedHoursLine, futureOf, futuresLine, tradesOutOfHours } from './outOfHours';
import type { Chart, LatestTrade, QuoteProvider, Session } from './provider';
import { baselineOf } from './quote';
import { chartOf, latestTradeOf } from './resources';
import { within } from './within';

type ChartReading = Reading<Chart | null>;

export interface Parts {
  asset: Listing;
  /** The asset's own chart, or a derived metal's future and then its rate's charts. */
  charts: ChartReading[];
  future?: ChartReading;
  trade?: Reading<LatestTrade>;
}

const NOT_YET: Reading<never> = { checkedAt: 0, dueAt: 0, late: true };

const legsOf = (asset: Listing) =>
  asset.derived
    ? [asset.derived.future, asset.derived.rate].flatMap((leg = '') => inCatalogue(leg) ?? [])
    : [asset];

/** How long the other symbols get once the first has a price. */
const GRACE_MS = SECOND;
/** A chart is of no use without all of its parts. */
const CHART_GRACE_MS = 8 * SECOND;

export function partsReader(provider: QuoteProvider, cache: Cache) {
  /** Tells that a market is closed before its chart does, which saves a round trip. */
  const lastSessions = new LRUCache<string, Session>({ max: 1000 });

  const inTime = async <Value>(resource: Resource<Value>, ms = GRACE_MS) =>
    (await within(ms, cache.read(resource))) ?? NOT_YET;

  async function readCharts(assets: Listing[], range: HistoryRange, graceMs: number) {
    const legs = assets.map(legsOf);
    const resources = legs.flat().map((leg) => chartOf(leg, range, provider));
    const readings = await cache.readAll(resources, graceMs);
    return Promise.all(
      assets.map(async (asset, at): Promise<Parts> => {
        const charts = readings.splice(0, legs[at]?.length);
        const [future, rate] = charts.map(({ good }) => good?.value);
        const pair = legs[at]?.[1];
        if (range === '1D' && future && rate && pair && hasRolledOver(rate, future)) {
          charts.push(await inTime(chartOf(pair, '1W', provider), graceMs));
        }
        return { asset, charts };
      }),
    );
  }

  async function readOutOfHours(asset: Listing): Promise<Pick<Parts, 'future' | 'trade'>> {
    const future = futureOf(asset);
    if (future) return { future: await inTime(chartOf(future, '1D', provider)) };
    return tradesOutOfHours(asset) ? { trade: await inTime(latestTradeOf(asset, provider)) } : {};
  }

  async function withOutOfHours(parts: Parts): Promise<Parts> {
    const { asset, charts } = parts;
    const good = charts[0]?.good;
    if (!good?.value || !(futureOf(asset) ?? tradesOutOfHours(asset))) return parts;
    lastSessions.set(asset.symbol, good.value.session);
    const isClosed = marketHours(good.value, asset.kind, good.fetchedAt).marketState === 'closed';
    return isClosed ? { ...parts, ...(await readOutOfHours(asset)) } : parts;
  }

  return {
    async quotes(assets: Listing[]) {
      for (const asset of assets) {
        const session = lastSessions.get(asset.symbol);
        if (session && isOutsideHours(session, Date.now())) void readOutOfHours(asset);
      }
      return Promise.all((await readCharts(assets, '1D', GRACE_MS)).map(withOutOfHours));
    },
    history: async (asset: Listing, range: HistoryRange) =>
      (await readCharts([asset], range, CHART_GRACE_MS))[0],
  };
}

function derive(asset: Listing, charts: Chart[], range: HistoryRange) {
  const listings = legsOf(asset);
  const [future, rate, week] = charts.map((chart, at): Leg => ({
    ...chart,
    baseline: baselineOf(chart, listings[Math.min(at, 1)] ?? asset),
  }));
  if (!future || !asset.derived) return charts[0] ?? null;
  return deriveChart(
    future,
    rate && week ? extendedBack(rate, week) : rate,
    asset.derived.ounces,
    range,
  );
}

/** The asset's chart as one reading, which is as old and as troubled as the worst of its parts. */
export function chartReading({ asset, charts }: Parts, range: HistoryRange): ChartReading {
  const troubled = charts.find(({ good, failure, late }) => !good || failure || late);
  const reading = troubled ?? charts[0] ?? NOT_YET;
  const goods = charts.flatMap(({ good }) => good ?? []);
  if (goods.length < charts.length) return { ...reading, good: undefined };

  const values = goods.flatMap(({ value }) => value ?? []);
  const value = values.length < goods.length ? null : derive(asset, values, range);
  return {
    ...reading,
    good: { value, fetchedAt: Math.min(...goods.map((good) => good.fetchedAt)) },
  };
}

export function outOfHoursOf(
  { asset, future, trade }: Parts,
  chart: Chart,
): OutOfHours | undefined {
  const listing = futureOf(asset);
  if (listing && future?.good?.value) {
    return futuresLine(chart, listing, future.good.value, future.checkedAt);
  }
  const latest = trade?.good?.value.trade;
  return latest && extendedHoursLine(chart, latest);
}
