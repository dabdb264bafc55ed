import assert from 'node:assert/strict';
import { test } from 'node:test';

import { DAY, MINUTE } from '../src/util/time';
import { chart, session, startMarket } from './charts';
import { pick, unix } from './harness';

// July 2026: the 10th is a Friday and the 13th a Monday. Times are New York's.
const at = (time) => `2026-07-${time}-04:00`;
const bell = (day) => session(at(`${day}T09:30`), at(`${day}T16:00`));
const barsAt = (bars) =>
  Object.fromEntries(Object.entries(bars).map(([time, close]) => [at(time), close]));

const closedAt = (traded, day, bars = {}) =>
  chart({ regularMarketTime: unix(at(traded)), currentTradingPeriod: bell(day) }, barsAt(bars));

function future(traded, bars = {}) {
  const day = traded.slice(0, 2);
  const meta = {
    regularMarketPrice: 198,
    previousClose: 200,
    regularMarketTime: unix(at(traded)),
    currentTradingPeriod: session(at(`${day}T00:00`), at(`${day}T23:59`)),
  };
  return chart(meta, barsAt(bars));
}

const EVENING = { '13T15:55': 180, '13T16:30': 190 };

for (const [name, now, index, futures, expected] of [
  ['before the bell', '14T03:00', closedAt('13T16:00', 14), future('14T02:50'), -1],
  ['on a holiday', '13T11:00', closedAt('10T16:00', 14), future('13T10:50'), -1],
  [
    'in the evening, since the bell',
    '13T20:00',
    closedAt('13T16:40', 14),
    future('13T19:50', EVENING),
    10,
  ],
  ['not in the session', '13T11:00', closedAt('13T10:59', 13), future('13T10:50')],
  [
    'not at the weekend',
    '11T08:00',
    closedAt('10T16:00', 13),
    future('10T16:59', { '10T15:55': 180 }),
  ],
  ['not when they fail', '14T03:00', closedAt('13T16:00', 14), 500],
  ['not when they hang', '14T03:00', closedAt('13T16:00', 14), 'hang'],
]) {
  test(`futures are given ${name}, and the day's change is its own`, async (t) => {
    const { quote } = await startMarket(t, at(now), { SPX: index, SPXFUT: futures });
    const { price, changePct, outOfHours, stale } = await quote('SPX');
    assert.deepEqual([price, changePct, stale], [102, 2, undefined]);
    assert.equal(outOfHours?.changePct, expected);
  });
}

test("the Nasdaq Composite borrows the Nasdaq 100's futures, and says so", async (t) => {
  const charts = { NASDAQ: closedAt('13T16:00', 14), NDXFUT: future('14T02:50') };
  const { quote } = await startMarket(t, at('14T03:00'), charts);
  assert.equal((await quote('NASDAQ')).outOfHours.of, 'Nasdaq 100');
});

for (const [now, lastTrade, expected] of [
  ['14T07:00', { '14T06:55': 107.1 }, 'Pre-market'],
  ['14T02:00', { '13T19:55': 107.1 }, 'After hours'],
  ['14T07:00', { '13T15:55': 107.1 }, undefined],
  ['14T07:00', { '14T06:55': 0 }, undefined],
]) {
  test(`a share's last trade of ${JSON.stringify(lastTrade)} is ${expected ?? 'no second line'}`, async (t) => {
    const day = { '13T09:30': 101, '13T15:55': 102 };
    const reply = ({ url }) =>
      closedAt('13T16:00', 14, url.searchParams.has('includePrePost') ? lastTrade : day);
    const { quote } = await startMarket(t, at(now), { 'SHARE:AAPL': reply });
    const { outOfHours, ...own } = await quote('SHARE:AAPL');
    assert.deepEqual(pick(own, 'price', 'changePct', 'spark'), [102, 2, [101, 102]]);
    assert.deepEqual(
      outOfHours && pick(outOfHours, 'name', 'price', 'changePct'),
      expected && [expected, 107.1, 5],
    );
  });
}

test('the second line moves each minute, at one call for all users', async (t) => {
  const options = { marketHours: true };
  const { providers, clock, quote } = await startMarket(t, at('14T07:00'), {}, options);
  const poll = () => Promise.all(['SPX', 'SHARE:AAPL', 'SPX', 'SHARE:AAPL'].map(quote));
  const before = await poll();
  clock.advance(MINUTE);
  (await poll()).forEach(({ price, outOfHours }, client) => {
    assert.equal(price, before[client].price);
    assert.notEqual(outOfHours.quotedAt, before[client].outOfHours.quotedAt);
  });
  assert.equal(providers.calls(), 2 + 2 * 2);
});

test('the next morning, an index and its futures are asked for side by side', async (t) => {
  const { providers, clock, quote } = await startMarket(
    t,
    at('13T11:00'),
    {},
    { marketHours: true },
  );
  await quote('SPX');
  clock.advance(DAY - 240 * MINUTE);
  // The index answers only once the futures have been asked for.
  const futuresAsked = new Promise((resolve) =>
    providers.set('quotes:SPXFUT', () => (resolve(), future('14T06:50'))),
  );
  providers.set('quotes:SPX', () => futuresAsked.then(() => closedAt('13T16:00', 14)));
  const { stale, outOfHours } = await quote('SPX');
  assert.deepEqual([stale, outOfHours.changePct], [undefined, -1]);
});
