import assert from 'node:assert/strict';
import { test } from 'node:test';

import { fakeClock, pick, startBoard, unix } from './harness';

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

test('the typical time comes with a drive, and a departure is predicted apart from it', async (t) => {
  fakeClock(t, '2026-07-06T05:00Z');
  const { providers, get } = await startBoard(t);
  const asked = [];
  providers.set('route', ({ url: { searchParams } }) => {
    asked.push([searchParams.get('computeTravelTimeFor'), searchParams.get('arriveAt')]);
    const summary = searchParams.has('arriveAt')
      ? { travelTimeInSeconds: 2700, departureTime: '2026-07-06T08:15:00+01:00' }
      : { travelTimeInSeconds: 1500, historicTrafficTravelTimeInSeconds: 1200 };
    return { body: { routes: [{ summary }] } };
  });
  const { body } = await get(`${TRIP}&arriveBy=2026-07-06T09:00:00%2B01:00`);
  assert.deepEqual(pick(body, 'durationSec', 'typicalSec', 'departAt'), [
    1500,
    1200,
    '2026-07-06T07:15:00.000Z',
  ]);
  assert.deepEqual(asked.sort(), [
    [null, '2026-07-06T08:00:00Z'],
    ['all', null],
  ]);
});

test('an arrival in the past, or a refused prediction, still gives the drive now', async (t) => {
  fakeClock(t, '2026-07-06T10:00Z');
  const { providers, get } = await startBoard(t);
  providers.set('route', ({ url }) =>
    url.searchParams.has('arriveAt')
      ? { status: 400, body: { detailedError: { code: 'BAD_INPUT' } } }
      : { body: { routes: [{ summary: { travelTimeInSeconds: 900 } }] } },
  );
  for (const [time, calls] of [
    ['09:00', 1],
    ['11:00', 3],
  ]) {
    const { body } = await get(`${TRIP}&arriveBy=2026-07-06T${time}Z`);
    assert.deepEqual([body.durationSec, body.departAt, providers.calls()], [900, undefined, calls]);
  }
});

for (const keyless of [false, true]) {
  test(`${keyless ? 'Valhalla' : 'TomTom'} times a ride and a walk, with no traffic`, async (t) => {
    const environment = { VALHALLA_CALLS_PER_SECOND: '50' };
    const { providers, get } = await startBoard(t, { keyless, environment });
    for (const [mode, vehicle] of [
      ['bike', 'bicycle'],
      ['%20Walk', 'pedestrian'],
    ]) {
      const { body } = await get(`${TRIP}&mode=${mode}&arriveBy=2099-01-01T09:00Z`);
      const call = providers.lastCall('route');
      assert.equal(
        keyless ? JSON.parse(call.body).costing : call.url.searchParams.get('travelMode'),
        vehicle,
      );
      assert.deepEqual(pick(body, 'liveTraffic', 'typicalSec'), [false, undefined]);
      assert.equal(unix('2099-01-01T09:00Z') - unix(body.departAt), body.durationSec);
    }
    assert.equal(providers.calls(), 2);
  });
}

