import { HISTORY_RANGES, historySchema, quotesSchema } from '@morning-board/contract';
import fc from 'fast-check';
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { CATALOGUE, findListing } from '../src/assets/catalogue';
import { toQuote } from '../src/quotes/quote';
import { yahooTicker } from '../src/quotes/yahooTickers';
import { MINUTE } from '../src/util/time';
import { chart } from './charts';
import { fakeClock, pick, SEEDED, startBoard } from './harness';

async function quoteFor(t, reply, symbol = 'SPX') {
  fakeClock(t, '2026-07-06T15:00Z');
  const { providers, get } = await startBoard(t);
  providers.set('quotes', reply);
  return quotesSchema.parse((await get(`/quotes?symbols=${symbol}`)).body)[0];
}

const NONE = [undefined, undefined];
const DAILY = { '2026-07-01T13:30Z': 50, '2026-07-02T13:30Z': null, '2026-07-06T13:30Z': 49 };
const noBase = { previousClose: null, range: '5d', chartPreviousClose: 80 };

for (const [name, meta, expected, bars, symbol] of [
  [
    'the previous close, not the open',
    { chartPreviousClose: 80 },
    [2, 2],
    { '2026-07-06T13:30Z': 101 },
  ],
  ['the close before a one-day window', { previousClose: null, chartPreviousClose: 96 }, [6, 6.25]],
  ['nothing when the window is longer', noBase, NONE],
  ['the last real close', { ...noBase, regularMarketPrice: 49 }, [-1, -2], DAILY],
  ['nothing when that close is weeks old', noBase, NONE, { '2026-06-01T13:30Z': 100 }],
  ['nothing when the base is zero', { previousClose: 0 }, NONE],
  ['nothing when the base is near zero', { previousClose: 0.0001 }, NONE],
  ['nothing when the base is in another unit', { previousClose: 10_000 }, NONE],
  ['a flat price', { previousClose: 102 }, [0, 0]],
  ['decimals, with no noise', { regularMarketPrice: 1.2501, previousClose: 1.25 }, [0.0001, 0.008]],
  ['a future below zero', { regularMarketPrice: -30, previousClose: 20 }, [-50, -250], {}, 'WTI'],
]) {
  test(`change is measured from ${name}`, async (t) => {
    const quote = await quoteFor(t, chart(meta, bars), symbol);
    assert.equal(typeof quote.price, 'number');
    assert.deepEqual(pick(quote, 'change', 'changePct'), expected);
  });
}

test('a zero price gives way to the last real one', async (t) => {
  const bars = { '2026-07-06T14:00Z': 104, '2026-07-06T14:05Z': 0 };
  const quote = await quoteFor(t, chart({ regularMarketPrice: 0 }, bars));
  assert.deepEqual(pick(quote, 'price', 'quotedAt'), [104, '2026-07-06T14:00:00.000Z']);
});

for (const [symbol, currency, unit] of [
  ['FTSE100', 'GBP', 'pts'],
  ['FTSE100', 'GBp', 'pence'],
  ['WHEAT', 'USX', 'US¢/bu'],
  ['WHEAT', null, 'US¢/bu'],
  ['GOLD', 'USD', 'USD/oz'],
  ['USDJPY', '', 'JPY'],
]) {
  test(`${symbol} in "${currency}" is in ${unit}, at the same price`, async (t) => {
    const quote = await quoteFor(t, chart({ currency }), symbol);
    assert.deepEqual(pick(quote, 'price', 'unit'), [102, unit]);
  });
}

test('the spark drops nulls and noise, and keeps both ends in 48 points', async (t) => {
  const bars = Array.from({ length: 200 }, (_, bar) => [
    new Date(Date.parse('2026-07-06T11:00Z') + bar * MINUTE).toISOString(),
    bar % 7 === 1 ? null : Math.fround(100 + bar / 100),
  ]);
  const { spark } = await quoteFor(t, chart({}, Object.fromEntries(bars)));
  assert.deepEqual([spark.length, spark[0], spark.at(-1)], [48, 100, 101.99]);
  assert.ok(spark.every((price) => price >= 100 && String(price).length <= 6));
});

test("the day's range holds the price, and a zero bound is no range", async (t) => {
  const meta = { regularMarketDayLow: 99, regularMarketDayHigh: 101 };
  assert.deepEqual(pick(await quoteFor(t, chart(meta)), 'dayLow', 'dayHigh'), [99, 102]);
  const unknown = await quoteFor(t, chart({ ...meta, regularMarketDayLow: 0 }));
  assert.deepEqual(pick(unknown, 'dayLow', 'dayHigh'), NONE);
});

const unknownSymbol = { chart: { result: null, error: { code: 'Not Found' } } };
for (const [name, reply, verdict] of [
  ["Yahoo's 404", { status: 404, body: unknownSymbol }, 'notFound'],
  ['a delisted symbol', chart({ regularMarketPrice: undefined, exchangeName: 'YHD' }), 'notFound'],
  ['a live symbol with no price', chart({ regularMarketPrice: null }), 'unavailable'],
  ["some other server's 404", { status: 404, body: '<h1>Not Found</h1>' }, 'unavailable'],
]) {
  test(`${name} is ${verdict}`, async (t) => {
    assert.deepEqual(await quoteFor(t, reply), { symbol: 'SPX', [verdict]: true });
  });
}

