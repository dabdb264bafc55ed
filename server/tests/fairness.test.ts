import fc from 'fast-check';
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { Allowance } from '../src/upstream/allowance';
import { MINUTE, SECOND } from '../src/util/time';
import * as crowd from '../support/crowd';
import { SEEDED } from './harness';
import { sleep, startMorning } from './morning';
import { virtualTime } from './virtualTime';

test('five people in one house all get their route, a second apart', async (t) => {
  const { ask, meter, run } = await startMorning(t);
  assert.equal((await run(crowd.household(ask))).served, 5);
  assert.equal(meter.mostWithin(SECOND), 1);
});

test('a call that was slow to connect is still a second before the next', async (t) => {
  const handshakes = [400];
  const { ask, meter, run } = await startMorning(t, { connectMs: () => handshakes.pop() });
  assert.equal((await run(crowd.household(ask))).served, 5);
  assert.equal(meter.mostWithin(SECOND), 1);
});

test('a client that sends nine routes a second costs the others none of theirs', async (t) => {
  const { ask, meter, run } = await startMorning(t);
  const { served, slowestMs } = await run(crowd.besideRouteHog(ask));
  assert.deepEqual([served, meter.mostWithin(SECOND)], [30, 1]);
  assert.ok(slowestMs < 1500, `${slowestMs} ms`);
});

for (const [what, beside, atOnce] of [
  ['places', crowd.besidePlacesHog, 4],
  ['symbols', crowd.besideSymbolsHog, 40],
]) {
  for (const seconds of [0, 30]) {
    test(`600 ${what} asked for in ${seconds} s leave the others unaffected`, async (t) => {
      const { ask, meter, run } = await startMorning(t);
      const { served, slowestMs } = await run(beside(ask, seconds * SECOND));
      assert.equal(served, 20);
      assert.ok(slowestMs < 1000, `${slowestMs} ms`);
      assert.ok(meter.mostWithin(MINUTE) <= 600 && meter.mostAtOnce <= atOnce);
    });
  }
}

test('200 newcomers all have their route within four minutes', async (t) => {
  const { ask, meter, run } = await startMorning(t);
  const { lastServedMs, requests } = await run(crowd.newcomers(ask, 200, crowd.routeOf));
  assert.ok(lastServedMs < 4 * MINUTE && requests < 500, `${lastServedMs} ms, ${requests}`);
  assert.equal(meter.mostWithin(SECOND), 1);
});

test('2,000 newcomers all have their weather within five minutes', async (t) => {
  const { ask, meter, run } = await startMorning(t);
  const { lastServedMs, requests } = await run(crowd.newcomers(ask, 2000, crowd.weatherOf));
  assert.ok(lastServedMs < 5 * MINUTE && requests < 5000, `${lastServedMs} ms, ${requests}`);
  assert.deepEqual([meter.mostWithin(MINUTE), meter.mostAtOnce], [600, 4]);
});

test("refusals come at once, and bring clients back at the provider's rate", async (t) => {
  const { ask, run } = await startMorning(t);
  const people = Array.from({ length: 12 }, async (_, person) => {
    const askedAt = performance.now();
    const { status, retryAfter } = await ask(person, crowd.routeOf(person));
    return status === 200 ? [] : [[status, Number(retryAfter), performance.now() - askedAt < 100]];
  });
  assert.deepEqual(
    (await run(Promise.all(people))).flat(),
    [9, 10, 11, 13, 14].map((seconds) => [503, seconds, true]),
  );
});

test("one client's refusals do not lengthen another's wait", async (t) => {
  const { ask, run } = await startMorning(t);
  const flood = Array.from({ length: 100 }, (_, turn) => ask(99, crowd.routeOf(turn)));
  const others = Array.from({ length: 9 }, (_, person) => ask(person, crowd.routeOf(person)));
  await run(Promise.all([...flood, ...others]));
  const waits = (await Promise.all(others)).flatMap(({ retryAfter }) => retryAfter ?? []);
  assert.ok(waits.length > 0 && Math.max(...waits) < 20, `${waits}`);
});

test('what a greedy client queued is not kept waiting when another wants it too', async (t) => {
  const { ask, run } = await startMorning(t);
  const flood = Array.from({ length: 80 }, (_, turn) => ask(99, crowd.weatherOf(turn)));
  await run(sleep(100));
  const askedAt = performance.now();
  assert.equal((await run(ask(1, crowd.weatherOf(79)))).status, 404);
  assert.ok(performance.now() - askedAt < SECOND);
  await run(Promise.all(flood));
});

test('what a greedy client was refused is not refused to another', async (t) => {
  const { ask, run } = await startMorning(t);
  const flood = Array.from({ length: 200 }, (_, turn) => ask(99, crowd.weatherOf(turn)));
  assert.equal((await run(flood[199])).status, 503);
  assert.equal((await run(ask(1, crowd.weatherOf(199)))).status, 404);
  await run(Promise.all(flood));
});

test('a transport that never answers and ignores its signal holds nobody past 9 s', async (t) => {
  const { ask, run } = await startMorning(t, { answer: () => new Promise(() => undefined) });
  const askedAt = performance.now();
  const house = Array.from({ length: 7 }, (_, member) => ask(1, crowd.routeOf(member)));
  const statuses = (await run(Promise.all(house))).map(({ status }) => status);
  assert.deepEqual(statuses, Array(7).fill(504));
  assert.ok(performance.now() - askedAt < 9.2 * SECOND);
});

test('whoever asks and whenever, limits hold and everyone hears within 7 s', async (t) => {
  const run = virtualTime(t);
  const request = fc.record({ client: fc.nat(3), atMs: fc.nat(3000), takesMs: fc.nat(2000) });
  const limits = fc.record({
    calls: fc.integer({ min: 1, max: 6 }),
    perMs: fc.constantFrom(SECOND, MINUTE),
    atOnce: fc.integer({ min: 1, max: 4 }),
  });
  const property = fc.asyncProperty(
    limits,
    fc.array(request, { size: '+1' }),
    async (limit, all) => {
      const [allowance, meter] = [new Allowance(limit), new crowd.Meter()];
      const calls = all.map(async ({ client, atMs, takesMs }) => {
        await sleep(atMs);
        const arrivedAt = performance.now();
        const turn = await allowance.turnFor([{ client, arrivedAt, hasLeft: false }]);
        assert.ok(performance.now() - arrivedAt < 7.1 * SECOND);
        if (turn.end) await sleep(takesMs).then(meter.begin()).then(turn.end);
        else assert.ok(turn.retryAfterMs > 0);
      });
      await run(Promise.all(calls));
      assert.ok(meter.mostWithin(limit.perMs) <= limit.calls && meter.mostAtOnce <= limit.atOnce);
    },
  );
  await fc.assert(property, { ...SEEDED, numRuns: 40 });
});
