import { useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';

import { deferred } from '@Components/deferred';
import { PageDots } from '@Components/PageDots';
import { Pager } from '@Components/Pager';
import { CARD_PADDING } from '@Constants/metrics';
import { useAfterFirstPaint } from '@Hooks/useAfterFirstPaint';
import { useColumnWidth } from '@Hooks/useColumnWidth';
import { announce } from '@Services/Device/announce';
import type { WatchedAsset } from '@Services/Saved/watchlist';
import { openSheet } from '@Services/sheets';
import { keyProps } from '@Utils/keys';

import { PAGE_HEIGHT, QuotePage } from './QuotePage';

const AssetSheet = deferred(async () => (await import('./AssetSheet')).AssetSheet);

const DOTS_HEIGHT = 16;
export const PAGER_HEIGHT = PAGE_HEIGHT + DOTS_HEIGHT;

const symbolOf = ({ symbol }: WatchedAsset) => symbol;

const showDetails = ({ symbol }: WatchedAsset, showPage: (index: number) => void) =>
  openSheet('Asset details', <AssetSheet symbol={symbol} onSwitch={showPage} />);

interface AssetPagerProps {
  assets: WatchedAsset[];
  index: number;
  showPage: (index: number) => void;
}

export function AssetPager({ assets, index, showPage }: AssetPagerProps) {
  const width = useColumnWidth();
  const progress = useSharedValue(index);
  // Pages lie on top of each other, so the pager takes the height of the tallest.
  const [heights, setHeights] = useState<Record<string, number>>({});
  const height = Math.max(PAGE_HEIGHT, ...assets.map(({ symbol }) => heights[symbol] ?? 0));
  const swipeable = useAfterFirstPaint();

  const turnTo = useCallback(
    (target: number) => {
      const asset = assets[target];
      if (!asset) return;
      showPage(target);
      announce(`${asset.displayName}, ${target + 1} of ${assets.length}`);
    },
    [assets, showPage],
  );

  const renderPage = useCallback(
    (asset: WatchedAsset) => {
      const open = () => {
        // A swipe made with a mouse ends in a click.
        if (Math.abs(progress.get() - asset.position) > 0.02) return;
        showDetails(asset, showPage);
      };
      const onHeight = (measured: number) =>
        setHeights((all) =>
          Math.max(PAGE_HEIGHT, measured) === (all[asset.symbol] ?? PAGE_HEIGHT)
            ? all
            : { ...all, [asset.symbol]: Math.max(PAGE_HEIGHT, measured) },
        );
      return (
        <QuotePage asset={asset} width={width} onOpen={open} onTurn={turnTo} onHeight={onHeight} />
      );
    },
    [progress, showPage, turnTo, width],
  );

  const current = assets[index];
  return (
    <View
      testID="markets-pager"
      role="group"
      aria-label="Watched assets"
      tabIndex={0}
      {...keyProps({
        ArrowLeft: () => turnTo(index - 1),
        ArrowRight: () => turnTo(index + 1),
        ' ': current && (() => showDetails(current, showPage)),
      })}
      style={styles.pager}
    >
      {swipeable ? (
        <Pager
          // A new list starts on the right page, rather than sliding there.
          key={assets.map(symbolOf).join()}
          pages={assets}
          keyOf={symbolOf}
          renderPage={renderPage}
          index={index}
          onIndexChange={showPage}
          progress={progress}
          width={width}
          height={height}
        />
      ) : (
        current && renderPage(current)
      )}
      <View style={styles.dots}>
        <PageDots
          name="markets"
          labels={assets.map(({ displayName }) => displayName)}
          index={index}
          progress={progress}
          onSelect={showPage}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  pager: { marginHorizontal: -CARD_PADDING },
  // The dots' targets reach into the card's padding and the page above.
  dots: { height: DOTS_HEIGHT, justifyContent: 'center', top: 4 },
});
