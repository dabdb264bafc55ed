import { assetsSchema, type Asset } from '@morning-board/contract';
import { assetsQuery } from '@morning-board/contract/requests';

import { problems, type Api, type Shared } from '../http/api';
import { searchAssets } from './search';

export function assetRoutes(api: Api, { bodies }: Shared) {
  const schema = {
    summary: 'Search the asset catalogue; with no text, the featured assets',
    querystring: assetsQuery,
    response: { 200: assetsSchema, ...problems },
  };
  api.get('/assets', { schema }, ({ query }, reply) => {
    bodies.send(reply, `assets:${query.q}`, [], () =>
      searchAssets(query.q).map(({ symbol, displayName, kind, detail }): Asset => ({
        symbol,
        displayName,
        kind,
        detail,
      })),
    );
  });
}
