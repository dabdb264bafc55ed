import { test as base, expect, type Page } from '@playwright/test';

import { startProviders } from '../../server/support/providers';
import { startServer } from '../../server/support/server';
import { fingerOn, type Pointer } from './touch';

interface Fixtures {
  providers: Awaited<ReturnType<typeof startProviders>>;
  server: Awaited<ReturnType<typeof startServer>>;
  finger: Pointer;
}

/** Each test gets the built server on providers of its own, and fails on a crash or a stray call. */
export const test = base.extend<Fixtures>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from the pattern.
  async providers({}, provide) {
    const providers = await startProviders();
    await provide(providers);
    await providers.close();
  },
  async server({ providers }, provide) {
    const server = await startServer({ environment: providers.environment, built: true });
    await provide(server);
    await server.stop('SIGKILL');
  },
  finger: async ({ page }, provide) => provide(await fingerOn(page)),
  async page({ page }, provide) {
    const faults: string[] = [];
    const hosts = new Set<string>();
    page.on('pageerror', (error) => faults.push(error.message));
    page.on(
      'console',
      (line) => /Content Security Policy/.test(line.text()) && faults.push(line.text()),
    );
    page.on(
      'request',
      (request) => request.url().startsWith('http') && hosts.add(new URL(request.url()).host),
    );
    await provide(page);
    expect(faults).toEqual([]);
    expect(hosts.size).toBe(1);
  },
});

export { expect };

export const button = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true });

/** The rest of each test id that starts with `prefix`, from the top of the screen down. */
const idsInOrder = (page: Page, prefix: string) =>
  page
    .locator(`[data-testid^="${prefix}"]`)
    .evaluateAll(
      (elements, { length }) =>
        elements
          .sort((a, b) => a.getBoundingClientRect().y - b.getBoundingClientRect().y)
          .map((element) => element.getAttribute('data-testid')?.slice(length)),
      prefix,
    );

export const expectOrder = (page: Page, prefix: string, order: string[]) =>
  expect.poll(() => idsInOrder(page, prefix)).toEqual(order);

export async function openSettings(page: Page, screen?: string) {
  await page.getByTestId('open-settings').click();
  if (screen) await button(page, new RegExp(`^${screen}`)).click();
}
