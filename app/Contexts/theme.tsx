import { createContext, type ReactNode, useEffect } from 'react';
import { useColorScheme } from 'react-native';

import { type Theme, THEMES } from '@Constants/palette';
import { applyTheme } from '@Services/Device/appearance';
import { usePreference } from '@Services/Saved/preferences';

export const ThemeContext = createContext<Theme>(THEMES.light);

/** Follows the system until the user picks a theme. */
export function Themed({ children }: { children: ReactNode }) {
  const chosen = usePreference('theme');
  const system = useColorScheme() === 'dark' ? 'dark' : 'light';
  const theme = THEMES[chosen === 'system' ? system : chosen];
  useEffect(() => applyTheme(theme, chosen === 'system'), [theme, chosen]);
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}
