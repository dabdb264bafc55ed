import type { Page } from '@playwright/test';

import type { Spot } from './touch';

const ROLES = ['button', 'switch', 'checkbox', 'radio', 'tab', 'link'];
const CONTROLS = [...ROLES.map((role) => `[role=${role}]`), 'a', 'button', 'input'].join();

/** A list with more rows than this is a catalogue, whose first and last rows stand for all. */
const LONG_LIST = 8;

export interface Survey {
  /** The screen's title, or the sheet's. */
  title: string;
  isSheet: boolean;
  /** Controls of one kind are drawn by the same code. */
  controls: { name: string; kind: string }[];
  /** Where the control that was asked for now is. */
  spot?: Spot;
}

/** Finds what can be tapped on the screen or sheet in front, and reveals or presses one of them. */
export const survey = (page: Page, reveal?: number, then?: 'press'): Promise<Survey> =>
  page.evaluate(
    async ({ selector, reveal, then }) => {
      const sheet = document.querySelector('[role=dialog]');
      const shown = (query: string) =>
        [...(sheet ?? document).querySelectorAll<HTMLElement>(query)].filter((element) => {
          const { x, width } = element.getBoundingClientRect();
          const inReach = width > 0 && x + width / 2 > 0 && x + width / 2 < innerWidth;
          return inReach && !element.closest('[aria-hidden=true], [inert]');
        });

      const elements = shown(selector);
      const controls = elements.map(({ ariaLabel, innerText, role, className, parentElement }) => ({
        name: (ariaLabel ?? innerText).replace(/\s+/g, ' ').trim().slice(0, 40),
        kind: `${role} ${className} ${parentElement?.className}`,
      }));
      const title = sheet?.ariaLabel ?? shown('[role=heading], h1')[0]?.innerText ?? '';
      const found = { title, isSheet: sheet !== null, controls };

      const wanted = reveal === undefined ? undefined : elements[reveal];
      if (then === 'press') wanted?.click();
      if (then === 'press' || !wanted) return found;

      // A sheet waits below the screen, and then rises.
      while (
        sheet &&
        (sheet.querySelector('[aria-label="Close sheet"]')?.getBoundingClientRect().y ?? 0) >=
          innerHeight
      ) {
        await new Promise(requestAnimationFrame);
      }
      let box = wanted.getBoundingClientRect();
      for (let stillFrames = 0; stillFrames < 3; stillFrames++) {
        await new Promise(requestAnimationFrame);
        if (stillFrames === 1) wanted.scrollIntoView({ block: 'nearest' });
        const { x, y } = box;
        box = wanted.getBoundingClientRect();
        if (box.x !== x || box.y !== y) stillFrames = -1;
      }
      // The middle of the backdrop may be under the sheet.
      const spot = { x: box.x + box.width / 2, y: box.y + Math.min(box.height / 2, 40) };
      return { ...found, spot };
    },
    { selector: CONTROLS, reveal, then },
  );

/** The positions of the controls, without the middle of long lists. */
export const worthTapping = ({ controls }: Survey) =>
  controls.flatMap((control, position) => {
    const alike = controls.filter(({ kind }) => kind === control.kind);
    return alike.length <= LONG_LIST || control === alike[0] || control === alike.at(-1)
      ? [position]
      : [];
  });
