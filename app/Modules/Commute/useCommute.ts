import { routeSchema } from '@morning-board/contract';
import * as z from 'zod/mini';

import { MINUTE } from '@Constants/durations';
import { useModuleState } from '@Hooks/useModuleState';
import { useNow } from '@Hooks/useNow';
import { getFromBackend, nullIfNotFound } from '@Services/Backend/client';
import { commuteSamples } from '@Services/Saved/commuteSamples';
import { usePlace } from '@Services/Saved/places';
import { savedValue } from '@Services/Storage/savedValue';
import { pointText } from '@Utils/geo';

import { directionAt, halfDayOf, isCurrent, sampleOf, usualSeconds } from './rules';

const tripSchema = z.extend(routeSchema, { usualSec: z.nullable(z.number()) });
export type Trip = z.infer<typeof tripSchema>;

const payloadSchema = z.nullable(tripSchema);

const swappedIn = savedValue('commuteSwap', (stored) => z.string().safeParse(stored).data);

export function swapDirection() {
  const halfDay = halfDayOf(Date.now());
  swappedIn.set(swappedIn.get() === halfDay ? undefined : halfDay);
}

/** The payload is null when there is no route. */
export function useCommute() {
  const direction = directionAt(useNow(), swappedIn.use());
  const home = usePlace('home');
  const destination = usePlace('destination');
  const [from, to] = (direction === 'toWork' ? [home, destination] : [destination, home]).map(
    (place) => place && pointText(place),
  );

  const state = useModuleState<Trip | null>({
    slot: `commute.${direction}`,
    inputs: from && to ? `${from} ${to}` : null,
    async load(signal) {
      const route = await getFromBackend('/route', routeSchema, {
        params: { from, to },
        signal,
      }).catch(nullIfNotFound);
      if (!route) return null;
      // Worked out before this trip joins the samples, so that it is not compared with itself.
      const usual = usualSeconds(commuteSamples().get(), direction, Date.now());
      return { ...route, usualSec: route.liveTraffic === false ? null : usual };
    },
    onLoaded(trip) {
      if (!trip) return;
      const now = Date.now();
      const kept = commuteSamples()
        .get()
        .filter((sample) => isCurrent(sample, now));
      commuteSamples().set([
        ...kept,
        sampleOf(direction, trip.durationSec, trip.liveTraffic ?? true, now),
      ]);
    },
    remote: { schema: payloadSchema, minInterval: 3 * MINUTE },
  });

  const heading = `to ${direction === 'toHome' ? 'home' : destination?.label.toLowerCase()}`;
  return { state, heading };
}
