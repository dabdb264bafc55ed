import type { AssetKind } from '@morning-board/contract';
import { useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { LinkButton } from '@Components/Buttons';
import { Label } from '@Components/Label';
import { Row } from '@Components/Row';
import { StaleNote } from '@Components/StaleNote';
import { Tag } from '@Components/Tag';
import { GUTTER, SHEET_PADDING } from '@Constants/metrics';
import { useColumnWidth } from '@Hooks/useColumnWidth';
import { scrollSheetToTop } from '@Services/sheets';
import { joinPresent } from '@Utils/text';

import { dayFiguresOf } from '../dayFigures';
import { QuoteRow } from '../QuoteRow';
import { SessionNote } from '../SessionNote';
import { useQuoteText } from '../useQuoteText';
import { type WatchedAsset, watchlist } from '../watchlist';
import { absenceText, dayName, isFuturesBased } from '../wording';
import { HistoryPanel } from './HistoryPanel';

const KIND_NAMES: Record<AssetKind, string> = {
  index: 'Index',
  fx: 'Currency pair',
  commodity: 'Futures',
  share: 'Share',
  etf: 'ETF',
  fund: 'Fund',
  crypto: 'Crypto',
};

interface AssetSheetProps {
  symbol: string;
  onSwitch: (index: number) => void;
}

export function AssetSheet({ symbol: opened, onSwitch }: AssetSheetProps) {
  const [symbol, setSymbol] = useState(opened);
  const width = useColumnWidth() + 2 * (GUTTER - SHEET_PADDING);
  const assets = watchlist.use();
  const asset = assets.find((candidate) => candidate.symbol === symbol);
  const choose = useCallback(
    (other: WatchedAsset) => {
      setSymbol(other.symbol);
      onSwitch(other.position);
      scrollSheetToTop();
    },
    [onSwitch],
  );
  if (!asset) return null;

  return (
    <>
      <Heading asset={asset} />
      <HistoryPanel asset={asset} width={width} />
      <Figures asset={asset} />
      <View role="radiogroup" aria-label="Watched assets">
        {assets.map((other) => (
          <QuoteRow
            key={other.symbol}
            asset={other}
            width={width}
            chosen={other === asset}
            onPress={choose}
          />
        ))}
      </View>
    </>
  );
}

/** What the asset is, and how old its price is. */
function Heading({ asset }: { asset: WatchedAsset }) {
  const { state, text } = useQuoteText(asset);
  const { kind, detail } = asset;
  // A commodity's detail begins with its kind.
  const about = kind === 'commodity' ? detail : joinPresent(' · ', KIND_NAMES[kind], detail);
  return (
    <View testID="asset-heading" style={styles.heading}>
      <Label variant="subtitle" role="heading">
        {asset.displayName}
      </Label>
      <Label variant="caption" tone="muted">
        {about ?? (isFuturesBased(asset) ? 'Futures-based' : KIND_NAMES[kind])}
      </Label>
      <Row wrap spread style={styles.age}>
        <Row wrap gap={4}>
          <Label variant="caption" tone="muted">
            {text ? `As of ${text.time}` : absenceText(state)}
          </Label>
          {text?.delayed && <Tag text="Delayed" tone={text.delayed} />}
        </Row>
        {state.status === 'error' && state.retry && (
          <LinkButton title="Retry" onPress={state.retry} />
        )}
        {text &&
          (state.status === 'stale' ? (
            <StaleNote updatedAt={state.updatedAt} />
          ) : (
            <SessionNote text={text} />
          ))}
      </Row>
    </View>
  );
}

function Figures({ asset }: { asset: WatchedAsset }) {
  const { text, moment } = useQuoteText(asset);
  const { moving, change, pastDay } = text ?? {};
  return (
    <Row wrap spread testID="asset-figures" style={styles.figures}>
      {dayFiguresOf(text?.quote, asset.kind).map(({ name, figure }) => (
        <Figure key={name} name={name} figure={figure} />
      ))}
      {/* A fund has no chart of its day, which is where the others show this. */}
      {asset.kind === 'fund' && change && pastDay && (
        <Figure name={`On ${dayName(pastDay, moment.now, 'EEEE')}`} change={change} />
      )}
      {moving && (
        <Figure
          name={joinPresent(' · ', moving.of, moving.name, moving.time)}
          figure={moving.price}
          change={moving.change}
        />
      )}
    </Row>
  );
}

interface FigureProps {
  name: string;
  figure?: string;
  change?: { full: string; tone: 'up' | 'down' | 'muted' };
}

const Figure = ({ name, figure, change }: FigureProps) => (
  <View accessible style={styles.figure}>
    <Label variant="caption" tone="muted">
      {name}
    </Label>
    <Row wrap gap={6}>
      {!!figure && <Label variant="heading">{figure}</Label>}
      {change && (
        <Label variant="heading" tone={change.tone}>
          {change.full}
        </Label>
      )}
    </Row>
  </View>
);

const styles = StyleSheet.create({
  heading: { gap: 2 },
  age: { minHeight: 18 },
  figures: { paddingVertical: 4, rowGap: 8 },
  figure: { maxWidth: '100%' },
});
