import { weatherSchema, type WeatherSnapshot } from '@morning-board/contract';
import { weatherQuery, type Point } from '@morning-board/contract/requests';
import * as z from 'zod';

import type { Resource } from '../cache/cache';
import { freshnessOf, valueOf } from '../cache/reading';
import { problems, type Api, type Shared } from '../http/api';
import { configured, Problem } from '../util/problem';
import { HOUR, MINUTE } from '../util/time';
import type { WeatherProvider } from './openMeteo';

const FRESH_MS = 10 * MINUTE;

const cachedSchema = z.nullable(weatherSchema);

const toKilometre = (degrees: number) => Math.round(degrees * 100) / 100;

const weatherAt = (place: Point, provider: WeatherProvider): Resource<WeatherSnapshot | null> => ({
  key: `weather:${place.lat},${place.lon}`,
  schema: cachedSchema,
  keepMs: 6 * HOUR,
  async load() {
    const snapshot = await provider(place);
    // A snapshot starts at the current hour and speaks of today, so it ends with that hour.
    const nextHour = snapshot?.hourly[1];
    const hourLeftMs = nextHour ? Date.parse(nextHour.time) - Date.now() : Infinity;
    return { value: snapshot, freshMs: Math.min(FRESH_MS, hourLeftMs) };
  },
});

export function weatherRoutes(
  api: Api,
  provider: WeatherProvider | undefined,
  { cache, bodies }: Shared,
) {
  const schema = {
    summary: 'The weather at a point; 404 outside coverage',
    querystring: weatherQuery,
    response: { 200: weatherSchema, ...problems },
  };
  api.get('/weather', { schema }, async ({ query }, reply) => {
    const place = { lat: toKilometre(query.lat), lon: toKilometre(query.lon) };
    const resource = weatherAt(place, configured(provider, 'OPEN_METEO_URL'));
    const reading = await cache.read(resource);
    const snapshot = valueOf(reading);
    if (!snapshot) throw new Problem(404, 'Weather not available for this area.');
    bodies.send(reply, resource.key, [reading], () => ({ ...snapshot, ...freshnessOf(reading) }));
  });
}
