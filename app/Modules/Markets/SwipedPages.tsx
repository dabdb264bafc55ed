import { useCallback, useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';

import { PageDots } from '@Components/PageDots';
import { Pager } from '@Components/Pager';
import { useColumnWidth } from '@Hooks/useColumnWidth';
import type { WatchedAsset } from './watchlist';

import { DOTS_HEIGHT, PAGE_HEIGHT, QuotePage, type QuotePageProps } from './QuotePage';
import { RollingPrice } from './RollingPrice';

const symbolOf = ({ symbol }: WatchedAsset) => symbol;

export interface SwipedPagesProps extends Pick<QuotePageProps, 'onOpen' | 'onTurn'> {
  assets: WatchedAsset[];
  index: number;
  showPage: (index: number) => void;
}

/** Pages lie on top of each other, so the pager takes the height of the tallest. */
function useTallestPage() {
  const [heights, setHeights] = useState<Record<string, number>>({});
  const onHeight = useCallback(({ symbol }: WatchedAsset, height: number) => {
    setHeights((all) =>
      height === (all[symbol] ?? PAGE_HEIGHT) ? all : { ...all, [symbol]: height },
    );
  }, []);
  return { height: Math.max(PAGE_HEIGHT, ...Object.values(heights)), onHeight };
}

export function SwipedPages({ assets, index, showPage, onOpen, onTurn }: SwipedPagesProps) {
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
        asset={asset}
        onOpen={openIfAtRest}
        onTurn={onTurn}
        onHeight={onHeight}
        Price={RollingPrice}
        isInView={isInView}
      />
    ),
    [openIfAtRest, onTurn, onHeight, isInView],
  );

  return (
    <>
      <Pager
        pages={assets}
        keyOf={symbolOf}
        renderPage={renderPage}
        index={index}
        onIndexChange={showPage}
        progress={progress}
        width={useColumnWidth()}
        height={height}
      />
      <View style={styles.dots}>
        <PageDots
          name="markets"
          labels={assets.map(({ displayName }) => displayName)}
          index={index}
          progress={progress}
          onSelect={showPage}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  // The dots' targets reach into the card's padding and the page above.
  dots: { height: DOTS_HEIGHT, justifyContent: 'center', top: 4 },
});
