import { button, expect, openSettings, test } from './support/fixtures';
import { openSavedBoard } from './support/savedBoard';

const expectScreen = (page, title) =>
  expect(page.getByRole('heading', { name: title, exact: true })).toBeVisible();
const expectBoard = (page) => expect(page.getByTestId('open-settings')).toBeVisible();

/** The history follows the screen a moment later. */
const entryIs = (page, trail) =>
  expect.poll(() => page.evaluate(() => history.state?.trail)).toEqual(trail);

test.beforeEach(({ page, server }) => openSavedBoard(page, server.url));

test('Back and Forward move between screens, along with the arrow in the app', async ({ page }) => {
  await openSettings(page, 'Units');
  await entryIs(page, ['Settings', 'Units']);
  await page.goBack();
  await expectScreen(page, 'Settings');
  await page.goBack();
  await expectBoard(page);
  await page.goForward();
  await page.goForward();
  await expectScreen(page, 'Units');

  await button(page, 'Back').tap();
  await expectScreen(page, 'Settings');
  await page.goBack();
  await expectBoard(page);
  await entryIs(page, []);
  await page.goBack();
  await expect(page).toHaveURL(/\/health$/);
});

test('Back closes a sheet and nothing else, and Forward does not open it again', async ({
  page,
}) => {
  await openSettings(page);
  await page.getByTestId('settings-delete').tap();
  await entryIs(page, ['Settings', 'sheet']);
  await page.goBack();
  await expect(page.getByRole('dialog')).toBeHidden();
  await expectScreen(page, 'Settings');

  await page.goForward();
  await entryIs(page, ['Settings', 'sheet']);
  await expect(page.getByRole('dialog')).toBeHidden();
  await page.goBack();
  await expectBoard(page);
});

test('a reload opens the Board, and the history around it still works', async ({ page }) => {
  await openSettings(page, 'Places');
  await entryIs(page, ['Settings', 'Places']);
  await page.reload();
  await expectBoard(page);
  await openSettings(page);
  await expectScreen(page, 'Settings');
  await page.goBack();
  await expectBoard(page);
});

test('screens that were closed in the app do not hold up Back from the Board', async ({ page }) => {
  await openSettings(page, 'Units');
  await entryIs(page, ['Settings', 'Units']);
  await button(page, 'Back').tap();
  await button(page, 'Back').tap();
  await expectBoard(page);
  await page.evaluate(() => history.back());
  await expect(page).toHaveURL(/\/health$/);
});

test('closing a screen starts no traversal, which would cancel a reload', async ({ page }) => {
  await openSettings(page);
  await entryIs(page, ['Settings']);
  await button(page, 'Back').tap();
  await expectBoard(page);
  await page.waitForTimeout(300);
  await entryIs(page, ['Settings']);
});

test('after another tab deletes the data, Forward leads to no screen of the old board', async ({
  page,
}) => {
  await openSettings(page);
  await page.getByTestId('settings-delete').tap();
  await entryIs(page, ['Settings', 'sheet']);
  await page.goBack();
  await page.goBack();
  await expectBoard(page);
  await page.evaluate(() => {
    localStorage.clear();
    window.dispatchEvent(new StorageEvent('storage'));
  });
  await expect(page.getByTestId('onboarding-skip')).toBeVisible();
  await page.goForward();
  await entryIs(page, ['Settings']);
  await expect(page.getByTestId('onboarding-skip')).toBeVisible();
});
