import type { Page } from '@playwright/test';

/** An iPhone's status bar and home bar. */
export const SAFE_AREAS = { top: 47, bottom: 34 };

export async function addSafeAreas(page: Page) {
  const devtools = await page.context().newCDPSession(page);
  await devtools.send('Emulation.setSafeAreaInsetsOverride', { insets: SAFE_AREAS });
}

/** A browser has no text size of its own, so this scales text as a phone's setting does. */
export function doubleText() {
  // What the app lets each of these grow to on a phone.
  const LIMITS = {
    '[role=img]': 1,
    '[data-testid=board-header] [role=heading]': 1.2,
    '[data-testid^=glance-]': 1.3,
    '[data-testid=board-header], [data-testid=notice]': 1.5,
  };
  const enlarge = () => {
    const texts = document.querySelectorAll<HTMLElement>(
      '#root :is([dir=auto], [dir=auto] span):not([aria-hidden], [data-doubled]), input:not([data-doubled])',
    );
    const sizes = [...texts].map((text) => {
      const { fontSize, lineHeight, fontVariantNumeric } = getComputedStyle(text);
      const limit = Object.entries(LIMITS).find(([selector]) => text.closest(selector))?.[1];
      const scale = limit ?? (fontVariantNumeric === 'tabular-nums' ? 1.5 : 2);
      const height = lineHeight === 'normal' ? lineHeight : `${parseFloat(lineHeight) * scale}px`;
      return `font-size: ${parseFloat(fontSize) * scale}px; line-height: ${height}`;
    });
    texts.forEach((text, index) => {
      text.style.cssText += sizes[index];
      text.dataset.doubled = '';
    });
  };
  new MutationObserver(enlarge).observe(document, { childList: true, subtree: true });
}

/** Runs in the page. Names each text that is cut off or lies on another, and each small target. */
export function layoutFaults() {
  const SIDEWAYS = '[aria-label="Next 12 hours"], [data-testid=markets-strip]';
  const seen = (element: Element) =>
    element.checkVisibility({ opacityProperty: true }) &&
    !element.closest(`[aria-hidden=true], [inert], [role=img], ${SIDEWAYS}`);
  const describe = (element: Element) => element.getAttribute('aria-label') ?? element.textContent;
  const texts = [...document.querySelectorAll('#root [dir=auto]')].filter(seen);

  const cutOff = texts.filter((text) => {
    const { left, right } = text.getBoundingClientRect();
    // An event's title can have any length, and its card has it in full.
    const mayShorten = text.matches('[data-testid=glance-calendar] > [dir=auto]');
    const shortened = !mayShorten && text.scrollWidth > text.clientWidth + 1;
    return left < 0 || right > innerWidth + 1 || shortened;
  });

  /** What scrolls passes under what is pinned, so only texts that move together are compared. */
  const scrollerOf = (element: Element | null): Element | null =>
    !element || getComputedStyle(element).overflowY === 'auto'
      ? element
      : scrollerOf(element.parentElement);
  const boxes = texts.map((text) => ({
    text,
    box: text.getBoundingClientRect(),
    in: scrollerOf(text),
  }));
  const SLACK = 4;
  const overlapping = boxes.flatMap((one, index) =>
    boxes
      .slice(index + 1)
      .filter(
        ({ box, ...other }) =>
          other.in === one.in &&
          Math.min(box.right, one.box.right) - Math.max(box.left, one.box.left) > 1 &&
          Math.min(box.bottom, one.box.bottom) - Math.max(box.top, one.box.top) > SLACK,
      )
      .map(({ text }) => `overlap: ${describe(one.text)} and ${describe(text)}`),
  );

  const TARGETS = 'button, input, [role=link], [role=switch], [role=radio], [role=checkbox]';
  const small = [...document.querySelectorAll<HTMLElement>(TARGETS)]
    .filter(seen)
    .filter(({ offsetWidth, offsetHeight }) => offsetWidth < 44 || offsetHeight < 44);
  return [
    ...cutOff.map((text) => `cut off: ${describe(text)}`),
    ...overlapping,
    ...small.map((target) => `small: ${describe(target)}`),
  ];
}
