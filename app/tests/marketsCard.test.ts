import { screen, within } from '@testing-library/react-native';

import { HOUR, MINUTE, SECOND } from '@Constants/durations';
import { THEMES } from '@Constants/palette';

import {
  card,
  idsAfter,
  labelOf,
  launch,
  setOnline,
  setUpBoard,
  setWindow,
  tap,
  texts,
  tile,
  wait,
} from './support/app';
import { backend, eachSymbol } from './support/backend';
import { ago, at, quote } from './support/data';
import { marketsPosition, pageSentence } from './support/gestures';
import { phone, save } from './support/phone';

const ASSETS = [
  { symbol: 'SPX', displayName: 'S&P 500', kind: 'index' },
  { symbol: 'SHARE:AAPL', displayName: 'Apple', kind: 'share' },
  { symbol: 'GOLD:EUR:G', displayName: 'Gold €/g', kind: 'commodity' },
  {
    symbol: 'FUND:VFIAX',
    displayName: 'Vanguard 500 Index Fund',
    shortName: 'VFIAX',
    kind: 'fund',
  },
];

async function openMarkets(fields = {}, assets = ASSETS) {
  backend.answers['/quotes'] = eachSymbol((symbol) => quote(symbol, fields));
  setUpBoard({ modules: ['markets'] });
  save('assets', assets);
  await launch();
}

const closed = (more) => ({
  marketState: 'closed',
  quotedAt: at('21:00', -1),
  opensAt: at('14:30'),
  ...more,
});
const moving = (name, age) => ({
  name,
  price: 101,
  change: -1,
  changePct: -0.98,
  quotedAt: ago(age),
});
const tagIn = (testID) => within(screen.getByTestId(testID)).getByText('Delayed');

test("closed, the strip has the other assets' moves, and a tap turns to one", async () => {
  await openMarkets();
  expect(texts('markets-strip')).toEqual([
    'Apple',
    '+2.00%',
    'Gold €/g',
    '+2.00%',
    'VFIAX',
    '+2.00%',
  ]);
  await tap('markets-move-GOLD:EUR:G');
  await wait(SECOND);
  expect(marketsPosition().pages).toEqual(['GOLD:EUR:G']);
  expect(texts('markets-page-GOLD:EUR:G')).toContain('futures-based · 06:59');
  expect(idsAfter('markets-move-')).toEqual(['SPX', 'SHARE:AAPL', 'FUND:VFIAX']);
});

test("with one asset, the strip has the day's figures", async () => {
  await openMarkets({ dayLow: 99, dayHigh: 103 }, ASSETS.slice(0, 1));
  expect(texts('markets-strip')).toEqual(['Prev.', '100.00', 'Range', '99.00 – 103.00']);
});

test('open, it lists every asset with sparkline, price and change, and a row opens its chart', async () => {
  await openMarkets({ spark: [101, 102] });
  await tap('expand-markets');
  expect(idsAfter('markets-row-')).toEqual(ASSETS.map(({ symbol }) => symbol));
  const apple = screen.getByTestId('markets-row-SHARE:AAPL');
  expect(texts('markets-row-SHARE:AAPL')).toEqual(['Apple', '102.00', '▲ +2.00%']);
  expect(apple.findAll(({ props }) => props.values)).not.toEqual([]);
  await tap('markets-row-SHARE:AAPL');
  expect(screen.getByRole('heading', { name: 'Apple' })).toBeOnTheScreen();
});

test.each([320, 360, 375])('at %i points the rows keep their sparklines', async (width) => {
  setWindow(width);
  await openMarkets({ spark: [101, 102] });
  await tap('expand-markets');
  expect(screen.getByTestId('markets-row-SPX').findAll(({ props }) => props.values)).not.toEqual(
    [],
  );
});

test("with large text the market's state is on the page, where it cannot wrap the heading", async () => {
  setWindow(320, 2);
  await openMarkets(closed());
  expect(texts('expand-markets')).toEqual([]);
  expect(texts('markets-page-SPX')).toContain('Closed · opens 14:30');
});

