import { setTimeout as pause } from 'node:timers/promises';

import type { Locator, Page } from '@playwright/test';

export interface Spot {
  x: number;
  y: number;
}

export interface Pointer {
  down(at: Spot): Promise<unknown>;
  move(to: Spot): Promise<unknown>;
  up(): Promise<unknown>;
  cancel(): Promise<unknown>;
}

/** Real touch: the events enter Chromium where a screen's would. */
export async function fingerOn(page: Page): Promise<Pointer> {
  const devtools = await page.context().newCDPSession(page);
  const send = (
    type: 'touchStart' | 'touchMove' | 'touchEnd' | 'touchCancel',
    ...touchPoints: Spot[]
  ) => devtools.send('Input.dispatchTouchEvent', { type, touchPoints });
  return {
    down: (at) => send('touchStart', at),
    move: (to) => send('touchMove', to),
    up: () => send('touchEnd'),
    cancel: () => send('touchCancel'),
  };
}

const PRESS = 30;
/** A second tap that is later than this is no part of a double tap. */
const LATEST = 360;

/**
 * Two taps that start `gap` milliseconds apart. Like a hand, it does not wait for the page. False
 * when the machine was too busy to send them in time.
 */
export async function doubleTap(page: Page, at: Spot, gap: number): Promise<boolean> {
  const finger = await fingerOn(page);
  const start = performance.now();
  const sent: Promise<unknown>[] = [];
  for (const due of [0, gap]) {
    await pause(start + due - performance.now());
    sent.push(finger.down(at));
    await pause(PRESS);
    sent.push(finger.up());
  }
  const took = performance.now() - start - PRESS;
  await Promise.all(sent);
  return took < LATEST;
}

export const mouseOn = ({ mouse, keyboard }: Page): Pointer => ({
  down: ({ x, y }) => mouse.move(x, y).then(() => mouse.down()),
  move: ({ x, y }) => mouse.move(x, y),
  up: () => mouse.up(),
  cancel: () => keyboard.press('Escape').then(() => mouse.up()),
});

/**
 * Runs in the page, so it names no inner function: tsx would wrap that in a helper of its own.
 * One animation may start another a frame or two after its end.
 */
async function animationsOver() {
  for (let stillFrames = 0; stillFrames < 3;) {
    await new Promise(requestAnimationFrame);
    const running = document.getAnimations().filter(({ playState }) => playState === 'running');
    const willEnd = running.some(({ effect }) => effect?.getComputedTiming().endTime !== Infinity);
    stillFrames = willEnd ? 0 : stillFrames + 1;
  }
}

/** Waits until the element has stopped moving, and nothing that could push it still moves. */
export async function centreOf(element: Locator): Promise<Spot> {
  await element.evaluate(animationsOver);
  await element.scrollIntoViewIfNeeded();
  const box = await element.boundingBox();
  if (!box) throw new Error(`${element} is not on screen.`);
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

export async function glide(pointer: Pointer, from: Spot, by: Partial<Spot>, steps = 10) {
  for (let step = 1; step <= steps; step++) {
    await pointer.move({
      x: from.x + ((by.x ?? 0) * step) / steps,
      y: from.y + ((by.y ?? 0) * step) / steps,
    });
  }
}

export async function swipe(pointer: Pointer, element: Locator, by: Partial<Spot>, steps?: number) {
  const centre = await centreOf(element);
  const from = { x: centre.x - (by.x ?? 0) / 2, y: centre.y };
  await pointer.down(from);
  await glide(pointer, from, by, steps);
  await pointer.up();
}
