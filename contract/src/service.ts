import * as z from 'zod/mini';

import { creditSchema } from './fields';

/** On a reply that left out a feed or a symbol which is still loading. */
export const PARTIAL_HEADER = 'x-partial';
/** On a news reply for which at least one feed could not be read. */
export const FAILED_HEADER = 'x-failed';
/** On every reply of a server that runs on the demo's providers. */
export const DEMO_HEADER = 'x-sample-data';

export const pushDeviceSchema = z.object({ id: z.string() });

export const healthSchema = z.object({
  status: z.literal('ok'),
  placeSearch: z.optional(z.enum(['addresses', 'towns', 'none'])),
  placeCredit: z.optional(creditSchema),
});
export type Health = z.infer<typeof healthSchema>;

export const problemSchema = z.object({ message: z.string() });

/** A wall-clock time, HH:mm. */
export const timeOfDaySchema = z.string().check(z.regex(/^([01]\d|2[0-3]):[0-5]\d$/));
