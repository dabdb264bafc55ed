// The card's sizes are worked out, not measured, so that its first frame is already right.
import { FULL_DOTS } from '@Components/DotRow';
import { CARD_PADDING, TOUCH_TARGET } from '@Constants/metrics';
import { TEXT_VARIANTS } from '@Constants/typography';

/** Three lines: the name, the price, and what is moving now. */
export const PAGE_HEIGHT = 69;
/** The strip's targets reach this far into the card's foot. */
export const STRIP_OVERHANG = 9;
export const CLOSED_HEIGHT = PAGE_HEIGHT + TOUCH_TARGET - STRIP_OVERHANG;

/** With the heading and foot, and with so many rows in the place of the strip. */
export const cardHeight = (rows: number) =>
  40 + (rows > 0 ? PAGE_HEIGHT + rows * TOUCH_TARGET : CLOSED_HEIGHT);

export const SPARK_GAP = 8;
const SPARK_WIDTHS = { least: 44, share: 0.29 };
/** What "After hours ▼ −10.21%" needs, to the left of the dots. */
const MOVE_WIDTH = 136;
const DOTS_HEIGHT = 20;
const LEAST_PRICE_SIZE = 15;

/** A little over what the typeface takes, in points. */
export const widthOf = (text: string, fontSize: number) =>
  fontSize * (text.length * 0.3 + text.replace(/[\s.,:()·'’/]/g, '').length * 0.29);

/** The dots share the page's last line. With large text they take a line of their own. */
export function dotsLayout(cardWidth: number, count: number, fontScale: number) {
  const room = cardWidth - 2 * CARD_PADDING;
  const ownLine = fontScale > 1;
  const from = ownLine ? 0 : MOVE_WIDTH;
  const usual = ownLine ? FULL_DOTS : { pitch: count > 6 ? 13 : 16, height: DOTS_HEIGHT };
  const pitch = Math.min(usual.pitch, Math.floor((room - from) / count));
  const size = { ...usual, pitch };
  const left = Math.max(from, Math.round((room - count * pitch) / 2));
  return {
    size,
    /** What the page's last line has to the right of the dots. */
    roomAfter: ownLine ? room : room - left - count * pitch,
    style: {
      alignSelf: 'flex-start',
      marginLeft: CARD_PADDING + left,
      marginTop: ownLine ? 0 : -DOTS_HEIGHT,
    } as const,
  };
}

interface PageWords {
  /** The width that the name's line needs. */
  heading: number;
  price: string;
  change: string;
}

/** The words come first: the sparkline takes what they leave, and then a long price shrinks. */
export function pageLayout(
  cardWidth: number,
  { heading, price, change }: PageWords,
  fontScale: number,
) {
  const room = cardWidth - 2 * CARD_PADDING;
  const changeWidth = SPARK_GAP + widthOf(change, TEXT_VARIANTS.cardTitle.fontSize);
  const priceWidth = widthOf(price, TEXT_VARIANTS.figure.fontSize);
  const left = room - SPARK_GAP - Math.max(heading, priceWidth + changeWidth) * fontScale;
  const fit = (room - changeWidth) / priceWidth;
  const shrinks = fit < 1 && fontScale <= 1;
  return {
    sparkWidth:
      left >= SPARK_WIDTHS.least ? Math.floor(Math.min(left, room * SPARK_WIDTHS.share)) : 0,
    priceSize: shrinks
      ? Math.max(LEAST_PRICE_SIZE, Math.floor(TEXT_VARIANTS.figure.fontSize * fit))
      : undefined,
  };
}
