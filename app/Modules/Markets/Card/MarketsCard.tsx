import { useCallback, useEffect, useMemo, useState } from 'react';
import { View } from 'react-native';

import { PillButton } from '@Components/Buttons';
import { CardFrame } from '@Components/CardFrame';
import { deferred } from '@Components/deferred';
import { Prompt } from '@Components/Prompt';
import { MINUTE } from '@Constants/durations';
import { CARD_PADDING } from '@Constants/metrics';
import { useModuleSlot } from '@Contexts/moduleSlot';
import { announce } from '@Services/Device/announce';
import { goTo } from '@Services/navigator';
import { openSheet } from '@Services/sheets';
import { stylesOnDemand } from '@Utils/styles';

import { QuoteRow } from '../QuoteRow';
import { SessionNote } from '../SessionNote';
import { watchStarterAssets } from '../starterAssets';
import { useTextScale } from '../textScale';
import { useAllQuotes, useQuoteStates } from '../useQuotes';
import { useMoment } from '../useQuoteText';
import { type WatchedAsset, watchlist } from '../watchlist';
import { describeState, spokenMove, spokenQuote } from '../wording';
import { AssetPager } from './AssetPager';
import { CLOSED_HEIGHT } from './layout';
import { MoveStrip } from './MoveStrip';

const AssetSheet = deferred('AssetSheet');

/** The Board draws its cards anew when it changes lists, and the new card goes on from here. */
let pageOnScreen: { symbol: string | undefined; index: number } | undefined;

/** The page follows its asset through a reorder, and falls to a neighbour when it is removed. */
function usePages(assets: WatchedAsset[]) {
  const symbols = assets.map(({ symbol }) => symbol);
  const [page, setPage] = useState(pageOnScreen ?? { symbol: symbols[0], index: 0 });
  useEffect(() => {
    pageOnScreen = page;
    return () => void (pageOnScreen = undefined);
  }, [page]);
  const found = symbols.indexOf(page.symbol ?? '');
  const index = found >= 0 ? found : Math.max(0, Math.min(page.index, symbols.length - 1));
  if (page.index !== index || page.symbol !== symbols[index])
    setPage({ symbol: symbols[index], index });

  const showPage = useCallback(
    (next: number) => setPage({ symbol: watchlist.get()[next]?.symbol, index: next }),
    [],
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
  const onOpen = useCallback(
    ({ symbol, position }: WatchedAsset) => {
      showPage(position);
      openSheet('Asset details', <AssetSheet symbol={symbol} onSwitch={showPage} />);
    },
    [showPage],
  );
  return { assets, index, showPage, onTurn, onOpen };
}

/** The first asset in full, then the others' moves. A turn of the page must not write it anew. */
function useSentence(assets: WatchedAsset[]) {
  const stateOf = useQuoteStates();
  const { now, clock } = useMoment();
  const minute = now - (now % MINUTE);
  return useMemo(() => {
    const moment = { now: minute, clock };
    return assets
      .map((asset, at) =>
        (at === 0 ? spokenQuote : spokenMove)(asset, stateOf(asset.symbol), moment),
      )
      .join('; ');
  }, [assets, stateOf, minute, clock]);
}

const Setup = () => (
  <Prompt message="Start with S&P 500, EUR/USD and Gold">
    <PillButton testID="markets-starter" title="Add these" onPress={watchStarterAssets} />
    <PillButton kind="quiet" title="Choose assets" onPress={() => goTo('Assets')} />
  </Prompt>
);

export function MarketsCard() {
  const { width, open } = useModuleSlot();
  const pages = usePages(watchlist.use());
  const { assets, index, onTurn, onOpen } = pages;
  const all = useAllQuotes();
  const stateOf = useQuoteStates();
  const moment = useMoment();
  // Large text would wrap the heading on some pages only, so the pages then say it themselves.
  const hasRoomForSession = useTextScale() <= 1;

  const current = assets[index];
  const shown = stateOf(current?.symbol ?? '');
  const text = current && describeState(current, shown, moment);
  // A page without a quote has no age to show, and must not hide the other pages.
  const state = text ? shown : 'payload' in all ? { ...all, status: 'ready' as const } : all;
  const sentence = useSentence(assets);

  return (
    <CardFrame<unknown>
      state={state}
      height={CLOSED_HEIGHT}
      note={hasRoomForSession && (text?.isOpen ? <SessionNote text={text} /> : text?.session)}
      spoken={() => sentence}
      setup={<Setup />}
    >
      {() => (
        <>
          <AssetPager {...pages} width={width} />
          {open ? (
            <View style={styles.list}>
              {assets.map((asset) => (
                <QuoteRow
                  key={asset.symbol}
                  asset={asset}
                  width={width - 2 * CARD_PADDING}
                  onPress={onOpen}
                />
              ))}
            </View>
          ) : (
            <MoveStrip assets={assets} index={index} onTurn={onTurn} />
          )}
        </>
      )}
    </CardFrame>
  );
}

const styles = stylesOnDemand({ list: { marginTop: 6, marginBottom: -5 } });
