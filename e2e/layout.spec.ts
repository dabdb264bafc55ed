import { startServer } from '../server/support/server';
import { draggableCard } from './support/drag';
import { button, expect, expectOrder, test } from './support/fixtures';
import { addSafeAreas, doubleText, layoutFaults, SAFE_AREAS } from './support/layout';
import { ASSETS, openSavedBoard } from './support/savedBoard';
import { centreOf, glide } from './support/touch';

const MODULES = ['weather', 'commute', 'news', 'markets', 'calendar'];
const tiles = (page) => page.locator('[data-testid^="glance-"]');
const boxesOf = (page) =>
  Promise.all(MODULES.map((id) => page.getByTestId(`card-${id}`).boundingBox()));

const longHeadlines = () =>
  Array.from({ length: 8 }, (_, index) => ({
    id: `${index}`,
    title: `Rail operators agree a simpler fare system for regional and commuter line ${index}`,
    sourceName: 'Daily Example',
    category: 'world',
    url: `https://news.example/${index}`,
    publishedAt: new Date(Date.now() - index * 600_000).toISOString(),
  }));

/** Only the demo has a calendar in a browser. Its banner takes room that a live board keeps. */
const onDemo = test.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from the pattern.
  async server({}, provide) {
    const demo = await startServer({ flags: ['--demo'], built: true });
    await provide(demo);
    await demo.stop('SIGKILL');
  },
});

async function fillDemo(page, { url }) {
  await page.route('**/news?*', (route) =>
    route.fulfill({ json: longHeadlines(), headers: { 'x-sample-data': '1' } }),
  );
  await page.goto(url);
  await button(page, 'Fill in a sample board').tap();
  await expect(page.getByTestId('card-news')).toContainText('Rail operators');
  await expect(page.getByTestId('card-commute')).toContainText('min');
  await expect(page.getByTestId('markets-dot-3')).toBeVisible();
}

onDemo('closed, all five cards fit a phone inside its safe areas', async ({ page, server }) => {
  await addSafeAreas(page);
  await fillDemo(page, server);
  await expect(page.getByTestId('calendar-event')).toHaveCount(3);
  const title = await page.getByText('line 0').boundingBox();
  expect(title.height).toBe(36);

  const boxes = await boxesOf(page);
  expect((await page.getByRole('heading').first().boundingBox()).y).toBeGreaterThanOrEqual(
    SAFE_AREAS.top,
  );
  expect(boxes[4].y + boxes[4].height).toBeLessThanOrEqual(844 - SAFE_AREAS.bottom);
  await expect(tiles(page)).toHaveCount(0);
  expect(await page.evaluate(layoutFaults)).toEqual([]);
});

onDemo(
  'an opened card brings the tiles, which stay pinned and lead to their cards',
  async ({ page, server }) => {
    await addSafeAreas(page);
    await fillDemo(page, server);
    await page.getByTestId('expand-news').tap();
    await expect(tiles(page)).toHaveCount(5);
    await page.reload();
    await expect(page.getByTestId('expand-news')).toHaveAttribute('aria-expanded', 'true');
    await expect(page.getByTestId('markets-dot-3')).toBeAttached();

    await page.getByTestId('glance-calendar').tap();
    await expect(page.getByTestId('card-calendar')).toBeInViewport({ ratio: 0.99 });
    for (const tile of await tiles(page).all()) await expect(tile).toBeInViewport({ ratio: 1 });
    await page.getByTestId('glance-news').tap();
    await page.getByTestId('expand-news').tap();
    await expect(tiles(page)).toHaveCount(0);
  },
);

test('the cards slide, and do not jump, as the tiles come and go', async ({ page, server }) => {
  await page.setViewportSize({ width: 375, height: 667 });
  await openSavedBoard(page, server.url);
  await expect(page.getByTestId('markets-dot-9')).toBeVisible();
  await expect(page.getByTestId('card-news')).toContainText('more');
  // Slowed, so that a busy machine also draws frames on the way.
  const devtools = await page.context().newCDPSession(page);
  await devtools.send('Animation.setPlaybackRate', { playbackRate: 0.1 });
  await page.evaluate(function look() {
    const { y } = document.querySelector('[data-testid=board]').getBoundingClientRect();
    (window.tops ??= new Set()).add(y);
    requestAnimationFrame(look);
  });

  for (const count of [4, 0]) {
    await page.evaluate(() => window.tops.clear());
    await page.getByTestId('expand-news').tap();
    await expect(tiles(page)).toHaveCount(count);
    await centreOf(page.getByTestId('board'));
    expect(await page.evaluate(() => window.tops.size)).toBeGreaterThan(2);
  }
});

for (const [width, height, columns] of [
  [820, 1180, 2],
  [1180, 820, 3],
]) {
  onDemo(
    `at ${width}×${height} the cards flow into ${columns} columns`,
    async ({ page, server }) => {
      await page.setViewportSize({ width, height });
      await fillDemo(page, server);
      await expect(page.getByTestId('expand-news')).toHaveAttribute('aria-expanded', 'true');
      const boxes = await boxesOf(page);
      expect(new Set(boxes.map(({ x }) => x)).size).toBe(columns);
      expect(boxes).toEqual(boxes.toSorted((a, b) => a.x - b.x || a.y - b.y));
      for (const id of MODULES)
        await expect(page.getByTestId(`card-${id}`)).toBeInViewport({ ratio: 1 });
      await expect(tiles(page)).toHaveCount(0);
      expect(await page.evaluate(layoutFaults)).toEqual([]);
    },
  );
}

