import { startServer } from '../server/support/server';
import { button, expect, openSettings, test } from './support/fixtures';
import { openSavedBoard } from './support/savedBoard';

const READY = { weather: /\d°/, commute: /\d min/, news: /World · /, markets: /\d%\)/ };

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

  const live = await startServer({
    environment: providers.environment,
    built: true,
    port: demo.port,
  });
  await page.clock.setSystemTime(Date.now() + 20 * 60_000);
  await page.reload();
  await expect(page.getByTestId('sample-banner')).toHaveCount(0);
  for (let step = 0; step < 3; step++) await page.getByTestId('onboarding-skip').tap();
  await expect(page.getByTestId('card-commute')).toContainText('Set home and destination');
  expect([providers.calls('route'), providers.calls('weather')]).toEqual([0, 0]);
  await expect(page.getByTestId('card-calendar')).toContainText('needs the phone app');
  await live.stop('SIGKILL');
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

test('a hanging provider holds up no other card, and its own recovers untouched', async ({
  page,
  server,
  providers,
}) => {
  providers.set('weather', 'hang');
  await openSavedBoard(page, server.url);
  await expectCards(page, ['commute', 'news', 'markets']);
  await expect(page.getByTestId('card-weather')).toContainText('Offline — no data yet');

  providers.restore();
  await server.advanceClock(60_000);
  await expect(page.getByTestId('card-weather')).toContainText(READY.weather, { timeout: 40_000 });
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
  await page.clock.fastForward('01:00');
  await expectStale(page, false);
  await restarted.stop('SIGKILL');
});