test('an arrival is read however it is spelt, or refused by name', async (t) => {
  const { get } = await startBoard(t, { environment: { TOMTOM_CALLS_PER_SECOND: '50' } });
  for (const typed of [
    '2099-01-01t08:00z',
    '2099-01-01 09:00:00+01:00',
    '2099-01-01T03:00-05:00',
  ]) {
    const { body } = await get(`${TRIP}&mode=walk&arriveBy=${typed}`);
    assert.equal(unix(body.departAt) + body.durationSec, unix('2099-01-01T08:00Z'));
  }
  for (const bad of ['arriveBy=09:00', 'arriveBy=2099-01-01T09:00', 'mode=bus']) {
    const { status, body } = await get(`${TRIP}&${bad}`);
    assert.deepEqual([status, body.message.split(' must')[0]], [400, bad.split('=')[0]]);
  }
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

/** A town search that, like the real one, matches only the start of a name. */
async function searchAmong(t, towns) {
  const { providers, get } = await startBoard(t, { keyless: true });
  providers.set('places', ({ url }) => {
    const typed = url.searchParams.get('name').toLowerCase();
    const results = towns
      .map((town, row) => ({ latitude: 40 + row, longitude: 10, feature_code: 'PPL', ...town }))
      .filter(({ name }) => name.toLowerCase().startsWith(typed));
    return { body: { generationtime_ms: 1, ...(results.length > 0 && { results }) } };
  });
  return async (text) => addresses(await get(`/places?q=${encodeURIComponent(text)}`));
}

test('namesakes each get a row that tells them apart, and a district picks one', async (t) => {
  const hausen = { name: 'Hausen', admin1: 'Bavaria', country: 'Germany', admin4: 'Hausen' };
  const search = await searchAmong(t, [
    { ...hausen, admin2: 'Lower Franconia', admin3: 'Landkreis Miltenberg' },
    { ...hausen, admin2: 'Lower Franconia', admin3: 'Landkreis Rhön-Grabfeld' },
    { ...hausen, admin2: 'Lower Bavaria', admin3: 'Landkreis Kelheim' },
    { ...hausen, feature_code: 'ADM4', latitude: 42.001 },
    { ...hausen, admin2: 'Swabia' },
    { ...hausen, admin2: 'Swabia' },
  ]);
  assert.deepEqual(await search('Hausen'), [
    'Hausen, Landkreis Miltenberg, Bavaria, Germany',
    'Hausen, Landkreis Rhön-Grabfeld, Bavaria, Germany',
    'Hausen, Lower Bavaria, Bavaria, Germany',
    'Hausen, Swabia, Bavaria, Germany (44.000, 10.000)',
    'Hausen, Swabia, Bavaria, Germany (45.000, 10.000)',
  ]);
  for (const text of ['Hausen, Kelheim', 'hausen kelheim']) {
    assert.equal((await search(text))[0], 'Hausen, Landkreis Kelheim, Bavaria, Germany');
  }
});

test('a region needs no comma, and a street is not taken for one', async (t) => {
  const inUs = (name, admin1) => ({ name, admin1, country: 'United States', country_code: 'US' });
  const search = await searchAmong(t, [
    inUs('Daytona Beach', 'Florida'),
    inUs('Dayton', 'Texas'),
    inUs('Dayton', 'Ohio'),
    inUs('Charleston', 'South Carolina'),
    inUs('Charleston', 'West Virginia'),
    inUs('New York', 'New York'),
  ]);
  for (const [text, first] of [
    ['Dayton Ohio', 'Dayton, Ohio, United States'],
    [' dayton  OH ', 'Dayton, Ohio, United States'],
    ['Dayton Ohio, USA', 'Dayton, Ohio, United States'],
    ['Dayton TX', 'Dayton, Texas, United States'],
    ['Charleston West Virginia USA', 'Charleston, West Virginia, United States'],
    ['New York NY', 'New York, United States'],
    ['Dayton Street', undefined],
  ]) {
    assert.equal((await search(text))[0], first, text);
  }
});

test("TomTom's namesakes are told apart too", async (t) => {
  const { providers, get } = await startBoard(t);
  const results = ['Kelheim', 'Forchheim'].map((district, lat) => ({
    type: 'Geography',
    address: {
      freeformAddress: 'Hausen',
      countrySubdivision: 'Bayern',
      countrySecondarySubdivision: district,
      country: 'Deutschland',
    },
    position: { lat, lon: 11 },
  }));
  providers.set('places', { body: { results } });
  assert.deepEqual(addresses(await get('/places?q=Hausen')), [
    'Hausen, Kelheim, Deutschland',
    'Hausen, Forchheim, Deutschland',
  ]);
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
