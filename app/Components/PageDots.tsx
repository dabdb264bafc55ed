import { memo } from 'react';
import { View } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

import { TOUCH_TARGET } from '@Constants/metrics';
import { themedStyles } from '@Hooks/useTheme';

import { Touchable } from './Touchable';

const DOT = 7;
const MARKER_WIDTH = 18;
/** Ten targets of 44 points would not fit a phone; 24 is the least that WCAG allows. */
const PITCH = 24;

interface PageDotsProps {
  labels: string[];
  index: number;
  progress: SharedValue<number>;
  onSelect: (index: number) => void;
  /** Each dot's test id is this with its position. */
  name: string;
}

export function PageDots({ labels, index, progress, ...shared }: PageDotsProps) {
  const styles = useStyles();
  // One transform, so that following the finger costs no layout.
  const follow = useAnimatedStyle(() => ({ transform: [{ translateX: progress.get() * PITCH }] }));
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
      <Animated.View testID="page-marker" style={[styles.marker, follow]} />
    </View>
  );
}

interface DotProps extends Pick<PageDotsProps, 'onSelect' | 'name'> {
  label: string;
  position: number;
  selected: boolean;
}

const Dot = memo(function Dot({ label, position, selected, onSelect, name }: DotProps) {
  const styles = useStyles();
  return (
    <Touchable
      role="tab"
      aria-label={label}
      aria-selected={selected}
      testID={`${name}-dot-${position}`}
      onPress={() => onSelect(position)}
      style={styles.target}
    >
      <View style={styles.dot} />
    </Touchable>
  );
});

const useStyles = themedStyles((colors) => ({
  dots: { flexDirection: 'row', alignSelf: 'center', alignItems: 'center', height: TOUCH_TARGET },
  target: { minWidth: PITCH, alignItems: 'center', justifyContent: 'center' },
  dot: { width: DOT, height: DOT, borderRadius: DOT / 2, backgroundColor: colors.track },
  marker: {
    position: 'absolute',
    left: (PITCH - MARKER_WIDTH) / 2,
    width: MARKER_WIDTH,
    height: DOT,
    borderRadius: DOT / 2,
    backgroundColor: colors.link,
    pointerEvents: 'none',
  },
}));
