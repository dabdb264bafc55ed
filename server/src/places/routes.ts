import { placeSuggestionsSchema } from '@morning-board/contract';
import { placesQuery } from '@morning-board/contract/requests';

import { problems, type Api } from '../http/api';
import { configured } from '../util/problem';
import { tellApart } from './namesakes';
import { MAX_SUGGESTIONS, type PlaceProvider } from './provider';

export function placeRoutes(api: Api, provider: PlaceProvider | undefined) {
  const schema = {
    summary: 'Addresses or towns that match a text',
    querystring: placesQuery,
    response: { 200: placeSuggestionsSchema, ...problems },
  };
  // Never cached: the text is somebody's address.
  api.get('/places', { schema }, async ({ query }) => {
    const places = configured(provider, 'OPEN_METEO_GEOCODING_URL or TOMTOM_KEY');
    const found = await places.search(query.q.normalize().replace(/\s+/g, ' '));
    return tellApart(found).slice(0, MAX_SUGGESTIONS);
  });
}
