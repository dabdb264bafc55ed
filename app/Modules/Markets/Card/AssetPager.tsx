import { View } from 'react-native';

import { deferred } from '@Components/deferred';
import { DotRow } from '@Components/DotRow';
import { CARD_PADDING } from '@Constants/metrics';
import { keyProps } from '@Utils/keys';

import { TextScaleProbe, useTextScale } from '../textScale';
import type { WatchedAsset } from '../watchlist';
import { dotsLayout } from './layout';
import { QuotePage, type QuotePageProps } from './QuotePage';

export interface PagesProps extends Pick<QuotePageProps, 'width' | 'onOpen' | 'onTurn'> {
  assets: WatchedAsset[];
  index: number;
  showPage: (index: number) => void;
}

/** The same for the still page and for the pager that takes its place. */
export function useDots({ assets, index, showPage, width }: PagesProps) {
  const { size, style } = dotsLayout(width, assets.length, useTextScale());
  const labels = assets.map(({ displayName }) => displayName);
  return { style, row: { name: 'markets', labels, index, size, onSelect: showPage } };
}

/** The current page alone, until a browser has the gesture libraries. */
function StillPage(props: PagesProps) {
  const { assets, index, width, onOpen, onTurn } = props;
  const dots = useDots(props);
  const asset = assets[index];
  return (
    <>
      {asset && <QuotePage count={assets.length} {...{ asset, width, onOpen, onTurn }} />}
      <View style={dots.style}>
        <DotRow {...dots.row} />
      </View>
    </>
  );
}

const SwipedPages = deferred('SwipedPages', StillPage);

export function AssetPager(props: PagesProps) {
  const { assets, index, onOpen, onTurn } = props;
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
      style={{ marginHorizontal: -CARD_PADDING }}
    >
      <TextScaleProbe />
      {/* A new list starts on the right page, rather than sliding there. */}
      <SwipedPages key={assets.map(({ symbol }) => symbol).join()} {...props} />
    </View>
  );
}
