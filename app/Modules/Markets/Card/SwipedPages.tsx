import { useCallback, useEffect, useRef, useState } from 'react';
import { View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';

import { PageDots } from '@Components/PageDots';
import { Pager } from '@Components/Pager';

import { RollingPrice } from '../RollingPrice';
import type { WatchedAsset } from '../watchlist';
import { type PagesProps, useDots } from './AssetPager';
import { PAGE_HEIGHT } from './layout';
import { QuotePage } from './QuotePage';

const symbolOf = ({ symbol }: WatchedAsset) => symbol;

/** Pages lie on top of each other, so with large text the pager takes the height of the tallest. */
function useTallestPage() {
  const [heights, setHeights] = useState<Record<string, number>>({});
  const onHeight = useCallback(({ symbol }: WatchedAsset, height: number) => {
    setHeights((all) =>
      height === (all[symbol] ?? PAGE_HEIGHT) ? all : { ...all, [symbol]: height },
    );
  }, []);
  return { height: Math.max(PAGE_HEIGHT, ...Object.values(heights)), onHeight };
}

export function SwipedPages(props: PagesProps) {
  const { assets, index, width, showPage, onOpen, onTurn } = props;
  const count = assets.length;
  const dots = useDots(props);
  const progress = useSharedValue(index);
  const { height, onHeight } = useTallestPage();
  // In a ref, so that turning a page renders none of them again.
  const shown = useRef(index);
  useEffect(() => void (shown.current = index), [index]);
  const isInView = useCallback(({ position }: WatchedAsset) => position === shown.current, []);

  const openIfAtRest = useCallback(
    (asset: WatchedAsset) => {
      // A swipe made with a mouse ends in a click.
      if (Math.abs(progress.get() - asset.position) < 0.02) onOpen(asset);
    },
    [onOpen, progress],
  );
  const renderPage = useCallback(
    (asset: WatchedAsset) => (
      <QuotePage
        onOpen={openIfAtRest}
        Price={RollingPrice}
        {...{ asset, count, width, onTurn, onHeight, isInView }}
      />
    ),
    [count, width, openIfAtRest, onTurn, onHeight, isInView],
  );

  return (
    <>
      <Pager
        pages={assets}
        keyOf={symbolOf}
        onIndexChange={showPage}
        {...{ renderPage, index, progress, width, height }}
      />
      <View style={dots.style}>
        <PageDots {...dots.row} progress={progress} />
      </View>
    </>
  );
}
