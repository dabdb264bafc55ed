import type { Page } from '@playwright/test';
import { rmSync } from 'node:fs';

import { startServer } from '../../server/support/server';
import { test as base, expect, openSettings } from './fixtures';
import { deriveNextRelease, startSite } from './releases';

interface Fixtures {
  site: Awaited<ReturnType<typeof startSite>>;
  /** The server of the release after this one. */
  next: Awaited<ReturnType<typeof startServer>>;
}

export const test = base.extend<Fixtures>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from the pattern.
  async site({}, provide) {
    const site = await startSite();
    await provide(site);
    site.close();
  },
  async next({ providers }, provide) {
    const built = await deriveNextRelease();
    const server = await startServer({ environment: providers.environment, built });
    await provide(server);
    await server.stop('SIGKILL');
    rmSync(built, { recursive: true });
  },
});

export const expectBoard = (page: Page) =>
  expect(page.getByTestId('card-weather')).toContainText(/\d°/);

/** Waits until the service worker has the whole release. */
export const installed = (page: Page) =>
  page.waitForFunction(() => navigator.serviceWorker.controller, null, { timeout: 60_000 });

/** The Board, a deferred screen, and the map with its worker and tiles. */
export async function expectWhole(page: Page, release: 'first' | 'next') {
  await expect(page.locator('html[data-release=next]')).toHaveCount(Number(release === 'next'));
  await expectBoard(page);
  const tiles = page.waitForResponse(/\.pmtiles$/);
  const worker = page.waitForEvent('worker');
  await openSettings(page, 'Places');
  expect((await tiles).status()).toBe(206);
  expect(await (await worker).evaluate('typeof self.worker')).toBe('object');
}

/** Makes the browser look for a release now. Resolves with whether one is ready to open. */
export const downloadRelease = (page: Page) =>
  page.evaluate(async () => {
    const registration = await navigator.serviceWorker.ready;
    await registration.update().catch(() => undefined);
    while (registration.installing || registration.waiting) {
      await new Promise((resolve) => setTimeout(resolve, 50));
    }
    const scripts = [...document.scripts].map(({ src }) => new URL(src).pathname);
    const kept = await (await fetch('/')).text();
    return scripts.some((path) => !kept.includes(path));
  });

/** A headless browser never hides a tab by itself. */
export const setHidden = (page: Page, hidden: boolean) =>
  page.evaluate((value) => {
    Object.defineProperty(document, 'hidden', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, hidden);

/** Leaves only what the service worker holds. */
export async function clearHttpCache(page: Page) {
  const devtools = await page.context().newCDPSession(page);
  await devtools.send('Network.clearBrowserCache');
  await devtools.detach();
}
