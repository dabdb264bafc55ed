import { memo, useDeferredValue } from 'react';
import { StyleSheet, View } from 'react-native';

import { LinkButton } from '@Components/Buttons';
import { Label } from '@Components/Label';
import { Row } from '@Components/Row';
import { Skeleton } from '@Components/Skeleton';
import { Touchable } from '@Components/Touchable';
import { CARD_PADDING } from '@Constants/metrics';
import { actionProps } from '@Utils/actions';

import type { QuoteState } from '../rules';
import { useQuoteStates } from '../useQuotes';
import { useMoment } from '../useQuoteText';
import type { WatchedAsset } from '../watchlist';
import { absenceText, describeState, spokenQuote } from '../wording';
import { PAGE_HEIGHT } from './layout';
import { AssetName, type PriceComponent, QuoteFigures } from './QuoteFigures';

export interface QuotePageProps {
  asset: WatchedAsset;
  count: number;
  width: number;
  onOpen: (asset: WatchedAsset) => void;
  onTurn: (index: number) => void;
  onHeight?: (asset: WatchedAsset, height: number) => void;
  isInView?: (asset: WatchedAsset) => boolean;
  Price?: PriceComponent;
}

export const QuotePage = memo(function QuotePage({ isInView, ...page }: QuotePageProps) {
  const state = useQuoteStates()(page.asset.symbol);
  // Pages that are out of sight catch up between frames, so that an update never stalls a swipe.
  const lagging = useDeferredValue(state);
  const inView = isInView?.(page.asset) ?? true;
  return <PageContent {...page} state={inView ? state : lagging} inView={inView} />;
});

interface PageContentProps extends Omit<QuotePageProps, 'isInView'> {
  state: QuoteState;
  inView: boolean;
}

const PageContent = memo(function PageContent(props: PageContentProps) {
  const { state, onOpen, onTurn, onHeight, ...figures } = props;
  const { asset, count } = figures;
  const moment = useMoment();
  const text = describeState(asset, state, moment);
  const turnTo = (index: number) => (index >= 0 && index < count ? () => onTurn(index) : undefined);

  return (
    <Row
      gap={0}
      onLayout={
        onHeight && (({ nativeEvent }) => onHeight(asset, Math.ceil(nativeEvent.layout.height)))
      }
    >
      <Touchable
        testID={`markets-page-${asset.symbol}`}
        aria-label={`${spokenQuote(asset, state, moment)}. ${asset.position + 1} of ${count}.`}
        tabIndex={-1}
        onPress={() => onOpen(asset)}
        {...actionProps([
          { name: 'next', label: 'Next asset', run: turnTo(asset.position + 1) },
          { name: 'previous', label: 'Previous asset', run: turnTo(asset.position - 1) },
        ])}
        style={styles.page}
      >
        {text ? <QuoteFigures {...figures} text={text} /> : <NoQuote asset={asset} state={state} />}
      </Touchable>
      {state.status === 'error' && state.retry && (
        // Pages out of sight must take no focus. A keyboard finds Retry in the sheet.
        <LinkButton title="Retry" tabIndex={-1} onPress={state.retry} style={styles.retry} />
      )}
    </Row>
  );
});

const NoQuote = ({ asset, state }: Pick<PageContentProps, 'asset' | 'state'>) => (
  <>
    <AssetName asset={asset} />
    <View style={styles.absence}>
      {state.status === 'loading' ? (
        <Skeleton height={26} />
      ) : (
        <Label variant="line" tone="muted">
          {absenceText(state)}
        </Label>
      )}
    </View>
  </>
);

const styles = StyleSheet.create({
  page: { flex: 1, minHeight: PAGE_HEIGHT, paddingHorizontal: CARD_PADDING },
  absence: { minHeight: 32, justifyContent: 'center' },
  retry: { paddingHorizontal: CARD_PADDING },
});
