import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';

import { DAY } from '../src/util/time';
import { fakeClock, startBoard } from './harness';

const SEVEN = { time: '07:00', timeZone: 'Europe/London' };

async function register(t) {
  const { send } = await startBoard(t);
  const headers = { 'content-type': 'application/x-www-form-urlencoded' };
  const { status, body } = await send('POST', '/push/devices', { headers });
  assert.equal(status, 201);
  const device = `/push/devices/${body.id}`;
  return {
    put: (payload) => send('PUT', `${device}/schedule`, { payload }),
    remove: async (part = '') => (await send('DELETE', device + part)).status,
  };
}

test('a device is registered, scheduled, cancelled and forgotten', async (t) => {
  const { put, remove } = await register(t);
  assert.equal((await put(SEVEN)).status, 204);
  assert.deepEqual([await remove('/schedule'), await remove('/schedule')], [204, 204]);
  assert.equal((await put(SEVEN)).status, 204);
  assert.deepEqual([await remove(), await remove(), await remove('/schedule')], [204, 204, 204]);
  assert.equal((await put(SEVEN)).status, 404);
});

test('a record expires 60 days after it was last renewed', async (t) => {
  const clock = fakeClock(t);
  const { put } = await register(t);
  const statuses = [];
  for (const days of [59, 59, 61]) {
    // The store rereads its clock only after a timer's turn.
    await sleep(5);
    clock.advance(days * DAY);
    statuses.push((await put(SEVEN)).status);
  }
  assert.deepEqual(statuses, [204, 204, 404]);
});

test('a bad schedule names its field, and a large one is refused', async (t) => {
  const { put } = await register(t);
  for (const [payload, field] of [
    [{ ...SEVEN, time: '24:00' }, 'time'],
    [{ time: '07:00' }, 'timeZone'],
    [{ ...SEVEN, timeZone: 'Mars/Olympus' }, 'timeZone'],
    [[], 'body'],
  ]) {
    const { status, body } = await put(payload);
    assert.deepEqual([status, body.message.split(' ')[0]], [400, field]);
  }
  assert.equal((await put({ ...SEVEN, padding: 'x'.repeat(1024) })).status, 413);
});
