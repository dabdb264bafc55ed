import * as z from 'zod/mini';

import { creditSchema } from './fields';

export const routeSchema = z.object({
  durationSec: z.number().check(z.gte(0)),
  liveTraffic: z.optional(z.boolean()),
  credit: z.optional(creditSchema),
});
export type Route = z.infer<typeof routeSchema>;
