import assert from 'node:assert/strict';
import { test } from 'node:test';

import { HOUR } from '../src/util/time';
import { fakeClock, startBoard } from './harness';

test('off loopback, only what is known to have come over TLS is answered', async (t) => {
  const { send } = await startBoard(t, {
    environment: { HOST: '0.0.0.0', TRUST_PROXY: '10.0.0.0/8' },
  });
  const status = async (url, remoteAddress, proto) => {
    const headers = proto === undefined ? {} : { 'x-forwarded-proto': proto };
    return (await send('GET', url, { remoteAddress, headers })).status;
  };
  for (const [peer, proto, expected] of [
    ['10.1.2.3', 'https', 200],
    ['10.1.2.3', 'HTTPS', 200],
    ['10.1.2.3', 'https, https', 200],
    ...[undefined, '', 'http', 'HTTP', 'http, https', 'https,http', 'ws'].map((proto) => [
      '10.1.2.3',
      proto,
      403,
    ]),
    ['203.0.113.9', undefined, 403],
    ['203.0.113.9', 'https', 403],
    ['127.0.0.1', undefined, 403],
  ]) {
    assert.equal(await status('/news/sources', peer, proto), expected, `${peer} ${proto}`);
  }
  const paths = ['/health', '/', '/health/../assets', '/nowhere'];
  assert.deepEqual(
    await Promise.all(paths.map((path) => status(path, '203.0.113.9'))),
    [200, 403, 403, 403],
  );
});

test('on loopback, what a proxy received in the clear is refused', async (t) => {
  const { get } = await startBoard(t);
  assert.equal((await get('/assets', { 'x-forwarded-proto': 'HTTP' })).status, 403);
  assert.equal((await get('/assets', { 'x-forwarded-proto': 'https' })).status, 200);
});

async function limitedToOne(t, TRUST_PROXY) {
  const { send, log } = await startBoard(t, {
    environment: { TRUST_PROXY, RATE_LIMIT_PER_MINUTE: '1' },
  });
  async function statuses(remoteAddress, ...chains) {
    const seen = [];
    for (const chain of chains) {
      const headers = chain && { 'x-forwarded-for': chain };
      seen.push((await send('GET', '/assets', { remoteAddress, headers })).status);
    }
    return seen;
  }
  return { statuses, log };
}

for (const TRUST_PROXY of ['', 'true', '127.0.0.0/8, ::1']) {
  test(`with TRUST_PROXY=${TRUST_PROXY}, the client is who a local proxy says`, async (t) => {
    const { statuses } = await limitedToOne(t, TRUST_PROXY);
    const chains = ['203.0.113.1', '203.0.113.2', '198.51.100.7, 203.0.113.2'];
    assert.deepEqual(await statuses('127.0.0.1', ...chains), [200, 200, 429]);
  });
}

for (const [TRUST_PROXY, peer] of [
  ['', '198.51.100.7'],
  ['false', '127.0.0.1'],
]) {
  test(`with TRUST_PROXY=${TRUST_PROXY}, ${peer} cannot choose its address`, async (t) => {
    const { statuses } = await limitedToOne(t, TRUST_PROXY);
    assert.deepEqual(await statuses(peer, '203.0.113.1', '203.0.113.2'), [200, 429]);
  });
}

test('a local proxy that names no client is pointed out', async (t) => {
  fakeClock(t).advance(HOUR);
  const { statuses, log } = await limitedToOne(t, '');
  await statuses('::1', undefined, undefined, undefined);
  assert.equal(log.length, 1);
  assert.match(log[0], /X-Forwarded-For/);
});

test('one client cannot register enough devices to push out the others', async (t) => {
  const clock = fakeClock(t);
  const { send } = await startBoard(t);
  const register = (remoteAddress) => send('POST', '/push/devices', { remoteAddress });
  const replies = await Promise.all(Array.from({ length: 32 }, () => register('203.0.113.1')));
  assert.equal(replies.filter(({ status }) => status === 201).length, 30);
  assert.deepEqual([replies[31].status, replies[31].headers['retry-after']], [429, '3600']);
  assert.equal((await register('203.0.113.2')).status, 201);
  clock.advance(HOUR + 1);
  assert.equal((await register('203.0.113.1')).status, 201);
});
