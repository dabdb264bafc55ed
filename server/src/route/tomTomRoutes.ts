import type { Point } from '@morning-board/contract/requests';
import * as z from 'zod';

import { CREDITS } from '../credits';
import { urlAt, type Upstream } from '../upstream/client';
import { toIso } from '../util/time';
import type { RouteProvider } from './provider';

const VEHICLES = { drive: 'car', bike: 'bicycle', walk: 'pedestrian' };

const seconds = z.number().min(0).transform(Math.round);
const route = z.object({
  summary: z.object({
    travelTimeInSeconds: seconds,
    historicTrafficTravelTimeInSeconds: seconds.optional().catch(undefined),
    departureTime: z.iso.datetime({ offset: true }).optional().catch(undefined),
  }),
});
const replySchema = z.union([
  z.object({ routes: z.tuple([route], route) }),
  z.object({
    detailedError: z.object({ code: z.enum(['NO_ROUTE_FOUND', 'MAP_MATCHING_FAILURE']) }),
  }),
]);

/** Fixed decimals, because a number near zero would otherwise print with an exponent. */
const inPath = ({ lat, lon }: Point) => `${Number(lat.toFixed(6))},${Number(lon.toFixed(6))}`;

export function tomTomRoutes(upstream: Upstream, origin: string, key: string): RouteProvider {
  return async ({ from, to, mode, arriveBy }) => {
    const liveTraffic = mode === 'drive';

    async function summaryOf(query: Record<string, string | undefined>) {
      const url = urlAt(origin, `/routing/1/calculateRoute/${inPath(from)}:${inPath(to)}/json`, {
        key,
        travelMode: VEHICLES[mode],
        traffic: String(liveTraffic),
        routeRepresentation: 'summaryOnly',
        ...query,
      });
      const reply = await upstream.json(url, replySchema);
      return 'routes' in reply ? reply.routes[0].summary : undefined;
    }

    // The service refuses an arrival in the past, and a failed prediction costs only itself.
    const wantsPrediction = liveTraffic && arriveBy !== undefined && arriveBy > Date.now();
    const [present, predicted] = await Promise.all([
      summaryOf({ computeTravelTimeFor: liveTraffic ? 'all' : undefined }),
      wantsPrediction
        ? summaryOf({ arriveAt: toIso(arriveBy).replace(/\.\d+/, '') }).catch(() => undefined)
        : undefined,
    ]);
    if (!present) return null;
    return {
      durationSec: present.travelTimeInSeconds,
      liveTraffic,
      typicalSec: liveTraffic ? present.historicTrafficTravelTimeInSeconds : undefined,
      departAt: predicted?.departureTime && toIso(Date.parse(predicted.departureTime)),
      credit: CREDITS.tomTom,
    };
  };
}
