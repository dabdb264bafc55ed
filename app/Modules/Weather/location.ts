import { latitudeSchema, longitudeSchema } from '@morning-board/contract';
import * as z from 'zod/mini';

import { CALL_TIMEOUT, MINUTE, SECOND } from '@Constants/durations';
import { currentPoint, lastKnownFix, locationPermission } from '@Services/Device/location';
import { loadedSchema } from '@Services/Engine/cache';
import { storedValue } from '@Services/Storage/storedValue';
import type { LoadContext, ModuleSource } from '@Types/moduleSource';
import { withDeadline } from '@Utils/deadline';
import { coarsen, type Point } from '@Utils/geo';

const RECENT_FIX = 15 * MINUTE;
/** Short of the load's own limit, since having no fix is an answer and not a failure. */
const FIX_TIMEOUT = CALL_TIMEOUT - SECOND;

/** Roughly where the device last was, so that the first frame knows which forecast to show. */
export const savedLocation = storedValue({
  key: 'devicePoint',
  version: 2,
  format1Key: 'devicePoint',
  schema: loadedSchema(
    z.nullable(z.object({ latitude: latitudeSchema, longitude: longitudeSchema })),
  ),
  migrate: (payload) => ({ inputs: '', payload, fetchedAt: 0 }),
  replaceable: true,
});

/** Answers with what the device knows at once, and leaves a new fix to the follow-up. */
async function locate({ previous, followUp }: LoadContext<Point | null>) {
  if (!(await locationPermission.check()).granted) return { payload: null };
  const saved = previous?.payload ?? null;
  if (followUp) {
    const fix = withDeadline(currentPoint('town'), FIX_TIMEOUT);
    return { payload: await fix.then(coarsen, () => saved) };
  }
  const known = await lastKnownFix().catch(() => null);
  if (!known) return { payload: saved, partial: true };
  return { payload: coarsen(known.point), partial: Date.now() - known.takenAt >= RECENT_FIX };
}

/** The payload is null without access or a fix. */
export const locationSource: ModuleSource<Point | null> = {
  name: 'location',
  interval: () => RECENT_FIX,
  request: () => ({ inputs: '', cache: savedLocation, load: locate }),
};
