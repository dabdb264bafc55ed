import { TRAVEL_MODES } from '@morning-board/contract';
import * as z from 'zod/mini';

import { storedValue } from '@Services/Storage/storedValue';
import { lenientList } from '@Utils/schemas';

const commuteSampleSchema = z.object({
  id: z.string(),
  direction: z.enum(['toWork', 'toHome']),
  mode: z.enum(TRAVEL_MODES),
  recordedAt: z.iso.datetime(),
  durationSec: z.number(),
  weekday: z.number(),
  hour: z.number(),
  liveTraffic: z.boolean(),
});
export type CommuteSample = z.infer<typeof commuteSampleSchema>;
export type Direction = CommuteSample['direction'];

export const commuteSamples = storedValue({
  key: 'commuteSamples',
  version: 2,
  format1Key: { live: 'commuteSamples.live', demo: 'commuteSamples.sample' },
  schema: lenientList(commuteSampleSchema),
  // The first release knew only drives.
  migrate: (samples) =>
    Array.isArray(samples) ? samples.map((sample: object) => ({ ...sample, mode: 'drive' })) : [],
  initial: [],
});
