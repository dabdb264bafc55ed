import fc from 'fast-check';
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { Allowance } from '../src/upstream/allowance';
import { Quota } from '../src/upstream/quota';
import { DAY, HOUR, MINUTE, SECOND } from '../src/util/time';
import { weatherOf } from '../support/crowd';
import { fakeClock, SEEDED } from './harness';
import { sleep, startMorning } from './morning';
import { virtualTime } from './virtualTime';

/** A morning that starts at 10:00 UTC, in which every request is for a new place. */
async function startDay(t, environment) {
  const { ask, run } = await startMorning(t, { answer: async () => undefined, environment });
  let places = 0;
  const wait = (ms) => run(sleep(ms), ms);
  const askOnce = (person) => run(ask(person, weatherOf(places++)));

  /** Within the rate by the minute. Gives how many of the requests reached the provider. */
  async function served(count, personOf) {
    let reached = 0;
    for (let first = 0; first < count; first += 25) {
      const turns = Array.from({ length: 25 }, (_, at) => personOf(first + at));
      const replies = await run(Promise.all(turns.map((one) => ask(one, weatherOf(places++)))));
      reached += replies.filter(({ status }) => status === 404).length;
      await wait(6 * SECOND);
    }
    return reached;
  }
  return { served, askOnce, wait };
}

const oneClient = () => 1;
const manyClients = (turn) => turn % 1000;

test("a client that never stops gets 200 of Open-Meteo's calls an hour", async (t) => {
  const { served, askOnce, wait } = await startDay(t);
  assert.equal(await served(750, oneClient), 200);
  const { status, retryAfter } = await askOnce(1);
  assert.deepEqual([status, retryAfter], [503, '300']);
  assert.equal((await askOnce(2)).status, 404);
  await wait(HOUR);
  assert.equal(await served(250, oneClient), 200);
});

test("Open-Meteo's free hour and day are never passed, and start again at midnight", async (t) => {
  const { served, askOnce, wait } = await startDay(t);
  for (const expected of [5000, 5000]) {
    assert.equal(await served(5100, manyClients), expected);
    await wait(HOUR - (Date.now() % HOUR));
  }
  await wait(DAY - (Date.now() % DAY) - MINUTE);
  const { status, retryAfter } = await askOnce(1);
  assert.deepEqual([status, retryAfter], [503, '60']);
  await wait(MINUTE);
  assert.equal((await askOnce(1)).status, 404);
});

for (const [name, value] of Object.entries({
  OPEN_METEO_KEY: 'paid',
  OPEN_METEO_CALLS_PER_MINUTE: '601',
  RATE_LIMIT_PER_MINUTE: '1500',
})) {
  test(`with ${name}=${value}, one address may have more`, async (t) => {
    const { served } = await startDay(t, { [name]: value });
    assert.equal(await served(500, oneClient), 500);
  });
}

test('a client with no calls left spoils no call that another is waiting for', async (t) => {
  const run = virtualTime(t);
  const quota = new Quota({ perHour: 9, perDay: 9, perClientHour: 1 });
  quota.count('spent');
  const waiters = ['spent', 'other'].map((client) => ({ client, arrivedAt: performance.now() }));
  await run(new Allowance({ calls: 1, perMs: SECOND, quota }).turnFor(waiters));
  assert.ok(quota.waitMs('other') > 0);
});

test('a call is allowed exactly when it breaks no limit, and else once its wait is over', (t) => {
  const clock = fakeClock(t);
  const upTo = (max) => fc.integer({ min: 1, max });
  const limits = fc.record({ perHour: upTo(4), perDay: upTo(12), perClientHour: upTo(3) });
  const requests = fc.array(fc.tuple(fc.nat(2), fc.oneof(fc.nat(MINUTE), fc.nat(2 * HOUR))), {
    size: '+1',
  });
  const property = fc.property(limits, requests, (limit, all) => {
    const [quota, calls] = [new Quota(limit), []];
    function isAllowed(client, now) {
      const within = (ms) => calls.filter(({ at }) => at >= now - (now % ms));
      return (
        within(HOUR).length < limit.perHour &&
        within(DAY).length < limit.perDay &&
        within(HOUR).filter((call) => call.client === client).length < limit.perClientHour
      );
    }
    for (const [client, afterMs] of all) {
      clock.jump(afterMs);
      const [now, waitMs] = [Date.now(), quota.waitMs(client)];
      assert.ok(isAllowed(client, now + waitMs));
      if (waitMs) assert.ok(!isAllowed(client, now + waitMs - 1));
      else {
        quota.count(client);
        calls.push({ client, at: now });
      }
    }
  });
  fc.assert(property, SEEDED);
});
