import assert from 'node:assert/strict';
import { test } from 'node:test';

import { chart, session, startMarket } from './charts';
import { pick, unix } from './harness';

const NOW = '2026-07-06T15:00Z';

for (const [symbol, path] of [
  ['SHARE:GOLD', 'GOLD'],
  ['share:brk-b', 'BRK-B'],
  ['SHARE:M&M.NS', 'M%26M.NS'],
  ['FUND:0P0000ABCD.TO', '0P0000ABCD.TO'],
]) {
  test(`${symbol} is asked for as ${path}`, async (t) => {
    const { providers, quote } = await startMarket(t, NOW);
    providers.set('quotes', chart());
    assert.deepEqual(pick(await quote(symbol), 'symbol', 'price'), [symbol.toUpperCase(), 102]);
    assert.equal(providers.lastCall('quotes').url.pathname, `/v8/finance/chart/${path}`);
  });
}

test('what is no ticker costs no call', async (t) => {
  const { providers, quote } = await startMarket(t, NOW);
  for (const symbol of ['SHARE:', 'SHARE:..', 'SHARE:A/B', 'SHARE:GC=F', 'BOND:X', 'SPXFUT']) {
    assert.equal((await quote(symbol)).notFound, true);
  }
  assert.equal(providers.calls(), 0);
});

test('a London share is in pence, and the reply credits the provider', async (t) => {
  const { quote } = await startMarket(t, NOW, { 'SHARE:BP.L': chart({ currency: 'GBp' }) });
  const { price, unit, credit } = await quote('SHARE:BP.L');
  assert.deepEqual([price, unit, credit.text], [102, 'pence', 'Yahoo Finance']);
});

test("a fund's change is from its price the day before, and it has no chart of hours", async (t) => {
  const meta = {
    range: '1mo',
    regularMarketTime: unix('2026-07-03T00:08Z'),
    previousClose: undefined,
    chartPreviousClose: 90,
  };
  const bars = { '2026-06-30T13:30Z': 95, '2026-07-01T13:30Z': 100, '2026-07-02T13:30Z': 102 };
  const { providers, get, quote } = await startMarket(t, NOW, { 'FUND:VFIAX': chart(meta, bars) });
  assert.deepEqual(
    pick(await quote('FUND:VFIAX'), 'changePct', 'day', 'marketState', 'opensAt', 'noSessionOn'),
    [2, '2026-07-02', 'closed', undefined, undefined],
  );
  assert.equal(providers.lastCall('quotes').url.search, '?range=1mo&interval=1d');
  const status = async (range) => (await get(`/history?symbol=FUND:VFIAX&range=${range}`)).status;
  assert.deepEqual([await status('1D'), await status('1W'), await status('1M')], [400, 400, 200]);
});

test("a coin's week has seven days, and its Saturday is a trading day", async (t) => {
  const { providers, quote, history } = await startMarket(t, '2026-07-11T15:00Z');
  assert.equal((await quote('CRYPTO:BTC-USD')).day, '2026-07-11');
  await history('CRYPTO:BTC-USD', '1W');
  assert.equal(providers.lastCall('quotes').url.searchParams.get('range'), '7d');
});

test("a pair's price that is stamped on Saturday belongs to Friday", async (t) => {
  const meta = {
    exchangeTimezoneName: 'Europe/London',
    regularMarketTime: unix('2026-07-11T03:30Z'),
    currentTradingPeriod: session('2026-07-09T23:00Z', '2026-07-10T22:59Z'),
  };
  const { quote } = await startMarket(t, '2026-07-11T08:00Z', { USDINR: chart(meta) });
  assert.equal((await quote('USDINR')).day, '2026-07-10');
});
