import { useCallback } from 'react';
import { StyleSheet, View } from 'react-native';

import { deferred } from '@Components/deferred';
import { CARD_PADDING } from '@Constants/metrics';
import { announce } from '@Services/Device/announce';
import type { WatchedAsset } from './watchlist';
import { openSheet } from '@Services/sheets';
import { keyProps } from '@Utils/keys';

import { DOTS_HEIGHT, PAGE_HEIGHT, QuotePage } from './QuotePage';
import type { SwipedPagesProps } from './SwipedPages';

/** The current page alone, for the first frame. */
function StillPage({ assets, index, onOpen, onTurn }: SwipedPagesProps) {
  const asset = assets[index];
  return (
    <View style={styles.roomForDots}>
      {asset && <QuotePage asset={asset} onOpen={onOpen} onTurn={onTurn} />}
    </View>
  );
}

const SwipedPages = deferred('SwipedPages', StillPage);
const AssetSheet = deferred('AssetSheet');

export const PAGER_HEIGHT = PAGE_HEIGHT + DOTS_HEIGHT;

interface AssetPagerProps {
  assets: WatchedAsset[];
  index: number;
  showPage: (index: number) => void;
}

export function AssetPager({ assets, index, showPage }: AssetPagerProps) {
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
      style={styles.pager}
    >
      <SwipedPages
        // A new list starts on the right page, rather than sliding there.
        key={assets.map(({ symbol }) => symbol).join()}
        {...{ assets, index, showPage, onOpen, onTurn }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  pager: { marginHorizontal: -CARD_PADDING },
  roomForDots: { paddingBottom: DOTS_HEIGHT },
});
