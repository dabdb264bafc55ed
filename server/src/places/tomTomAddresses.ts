import { latitudeSchema, longitudeSchema } from '@morning-board/contract';
import * as z from 'zod';

import { CREDITS } from '../credits';
import { urlAt, type Upstream } from '../upstream/client';
import { MAX_SUGGESTIONS, type PlaceProvider } from './provider';

const optionalText = z.string().optional();
const replySchema = z.object({
  results: z.array(
    z.object({
      type: optionalText,
      poi: z.object({ name: optionalText }).optional(),
      address: z.object({
        freeformAddress: optionalText,
        municipalitySubdivision: optionalText,
        countrySecondarySubdivision: optionalText,
        countrySubdivision: optionalText,
        postalCode: optionalText,
        country: optionalText,
      }),
      position: z.object({ lat: latitudeSchema, lon: longitudeSchema }),
    }),
  ),
});

export function tomTomAddresses(upstream: Upstream, origin: string, key: string): PlaceProvider {
  return {
    finds: 'addresses',
    credit: CREDITS.tomTom,
    async search(text) {
      const url = urlAt(origin, `/search/2/search/${encodeURIComponent(text)}.json`, {
        key,
        typeahead: 'true',
        limit: String(MAX_SUGGESTIONS),
      });
      const { results } = await upstream.json(url, replySchema);
      return results.map(({ type, poi, address, position }) => ({
        name: [poi?.name, address.freeformAddress],
        districts: [
          address.countrySubdivision,
          address.countrySecondarySubdivision,
          address.municipalitySubdivision,
          address.postalCode,
        ],
        // Unlike a street address, a town's name does not say which country it is in.
        region: type === 'Geography' ? [address.country] : [],
        latitude: position.lat,
        longitude: position.lon,
      }));
    },
  };
}
