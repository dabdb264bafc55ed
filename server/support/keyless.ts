// The two providers that stand in for TomTom when there is no key. The demo has a key.
import type { Point } from '@morning-board/contract/requests';

import { findDemoPlaces, freeFlowSeconds } from '../src/demo/roads';
import type { DemoReply } from '../src/demo/wire';

export function demoValhallaRoute(requestBody: string): DemoReply {
  const { locations, costing } = JSON.parse(requestBody) as { locations: Point[]; costing: string };
  const time = freeFlowSeconds(
    locations.flatMap(({ lat, lon }) => [lat, lon]),
    costing,
  );
  return time
    ? { body: { trip: { summary: { time }, units: 'kilometers' } } }
    : { status: 400, body: { error_code: 442, error: 'No path could be found for input' } };
}

export function demoTowns({ searchParams }: URL): DemoReply {
  const results = findDemoPlaces(searchParams.get('name') ?? '').map(
    ([, name, latitude, longitude]) => ({ name, latitude, longitude, feature_code: 'PPL' }),
  );
  return { body: { generationtime_ms: 0.5, ...(results.length > 0 && { results }) } };
}
