import { headlinesSchema } from '@morning-board/contract';
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { brotliCompressSync, gzipSync } from 'node:zlib';

import { mayRedirect } from '../src/upstream/transport';
import { HOUR, MINUTE } from '../src/util/time';
import { generateFeeds } from '../support/feeds';
import { item, rss } from './feeds';
import { fakeClock, folderWith, startBoard } from './harness';

const WORLD = '/news?categories=world';
const titles = ({ body }) => body.map(({ title }) => title);
const publishers = ({ body }) => [...new Set(body.map(({ sourceName }) => sourceName))].sort();
const withFeeds = (t, count) => startBoard(t, { feeds: generateFeeds(count, 40) });

test("each source's newest ten come newest first, under ids that last", async (t) => {
  const clock = fakeClock(t);
  const { get } = await withFeeds(t, 3);
  const headlines = headlinesSchema.parse((await get(WORLD)).body);
  const times = headlines.map(({ publishedAt }) => publishedAt);
  assert.deepEqual(times, times.toSorted().reverse());
  const ids = headlines.map(({ id }) => id);
  assert.equal(new Set(ids).size, 30);
  clock.advance(10 * MINUTE);
  assert.deepEqual(
    (await get(WORLD)).body.map(({ id }) => id),
    ids,
  );
});

test('the newest ten are found wherever they stand, and a repeated link counts once', async (t) => {
  const { providers, get } = await withFeeds(t, 1);
  const days = Array.from({ length: 12 }, (_, day) =>
    item({ title: `${day + 1}`, date: `${day + 1} Jan 2020` }),
  );
  providers.set('news', { body: rss(...days, days[11]) });
  assert.equal(titles(await get(WORLD)).join(), '12,11,10,9,8,7,6,5,4,3');
});

test('sources narrow the categories, and ids that have gone are ignored', async (t) => {
  const { get } = await startBoard(t);
  const world = ['Harbour Post', 'Meridian Wire', 'Northlight Daily'];
  for (const [query, expected] of [
    ['categories=World, gone', world],
    ['categories=world&sources=', world],
    ['categories=world&sources=gone', world],
    ['categories=world&sources=gone,HARBOUR-POST,deep-orbit', ['Harbour Post']],
    ['categories=health,culture', ['Pulse Review', 'Stage & Page']],
    ['sources=deep-orbit', ['Deep Orbit']],
    ['categories=gone', []],
  ]) {
    assert.deepEqual(publishers(await get(`/news?${query}`)), expected, query);
  }
});

test('the catalogue is listed without its addresses', async (t) => {
  const { get } = await withFeeds(t, 1);
  const { body } = await get('/news/sources');
  assert.deepEqual(body, [{ id: 'feed-0', name: 'Sample Feed 0', category: 'world' }]);
});

/** A publisher that answers "not modified" to anyone who quotes its validators. */
const conditional = (body) => {
  const validators = { etag: '"v1"', 'last-modified': 'Mon, 06 Jul 2026 06:00:00 GMT' };
  return ({ headers }) =>
    headers['if-none-match'] === validators.etag &&
    headers['if-modified-since'] === validators['last-modified']
      ? { status: 304, body: '' }
      : { headers: validators, body };
};

test('an unchanged feed is not downloaded again, and is not stale', async (t) => {
  const clock = fakeClock(t);
  const { providers, get } = await withFeeds(t, 1);
  providers.set('news', conditional(rss(item())));
  const first = await get(WORLD);
  clock.advance(14 * MINUTE);
  assert.deepEqual((await get(WORLD)).body, first.body);
  assert.equal(providers.lastCall('news').headers['if-none-match'], '"v1"');
});

for (const [encoding, compress] of Object.entries({ gzip: gzipSync, br: brotliCompressSync })) {
  test(`a feed in ${encoding} is read, and so is a 304 that repeats the header`, async (t) => {
    const clock = fakeClock(t);
    const { providers, get } = await withFeeds(t, 1);
    const headers = { 'content-encoding': encoding };
    providers.set('news', { headers, body: compress(rss(item())) });
    const first = await get(WORLD);
    assert.deepEqual(titles(first), ['A story']);
    providers.set('news', { status: 304, headers, body: '' });
    clock.advance(14 * MINUTE);
    assert.deepEqual((await get(WORLD)).body, first.body);
  });
}

test('an item more than an hour ahead waits until its time', async (t) => {
  const clock = fakeClock(t, '2026-07-06T07:00Z');
  const { providers, get } = await withFeeds(t, 1);
  const dates = { Soon: '2026-07-06T07:10Z', Later: '2026-07-06T09:00Z', Week: '2026-07-13' };
  const items = Object.entries(dates).map(([title, date]) => item({ title, date }));
  providers.set('news', conditional(rss(...items)));
  assert.deepEqual(titles(await get(WORLD)), ['Soon']);
  clock.advance(2 * HOUR);
  assert.deepEqual(titles(await get(WORLD)), ['Later', 'Soon']);
});

