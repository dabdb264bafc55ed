import {
  historySchema,
  PARTIAL_HEADER,
  quotesSchema,
  type QuoteEntry,
} from '@morning-board/contract';
import { historyQuery, quotesQuery } from '@morning-board/contract/requests';

import { findListing } from '../assets/catalogue';
import type { Resource } from '../cache/cache';
import { freshnessOf, valueOf, type Reading } from '../cache/reading';
import { problems, type Api, type Shared } from '../http/api';
import { configured, Problem } from '../util/problem';
import { pricesOf, type Prices } from './prices';
import type { QuoteProvider } from './provider';

/** How long the other symbols get once the first has a price. */
const GRACE_MS = 1000;

function toEntry(symbol: string, reading: Reading<Prices> | undefined): QuoteEntry {
  if (reading && !reading.good) return { symbol, unavailable: true };
  const quote = reading?.good?.value?.quote;
  return reading && quote ? { ...quote, ...freshnessOf(reading) } : { symbol, notFound: true };
}

export function quoteRoutes(
  api: Api,
  provider: QuoteProvider | undefined,
  { cache, bodies }: Shared,
) {
  const quotes = {
    summary: 'One entry for each symbol, in order',
    querystring: quotesQuery,
    response: { 200: quotesSchema, ...problems },
  };
  api.get('/quotes', { schema: quotes }, async ({ query: { symbols } }, reply) => {
    const source = configured(provider, 'YAHOO_URL');
    const listed: string[] = [];
    const resources: Resource<Prices>[] = [];
    for (const asset of symbols.map(findListing)) {
      if (!asset) continue;
      listed.push(asset.symbol);
      resources.push(pricesOf(asset, '1D', source));
    }
    const readings = await cache.readAll(resources, GRACE_MS);
    if (readings.some(({ late }) => late)) reply.header(PARTIAL_HEADER, '1');
    bodies.send(reply, `quotes:${symbols}`, readings, () =>
      symbols.map((symbol) => toEntry(symbol, readings[listed.indexOf(symbol)])),
    );
  });

  const history = {
    summary: "An asset's prices over a range; 404 for an unknown symbol",
    querystring: historyQuery,
    response: { 200: historySchema, ...problems },
  };
  api.get('/history', { schema: history }, async ({ query }, reply) => {
    const source = configured(provider, 'YAHOO_URL');
    const asset = findListing(query.symbol);
    const reading = asset && (await cache.read(pricesOf(asset, query.range, source)));
    const prices = reading && valueOf(reading);
    if (!reading || !prices) throw new Problem(404, 'Symbol unavailable.');
    bodies.send(reply, `history:${query.symbol}:${query.range}`, [reading], () => ({
      ...prices.history,
      ...freshnessOf(reading),
    }));
  });
}
