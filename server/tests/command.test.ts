import { parse } from 'dotenv';
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, readFileSync } from 'node:fs';
import { createServer as createPlainServer } from 'node:http';
import { createServer, get as getOverTls } from 'node:https';
import { connect } from 'node:net';
import { join } from 'node:path';
import { pipeline } from 'node:stream';
import { json } from 'node:stream/consumers';
import { describe, test } from 'node:test';

import publishers from '../src/news/publishers.json';
import { startProviders } from '../support/providers';
import { startServer } from '../support/server';
import { chart } from './charts';
import { folderWith, startProcess } from './harness';

async function withProviders(t, environment = {}, options = {}) {
  const providers = await startProviders();
  t.after(providers.close);
  const all = { ...providers.environment, ...environment };
  return { providers, server: await startProcess(t, { environment: all, ...options }) };
}

function certificate(t) {
  const folder = folderWith(t);
  const [TLS_CERT, TLS_KEY] = [join(folder, 'cert.pem'), join(folder, 'key.pem')];
  const request =
    'req -x509 -newkey rsa:2048 -nodes -subj /CN=test -addext subjectAltName=IP:127.0.0.1';
  execFileSync('openssl', [...request.split(' '), '-out', TLS_CERT, '-keyout', TLS_KEY], {
    stdio: 'ignore',
  });
  return { TLS_CERT, TLS_KEY };
}

async function quotesOverTls(t) {
  const { TLS_CERT, TLS_KEY } = certificate(t);
  const keys = { cert: readFileSync(TLS_CERT), key: readFileSync(TLS_KEY) };
  const provider = createServer(keys, (_, response) => response.end(JSON.stringify(chart().body)));
  await once(provider.listen(0, '127.0.0.1'), 'listening');
  t.after(() => provider.close());
  const origin = `https://127.0.0.1:${provider.address().port}`;
  return { origin, trust: { NODE_EXTRA_CA_CERTS: TLS_CERT } };
}

