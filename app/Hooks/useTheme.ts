import { StyleSheet, useColorScheme } from 'react-native';

import { type Scheme, type Theme, THEMES } from '@Constants/palette';
import { usePreference } from '@Services/Saved/preferences';

export function useTheme(): Theme {
  const chosen = usePreference('theme');
  const system = useColorScheme() === 'dark' ? 'dark' : 'light';
  return THEMES[chosen === 'system' ? system : chosen];
}

/** Makes a hook for styles that are built once per theme. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (colors: Theme['colors']) => Styles,
) {
  const built: Partial<Record<Scheme, Styles>> = {};
  return function useStyles(): Styles {
    const { scheme, colors } = useTheme();
    return (built[scheme] ??= StyleSheet.create(build(colors)));
  };
}
