import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  interpolateColor,
  type SharedValue,
  useAnimatedStyle,
} from 'react-native-reanimated';

import { TOUCH_TARGET } from '@Constants/metrics';
import { useTheme } from '@Hooks/useTheme';

import { Touchable } from './Touchable';

const DOT = 7;
const CURRENT_DOT = 18;

interface PageDotsProps {
  labels: string[];
  index: number;
  progress: SharedValue<number>;
  onSelect: (index: number) => void;
  /** Each dot's test id is this with its position. */
  name: string;
}

export function PageDots({ labels, index, ...shared }: PageDotsProps) {
  return (
    <View role="tablist" style={styles.dots}>
      {labels.map((label, position) => (
        <Dot
          key={position}
          label={label}
          position={position}
          selected={position === index}
          {...shared}
        />
      ))}
    </View>
  );
}

interface DotProps extends Omit<PageDotsProps, 'labels' | 'index'> {
  label: string;
  position: number;
  selected: boolean;
}

const Dot = memo(function Dot({ label, position, selected, progress, onSelect, name }: DotProps) {
  const { track, link } = useTheme().colors;
  const stretch = useAnimatedStyle(() => {
    const nearness = Math.max(0, 1 - Math.abs(progress.get() - position));
    return {
      width: DOT + nearness * (CURRENT_DOT - DOT),
      backgroundColor: interpolateColor(nearness, [0, 1], [track, link]),
    };
  });
  return (
    <Touchable
      role="tab"
      aria-label={label}
      aria-selected={selected}
      testID={`${name}-dot-${position}`}
      onPress={() => onSelect(position)}
      style={styles.target}
    >
      <Animated.View style={[styles.dot, stretch]} />
    </Touchable>
  );
});

const styles = StyleSheet.create({
  dots: { flexDirection: 'row', justifyContent: 'center', height: TOUCH_TARGET },
  // Ten dots of 44 points would not fit a phone; 24 is the least that WCAG allows.
  target: { minWidth: 24, alignItems: 'center', justifyContent: 'center' },
  dot: { height: DOT, borderRadius: DOT / 2 },
});