describe('the command', { concurrency: 3 }, () => {
  test('explains itself, and refuses what it cannot do', async () => {
    await assert.rejects(startServer({ flags: ['--help'] }), /Exited with 0:\nUsage: .*--live/);
    await assert.rejects(startServer({ flags: ['--lvie'] }), /Exited with 1:\nUnknown option/);
    await assert.rejects(startServer({ flags: ['--live', '--demo'] }), /Choose one/);
    const environment = { YAHOO_URL: 'http://quotes.example' };
    await assert.rejects(startServer({ environment }), /Exited with 1:\nYAHOO_URL must use https/);
  });

  test('with no provider and no terminal, lists the terms and starts the demo', async (t) => {
    const cwd = folderWith(t);
    const { output, get } = await startProcess(t, { cwd });
    assert.match(output(), /Yahoo Finance: unofficial[^]*Morning Board demo[^]*--live/);
    assert.ok(!existsSync(join(cwd, '.env')));
    assert.equal((await get('/health')).headers.get('x-sample-data'), '1');
  });

  // These two go live on the public addresses, so they must make no request.
  test('--live saves the public addresses and names each role', async (t) => {
    const cwd = folderWith(t);
    const { output } = await startProcess(t, { cwd, flags: ['--live'] });
    const { YAHOO_URL } = parse(readFileSync(join(cwd, '.env')));
    assert.ok(output().includes(`Yahoo Finance at ${YAHOO_URL}`));
    assert.match(output(), /Route +Valhalla[^]*TomTom key .* live traffic and street addresses/);
    assert.match(output(), /morning-board --check/);
  });

  test('--live keeps what .env already holds', async (t) => {
    const cwd = folderWith(t, { '.env': '\ufeffTOMTOM_KEY="my key"\r\nYAHOO_URL=' });
    const { output } = await startProcess(t, { cwd, flags: ['--live'] });
    assert.equal(parse(readFileSync(join(cwd, '.env'))).TOMTOM_KEY, 'my key');
    assert.match(output(), /Route +TomTom at https[^]*Quotes +Yahoo Finance at https/);
  });

  test('is live once a provider is set, and the environment beats .env', async (t) => {
    const cwd = folderWith(t, { '.env': 'YAHOO_URL=nonsense\nRATE_LIMIT_PER_MINUTE=1\n' });
    const { server } = await withProviders(t, {}, { cwd });
    const { body, headers } = await server.get('/quotes?symbols=SPX');
    assert.ok(body[0].price > 0 && !headers.has('x-sample-data'));
    assert.equal((await server.get('/assets')).status, 429);
    await assert.rejects(
      startServer({ flags: ['--demo'], port: server.port }),
      /PORT \d+ is in use/,
    );
  });

  test('the demo fills a board, marks every reply and uses no real setting', async (t) => {
    const { providers, server } = await withProviders(t, {}, { flags: ['--demo'] });
    const { get } = server;
    const fresh = (await get('/news?categories=world')).body.filter(
      ({ publishedAt }) => Date.now() - Date.parse(publishedAt) < 20 * 3_600_000,
    );
    assert.ok(fresh.length >= 8);
    const categories = (sources) => new Set(sources.map(({ category }) => category));
    assert.deepEqual(categories((await get('/news/sources')).body), categories(publishers));

    const [home, work] = (await get('/places?q=reading')).body.map(
      (at) => `${at.latitude},${at.longitude}`,
    );
    assert.equal((await get(`/route?from=${home}&to=${work}`)).body.liveTraffic, true);
    assert.ok((await get('/weather?lat=-33.87&lon=151.21')).body.hourly.length >= 24);

    assert.equal((await get('/quotes?symbols=GOLD')).body[0].marketState, 'open');

    for (const path of ['/weather', '/nowhere', '/%zz']) {
      assert.equal((await get(path)).headers.get('x-sample-data'), '1', path);
    }
    assert.equal(providers.calls(), 0);
  });

  test('speaks TLS when it has a certificate', async (t) => {
    const { TLS_CERT, TLS_KEY } = certificate(t);
    const { server } = await withProviders(t, { TLS_CERT, TLS_KEY });

    const call = getOverTls(`${server.url}/quotes?symbols=SPX`, { ca: readFileSync(TLS_CERT) });
    const [response] = await once(call, 'response');
    assert.ok(response.headers['strict-transport-security']);
    assert.equal((await json(response))[0].symbol, 'SPX');
    await assert.rejects(fetch(`http://127.0.0.1:${server.port}/health`));
  });

  test('calls a provider over TLS, and only one whose certificate it trusts', async (t) => {
    const { origin: YAHOO_URL, trust } = await quotesOverTls(t);
    const quote = async (more) => {
      const { server } = await withProviders(t, { YAHOO_URL, ...more });
      return (await server.get('/quotes?symbols=SPX')).body[0];
    };
    assert.equal((await quote(trust)).price, 102);
    assert.equal((await quote({})).unavailable, true);
  });

  test('goes through HTTPS_PROXY, except for NO_PROXY and plain loopback', async (t) => {
    const { origin, trust } = await quotesOverTls(t);
    const tunnels = [];
    const proxy = createPlainServer().on('connect', ({ url }, client) => {
      tunnels.push(url);
      client.write('HTTP/1.1 200 Connection Established\r\n\r\n');
      const provider = connect(Number(new URL(origin).port), '127.0.0.1');
      pipeline(client, provider, client, () => undefined);
    });
    await once(proxy.listen(0, '127.0.0.1'), 'listening');
    t.after(() => proxy.close());
    const HTTPS_PROXY = `127.0.0.1:${proxy.address().port}`;
    const proxied = { ...trust, YAHOO_URL: origin, HTTPS_PROXY, HTTP_PROXY: HTTPS_PROXY };

    for (const more of [{}, { no_proxy: 'other.example,127.0.0.1' }]) {
      const { server } = await withProviders(t, { ...proxied, ...more });
      assert.equal((await server.get('/quotes?symbols=GOLD')).body[0].price, 102);
      assert.equal((await server.get('/weather?lat=1&lon=1')).status, 200);
      assert.deepEqual(tunnels, [new URL(origin).host]);
    }
  });

  test('puts no query, address, key or device id in a log or an error', async (t) => {
    const secrets = { TOMTOM_KEY: 'secret-key', OPEN_METEO_KEY: 'secret-key' };
    const { providers, server } = await withProviders(t, secrets);
    const banner = server.output();
    const { id } = (await server.send('POST', '/push/devices')).body;
    const replies = [];
    for (const spoil of [
      'reset',
      ...[200, 400, 403].map((status) => ({ url }) => ({ status, body: url.href })),
    ]) {
      for (const role of ['weather', 'route', 'places']) providers.set(role, spoil);
      await server.advanceClock(61_000);
      for (const path of [
        '/weather?lat=12.34&lon=56.78',
        '/weather?lat=912.34&lon=secret',
        '/route?from=12.34,56.78&to=12.35,56.78',
        '/places?q=secret+street',
        '/secret?lat=12.34',
        `/push/devices/${id}%zz`,
        `/push/devices/${id}`,
      ]) {
        replies.push(await server.get(path));
      }
    }
    replies.push(await server.send('PUT', `/push/devices/${id}/schedule`, { time: 'secret' }));
    replies.push(await server.send('DELETE', `/push/devices/${id.repeat(9)}`));
    await server.stop();

    assert.ok(replies.every(({ status }) => status >= 400));
    const log = server
      .output()
      .slice(banner.length)
      .replace(/^\S+Z /gm, '');
    assert.match(log, /TomTom routing answered with status 403/);
    const everything = log + JSON.stringify(replies.map(({ body }) => body));
    assert.doesNotMatch(everything, new RegExp(`secret|12\\.3|56\\.7|127\\.0|${id}`));
    assert.doesNotMatch(banner, /secret/);
  });

  test('finishes the requests under way on SIGTERM, then exits cleanly', async (t) => {
    const { providers, server } = await withProviders(t);
    let exit;
    providers.set('route', async () => {
      exit = server.stop('SIGTERM');
      // Answers only once the server has stopped taking new requests.
      while (await server.get('/health').catch(() => false));
      return { body: { routes: [{ summary: { travelTimeInSeconds: 600 } }] } };
    });
    assert.equal((await server.get('/route?from=1,1&to=2,2')).body.durationSec, 600);
    assert.equal(await exit, 0);
  });
});
