import AxeBuilder from '@axe-core/playwright';

import { button, expect, expectOrder, openSettings, test } from './support/fixtures';
import { holdParts } from './support/lateParts';
import { ASSETS, openSavedBoard } from './support/savedBoard';
import { centreOf, swipe } from './support/touch';

const MARKETS_FIRST = { modules: [{ id: 'markets', enabled: true, position: 0 }] };

test('a new user finds an index, a share, a fund, a coin and gold in euros, and opens each chart', async ({
  page,
  server,
  finger,
}) => {
  const wanted = [
    ['s&p 500', 'S&P 500', 'SPX'],
    ['apple', 'Apple', 'SHARE:AAPL'],
    ['sample index fund', 'Sample Index Fund', 'FUND:0P0000SMPL.TO'],
    ['bitcoin', 'Bitcoin', 'CRYPTO:BTC-USD'],
    ['gold in euros a gram', 'Gold €/g', 'GOLD:EUR:G'],
    ['sample rail', 'Sample Rail', 'SHARE:S&R.L'],
  ];
  await openSavedBoard(page, server.url, { ...MARKETS_FIRST, assets: [] });
  await button(page, 'Choose assets').tap();
  for (const [typed, name] of wanted) {
    await page.getByRole('textbox', { name: 'Search assets' }).fill(typed);
    await page
      .getByText('Searching for more…')
      .or(page.getByText('Search for any share'))
      .waitFor({ state: 'hidden' });
    await expect(page.getByRole('checkbox').first()).toContainText(name);
    await page.getByRole('checkbox').first().tap();
  }
  await button(page, 'Back').tap();

  for (const [index, [, name, symbol]] of wanted.entries()) {
    if (index > 0) await swipe(finger, page.getByTestId('markets-pager'), { x: -240 });
    const quote = page.getByTestId(`markets-page-${symbol}`);
    await expect(quote).toBeInViewport({ ratio: 1 });
    await expect(quote).toHaveAttribute('aria-label', /\d\.\d\d.*\d\.\d\d%/);
    await expect(async () => {
      // A tap so soon after a swipe can be taken as its end.
      await quote.tap({ timeout: 1000 });
      await expect(page.getByRole('heading', { name })).toBeVisible({ timeout: 3000 });
    }).toPass();
    await page.getByRole('radio', { name: '6M' }).tap();
    await expect(page.getByRole('img', { name: 'Price chart, past 6 months' })).toBeVisible();
    await button(page, 'Close sheet').tap();
    await expect(page.getByRole('dialog')).toHaveCount(0);
  }
  await expect(page.getByTestId('markets-page-SHARE:S&R.L')).toContainText('pence');
});

const HOUR = 3_600_000;
const iso = (hours) => new Date(Date.now() + hours * HOUR).toISOString();
const moved = (price, change) => ({ price, change, changePct: (change / (price - change)) * 100 });
const closed = (name, price, hours, of) => ({
  marketState: 'closed',
  quotedAt: iso(-30),
  opensAt: iso(30),
  outOfHours: { name, of, ...moved(price, -price / 9), quotedAt: iso(hours) },
});

/** The longest of everything, and each way of having no quote. */
const hardCases = () => [
  [
    'Nasdaq Composite',
    'index',
    { ...moved(22_758.9, -1105.46), ...closed('Futures', 23_000, 0, 'Nasdaq 100') },
  ],
  [
    'Berkshire Hathaway',
    'share',
    { ...moved(745_000, -12_000), unit: 'USD', ...closed('After hours', 740_000, -6) },
  ],
  [
    'Vanguard Total Stock Market Index Fund',
    'fund',
    { ...moved(498.1, 3), unit: 'USD', quotedAt: iso(-200) },
  ],
  ['Gold IDR/oz', 'commodity', { ...moved(52_425_417.1, -1_201_614.2), quotedAt: iso(-30) }],
  ['Shiba Inu', 'crypto', { ...moved(0.00000871, -0.0000011), unit: 'USD' }],
  ['Natural gas', 'commodity', { ...moved(3.1, 0.1), unit: 'USD/MMBtu', quotedAt: iso(-30) }],
  ['No baseline', 'index', { price: 6902.05 }],
  ['Stale', 'fx', { ...moved(157.1234, 1), stale: true, fetchedAt: iso(-30) }],
  ['Not found', 'share', { notFound: true }],
  ['Unavailable', 'share', { unavailable: true }],
];

/** Each text of the page in view that lies on another, on the dots, or outside the card. */
function collisions(symbol) {
  const box = (element) => element.getBoundingClientRect();
  const find = (id) => document.querySelector(`[data-testid="${id}"]`);
  const texts = [...find(`markets-page-${symbol}`).querySelectorAll('div[dir=auto], svg')];
  const dots = [...document.querySelectorAll('[role=tab] > div')];
  const cross = (a, b) =>
    Math.min(a.right, b.right) - Math.max(a.left, b.left) > 1 &&
    Math.min(a.bottom, b.bottom) - Math.max(a.top, b.top) > 3;
  return texts
    .filter(
      (text) =>
        box(text).right > box(find('card-markets')).right ||
        [...texts, ...dots].some((other) => other !== text && cross(box(text), box(other))),
    )
    .map(({ textContent }) => textContent);
}

