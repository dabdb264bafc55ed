import { chromium } from '@playwright/test';

import { findChromium } from '../scripts/chromium';
import { expect, openSettings } from './support/fixtures';
import { clearHttpCache, expectBoard, expectWhole, installed, test } from './support/installed';
import { answers } from './support/releases';
import { openSavedBoard } from './support/savedBoard';

test('Chromium finds nothing against installing the app', async ({ server }) => {
  // A private window installs nothing, so this one has a profile.
  const browser = await chromium.launchPersistentContext('', { executablePath: findChromium() });
  const page = await browser.newPage();
  await page.goto(server.url);
  const devtools = await browser.newCDPSession(page);
  expect(await devtools.send('Page.getInstallabilityErrors')).toEqual({ installabilityErrors: [] });

  const { errors, data } = await devtools.send('Page.getAppManifest');
  expect(errors).toEqual([]);
  const apple = await page.locator('link[rel=apple-touch-icon]').getAttribute('href');
  for (const { src, sizes } of [...JSON.parse(data).icons, { src: apple, sizes: '180x180' }]) {
    const png = await (await page.request.get(server.url + src)).body();
    expect(`${png.readUInt32BE(16)}x${png.readUInt32BE(20)}`).toBe(sizes);
  }
  await browser.close();
});

test('with no network, the app reloads and opens whole', async ({ page, server, context }) => {
  await openSavedBoard(page, server.url);
  await expectBoard(page);
  await installed(page);
  await server.stop('SIGKILL');
  await clearHttpCache(page);
  await context.setOffline(true);

  await page.reload();
  await expect(page.getByTestId('offline-banner')).toBeVisible();
  await expectWhole(page, 'first');

  await page.goto('about:blank');
  await page.goto(`${server.url}/?from=bookmark`);
  await expectBoard(page);
});

test('the worker stores no API reply, and answers for none', async ({ page, server, site }) => {
  site.serve(answers.whole(server.port));
  await openSavedBoard(page, site.url);
  await installed(page);
  const paths = ['/health', '/weather?lat=1&lon=2', '/assets?q=gold', '/assets', '/places?q=york'];
  const statuses = () =>
    page.evaluate(
      (paths) => Promise.all(paths.map((path) => fetch(path).then(({ status }) => status, String))),
      paths,
    );
  expect(await statuses()).toEqual(paths.map(() => 200));

  const types = await page.evaluate(async () => {
    const stores = await Promise.all((await caches.keys()).map((name) => caches.open(name)));
    const replies = await Promise.all(stores.map((store) => store.matchAll()));
    return replies.flat().map(({ headers }) => headers.get('content-type'));
  });
  expect(types.join()).toContain('text/html');
  expect(types.join()).not.toContain('application/json');

  site.goDown();
  expect(await statuses()).toEqual(paths.map(() => 'TypeError: Failed to fetch'));
});

test('a browser without service workers has the whole app', async ({ page, server }) => {
  await page.addInitScript('delete Navigator.prototype.serviceWorker');
  await openSavedBoard(page, server.url);
  await expectWhole(page, 'first');
});

test('over plain HTTP from another machine, the app opens and sends nothing', async ({
  server,
  site,
}) => {
  site.serve(answers.whole(server.port));
  const browser = await chromium.launch({
    executablePath: findChromium(),
    args: ['--host-resolver-rules=MAP board.test 127.0.0.1', '--no-proxy-server'],
  });
  const page = await browser.newPage();
  const faults = [];
  page.on('pageerror', (error) => faults.push(error));
  await openSavedBoard(page, site.url.replace('127.0.0.1', 'board.test'));
  expect(await page.evaluate(() => 'serviceWorker' in navigator)).toBe(false);

  await expect(page.getByTestId('card-weather')).toContainText('https');
  await openSettings(page);
  await expect(page.getByTestId('module-row-weather')).toBeVisible();
  expect(site.asked.filter((path) => path.includes('?'))).toEqual([]);
  expect(faults).toEqual([]);
  await browser.close();
});
