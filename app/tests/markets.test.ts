import { screen, within } from '@testing-library/react-native';

import { HOUR, MINUTE, SECOND } from '@Constants/durations';
import { THEMES } from '@Constants/palette';

import {
  backToBoard,
  card,
  openBoard,
  openSettings,
  restart,
  setAppState,
  setOnline,
  staleCards,
  tap,
  texts,
  tile,
  wait,
} from './support/app';
import { after, backend, callCounts, callsTo, eachSymbol, reply } from './support/backend';
import { ago, at, MODULE_IDS, quote } from './support/data';
import { pageSentence } from './support/gestures';
import { phone, saved, setClock } from './support/phone';

const openMarkets = (assets = 3) => openBoard({ modules: ['markets'], assets });
const quoteAll = (fields) =>
  (backend.answers['/quotes'] = eachSymbol((symbol) => quote(symbol, fields)));
const page = (symbol = 'SPX') => texts(`markets-page-${symbol}`);
const polls = () => callCounts().quotes;

describe('a page', () => {
  test('shows the name, quote time, price and change', async () => {
    quoteAll({ price: 5432.1, change: -12.3, changePct: -0.2259, unit: 'pts' });
    await openMarkets();
    expect(page()).toEqual(['S&P 500', '06:59', '5,432.10', '▼ −12.30 (−0.23%)']);
    expect(screen.getByText(/^▼/)).toHaveStyle({ color: THEMES.light.colors.down });
    expect(pageSentence()).toBe('S&P 500, 5,432.10 pts, down 12.30, −0.23%, at 06:59. 1 of 3.');
  });

  test('gives a currency pair four decimals, and calls a commodity futures', async () => {
    quoteAll({ price: 1.08345, change: 0.0012, changePct: 0.11 });
    await openMarkets();
    await tap('markets-dot-1');
    await wait(SECOND);
    expect(page('EURUSD')).toEqual(['EUR/USD', '06:59', '1.0835', '▲ +0.0012 (+0.11%)']);
    await tap('markets-dot-2');
    await wait(SECOND);
    expect(page('GOLD')).toContain('futures · 06:59');
  });

  test('sets the change and the sparkline against the previous close', async () => {
    quoteAll({ previousClose: 100, spark: [101, 80, 102] });
    await openMarkets();
    expect(page()).toContain('▲ +2.00 (+2.00%)');
    const [sparkline] = screen.getByTestId('markets-page-SPX').findAll(({ props }) => props.values);
    expect(sparkline.props).toMatchObject({ values: [101, 80, 102], baseline: 100 });
  });

  test('without a baseline shows a price and no change', async () => {
    quoteAll({ price: 49, change: null, changePct: null });
    await openMarkets();
    expect(page()).toEqual(['S&P 500', '06:59', '49.00', 'Change unknown']);
    expect(tile('markets')).toBe('Markets, 49.00, S&P 500');
  });

  test('keeps minor units as they are', async () => {
    quoteAll({ price: 250, unit: 'pence' });
    await openMarkets();
    expect(page().slice(1, 3)).toEqual(['pence · 06:59', '250.00']);
  });

  test("on a Sunday shows Friday's change, day and time, without Delayed", async () => {
    setClock('2026-03-15T08:00');
    quoteAll({
      price: 204,
      change: 4,
      quotedAt: at('16:30', -2),
      marketState: 'closed',
      opensAt: at('08:00', 1),
    });
    await openMarkets(2);
    expect(tile('markets')).toBe('Markets, +2.00%, S&P Fri');
    expect(card('markets')).toEqual([
      'Markets',
      'Closed · opens Mon 08:00',
      'S&P 500',
      'Fri 16:30',
      '204.00',
      '▲ +4.00 (+2.00%)',
      'EUR/USD',
      '+2.00%',
    ]);
  });

  test("is Delayed after 30 minutes, beside the market's state", async () => {
    quoteAll({ quotedAt: ago(29 * MINUTE), marketState: 'open' });
    await openMarkets();
    expect(card('markets')).toContain('Open');
    expect(card('markets')).not.toContain('Delayed');
    await wait(2 * MINUTE);
    expect(card('markets')).toEqual(expect.arrayContaining(['Delayed', 'Open']));
  });
});

