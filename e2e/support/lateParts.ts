import type { Page } from '@playwright/test';

/** The chunk that follows the first frame. A page's routes see it only without a service worker. */
export const PARTS = '**/deferredParts*';

/** Returns a function that lets the code through. */
export async function holdParts(page: Page) {
  let letThrough = () => {};
  const allowed = new Promise<void>((resolve) => (letThrough = resolve));
  await page.route(PARTS, (route) => allowed.then(() => route.continue()));
  return letThrough;
}