for (const width of [390, 320]) {
  test(`at ${width} points the closed card keeps one height, whatever its state, page or data`, async ({
    page,
    server,
  }) => {
    const cases = hardCases();
    const assets = cases.map(([displayName, kind], at) => ({
      symbol: `A:${at}`,
      displayName,
      kind,
    }));
    const json = cases.map(([, , fields], at) => ({
      symbol: `A:${at}`,
      quotedAt: iso(0),
      spark: [2, 1, 3],
      ...fields,
    }));
    const calls = [];
    await page.route('**/quotes?*', (route) => calls.push(route));
    await page.setViewportSize({ width, height: 844 });
    const expectHeight = () =>
      expect(page.getByTestId('card-markets')).toHaveJSProperty('offsetHeight', 144);

    await openSavedBoard(page, server.url, {
      ...MARKETS_FIRST,
      assets,
      preferences: { onboardingDone: true, clock: 'h12' },
    });
    await expect.poll(() => calls.length).toBe(1);
    await expectHeight();
    await calls[0].fulfill({ status: 500 });
    await expect(page.getByTestId('card-markets')).toContainText('Offline — no data yet');
    await expectHeight();
    await page.route('**/quotes?*', (route) => route.fulfill({ json }));
    await page.getByTestId('card-markets').getByText('Retry').tap();
    await expect(page.getByTestId('carousel-content-container')).toBeVisible();
    for (const [index, { symbol }] of assets.entries()) {
      if (index > 0) await page.getByTestId('markets-pager').press('ArrowRight');
      await expect(page.getByTestId(`markets-page-${symbol}`)).toBeInViewport({ ratio: 1 });
      await expectHeight();
      await expect.poll(() => page.evaluate(collisions, symbol)).toEqual([]);
    }
  });
}

test.describe('before the gesture libraries arrive', () => {
  test.use({ serviceWorkers: 'block' });

  test('the still card has everything exactly where the real one does', async ({
    page,
    server,
  }) => {
    const letThrough = await holdParts(page);
    await page.clock.setFixedTime(Date.now());
    await openSavedBoard(page, server.url, { ...MARKETS_FIRST, assets: ASSETS.slice(0, 4) });
    const card = page.getByTestId('card-markets');
    await expect(card).toContainText('%)');
    await page.evaluate(() => document.fonts.ready);
    await expect(page.getByTestId('carousel-content-container')).toHaveCount(0);
    const layout = () =>
      card
        .locator('[dir=auto], svg, [role=tab] > div, [data-testid=page-marker]')
        .evaluateAll((parts) =>
          parts
            .map((part) => [part.textContent, part.getBoundingClientRect().toJSON()])
            .filter(
              ([, { left, right, width }]) => width > 0 && left >= 0 && right <= innerWidth - 10,
            ),
        );
    const still = await layout();
    expect(still.length).toBeGreaterThan(15);

    letThrough();
    await expect(page.getByTestId('carousel-content-container')).toBeVisible();
    await expect.poll(layout).toEqual(still);
  });
});

test("axe finds no fault in the card's targets, closed or open", async ({ page, server }) => {
  await openSavedBoard(page, server.url, MARKETS_FIRST);
  await expect(page.getByTestId('carousel-content-container')).toBeVisible();
  for (const landmark of ['markets-move-GOLD', 'markets-row-GOLD']) {
    await expect(page.getByTestId(landmark)).toContainText('%');
    await expect(async () => {
      const { violations } = await new AxeBuilder({ page })
        .include('[data-testid=card-markets]')
        .options({ rules: { 'target-size': { enabled: true } } })
        .analyze();
      expect(
        violations.flatMap(({ id, nodes }) =>
          nodes.map(({ html }) => `${id}: ${html.slice(0, 80)}`),
        ),
      ).toEqual([]);
    }).toPass({ timeout: 20_000 });
    await page.getByTestId('expand-markets').tap();
  }
});

test('ticking and unticking while browsing moves no row', async ({ page, server, finger }) => {
  await openSavedBoard(page, server.url, { ...MARKETS_FIRST, assets: ASSETS.slice(0, 1) });
  await openSettings(page, 'Assets');
  const row = (index) => page.getByRole('checkbox').nth(index);
  await row(3).tap({ trial: true });
  const spots = [await centreOf(row(0)), await centreOf(row(1)), await centreOf(row(2))];
  for (const [index, checked] of [
    [1, true],
    [2, true],
    [0, false],
  ]) {
    await finger.down(spots[index]);
    await finger.up();
    await expect(row(index)).toBeChecked({ checked });
    expect(await centreOf(row(0))).toEqual(spots[0]);
  }
  await button(page, 'Show watched assets').tap();
  await expectOrder(page, 'asset-row-', ['DOW', 'NASDAQ']);
});
