import { latitudeSchema, longitudeSchema } from '@morning-board/contract';
import * as z from 'zod';

import { CREDITS } from '../credits';
import { urlAt, type Upstream } from '../upstream/client';
import { searchWords } from '../util/text';
import type { FoundPlace, PlaceProvider } from './provider';

const CANDIDATES = 30;
/** The most that the service gives. A village comes after its larger namesakes. */
const CANDIDATES_WITH_REGION = 100;
/** Each costs a call. Three covers "Charleston West Virginia USA". */
const MAX_REGION_WORDS = 3;

const optionalText = z.string().optional();
const townSchema = z.object({
  name: z.string(),
  // The service leaves out every empty value, a zero coordinate included.
  latitude: z.prefault(latitudeSchema, 0),
  longitude: z.prefault(longitudeSchema, 0),
  feature_code: optionalText,
  admin1: optionalText,
  admin2: optionalText,
  admin3: optionalText,
  admin4: optionalText,
  country: optionalText,
  country_code: optionalText,
});
type Town = z.output<typeof townSchema>;

const replySchema = z.union([
  z.object({ results: z.array(townSchema) }),
  z.object({ generationtime_ms: z.number(), results: z.never().optional() }),
]);

const squash = (text: string) => searchWords(text).join('');

/** 2 when a typed word begins a word of the area or is its initials, 1 for a code such as "TX". */
function fitOf(typed: string, area: string | undefined) {
  const words = searchWords(area ?? '');
  const initials = words.map((word) => word[0]).join('');
  if (typed === initials || words.some((word) => word.startsWith(typed))) return 2;
  const name = words.join('');
  return Number(typed.length === 2 && name[0] === typed[0] && name.includes(typed.charAt(1), 1));
}

function fitsOf(town: Town, region: string[]) {
  const { admin1, admin2, admin3, admin4, country, country_code } = town;
  const areas = [admin1, admin2, admin3, admin4, country, country_code];
  if (country_code === 'US') areas.push('USA');
  return region.map((typed) => Math.max(...areas.map((area) => fitOf(typed, area))));
}

function rank(towns: Town[], name: string, region: string[]): FoundPlace[] {
  const score = (town: Town) =>
    fitsOf(town, region).reduce((sum, fit) => sum + 8 * fit, 0) +
    4 * Number(region.length > 0 && squash(town.name) === squash(name)) +
    2 * Number(squash(town.name).startsWith(squash(name))) +
    Number(town.feature_code?.startsWith('PPL') ?? false);
  const wasTyped = (district?: string) => Number(region.some((word) => fitOf(word, district) > 1));

  return towns
    .map((town) => ({ ...town, score: score(town) }))
    .sort((a, b) => b.score - a.score)
    .map(({ name, admin1, admin2, admin3, admin4, country, latitude, longitude }) => ({
      name: [name],
      districts: [admin2, admin3, admin4].sort((a, b) => wasTyped(b) - wasTyped(a)),
      region: [admin1, country],
      latitude,
      longitude,
    }));
}

export function openMeteoTowns(upstream: Upstream, origin: string, apikey?: string): PlaceProvider {
  async function townsNamed(name: string, region: string[]) {
    const count = String(region.length > 0 ? CANDIDATES_WITH_REGION : CANDIDATES);
    const url = urlAt(origin, '/v1/search', { name, count, apikey });
    return (await upstream.json(url, replySchema)).results ?? [];
  }

  return {
    finds: 'towns',
    credit: CREDITS.openMeteoTowns,
    // The service finds nothing for "London, UK" or "Dayton Ohio", so regions are matched here.
    async search(text) {
      const [beforeComma = '', ...afterComma] = text.split(',');
      const words = beforeComma.trim().split(' ');

      for (let spare = 0; spare < words.length && spare <= MAX_REGION_WORDS; spare += 1) {
        const name = words.slice(0, words.length - spare).join(' ');
        const guessed = searchWords(words.slice(words.length - spare).join(' '));
        const region = [...guessed, ...searchWords(afterComma.join(' '))];
        const towns = await townsNamed(name, region);
        // Words that name no town's region may be a street's, and then nothing matches.
        if (towns.some((town) => fitsOf(town, guessed).every(Boolean))) {
          return rank(towns, name, region);
        }
      }
      return [];
    },
  };
}
