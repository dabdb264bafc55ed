import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { themedStyles, useTheme } from '@Hooks/useTheme';

import { Touchable } from './Touchable';

const SLIDE = { duration: 150 };

interface ToggleProps {
  label: string;
  on: boolean;
  onChange: (on: boolean) => void;
  testID?: string;
}

export function Toggle({ label, on, onChange, testID }: ToggleProps) {
  const styles = useStyles();
  const { button, track } = useTheme().colors;
  const fill = useAnimatedStyle(() => ({
    backgroundColor: withTiming(on ? button : track, SLIDE),
  }));
  const slide = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(on ? 20 : 0, SLIDE) }],
  }));

  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={on}
      testID={testID}
      onPress={() => onChange(!on)}
      style={styles.target}
    >
      <Animated.View style={[styles.track, fill]}>
        <Animated.View style={[styles.thumb, slide]} />
      </Animated.View>
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  target: { justifyContent: 'center', paddingHorizontal: 8 },
  track: { width: 48, padding: 3, borderRadius: 14 },
  thumb: { width: 22, height: 22, borderRadius: 11, backgroundColor: colors.onButton },
}));
