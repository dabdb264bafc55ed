import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';

import { SPRING } from '@Constants/motion';

export interface SpringHeightProps {
  /** Changes when the content is about to take another size. */
  size: unknown;
  children: ReactNode;
}

/** Springs to the height of its content, so that what lies below follows. */
export function SpringHeight({ children }: SpringHeightProps) {
  const height = useSharedValue<number | 'auto'>('auto');
  const follow = useAnimatedStyle(() => ({ height: height.get() }));
  const springTo = (next: number) =>
    height.set(height.get() === 'auto' ? next : withSpring(next, SPRING));
  return (
    <Animated.View style={[styles.window, follow]}>
      <View onLayout={({ nativeEvent }) => springTo(nativeEvent.layout.height)}>{children}</View>
    </Animated.View>
  );
}

// It clips as `hidden` does, and lets the content be measured at its own height.
const styles = StyleSheet.create({ window: { overflow: 'scroll' } });
