import { expect, openSettings, test } from './support/fixtures';
import { openSavedBoard, STORE_PREFIX } from './support/savedBoard';

test('Delete data in one tab empties another, which sends and stores nothing more', async ({
  page,
  server,
  context,
}) => {
  await context.clock.install();
  await openSavedBoard(page, server.url);
  const other = await context.newPage();
  await other.goto(server.url);
  await expect(other.getByTestId('card-commute')).toContainText('Arrive');
  // A change that is saved only as its sheet closes.
  await other.getByRole('button', { name: /^Change the trip/ }).tap();
  await other.getByRole('radio', { name: 'By bike' }).tap();

  await page.bringToFront();
  await openSettings(page);
  await page.getByTestId('settings-delete').tap();
  await page.getByTestId('confirm-delete').tap();
  await expect(other.getByTestId('onboarding-skip')).toBeVisible();

  const asked = [];
  context.on('request', (request) => asked.push(new URL(request.url()).pathname));
  await other.bringToFront();
  await context.clock.fastForward('20:00');
  await other.waitForTimeout(1000);
  expect(asked.filter((path) => /^\/(route|weather|news|quotes)/.test(path))).toEqual([]);
  expect(await other.evaluate(() => Object.keys(localStorage))).toEqual([]);
});

test('an asset added in each of two tabs ends up in both', async ({ page, server, context }) => {
  await openSavedBoard(page, server.url, { assets: [] });
  const other = await context.newPage();
  await other.goto(server.url);
  for (const tab of [page, other]) await openSettings(tab, 'Assets');

  for (const [tab, name] of [
    [page, /^S&P 500/],
    [other, /^Dow Jones/],
  ]) {
    await tab.bringToFront();
    await tab.getByRole('checkbox', { name }).first().tap();
  }
  for (const tab of [page, other])
    await expect(tab.getByRole('checkbox', { checked: true })).toHaveCount(2);
  const stored = await page.evaluate(
    (key) => JSON.parse(localStorage[key]).data,
    `${STORE_PREFIX}assets`,
  );
  expect(stored.map(({ displayName }) => displayName)).toEqual(['S&P 500', 'Dow Jones']);
});
