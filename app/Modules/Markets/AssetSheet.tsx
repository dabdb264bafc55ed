import type { Quote } from '@morning-board/contract';
import { useState } from 'react';
import { View } from 'react-native';

import { Label } from '@Components/Label';
import { Row } from '@Components/Row';
import { StaleNote } from '@Components/StaleNote';
import { Touchable } from '@Components/Touchable';
import { useMomentText } from '@Hooks/useMomentText';
import { useNow } from '@Hooks/useNow';
import { themedStyles } from '@Hooks/useTheme';
import type { WatchedAsset } from './watchlist';
import type { ModuleState } from '@Types/moduleState';
import { payloadOf } from '@Utils/payloads';

import { describeChange, priceText } from './figures';
import { HistoryPanel } from './HistoryPanel';
import { sessionOf } from './rules';
import { useQuotes } from './useQuotes';

const KIND_NAMES = {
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
  const { assets, stateOf } = useQuotes();
  const asset = assets.find((candidate) => candidate.symbol === symbol);
  if (!asset) return null;

  const state = stateOf(symbol);
  const quote = payloadOf(state);
  return (
    <>
      <Row wrap spread>
        <Label variant="subtitle" role="heading">
          {asset.displayName}
        </Label>
        {state.status === 'stale' ? (
          <StaleNote updatedAt={state.updatedAt} />
        ) : (
          <Session asset={asset} quote={quote} />
        )}
      </Row>
      <HistoryPanel asset={asset} quote={quote} />
      <DayFigures asset={asset} quote={quote} />
      <View role="radiogroup" aria-label="Watched assets">
        {assets.map((other) => (
          <AssetLine
            key={other.symbol}
            asset={other}
            state={stateOf(other.symbol)}
            chosen={other === asset}
            onPress={() => {
              setSymbol(other.symbol);
              onSwitch(other.position);
            }}
          />
        ))}
      </View>
    </>
  );
}

interface QuoteProps {
  asset: WatchedAsset;
  quote: Quote | null;
}

function Session({ asset, quote }: QuoteProps) {
  const now = useNow();
  const momentText = useMomentText();
  const session = quote && sessionOf(quote, now);
  const next =
    session?.until && `${session.open ? 'closes' : 'opens'} ${momentText(session.until)}`;
  return (
    <Label variant="note" tone="muted">
      {[KIND_NAMES[asset.kind], next || (session && (session.open ? 'open' : 'closed'))]
        .filter(Boolean)
        .join(' · ')}
    </Label>
  );
}

function DayFigures({ asset, quote }: QuoteProps) {
  const text = (price: number | undefined) =>
    price === undefined ? '' : priceText(price, asset.kind);
  const figures = {
    'Previous close': text(quote?.previousClose),
    'Day range':
      quote?.dayLow === undefined ? '' : `${text(quote.dayLow)} – ${text(quote.dayHigh)}`,
  };
  return (
    <Row wrap spread style={useStyles().figures}>
      {Object.entries(figures).map(([name, figure]) => (
        <View key={name} accessible>
          <Label variant="caption" tone="muted">
            {name}
          </Label>
          <Label variant="heading">{figure || 'Unknown'}</Label>
        </View>
      ))}
    </Row>
  );
}

interface AssetLineProps {
  asset: WatchedAsset;
  state: ModuleState<Quote | null>;
  chosen: boolean;
  onPress: () => void;
}

function AssetLine({ asset, state, chosen, onPress }: AssetLineProps) {
  const styles = useStyles();
  const quote = payloadOf(state);
  const brief = quote && describeChange(quote, asset.kind)?.brief;
  return (
    <Touchable role="radio" aria-checked={chosen} onPress={onPress} style={styles.line}>
      <Label
        variant={chosen ? 'strong' : 'body'}
        tone={chosen ? 'link' : 'text'}
        style={styles.name}
      >
        {asset.displayName}
        {state.status === 'stale' && (
          <Label variant="caption" tone="muted">
            {' '}
            stale
          </Label>
        )}
      </Label>
      <Label>{quote ? priceText(quote.price, asset.kind) : '–'}</Label>
      <Label tone={brief?.tone ?? 'muted'} style={styles.change}>
        {brief ? brief.arrow + brief.text : '–'}
      </Label>
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  figures: { paddingVertical: 4 },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: 12,
    borderTopWidth: 1,
    borderTopColor: colors.line,
  },
  name: { flexGrow: 1, flexShrink: 1 },
  change: { minWidth: 82, textAlign: 'right' },
}));
