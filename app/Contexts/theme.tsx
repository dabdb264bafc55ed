import { createContext, type ReactNode, useLayoutEffect } from 'react';
import { useColorScheme } from 'react-native';

import { type Theme, THEMES } from '@Constants/palette';
import { applyTheme } from '@Services/Device/appearance';
import { usePreference } from '@Services/Saved/preferences';

export const ThemeContext = createContext<Theme>(THEMES.light);

/** Stands ahead of the screens: once they had measured, a browser would style them all again. */
function ThemedWindow({ theme, followsSystem }: { theme: Theme; followsSystem: boolean }) {
  useLayoutEffect(() => applyTheme(theme, followsSystem), [theme, followsSystem]);
  return null;
}

/** Follows the system until the user picks a theme. */
export function Themed({ children }: { children: ReactNode }) {
  const chosen = usePreference('theme');
  const system = useColorScheme() === 'dark' ? 'dark' : 'light';
  const theme = THEMES[chosen === 'system' ? system : chosen];
  return (
    <ThemeContext value={theme}>
      <ThemedWindow theme={theme} followsSystem={chosen === 'system'} />
      {children}
    </ThemeContext>
  );
}
