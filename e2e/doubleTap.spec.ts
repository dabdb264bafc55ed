// Walks from a few starting points to every screen and sheet, and double-taps all that it finds.
import type { Page } from '@playwright/test';

import { PHONE } from '../scripts/chromium';
import { worthTapping } from './support/controls';
import { button, expect, openSettings, test } from './support/fixtures';
import { ASSETS } from './support/savedBoard';
import { type Scene, type Start, Tapper } from './support/tapper';

const GAPS = [110, 290];
/** Most of a trial is waiting, so several run side by side. */
const TAPPERS = 3;

const SET_UP = { assets: ASSETS.slice(0, 3), arrangingHint: true };
const FIRST_LAUNCH = { preferences: {}, places: [], assets: [] };

const press = (page: Page, testId: string) => page.getByTestId(testId).dispatchEvent('click');

async function searchPlaces(page: Page) {
  await openSettings(page, 'Places');
  await page.getByRole('textbox').fill('market street');
}

async function resetModules(page: Page) {
  await press(page, 'open-settings');
  await press(page, 'module-switch-news');
  await button(page, 'Reset').dispatchEvent('click');
}

/** The Board, and what no chain of taps from there leads to. */
const STARTS: Start[] = [
  { store: SET_UP },
  ...[0, 1, 2].map((step) => ({
    store: FIRST_LAUNCH,
    reach: (page: Page) => press(page, `onboarding-dot-${step}`),
  })),
  { store: { ...SET_UP, places: [] }, reach: searchPlaces, only: /Market Street|Clear|current/ },
  { store: SET_UP, reach: (page) => page.getByTestId('heading-news').press('Enter') },
  { store: SET_UP, reach: resetModules, only: /Undo|Dismiss/ },
];

for (const viewport of [PHONE.viewport, { width: 320, height: 568 }]) {
  test(`a double tap on any control stores what one tap does, at ${viewport.width} points`, async ({
    browser,
    page,
    server,
  }) => {
    test.setTimeout(900_000);
    await page.goto(`${server.url}/health`);
    const tappers = await Promise.all(
      Array.from({ length: TAPPERS }, () => Tapper.open(browser, server.url, viewport)),
    );
    const jobs: ((tapper: Tapper) => Promise<void>)[] = [];
    const titles = new Set<string>();
    let tapped = 0;

    function enter(scene: Scene) {
      if (!scene.start.only) titles.add(scene.title);
      for (const position of worthTapping(scene)) {
        const { name } = scene.controls[position];
        if (scene.start.only?.test(name) === false) continue;
        jobs.push(async (tapper) => {
          for (const gap of GAPS) {
            const { once, twice, title } = await tapper.doubleTap(scene, position, gap);
            expect.soft(twice, `${scene.title}: ${name}, ${gap} ms apart`).toEqual(once);
            if (titles.has(title) || !scene.leadsOn) continue;
            titles.add(title);
            enter(await tapper.sceneBehind(scene, position));
          }
          tapped += 1;
        });
      }
    }

    jobs.push(...STARTS.map((start) => async (tapper) => enter(await tapper.sceneAt(start))));
    await Promise.all(
      tappers.map(async (tapper) => {
        for (let job = jobs.shift(); job; job = jobs.shift()) await job(tapper);
        await tapper.close();
      }),
    );

    expect([...titles]).toEqual(
      expect.arrayContaining(['Settings', 'Places', 'Assets', 'Units', 'Delete data', 'Theme']),
    );
    expect(tapped).toBeGreaterThan(100);
  });
}
