import assert from 'node:assert/strict';
import { test } from 'node:test';

import { DAY, HOUR, MINUTE, SECOND } from '../src/util/time';
import { FAULTS } from '../support/faults';
import { generateFeeds } from '../support/feeds';
import { fakeClock, startBoard } from './harness';

const ROLES = ['weather', 'quotes', 'news', 'route', 'places'];
const cached = (lat, symbol, feed) => [
  `/weather?lat=${lat}&lon=0`,
  `/news?sources=${feed}`,
  `/history?symbol=${symbol}&range=1M`,
  `/quotes?symbols=${symbol}`,
];
const WARM = cached(51, 'SPX', 'feed-0');
const COLD = cached(40, 'DAX', 'feed-1');
const UNCACHED = ['/route?from=51.44,-0.94&to=51.46,-1.01', '/places?q=Reading'];

const first = ({ body }) => (Array.isArray(body) ? body[0] : body);

for (const fault of Object.keys(FAULTS)) {
  test(`every provider can fail (${fault}) and recover`, async (t) => {
    const clock = fakeClock(t);
    const board = await startBoard(t, { feeds: generateFeeds(2, 5) });
    const keyless = await startBoard(t, { keyless: true });
    const askAll = () =>
      Promise.all([
        Promise.all(WARM.map((path) => board.get(path))),
        Promise.all(COLD.map((path) => board.get(path))),
        Promise.all([board, keyless].flatMap(({ get }) => UNCACHED.map((path) => get(path)))),
      ]);
    const good = await Promise.all(WARM.map((path) => board.get(path)));
    const fetchedAt = new Date(Date.now()).toISOString();

    clock.advance(20 * MINUTE);
    for (const { providers } of [board, keyless])
      ROLES.forEach((role) => providers.set(role, fault));
    const [warm, cold, uncached] = await askAll();
    assert.deepEqual(
      warm.map(first),
      good.map((reply) => ({ ...first(reply), stale: true, fetchedAt })),
    );
    assert.deepEqual(cold.pop().body, [{ symbol: 'DAX', unavailable: true }]);
    for (const { status, body } of [...cold, ...uncached]) {
      assert.equal(status, fault === 'hang' ? 504 : 502);
      assert.match(body.message, /\w+\.$/);
    }

    for (const { providers } of [board, keyless]) providers.restore();
    clock.advance(MINUTE);
    for (const reply of (await askAll()).flat()) {
      assert.equal(reply.status, 200);
      assert.ok(!first(reply).stale && !first(reply).unavailable);
    }
  });
}

test('other routes answer while one provider hangs', async (t) => {
  const { providers, get } = await startBoard(t, { feeds: generateFeeds(1, 5) });
  providers.set('weather', 'hang');
  const [weather, ...others] = [...WARM, ...UNCACHED].map((path) => get(path));
  const statuses = Promise.all(others).then((replies) => replies.map(({ status }) => status));
  assert.deepEqual(await Promise.race([weather, statuses]), [200, 200, 200, 200, 200]);
  providers.close();
  assert.equal((await weather).status, 502);
});

for (const [form, retryAfter] of [
  ['seconds', '120'],
  ['a date', 'Mon, 06 Jul 2026 10:02:00 GMT'],
]) {
  test(`a 429 stops all calls to its provider until Retry-After, as ${form}`, async (t) => {
    const clock = fakeClock(t, '2026-07-06T10:00Z');
    const { providers, get } = await startBoard(t);
    providers.set('quotes', { status: 429, headers: { 'retry-after': retryAfter }, body: 'Slow' });
    await get('/quotes?symbols=SPX');
    providers.restore();
    clock.advance(100 * SECOND);
    assert.ok((await get('/quotes?symbols=SPX,GOLD')).body.every((entry) => entry.unavailable));
    assert.equal(providers.calls(), 1);
    clock.advance(25 * SECOND);
    assert.ok((await get('/quotes?symbols=SPX,GOLD')).body.every(({ price }) => price > 0));
  });
}

for (const [fault, calls] of [
  [429, 4],
  [500, 7],
]) {
  test(`a provider that keeps answering ${fault} is asked less and less`, async (t) => {
    const clock = fakeClock(t);
    const { providers, get, log } = await startBoard(t);
    providers.set('quotes', fault);
    for (let second = 0; second < 50; second += 1) {
      await get('/quotes?symbols=SPX');
      clock.advance(SECOND);
    }
    assert.equal(providers.calls(), calls);
    assert.equal(log.length, 1);
  });
}

for (const [fault, role, path] of [
  [429, 'weather', WARM[0]],
  [500, 'weather', WARM[0]],
  [{ status: 403, body: 'Over quota' }, 'route', UNCACHED[0]],
]) {
  test(`however long ${role} failed (${fault.status ?? fault}), it is tried again in 15 s`, async (t) => {
    const clock = fakeClock(t);
    const { providers, get } = await startBoard(t);
    providers.set(role, fault);
    for (let turn = 0; turn < 10; turn += 1) {
      clock.advance(16 * SECOND);
      await get(path);
    }
    providers.restore();
    clock.advance(14 * SECOND);
    assert.equal((await get(path)).status, 502);
    assert.equal(providers.calls(), 10);
    clock.advance(1.1 * SECOND);
    assert.equal((await get(path)).status, 200);
  });
}

test("a provider's Retry-After is passed on to clients", async (t) => {
  fakeClock(t);
  const { providers, get } = await startBoard(t);
  providers.set('weather', { status: 429, headers: { 'retry-after': '120' }, body: 'Slow' });
  for (const path of [WARM[0], COLD[0]]) {
    const { status, headers } = await get(path);
    assert.ok(status === 502 && headers['retry-after'] > 100 && headers['retry-after'] <= 120);
  }
});

for (const [way, ms] of [
  ['forward', DAY],
  ['back', -DAY],
]) {
  test(`after the clock jumps ${way}, nothing old passes for fresh`, async (t) => {
    const clock = fakeClock(t);
    const { providers, get } = await startBoard(t);
    await get('/quotes?symbols=SPX');
    clock.jump(ms);
    providers.set('quotes', 500);
    assert.equal(first(await get('/quotes?symbols=SPX')).stale, true);
    providers.setPrice('SPX', 6000);
    clock.advance(2 * SECOND);
    const { price, stale } = first(await get('/quotes?symbols=SPX'));
    assert.deepEqual([price, stale], [6000, undefined]);
  });
}

test('weather that is hours old is given up, however often it was asked for', async (t) => {
  const clock = fakeClock(t);
  const { providers, get } = await startBoard(t);
  const statuses = [(await get(WARM[0])).status];
  providers.set('weather', 500);
  for (const hours of [4, 4]) {
    clock.advance(hours * HOUR);
    statuses.push((await get(WARM[0])).status);
  }
  assert.deepEqual(statuses, [200, 200, 502]);
});