test('entries follow the request, and an unlisted symbol costs no call', async (t) => {
  const { providers, get } = await startBoard(t);
  const { body } = await get('/quotes?symbols= gold ,../NOPE,eurusd,GOLD,');
  assert.deepEqual(
    body.map(({ symbol }) => symbol),
    ['GOLD', '../NOPE', 'EURUSD', 'GOLD'],
  );
  assert.deepEqual(
    body.map(({ price }) => price > 0),
    [true, false, true, true],
  );
  assert.equal(body[1].notFound, true);
  assert.equal(providers.calls(), 2);
});

test('100 simultaneous clients make one call for each symbol', async (t) => {
  fakeClock(t, '2026-07-06T15:00Z');
  const { providers, get } = await startBoard(t, { latencyMs: 20 });
  const lists = ['SPX,GOLD,GOLD:EUR:G', 'GOLD:EUR:OZ,DAX,USDEUR', 'DAX,SHARE:AAPL'];
  const replies = await Promise.all(
    Array.from({ length: 100 }, (_, client) => get(`/quotes?symbols=${lists[client % 3]}`)),
  );
  assert.ok(replies.flatMap(({ body }) => body).every(({ price }) => price > 0));
  assert.equal(providers.calls(), 5);
});

test('a price that moves arrives by the next poll', async (t) => {
  const clock = fakeClock(t);
  const { providers, get } = await startBoard(t);
  await get('/quotes?symbols=SPX');
  providers.setPrice('SPX', 6543.21);
  clock.advance(MINUTE);
  assert.equal((await get('/quotes?symbols=SPX')).body[0].price, 6543.21);
});

test('a hanging symbol holds up no other, and keeps its last quote as stale', async (t) => {
  const clock = fakeClock(t);
  const { providers, get } = await startBoard(t);
  const [before] = (await get('/quotes?symbols=DAX')).body;
  clock.advance(MINUTE);
  providers.set('quotes:DAX', 'hang');
  providers.set('quotes:WTI', 'hang');
  const { body, headers } = await get('/quotes?symbols=SPX,DAX,WTI');
  assert.equal(headers['x-partial'], '1');
  assert.ok(body[0].price > 0 && !body[0].stale);
  assert.deepEqual(body.slice(1), [
    { ...before, stale: true },
    { symbol: 'WTI', unavailable: true },
  ]);
});

test('every range has a series and a baseline, and 1D shares the call of the quote', async (t) => {
  fakeClock(t);
  const { providers, get } = await startBoard(t);
  const [quote] = (await get('/quotes?symbols=GOLD')).body;
  for (const range of HISTORY_RANGES) {
    const { body } = await get(`/history?symbol=gold&range=${range.toLowerCase()}`);
    const { points, baseline } = historySchema.parse(body);
    assert.ok(points.length > 20 && baseline > 0);
    assert.equal(points.at(-1).price, quote.price);
    assert.equal(baseline === quote.previousClose, range === '1D');
  }
  assert.equal(providers.calls(), HISTORY_RANGES.length);
  assert.equal((await get('/history?symbol=NOPE&range=1D')).status, 404);
});

test('a daily series has one point a day, measured from the close before it', async (t) => {
  const { providers, get } = await startBoard(t);
  const bars = { ...DAILY, '2026-07-06T15:00Z': 48 };
  providers.set('quotes', chart({ range: '1mo', chartPreviousClose: 80 }, bars));
  const { body } = await get('/history?symbol=SPX&range=1M');
  assert.deepEqual([body.baseline, body.points.map(({ price }) => price)], [80, [50, 48]]);
});

test('every asset has a ticker of its own, and only pairs use the pattern for pairs', () => {
  const quoted = CATALOGUE.filter(({ derived }) => !derived);
  const tickers = quoted.map((asset) => yahooTicker(asset).ticker);
  assert.equal(new Set(tickers).size, quoted.length);
  quoted.forEach(({ kind }, index) => assert.equal(tickers[index].endsWith('=X'), kind === 'fx'));
});

test("any price and base give the spec's formula or no change, and never NaN", () => {
  const price = fc.integer({ min: -1e9, max: 1e9 }).map((ticks) => ticks / 1e4);
  const base = fc.oneof(price, fc.constantFrom(0, null, undefined, 1e-300, NaN, Infinity));
  fc.assert(
    fc.property(price.filter(Boolean), base, (price, base) => {
      const prices = { last: { price, time: 0 }, points: [], baselines: [base], zone: ['UTC', 0] };
      const { change, changePct } = toQuote(findListing('WTI'), prices, 0);
      if (change === undefined) return assert.equal(changePct, undefined);
      assert.equal(Math.sign(change), Math.sign(price - base));
      assert.ok(Math.abs(changePct - (change / (price - change)) * 100) < 1e-3);
    }),
    SEEDED,
  );
});
