import * as z from 'zod/mini';

import {
  chancePct,
  creditSchema,
  freshness,
  instant,
  latitudeSchema,
  longitudeSchema,
  utcOffsetMin,
} from './fields';

/** The chances of precipitation, in percent, from which the board speaks of it. */
export const POSSIBLE_PCT = 30;
export const LIKELY_PCT = 50;

const skySchema = z.enum(['clear', 'partlyCloudy', 'cloudy', 'fog', 'rain', 'snow', 'thunder']);
export type Sky = z.infer<typeof skySchema>;

const precipKindSchema = z.enum(['rain', 'snow', 'freezingRain', 'storm']);
export type PrecipKind = z.infer<typeof precipKindSchema>;

const measure = z.nullish(z.number());

const hourSchema = z.object({
  time: instant,
  temp: measure,
  precipChancePct: chancePct,
  /** What would fall. Absent while the chance is too low to speak of. */
  precipKind: z.optional(precipKindSchema),
  feelsLike: measure,
  windKph: measure,
  sky: z.optional(skySchema),
  utcOffsetMin,
});
export type ForecastHour = z.infer<typeof hourSchema>;

const daySchema = z.object({
  high: measure,
  low: measure,
  sunrise: z.nullish(instant),
  sunset: z.nullish(instant),
  polar: z.optional(z.enum(['day', 'night'])),
  sunriseUtcOffsetMin: utcOffsetMin,
});
export type ForecastDay = z.infer<typeof daySchema>;

/** A value that the provider does not have is null, never zero. */
export const weatherSchema = z.object({
  latitude: latitudeSchema,
  longitude: longitudeSchema,
  fetchedAt: instant,
  currentTemp: z.number(),
  feelsLike: measure,
  ...daySchema.shape,
  precipChancePct: chancePct,
  windKph: measure,
  shortForecast: z.string(),
  sky: z.optional(skySchema),
  hourly: z.array(hourSchema),
  /** The days that `hourly` reaches, so that a saved forecast still serves after midnight. */
  daily: z.optional(z.array(z.extend(daySchema, { date: z.iso.date() }))),
  credit: z.optional(creditSchema),
  stale: freshness.stale,
});
export type WeatherSnapshot = z.infer<typeof weatherSchema>;

const MIN_HOURS_JUDGED = 12;

/** The place's own date in an hour of its forecast. */
export function dateOfHour({ time, utcOffsetMin }: ForecastHour) {
  const start = new Date(time);
  const minutesEast = utcOffsetMin ?? -start.getTimezoneOffset();
  return new Date(+start + minutesEast * 60_000).toISOString().slice(0, 10);
}

/** Of the hours from now on, the rest of the place's day or the next 12, whichever is longer. */
export function hoursToJudge(hours: ForecastHour[]) {
  const today = hours[0] && dateOfHour(hours[0]);
  return hours.filter((hour, ahead) => ahead < MIN_HOURS_JUDGED || dateOfHour(hour) === today);
}

/** Some models give no chances, and then an hour that they call wet counts as certain. */
export const chanceInHour = ({ precipChancePct, precipKind }: Partial<ForecastHour>) =>
  precipChancePct ?? (precipKind ? 100 : null);
