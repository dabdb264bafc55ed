import { weatherSchema, type WeatherSnapshot } from '@morning-board/contract';
import * as z from 'zod/mini';

import { MINUTE } from '@Constants/durations';
import { useModuleState } from '@Hooks/useModuleState';
import { getFromBackend } from '@Services/Backend/client';
import { nullIfNotFound } from '@Services/Backend/failure';
import { storedCache } from '@Services/Engine/cache';
import { useSourceStates } from '@Services/Engine/engine';
import { getPlace, usePlace } from '@Services/Saved/places';
import type { ModuleSource } from '@Types/moduleSource';
import type { ModuleState } from '@Types/moduleState';
import { coarsen, metresBetween, pointText } from '@Utils/geo';

import { locationSource, savedLocation } from './location';

const INTERVAL = 15 * MINUTE;
/** A forecast from this near is worth showing, as stale, until the exact one arrives. */
const SAME_WEATHER_METRES = 50_000;

const cache = storedCache({ name: 'weather', version: 1, schema: z.nullable(weatherSchema) });

/** The payload is null outside the provider's coverage. */
export const forecastSource: ModuleSource<WeatherSnapshot | null> = {
  name: 'weather',
  interval: () => INTERVAL,
  remote: {
    provider: 'The weather service',
    minInterval: INTERVAL,
    creditOf: (saved) => saved?.credit,
    staleSince: (saved) => (saved?.stale ? saved.fetchedAt : undefined),
  },
  request() {
    const device = savedLocation.get()?.payload;
    const place = device ?? getPlace('home');
    if (!place) return null;
    const point = coarsen(place);
    const inputs = pointText(point);
    return {
      inputs,
      cache,
      // Asking again for Home gives nothing away, so that need not wait for the device.
      dependsOn: (previous) => (device || previous?.inputs !== inputs ? locationSource : undefined),
      standIn: (saved) =>
        saved && metresBetween(saved, point) < SAME_WEATHER_METRES ? saved : undefined,
      async load({ signal }) {
        const params = { lat: point.latitude, lon: point.longitude };
        const forecast = getFromBackend('/weather', weatherSchema, { params, signal });
        return { payload: await forecast.catch(nullIfNotFound) };
      },
    };
  },
};

export function useWeather(): ModuleState<WeatherSnapshot | null> {
  const state = useModuleState(forecastSource);
  // A card that has a place is not drawn again for news of the device's location.
  const locating = useSourceStates((states) => {
    const location = states[locationSource.name] ?? { status: 'loading' };
    const pending = 'payload' in location ? location.awaitsRest : location.status === 'loading';
    return state.status === 'needsSetup' && pending === true;
  });
  return locating ? { status: 'loading' } : state;
}

export function useWeatherSummary() {
  const home = usePlace('home');
  if (savedLocation.use()?.payload) return 'Current location';
  return home ? 'At Home' : 'Needs setup';
}
