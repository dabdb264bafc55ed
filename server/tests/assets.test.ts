import { ASSET_GROUPS, ASSET_KINDS, assetsSchema } from '@morning-board/contract';
import fc from 'fast-check';
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { CATALOGUE } from '../src/assets/catalogue';
import { searchAssets } from '../src/assets/search';
import { SEEDED, startBoard } from './harness';

const symbolsFor = (text) => searchAssets(text).map(({ symbol }) => symbol);
const ofKind = (assets, kind) => assets.filter((asset) => asset.kind === kind);

test('with no text: the best known of every kind', async (t) => {
  const { get } = await startBoard(t);
  const assets = assetsSchema.parse((await get('/assets')).body);
  const counts = ASSET_KINDS.map((kind) => ofKind(assets, kind).length);
  assert.deepEqual(counts, [42, 16, 19, 79, 13, 4, 10]);
  assert.ok(ofKind(assets, 'commodity').every(({ detail }) => detail.startsWith('Futures')));
  assert.deepEqual((await get('/assets?q=%20')).body, assets);
  assert.deepEqual((await get('/assets?q=eur%2Fusd')).body[0], {
    symbol: 'EURUSD',
    displayName: 'EUR/USD',
    kind: 'fx',
    detail: 'Euro in US dollars',
  });
});

for (const [symbol, texts] of Object.entries({
  GOLD: [
    'gold',
    ' GÖLD ',
    'gol',
    'gold price',
    'xau/usd',
    'price of gold',
    'spot gold',
    'gold usd',
  ],
  SPX: ['s&p', 'S & P 500', 'sp500', 's and p', 'spx', '^GSPC', 'ｓｐｘ'],
  DOW: ['dow', 'Dow Jones', 'djia', 'dow jones industrial average'],
  NASDAQ: ['nasdaq'],
  FTSE100: ['ftse', 'footsie', 'F.T.S.E. 100'],
  DAX: ['dax', 'germany', 'german'],
  IBOVESPA: ['sao paulo', 'São Paulo'],
  WTI: ['oil', 'crude'],
  BRENT: ['brent oil'],
  EURUSD: [
    'eur usd',
    'EUR/USD',
    'eur-usd',
    'euro',
    'euro to dollar',
    '€/$',
    'eurus',
    'euro against the dollar',
  ],
  USDJPY: ['yen', 'japanese yen', 'dollar yen'],
  GBPUSD: ['pound', 'sterling'],
  SEKNOK: ['sek nok', 'swedish krona in norwegian krone'],
  USDPLN: ['zloty'],
  'GOLD:EUR:OZ': ['gold eur', 'gold in euros', 'XAU/EUR', 'gold €'],
  'GOLD:EUR:G': ['gold in euros a gram', 'gold eur gr', 'Gold €/g'],
  'GOLD:USD:G': ['gram gold', 'gold per gram'],
  'GOLD:INR:G': ['gold inr gram', 'gram of gold in rupees'],
  'GOLD:INR:10G': ['gold 10 grams inr', '10g gold ₹'],
  'SILVER:TRY:G': ['silver lira gram'],
  'SHARE:AAPL': ['apple', 'aapl', 'Apple Inc.', 'apple stock'],
  'SHARE:BRK-B': ['brk.b', 'BRK-B', 'berkshire'],
  'SHARE:M&M.NS': ['m&m', 'mahindra'],
  'SHARE:NESN.SW': ['nestle'],
  'FUND:VFIAX': ['vfiax', 'vanguard 500 index fund'],
  'CRYPTO:BTC-USD': ['bitcoin', 'btc', 'BTC-USD'],
})) {
  test(`${symbol} comes first for ${texts.join(' | ')}`, () => {
    for (const text of texts) assert.equal(symbolsFor(text)[0], symbol, text);
  });
}

test('"oil" finds both crudes, a pair finds its inverse next, and nonsense nothing', () => {
  assert.deepEqual(symbolsFor('oil'), ['WTI', 'BRENT']);
  assert.deepEqual(symbolsFor('usd eur'), ['USDEUR', 'EURUSD']);
  assert.deepEqual([...symbolsFor('qqzz'), ...symbolsFor('?!')], []);
});

test('each heading finds all that is featured under it', () => {
  for (const heading of Object.values(ASSET_GROUPS)) {
    const under = searchAssets('').filter(({ kind }) => ASSET_GROUPS[kind] === heading);
    assert.deepEqual(searchAssets(heading.toUpperCase()), under);
  }
});

test('"gram gold" offers every currency, and "gold" a few', () => {
  assert.equal(symbolsFor('gram gold').filter((symbol) => symbol.endsWith(':G')).length, 30);
  assert.deepEqual(symbolsFor('gold').slice(0, 2), ['GOLD', 'GOLD:EUR:G']);
});

test('any asset comes first for its symbol or name, in any case and spacing', () => {
  const anAsset = fc.constantFrom(...CATALOGUE);
  const field = fc.constantFrom('symbol', 'displayName');
  const typed = fc
    .tuple(anAsset, field)
    .chain(([asset, name]) =>
      fc.tuple(
        fc.constant(asset),
        fc.mixedCase(fc.constant(` ${asset[name].replace('/', ' / ')} `)),
      ),
    );
  fc.assert(
    fc.property(typed, ([asset, text]) => symbolsFor(text)[0] === asset.symbol),
    { ...SEEDED, numRuns: 400 },
  );
});
