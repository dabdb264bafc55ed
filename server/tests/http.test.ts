import fc from 'fast-check';
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { brotliCompressSync, gunzipSync, gzipSync } from 'node:zlib';

import { clientNetwork } from '../src/util/addresses';
import { fakeClock, folderWith, pick, SEEDED, startBoard } from './harness';

test('bad input is a 400 that names the field, and reaches no provider', async (t) => {
  const { providers, get } = await startBoard(t);
  for (const [path, field] of [
    ['/weather?lon=1', 'lat'],
    ['/weather?lat=&lon=1', 'lat'],
    ['/weather?lat=0x10&lon=1', 'lat'],
    ['/weather?lat=90.1&lon=1', 'lat'],
    ['/weather?lat=1&lat=2&lon=1', 'lat'],
    ['/weather?lat=1&lon=Infinity', 'lon'],
    ['/route?from=1&to=1,1', 'from'],
    ['/route?from=1,1&to=1,181', 'to'],
    ['/route?from=1,1&to=1,5,2,5', 'to'],
    ['/news', 'categories'],
    ['/quotes?symbols=,', 'symbols'],
    [`/quotes?symbols=${'SPX,'.repeat(11)}`, 'symbols'],
    ['/history?symbol=SPX&range=2D', 'range'],
    ['/history?range=1D', 'symbol'],
    [`/assets?q=${'a'.repeat(201)}`, 'q'],
    ['/places?q=%20', 'q'],
  ]) {
    const { status, body } = await get(path);
    assert.deepEqual([status, body.message.split(' ')[0]], [400, field], path);
  }
  assert.equal(providers.calls(), 0);
});

const number = fc.double({ min: -200, max: 200 }).map(String);
const word = fc.constantFrom('SPX', 'gold', 'world', '1D', '1y', '__proto__', '..', 'Reading');
const text = fc.oneof(number, word, fc.string({ unit: 'binary' }));
const escapes = fc.stringMatching(/^(%[0-9A-F]{0,2}|[a-z+&=;]){0,12}$/);
const value = fc.oneof(
  { weight: 4, arbitrary: fc.array(text, { minLength: 1, maxLength: 2 }).map(encodeURIComponent) },
  { weight: 1, arbitrary: escapes },
);

test('no query makes any route fail', async (t) => {
  const unlimited = '100000';
  const environment = { RATE_LIMIT_PER_MINUTE: unlimited, TOMTOM_CALLS_PER_SECOND: unlimited };
  const { get, log } = await startBoard(t, { environment, webRoot: folderWith(t) });
  for (const path of [
    '/weather?lat=@&lon=@',
    '/route?from=@&to=@',
    '/news?categories=@&sources=@',
    '/news/sources?@=@',
    '/quotes?symbols=@',
    '/history?symbol=@&range=@',
    '/assets?q=@',
    '/places?q=@',
    '/health?@',
    '/@/@',
  ]) {
    await fc.assert(
      fc.asyncProperty(value, value, async (...values) => {
        const { status, body } = await get(path.replaceAll('@', () => values.pop()));
        assert.ok(status === 200 || (status < 500 && body.message), `${status}`);
      }),
      SEEDED,
    );
  }
  assert.deepEqual(log, []);
});

test('no id or body makes a push route fail', async (t) => {
  const { send } = await startBoard(t);
  const method = fc.constantFrom('PUT', 'DELETE', 'POST');
  const schedule = fc
    .record({ time: fc.jsonValue(), timeZone: fc.jsonValue() })
    .map(JSON.stringify);
  await fc.assert(
    fc.asyncProperty(method, value, fc.oneof(fc.json(), text, schedule), async (verb, id, body) => {
      const headers = { 'content-type': 'application/json' };
      return (await send(verb, `/push/devices/${id}/schedule`, { headers, body })).status < 500;
    }),
    SEEDED,
  );
});

test('the rate limit is per client, spans routes, and spares files and probes', async (t) => {
  const clock = fakeClock(t);
  const webRoot = folderWith(t, { 'index.html': 'app' });
  const { get, send } = await startBoard(t, {
    environment: { RATE_LIMIT_PER_MINUTE: '2' },
    webRoot,
  });
  const status = async (...request) => (await get(...request)).status;
  assert.deepEqual([await status('/assets'), await status('/news/sources')], [200, 200]);

  const refused = await get('/assets');
  assert.deepEqual([refused.status, refused.headers['retry-after']], [429, '60']);
  assert.deepEqual([await status('/'), await status('/health')], [200, 200]);
  assert.equal((await send('GET', '/assets', { remoteAddress: '127.0.0.2' })).status, 200);
  clock.advance(61_000);
  assert.equal(await status('/assets'), 200);
});

