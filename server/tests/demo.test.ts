import assert from 'node:assert/strict';
import { test } from 'node:test';

import { FEATURED } from '../src/assets/catalogue';
import { startDemoProviders } from '../src/demo/providers';
import { MINUTE } from '../src/util/time';
import { fakeClock, startBoard } from './harness';

async function startDemo(t, now) {
  const clock = fakeClock(t, now);
  const { environment, close } = await startDemoProviders();
  t.after(close);
  const { get } = await startBoard(t, { environment });
  return { clock, quotes: async (symbols) => (await get(`/quotes?symbols=${symbols}`)).body };
}

test('sample prices move from one poll to the next, even on a Sunday night', async (t) => {
  const { clock, quotes } = await startDemo(t, '2026-07-12T03:00Z');
  const before = await quotes('EURUSD,GOLD,SPX');
  clock.advance(MINUTE);
  const after = await quotes('EURUSD,GOLD,SPX');
  const moved = after.map(({ price }, at) => price.toFixed(4) !== before[at].price.toFixed(4));
  assert.deepEqual(moved, [true, true, false]);
  assert.deepEqual(
    after.map(({ marketState }) => marketState),
    ['open', 'open', 'closed'],
  );
});

test('every featured asset has a sample quote with a believable change', async (t) => {
  const { quotes } = await startDemo(t, '2026-07-06T14:00Z');
  for (const { symbol } of FEATURED) {
    const [{ changePct, spark }] = await quotes(symbol);
    assert.ok(Math.abs(changePct) < 5 && spark.length > 1, symbol);
  }
});
