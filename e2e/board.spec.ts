import { createServer } from 'node:http';

import { startServer } from '../server/support/server';
import { button, expect, openSettings, test } from './support/fixtures';
import { openSavedBoard } from './support/savedBoard';

const READY = { weather: /\d°/, commute: /Arrive/, news: /World · /, markets: /\d%\)/ };

async function expectCards(page, ids = Object.keys(READY)) {
  for (const id of ids) await expect(page.getByTestId(`card-${id}`)).toContainText(READY[id]);
}

async function expectStale(page, stale) {
  for (const id of Object.keys(READY)) {
    await expect(page.getByTestId(`card-${id}`).getByText(/^Updated /)).toHaveCount(Number(stale));
  }
}

test('one tap on the demo banner fills the board, and live mode shows none of it', async ({
  page,
  providers,
}) => {
  const demo = await startServer({ flags: ['--demo'], built: true });
  await page.goto(demo.url);
  await button(page, 'Fill in a sample board').tap();
  await expectCards(page);
  await expect(page.getByTestId('card-calendar')).toContainText('Stand-up');
  await expect(page.getByTestId('card-commute')).toContainText(/Clear|Moderate|Heavy/);
  await demo.stop('SIGKILL');

  for (const role of ['weather', 'route', 'news', 'quotes']) providers.set(role, 500);
  const live = await startServer({
    environment: providers.environment,
    built: true,
    port: demo.port,
  });
  await page.reload();
  await expect(page.getByText('Offline — no data yet')).toHaveCount(4);
  await expect(page.getByTestId('sample-banner')).toHaveCount(0);
  await expect(page.getByTestId('card-calendar')).toContainText('needs the phone app');
  await live.stop('SIGKILL');
});

test('all five tiles are in view, and a tap scrolls to the card', async ({ page, server }) => {
  await openSavedBoard(page, server.url);
  await expectCards(page);
  for (const tile of await page.locator('[data-testid^="glance-"]').all()) {
    await expect(tile).toBeInViewport({ ratio: 1 });
  }
  await expect(page.getByTestId('card-calendar')).not.toBeInViewport();
  await page.getByTestId('glance-calendar').tap();
  await expect(page.getByTestId('card-calendar')).toBeInViewport({ ratio: 0.9 });
});

test('a reload draws the saved board without asking again', async ({ page, server }) => {
  await openSavedBoard(page, server.url);
  await expectCards(page);
  const asked = [];
  page.on('request', (request) => asked.push(new URL(request.url()).pathname));
  await page.reload();
  await expectCards(page);
  await button(page, 'Refresh').tap();
  await page.waitForLoadState('networkidle');
  expect(asked.filter((path) => ['/weather', '/route', '/news'].includes(path))).toEqual([]);
});

test('offline, every card stays with its time, and Settings still opens', async ({
  page,
  server,
  context,
}) => {
  await openSavedBoard(page, server.url);
  await expectCards(page);
  await page.waitForLoadState('networkidle');
  await context.setOffline(true);
  await button(page, 'Refresh').tap();
  await expect(page.getByTestId('offline-banner')).toBeVisible();
  await expectStale(page, true);
  await expectCards(page);

  await openSettings(page);
  await button(page, 'Back').tap();
  await context.setOffline(false);
  await expect(page.getByTestId('offline-banner')).toHaveCount(0);
  await expectStale(page, false);
});

test('a hanging provider holds up no other card', async ({ page, server, providers }) => {
  providers.set('weather', 'hang');
  await openSavedBoard(page, server.url);
  await expectCards(page, ['commute', 'news', 'markets']);
  await expect(page.getByTestId('card-weather')).toContainText('Offline — no data yet');

  providers.restore();
  await server.advanceClock(60_000);
  await button(page, 'Retry').tap();
  await expectCards(page);
});

test('when the backend dies mid-refresh the cards go stale, and recover with it', async ({
  page,
  server,
  providers,
}) => {
  await page.clock.install();
  await openSavedBoard(page, server.url);
  await expectCards(page);
  for (const role of ['weather', 'route', 'news', 'quotes']) providers.set(role, 'hang');
  await server.advanceClock(20 * 60_000);
  await page.clock.fastForward('20:00');
  await button(page, 'Refresh').tap();
  await server.stop('SIGKILL');
  await expect(button(page, 'Retry')).toHaveCount(4);
  await expectStale(page, true);
  await expectCards(page);
  await expect(page.getByTestId('offline-banner')).toHaveCount(0);

  providers.restore();
  const restarted = await startServer({
    environment: providers.environment,
    built: true,
    port: server.port,
  });
  await button(page, 'Refresh').tap();
  await expectStale(page, false);
  await restarted.stop('SIGKILL');
});

test('the board opens with no network', async ({ page, server, context }) => {
  await openSavedBoard(page, server.url);
  await expectCards(page);
  await page.waitForLoadState('networkidle');
  await page.goto('about:blank');
  await context.setOffline(true);
  await page.goto(server.url);
  await expect(page.getByTestId('offline-banner')).toBeVisible();
  await expectCards(page);
  await expectStale(page, true);
});

test("a page from the browser's cache gives way to a new release", async ({ page, server }) => {
  await openSavedBoard(page, server.url);
  await page.waitForLoadState('networkidle');
  await page.goto('about:blank');
  await server.stop('SIGKILL');
  const release = createServer((_request, response) =>
    response.setHeader('content-type', 'text/html').end('<h1>New release</h1>'),
  ).listen(server.port, '127.0.0.1');

  await page.goto(server.url, { waitUntil: 'commit' });
  await expect(page.getByRole('heading', { name: 'New release' })).toBeVisible();
  release.close();
});
