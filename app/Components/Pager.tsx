import { memo, type ReactElement, useCallback, useEffect, useMemo, useRef } from 'react';
import {
  type SharedValue,
  useAnimatedReaction,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { Carousel, type CarouselPanGesture } from 'react-native-reanimated-carousel';
import { scheduleOnRN } from 'react-native-worklets';

const SLIDE = { type: 'timing', duration: 260 } as const;
/** In points a second. A slower release is a drop, not a flick. */
const FLICK_SPEED = 100;

interface PagerProps<Page> {
  pages: Page[];
  keyOf: (page: Page) => string;
  renderPage: (page: Page) => ReactElement;
  /** The pager slides to it when it changes, and reports it as a swipe passes half-way. */
  index: number;
  onIndexChange: (index: number) => void;
  /** Follows the finger, in pages. */
  progress: SharedValue<number>;
  width: number;
  height: number;
}

const SteadyCarousel = memo(Carousel) as typeof Carousel;

export function Pager<Page>(props: PagerProps<Page>) {
  const { pages, keyOf, renderPage, index, onIndexChange, progress, width, height } = props;
  const firstIndex = useRef(index).current;
  const offset = useSharedValue(-firstIndex * width);
  /** False while the owner leads, so that the pages which slide past are not reported. */
  const fingerLeads = useSharedValue(true);
  const known = useRef(index);

  const report = useCallback(
    (passed: number) => {
      known.current = passed;
      onIndexChange(passed);
    },
    [onIndexChange],
  );
  useAnimatedReaction(
    () => (fingerLeads.get() ? Math.round(progress.get()) : undefined),
    (now, before) => {
      if (now !== undefined && before !== null && now !== before) scheduleOnRN(report, now);
    },
  );

  useEffect(() => {
    if (index === known.current) return;
    known.current = index;
    fingerLeads.set(false);
    offset.set(withTiming(-index * width, SLIDE));
  }, [index, width, offset, fingerLeads]);

  const configurePan = useCallback(
    (pan: CarouselPanGesture) => {
      // Sideways drags only, so that a vertical one scrolls whatever holds the pager.
      pan.activeOffsetX([-10, 10]).failOffsetY([-10, 10]);
      pan.config.touchAction = 'pan-y';
      pan.onStart(() => {
        'worklet';
        fingerLeads.set(true);
      });
      pan.onEnd(({ velocityX }) => {
        'worklet';
        // The carousel would send a dropped page back, however far it had come.
        if (Math.abs(velocityX) < FLICK_SPEED)
          offset.set(withTiming(-Math.round(progress.get()) * width, SLIDE));
      });
    },
    [fingerLeads, offset, progress, width],
  );

  return (
    <SteadyCarousel
      data={pages}
      keyExtractor={keyOf}
      renderItem={useCallback(({ item }: { item: Page }) => renderPage(item), [renderPage])}
      defaultIndex={firstIndex}
      scrollOffsetValue={offset}
      progress={progress}
      animation={SLIDE}
      onConfigurePanGesture={configurePan}
      style={useMemo(() => ({ width, height }), [width, height])}
    />
  );
}
