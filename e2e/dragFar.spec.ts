import { atRest, carryToRow, draggableCard, lifted, nextFrames } from './support/drag';
import { expect, expectOrder, openSettings, test } from './support/fixtures';
import { ASSETS, openSavedBoard } from './support/savedBoard';
import { centreOf, glide, mouseOn } from './support/touch';

const SYMBOLS = ASSETS.map(({ symbol }) => symbol);
const [FIRST, MIDDLE, LAST] = [0, 5, 9];
const MOVES = [
  [LAST, FIRST],
  [FIRST, LAST],
  [MIDDLE, FIRST],
  [LAST, MIDDLE],
  [MIDDLE, LAST],
  [FIRST, MIDDLE],
];

test.beforeEach(({ page, server }) => openSavedBoard(page, server.url, { arrangingHint: true }));

async function openAssets(page) {
  await openSettings(page, 'Assets');
  await expectOrder(page, 'asset-row-', SYMBOLS);
}

for (const screen of [
  { width: 390, height: 844 },
  { width: 320, height: 568 },
]) {
  test(`ten rows are dragged between first, middle and last, ${screen.height} points tall`, async ({
    page,
    finger,
  }) => {
    await page.setViewportSize(screen);
    await openAssets(page);
    const order = [...SYMBOLS];
    for (const [from, to] of MOVES) {
      await carryToRow(page, finger, 'asset', order[from], order[to]);
      await finger.up();
      await atRest(page);
      order.splice(to, 0, ...order.splice(from, 1));
      await expectOrder(page, 'asset-row-', order);
    }
    await page.reload();
    await openSettings(page, 'Assets');
    await expectOrder(page, 'asset-row-', order);
  });
}

test('nothing moves when a row is lifted at the very edge, or when its drag is cancelled', async ({
  page,
  finger,
}) => {
  await page.setViewportSize({ width: 375, height: 667 });
  await openAssets(page);
  const handle = page.getByTestId(`asset-handle-${SYMBOLS[LAST]}`);
  await handle.evaluate((element) => element.scrollIntoView({ block: 'end' }));
  const neighbour = page.getByTestId(`asset-row-${SYMBOLS[MIDDLE]}`);
  const before = await neighbour.boundingBox();
  const grip = await centreOf(handle);

  await finger.down(grip);
  await expect(lifted(page)).toHaveCount(1);
  await page.waitForTimeout(500);
  expect(await neighbour.boundingBox()).toEqual(before);

  await finger.move({ ...grip, y: grip.y - 20 });
  await finger.move({ ...grip, y: grip.y - 140 });
  await nextFrames(page);
  await finger.cancel();
  await atRest(page);
  await expectOrder(page, 'asset-row-', SYMBOLS);
  expect((await neighbour.boundingBox()).y).toBe(before.y);
});

test('a mouse that jumps to the new place in one step drops the row there', async ({ page }) => {
  await openAssets(page);
  const mouse = mouseOn(page);
  const target = await centreOf(page.getByTestId(`asset-handle-${SYMBOLS[1]}`));
  await mouse.down(await centreOf(page.getByTestId(`asset-handle-${SYMBOLS[4]}`)));
  await expect(lifted(page)).toHaveCount(1);
  await nextFrames(page);
  await mouse.move(target);
  await nextFrames(page);
  await mouse.up();
  await expectOrder(page, 'asset-row-', SYMBOLS.toSpliced(4, 1).toSpliced(1, 0, SYMBOLS[4]));
});

test('cards of any height reach either end of a short board, also after one has grown', async ({
  page,
  finger,
}) => {
  await page.setViewportSize({ width: 375, height: 667 });
  await expect(draggableCard(page)).toBeAttached();
  await expect(page.getByTestId('markets-dot-9')).toBeVisible();
  await page.getByTestId('expand-news').tap();
  await page.getByTestId('expand-markets').tap();
  const topOf = async (id) => (await page.getByTestId(`card-${id}`).boundingBox()).y;

  async function drag(id, toY, arrived) {
    const grip = await centreOf(page.getByTestId(`heading-${id}`));
    await finger.down(grip);
    await expect(lifted(page)).toHaveCount(1);
    await glide(finger, grip, { y: toY(grip.y) - grip.y });
    await expect.poll(arrived).toBe(true);
    await finger.up();
    await atRest(page);
  }
  const isAbove = (one, other) => async () => (await topOf(one)) < (await topOf(other));

  await drag('markets', () => 100, isAbove('markets', 'weather'));
  await expectOrder(page, 'card-', ['markets', 'weather', 'commute', 'news', 'calendar']);
  await drag('weather', () => 660, isAbove('calendar', 'weather'));
  await expectOrder(page, 'card-', ['markets', 'commute', 'news', 'calendar', 'weather']);

  // Closing a card moves those below it without changing their size.
  await page.getByTestId('expand-markets').tap();
  await page.getByTestId('expand-news').tap();
  await page.getByTestId('board').evaluate((board) => board.scrollTo({ top: 0, y: 0 }));
  await drag('news', (y) => y - 75, isAbove('news', 'commute'));
  await expectOrder(page, 'card-', ['markets', 'news', 'commute', 'calendar', 'weather']);
});
