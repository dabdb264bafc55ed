import { memo } from 'react';
import { View } from 'react-native';

import { Chart } from '@Components/Chart';
import { Icon } from '@Components/Icon';
import { Label } from '@Components/Label';
import { Row } from '@Components/Row';
import { Tag } from '@Components/Tag';
import { Touchable } from '@Components/Touchable';
import { themedStyles } from '@Hooks/useTheme';
import { joinPresent } from '@Utils/text';

import { useTextScale } from './textScale';
import { useQuoteText } from './useQuoteText';
import type { WatchedAsset } from './watchlist';
import { absenceText, type QuoteText, spokenQuote } from './wording';

const SPARK = { least: 40, most: 56, height: 26 };
const NAME_WIDTH = 122;
const FIGURE_WIDTH = 74;
const GAP = 6;
const CURRENCY_CODE = /^[A-Z]{3}$/;

/** On a narrow phone the change goes under the price, so that the sparkline can stay. */
function rowLayout(width: number, fontScale: number) {
  const leftBy = (figures: number) =>
    width - GAP - (NAME_WIDTH + figures * (FIGURE_WIDTH + GAP)) * fontScale;
  const stacked = fontScale <= 1 && leftBy(2) < SPARK.least;
  const left = Math.min(leftBy(stacked ? 1 : 2), SPARK.most);
  return { stacked, sparkWidth: left >= SPARK.least ? Math.floor(left) : 0 };
}

interface QuoteRowProps {
  asset: WatchedAsset;
  width: number;
  /** Makes the row one of a set of radio buttons. */
  chosen?: boolean;
  onPress: (asset: WatchedAsset) => void;
}

/** One asset in a list: name, sparkline, price and change. */
export const QuoteRow = memo(function QuoteRow({ asset, width, chosen, onPress }: QuoteRowProps) {
  const styles = useStyles();
  const { state, moment, text } = useQuoteText(asset);
  const fontScale = useTextScale();
  const brief = text?.change?.brief;
  const { stacked, sparkWidth } = rowLayout(width, fontScale);
  return (
    <Touchable
      testID={`markets-row-${asset.symbol}`}
      {...(chosen !== undefined && { role: 'radio', 'aria-checked': chosen })}
      aria-label={spokenQuote(asset, state, moment)}
      onPress={() => onPress(asset)}
      style={[styles.row, fontScale > 1 && styles.wraps]}
    >
      <View style={[styles.name, fontScale > 1 && styles.ownLine]}>
        <Label
          variant="answer"
          tone={chosen ? 'link' : 'text'}
          numberOfLines={fontScale > 1 ? undefined : 1}
        >
          {asset.displayName}
        </Label>
        {text && <Caveats text={text} />}
      </View>
      {text ? (
        <>
          {sparkWidth > 0 && text.quote.spark && (
            <Chart
              values={text.quote.spark}
              baseline={text.quote.previousClose}
              tone={text.change?.tone ?? 'muted'}
              width={sparkWidth}
              height={SPARK.height}
            />
          )}
          <View style={stacked ? undefined : [styles.beside, fontScale > 1 && styles.spread]}>
            <Label variant="line" style={[styles.figure, styles.price]}>
              {text.price}
            </Label>
            <Label variant="cardTitle" tone={brief?.tone ?? 'muted'} style={styles.figure}>
              {brief ? brief.arrow + brief.text : '–'}
            </Label>
          </View>
        </>
      ) : (
        <Label variant="fine" tone="muted">
          {absenceText(state)}
        </Label>
      )}
    </Touchable>
  );
});

/** What the figures alone would hide: an unusual unit, or that they are not live. */
function Caveats({ text: { unit = '', time, delayed, pastDay, stale } }: { text: QuoteText }) {
  const words = joinPresent(
    ' · ',
    !CURRENCY_CODE.test(unit) && unit,
    (delayed ?? pastDay ?? stale) && time,
  );
  if (!words) return null;
  return (
    <Row wrap gap={4}>
      {stale && <Icon name="time-outline" size={12} tone="warning" />}
      <Label variant="fine" tone="muted">
        {words}
      </Label>
      {delayed && <Tag text="Delayed" tone={delayed} />}
    </Row>
  );
}

const useStyles = themedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    columnGap: GAP,
    paddingVertical: 3,
    borderTopWidth: 1,
    borderTopColor: colors.line,
  },
  wraps: { flexWrap: 'wrap' },
  beside: { flexDirection: 'row', alignItems: 'center', columnGap: GAP },
  spread: { flex: 1, flexWrap: 'wrap', justifyContent: 'space-between' },
  name: { flex: 1 },
  ownLine: { flexBasis: '100%' },
  figure: { minWidth: FIGURE_WIDTH, textAlign: 'right' },
  price: { fontSize: 13.5 },
}));
