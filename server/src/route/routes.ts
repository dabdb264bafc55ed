import { routeSchema } from '@morning-board/contract';
import { routeQuery } from '@morning-board/contract/requests';

import { problems, type Api } from '../http/api';
import { configured, Problem } from '../util/problem';
import { SECOND, toIso } from '../util/time';
import type { RouteProvider } from './provider';

export function driveRoutes(api: Api, provider: RouteProvider | undefined) {
  const schema = {
    summary: 'The travel time between two points; 404 when there is no route',
    querystring: routeQuery,
    response: { 200: routeSchema, ...problems },
  };
  // Never cached: the two points say where somebody lives and works.
  api.get('/route', { schema }, async ({ query }) => {
    const route = await configured(provider, 'VALHALLA_URL or TOMTOM_KEY')(query);
    if (!route) throw new Problem(404, 'No route found.');
    if (route.liveTraffic || query.arriveBy === undefined) return route;
    // Without traffic, a trip takes as long at any hour.
    return { ...route, departAt: toIso(query.arriveBy - route.durationSec * SECOND) };
  });
}
