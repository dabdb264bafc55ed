import { use } from 'react';
import type { StyleSheet } from 'react-native';

import type { Scheme, Theme } from '@Constants/palette';
import { ThemeContext } from '@Contexts/theme';
import { stylesOnDemand } from '@Utils/styles';

export const useTheme = () => use(ThemeContext);

/** Makes a hook for styles that are built once per theme. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (colors: Theme['colors']) => Styles,
) {
  const built: Partial<Record<Scheme, Styles>> = {};
  return function useStyles(): Styles {
    const { scheme, colors } = useTheme();
    return (built[scheme] ??= stylesOnDemand(build(colors)));
  };
}
