import { button, expect, openSettings, test } from './support/fixtures';

test.use({
  permissions: ['geolocation'],
  geolocation: { latitude: 51.454321, longitude: -0.978765 },
});

test('from first launch through setting up, a reload and Delete data offline', async ({
  page,
  server,
  context,
}) => {
  const weatherCall = page.waitForRequest(/\/weather/, { timeout: 60_000 });
  await page.goto(server.url);
  await button(page, 'Allow location').tap();
  await button(page, 'Continue').tap();

  await button(page, 'Use current location').tap();
  await expect(page.getByText('Near Reading')).toBeVisible();
  const search = page.getByRole('textbox', { name: 'Search for your destination' });
  await search.fill('51.4545, -0.9790');
  await button(page, /^Use these coordinates/).tap();
  await expect(page.getByText('Places are too close')).toBeVisible();
  await search.fill('market street');
  await button(page, /Market Street/)
    .first()
    .tap();
  await page.getByRole('radio', { name: 'School' }).tap();
  await expect(page.getByRole('img', { name: 'Map of School' })).toBeVisible();
  await button(page, 'Done').tap();

  expect(new URL((await weatherCall).url()).search).toBe('?lat=51.45&lon=-0.98');
  await page.getByTestId('markets-starter').tap();
  await openSettings(page, 'News sources');
  await page.getByRole('checkbox', { name: 'World', exact: true }).tap();
  await expect(page.locator('#root').getByText('Keep at least one category')).toBeVisible();
  await page.getByRole('checkbox', { name: 'Sports', exact: true }).tap();
  await page.getByRole('checkbox', { name: 'World', exact: true }).tap();
  await button(page, 'Back').tap();
  await button(page, /^Units/).tap();
  await page.getByRole('radio', { name: 'Fahrenheit' }).tap();
  await page.getByRole('radio', { name: '12-hour' }).tap();
  await button(page, 'Back').tap();
  await button(page, /^Reminder/).tap();
  await expect(page.getByText('Reminders need the phone app')).toBeVisible();

  await page.reload();
  await expect(page.getByTestId('card-weather')).toContainText(/H [4-9]\d°/);
  await expect(page.getByTestId('card-commute')).toContainText(/Learning your usual time.*[AP]M/);
  await expect(page.getByTestId('card-news')).toContainText('Sports · ');
  await expect(page.getByTestId('card-news')).not.toContainText('World · ');
  await expect(page.getByRole('tab')).toHaveCount(3);
  await page.waitForLoadState('networkidle');

  await context.setOffline(true);
  await openSettings(page);
  await page.getByTestId('settings-delete').tap();
  await page.getByTestId('confirm-delete').tap();
  await expect(page.getByTestId('onboarding-skip')).toBeVisible();
  await context.setOffline(false);
  await page.waitForLoadState('networkidle');
  expect(await page.evaluate(() => Object.keys(localStorage))).toEqual([]);

  for (let step = 0; step < 3; step++) await page.getByTestId('onboarding-skip').tap();
  await openSettings(page);
  await expect(button(page, /^Places/)).toContainText('Not set');
  await expect(button(page, /^Assets/)).toContainText('None');
});
