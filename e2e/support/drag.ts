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

/** Carries a row onto another's place, resting at the screen's edge for as long as it must scroll. */
export async function carryToRow(
  page: Page,
  pointer: Pointer,
  list: string,
  key: string,
  targetKey: string,
) {
  const row = (name: string) => page.getByTestId(`${list}-row-${name}`);
  const handle = page.getByTestId(`${list}-handle-${key}`);
  let at = await centreOf(handle);
  const scroller = await handle.evaluateHandle((element) => {
    let parent = element.parentElement;
    while (parent && getComputedStyle(parent).overflowY !== 'auto') parent = parent.parentElement;
    return parent ?? element;
  });
  const view = () =>
    scroller.evaluate((element) => {
      const { top, bottom } = element.getBoundingClientRect();
      return { top, bottom, scrolled: element.scrollTop };
    });
  const topOf = async (name: string) => (await row(name).boundingBox())?.y ?? NaN;
  const place = at.y + (await view()).scrolled + (await topOf(targetKey)) - (await topOf(key));

  await pointer.down(at);
  await expect(lifted(page)).toHaveCount(1);
  await expect(async () => {
    const { top, bottom, scrolled } = await view();
    const y = Math.min(bottom - 4, Math.max(top + 4, place - scrolled));
    await glide(pointer, at, { y: y - at.y }, 3);
    at = { ...at, y };
    await nextFrames(page);
    await nextFrames(page);
    expect([y + scrolled, (await view()).scrolled]).toEqual([expect.closeTo(place), scrolled]);
  }).toPass({ intervals: [0], timeout: 30_000 });
}

export async function dragRow(...carried: Parameters<typeof carry>) {
  const [page, pointer] = carried;
  await carry(...carried);
  await pointer.up();
  await atRest(page);
}

/** A browser starts with cards that cannot be dragged. */
export const draggableCard = (page: Page) =>
  page.getByTestId('board').locator('[style*="z-index: 0"]').first();

export const lifted = (page: Page) => page.locator('[style*="z-index: 999"]');

export const nextFrames = (page: Page) =>
  page.evaluate(
    () => new Promise((done) => requestAnimationFrame(() => requestAnimationFrame(done))),
  );

export async function atRest(page: Page) {
  await page.waitForFunction(() => !document.querySelector('[style*="z-index: 999"]'));
  await nextFrames(page);
}
