import type { ComponentType } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chart } from '@Components/Chart';
import { Label } from '@Components/Label';
import { Row } from '@Components/Row';
import { Tag } from '@Components/Tag';
import { TEXT_VARIANTS } from '@Constants/typography';
import { joinPresent } from '@Utils/text';

import { PriceFigure, type PriceFigureProps } from '../PriceFigure';
import { SessionNote } from '../SessionNote';
import { useTextScale } from '../textScale';
import type { WatchedAsset } from '../watchlist';
import { type QuoteText } from '../wording';
import { dotsLayout, pageLayout, SPARK_GAP, widthOf } from './layout';

const SPARK_HEIGHT = 48;
const TAG_WIDTH = 66;
/** A longer name is cut before the sparkline gives way. */
const NAME_WIDTH = 120;

export type PriceComponent = ComponentType<PriceFigureProps & { inView: boolean }>;

interface QuoteFiguresProps {
  asset: WatchedAsset;
  text: QuoteText;
  width: number;
  count: number;
  inView: boolean;
  Price?: PriceComponent;
}

export function AssetName({ asset }: { asset: WatchedAsset }) {
  const mayWrap = useTextScale() > 1;
  return (
    <Label variant="answer" numberOfLines={mayWrap ? undefined : 1} style={styles.name}>
      {asset.displayName}
    </Label>
  );
}

/** A page's three lines and its sparkline. */
export function QuoteFigures(props: QuoteFiguresProps) {
  const { asset, text, width, count, inView, Price = PriceFigure } = props;
  const fontScale = useTextScale();
  const wrap = fontScale > 1;
  const note = joinPresent(' · ', joinPresent(' ', text.unit, text.basis), text.time);
  const change = text.change?.full ?? 'Change unknown';
  const heading =
    Math.min(widthOf(asset.displayName, TEXT_VARIANTS.answer.fontSize), NAME_WIDTH) +
    widthOf(note, TEXT_VARIANTS.fine.fontSize) * 0.9 +
    (text.delayed ? TAG_WIDTH : 0);
  const { sparkWidth, priceSize } = pageLayout(
    width,
    { heading, price: text.price, change },
    fontScale,
  );
  const tone = text.change?.tone ?? 'muted';

  return (
    <>
      <Row gap={SPARK_GAP}>
        <View style={styles.words}>
          <Row gap={4} wrap={wrap} style={styles.heading}>
            <AssetName asset={asset} />
            <Row gap={4} wrap={wrap}>
              <Label variant="fine" tone="muted">
                {note}
              </Label>
              {text.delayed && <Tag text="Delayed" tone={text.delayed} />}
            </Row>
          </Row>
          <Row gap={SPARK_GAP} wrap style={styles.figures}>
            <View>
              <Price text={text.price} fontSize={priceSize} inView={inView} />
            </View>
            <Label variant="cardTitle" tone={tone}>
              {change}
            </Label>
          </Row>
        </View>
        {text.quote.spark && sparkWidth > 0 && (
          <Chart
            values={text.quote.spark}
            baseline={text.quote.previousClose}
            tone={tone}
            width={sparkWidth}
            height={SPARK_HEIGHT}
          />
        )}
      </Row>
      {wrap && <SessionNote text={text} />}
      {text.moving && (
        <MovingLine
          moving={text.moving}
          showsPrice={asset.kind !== 'index'}
          room={dotsLayout(width, count, fontScale).roomAfter}
        />
      )}
    </>
  );
}

interface MovingLineProps {
  moving: NonNullable<QuoteText['moving']>;
  showsPrice: boolean;
  /** For the details, beyond the dots. */
  room: number;
}

function MovingLine({ moving, showsPrice, room }: MovingLineProps) {
  const brief = moving.change?.brief;
  const details = [moving.of, showsPrice && `at ${moving.price}`, !moving.isCurrent && moving.time];
  const fits = (words: string) => widthOf(words, TEXT_VARIANTS.fine.fontSize) <= room;
  const detail = [joinPresent(' · ', ...details), joinPresent('', ...details.slice(0, 2))].find(
    fits,
  );
  return (
    <Row wrap spread testID="markets-moving" style={styles.moving}>
      <Label variant="fine" tone="muted">
        {moving.name}{' '}
        <Label variant="cardTitle" tone={brief?.tone} style={styles.move}>
          {brief?.arrow}
          {brief?.text}
        </Label>
      </Label>
      {!!detail && (
        <Label variant="fine" tone="muted">
          {detail}
        </Label>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  words: { flex: 1 },
  heading: { minHeight: 18 },
  name: { flexShrink: 1 },
  figures: { alignItems: 'baseline' },
  moving: { marginTop: 1 },
  move: { fontSize: 12, lineHeight: 15 },
});
