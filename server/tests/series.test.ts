import fc from 'fast-check';
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { withoutNoise, withoutStrays } from '../src/quotes/series';
import { DAY, MINUTE, toIso } from '../src/util/time';
import { chart, startMarket } from './charts';
import { pick, SEEDED, unix } from './harness';

const NOW = '2026-07-06T15:00Z';
const pricesOf = ({ points }) => points.map(({ price }) => price);
const barsOf = (closes) =>
  Object.fromEntries(
    closes.map((close, bar) => [toIso(Date.parse('2026-07-06T14:00Z') + bar * MINUTE), close]),
  );

for (const [name, before, closes, price, kept] of [
  ['a bar in pence is dropped', 8000, [8010, 802_500, 8020], 8020, [8010, 8020]],
  ['a bar in pounds is dropped', 8000, [8010, 80.25, 8020], 8020, [8010, 8020]],
  ['a stray first bar is dropped', 8000, [802_500, 8010, 8020], 8020, [8010, 8020]],
  ['a stray last bar is dropped', 8000, [8010, 8020, 802_500], 8020, [8010, 8020]],
  ['a crash stays', 8000, [8010, 200, 190], 190],
  ['a crash in the last bar stays', 8000, [8010, 8020, 200], 200],
  ['a split after the first bar stays', 8000, [8010, 80, 81], 81],
  ['each step of a collapse stays', 8000, [8010, 200, 5], 5],
  ['a sharp dip stays', 8000, [8010, 3000, 7900], 7900],
]) {
  test(`in chart and sparkline, ${name}`, async (t) => {
    const reply = chart({ previousClose: before, regularMarketPrice: price }, barsOf(closes));
    const { quote, history } = await startMarket(t, NOW, { FTSE100: reply });
    assert.deepEqual(pick(await quote('FTSE100'), 'spark', 'previousClose'), [
      kept ?? closes,
      before,
    ]);
    assert.deepEqual(pricesOf(await history('FTSE100', '1D')), kept ?? closes);
  });
}

test('a price in the wrong unit gives way to the last bar', async (t) => {
  const reply = chart({ previousClose: 8000, regularMarketPrice: 802_500 }, barsOf([8010, 8020]));
  const { quote } = await startMarket(t, NOW, { FTSE100: reply });
  assert.deepEqual(pick(await quote('FTSE100'), 'price', 'change'), [8020, 20]);
});

test('any calm series loses exactly its one bar in the wrong unit', () => {
  const calm = fc.array(fc.integer({ min: 500, max: 2000 }), { minLength: 3, maxLength: 30 });
  fc.assert(
    fc.property(calm, fc.nat(), fc.constantFrom(100, 0.01), (prices, place, factor) => {
      const points = prices.map((price, time) => ({ time, price }));
      const at = place % points.length;
      const spoilt = points.with(at, { time: at, price: prices[at] * factor });
      assert.deepEqual(withoutStrays(points, 1000, 1000), points);
      assert.deepEqual(withoutStrays(spoilt, 1000, 1000), points.toSpliced(at, 1));
    }),
    SEEDED,
  );
});

test("a chart's last point has the quote's digits", async (t) => {
  const reply = chart({ regularMarketPrice: 157.1234 }, barsOf([157, Math.fround(157.1234)]));
  const { history } = await startMarket(t, NOW, { USDJPY: reply });
  assert.deepEqual(pricesOf(await history('USDJPY', '1D')), [157, 157.1234]);
  for (const price of [0.00663, 1.15915, 8025.37, 97_208.17, 0.00000871]) {
    assert.equal(withoutNoise(Math.fround(price)), price);
  }
});

for (const [symbol, exchangeTimezoneName, monday] of [
  ['EURUSD', 'Europe/London', '2026-06-28T23:00Z'],
  ['GOLD', 'America/New_York', '2026-06-29T04:00Z'],
  ['SPX', 'America/New_York', '2026-06-29T13:30Z'],
  ['ASX200', 'Australia/Sydney', '2026-06-29T00:00Z'],
]) {
  test(`a daily point of ${symbol} names the exchange's day`, async (t) => {
    const reply = chart({ exchangeTimezoneName, range: '1mo' }, { [monday]: 101 });
    const { history } = await startMarket(t, NOW, { [symbol]: reply });
    assert.equal((await history(symbol, '1M')).points[0].day, '2026-06-29');
  });
}

const NOT_FOUND = { status: 404, body: { chart: { result: null, error: { code: 'Not Found' } } } };

for (const [name, reply] of [
  ['one "Not Found"', NOT_FOUND],
  ['a quote dated 2096', chart({ regularMarketTime: unix('2096-01-01T00:00Z') })],
]) {
  test(`after ${name} the last good quote is stale, until the next poll`, async (t) => {
    const { providers, clock, quote } = await startMarket(t, NOW);
    const good = await quote('DAX');
    providers.set('quotes', reply);
    clock.advance(MINUTE);
    assert.deepEqual(await quote('DAX'), { ...good, stale: true });
    providers.restore();
    clock.advance(MINUTE);
    assert.deepEqual(pick(await quote('DAX'), 'marketState', 'stale'), ['open', undefined]);
  });
}

test('a symbol that stays away for days is not found', async (t) => {
  const { providers, clock, quote } = await startMarket(t, NOW);
  await quote('DAX');
  providers.set('quotes', NOT_FOUND);
  clock.advance(5 * DAY);
  assert.equal((await quote('DAX')).notFound, true);
});

test('a bar from the future is dropped', async (t) => {
  const reply = chart({}, { ...barsOf([101, 102]), '2096-01-01T00:00Z': 103 });
  const { quote } = await startMarket(t, NOW, { DAX: reply });
  assert.deepEqual((await quote('DAX')).spark, [101, 102]);
});
