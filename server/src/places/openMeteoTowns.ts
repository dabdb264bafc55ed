import { latitudeSchema, longitudeSchema } from '@morning-board/contract';
import * as z from 'zod';

import { CREDITS } from '../credits';
import { urlAt, type Upstream } from '../upstream/client';
import { searchWords } from '../util/text';
import { joinAddress, type PlaceProvider } from './provider';

const CANDIDATES = 30;

const optionalText = z.string().optional();
const townSchema = z.object({
  name: z.string(),
  // The service leaves out every empty value, a zero coordinate included.
  latitude: z.prefault(latitudeSchema, 0),
  longitude: z.prefault(longitudeSchema, 0),
  feature_code: optionalText,
  admin1: optionalText,
  admin2: optionalText,
  country: optionalText,
  country_code: optionalText,
});
type Town = z.output<typeof townSchema>;

const replySchema = z.union([
  z.object({ results: z.array(townSchema) }),
  z.object({ generationtime_ms: z.number(), results: z.never().optional() }),
]);

const squash = (text: string) => searchWords(text).join('');
const initials = (text: string) =>
  searchWords(text)
    .map((word) => word[0])
    .join('');

/** Whether "Ontario", "NY" or "UK" names where the town lies. */
const liesIn = ({ admin1, admin2, country, country_code }: Town, region: string) =>
  [admin1, admin2, country, country_code].some(
    (name) => name && (squash(name).startsWith(region) || initials(name) === region),
  );

export function openMeteoTowns(upstream: Upstream, origin: string, apikey?: string): PlaceProvider {
  return {
    finds: 'towns',
    credit: CREDITS.openMeteoTowns,
    async search(text) {
      // The service finds nothing for "London, UK", so what follows a comma is matched here.
      const [name = '', ...qualifiers] = text.split(',').map((part) => part.trim());
      const regions = qualifiers.map(squash).filter(Boolean);
      const url = urlAt(origin, '/v1/search', { name, count: String(CANDIDATES), apikey });
      const { results = [] } = await upstream.json(url, replySchema);

      const score = (town: Town) =>
        4 * regions.filter((region) => liesIn(town, region)).length +
        2 * Number(squash(town.name).startsWith(squash(name))) +
        Number(town.feature_code?.startsWith('PPL') ?? false);
      return results
        .toSorted((a, b) => score(b) - score(a))
        .map(({ name, admin1, country, latitude, longitude }) => ({
          addressText: joinAddress(name, admin1, country),
          latitude,
          longitude,
        }));
    },
  };
}