describe('a symbol without a quote', () => {
  const answerForSpx = (entry) =>
    (backend.answers['/quotes'] = eachSymbol((symbol) =>
      symbol === 'SPX' ? { symbol, ...entry } : quote(symbol, { price: 1.5 }),
    ));

  async function expectNextPageIsLive() {
    await tap('markets-dot-1');
    await wait(SECOND);
    expect(page('EURUSD')).toContain('1.5000');
    expect(staleCards()).toEqual([]);
  }

  test('reads "Symbol unavailable" when it is not found', async () => {
    answerForSpx({ notFound: true });
    await openMarkets();
    expect(page()).toEqual(['S&P 500', 'Symbol unavailable']);
    await expectNextPageIsLive();
  });

  test('keeps its last quote, stale, for as long as its provider fails', async () => {
    await openMarkets();
    answerForSpx({ unavailable: true });
    await wait(3 * MINUTE);
    await restart();
    expect(card('markets')).toEqual(expect.arrayContaining(['102.00', 'Updated 07:00']));
    expect(pageSentence()).toContain('stale');
    await expectNextPageIsLive();
  });

  test('is not called unavailable when its provider fails with nothing cached', async () => {
    answerForSpx({ unavailable: true });
    await openMarkets();
    expect(page()).toEqual(['S&P 500', 'No quote right now']);
    await expectNextPageIsLive();
  });

  test('offers Retry and shows no time, when there is no quote', async () => {
    answerForSpx({ unavailable: true });
    await openMarkets();
    await setOnline(false);
    expect(staleCards()).toEqual([]);
    await setOnline(true);
    quoteAll({ price: 103 });
    await tap('Retry');
    expect(page()).toContain('103.00');
  });

  test('costs only its own page when its entry cannot be read', async () => {
    answerForSpx({ price: 5, quotedAt: ago(0), marketState: 'halted' });
    await openMarkets();
    expect(page()).toEqual(['S&P 500', 'No quote right now']);
    await expectNextPageIsLive();
  });

  test('a rate limit keeps all ten quotes as stale, and is asked again less and less often', async () => {
    await openMarkets(10);
    backend.answers['/quotes'] = reply(429, 'Too Many Requests', { 'content-type': 'text/plain' });
    await wait(3 * MINUTE + SECOND);
    expect(card('markets')).toEqual(expect.arrayContaining(['102.00', 'Updated 07:00']));
    expect(saved('cache.markets').payload).toHaveLength(10);
    expect(polls()).toBeLessThanOrEqual(7);
  });
});

describe('polling', () => {
  test('asks once a minute for all symbols, and never flickers to stale', async () => {
    await openMarkets();
    backend.answers['/quotes'] = after(
      9 * SECOND,
      ['SPX', 'EURUSD', 'GOLD'].map((symbol) => quote(symbol)),
    );
    for (let second = 0; second < 150; second++) {
      await wait(SECOND);
      expect(tile('markets')).not.toContain('stale');
    }
    expect(callsTo('/quotes').map(({ params }) => params.symbols)).toEqual(
      Array(3).fill('EURUSD,GOLD,SPX'),
    );
  });

  test.each([
    ['in the background', () => setAppState('background'), () => setAppState('active')],
    ['offline', () => setOnline(false), () => setOnline(true)],
    ['behind Settings', () => openSettings(), backToBoard],
  ])('stops %s, and resumes at once', async (_name, leave, comeBack) => {
    await openMarkets();
    await leave();
    await wait(5 * MINUTE);
    expect(polls()).toBe(1);
    await comeBack();
    expect(polls()).toBe(2);
    await wait(MINUTE);
    expect(polls()).toBe(3);
  });

  test('carries on when the clock is set back', async () => {
    await openMarkets();
    jest.setSystemTime(Date.now() - HOUR);
    await wait(2 * MINUTE);
    expect(polls()).toBe(3);
    expect(staleCards()).toEqual([]);
  });

  test('a new quote re-renders no other card', async () => {
    // An element that is rendered again gets a new props object.
    const propsIn = (module) =>
      screen
        .getByTestId(`card-${module}`)
        .findAll(() => true)
        .map(({ props }) => props);
    await openBoard();
    await wait(45 * SECOND);
    const before = MODULE_IDS.map((module) => new Set(propsIn(module)));

    quoteAll({ price: 103 });
    await wait(20 * SECOND);
    expect(page()).toContain('103.00');
    expect(
      MODULE_IDS.filter((module, index) =>
        propsIn(module).some((props) => !before[index].has(props)),
      ),
    ).toEqual(['markets']);
  });
});

describe('a changed price', () => {
  const wheels = () => screen.queryByTestId('rolling-price', { includeHiddenElements: true });

  async function changePrice() {
    await openMarkets(1);
    quoteAll({ price: 102.07 });
    await wait(MINUTE);
  }

  test('rolls only its changed digits, unheard by a screen reader, and settles', async () => {
    await changePrice();
    expect(within(wheels()).getAllByText('9', { includeHiddenElements: true })).toHaveLength(1);
    expect(page()).toEqual(['S&P 500', '07:00', '102.07', '▲ +2.00 (+2.00%)']);
    await wait(SECOND);
    expect(wheels()).toBeNull();
  });

  test('does not roll under reduced motion', async () => {
    phone.reducedMotion = true;
    await changePrice();
    expect(page()).toContain('102.07');
    expect(wheels()).toBeNull();
  });
});

test('a symbol that the backend did not wait for is asked for once more, within seconds', async () => {
  const entries = [quote('SPX'), { symbol: 'EURUSD', unavailable: true }];
  backend.answers['/quotes'] = reply(200, entries, { 'x-partial': '1' });
  await openMarkets(2);
  expect(polls()).toBe(1);
  await wait(6 * SECOND);
  expect(polls()).toBe(2);
  await wait(40 * SECOND);
  expect(polls()).toBe(2);
});
