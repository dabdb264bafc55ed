import type { Page } from '@playwright/test';

import { button, expect, test } from './support/fixtures';
import { openSavedBoard } from './support/savedBoard';

const MORNING = Date.parse('2027-01-06T08:02:00Z');
const MINUTE = 60_000;

test.use({ timezoneId: 'Europe/London', serviceWorkers: 'block' });

/** A gale that brings `precipKind` from 10:00: the longest advice, with two tags and a time. */
const galeWith = (precipKind: string, temp: number) => ({
  latitude: 51.46,
  longitude: -0.3,
  fetchedAt: new Date(MORNING).toISOString(),
  currentTemp: temp,
  feelsLike: temp - 9,
  high: temp + 2,
  low: temp - 2,
  precipChancePct: 95,
  windKph: 50,
  shortForecast: 'Partly cloudy',
  hourly: Array.from({ length: 36 }, (_, hour) => ({
    time: new Date(MORNING + (hour * 60 - 2) * MINUTE).toISOString(),
    temp,
    ...(hour < 2 ? { precipChancePct: 5 } : { precipKind, precipChancePct: 95 }),
  })),
});

const heightsOf = (page: Page) =>
  Promise.all(
    ['weather', 'commute'].map(
      async (module) => (await page.getByTestId(`card-${module}`).boundingBox())?.height,
    ),
  );

for (const [width, clock, weather, advice] of [
  [390, 'h24', galeWith('snow', -12), /Snow likely.*IceWindfrom 10:00/],
  [390, 'h12', galeWith('storm', 24), /Rain likely.*WindStormfrom 10 AM/],
  [375, 'h12', galeWith('storm', 24), /Rain likely.*WindStorm$/],
] as const) {
  test(`at ${width} points with the ${clock} clock, Weather and Commute keep their heights in every state`, async ({
    page,
    server,
  }) => {
    let answer: (status: number) => void;
    let status = new Promise<number>((resolve) => (answer = resolve));
    const replies = { weather, route: { durationSec: 3000, typicalSec: 1800 } };
    for (const [path, json] of Object.entries(replies)) {
      await page.route(`**/${path}?*`, async (route) =>
        route.fulfill({ status: await status, json }),
      );
    }
    const commute = page.getByTestId('card-commute');
    async function expectSteady(text: string | RegExp) {
      await expect(commute).toContainText(text);
      expect(await heightsOf(page)).toEqual([102, 88]);
    }

    await page.setViewportSize({ width, height: 844 });
    await page.clock.install({ time: MORNING });
    await openSavedBoard(page, server.url, {
      preferences: { onboardingDone: true, tempUnit: clock === 'h12' ? 'F' : 'C', clock },
    });
    await expectSteady('to work');
    answer(502);
    await expectSteady('no data yet');
    status = Promise.resolve(200);
    await page.clock.fastForward(MINUTE);
    await expect(page.getByTestId('card-weather')).toContainText(advice);
    await expectSteady('Set leave-by time');

    await commute.getByText('Set leave-by time').click();
    await page.getByRole('checkbox', { name: 'Saturday' }).click();
    await page.getByLabel('Be there by').fill('11:45');
    await page.keyboard.press('Escape');
    await expectSteady(/Leave by 10:50.*for 11:45.*in 2 h 4\d min/s);

    status = Promise.resolve(502);
    for (const [minutes, text] of [
      [4, 'Updated'],
      [40, 'trying again'],
    ] as const) {
      await page.clock.fastForward(minutes * MINUTE);
      await expectSteady(text);
    }
  });
}

test('each way of travelling gets its own time from the server', async ({ page, server }) => {
  await openSavedBoard(page, server.url);
  const commute = page.getByTestId('card-commute');
  for (const [mode, minutes] of [
    ['By bike', /^57 min/],
    ['On foot', /^20\d min/],
  ] as const) {
    await button(page, /^Change the trip/).click();
    await page.getByRole('radio', { name: mode }).click();
    await button(page, 'Done').click();
    await expect(commute).toContainText(mode);
    await expect(button(page, /^Change the trip/)).toContainText(minutes);
  }
});
