import { assetsSchema, PARTIAL_HEADER } from '@morning-board/contract';
import { assetsQuery } from '@morning-board/contract/requests';
import { createHash } from 'node:crypto';

import type { Resource } from '../cache/cache';
import { valueOf } from '../cache/reading';
import { problems, type Api, type Shared } from '../http/api';
import type { QuoteProvider } from '../quotes/provider';
import { within } from '../quotes/within';
import { configured } from '../util/problem';
import { searchWords } from '../util/text';
import { HOUR } from '../util/time';
import { inCatalogue } from './catalogue';
import { toAsset, type Listing } from './listing';
import { assetsUnderHeading, searchAssets } from './search';
import { homeListingsFirst, securityListing, securitySchema, type Security } from './securities';

/** How long the catalogue's matches wait for the provider's. */
const GRACE_MS = 500;

const foundSchema = securitySchema.array();

function searchOf(typed: string, provider: QuoteProvider): Resource<Security[]> {
  const text = typed.normalize('NFKC').toLowerCase().replace(/\s+/g, ' ');
  return {
    // Hashed, so that a shared cache holds nothing that anyone typed.
    key: `assets:${createHash('sha256').update(text).digest('base64url')}`,
    schema: foundSchema,
    keepMs: HOUR,
    load: async () => ({ value: homeListingsFirst(await provider.search(text)), freshMs: HOUR }),
  };
}

/** An asset that the catalogue has keeps the name that it has there. */
function toListing(security: Security) {
  const listing = securityListing(security);
  return inCatalogue(listing.symbol) ?? listing;
}

const withoutRepeats = (listings: Listing[]) => [
  ...new Map(listings.map((listing) => [listing.symbol, toAsset(listing)])).values(),
];

export function assetRoutes(api: Api, provider: QuoteProvider | undefined, shared: Shared) {
  const { cache, bodies } = shared;
  const schema = {
    summary: 'Search the catalogue and the provider; with no text, the featured assets',
    querystring: assetsQuery,
    response: { 200: assetsSchema, ...problems },
  };
  api.get('/assets', { schema }, async ({ query: { q, scope } }, reply) => {
    const isForProvider =
      scope !== 'catalogue' && searchWords(q).length > 0 && !assetsUnderHeading(q).length;
    const source = scope === 'provider' ? configured(provider, 'YAHOO_URL') : provider;
    const listed = () => (scope === 'provider' ? [] : searchAssets(q));

    let reading = isForProvider && source ? cache.read(searchOf(q, source)) : undefined;
    if (reading instanceof Promise) {
      reading = await (listed().length ? within(GRACE_MS, reading) : reading);
    }
    const found = scope === 'provider' && reading ? valueOf(reading) : reading?.good?.value;
    if (isForProvider && source && !found) reply.header(PARTIAL_HEADER, '1');
    return bodies.send(reply, `assets:${scope}:${q}`, [reading], () =>
      withoutRepeats([...listed(), ...(found ?? []).map(toListing)]),
    );
  });
}
