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

function report(point: Point | undefined, signal: AbortSignal) {
  if (!signal.aborted) devicePoint.set(point && coarsen(point));
}

/** Reports what the device can tell at once, and whether a new fix is worth waiting for. */
async function readLastKnown(signal: AbortSignal) {
  if (!(await locationPermission.check()).granted) {
    report(undefined, signal);
    return { wantsFix: false };
  }
  const known = await lastKnownFix().catch(() => null);
  if (known) report(known.point, signal);
  return { point: known?.point, wantsFix: !known || Date.now() - known.takenAt >= RECENT_FIX };
}

let latestReading: Promise<unknown> = Promise.resolve();

/** Settles once the saved point has been checked against the permission and the last known fix. */
export const devicePointChecked = () => latestReading.catch(() => undefined);

async function locate(signal: AbortSignal): Promise<null> {
  const reading = readLastKnown(signal);
  latestReading = reading;
  const { point, wantsFix } = await reading;
  if (wantsFix && !signal.aborted) report(await currentPoint('town').catch(() => point), signal);
  return null;
}

export const locationSource: ModuleSource<null> = { slot: 'location', inputs: '', load: locate };