for (const [width, height, doubled] of [
  [320, 568, false],
  [390, 844, true],
]) {
  onDemo(
    `at ${width}×${height}${doubled ? ' and 200% text' : ''} the tiles say it all`,
    async ({ page, server }) => {
      await page.setViewportSize({ width, height });
      if (doubled) await page.addInitScript(doubleText);
      await fillDemo(page, server);
      await expect(tiles(page)).toHaveCount(5);
      for (const tile of await tiles(page).all()) await expect(tile).toBeInViewport({ ratio: 1 });
      await expect.poll(() => page.evaluate(layoutFaults)).toEqual([]);
    },
  );
}

/** Notes where the cards and tiles stand in every frame. */
function watchEachFrame() {
  window.layouts = new Set();
  const look = () => {
    const parts = [...document.querySelectorAll('[data-testid^=card-], [data-testid^=glance-]')];
    const places = parts.map((part) => {
      const { x, y, width, height } = part.getBoundingClientRect();
      return [part.dataset.testid, x, y, width, height].join(' ');
    });
    if (places.length > 0) window.layouts.add(places.join(', '));
    requestAnimationFrame(look);
  };
  look();
}

for (const [width, height] of [
  [390, 844],
  [375, 667],
]) {
  test(`at ${width}×${height} nothing moves from the first frame through a refresh`, async ({
    page,
    server,
    providers,
  }) => {
    await page.setViewportSize({ width, height });
    await addSafeAreas(page);
    await page.addInitScript(watchEachFrame);
    const expectOneLayout = async () => {
      await expect(page.getByTestId('markets-dot-3')).toBeAttached();
      await expect(page.getByLabel('Loading', { exact: true })).toHaveCount(0);
      await page.waitForTimeout(1000);
      expect(await page.evaluate(() => [...window.layouts])).toHaveLength(1);
    };

    await openSavedBoard(page, server.url, { assets: ASSETS.slice(0, 4) });
    await expectOneLayout();

    // The next morning: old data first, then new data for three cards and a failure for one.
    const later = 9 * 3_600_000;
    await server.advanceClock(later);
    await page.clock.setSystemTime(Date.now() + later);
    providers.set('route', 500);
    await page.reload();
    await expect(page.getByText('Commute is behind')).toBeVisible();
    providers.restore();
    await server.advanceClock(60_000);
    await button(page, 'Refresh').tap();
    await expect(page.getByText(/^Updated /)).toHaveCount(0, { timeout: 40_000 });
    await expectOneLayout();
  });
}

test('a held heading drags its card, and opens its menu when let go', async ({
  page,
  server,
  finger,
}) => {
  await openSavedBoard(page, server.url);
  await expect(draggableCard(page)).toBeAttached();
  const hold = async (id) => {
    const at = await centreOf(page.getByTestId(`heading-${id}`));
    await finger.down(at);
    await expect(page.locator('[style*="z-index: 999"]')).toHaveCount(1);
    return at;
  };

  await glide(finger, await hold('markets'), { y: -420 }, 20);
  await finger.up();
  await expectOrder(page, 'card-', ['markets', 'weather', 'commute', 'news', 'calendar']);
  await expect(page.locator('[style*="z-index: 999"]')).toHaveCount(0);
  await expect(page.getByRole('dialog')).toHaveCount(0);

  await hold('news');
  await finger.up();
  await button(page, 'Move up').tap();
  await page.reload();
  await expectOrder(page, 'card-', ['markets', 'weather', 'news', 'commute', 'calendar']);
});

test('in a browser Calendar is one slim line, which can be hidden', async ({ page, server }) => {
  await openSavedBoard(page, server.url);
  const calendar = page.getByTestId('card-calendar');
  await expect(calendar).toContainText('needs the phone app');
  expect((await calendar.boundingBox()).height).toBeLessThanOrEqual(44);
  await button(page, 'Hide Calendar').tap();
  await expectOrder(page, 'card-', MODULES.slice(0, 4));
});

for (const [locale, date, time, price] of [
  ['en-US', /^\w{3}, \w+ \d+$/, /\d:\d\d [AP]M/, '4,317.27'],
  ['de-DE', /^\w{3} \d+ \w+$/, /\d\d:\d\d$/, '4.317,27'],
]) {
  test.describe(`in ${locale}`, () => {
    test.use({ locale });
    test('dates, numbers and the default clock follow the locale', async ({
      page,
      server,
      providers,
    }) => {
      providers.setPrice('SPX', 4317.27);
      await openSavedBoard(page, server.url, { preferences: { onboardingDone: true } });
      await expect(page.getByRole('heading').first()).toHaveText(date);
      await expect(page.getByText('Last refreshed')).toHaveText(time);
      await expect(page.getByTestId('markets-page-SPX')).toContainText(price);
    });
  });
}
