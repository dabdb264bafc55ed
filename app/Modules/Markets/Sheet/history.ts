import {
  type HistoryRange,
  isDailyRange,
  type PriceHistory,
  type Quote,
} from '@morning-board/contract';

import { millis } from '@Utils/time';

import { tradingDayOf } from '../rules';

type Point = PriceHistory['points'][number];

/** The chart and the quote load at different moments, and the line must end at the price above it. */
export function endingAt(quote: Quote | undefined, points: Point[], range: HistoryRange): Point[] {
  if (!quote) return points;
  const { price, quotedAt: time } = quote;
  const day = isDailyRange(range) ? tradingDayOf(quote) : undefined;
  const earlier = points.filter((point) =>
    day && point.day ? point.day < day : millis(point.time) < millis(time),
  );
  // A quote from before the whole chart is the older of the two, and is shown as stale.
  if (earlier.length === 0) return points;
  const isThere = earlier.length === points.length && !day && points.at(-1)?.price === price;
  return isThere ? points : [...earlier, { time, price, day }];
}
