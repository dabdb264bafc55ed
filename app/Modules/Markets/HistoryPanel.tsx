import {
  HISTORY_RANGES,
  type HistoryRange,
  historySchema,
  type Quote,
} from '@morning-board/contract';
import { format } from 'date-fns/format';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Choices } from '@Components/Choices';
import { Label } from '@Components/Label';
import { Prompt } from '@Components/Prompt';
import { StaleNote } from '@Components/StaleNote';
import { StateView } from '@Components/StateView';
import { GUTTER, SHEET_PADDING } from '@Constants/metrics';
import { useBackendQuery } from '@Hooks/useBackendQuery';
import { useColumnWidth } from '@Hooks/useColumnWidth';
import { useMomentText } from '@Hooks/useMomentText';
import { getFromBackend } from '@Services/Backend/client';
import { nullIfNotFound } from '@Services/Backend/failure';
import type { WatchedAsset } from './watchlist';
import { payloadOf } from '@Utils/payloads';
import { millis } from '@Utils/time';

import { ChangeLine } from './ChangeLine';
import { changeSince, describeChange, priceText } from './figures';
import { Figure, PriceLine } from './PriceLine';
import { RollingPrice } from './RollingPrice';
import { ScrubChart } from './ScrubChart';

const CHART_HEIGHT = 150;

const PERIODS: Record<HistoryRange, string> = {
  '1D': 'on the day',
  '1W': 'past week',
  '1M': 'past month',
  '6M': 'past 6 months',
  '1Y': 'past year',
};
const RANGE_OPTIONS = HISTORY_RANGES.map((range) => ({ value: range, title: range }));

/** The price, its change over the chosen range, and the chart that a finger can read. */
export function HistoryPanel({
  asset: { symbol, kind },
  quote,
}: {
  asset: WatchedAsset;
  quote: Quote | null;
}) {
  const [range, setRange] = useState<HistoryRange>('1D');
  const [touchedIndex, setTouchedIndex] = useState(-1);
  const momentText = useMomentText();
  const width = useColumnWidth() + 2 * (GUTTER - SHEET_PADDING);
  const state = useBackendQuery(['history', symbol, range], (signal) =>
    getFromBackend('/history', historySchema, { params: { symbol, range }, signal }).catch(
      nullIfNotFound,
    ),
  );

  const history = payloadOf(state);
  // The same array while a finger moves, so that the chart is not drawn again for each point.
  const prices = useMemo(() => history?.points.map(({ price }) => price) ?? [], [history]);
  const touched = history?.points[touchedIndex];
  const latest = quote?.price ?? history?.points.at(-1)?.price;
  const baseline = range === '1D' && quote ? quote.previousClose : history?.baseline;
  const overRange = range === '1D' && quote ? quote : changeSince(baseline, latest ?? 0);
  const pointTime = (time: string) =>
    range === '1D' || range === '1W' ? momentText(time) : format(time, 'd MMM yyyy');
  const staleAt =
    history?.stale && history.fetchedAt
      ? millis(history.fetchedAt)
      : state.status === 'stale' && state.updatedAt;

  return (
    <>
      <View testID="asset-readout">
        {touched ? (
          <>
            <Figure text={priceText(touched.price, kind)} />
            <ChangeLine
              change={changeSince(baseline, touched.price)}
              kind={kind}
              period={pointTime(touched.time)}
            />
          </>
        ) : (
          <>
            <PriceLine unit={quote?.unit}>
              <RollingPrice
                key={symbol}
                text={latest === undefined ? '–' : priceText(latest, kind)}
              />
            </PriceLine>
            {history || (range === '1D' && quote) ? (
              <ChangeLine change={overRange} kind={kind} period={PERIODS[range]} />
            ) : (
              <Label> </Label>
            )}
          </>
        )}
      </View>
      <View style={styles.chart}>
        <StateView state={state} height={CHART_HEIGHT}>
          {() =>
            prices.length > 1 ? (
              <ScrubChart
                label={`Price chart, ${PERIODS[range]}`}
                values={prices}
                baseline={baseline}
                tone={describeChange(overRange, kind)?.tone ?? 'muted'}
                width={width}
                height={CHART_HEIGHT}
                onTouch={setTouchedIndex}
              />
            ) : (
              <Prompt message={history ? 'No prices in this range' : 'Symbol unavailable'} />
            )
          }
        </StateView>
        {staleAt !== false && <StaleNote updatedAt={staleAt} />}
      </View>
      <Choices label="Range" options={RANGE_OPTIONS} chosen={range} onChoose={setRange} />
    </>
  );
}

const styles = StyleSheet.create({
  chart: { minHeight: CHART_HEIGHT, justifyContent: 'center', marginBottom: 4 },
});
