import { expect, test } from './support/fixtures';
import { PARTS } from './support/lateParts';
import { openSavedBoard } from './support/savedBoard';
import { centreOf, glide } from './support/touch';

/** The weather has failed, so that a pull may load it whatever its interval. */
async function openBoard({ page, server, providers }) {
  providers.set('weather', 500);
  await page.clock.install();
  await openSavedBoard(page, server.url);
  await expect(page.getByTestId('card-weather')).toContainText('no data yet');
  await expect(page.getByTestId('card-markets')).toContainText('%');
  await page.waitForLoadState('networkidle');
  // From here the weather hangs in the browser, and so a refresh stays under way.
  await page.route('**/weather?*', () => undefined);
}

test.use({ serviceWorkers: 'block' });

const LISTS = { 'the still list': true, 'the draggable list': false };

for (const [list, withoutParts] of Object.entries(LISTS)) {
  test(`a long pull refreshes ${list}, and a short one does not`, async ({
    page,
    server,
    providers,
    finger,
  }) => {
    if (withoutParts) await page.route(PARTS, (route) => route.abort());
    await openBoard({ page, server, providers });
    const disc = page.getByTestId('pull-to-refresh');
    const from = await centreOf(page.getByTestId('card-news'));

    await finger.down(from);
    await glide(finger, from, { y: 60 }, 3);
    await expect(disc).toBeVisible();
    await finger.up();
    await expect(disc).toHaveCount(0);

    await finger.down(from);
    await glide(finger, from, { y: 160 }, 4);
    await finger.up();
    await expect(disc.locator('[role=progressbar]')).toBeVisible();
    await page.clock.fastForward(11_000);
    await expect(disc).toHaveCount(0);
    // The headline under the finger stayed shut.
    expect(page.context().pages()).toHaveLength(1);
  });
}

test('a swipe, a carried card, a scroll back up and a cancelled pull refresh nothing', async ({
  page,
  server,
  providers,
  finger,
}) => {
  await page.setViewportSize({ width: 390, height: 600 });
  await openBoard({ page, server, providers });
  const disc = page.getByTestId('pull-to-refresh');
  async function expectNoPull(from, by, beforeMoving = () => undefined) {
    await finger.down(from);
    await beforeMoving();
    await glide(finger, from, by, 5);
    await expect(disc).toHaveCount(0);
    await finger.up();
    await expect(disc).toHaveCount(0);
  }

  const top = await centreOf(page.getByTestId('card-weather'));
  await finger.down(top);
  await glide(finger, top, { y: 200 }, 4);
  await expect(disc).toBeVisible();
  await finger.cancel();
  await expect(disc).toHaveCount(0);

  await expectNoPull({ x: 340, y: top.y }, { x: -300, y: 150 });
  await expectNoPull(await centreOf(page.getByTestId('heading-weather')), { y: 200 }, () =>
    page.waitForTimeout(1500),
  );
  await page.getByTestId('board').evaluate((board) => (board.scrollTop = 50));
  await expectNoPull(top, { y: 200 });
});
