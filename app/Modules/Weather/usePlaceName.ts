import { useEffect } from 'react';
import * as z from 'zod/mini';

import { useChunk } from '@Hooks/useChunk';
import { storedValue } from '@Services/Storage/storedValue';
import { coarsen, type Point, pointText } from '@Utils/geo';

/** Saved, so that the large town table is read once for a place, and never for a first frame. */
const namedPlace = storedValue({
  key: 'weatherPlace',
  version: 1,
  schema: z.optional(z.object({ point: z.string(), town: z.optional(z.string()) })),
  replaceable: true,
});

/** The town at a forecast's point. It is looked up on the device. */
export function usePlaceName(place: Point | undefined) {
  const point = place && pointText(coarsen(place));
  const saved = namedPlace.use();
  const wanted = !!point && saved?.point !== point;
  const townNear = useChunk('towns', wanted).code?.townNear;
  // Not again when the saved name changes: two tabs could take turns to replace it.
  useEffect(() => {
    if (place && point && townNear && namedPlace.get()?.point !== point) {
      namedPlace.set({ point, town: townNear(place)?.name });
    }
  }, [place, point, townNear]);
  return saved?.point === point ? saved?.town : undefined;
}
