import { ASSET_KINDS, rangesOf } from '@morning-board/contract';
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
  return {
    clock,
    get,
    quotes: async (symbols) => (await get(`/quotes?symbols=${encodeURIComponent(symbols)}`)).body,
  };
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

test('every kind has each of its charts, ending at its quote', async (t) => {
  const { get, quotes } = await startDemo(t, '2026-11-03T07:00Z');
  for (const kind of ASSET_KINDS) {
    const { symbol } = FEATURED.findLast((asset) => asset.kind === kind);
    const [{ price }] = await quotes(symbol);
    for (const range of rangesOf(kind)) {
      const { points, baseline } = (await get(`/history?symbol=${symbol}&range=${range}`)).body;
      assert.ok(points.length > 15 && baseline > 0, `${symbol} ${range}`);
      assert.ok(Math.abs(points.at(-1).price / price - 1) < 1e-3, `${symbol} ${range}`);
    }
  }
});

test("daily bars are stamped at the start of the exchange's day, as real ones are", async (t) => {
  const { get } = await startDemo(t, '2026-11-04T15:00Z');
  const stamps = async (symbol) =>
    (await get(`/history?symbol=${symbol}&range=1M`)).body.points
      .filter(({ day }) => day === '2026-10-19' || day === '2026-11-02')
      .map(({ time }) => time.slice(5, 16));
  assert.deepEqual(await stamps('EURUSD'), ['10-18T23:00', '11-02T00:00']);
  assert.deepEqual(await stamps('GOLD'), ['10-19T04:00', '11-02T05:00']);
  assert.deepEqual(await stamps('SPX'), ['10-19T13:30', '11-02T14:30']);
});

test('on a European morning the demo has futures and an after-hours price', async (t) => {
  const { clock, quotes } = await startDemo(t, '2026-07-07T06:00Z');
  const names = async () => (await quotes('SPX,SHARE:AAPL')).map((quote) => quote.outOfHours?.name);
  assert.deepEqual(await names(), ['Futures', 'After hours']);
  clock.advance(300 * MINUTE);
  assert.deepEqual(await names(), ['Futures', 'Pre-market']);
});
