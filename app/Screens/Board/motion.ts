import { FadeIn, FadeOut, LinearTransition } from 'react-native-reanimated';

/** How cards and tiles come, go and move. Reanimated skips these under reduced motion. */
export const SLOT_MOTION = {
  entering: FadeIn.duration(200),
  exiting: FadeOut.duration(150),
  layout: LinearTransition.springify(300).dampingRatio(0.9),
};