test('a quote that is hours old in a session has its time and tag wherever it shows', async () => {
  await openMarkets({ marketState: 'open', quotedAt: ago(3 * HOUR) });
  expect(tile('markets')).toBe('Markets, +2.00%, S&P 04:00, Delayed');
  expect(labelOf(screen.getByTestId('markets-move-SHARE:AAPL'))).toBe('Apple up 2.00% (delayed)');
  await tap('expand-markets');
  const expectAged = (testID) => {
    expect(texts(testID).join()).toContain('04:00');
    expect(tagIn(testID)).toHaveStyle({ color: THEMES.light.colors.warning });
  };
  ['markets-page-SPX', 'markets-row-SPX'].forEach(expectAged);
  await tap('markets-page-SPX');
  ['asset-heading', 'markets-row-SHARE:AAPL'].forEach(expectAged);
});

test('before the open the tag is grey, and the day is named', async () => {
  await openMarkets(closed());
  expect(tagIn('markets-page-SPX')).toHaveStyle({ color: THEMES.light.colors.muted });
  expect(tile('markets')).toBe('Markets, +2.00%, S&P Mon');
  await tap('markets-page-SPX');
  expect(texts('asset-readout')).toEqual(['102.00', '▲ +2.00 (+2.00%) on Monday']);
});

describe('the second line', () => {
  const secondLine = () => screen.queryByTestId('markets-moving') && texts('markets-moving');

  test("gives an index's futures, apart from the day's change", async () => {
    await openMarkets(closed({ outOfHours: moving('Futures', 10 * MINUTE) }));
    expect(secondLine()).toEqual(['Futures now ▼ −0.98%']);
    expect(texts('markets-page-SPX')).toEqual(
      expect.arrayContaining(['102.00', '▲ +2.00 (+2.00%)']),
    );
    expect(pageSentence()).toContain('Futures now down 0.98%');
  });

  test("gives a share's price, with its time once that is not now", async () => {
    await openMarkets(closed({ outOfHours: moving('After hours', 6 * HOUR) }), ASSETS.slice(1));
    expect(secondLine()).toEqual(['After hours ▼ −0.98%', 'at 101.00 · 01:00']);
  });

  test.each([
    ['the futures have stopped', () => closed({ outOfHours: moving('Futures', 2 * HOUR) })],
    ['the bell has rung', () => closed({ outOfHours: moving('Futures', 0), opensAt: ago(0) })],
  ])('is gone when %s', async (_name, fields) => {
    await openMarkets(fields());
    expect(secondLine()).toBeNull();
  });

  test('is gone while the card is stale', async () => {
    await openMarkets(closed({ outOfHours: moving('Futures', 0) }));
    await setOnline(false);
    expect(secondLine()).toBeNull();
  });
});

test('a screen reader gets the whole card as one sentence', async () => {
  await openMarkets({}, ASSETS.slice(0, 3));
  expect(labelOf(screen.getByTestId('heading-markets'))).toBe(
    'Markets. S&P 500, 102.00, up 2.00, +2.00%, at 06:59; Apple up 2.00%; Gold €/g up 2.00%',
  );
});

test("the board's footer credits the provider", async () => {
  await openMarkets({ credit: { text: 'Example Quotes', url: 'https://quotes.example/' } });
  expect(texts('credits')).toContain('Example Quotes');
});

test('numbers follow the locale', async () => {
  phone.locale.languageTag = 'de-DE';
  await openMarkets({ price: 4317.27 });
  expect(card('markets')).toEqual(expect.arrayContaining(['4.317,27', '▲ +2,00 (+2,00%)']));
});

test('a stored asset of an unknown kind costs only itself', async () => {
  await openMarkets({}, [{ symbol: 'BOND:X', displayName: 'Gilt', kind: 'bond' }, ASSETS[1]]);
  expect(marketsPosition().pages).toEqual(['SHARE:AAPL']);
});
