import { memo, type ReactElement, useCallback, useEffect, useMemo, useRef } from 'react';
import { type SharedValue, useAnimatedReaction } from 'react-native-reanimated';
import {
  Carousel,
  type CarouselPanGesture,
  type CarouselRef,
} from 'react-native-reanimated-carousel';
import { scheduleOnRN } from 'react-native-worklets';

const SLIDE = { type: 'timing', duration: 260 } as const;

/** Claims sideways drags only, so that a vertical one scrolls whatever holds the pager. */
function panSideways(pan: CarouselPanGesture) {
  pan.activeOffsetX([-10, 10]).failOffsetY([-10, 10]);
  pan.config.touchAction = 'pan-y';
}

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
  const carousel = useRef<CarouselRef>(null);
  const firstIndex = useRef(index).current;
  const nearest = useRef(index);
  /** Set during a slide that the owner asked for, whose passing pages are not reported. */
  const heading = useRef<number>(undefined);

  const onPass = useCallback(
    (passed: number) => {
      nearest.current = passed;
      if (heading.current === passed) heading.current = undefined;
      else if (heading.current === undefined) onIndexChange(passed);
    },
    [onIndexChange],
  );
  const last = pages.length - 1;
  useAnimatedReaction(
    () => Math.max(0, Math.min(last, Math.round(progress.get()))),
    (now, before) => {
      if (before !== null && now !== before) scheduleOnRN(onPass, now);
    },
  );

  useEffect(() => {
    if (index === (heading.current ?? nearest.current)) return;
    heading.current = index === nearest.current ? undefined : index;
    carousel.current?.scrollTo({ index, animated: true });
  }, [index]);

  const onSettle = useCallback(
    (settled: number) => {
      // A finger caught the slide and took it elsewhere.
      if (heading.current === undefined) return;
      heading.current = undefined;
      onIndexChange(settled);
    },
    [onIndexChange],
  );

  return (
    <SteadyCarousel
      ref={carousel}
      data={pages}
      keyExtractor={keyOf}
      renderItem={useCallback(({ item }: { item: Page }) => renderPage(item), [renderPage])}
      defaultIndex={firstIndex}
      progress={progress}
      animation={SLIDE}
      onSnapToItem={onSettle}
      onConfigurePanGesture={panSideways}
      style={useMemo(() => ({ width, height }), [width, height])}
    />
  );
}
