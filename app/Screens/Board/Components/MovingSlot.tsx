import { View, type ViewProps } from 'react-native';
import Animated, {
  FadeIn,
  FadeOut,
  LayoutAnimationConfig,
  LinearTransition,
} from 'react-native-reanimated';

import { SPRING } from '@Constants/motion';

/** `arrangement` changes when slots come, go or change places. */
export type SlotGroupProps = ViewProps & { arrangement: string };

const ENTER = FadeIn.duration(200);
const EXIT = FadeOut.duration(150);
const MOVE = LinearTransition.springify(SPRING.duration).dampingRatio(SPRING.dampingRatio);

/** Its slots appear at once in the first frame, and fade in after that. */
export const SlotGroup = ({ style, children }: SlotGroupProps) => (
  <LayoutAnimationConfig skipEntering skipExiting>
    <View style={style}>{children}</View>
  </LayoutAnimationConfig>
);

/** Fades in and out and slides to a new place, except under reduced motion. */
export const MovingSlot = (view: ViewProps) => (
  <Animated.View entering={ENTER} exiting={EXIT} layout={MOVE} {...view} />
);
