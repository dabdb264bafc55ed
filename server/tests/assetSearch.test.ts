import assert from 'node:assert/strict';
import { test } from 'node:test';

import { startBoard } from './harness';

const row = (symbol, longname, exchDisp, quoteType = 'EQUITY') => ({
  symbol,
  longname,
  exchDisp,
  quoteType,
  isYahooFinance: true,
});

async function startSearch(t, quotes, options) {
  const board = await startBoard(t, options);
  if (quotes) board.providers.set('assets', { body: { quotes } });
  const search = (q, scope) =>
    board.get(`/assets?${new URLSearchParams({ q, ...(scope && { scope }) })}`);
  const symbols = async (...asked) => (await search(...asked)).body.map(({ symbol }) => symbol);
  return { ...board, search, symbols };
}

test('rows name the exchange and currency, with the home listing first and no noise', async (t) => {
  const { search } = await startSearch(t, [
    row('WRKMF', 'Werk Motoren Aktiengesellschaft', 'OTC Markets'),
    row('WRK.SG', 'Werk Motoren AG', 'Stuttgart'),
    row('WRK260116C00050000', 'WRK Jan 2026 50.000 call', 'OPR', 'OPTION'),
    { index: '5f2b', name: 'Werkly', permalink: 'werkly', isYahooFinance: false },
    row('WRKD.XC', 'Werk Motoren AG', 'CXE'),
    row('WRK.DE', 'Werk Motoren Aktiengesellschaft', 'XETRA'),
    row('W&S.L', 'Werk & Sons plc', 'London'),
    row('WRKU.L', 'Werk World UCITS ETF', 'London', 'ETF'),
    row('0P0000WERK.TO', 'Werk Balanced Index Fund', 'Toronto', 'MUTUALFUND'),
    { ...row('WERK31415-USD', undefined, 'CCC', 'CRYPTOCURRENCY'), shortname: 'Werkcoin USD' },
    row('^WRK', 'Werk Index', 'SNP', 'INDEX'),
    null,
  ]);
  assert.deepEqual(
    (await search('werk', 'provider')).body.map((asset) => Object.values(asset).join(' | ')),
    [
      'SHARE:WRK.DE | Werk Motoren | share | WRK.DE · XETRA · EUR',
      'SHARE:WRK.SG | Werk Motoren | share | WRK.SG · Stuttgart · EUR',
      'SHARE:WRKMF | Werk Motoren | share | WRKMF · OTC Markets · USD',
      'SHARE:W&S.L | Werk & Sons | share | W&S.L · London · pence',
      'ETF:WRKU.L | Werk World UCITS ETF | etf | WRKU.L · London | WRKU',
      'FUND:0P0000WERK.TO | Werk Balanced Index Fund | fund | 0P0000WERK.TO · Toronto · CAD',
      'CRYPTO:WERK31415-USD | Werkcoin | crypto | WERK · All exchanges · USD',
    ],
  );
});

for (const [home, name, others] of [
  ['ACME', 'Acme Inc.', ['ACM.DE', 'ACME.MX', 'ACME.TO']],
  ['ACME.L', 'Acme PLC', ['ACME', 'ACM.DE']],
  ['1234.T', 'Acme Motor Co., Ltd.', ['ACME', 'ACM.F']],
]) {
  test(`${name} is at home as ${home}`, async (t) => {
    const { symbols } = await startSearch(
      t,
      [...others, home].map((at) => row(at, name, 'X')),
    );
    assert.equal((await symbols('acme'))[0], `SHARE:${home}`);
  });
}

test('a share called GOLD, WTI or DAX is none of ours, and the catalogue comes first', async (t) => {
  const { providers, symbols } = await startSearch(t);
  for (const ticker of ['GOLD', 'WTI', 'DAX']) {
    providers.set('assets', { body: { quotes: [row(ticker, 'Namesake Inc.', 'NYSE')] } });
    const found = await symbols(ticker);
    assert.deepEqual([found[0], found.at(-1)], [ticker, `SHARE:${ticker}`]);
  }
});

test('an asset that both have is listed once, under its everyday name', async (t) => {
  const { search } = await startSearch(t, [row('BMW.DE', 'Bayerische Motoren Werke AG', 'XETRA')]);
  assert.deepEqual(
    (await search('bmw')).body.map(({ displayName }) => displayName),
    ['BMW'],
  );
});

for (const fault of ['hang', 500, 429, 'html']) {
  test(`the catalogue still answers when the provider's search gives ${fault}`, async (t) => {
    const { providers, search, get, log } = await startSearch(t);
    providers.set('assets', fault);
    const { body, headers } = await search('apple');
    assert.deepEqual([body[0].symbol, headers['x-partial']], ['SHARE:AAPL', '1']);
    assert.ok((await get('/quotes?symbols=DAX')).body[0].price > 0);
    assert.doesNotMatch(log.join(), /apple/i);
  });
}

test('each scope asks one source, and only the provider can fail', async (t) => {
  const { providers, search, symbols } = await startSearch(t);
  assert.equal((await symbols('gold', 'catalogue')).includes('SHARE:GOLD'), false);
  assert.equal(providers.calls(), 0);
  assert.deepEqual(await symbols('gold', 'provider'), ['SHARE:GOLD']);
  providers.set('assets', 500);
  assert.equal((await search('silver', 'provider')).status, 502);
  assert.equal((await search('silver', 'both')).status, 400);
});

test('one text makes one call however it is typed, and browsing makes none', async (t) => {
  const { providers, search } = await startSearch(t, [], { latencyMs: 20 });
  await Promise.all(
    ['M&M  x', ' m&m X', 'ｍ&ｍ x', '', '?!', 'Shares'].map((text) => search(text)),
  );
  assert.equal(providers.calls(), 1);
  assert.equal(providers.lastCall('assets').url.searchParams.get('q'), 'm&m x');
});
