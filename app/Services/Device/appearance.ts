import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance } from 'react-native';

import type { Theme } from '@Constants/palette';

/** Brings the window, the keyboard and the system's pickers in line with the theme. */
export function applyTheme({ scheme, colors }: Theme, followsSystem: boolean) {
  Appearance.setColorScheme(followsSystem ? 'unspecified' : scheme);
  void setBackgroundColorAsync(colors.background);
}
