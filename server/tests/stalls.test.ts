import assert from 'node:assert/strict';
import { once } from 'node:events';
import { connect } from 'node:net';
import { test } from 'node:test';

import { FeedParsers } from '../src/news/parsers';
import { Transport } from '../src/upstream/transport';
import { generateFeeds, HEAVY_FEEDS } from '../support/feeds';
import { item, rss } from './feeds';
import { startBoard } from './harness';

async function listening(t, options) {
  const board = await startBoard(t, options);
  const url = await board.app.listen({ port: 0, host: '127.0.0.1' });
  return { ...board, url, port: Number(new URL(url).port) };
}

for (const [what, body] of Object.entries(HEAVY_FEEDS)) {
  test(`${what} holds up no other request, and no other feed`, async (t) => {
    const { providers, get } = await startBoard(t, { feeds: generateFeeds(3, 5) });
    await get('/news?sources=feed-1');
    providers.set('news:feed-0', { body: body() });
    let isDone = false;
    const heavy = get('/news?sources=feed-0').finally(() => (isDone = true));
    const before = performance.eventLoopUtilization();
    assert.equal((await get('/news?sources=feed-2')).body.length, 5);
    assert.ok(!isDone);
    assert.ok([200, 502].includes((await heavy).status));
    assert.ok(performance.eventLoopUtilization(before).utilization < 0.7);
  });
}

test('a feed past the memory cap fails alone, and the next large one is read', async (t) => {
  const { providers, get, log } = await startBoard(t, { feeds: generateFeeds(2, 3000) });
  providers.set('news:feed-0', { body: HEAVY_FEEDS['one tag with 400,000 attributes']() });
  assert.equal((await get('/news?sources=feed-0')).status, 502);
  assert.match(log[0], /feed-0 takes too much time or memory/);
  assert.equal((await get('/news?sources=feed-1')).body.length, 10);
});

test('large feeds are read one straight after another', async (t) => {
  const { get } = await startBoard(t, { feeds: generateFeeds(3, 3000) });
  for (const id of ['feed-0', 'feed-1', 'feed-2']) {
    assert.equal((await get(`/news?sources=${id}`)).body.length, 10);
  }
});

test('of many large feeds two are in memory at a time, and one that fails makes room', async (t) => {
  const { providers, get } = await startBoard(t, { feeds: generateFeeds(5, 3000) });
  providers.set('news:feed-0', 'endless');
  providers.set('news:feed-1', 'endless');
  const { send } = Transport.prototype;
  const count = { large: 0, reading: 0, most: 0, readWithoutRoom: 0 };
  let allAreLarge;
  const allHaveAsked = new Promise((resolve) => (allAreLarge = resolve));
  t.mock.method(Transport.prototype, 'send', function (url, call, signal) {
    let hadRoom = false;
    async function onLarge() {
      if (++count.large === 5) allAreLarge();
      await call.onLarge();
      count.most = Math.max(count.most, ++count.reading);
      await allHaveAsked;
      hadRoom = true;
    }
    return send.call(this, url, { ...call, onLarge }, signal).finally(() => {
      count.reading--;
      if (!hadRoom) count.readWithoutRoom++;
    });
  });

  const replies = await Promise.all([0, 1, 2, 3, 4].map((at) => get(`/news?sources=feed-${at}`)));
  assert.deepEqual(
    replies.map(({ status }) => status),
    [502, 502, 200, 200, 200],
  );
  assert.deepEqual(count, { large: 5, reading: 0, most: 2, readWithoutRoom: 0 });
});

test('a parse that outlasts its time is ended, and the next feed is read', async (t) => {
  const parsers = await FeedParsers.start();
  t.after(() => parsers.close());
  const feed = Buffer.from(rss(item()));
  await parsers.warmUp();
  t.mock.timers.enable({ apis: ['setTimeout'] });
  const overdue = parsers.digest(feed, 'https://news.example');
  t.mock.timers.tick(4000);
  t.mock.timers.reset();
  await assert.rejects(overdue, /timed out/);
  assert.equal((await parsers.digest(feed, 'https://news.example')).newest.length, 1);
});

test('a request that drips its body is cut off at the timeout', { timeout: 10_000 }, async (t) => {
  const { port } = await listening(t, { requestTimeout: 300 });
  const socket = connect(port, '127.0.0.1').on('error', () => undefined);
  socket.write('PUT /push/devices/a/schedule HTTP/1.1\r\nHost: a\r\nContent-Length: 1000\r\n\r\n');
  const drip = setInterval(() => socket.write(' '), 50);
  t.after(() => clearInterval(drip));
  assert.match(String(await once(socket, 'data')), /^HTTP\/1.1 408/);
  socket.destroy();
});

test('queued work is dropped when its client hangs up', async (t) => {
  const { app, providers, url } = await listening(t);
  // Four held calls fill Open-Meteo's places, so what comes next has to queue.
  const held = [];
  await new Promise((resolve) => {
    providers.set('weather', () => new Promise((release) => held.push(release) === 4 && resolve()));
    for (const lat of [1, 2, 3, 4]) void app.inject(`/weather?lat=${lat}&lon=0`).then();
  });
  providers.restore();

  const leaver = new AbortController();
  const arrived = once(app.server, 'request');
  fetch(`${url}/weather?lat=5&lon=0`, { signal: leaver.signal }).catch(() => undefined);
  const [, response] = await arrived;
  leaver.abort();
  await once(response, 'close');
  const stayer = fetch(`${url}/weather?lat=6&lon=0`);
  for (const release of held) release({ status: 500, body: '' });
  const reply = await stayer;
  assert.deepEqual([reply.status, reply.headers.has('date'), providers.calls()], [200, true, 5]);
  app.server.closeAllConnections();
});
