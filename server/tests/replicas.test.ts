import { Redis } from 'ioredis';
import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { test } from 'node:test';

import { startProviders } from '../support/providers';
import { freePort, startRedis } from '../support/redis';
import { startProcess } from './harness';

const SYMBOLS = 'SPX,DAX,FTSE100,EURUSD,USDJPY,GOLD,WTI,WHEAT,DOW,SILVER';
const SEVEN = { time: '07:00', timeZone: 'Europe/London' };

const lacksRedis = spawnSync('redis-server', ['--version']).error && !process.env.CI;
const needsRedis = { skip: lacksRedis && 'redis-server is not installed' };

async function withRedis(t, port) {
  const redis = await startRedis(port);
  t.after(() => redis.kill('SIGKILL'));
  return redis;
}

async function startReplicas(t, more = {}) {
  const port = await freePort();
  const redis = await withRedis(t, port);
  const providers = await startProviders({ latencyMs: 100 });
  t.after(providers.close);
  const environment = { ...providers.environment, REDIS_URL: `redis://127.0.0.1:${port}`, ...more };
  const replicas = await Promise.all([0, 1].map(() => startProcess(t, { environment })));
  return { port, redis, providers, replicas };
}

test('two replicas', needsRedis, async (t) => {
  const { port, redis, providers, replicas } = await startReplicas(t);
  const [a, b] = replicas;
  const bothServe = async (symbol) => {
    for (const { get } of replicas)
      assert.ok((await get(`/quotes?symbols=${symbol}`)).body[0].price);
  };

  await t.test('make one call for each symbol for 100 cold clients', async () => {
    const replies = await Promise.all(
      Array.from({ length: 100 }, (_, client) =>
        replicas[client % 2].get(`/quotes?symbols=${SYMBOLS}`),
      ),
    );
    for (const { body } of replies) assert.deepEqual(body, replies[0].body);
    assert.ok(replies[0].body.every(({ price }) => price > 0));
    assert.equal(providers.calls(), 10);
  });

  await t.test('share weather, headlines and searches whole', async () => {
    for (const path of ['/weather?lat=51&lon=0', '/news?sources=deep-orbit', '/assets?q=sample']) {
      const [first, calls] = [await a.get(path), providers.calls()];
      assert.deepEqual([(await b.get(path)).body, providers.calls()], [first.body, calls]);
    }
  });

  await t.test('share reminder records', async () => {
    const device = `/push/devices/${(await a.send('POST', '/push/devices')).body.id}`;
    assert.equal((await b.send('PUT', `${device}/schedule`, SEVEN)).status, 204);
    assert.equal((await b.send('DELETE', device)).status, 204);
    assert.equal((await a.send('DELETE', `${device}/schedule`)).status, 204);
    assert.equal((await a.send('PUT', `${device}/schedule`, SEVEN)).status, 404);
  });

  await t.test("serve each other's last good value in an outage", async () => {
    const [good] = (await a.get('/quotes?symbols=CORN')).body;
    providers.set('quotes', 500);
    await Promise.all(replicas.map(({ advanceClock }) => advanceClock(600_000)));
    assert.deepEqual((await b.get('/quotes?symbols=CORN')).body, [{ ...good, stale: true }]);
    providers.restore();
  });

  const operator = new Redis(port, '127.0.0.1');

  await t.test('believe nothing of the wrong shape in Redis', async () => {
    const now = Date.now() + 600_000;
    const current = { checkedAt: now, dueAt: now + 600_000 };
    const stored = [
      { ...current, good: { value: { currentTemp: 'warm' }, fetchedAt: now } },
      { ...current, failure: { status: 200, message: 'Fine', inARow: 1 } },
      current,
      null,
    ].map((reading) => JSON.stringify(reading));
    for (const [lon, json] of [...stored, '{'].entries()) {
      await operator.set(`morning-board:1:reading:weather:-5,${lon}`, json);
      const { body } = await a.get(`/weather?lat=-5&lon=${lon}`);
      assert.equal(typeof body.currentTemp, 'number', json);
    }
    assert.match(a.output(), /Redis held a cached value of the wrong shape/);
  });

  await t.test('keep serving with Redis full, and say so', async () => {
    await operator.config('SET', 'maxmemory', '1');
    await bothServe('SUGAR');
    assert.equal((await a.send('POST', '/push/devices')).status, 503);
    assert.match(a.output(), /Redis is full/);
  });
  operator.disconnect();

  await t.test('keep serving while Redis is frozen', async () => {
    redis.kill('SIGSTOP');
    await bothServe('COCOA');
  });

  await t.test('keep serving with Redis stopped, but claim no deletion', async () => {
    redis.kill('SIGKILL');
    await once(redis, 'exit');
    await bothServe('COFFEE');
    assert.equal((await a.send('DELETE', '/push/devices/any')).status, 503);
  });

  await t.test('share again when Redis is back', async (t) => {
    await withRedis(t, port);
    // Reconnecting takes a moment, during which each replica still asks for itself.
    let calls;
    for (let lat = 0; calls !== 1 && lat < 90; lat += 1) {
      const before = providers.calls();
      for (const { get } of replicas) await get(`/weather?lat=${lat}&lon=0`);
      calls = providers.calls() - before;
    }
    assert.equal(calls, 1);
  });
});

test('replicas share the rate limit, and each keeps one without Redis', needsRedis, async (t) => {
  const { redis, replicas } = await startReplicas(t, { RATE_LIMIT_PER_MINUTE: '2' });
  async function statuses(...order) {
    const seen = [];
    for (const replica of order) seen.push((await replicas[replica].get('/assets')).status);
    return seen;
  }
  assert.deepEqual(await statuses(0, 1, 0, 1), [200, 200, 429, 429]);
  redis.kill('SIGKILL');
  await once(redis, 'exit');
  assert.deepEqual(await statuses(0, 0, 0), [200, 200, 429]);
});
