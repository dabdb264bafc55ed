import { type DimensionValue, View } from 'react-native';

import { tint } from '@Constants/palette';
import { themedStyles } from '@Hooks/useTheme';

const WIDTHS: DimensionValue[] = ['45%', '85%', '65%'];
const BAR_PITCH = 26;

/** Grey bars that fill the height of the content to come. */
export function Skeleton({ height }: { height: number }) {
  const styles = useStyles();
  const bars = Array.from({ length: Math.max(1, Math.floor(height / BAR_PITCH)) });
  return (
    <View accessible role="progressbar" aria-label="Loading" style={[styles.bars, { height }]}>
      {bars.map((_, index) => (
        <View key={index} style={[styles.bar, { width: WIDTHS[index % WIDTHS.length] }]} />
      ))}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  bars: { justifyContent: 'space-around', alignSelf: 'stretch' },
  bar: { height: 14, borderRadius: 7, backgroundColor: tint(colors.muted) },
}));
