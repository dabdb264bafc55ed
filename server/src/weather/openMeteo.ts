import type { WeatherSnapshot } from '@morning-board/contract';
import type { Point } from '@morning-board/contract/requests';
import * as z from 'zod';

import { CREDITS } from '../credits';
import { urlAt, type Upstream } from '../upstream/client';
import { DAY, dayIn, HOUR, SECOND, toIso, zoneNamed, type Zone } from '../util/time';
import { describeSky } from './conditions';

const HOURS_AHEAD = 24;

const value = z.number().nullish();
const series = z.array(z.number().nullable()).default([]);
const times = z.array(z.number().transform((seconds) => seconds * SECOND));

const forecastSchema = z.object({
  timezone: z.string(),
  utc_offset_seconds: z.number(),
  current_units: z.object({ temperature_2m: z.literal('°C').optional() }).optional(),
  current: z.object({ temperature_2m: value, weather_code: value, wind_speed_10m: value }),
  hourly: z.object({
    time: times,
    temperature_2m: series,
    precipitation_probability: z
      .array(z.number().min(0).max(100).nullable().catch(null))
      .default([]),
    weather_code: series,
  }),
  daily: z.object({
    time: times,
    temperature_2m_max: series,
    temperature_2m_min: series,
    sunrise: series,
    sunset: series,
  }),
});
type Forecast = z.output<typeof forecastSchema>;

/** The service says that it has nothing for a place with an error, or with rows of nulls. */
const noDataSchema = z
  .union([
    z.object({ reason: z.string().regex(/no data/i) }),
    z.object({ daily: z.object({ temperature_2m_max: z.array(z.null()).min(1) }) }),
  ])
  .transform(() => null);
const replySchema = z.union([forecastSchema, noDataSchema]);

/** Resolves with null outside coverage. */
export type WeatherProvider = (place: Point) => Promise<WeatherSnapshot | null>;

export function openMeteo(upstream: Upstream, origin: string, apikey?: string): WeatherProvider {
  return async (place) => {
    // Ten variables: one more would count as more than one call.
    const url = urlAt(origin, '/v1/forecast', {
      latitude: String(place.lat),
      longitude: String(place.lon),
      current: 'temperature_2m,weather_code,wind_speed_10m',
      hourly: 'temperature_2m,precipitation_probability,weather_code',
      daily: 'temperature_2m_max,temperature_2m_min,sunrise,sunset',
      timezone: 'auto',
      timeformat: 'unixtime',
      forecast_days: '3',
      apikey,
    });
    const forecast = await upstream.json(url, replySchema);
    if (!forecast) return null;

    const now = Date.now();
    const thisHour = forecast.hourly.time.findIndex((time) => time <= now && now < time + HOUR);
    const currentTemp = forecast.current.temperature_2m ?? forecast.hourly.temperature_2m[thisHour];
    if (typeof currentTemp !== 'number') return null;
    if (thisHour < 0) throw upstream.failure('sent a forecast for another day');

    const zone = zoneNamed(forecast.timezone, forecast.utc_offset_seconds / 60);
    return {
      latitude: place.lat,
      longitude: place.lon,
      fetchedAt: toIso(now),
      currentTemp,
      windKph: forecast.current.wind_speed_10m ?? null,
      ...readDay(forecast, zone, dayIn(zone, now)),
      ...readHours(forecast, zone, thisHour, dayIn(zone, now)),
      credit: CREDITS.openMeteo,
    };
  };
}

function readHours({ current, hourly }: Forecast, zone: Zone, thisHour: number, today: number) {
  // An hour's chance and code describe the hour before it, so each hour reads the next row's.
  const hours = hourly.time.slice(thisHour, thisHour + HOURS_AHEAD).map((time, ahead) => ({
    time,
    temp: hourly.temperature_2m[thisHour + ahead] ?? null,
    chance: hourly.precipitation_probability[thisHour + ahead + 1] ?? null,
    code: hourly.weather_code[thisHour + ahead + 1],
    offset: zone(time),
  }));
  const restOfDay = hours.filter(({ time, offset }) => dayIn(() => offset, time) === today);
  const chances = restOfDay.flatMap(({ chance }) => chance ?? []);
  return {
    precipChancePct: chances.length ? Math.max(...chances) : null,
    ...describeSky(
      current.weather_code,
      restOfDay.map(({ code }) => code),
    ),
    hourly: hours.map(({ time, temp, chance, offset }) => ({
      time: toIso(time),
      temp,
      precipChancePct: chance,
      utcOffsetMin: offset,
    })),
  };
}

function readDay({ daily, utc_offset_seconds }: Forecast, zone: Zone, today: number) {
  // Daily rows are cut with one offset throughout, whatever the clocks do meanwhile.
  const row = daily.time.findIndex((time) => dayIn(() => utc_offset_seconds / 60, time) === today);
  const temperatures = {
    high: daily.temperature_2m_max[row] ?? null,
    low: daily.temperature_2m_min[row] ?? null,
  };
  const [sunrise, sunset] = [daily.sunrise, daily.sunset].map((at) => (at[row] ?? 0) * SECOND);
  const noSun = { ...temperatures, sunrise: null, sunset: null };
  if (!sunrise || !sunset) return noSun;
  if (sunrise === sunset) return { ...noSun, polar: 'night' as const };
  if (sunset - sunrise >= DAY) return { ...noSun, polar: 'day' as const };
  return {
    ...temperatures,
    sunrise: toIso(sunrise),
    sunset: toIso(sunset),
    sunriseUtcOffsetMin: zone(sunrise),
  };
}
