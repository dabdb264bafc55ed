import type { Theme } from '@Constants/palette';

export function applyTheme({ scheme, colors }: Theme) {
  document.documentElement.style.colorScheme = scheme;
  document.body.style.backgroundColor = colors.background;
  // The status bar of an installed app.
  for (const tag of document.querySelectorAll('meta[name="theme-color"]')) {
    tag.setAttribute('content', colors.background);
  }
}
