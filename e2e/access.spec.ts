import AxeBuilder from '@axe-core/playwright';

import { button, expect, openSettings, test } from './support/fixtures';
import { doubleText, layoutFaults } from './support/layout';
import { openSavedBoard } from './support/savedBoard';

/** Visits every screen and sheet, and calls `inspect` once each has settled. */
async function tour(page, url, inspect) {
  const stop = async (name, landmark) => {
    await expect(landmark.first()).toBeVisible();
    await page.waitForTimeout(500);
    await test.step(name, () => inspect(name));
  };
  const closeSheet = async () => {
    await page.keyboard.press('Escape');
    await expect(page.getByRole('dialog')).toHaveCount(0);
  };

  await page.goto(url);
  for (const action of ['Allow location', 'Continue', 'Done']) {
    await stop(`Onboarding ${action}`, button(page, action));
    await page.getByTestId('onboarding-skip').tap();
  }
  await stop('Empty board', page.getByText('World · '));

  await openSavedBoard(page, url);
  await stop('Board', page.getByTestId('markets-dot-0'));
  for (const id of ['weather', 'commute', 'news', 'markets'])
    await page.getByTestId(`expand-${id}`).tap();
  await stop('Open cards', page.getByTestId('glance-news'));
  await page.getByTestId('markets-page-SPX').tap();
  await stop('Asset sheet', page.getByTestId('asset-chart'));
  await closeSheet();
  await button(page, 'Change trip').tap();
  await stop('Trip sheet', page.getByRole('checkbox', { name: 'Monday' }));
  await closeSheet();
  await page.getByTestId('heading-news').press('Enter');
  await stop('Card menu', button(page, 'Hide'));
  await button(page, 'Hide').tap();
  await page.context().setOffline(true);
  await stop('Offline board with a notice', page.getByTestId('offline-banner'));
  await page.context().setOffline(false);
  await button(page, 'Undo').tap();

  await openSettings(page);
  await stop('Settings', page.getByTestId('module-row-news'));
  const landmarks = {
    Places: page.getByRole('img', { name: 'Map of Home' }),
    'News sources': page.getByRole('checkbox'),
    Assets: page.getByRole('checkbox'),
    Units: page.getByRole('radio'),
    Reminder: page.getByText('Reminders need'),
  };
  for (const [screen, landmark] of Object.entries(landmarks)) {
    await button(page, new RegExp(`^${screen}`)).tap();
    await stop(screen, landmark);
    await button(page, 'Back').tap();
  }
  await button(page, /^Theme/).tap();
  await stop('Theme', page.getByRole('radio'));
  await closeSheet();
  await page.getByTestId('settings-delete').tap();
  await stop('Delete data', page.getByTestId('confirm-delete'));
}

for (const colorScheme of ['dark', 'light']) {
  test(`axe finds nothing serious on any screen in the ${colorScheme} theme`, async ({
    page,
    server,
  }) => {
    await page.emulateMedia({ colorScheme });
    await tour(page, server.url, async () => {
      const { violations } = await new AxeBuilder({ page }).analyze();
      const serious = violations
        .filter(({ impact }) => impact === 'serious' || impact === 'critical')
        .flatMap(({ id, nodes }) =>
          nodes.map(({ html }) => `${id}: ${html.replace(/class="[^"]*"/, '')}`),
        );
      expect.soft(serious).toEqual([]);
    });
  });
}

for (const size of ['normal', 'doubled']) {
  test(`nothing is cut off or too small at 320 points with ${size} text`, async ({ page, server }, {
    outputDir,
  }) => {
    await page.setViewportSize({ width: 320, height: 568 });
    if (size === 'doubled') await page.addInitScript(doubleText);
    await tour(page, server.url, async (name) => {
      await page.screenshot({ path: `${outputDir}/${name}.png` });
      expect.soft(await page.evaluate(layoutFaults)).toEqual([]);
    });
  });
}
