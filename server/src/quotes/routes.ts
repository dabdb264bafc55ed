import {
  historySchema,
  PARTIAL_HEADER,
  quotesSchema,
  rangesOf,
  type Credit,
  type QuoteEntry,
} from '@morning-board/contract';
import { historyQuery, quotesQuery } from '@morning-board/contract/requests';
import { LRUCache } from 'lru-cache';

import { findListing } from '../assets/catalogue';
import { freshnessOf, valueOf } from '../cache/reading';
import { problems, type Api, type Shared } from '../http/api';
import { areSame, type Inputs } from '../http/json';
import { configured, Problem } from '../util/problem';
import { chartReading, outOfHoursOf, partsReader, type Parts } from './prices';
import type { QuoteProvider } from './provider';
import { toHistory, toQuote } from './quote';

function toEntry(symbol: string, parts: Parts | undefined, credit?: Credit): QuoteEntry {
  const reading = parts && chartReading(parts, '1D');
  if (reading && !reading.good) return { symbol, unavailable: true };
  if (!parts || !reading?.good?.value) return { symbol, notFound: true };
  const { value: chart, fetchedAt } = reading.good;
  return {
    ...toQuote(parts.asset, chart, fetchedAt),
    outOfHours: outOfHoursOf(parts, chart),
    credit,
    ...freshnessOf(reading),
  };
}

/** Always as many for each asset, since a shared body compares them by place. */
const readingsOf = ({ charts: [own, rate, week], future, trade }: Parts) => [
  own,
  rate,
  week,
  future ?? trade,
];

const entries = new LRUCache<string, { inputs: Inputs; entry: QuoteEntry }>({ max: 300 });

/** Watchlists differ but overlap, so an asset's entry is worked out once for its readings. */
function sharedEntry(symbol: string, parts: Parts | undefined, credit?: Credit) {
  if (!parts) return toEntry(symbol, parts, credit);
  const inputs = readingsOf(parts);
  let known = entries.get(symbol);
  if (!known || !areSame(known.inputs, inputs)) {
    known = { inputs, entry: toEntry(symbol, parts, credit) };
    entries.set(symbol, known);
  }
  return known.entry;
}

export function quoteRoutes(
  api: Api,
  provider: QuoteProvider | undefined,
  { cache, bodies }: Shared,
) {
  const reader = provider && partsReader(provider, cache);

  const quotes = {
    summary: 'One entry for each symbol, in order',
    querystring: quotesQuery,
    response: { 200: quotesSchema, ...problems },
  };
  api.get('/quotes', { schema: quotes }, async ({ query: { symbols } }, reply) => {
    const assets = symbols.flatMap((symbol) => findListing(symbol) ?? []);
    const all = await configured(reader, 'YAHOO_URL').quotes(assets);
    const readings = all.flatMap(readingsOf);
    if (readings.some((reading) => reading?.late)) reply.header(PARTIAL_HEADER, '1');
    return bodies.send(reply, `quotes:${symbols}`, readings, () =>
      symbols.map((symbol) =>
        sharedEntry(
          symbol,
          all.find(({ asset }) => asset.symbol === symbol),
          provider?.credit,
        ),
      ),
    );
  });

  const history = {
    summary: "An asset's prices over a range; 404 for an unknown symbol",
    querystring: historyQuery,
    response: { 200: historySchema, ...problems },
  };
  api.get('/history', { schema: history }, async ({ query: { symbol, range } }, reply) => {
    const read = configured(reader, 'YAHOO_URL');
    const asset = findListing(symbol);
    if (asset && !rangesOf(asset.kind).includes(range)) {
      throw new Problem(400, 'range must be 1M or longer, since a fund has one price a day.');
    }
    const parts = asset && (await read.history(asset, range));
    if (!parts) throw new Problem(404, 'Symbol unavailable.');
    return bodies.send(reply, `history:${symbol}:${range}`, readingsOf(parts), () => {
      const reading = chartReading(parts, range);
      const chart = valueOf(reading);
      if (!chart) throw new Problem(404, 'Symbol unavailable.');
      return { ...toHistory(parts.asset, range, chart), ...freshnessOf(reading) };
    });
  });
}
