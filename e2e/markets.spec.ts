import { dragRow } from './support/drag';
import { button, expect, expectOrder, openSettings, test } from './support/fixtures';
import { ASSETS, openSavedBoard } from './support/savedBoard';
import { centreOf, glide, mouseOn, swipe } from './support/touch';

const MARKETS_FIRST = { modules: [{ id: 'markets', enabled: true, position: 0 }] };

const DATE = /(\d+ \w{3}|\w{3} \d+,) \d{4}/;

async function expectPage(page, index, assets = ASSETS) {
  await expect(page.getByTestId(`markets-dot-${index}`)).toHaveAttribute('aria-selected', 'true');
  const left = async (id) => Math.round((await page.getByTestId(id).boundingBox()).x);
  await expect
    .poll(
      async () =>
        (await left(`markets-page-${assets[index].symbol}`)) - (await left('card-markets')),
    )
    .toBe(0);
}

test.beforeEach(async ({ page, server, providers }) => {
  providers.setPrice('SPX', 6012.34);
  await page.clock.install();
  await openSavedBoard(page, server.url, MARKETS_FIRST);
  await expect(page.getByTestId('carousel-content-container')).toBeVisible();
  await expectPage(page, 0);
});

test('swipes both ways through ten assets, and stops at each end', async ({ page, finger }) => {
  const pager = page.getByTestId('markets-pager');
  for (const index of [1, 2, 3, 4, 5, 6, 7, 8, 9, 9]) {
    await swipe(finger, pager, { x: -240 });
    await expectPage(page, index);
  }
  for (const index of [8, 7, 6, 5, 4, 3, 2, 1, 0, 0]) {
    await swipe(finger, pager, { x: 240 });
    await expectPage(page, index);
  }
  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('dots, arrow keys and the mouse turn pages, through a change of width', async ({ page }) => {
  await page.getByTestId('markets-dot-6').tap();
  await expectPage(page, 6);
  await page.getByTestId('markets-pager').focus();
  for (const key of ['ArrowLeft', 'ArrowLeft', 'ArrowLeft', 'ArrowRight'])
    await page.keyboard.press(key);
  await expectPage(page, 4);
  await page.setViewportSize({ width: 540, height: 800 });
  await expectPage(page, 4);
  await swipe(mouseOn(page), page.getByTestId('markets-pager'), { x: -320 });
  await expectPage(page, 5);
  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('a page that is dropped without a flick settles on the nearer side', async ({
  page,
  finger,
}) => {
  for (const [distance, index] of [
    [-100, 0],
    [-260, 1],
  ]) {
    const from = { ...(await centreOf(page.getByTestId('markets-pager'))), x: 340 };
    await finger.down(from);
    await glide(finger, from, { x: distance });
    for (const tremble of [1, 2, 3]) {
      await page.waitForTimeout(150);
      await finger.move({ ...from, x: from.x + distance + tremble });
    }
    await finger.up();
    await expectPage(page, index);
  }
});

test('a vertical drag that starts on the card scrolls the board', async ({ page, finger }) => {
  await page.setViewportSize({ width: 390, height: 480 });
  await swipe(finger, page.getByTestId('markets-pager'), { x: 4, y: -120 });
  await expect
    .poll(() => page.getByTestId('board').evaluate(({ scrollTop }) => scrollTop))
    .toBeGreaterThan(60);
  await expectPage(page, 0);
});

test('a new price rolls in, in the middle of a swipe, which carries on', async ({
  page,
  finger,
  server,
  providers,
}) => {
  const spx = page.getByTestId('markets-page-SPX');
  await expect(spx).toHaveAttribute('aria-label', /6,012\.34.*\d\.\d\d%/);
  const from = await centreOf(spx);
  await finger.down(from);
  await glide(finger, from, { x: -60 });

  providers.setPrice('SPX', 6019.87);
  await server.advanceClock(61_000);
  const rolled = spx.getByTestId('rolling-price').waitFor({ state: 'attached' });
  await page.clock.fastForward(61_000);
  await rolled;
  await expect(spx).toHaveAttribute('aria-label', /6,019\.87/);

  await glide(finger, { x: from.x - 60, y: from.y }, { x: -130 });
  await finger.up();
  await expectPage(page, 1);
});

test('the sheet changes range, reads the chart under a finger, and switches asset', async ({
  page,
  finger,
}) => {
  await page.getByTestId('markets-pager').tap();
  const readout = page.getByTestId('asset-readout');
  await page.getByRole('radio', { name: '1M' }).tap();
  await expect(readout).toContainText(/6,012\.34.*%\) past month/);

  const from = await centreOf(page.getByTestId('asset-chart'));
  await finger.down(from);
  await expect(readout).toContainText(DATE);
  const middle = await readout.textContent();
  await glide(finger, from, { x: -140 });
  await expect(readout).not.toHaveText(middle);
  await expect(readout).toContainText(DATE);
  // Lifted in motion, it would count as a fling, and Chromium would swallow the next tap.
  await page.waitForTimeout(300);
  await finger.up();
  await expect(readout).toContainText('past month');

  await page.getByRole('radio', { name: /^Gold/ }).tap();
  await expect(page.getByRole('heading', { name: 'Gold' })).toBeVisible();
  await page.context().setOffline(true);
  await page.getByRole('radio', { name: '1Y' }).tap();
  await expect(page.getByRole('dialog')).toContainText('No network');
  await swipe(finger, button(page, 'Close sheet'), { y: 500 });
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expectPage(page, 2);
});

test('picking a low row in the sheet brings its name and chart into view', async ({ page }) => {
  await page.setViewportSize({ width: 375, height: 667 });
  await page.getByTestId('markets-pager').tap();
  await expect(page.getByTestId('asset-chart')).toBeInViewport({ ratio: 1 });
  const silver = page.getByRole('radio', { name: /^Silver/ });
  await silver.scrollIntoViewIfNeeded();
  await expect(page.getByTestId('asset-heading')).not.toBeInViewport();
  await silver.tap();
  await expect(page.getByRole('heading', { name: 'Silver' })).toBeInViewport({ ratio: 1 });
  await expect(page.getByTestId('asset-chart')).toBeInViewport({ ratio: 1 });
});

test('the strip scrolls under a finger to the tenth asset, and a tap turns to it', async ({
  page,
  finger,
}) => {
  const silver = page.getByTestId('markets-move-SILVER');
  await expect(async () => {
    await swipe(finger, page.getByTestId('markets-strip'), { x: -300 });
    await expect(silver).toBeInViewport({ ratio: 1, timeout: 500 });
  }).toPass();
  await expectPage(page, 0);
  await expect(async () => {
    // A tap during the fling only stops it.
    await silver.tap();
    await expect(silver).toBeHidden({ timeout: 1000 });
  }).toPass();
  await expectPage(page, 9);
});

test('assets are added, reordered and removed, and the page stays on its own', async ({
  page,
  finger,
}) => {
  await page.getByTestId('markets-dot-2').tap();
  await expectPage(page, 2);
  await openSettings(page, 'Assets');
  const search = page.getByRole('textbox', { name: 'Search assets' });
  const bestMatch = page.getByRole('checkbox').first();

  await search.fill(' DOW ');
  await expect(bestMatch).toContainText('Dow Jones');
  await bestMatch.tap();
  await expect(page.locator('#root').getByText('You can watch up to 10 assets')).toBeVisible();

  await search.fill('');
  await page.context().setOffline(true);
  await button(page, 'Remove DAX').tap();
  await button(page, 'Undo').tap();
  await expectOrder(
    page,
    'asset-row-',
    ASSETS.map(({ symbol }) => symbol),
  );
  for (const { displayName } of ASSETS.slice(3)) await button(page, `Remove ${displayName}`).tap();
  // The list accepts a drag once the notice has slid in.
  await page.waitForTimeout(600);
  await dragRow(page, finger, 'asset-handle-GOLD', -1);
  await expectOrder(page, 'asset-row-', ['SPX', 'GOLD', 'EURUSD']);

  await page.context().setOffline(false);
  await search.fill('gbp/jpy');
  await expect(bestMatch).toContainText('GBP/JPY');
  await bestMatch.tap();
  await button(page, 'Back').tap();
  await button(page, 'Back').tap();
  await expectPage(page, 1, [{}, { symbol: 'GOLD' }]);
  await expect(page.getByRole('tab')).toHaveCount(4);
  await expect(page.getByTestId('markets-page-GBPJPY')).toHaveAttribute('aria-label', /\d\.\d{4}/);
});
