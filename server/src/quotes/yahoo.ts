import * as z from 'zod';

import { isTicker, type Security, type SecurityKind } from '../assets/securities';
import { CREDITS } from '../credits';
import { urlAt, type Upstream } from '../upstream/client';
import type { QuoteProvider } from './provider';
import { yahooCharts } from './yahooCharts';

/** Options and the like are among them, so more are asked for than are shown. */
const ROWS_ASKED_FOR = '12';

const KINDS = {
  EQUITY: 'share',
  ETF: 'etf',
  MUTUALFUND: 'fund',
  CRYPTOCURRENCY: 'crypto',
} satisfies Record<string, SecurityKind>;

/** Cboe Europe and Aquis repeat other exchanges' shares under tickers that nobody knows. */
const MIRROR_SUFFIX = /\.(XC|XD|AQ)$/;
const OVER_THE_COUNTER = /^OTC|^Other OTC/;

const label = z.string().min(1).optional().catch(undefined);

const rowSchema = z.object({
  symbol: z.string().refine((ticker) => isTicker(ticker) && !MIRROR_SUFFIX.test(ticker)),
  quoteType: z.enum(Object.keys(KINDS) as (keyof typeof KINDS)[]),
  isYahooFinance: z.literal(true).optional(),
  longname: label,
  shortname: label,
  exchDisp: label,
});

/** A row of any other shape is noise, and spoils no other. */
const searchSchema = z.object({ quotes: z.array(rowSchema.nullable().catch(null)) });

const toSecurity = (row: z.output<typeof rowSchema>): Security => ({
  kind: KINDS[row.quoteType],
  ticker: row.symbol,
  name: row.longname ?? row.shortname ?? row.symbol,
  exchange: row.exchDisp,
  isOffExchange: OVER_THE_COUNTER.test(row.exchDisp ?? ''),
});

/** Searches have a client of their own, so that typing can never use up the quotes' allowance. */
export const yahoo = (charts: Upstream, searches: Upstream, origin: string): QuoteProvider => ({
  credit: CREDITS.yahoo,
  ...yahooCharts(charts, origin),
  async search(text) {
    const query = { q: text, quotesCount: ROWS_ASKED_FOR, newsCount: '0' };
    const { quotes } = await searches.json(
      urlAt(origin, '/v1/finance/search', query),
      searchSchema,
    );
    return quotes.flatMap((row) => (row ? toSecurity(row) : []));
  },
});
