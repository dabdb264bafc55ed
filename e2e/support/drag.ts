import type { Page } from '@playwright/test';

import { expect } from './fixtures';
import { centreOf, glide, type Pointer } from './touch';

export const ROW_PITCH = 66;

/** Lifts a row by its handle and carries it that many rows down, without letting go. */
export async function carry(
  page: Page,
  pointer: Pointer,
  handleId: string,
  rows: number,
  steps?: number,
) {
  const handle = page.getByTestId(handleId);
  await atRest(page);
  const from = await centreOf(handle);
  await pointer.down(from);
  await expect(lifted(page)).toHaveCount(1);
  // The gesture starts with the first small movement, as a hand makes it.
  await nextFrames(page);
  await pointer.move({ ...from, y: from.y + 2 * Math.sign(rows) });
  await glide(pointer, from, { y: rows * ROW_PITCH }, steps);
  await nextFrames(page);
}

export async function dragRow(...carried: Parameters<typeof carry>) {
  const [page, pointer] = carried;
  await carry(...carried);
  await pointer.up();
  await atRest(page);
}

export const lifted = (page: Page) => page.locator('[style*="z-index: 999"]');

export const nextFrames = (page: Page) =>
  page.evaluate(
    () => new Promise((done) => requestAnimationFrame(() => requestAnimationFrame(done))),
  );

export async function atRest(page: Page) {
  await page.waitForFunction(() => !document.querySelector('[style*="z-index: 999"]'));
  await nextFrames(page);
}
