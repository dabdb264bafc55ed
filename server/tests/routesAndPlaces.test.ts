import assert from 'node:assert/strict';
import { test } from 'node:test';

import { fakeClock, pick, startBoard } from './harness';

const TRIP = '/route?from=51.44,-0.94&to=51.46, -1.01';
const addresses = ({ body }) => body.map(({ addressText }) => addressText);

test("with a key, the drive is TomTom's, with traffic, and is never cached", async (t) => {
  const { providers, get } = await startBoard(t);
  const summary = { travelTimeInSeconds: 1680, trafficDelayInSeconds: 480 };
  providers.set('route', { body: { routes: [{ summary }] } });
  const { body } = await get(TRIP);
  assert.deepEqual(
    [body.durationSec, body.liveTraffic, body.credit.text],
    [1680, true, '© TomTom'],
  );
  const { pathname, searchParams } = providers.lastCall('route').url;
  assert.equal(pathname, '/routing/1/calculateRoute/51.44,-0.94:51.46,-1.01/json');
  assert.equal(searchParams.get('traffic'), 'true');
  await get(TRIP);
  assert.equal(providers.calls(), 2);
});

test("without a key, the drive is Valhalla's, and says that it has no traffic", async (t) => {
  const { providers, get } = await startBoard(t, { keyless: true });
  providers.set('route', { body: { trip: { summary: { time: 604.62 } } } });
  const { body } = await get(TRIP);
  assert.deepEqual(pick(body, 'durationSec', 'liveTraffic'), [605, false]);
  assert.match(body.credit.text, /OpenStreetMap/);
  const { locations, costing } = JSON.parse(providers.lastCall('route').body);
  assert.deepEqual([costing, ...pick(locations[1], 'lat', 'lon')], ['auto', 51.46, -1.01]);
});

for (const [keyless, body, status] of [
  [false, { detailedError: { code: 'NO_ROUTE_FOUND' } }, 404],
  [false, { detailedError: { code: 'MAP_MATCHING_FAILURE' } }, 404],
  [false, { detailedError: { code: 'BAD_INPUT' } }, 502],
  [true, { error_code: 171 }, 404],
  [true, { error_code: 442 }, 404],
  [true, { error_code: 125 }, 502],
]) {
  test(`${JSON.stringify(body)} is a ${status}`, async (t) => {
    const { providers, get } = await startBoard(t, { keyless });
    providers.set('route', { status: 400, body });
    assert.equal((await get(TRIP)).status, status);
  });
}

test("calls past a provider's rate are refused without reaching it", async (t) => {
  const clock = fakeClock(t);
  const environment = { OPEN_METEO_CALLS_PER_MINUTE: '3' };
  const { providers, get } = await startBoard(t, { environment });
  const replies = await Promise.all([1, 2, 3, 4].map((lat) => get(`/weather?lat=${lat}&lon=0`)));
  assert.deepEqual(
    replies.map(({ status }) => status),
    [200, 200, 200, 503],
  );
  assert.equal(providers.calls(), 3);
  clock.advance(60_000);
  assert.equal((await get('/weather?lat=4&lon=0')).status, 200);
});

test('a call just past the rate waits its turn', async (t) => {
  const { get } = await startBoard(t, { keyless: true });
  const replies = await Promise.all([get(TRIP), get(TRIP)]);
  assert.deepEqual(
    replies.map(({ status }) => status),
    [200, 200],
  );
});

test('TomTom results name the business, and the text stays one path segment', async (t) => {
  const { providers, get } = await startBoard(t);
  const position = { lat: 1, lon: 2 };
  const shop = { poi: { name: 'Bakery' }, address: { freeformAddress: '1 Mill Road' }, position };
  const town = { type: 'Geography', address: { freeformAddress: 'Bath', country: 'UK' }, position };
  providers.set('places', { body: { results: [shop, shop, town] } });
  const reply = await get(`/places?q=${encodeURIComponent('../a/b?key=x#  é')}`);
  assert.deepEqual(addresses(reply), ['Bakery, 1 Mill Road', 'Bath, UK']);
  const { pathname, searchParams } = providers.lastCall('places').url;
  assert.equal(pathname, '/search/2/search/..%2Fa%2Fb%3Fkey%3Dx%23%20%C3%A9.json');
  assert.equal(searchParams.get('key'), 'sample-key');
});

test('towns are ranked by what follows the comma, then by name', async (t) => {
  const { providers, get } = await startBoard(t, { keyless: true });
  const place = (name, admin1, country, more) => ({
    name,
    admin1,
    country,
    latitude: 5,
    feature_code: 'PPL',
    ...more,
  });
  const results = [
    place('Elsewhere', 'Ohio', 'United States'),
    place('London Airport', 'Ontario', 'Canada', { feature_code: 'AIRP' }),
    place('London', 'Ontario', 'Canada'),
    place('London', 'England', 'United Kingdom'),
  ];
  providers.set('places', { body: { results } });
  const reply = await get('/places?q=london, UK');
  assert.deepEqual(addresses(reply), [
    'London, England, United Kingdom',
    'London, Ontario, Canada',
    'London Airport, Ontario, Canada',
    'Elsewhere, Ohio, United States',
  ]);
  assert.equal(reply.body[0].longitude, 0);
  assert.equal(providers.lastCall('places').url.searchParams.get('name'), 'london');
});

for (const [keyless, placeSearch] of [
  [false, 'addresses'],
  [true, 'towns'],
]) {
  test(`a server that searches ${placeSearch} says so, and may find none`, async (t) => {
    const { get } = await startBoard(t, { keyless });
    const { body } = await get('/health');
    assert.equal(body.placeSearch, placeSearch);
    assert.ok(body.placeCredit.text);
    assert.deepEqual((await get('/places?q=zzyzx')).body, []);
  });
}

test('a role with no address answers 503 with its setting', async (t) => {
  const environment = { OPEN_METEO_URL: '', YAHOO_URL: '', TOMTOM_KEY: '' };
  const { get } = await startBoard(t, { environment });
  for (const [path, setting] of [
    ['/weather?lat=1&lon=1', /OPEN_METEO_URL/],
    ['/quotes?symbols=SPX', /YAHOO_URL/],
    ['/history?symbol=SPX&range=1D', /YAHOO_URL/],
    [TRIP, /VALHALLA_URL/],
    ['/places?q=Bath', /OPEN_METEO_GEOCODING_URL/],
  ]) {
    const { status, body } = await get(path);
    assert.equal(status, 503);
    assert.match(body.message, setting);
  }
  assert.deepEqual((await get('/health')).body, { status: 'ok', placeSearch: 'none' });
});
