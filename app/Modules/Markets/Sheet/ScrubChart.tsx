import { useMemo } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedReaction,
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { Chart } from '@Components/Chart';
import type { Tone } from '@Constants/palette';
import { themedStyles } from '@Hooks/useTheme';
import { type ChartBox, plot } from '@Utils/chart';

const UNTOUCHED = -1;
const MARKER = 12;

interface ScrubChartProps extends ChartBox {
  label: string;
  tone: Tone;
  /** The index of the value under the finger, or −1 when it lifts. */
  onTouch: (index: number) => void;
}

export function ScrubChart({ label, onTouch, ...chart }: ScrubChartProps) {
  const styles = useStyles();
  const { points, step } = plot(chart);
  const last = points.length - 1;
  const touched = useSharedValue(UNTOUCHED);

  const scrub = useMemo(() => {
    const follow = ({ x }: { x: number }) => {
      'worklet';
      touched.set(Math.max(0, Math.min(last, Math.round(x / step))));
    };
    return Gesture.Pan()
      .withTestId('chart-scrub')
      .activeOffsetX([-4, 4])
      .onBegin(follow)
      .onUpdate(follow)
      .onFinalize(() => {
        'worklet';
        touched.set(UNTOUCHED);
      });
  }, [last, step, touched]);

  useAnimatedReaction(
    () => touched.get(),
    (now, before) => {
      if (now !== before) scheduleOnRN(onTouch, now);
    },
  );
  const rule = useAnimatedStyle(() => ({
    opacity: touched.get() === UNTOUCHED ? 0 : 1,
    transform: [{ translateX: Math.max(0, touched.get()) * step }],
  }));
  const marker = useAnimatedStyle(() => ({
    transform: [{ translateY: (points[touched.get()]?.y ?? 0) - MARKER / 2 }],
  }));

  return (
    <GestureDetector gesture={scrub}>
      <View accessible role="img" aria-label={label} testID="asset-chart">
        <Chart {...chart} />
        <Animated.View style={[styles.rule, rule]}>
          <Animated.View style={[styles.marker, marker]} />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const useStyles = themedStyles((colors) => ({
  rule: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: 1,
    alignItems: 'center',
    backgroundColor: colors.muted,
  },
  marker: {
    width: MARKER,
    height: MARKER,
    borderRadius: MARKER / 2,
    borderWidth: 2,
    borderColor: colors.background,
    backgroundColor: colors.text,
  },
}));
