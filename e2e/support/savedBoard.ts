import type { Page } from '@playwright/test';

export const ASSETS = [
  ['SPX', 'S&P 500', 'index'],
  ['EURUSD', 'EUR/USD', 'fx'],
  ['GOLD', 'Gold', 'commodity'],
  ['DAX', 'DAX', 'index'],
  ['FTSE100', 'FTSE 100', 'index'],
  ['USDJPY', 'USD/JPY', 'fx'],
  ['WTI', 'WTI crude', 'commodity'],
  ['WHEAT', 'Wheat', 'commodity'],
  ['GBPUSD', 'GBP/USD', 'fx'],
  ['SILVER', 'Silver', 'commodity'],
].map(([symbol, displayName, kind], position) => ({ symbol, displayName, kind, position }));

export const STORE_PREFIX = 'morning-board\\';

const PLACES = [
  { kind: 'home', label: 'Home', addressText: 'Richmond', latitude: 51.46, longitude: -0.3 },
  { kind: 'destination', label: 'Work', addressText: 'London', latitude: 51.52, longitude: -0.09 },
];

/** Opens the app as a user who has set everything up. */
export async function openSavedBoard(page: Page, url: string, entries: object = {}) {
  const store = {
    preferences: { onboardingDone: true, tempUnit: 'C', clock: 'h24' },
    places: PLACES,
    assets: ASSETS,
    arrangingHint: true,
    ...entries,
  };
  await page.goto(`${url}/health`);
  await page.evaluate(
    ({ prefix, store }) => {
      for (const [key, data] of Object.entries(store)) {
        localStorage.setItem(prefix + key, JSON.stringify({ version: 1, data }));
      }
    },
    { prefix: STORE_PREFIX, store },
  );
  await page.goto(url);
}
