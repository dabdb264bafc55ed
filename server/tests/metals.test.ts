import fc from 'fast-check';
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { deriveChart } from '../src/quotes/derived';
import { MINUTE } from '../src/util/time';
import { chart, startMarket } from './charts';
import { pick, SEEDED, unix } from './harness';

const GRAMS = 31.1034768;
const at = (time) => `2026-07-${time}Z`;
const assertClose = (actual, expected) =>
  [actual].flat().forEach((value, place, all) => {
    assert.equal(all.length, [expected].flat().length);
    assert.ok(
      Math.abs(value / [expected].flat()[place] - 1) < 1e-6,
      `${actual} is not ${expected}`,
    );
  });

/** A chart whose last bar is its quote. */
function series(meta, bars) {
  const [time, regularMarketPrice] = Object.entries(bars).at(-1);
  return chart(
    { regularMarketPrice, regularMarketTime: unix(at(time)), ...meta },
    Object.fromEntries(Object.entries(bars).map(([stamp, close]) => [at(stamp), close])),
  );
}
const rates = (meta, bars) =>
  series({ exchangeTimezoneName: 'Europe/London', currency: 'EUR', ...meta }, bars);

const GOLD = series({ previousClose: 3000 }, { '06T10:00': 3100, '06T14:30': 3200 });
const USDEUR = rates(
  { previousClose: 0.8 },
  { '06T10:00': 0.85, '06T14:30': 0.9, '06T15:00': 0.95 },
);

test('gold in euros a gram takes the rate at the time of each price', async (t) => {
  const { quote, history } = await startMarket(t, at('06T15:00'), { GOLD, USDEUR });
  const gram = await quote('GOLD:EUR:G');
  assertClose([gram.price, gram.previousClose, gram.changePct], [2880 / GRAMS, 2400 / GRAMS, 20]);
  assert.deepEqual(pick(gram, 'unit', 'quotedAt', 'dayLow'), [
    'EUR/g',
    at('06T14:30:00.000'),
    undefined,
  ]);
  const { points } = await history('GOLD:EUR:OZ', '1D');
  assertClose(
    points.map(({ price }) => price),
    [3100 * 0.85, 2880],
  );
});

test('when the rate is the older, the price is as of the rate', async (t) => {
  const stalled = rates({ previousClose: 0.8 }, { '06T10:00': 0.85 });
  const { quote } = await startMarket(t, at('06T15:00'), { GOLD, USDEUR: stalled });
  assert.deepEqual(pick(await quote('GOLD:EUR:OZ'), 'price', 'quotedAt'), [
    2635,
    at('06T10:00:00.000'),
  ]);
});

test('dollars by the 10 grams need no rate', async (t) => {
  const { providers, quote } = await startMarket(t, at('06T15:00'), { GOLD });
  const { price, unit } = await quote('GOLD:USD:10G');
  assertClose(price, 32_000 / GRAMS);
  assert.deepEqual([unit, providers.calls()], ['USD/10 g', 1]);
});

test("on Mumbai's morning, the rate's day has turned and the future's has not", async (t) => {
  const gold = series({ previousClose: 3000 }, { '07T10:00': 3100, '08T01:00': 3200 });
  const today = { '08T01:00': 90, '08T01:30': 91 };
  const USDINR = ({ url }) =>
    url.searchParams.get('range') === '1d'
      ? rates({ previousClose: 88 }, today)
      : rates({ range: '5d' }, { '06T22:45': 80, '07T10:00': 85, '07T22:45': 88, ...today });
  const { quote } = await startMarket(t, at('08T01:30'), { GOLD: gold, USDINR });
  assert.deepEqual(pick(await quote('GOLD:INR:OZ'), 'previousClose', 'spark'), [
    3000 * 80,
    [3100 * 85, 3200 * 90],
  ]);
});

test('a daily chart pairs the closes of the same trading day, from the first that both have', async (t) => {
  const month = (chartPreviousClose) => ({ range: '1mo', chartPreviousClose });
  const { history } = await startMarket(t, at('06T15:00'), {
    GOLD: series(month(900), {
      '01T04:00': 1000,
      '02T04:00': 2000,
      '03T04:00': 3000,
      '06T14:30': 4000,
    }),
    USDEUR: rates(month(0.5), { '01T23:00': 0.6, '02T23:00': 0.7, '06T14:30': 0.8 }),
  });
  const { points, baseline } = await history('GOLD:EUR:OZ', '1M');
  assert.equal(baseline, 500);
  assert.deepEqual(
    points.map(({ day, price }) => [day, price]),
    [
      ['2026-07-02', 1200],
      ['2026-07-03', 2100],
      ['2026-07-06', 3200],
    ],
  );
});

test('it is stale, unavailable or not found when its rate is', async (t) => {
  const { providers, clock, quote } = await startMarket(t, at('06T15:00'), { GOLD, USDEUR });
  const { fetchedAt } = await quote('GOLD:EUR:G');
  clock.advance(MINUTE);
  providers.set('quotes:USDEUR', 500);
  providers.set('quotes:USDGBP', 500);
  providers.set('quotes:USDAED', {
    status: 404,
    body: { chart: { error: { code: 'Not Found' } } },
  });
  assert.deepEqual(pick(await quote('GOLD:EUR:G'), 'stale', 'fetchedAt'), [true, fetchedAt]);
  assert.equal((await quote('GOLD:GBP:G')).unavailable, true);
  assert.equal((await quote('GOLD:AED:G')).notFound, true);
});

const price = fc.integer({ min: 1, max: 5e7 }).map((ticks) => ticks / 1e3);
const leg = fc
  .record({
    baseline: price,
    bars: fc.uniqueArray(fc.tuple(fc.nat(200), price), { minLength: 1, selector: ([bar]) => bar }),
  })
  .map(({ baseline, bars }) => {
    const points = bars
      .map(([bar, price]) => ({ time: bar * 5 * MINUTE, price }))
      .sort((a, b) => a.time - b.time);
    return { baseline, points, last: points.at(-1), zone: ['UTC', 0] };
  });

test('any derived chart carries the older time, and each point is the product at its own time', () => {
  fc.assert(
    fc.property(leg, leg, (future, rate) => {
      const { last, points } = deriveChart(future, rate, 1, '1D');
      assert.equal(last.time, Math.min(future.last.time, rate.last.time));
      const asOf = ({ points }, time) => points.filter((point) => point.time <= time).at(-1).price;
      for (const { time, price } of points) {
        assert.ok(time <= last.time);
        assertClose(price, asOf(future, time) * asOf(rate, time));
      }
    }),
    SEEDED,
  );
});

test('any derived move compounds the two moves, whatever the weight', () => {
  fc.assert(
    fc.property(leg, price, price, (future, now, baseline) => {
      const rate = { ...future, baseline, last: { ...future.last, price: now } };
      const [ounce, gram] = [1, 1 / GRAMS].map((ounces) => deriveChart(future, rate, ounces, '1D'));
      const growth = (future.last.price / future.baseline) * (now / baseline);
      assertClose(
        [ounce, gram].map(({ last, baselines }) => last.price / baselines[0]),
        [growth, growth],
      );
      assertClose(gram.last.price * GRAMS, ounce.last.price);
    }),
    SEEDED,
  );
});
