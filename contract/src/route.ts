import * as z from 'zod/mini';

import { creditSchema, instant } from './fields';

export const TRAVEL_MODES = ['drive', 'bike', 'walk'] as const;
export type TravelMode = (typeof TRAVEL_MODES)[number];

const seconds = z.number().check(z.gte(0));

export const routeSchema = z.object({
  /** For a trip that starts now, whatever `arriveBy` was asked for. */
  durationSec: seconds,
  liveTraffic: z.optional(z.boolean()),
  /** What the provider's history gives for this time of the week. */
  typicalSec: z.optional(seconds),
  /** When to set off to arrive at `arriveBy`, in the traffic expected then. */
  departAt: z.optional(instant),
  credit: z.optional(creditSchema),
});
export type Route = z.infer<typeof routeSchema>;
