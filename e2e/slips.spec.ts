import { button, expect, expectOrder, openSettings, test } from './support/fixtures';
import { ASSETS, openSavedBoard } from './support/savedBoard';
import { centreOf, doubleTap } from './support/touch';

const SYMBOLS = ASSETS.map(({ symbol }) => symbol);
const HINT_SEEN = { arrangingHint: true };

/** The notice and the control share no point of the screen. */
async function expectClearOfNotice(page, control) {
  await control.click({ trial: true });
  const [notice, box] = [
    await page.getByTestId('notice').boundingBox(),
    await control.boundingBox(),
  ];
  const overlap =
    Math.min(notice.y + notice.height, box.y + box.height) - Math.max(notice.y, box.y);
  expect(overlap).toBeLessThanOrEqual(0);
}

test('a double tap on Delete data only asks, though the answer rises to that very spot', async ({
  page,
  server,
}) => {
  for (const gap of [100, 200, 300]) {
    let spot;
    do {
      await openSavedBoard(page, server.url, HINT_SEEN);
      await openSettings(page);
      spot = await centreOf(page.getByTestId('settings-delete'));
    } while (!(await doubleTap(page, spot, gap)));

    await page.getByTestId('confirm-delete').tap({ trial: true });
    const answer = await centreOf(page.getByTestId('confirm-delete'));
    expect(Math.abs(answer.y - spot.y)).toBeLessThan(22);
  }
});

test('quick taps on different spots, and quick key presses on one, all count', async ({
  page,
  server,
}) => {
  await openSavedBoard(page, server.url, HINT_SEEN);
  await openSettings(page);
  const switches = ['weather', 'commute', 'news'].map((id) =>
    page.getByTestId(`module-switch-${id}`),
  );
  const spots = [];
  for (const toggle of switches) spots.push(await centreOf(toggle));
  for (const { x, y } of spots) await page.touchscreen.tap(x, y);
  for (const toggle of switches) await expect(toggle).not.toBeChecked();

  await switches[2].focus();
  for (const key of ['Enter', 'Space', 'Enter']) await page.keyboard.press(key);
  await expect(switches[2]).toBeChecked();
  // As a screen reader presses.
  await switches[0].evaluate((toggle) => toggle.click());
  await expect(switches[0]).toBeChecked();
  await switches[0].evaluate((toggle) => toggle.click());
  await expect(switches[0]).not.toBeChecked();
});

test('removals in a row can all be undone, and a notice can be dismissed', async ({
  page,
  server,
}) => {
  await openSavedBoard(page, server.url, HINT_SEEN);
  await openSettings(page, 'Assets');
  const removed = [ASSETS[1], ASSETS[3], ASSETS[0]];
  for (const { displayName } of removed) await button(page, `Remove ${displayName}`).tap();
  await expect(page.getByTestId('notice')).toContainText('2 more to undo');
  for (let left = removed.length; left > 0; left--) await button(page, 'Undo').tap();
  await expectOrder(page, 'asset-row-', SYMBOLS);

  await button(page, 'Remove Gold').tap();
  await button(page, 'Dismiss').tap();
  await expect(page.getByTestId('notice')).toHaveCount(0, { timeout: 3000 });
  await expectOrder(page, 'asset-row-', SYMBOLS.toSpliced(2, 1));
});

test("a notice covers neither Delete data nor a sheet's last row", async ({ page, server }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await page.clock.install();
  await openSavedBoard(page, server.url, HINT_SEEN);
  await openSettings(page);
  await page.getByTestId('module-switch-news').tap();
  await button(page, 'Reset').tap();
  await expectClearOfNotice(page, page.getByTestId('settings-delete'));

  await page.getByTestId('settings-delete').tap();
  const cancelTop = async () => Math.round((await button(page, 'Cancel').boundingBox()).y);
  const atRest = 506;
  await expect.poll(cancelTop).toBe(atRest);
  await expectClearOfNotice(page, button(page, 'Cancel'));
  await page.clock.fastForward(10_000);
  await expect(page.getByTestId('notice')).toHaveCount(0);
  expect(await cancelTop()).toBe(atRest);
});

test('on a small phone, onboarding shows each title and reason, and Done stays put and clear', async ({
  page,
  server,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await page.goto(server.url);
  for (const [title, reason] of [
    ['Weather where you are', /^Your location picks/],
    ['Your day at a glance', /come from your calendars/],
  ]) {
    await expect(page.getByRole('heading', { name: title })).toBeInViewport({ ratio: 0.99 });
    await expect(page.getByText(reason)).toBeInViewport({ ratio: 0.99 });
    await page.getByTestId('onboarding-skip').tap();
  }
  const before = await button(page, 'Done').boundingBox();
  await page.getByRole('textbox').fill('51.45, -0.97');
  await button(page, /^Use these coordinates/).tap();
  await expect(page.getByTestId('notice')).toContainText('Home saved');
  await expectClearOfNotice(page, button(page, 'Done'));
  expect(await button(page, 'Done').boundingBox()).toEqual(before);
});
