// What a user can do with the first frame, before the rest of the app's code has come.
import { draggableCard } from './support/drag';
import { button, expect, test } from './support/fixtures';
import { holdParts, PARTS } from './support/lateParts';
import { openSavedBoard } from './support/savedBoard';

test.use({ serviceWorkers: 'block' });

test('Settings opens once its code is there, and Back finds the same Board', async ({
  page,
  server,
}) => {
  const letThrough = await holdParts(page);
  await openSavedBoard(page, server.url);
  const header = await page.getByTestId('board-header').elementHandle();
  await page.getByTestId('open-settings').tap();
  await expect(page.getByTestId('card-weather')).toBeVisible();

  letThrough();
  await expect(page.getByTestId('settings-delete')).toBeVisible();
  await expect(page.getByTestId('card-weather')).toBeHidden();
  await expect.poll(() => page.evaluate(() => history.state?.trail)).toEqual(['Settings']);
  await page.goBack();
  await expect.poll(() => header.isVisible()).toBe(true);
});

test('when the code cannot come, Settings says so below the Board, and Retry opens it', async ({
  page,
  server,
}) => {
  await page.route(PARTS, (route) => route.abort());
  await openSavedBoard(page, server.url);
  await page.getByTestId('open-settings').tap();
  await expect(page.getByText('This needs a connection the first time.')).toBeInViewport();
  await expect(page.getByTestId('card-weather')).toBeInViewport();

  await page.unroute(PARTS);
  await button(page, 'Retry').tap();
  await expect(page.getByTestId('settings-delete')).toBeVisible();
});

test('a page of Markets that was turned early stays turned', async ({ page, server }) => {
  const letThrough = await holdParts(page);
  await openSavedBoard(page, server.url);
  await page.getByTestId('markets-move-GOLD').tap();
  await expect(page.getByTestId('markets-page-GOLD')).toBeVisible();

  letThrough();
  await expect(draggableCard(page)).toBeAttached();
  await expect(page.getByTestId('carousel-content-container')).toBeVisible();
  await expect(page.getByTestId('markets-page-GOLD')).toBeInViewport({ ratio: 1 });
});

test('a keyboard keeps its place in a card, and dragging follows once it is put down', async ({
  page,
  server,
}) => {
  const letThrough = await holdParts(page);
  await openSavedBoard(page, server.url);
  await page.getByTestId('heading-weather').press('Tab');
  await expect(page.getByTestId('expand-weather')).toBeFocused();

  letThrough();
  await expect(page.getByTestId('carousel-content-container')).toBeVisible();
  await page.waitForTimeout(1500);
  await expect(page.getByTestId('expand-weather')).toBeFocused();

  await page.getByTestId('expand-news').tap();
  await expect(draggableCard(page)).toBeAttached();
});

test('a card that hangs does not keep the code away', async ({ page, server, providers }) => {
  providers.set('route', 'hang');
  await openSavedBoard(page, server.url);
  await expect(page.getByTestId('carousel-content-container')).toBeVisible();
  await expect(
    page.getByTestId('card-commute').getByLabel('Loading', { exact: true }),
  ).toBeVisible();
});
