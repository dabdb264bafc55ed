import * as z from 'zod';

import { CREDITS } from '../credits';
import { urlAt, type Upstream } from '../upstream/client';
import type { RouteProvider } from './provider';

const COSTINGS = { drive: 'auto', bike: 'bicycle', walk: 'pedestrian' };
/** Too far, unconnected regions, no road nearby, no path. */
const NO_ROUTE_CODES = [154, 170, 171, 442];
/** By default a point snaps to a road up to 35 km away, which would time another trip. */
const MAX_METRES_TO_ROAD = 3000;

const replySchema = z.union([
  z.object({ trip: z.object({ summary: z.object({ time: z.number().min(0) }) }) }),
  z.object({ error_code: z.literal(NO_ROUTE_CODES) }),
]);

export function valhalla(upstream: Upstream, origin: string): RouteProvider {
  return async ({ from, to, mode }) => {
    const reply = await upstream.json(urlAt(origin, '/route', {}), replySchema, {
      headers: { 'content-type': 'application/json', 'x-client-id': 'morning-board' },
      body: {
        locations: [from, to].map((point) => ({ ...point, search_cutoff: MAX_METRES_TO_ROAD })),
        costing: COSTINGS[mode],
        directions_type: 'none',
      },
    });
    if (!('trip' in reply)) return null;
    const durationSec = Math.round(reply.trip.summary.time);
    return { durationSec, liveTraffic: false, credit: CREDITS.openStreetMap };
  };
}
