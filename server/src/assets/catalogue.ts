import { BEST_KNOWN } from './bestKnown';
import { COMMODITIES, MEASURES } from './commodities';
import { CURRENCIES, POPULAR_PAIRS } from './currencies';
import { INDICES } from './indices';
import { namesIn, type Listing } from './listing';
import { DERIVED_METALS } from './metals';
import { securityOfSymbol } from './securities';

const indices = INDICES.map(([symbol, displayName, detail, aliases]): Listing => ({
  symbol,
  displayName,
  shortName: /^(.+) Comp(osite|onent)$/.exec(displayName)?.[1],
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

const POPULAR_METALS = ['GOLD:EUR:G', 'GOLD:GBP:OZ', 'GOLD:INR:10G', 'GOLD:TRY:G'];

const picked = (symbols: string[], listings: Listing[]) =>
  symbols.flatMap((symbol) => listings.filter((listing) => listing.symbol === symbol));

/** What the Assets screen shows before a search. */
export const FEATURED = [
  ...indices,
  ...picked(POPULAR_PAIRS, pairs),
  ...commodities,
  ...picked(POPULAR_METALS, DERIVED_METALS),
  ...BEST_KNOWN,
];

/** Every asset that the server knows by name, the better known first. */
export const CATALOGUE = [...new Set([...FEATURED, ...pairs, ...DERIVED_METALS])];

const bySymbol = new Map(CATALOGUE.map((listing) => [listing.symbol, listing]));

export const inCatalogue = (symbol: string) => bySymbol.get(symbol);

export const findListing = (symbol: string) => inCatalogue(symbol) ?? securityOfSymbol(symbol);
