import { atRest, carry, dragRow, lifted, nextFrames, ROW_PITCH } from './support/drag';
import { button, expect, expectOrder, openSettings, test } from './support/fixtures';
import { openSavedBoard } from './support/savedBoard';
import { centreOf, glide, mouseOn, swipe } from './support/touch';

const DEFAULT = ['weather', 'commute', 'news', 'markets', 'calendar'];

async function expectKept(page, order, off = []) {
  await expectOrder(page, 'module-row-', order);
  await page.reload();
  const shown = order.filter((id) => !off.includes(id));
  await expectOrder(page, 'card-', shown);
  await openSettings(page);
  await expectOrder(page, 'module-row-', order);
}

async function moveByKeys(page, id, rows) {
  await page.getByTestId(`module-handle-${id}`).focus();
  for (let step = 0; step < Math.abs(rows); step++) {
    await page.keyboard.press(rows > 0 ? 'ArrowDown' : 'ArrowUp');
  }
}

test.beforeEach(async ({ page, server }) => {
  await openSavedBoard(page, server.url, { arrangingHint: true });
  await openSettings(page);
  await expectOrder(page, 'module-row-', DEFAULT);
});

for (const input of ['touch', 'mouse', 'keyboard']) {
  const mover = (page, finger) => (id, rows) =>
    input === 'keyboard'
      ? moveByKeys(page, id, rows)
      : dragRow(page, input === 'touch' ? finger : mouseOn(page), `module-handle-${id}`, rows, 6);

  test(`${input}: first to last, last to first, and past a disabled row`, async ({
    page,
    finger,
  }) => {
    const move = mover(page, finger);
    await move('weather', 4);
    await expectKept(page, ['commute', 'news', 'markets', 'calendar', 'weather']);
    await move('weather', -4);
    await expectKept(page, DEFAULT);

    await page.getByTestId('module-switch-news').click();
    await move('commute', 2);
    await expectKept(page, ['weather', 'news', 'markets', 'commute', 'calendar'], ['news']);
    await move('news', -1);
    await page.getByTestId('module-switch-news').click();
    await expectKept(page, ['news', 'weather', 'markets', 'commute', 'calendar']);
  });

  test(`${input}: ten moves in quick succession`, async ({ page, finger }) => {
    const order = [...DEFAULT];
    const moves = [
      [0, 4],
      [1, 3],
      [4, 0],
      [2, 1],
      [3, 4],
      [0, 2],
      [4, 1],
      [1, 0],
      [2, 4],
      [3, 0],
    ];
    for (const [from, to] of moves) {
      await mover(page, finger)(order[from], to - from);
      order.splice(to, 0, ...order.splice(from, 1));
    }
    await expectKept(page, order);
  });

  if (input === 'keyboard') continue;
  test(`${input}: a cancelled drag changes nothing, and the next one works`, async ({
    page,
    finger,
  }) => {
    const pointer = input === 'touch' ? finger : mouseOn(page);
    await carry(page, pointer, 'module-handle-weather', 2);
    await pointer.cancel();
    await atRest(page);
    await expectOrder(page, 'module-row-', DEFAULT);
    await mover(page, finger)('calendar', -1);
    await expectKept(page, ['weather', 'commute', 'news', 'calendar', 'markets']);
  });
}

test('keyboard: a move past the end changes nothing, and Home is announced', async ({ page }) => {
  await moveByKeys(page, 'weather', -1);
  await expectKept(page, DEFAULT);
  await page.getByTestId('module-handle-markets').press('Home');
  await expect(page.locator('#announcer')).toHaveText('Markets, position 1 of 5');
  await expectKept(page, ['markets', 'weather', 'commute', 'news', 'calendar']);
});

test('a long press anywhere on a row lifts it, even where the list could scroll', async ({
  page,
  finger,
}) => {
  await page.setViewportSize({ width: 390, height: 560 });
  const from = await centreOf(page.getByTestId('module-row-calendar'));
  await finger.down(from);
  await expect(lifted(page)).toHaveCount(1);
  await glide(finger, from, { y: -3 * ROW_PITCH });
  await nextFrames(page);
  await finger.up();
  await expectKept(page, ['weather', 'calendar', 'commute', 'news', 'markets']);
});

test('a flick far past the end drops the row last, and a tap on a handle moves nothing', async ({
  page,
  finger,
}) => {
  await page.getByTestId('module-handle-news').tap();
  await dragRow(page, finger, 'module-handle-weather', 9, 2);
  await expectKept(page, ['commute', 'news', 'markets', 'calendar', 'weather']);
});

test('the old order never shows again after a drop', async ({ page, finger }) => {
  await carry(page, finger, 'module-handle-calendar', -4);
  const lowest = page.getByTestId('module-row-calendar').evaluate(async (row) => {
    let lowest = 0;
    for (let frame = 0; frame < 60; frame++) {
      await new Promise(requestAnimationFrame);
      lowest = Math.max(lowest, row.getBoundingClientRect().y);
    }
    return lowest;
  });
  await finger.up();
  const seen = await lowest;
  await atRest(page);
  expect(seen).toBeLessThan((await page.getByTestId('module-row-weather').boundingBox()).y);
});

test('Settings scrolls from a row, and a switch starts no drag', async ({ page, finger }) => {
  await page.setViewportSize({ width: 390, height: 560 });
  const from = await centreOf(page.getByTestId('module-switch-weather'));
  await finger.down(from);
  await page.waitForTimeout(600);
  await expect(lifted(page)).toHaveCount(0);
  await finger.cancel();

  await swipe(finger, page.getByTestId('module-row-calendar'), { y: -300 }, 5);
  await expect(page.getByTestId('settings-delete')).toBeInViewport();
  await expectOrder(page, 'module-row-', DEFAULT);
});

test("a card's menu moves it without remounting it, and Hide can be undone", async ({
  page,
  finger,
  providers,
}) => {
  await button(page, 'Back').tap();
  await page.getByTestId('markets-dot-2').tap();
  await expect(page.getByTestId('markets-page-GOLD')).toBeInViewport({ ratio: 0.95 });
  const calls = providers.calls();
  const choose = async (action) => {
    await finger.down(await centreOf(page.getByTestId('heading-markets')));
    await expect(lifted(page)).toHaveCount(1);
    await finger.up();
    await button(page, action).tap();
  };

  await choose('Move to top');
  await expectOrder(page, 'card-', ['markets', 'weather', 'commute', 'news', 'calendar']);
  await expect(page.getByTestId('markets-dot-2')).toHaveAttribute('aria-selected', 'true');
  expect(providers.calls()).toBe(calls);

  await choose('Hide');
  await expectOrder(page, 'card-', ['weather', 'commute', 'news', 'calendar']);
  await button(page, 'Undo').tap();
  await expectOrder(page, 'card-', ['markets', 'weather', 'commute', 'news', 'calendar']);
});
