import { latitudeSchema, longitudeSchema } from '@morning-board/contract';
import * as z from 'zod/mini';

import { MINUTE } from '@Constants/durations';
import { currentPoint, lastKnownFix, locationPermission } from '@Services/Device/location';
import type { ModuleSource } from '@Services/Engine/moduleSource';
import { savedValue } from '@Services/Storage/savedValue';
import { coarsen, type Point } from '@Utils/geo';

const RECENT_FIX = 15 * MINUTE;

const pointSchema = z.object({ latitude: latitudeSchema, longitude: longitudeSchema });

/** Roughly where the device last was. Saved, so that the first frame knows which forecast to show. */
export const devicePoint = savedValue(
  'devicePoint',
  (stored) => pointSchema.safeParse(stored).data,
);

async function locate(signal: AbortSignal): Promise<null> {
  const report = (point: Point | undefined) => {
    if (!signal.aborted) devicePoint.set(point && coarsen(point));
    return null;
  };
  if (!(await locationPermission.check()).granted) return report(undefined);

  const known = await lastKnownFix().catch(() => null);
  if (known) report(known.point);
  if (signal.aborted || (known && Date.now() - known.takenAt < RECENT_FIX)) return null;
  return report(await currentPoint('town').catch(() => known?.point));
}

export const locationSource: ModuleSource<null> = { slot: 'location', inputs: '', load: locate };
