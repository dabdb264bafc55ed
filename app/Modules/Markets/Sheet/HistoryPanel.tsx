import { type HistoryRange, historySchema, isDailyRange, rangesOf } from '@morning-board/contract';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Choices } from '@Components/Choices';
import { Label } from '@Components/Label';
import { Prompt } from '@Components/Prompt';
import { Row } from '@Components/Row';
import { StaleNote } from '@Components/StaleNote';
import { StateView } from '@Components/StateView';
import { MINUTE } from '@Constants/durations';
import { useBackendQuery } from '@Hooks/useBackendQuery';
import { getFromBackend } from '@Services/Backend/client';
import { nullIfNotFound } from '@Services/Backend/failure';
import { dateText } from '@Utils/locale';
import { payloadOf } from '@Utils/payloads';
import { isoDay, millis, momentText, wallClock } from '@Utils/time';

import { type Change, changeSince, describeChange, priceText } from '../figures';
import { PriceFigure } from '../PriceFigure';
import { RollingPrice } from '../RollingPrice';
import { tradingDayOf } from '../rules';
import { useQuoteText } from '../useQuoteText';
import type { WatchedAsset } from '../watchlist';
import { dayName, noonOf, NOT_FOUND } from '../wording';
import { endingAt } from './history';
import { ScrubChart } from './ScrubChart';

const CHART_HEIGHT = 150;

const PERIODS: Record<HistoryRange, string> = {
  '1D': 'today',
  '1W': 'past week',
  '1M': 'past month',
  '6M': 'past 6 months',
  '1Y': 'past year',
};

/** `day` is the quote's, so that a new session loads a new chart at once. */
const useHistory = (symbol: string, range: HistoryRange, day = '') =>
  useBackendQuery(
    ['history', symbol, range, day],
    (signal) =>
      getFromBackend('/history', historySchema, { params: { symbol, range }, signal }).catch(
        nullIfNotFound,
      ),
    { provider: 'The quote service', interval: range === '1D' ? MINUTE : undefined },
  );

/** The price, its change over the chosen range, and the chart that a finger can read. */
export function HistoryPanel({ asset, width }: { asset: WatchedAsset; width: number }) {
  const { symbol, kind } = asset;
  const { text, moment } = useQuoteText(asset);
  const quote = text?.quote;
  const ranges = rangesOf(kind);
  const [wanted, setWanted] = useState<HistoryRange>('1D');
  const range = ranges.includes(wanted) ? wanted : '1M';
  const [touchedIndex, setTouchedIndex] = useState(-1);
  const state = useHistory(symbol, range, quote && tradingDayOf(quote));

  const history = payloadOf(state);
  // The same arrays while a finger moves, so that the chart is not drawn again for each point.
  const points = useMemo(
    () => endingAt(quote, history?.points ?? [], range),
    [quote, history, range],
  );
  const prices = useMemo(() => points.map(({ price }) => price), [points]);
  const touched = points[touchedIndex];
  const latest = quote?.price ?? prices.at(-1);

  const dayQuote = range === '1D' ? quote : undefined;
  const baseline = dayQuote ? dayQuote.previousClose : history?.baseline;
  const overRange = dayQuote ?? changeSince(baseline, latest ?? 0);
  const period =
    dayQuote && text?.pastDay ? `on ${dayName(text.pastDay, moment.now, 'EEEE')}` : PERIODS[range];
  const pointTime = ({ time, day }: (typeof points)[number]) =>
    isDailyRange(range)
      ? dateText(noonOf(day ?? isoDay(wallClock(time, quote?.utcOffsetMin))), 'withYear')
      : momentText(time, moment.now, moment.clock);
  const staleAt =
    history?.stale && history.fetchedAt
      ? millis(history.fetchedAt)
      : state.status === 'stale' && state.updatedAt;

  return (
    <>
      <View testID="asset-readout">
        <Row wrap gap={4} style={styles.price}>
          <View>
            {touched ? (
              <PriceFigure text={priceText(touched.price, kind)} />
            ) : (
              <RollingPrice
                key={symbol}
                text={latest === undefined ? '–' : priceText(latest, kind)}
              />
            )}
          </View>
          <Label variant="caption" tone="muted">
            {quote?.unit}
          </Label>
        </Row>
        {touched ? (
          <ChangeLine
            asset={asset}
            change={changeSince(baseline, touched.price)}
            period={pointTime(touched)}
          />
        ) : (history ?? dayQuote) ? (
          <ChangeLine asset={asset} change={overRange} period={period} />
        ) : (
          <Label> </Label>
        )}
      </View>
      <View style={styles.chart}>
        <StateView state={state} height={CHART_HEIGHT}>
          {() =>
            prices.length > 1 ? (
              <ScrubChart
                label={`Price chart, ${period}`}
                values={prices}
                baseline={baseline}
                tone={describeChange(overRange, kind)?.tone ?? 'muted'}
                width={width}
                height={CHART_HEIGHT}
                onTouch={setTouchedIndex}
              />
            ) : (
              <Prompt message={history ? 'No prices in this range' : NOT_FOUND} />
            )
          }
        </StateView>
        {staleAt !== false && <StaleNote updatedAt={staleAt} />}
      </View>
      <Choices
        label="Range"
        options={ranges.map((value) => ({ value, title: value }))}
        chosen={range}
        onChoose={setWanted}
      />
    </>
  );
}

function ChangeLine({
  asset,
  change,
  period,
}: {
  asset: WatchedAsset;
  change: Change;
  period: string;
}) {
  const described = describeChange(change, asset.kind);
  return (
    <Label variant={described ? 'strong' : 'body'} tone={described?.tone ?? 'muted'}>
      {described?.full ?? 'Change unknown'}
      <Label tone="muted"> {period}</Label>
    </Label>
  );
}

const styles = StyleSheet.create({
  price: { alignItems: 'baseline' },
  chart: { minHeight: CHART_HEIGHT, justifyContent: 'center', marginBottom: 4 },
});
