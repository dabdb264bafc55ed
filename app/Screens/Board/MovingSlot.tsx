import type { Ref } from 'react';
import { View, type ViewProps } from 'react-native';
import Animated, {
  FadeIn,
  FadeOut,
  LayoutAnimationConfig,
  LinearTransition,
} from 'react-native-reanimated';

export type MovingSlotProps = ViewProps & { ref?: Ref<View> };

const ENTER = FadeIn.duration(200);
const EXIT = FadeOut.duration(150);
const MOVE = LinearTransition.springify(300).dampingRatio(0.9);

/** Its slots appear at once in the first frame, and fade in after that. */
export const SlotGroup = (view: ViewProps) => (
  <LayoutAnimationConfig skipEntering skipExiting>
    <View {...view} />
  </LayoutAnimationConfig>
);

/** Fades in and out and slides to a new place, except under reduced motion. */
export const MovingSlot = (view: MovingSlotProps) => (
  <Animated.View entering={ENTER} exiting={EXIT} layout={MOVE} {...view} />
);
