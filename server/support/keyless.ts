// The two providers that stand in for TomTom when there is no key. The demo has a key.
import { findSamplePlaces, freeFlowSeconds } from '../src/demo/roads';
import type { SampleReply } from '../src/demo/wire';

export function sampleValhallaRoute(requestBody: string): SampleReply {
  const { locations } = JSON.parse(requestBody) as { locations: { lat: number; lon: number }[] };
  const time = freeFlowSeconds(locations.flatMap(({ lat, lon }) => [lat, lon]));
  return time
    ? { body: { trip: { summary: { time }, units: 'kilometers' } } }
    : { status: 400, body: { error_code: 442, error: 'No path could be found for input' } };
}

export function sampleTowns({ searchParams }: URL): SampleReply {
  const results = findSamplePlaces(searchParams.get('name') ?? '').map(
    ([, name, latitude, longitude]) => ({ name, latitude, longitude, feature_code: 'PPL' }),
  );
  return { body: { generationtime_ms: 0.5, ...(results.length > 0 && { results }) } };
}
