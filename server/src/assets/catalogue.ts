import type { Asset } from '@morning-board/contract';

import { COMMODITIES, MEASURES } from './commodities';
import { CURRENCIES, POPULAR_PAIRS } from './currencies';
import { INDICES } from './indices';

export interface Listing extends Asset {
  /** What the price is in, should the provider not say. An index is in points. */
  currency?: string;
  /** What a commodity's price is for: "oz". */
  measure?: string;
  /** Other names for exactly this asset. */
  aliases: string[];
  /** For a pair, the names of its first and of its second currency. */
  sides?: [string[], string[]];
}

const namesIn = (list: string) => list.split(', ');

const indices = INDICES.map(([symbol, displayName, detail, aliases]): Listing => ({
  symbol,
  displayName,
  kind: 'index',
  detail,
  aliases: namesIn(aliases),
}));

const commodities = COMMODITIES.map(
  ([symbol, displayName, currency, measure, aliases]): Listing => ({
    symbol,
    displayName,
    kind: 'commodity',
    detail: `Futures, ${currency === 'USX' ? 'US cents' : currency} per ${MEASURES[measure]}`,
    currency,
    measure,
    aliases: namesIn(aliases),
  }),
);

const currencies = CURRENCIES.map(([code, name, plural, aliases]) => ({
  code,
  name,
  plural,
  names: [code, name, plural, ...namesIn(aliases)],
}));

const pairs = currencies.flatMap((base) =>
  currencies
    .filter((quote) => quote !== base)
    .map((quote): Listing => ({
      symbol: base.code + quote.code,
      displayName: `${base.code}/${quote.code}`,
      kind: 'fx',
      detail: `${base.name} in ${quote.plural}`,
      currency: quote.code,
      aliases: [],
      sides: [base.names, quote.names],
    })),
);

const popularPairs = POPULAR_PAIRS.flatMap((symbol) => pairs.filter((p) => p.symbol === symbol));

/** What the Assets screen shows before a search. */
export const FEATURED = [...indices, ...popularPairs, ...commodities];

/** Every asset, the better known first. */
export const CATALOGUE = [...new Set([...FEATURED, ...pairs])];

const bySymbol = new Map(CATALOGUE.map((listing) => [listing.symbol, listing]));

export const findListing = (symbol: string) => bySymbol.get(symbol);
