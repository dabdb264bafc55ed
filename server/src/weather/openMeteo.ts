import {
  chanceInHour,
  dateOfHour,
  type ForecastHour,
  hoursToJudge,
  type WeatherSnapshot,
} from '@morning-board/contract';
import type { Point } from '@morning-board/contract/requests';
import * as z from 'zod';

import { CREDITS } from '../credits';
import { urlAt, type Upstream } from '../upstream/client';
import { HOUR, SECOND, toIso, zoneNamed, type Zone } from '../util/time';
import { conditionOf, skyOfHour } from './conditions';
import { describeDays } from './days';

/** A forecast loaded one morning still has 12 hours to give on the next. */
const HOURS_AHEAD = 36;

/** Ten variables: one more would count as more than one call. Highs and lows come from the hours. */
const VARIABLES = {
  current: 'temperature_2m,weather_code,wind_speed_10m',
  hourly:
    'temperature_2m,apparent_temperature,precipitation_probability,weather_code,wind_speed_10m',
  daily: 'sunrise,sunset',
};

const value = z.number().nullish();
const seriesOf = (item: z.ZodType<number | null>) => z.array(item).default([]);
const series = seriesOf(z.number().nullable());
const unixTime = z.number().transform((seconds) => seconds * SECOND);

const forecastSchema = z.object({
  timezone: z.string(),
  utc_offset_seconds: z.number(),
  current_units: z.object({ temperature_2m: z.literal('°C').optional() }).optional(),
  current: z.object({ temperature_2m: value, weather_code: value, wind_speed_10m: value }),
  hourly: z.object({
    time: z.array(unixTime),
    temperature_2m: series,
    apparent_temperature: series,
    precipitation_probability: seriesOf(z.number().min(0).max(100).nullable().catch(null)),
    weather_code: series,
    wind_speed_10m: series,
  }),
  daily: z.object({
    sunrise: seriesOf(unixTime.nullable()),
    sunset: seriesOf(unixTime.nullable()),
  }),
});
type Forecast = z.output<typeof forecastSchema>;

/** The service says that it has nothing for a place with an error, or with rows of nulls. */
const noDataSchema = z
  .union([
    z.object({ reason: z.string().regex(/no data/i) }),
    z.object({
      daily: z.object({ time: z.unknown().optional() }).catchall(z.array(z.null()).min(1)),
    }),
  ])
  .transform(() => null);
const replySchema = z.union([forecastSchema, noDataSchema]);

/** Resolves with null outside coverage. */
export type WeatherProvider = (place: Point) => Promise<WeatherSnapshot | null>;

export function openMeteo(upstream: Upstream, origin: string, apikey?: string): WeatherProvider {
  return async (place) => {
    const url = urlAt(origin, '/v1/forecast', {
      latitude: String(place.lat),
      longitude: String(place.lon),
      ...VARIABLES,
      timezone: 'auto',
      timeformat: 'unixtime',
      // Near the date line, today's sunrise can be in yesterday's row.
      past_days: '1',
      forecast_days: '3',
      apikey,
    });
    const forecast = await upstream.json(url, replySchema);
    if (!forecast) return null;

    const { current, hourly, daily } = forecast;
    const now = Date.now();
    const thisHour = hourly.time.findIndex((time) => time <= now && now < time + HOUR);
    const currentTemp = current.temperature_2m ?? hourly.temperature_2m[thisHour];
    if (typeof currentTemp !== 'number') return null;

    const rowOffsetMin = forecast.utc_offset_seconds / 60;
    const zone = zoneNamed(forecast.timezone, rowOffsetMin);
    const allHours = readHours(forecast, zone, thisHour);
    const running = allHours[thisHour];
    if (!running) throw upstream.failure('sent a forecast for another day');

    const hours = allHours.slice(thisHour, thisHour + HOURS_AHEAD);
    const dates = [...new Set(hours.map(dateOfHour))];
    const days = describeDays(dates, allHours, { ...daily, rowOffsetMin, zone });
    const chances = hoursToJudge(hours).flatMap((hour) => chanceInHour(hour) ?? []);
    const condition = conditionOf(current.weather_code);
    return {
      latitude: place.lat,
      longitude: place.lon,
      fetchedAt: toIso(now),
      currentTemp,
      feelsLike: feltAt(currentTemp, running),
      ...days[0]?.day,
      precipChancePct: chances.length ? Math.max(...chances) : null,
      windKph: current.wind_speed_10m ?? running.windKph,
      shortForecast: condition?.text ?? 'No forecast',
      sky: condition?.sky,
      hourly: hours,
      daily: days.map(({ date, day }) => ({ date, ...day })),
      credit: CREDITS.openMeteo,
    };
  };
}

function readHours({ current, hourly }: Forecast, zone: Zone, thisHour: number): ForecastHour[] {
  const isFalling = conditionOf(current.weather_code)?.falls !== undefined;
  return hourly.time.map((time, row) => {
    const temp = hourly.temperature_2m[row] ?? null;
    // What is falling now is certain. Other chances and codes describe the hour before their row.
    const [chance = null, code] =
      row === thisHour && isFalling
        ? [100, current.weather_code]
        : [hourly.precipitation_probability[row + 1], hourly.weather_code[row + 1]];
    return {
      time: toIso(time),
      temp,
      precipChancePct: chance,
      ...skyOfHour(code, chance, temp),
      feelsLike: hourly.apparent_temperature[row] ?? null,
      windKph: hourly.wind_speed_10m[row] ?? null,
      utcOffsetMin: zone(time),
    };
  });
}

/** Wind and damp take off as much now as they do in the running hour. */
function feltAt(currentTemp: number, { temp, feelsLike }: ForecastHour) {
  if (typeof temp !== 'number' || typeof feelsLike !== 'number') return null;
  return Math.round((currentTemp + feelsLike - temp) * 10) / 10;
}
