import { StyleSheet, View, type ViewProps } from 'react-native';

import { stylePerSize } from '@Utils/styles';

interface RowProps extends ViewProps {
  gap?: number;
  /** Pushes the ends apart. */
  spread?: boolean;
  /** Breaks onto more lines when large text no longer fits. */
  wrap?: boolean;
}

export const Row = ({ gap = 8, spread, wrap, style, ...view }: RowProps) => (
  <View
    {...view}
    style={[styles.row, gapOf(gap), spread && styles.spread, wrap && styles.wrap, style]}
  />
);

const gapOf = stylePerSize((columnGap) => ({ columnGap }));

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  spread: { justifyContent: 'space-between' },
  wrap: { flexWrap: 'wrap', flexShrink: 1 },
});
