import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

import { PRESSED_OPACITY, TOUCH_TARGET } from '@Constants/metrics';
import { acceptPress } from '@Services/taps';
import { keyProps } from '@Utils/keys';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  style?: StyleProp<ViewStyle>;
  onPress?: () => void;
}

/** A thumb-sized button that shows when it is pressed, and takes a double tap as one tap. */
export function Touchable(props: TouchableProps) {
  const { style, role = 'button', onPress, ...pressable } = props;
  // A browser presses only buttons with the space bar.
  const spaceBar = role !== 'button' && keyProps({ ' ': onPress });
  return (
    <Pressable
      role={role}
      {...spaceBar}
      onPress={onPress && ((event) => acceptPress(event) && onPress())}
      // Otherwise VoiceOver presses by imitating a finger.
      onAccessibilityTap={pressable.disabled ? undefined : onPress}
      {...pressable}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET },
  pressed: { opacity: PRESSED_OPACITY },
});
