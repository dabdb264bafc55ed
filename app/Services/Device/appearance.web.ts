import type { Theme } from '@Constants/palette';

export function applyTheme({ scheme, colors }: Theme) {
  document.documentElement.style.colorScheme = scheme;
  document.body.style.backgroundColor = colors.background;
}
