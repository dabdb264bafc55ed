import * as z from 'zod/mini';

import { type DataSource, getDataSource } from '@Services/Backend/dataSource';
import { savedValue, validItems } from '@Services/Storage/savedValue';

const commuteSampleSchema = z.object({
  id: z.string(),
  direction: z.enum(['toWork', 'toHome']),
  recordedAt: z.iso.datetime(),
  durationSec: z.number(),
  weekday: z.number(),
  hour: z.number(),
  liveTraffic: z.boolean(),
});
export type CommuteSample = z.infer<typeof commuteSampleSchema>;
export type Direction = CommuteSample['direction'];

const samplesOf = (source: DataSource) =>
  savedValue(`commuteSamples.${source}`, (stored) => validItems(commuteSampleSchema, stored));

// Invented drive times must never shape the real usual time.
const bySource = { live: samplesOf('live'), sample: samplesOf('sample') };

export const commuteSamples = () => bySource[getDataSource()];

export const clearCommuteSamples = () =>
  Object.values(bySource).forEach((samples) => samples.set([]));
