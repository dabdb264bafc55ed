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

const skySchema = z.enum(['clear', 'partlyCloudy', 'cloudy', 'fog', 'rain', 'snow', 'thunder']);
export type Sky = z.infer<typeof skySchema>;

/** A value that the provider does not have is null, never zero. */
export const weatherSchema = z.object({
  latitude: latitudeSchema,
  longitude: longitudeSchema,
  fetchedAt: instant,
  currentTemp: z.number(),
  high: z.nullish(z.number()),
  low: z.nullish(z.number()),
  precipChancePct: chancePct,
  windKph: z.nullish(z.number()),
  shortForecast: z.string(),
  sunrise: z.nullish(instant),
  sunset: z.nullish(instant),
  hourly: z.array(
    z.object({
      time: instant,
      temp: z.nullish(z.number()),
      precipChancePct: chancePct,
      utcOffsetMin,
    }),
  ),
  sky: z.optional(skySchema),
  polar: z.optional(z.enum(['day', 'night'])),
  sunriseUtcOffsetMin: utcOffsetMin,
  credit: z.optional(creditSchema),
  stale: freshness.stale,
});
export type WeatherSnapshot = z.infer<typeof weatherSchema>;
