import { weatherSchema, type WeatherSnapshot } from '@morning-board/contract';
import * as z from 'zod/mini';

import { MINUTE } from '@Constants/durations';
import { useModuleState } from '@Hooks/useModuleState';
import { getFromBackend, nullIfNotFound } from '@Services/Backend/client';
import { usePlace } from '@Services/Saved/places';
import type { ModuleState } from '@Types/moduleState';
import { coarsen, metresBetween, pointText } from '@Utils/geo';

import { devicePoint, locationSource } from './devicePoint';

/** A forecast from this near is worth showing, as stale, until the exact one arrives. */
const SAME_WEATHER_METRES = 50_000;

const payloadSchema = z.nullable(weatherSchema);

/** The payload is null outside the provider's coverage. */
export function useWeather(): ModuleState<WeatherSnapshot | null> {
  const locating = useModuleState(locationSource).status === 'loading';
  const home = usePlace('home');
  const point = devicePoint.use() ?? (home && coarsen(home));

  const state = useModuleState<WeatherSnapshot | null>({
    slot: 'weather',
    inputs: point ? pointText(point) : null,
    load: (signal) =>
      getFromBackend('/weather', weatherSchema, {
        params: { lat: point?.latitude, lon: point?.longitude },
        signal,
      }).catch(nullIfNotFound),
    remote: {
      schema: payloadSchema,
      minInterval: 15 * MINUTE,
      standsIn: (saved) => !!saved && !!point && metresBetween(saved, point) < SAME_WEATHER_METRES,
      staleSince: (saved) => (saved?.stale ? saved.fetchedAt : undefined),
    },
  });
  return !point && locating ? { status: 'loading' } : state;
}

export function useWeatherSummary() {
  const home = usePlace('home');
  if (devicePoint.use()) return 'Current location';
  return home ? 'At Home' : 'Needs setup';
}
