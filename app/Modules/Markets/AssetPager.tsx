import { useCallback } from 'react';
import { StyleSheet, View } from 'react-native';

import { deferred } from '@Components/deferred';
import { CARD_PADDING } from '@Constants/metrics';
import { useAfterFirstPaint } from '@Hooks/useAfterFirstPaint';
import { announce } from '@Services/Device/announce';
import type { WatchedAsset } from '@Services/Saved/watchlist';
import { openSheet } from '@Services/sheets';
import { keyProps } from '@Utils/keys';

import { PAGE_HEIGHT, QuotePage } from './QuotePage';
import { DOTS_HEIGHT, SwipedPages } from './SwipedPages';

const AssetSheet = deferred(async () => (await import('./AssetSheet')).AssetSheet);

export const PAGER_HEIGHT = PAGE_HEIGHT + DOTS_HEIGHT;

interface AssetPagerProps {
  assets: WatchedAsset[];
  index: number;
  showPage: (index: number) => void;
}

export function AssetPager({ assets, index, showPage }: AssetPagerProps) {
  const swipeable = useAfterFirstPaint();
  const onOpen = useCallback(
    ({ symbol }: WatchedAsset) =>
      openSheet('Asset details', <AssetSheet symbol={symbol} onSwitch={showPage} />),
    [showPage],
  );
  const onTurn = useCallback(
    (target: number) => {
      const asset = assets[target];
      if (!asset) return;
      showPage(target);
      announce(`${asset.displayName}, ${target + 1} of ${assets.length}`);
    },
    [assets, showPage],
  );

  const current = assets[index];
  if (!current) return null;
  return (
    <View
      testID="markets-pager"
      role="group"
      aria-label="Watched assets"
      tabIndex={0}
      {...keyProps({
        ArrowLeft: () => onTurn(index - 1),
        ArrowRight: () => onTurn(index + 1),
        ' ': () => onOpen(current),
      })}
      style={[styles.pager, !swipeable && styles.roomForDots]}
    >
      {swipeable ? (
        <SwipedPages
          // A new list starts on the right page, rather than sliding there.
          key={assets.map(({ symbol }) => symbol).join()}
          {...{ assets, index, showPage, onOpen, onTurn }}
        />
      ) : (
        <QuotePage asset={current} onOpen={onOpen} onTurn={onTurn} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  pager: { marginHorizontal: -CARD_PADDING },
  roomForDots: { paddingBottom: DOTS_HEIGHT },
});