test('a slow feed is left out, goes on loading, and is there the next time', async (t) => {
  const { providers, get } = await withFeeds(t, 2);
  let release;
  providers.set('news:feed-1', () => new Promise((resolve) => (release = resolve)));
  const partial = await get(WORLD);
  assert.deepEqual([partial.headers['x-partial'], publishers(partial)], ['1', ['Sample Feed 0']]);

  release({ body: rss(item()) });
  const whole = await get(WORLD);
  assert.deepEqual([whole.headers['x-partial'], publishers(whole).length], [undefined, 2]);
  assert.equal(providers.calls(), 2);
});

test('a broken, refusing or oversized feed costs only itself', async (t) => {
  const { providers, get } = await withFeeds(t, 5);
  const oversized = rss(item(), ' '.repeat(5 * 1024 * 1024));
  providers.set('news:feed-1', 'html');
  providers.set('news:feed-2', 429);
  providers.set('news:feed-3', { body: oversized });
  providers.set('news:feed-4', {
    headers: { 'content-encoding': 'gzip' },
    body: gzipSync(oversized),
  });
  assert.equal((await get('/news?sources=feed-1,feed-2,feed-3,feed-4')).status, 502);
  assert.deepEqual(publishers(await get(WORLD)), ['Sample Feed 0']);
});

test('a reply says when a feed failed with nothing to stand in for it', async (t) => {
  const clock = fakeClock(t);
  const { providers, get } = await withFeeds(t, 2);
  const read = async () => {
    clock.advance(10 * MINUTE);
    const { headers, body } = await get(WORLD);
    return [headers['x-failed'], [...new Set(body.map(({ sourceId }) => sourceId))].sort()];
  };
  providers.set('news:feed-1', 500);
  assert.deepEqual(await read(), ['1', ['feed-0']]);
  providers.restore();
  assert.deepEqual(await read(), [undefined, ['feed-0', 'feed-1']]);
  providers.set('news:feed-1', 500);
  assert.deepEqual(await read(), [undefined, ['feed-0', 'feed-1']]);
});

for (const [what, body] of Object.entries({
  'no items': rss(),
  'no readable date': rss(item({ date: '6 Jul 2026 08:00 XYZT' })),
  'no bytes': '',
})) {
  test(`a feed with ${what} has failed, and its last headlines stay`, async (t) => {
    const clock = fakeClock(t);
    const { providers, get } = await withFeeds(t, 2);
    const good = await get('/news?sources=feed-0');
    providers.set('news', { body });
    clock.advance(10 * MINUTE);
    const kept = await get('/news?sources=feed-0');
    assert.deepEqual([titles(kept), kept.body[0].stale], [titles(good), true]);
    assert.equal((await get('/news?sources=feed-1')).status, 502);
  });
}

test('a feed that moved is followed, but not for ever', async (t) => {
  const { providers, get } = await withFeeds(t, 3);
  const movedTo = (id) => ({ status: 301, headers: { location: `/feeds/${id}` }, body: '' });
  providers.set('news:feed-0', movedTo('feed-1'));
  providers.set('news:feed-2', movedTo('feed-2'));
  assert.equal((await get('/news?sources=feed-0')).body.length, 10);
  assert.equal((await get('/news?sources=feed-2')).status, 502);
});

test('a feed that redirects through a cookie check loads', async (t) => {
  const { providers, get } = await withFeeds(t, 2);
  const redirect = (location, more) => ({ status: 302, headers: { location, ...more }, body: '' });
  providers.set('news:feed-0', ({ headers }) =>
    headers.cookie === 'seen=1' ? { body: rss(item()) } : redirect('/feeds/check'),
  );
  const cookies = ['seen=1; Path=/; HttpOnly', 'other=1; Domain=elsewhere.example'];
  providers.set('news:check', redirect('/feeds/feed-0', { 'set-cookie': cookies }));
  assert.deepEqual(titles(await get('/news?sources=feed-0')), ['A story']);
  await get('/news?sources=feed-1');
  assert.equal(providers.lastCall('news:feed-1').headers.cookie, undefined);
});

test("a password in a feed's address is sent as its authorization", async (t) => {
  const { providers } = await withFeeds(t, 1);
  const url = `${providers.origin.replace('//', '//me:p%40ss@')}/feeds/feed-0`;
  const list = JSON.stringify([{ id: 'own', name: 'Own', category: 'world', url }]);
  const NEWS_SOURCES_FILE = `${folderWith(t, { list })}/list`;
  const { get } = await startBoard(t, { environment: { NEWS_SOURCES_FILE } });
  const { body } = await get(WORLD);
  assert.equal(body.length, 10);
  assert.equal(providers.lastCall('news').headers.authorization, `Basic ${btoa('me:p@ss')}`);
});

test('a redirect may not drop TLS or lead to this machine', () => {
  const allowed = (to) => mayRedirect(new URL('https://news.example/'), new URL(to));
  assert.ok(allowed('https://cdn.example/rss'));
  for (const to of ['http://news.example/', 'http://127.0.0.1/', 'https://[::1]/', 'data:,x']) {
    assert.ok(!allowed(to), to);
  }
});