test('one client is one network, however its address is written', () => {
  const networks = (...addresses) => new Set(addresses.map(clientNetwork)).size;
  assert.equal(networks('2001:db8::1', '2001:DB8:0:0:ffff::2', '[2001:db8::3]:443'), 1);
  assert.equal(networks('203.0.113.1', '::ffff:203.0.113.1', '203.0.113.1:5050'), 1);
  assert.equal(networks('2001:db8::1', '2001:db8:0:1::1'), 2);
});

test('replies are compressed for clients that ask, never stored, and not marked', async (t) => {
  const { get } = await startBoard(t);
  const plain = await get('/assets', { 'accept-encoding': 'gzip;q=0, identity' });
  const packed = await get('/assets', { 'accept-encoding': 'br, gzip;q=0.5' });
  assert.deepEqual(JSON.parse(gunzipSync(packed.raw)), plain.body);
  assert.deepEqual(pick(packed.headers, 'cache-control', 'vary', 'x-sample-data'), [
    'no-store',
    'accept-encoding',
    undefined,
  ]);
});

test('a repeated address gets the same reply, counts, and ends with its readings', async (t) => {
  const clock = fakeClock(t);
  const { providers, get } = await startBoard(t, { environment: { RATE_LIMIT_PER_MINUTE: '7' } });
  const ask = async (headers) => {
    const {
      status,
      raw,
      headers: { date, ...rest },
    } = await get('/quotes?symbols=SPX', headers);
    assert.ok(date);
    return { status, raw, headers: rest };
  };
  providers.setPrice('SPX', 6000);
  const first = await ask();
  assert.deepEqual([await ask(), await ask()], [first, first]);
  assert.deepEqual(gunzipSync((await ask({ 'accept-encoding': 'gzip' })).raw), first.raw);
  assert.equal((await ask({ 'x-forwarded-proto': 'http' })).status, 403);

  providers.setPrice('SPX', 6100);
  clock.advance(46_000);
  for (let turn = 0; turn < 3; turn += 1)
    assert.equal(JSON.parse((await ask()).raw)[0].price, 6100);
  assert.equal((await ask()).status, 429);
});

test('the OpenAPI document describes every route', async (t) => {
  const { paths } = (await (await startBoard(t)).get('/openapi.json')).body;
  assert.deepEqual(Object.keys(paths).sort(), [
    ...['/assets', '/health', '/history', '/news', '/news/sources', '/places', '/push/devices'],
    ...['/push/devices/{id}', '/push/devices/{id}/schedule', '/quotes', '/route', '/weather'],
  ]);
  assert.deepEqual(
    paths['/weather'].get.parameters.map(({ name }) => name),
    ['lat', 'lon'],
  );
});

test('the web app is served precompressed, cached by its names, and in ranges', async (t) => {
  const webRoot = folderWith(t, {
    'index.html': 'page',
    'index.html.br': brotliCompressSync('page'),
    'map-worker.mjs': 'worker',
    '_expo/app-1a.js': 'code',
    '_expo/app-1a.js.gz': gzipSync('code'),
    'assets/world.2b.pmtiles': '0123456789',
  });
  const { get } = await startBoard(t, { webRoot });
  const browser = { 'accept-encoding': 'gzip, deflate, br' };
  const served = async (path) =>
    pick((await get(path, browser)).headers, 'content-encoding', 'cache-control');
  assert.deepEqual(await served('/'), ['br', 'no-cache']);
  assert.deepEqual(await served('/map-worker.mjs'), [undefined, 'no-cache']);
  assert.deepEqual(await served('/_expo/app-1a.js'), ['gzip', 'max-age=31536000, immutable']);

  const { headers } = await get('/', browser);
  assert.equal((await get('/', { ...browser, 'if-none-match': headers.etag })).status, 304);
  assert.match(headers['content-security-policy'], /^default-src 'self';/);
  assert.doesNotMatch(headers['content-security-policy'], /upgrade-insecure|https:|unsafe-eval/);

  const part = await get('/assets/world.2b.pmtiles', { ...browser, range: 'bytes=2-4' });
  assert.deepEqual(pick(part, 'status', 'body'), [206, '234']);
  assert.equal((await get('/assets?q=gold')).body[0].symbol, 'GOLD');
  const missing = await get('/_expo/gone.js', browser);
  assert.equal(missing.status, 404);
  assert.doesNotMatch(missing.headers['cache-control'] ?? '', /immutable/);
});
