import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

import { PRESSED_OPACITY, TOUCH_TARGET } from '@Constants/metrics';
import { keyProps } from '@Utils/keys';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  style?: StyleProp<ViewStyle>;
  onPress?: () => void;
}

/** A thumb-sized button that shows when it is pressed. */
export function Touchable({ style, role = 'button', ...pressable }: TouchableProps) {
  // A browser presses only buttons with the space bar.
  const spaceBar = role !== 'button' && keyProps({ ' ': pressable.onPress });
  return (
    <Pressable
      role={role}
      {...spaceBar}
      {...pressable}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET },
  pressed: { opacity: PRESSED_OPACITY },
});
