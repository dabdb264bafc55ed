import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

import { DotRow, type DotRowProps, FULL_DOTS } from './DotRow';

/** Dots whose marker follows the finger. */
export function PageDots({ progress, ...row }: DotRowProps & { progress: SharedValue<number> }) {
  const { pitch } = row.size ?? FULL_DOTS;
  // One transform, so that following the finger costs no layout.
  const follow = useAnimatedStyle(() => ({ transform: [{ translateX: progress.get() * pitch }] }));
  return (
    <DotRow
      {...row}
      renderMarker={(style) => <Animated.View testID="page-marker" style={[style, follow]} />}
    />
  );
}
