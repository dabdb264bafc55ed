import { weatherSchema, type WeatherSnapshot } from '@morning-board/contract';
import * as z from 'zod/mini';

import { MINUTE } from '@Constants/durations';
import { useModuleState } from '@Hooks/useModuleState';
import { getFromBackend, nullIfNotFound } from '@Services/Backend/client';
import { usePlace } from '@Services/Saved/places';
import type { ModuleState } from '@Types/moduleState';
import { coarsen, metresBetween, type Point, pointText } from '@Utils/geo';

import { devicePoint, devicePointChecked, locationSource } from './devicePoint';

/** A forecast from this near is worth showing, as stale, until the exact one arrives. */
const SAME_WEATHER_METRES = 50_000;

const payloadSchema = z.nullable(weatherSchema);

/** The payload is null outside the provider's coverage. */
export function useWeather(): ModuleState<WeatherSnapshot | null> {
  const locating = useModuleState(locationSource).status === 'loading';
  const home = usePlace('home');
  const pointFor = (device: Point | undefined) => device ?? (home && coarsen(home));
  const point = pointFor(devicePoint.use());
  const inputs = point ? pointText(point) : null;

  const state = useModuleState<WeatherSnapshot | null>({
    slot: 'weather',
    inputs,
    async load(signal, previous) {
      // Asking again for Home gives nothing away, so that need not wait for the device.
      if (devicePoint.get() || previous?.inputs !== inputs) await devicePointChecked();
      const checked = pointFor(devicePoint.get());
      // The new point gets a load of its own, and the old one must not leave the phone.
      if (!point || !checked || pointText(checked) !== inputs) throw new Error('Moved');
      const params = { lat: point.latitude, lon: point.longitude };
      return getFromBackend('/weather', weatherSchema, { params, signal }).catch(nullIfNotFound);
    },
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
