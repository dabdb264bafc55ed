import type { Point } from '@morning-board/contract/requests';
import * as z from 'zod';

import { CREDITS } from '../credits';
import { urlAt, type Upstream } from '../upstream/client';
import type { RouteProvider } from './provider';

const route = z.object({ summary: z.object({ travelTimeInSeconds: z.number().min(0) }) });
const replySchema = z.union([
  z.object({ routes: z.tuple([route], route) }),
  z.object({
    detailedError: z.object({ code: z.enum(['NO_ROUTE_FOUND', 'MAP_MATCHING_FAILURE']) }),
  }),
]);

/** Fixed decimals, because a number near zero would otherwise print with an exponent. */
const inPath = ({ lat, lon }: Point) => `${Number(lat.toFixed(6))},${Number(lon.toFixed(6))}`;

export function tomTomRoutes(upstream: Upstream, origin: string, key: string): RouteProvider {
  return async (from, to) => {
    const url = urlAt(origin, `/routing/1/calculateRoute/${inPath(from)}:${inPath(to)}/json`, {
      key,
      traffic: 'true',
      routeRepresentation: 'summaryOnly',
    });
    const reply = await upstream.json(url, replySchema);
    if (!('routes' in reply)) return null;
    const durationSec = Math.round(reply.routes[0].summary.travelTimeInSeconds);
    return { durationSec, liveTraffic: true, credit: CREDITS.tomTom };
  };
}
