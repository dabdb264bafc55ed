import type { Quote } from '@morning-board/contract';
import { type ComponentType, memo, useDeferredValue } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Chart } from '@Components/Chart';
import { Label } from '@Components/Label';
import { Row } from '@Components/Row';
import { StateView } from '@Components/StateView';
import { Touchable } from '@Components/Touchable';
import { CARD_PADDING } from '@Constants/metrics';
import { useColumnWidth } from '@Hooks/useColumnWidth';
import { useMomentText } from '@Hooks/useMomentText';
import type { WatchedAsset } from './watchlist';
import type { ModuleState } from '@Types/moduleState';
import { actionProps } from '@Utils/actions';
import { payloadOf } from '@Utils/payloads';

import { ChangeLine } from './ChangeLine';
import { describeChange, priceText } from './figures';
import { Figure, PriceLine } from './PriceLine';
import { useQuotes } from './useQuotes';

export const PAGE_HEIGHT = 84;
export const DOTS_HEIGHT = 16;

const NOT_FOUND = 'Symbol unavailable';
/** What the figures need at normal text size; the sparkline takes the rest. */
const FIGURES_WIDTH = 200;
const MIN_SPARK_WIDTH = 60;

export interface QuotePageProps {
  asset: WatchedAsset;
  onOpen: (asset: WatchedAsset) => void;
  onTurn: (index: number) => void;
  onHeight?: (asset: WatchedAsset, height: number) => void;
  isInView?: (asset: WatchedAsset) => boolean;
  Price?: ComponentType<{ text: string; inView: boolean }>;
}

function spokenState(
  state: ModuleState<Quote | null>,
  { kind }: WatchedAsset,
  timeOf: (quote: Quote) => string,
) {
  if (!('payload' in state)) return state.status === 'error' ? state.message : 'loading';
  const quote = state.payload;
  if (!quote) return NOT_FOUND;
  const price = `${priceText(quote.price, kind)} ${quote.unit ?? ''}`.trim();
  return [
    price,
    describeChange(quote, kind)?.spoken,
    timeOf(quote),
    state.status === 'stale' && 'stale',
  ]
    .filter(Boolean)
    .join(', ');
}

export const QuotePage = memo(function QuotePage({ isInView, ...page }: QuotePageProps) {
  const { assets, stateOf } = useQuotes();
  const state = stateOf(page.asset.symbol);
  // Pages that are out of sight catch up between frames, so that an update never stalls a swipe.
  const lagging = useDeferredValue(state);
  const inView = isInView?.(page.asset) ?? true;
  return (
    <PageContent {...page} count={assets.length} state={inView ? state : lagging} inView={inView} />
  );
});

interface PageContentProps extends Omit<QuotePageProps, 'isInView'> {
  count: number;
  state: ModuleState<Quote | null>;
  inView: boolean;
}

const PageContent = memo(function PageContent(props: PageContentProps) {
  const { asset, count, state, inView, onOpen, onTurn, onHeight, Price = Figure } = props;
  const quote = payloadOf(state);
  const momentText = useMomentText();
  const timeOf = ({ quotedAt }: Quote) => `at ${momentText(quotedAt)}`;
  const sparkWidth =
    useColumnWidth() - 2 * CARD_PADDING - FIGURES_WIDTH * useWindowDimensions().fontScale;
  const turnTo = (index: number) => (index >= 0 && index < count ? () => onTurn(index) : undefined);

  return (
    <Touchable
      testID={`markets-page-${asset.symbol}`}
      aria-label={`${asset.displayName}, ${spokenState(state, asset, timeOf)}. ${asset.position + 1} of ${count}.`}
      tabIndex={-1}
      onPress={() => onOpen(asset)}
      {...actionProps([
        { name: 'next', label: 'Next asset', run: turnTo(asset.position + 1) },
        { name: 'previous', label: 'Previous asset', run: turnTo(asset.position - 1) },
      ])}
    >
      <Row
        gap={4}
        style={styles.page}
        onLayout={
          onHeight && (({ nativeEvent }) => onHeight(asset, Math.ceil(nativeEvent.layout.height)))
        }
      >
        <View style={styles.figures}>
          <Label variant="strong">
            {asset.displayName}
            {quote && (
              <Label variant="caption" tone="muted">
                {asset.kind === 'commodity' && ' futures'} {timeOf(quote)}
              </Label>
            )}
          </Label>
          <StateView state={state} height={56}>
            {() =>
              quote ? (
                <>
                  <PriceLine unit={quote.unit}>
                    <Price text={priceText(quote.price, asset.kind)} inView={inView} />
                  </PriceLine>
                  <ChangeLine change={quote} kind={asset.kind} />
                </>
              ) : (
                <Label tone="muted">{NOT_FOUND}</Label>
              )
            }
          </StateView>
        </View>
        {quote?.spark && sparkWidth >= MIN_SPARK_WIDTH && (
          <Chart
            values={quote.spark}
            baseline={quote.previousClose}
            tone={describeChange(quote, asset.kind)?.tone ?? 'muted'}
            width={sparkWidth}
            height={76}
          />
        )}
      </Row>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  page: { minHeight: PAGE_HEIGHT, paddingHorizontal: CARD_PADDING },
  figures: { flex: 1, alignSelf: 'flex-start' },
});
