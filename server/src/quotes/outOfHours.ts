// What is moving while an asset's own market is closed.
import type { OutOfHours } from '@morning-board/contract';

import { INDEX_FUTURES } from '../assets/indices';
import type { Listing } from '../assets/listing';
import { DAY, toIso } from '../util/time';
import { marketHours } from './marketHours';
import { dayAt, type Chart, type PricePoint } from './provider';
import { baselineOf } from './quote';
import { changeFrom, isNear } from './series';

export function futureOf({ symbol: index }: Listing): Listing | undefined {
  const [symbol, detail] = INDEX_FUTURES[index] ?? [];
  return symbol
    ? { symbol, displayName: 'Futures', detail, kind: 'commodity', aliases: [] }
    : undefined;
}

/** Only American exchanges report trades outside their session, and their tickers have no suffix. */
export const tradesOutOfHours = ({ kind, ticker }: Listing) =>
  (kind === 'share' || kind === 'etf') && !ticker?.includes('.');

/** When the session of the last price ended. The price itself can be stamped later. */
function closingBell(chart: Chart) {
  const { last, session } = chart;
  if (!session) return last.time;
  return session.end - (dayAt(chart, session.start) - dayAt(chart, last.time)) * DAY;
}

const line = (name: string, base: number, { price, time }: PricePoint): OutOfHours => ({
  name,
  price,
  ...changeFrom(base, price),
  quotedAt: toIso(time),
});

export function futuresLine(index: Chart, asset: Listing, future: Chart, now: number) {
  const bell = Math.min(closingBell(index), index.last.time);
  const isMoving = marketHours(future, asset.kind, now).marketState === 'open';
  // On the evening itself, the future's own change would tell the day's move over again.
  const base =
    dayAt(future, future.last.time) === dayAt(future, bell)
      ? future.points.findLast(({ time }) => time < bell)?.price
      : baselineOf(future, asset);
  return isMoving && base && future.last.time > bell
    ? { ...line(asset.displayName, base, future.last), of: asset.detail }
    : undefined;
}

export function extendedHoursLine(share: Chart, trade: PricePoint) {
  const { last, session } = share;
  const isInSession = session && session.start <= trade.time && trade.time < session.end;
  if (trade.time <= last.time || isInSession || !isNear(trade.price, last.price)) return undefined;
  const isBeforeBell = dayAt(share, trade.time) > dayAt(share, last.time);
  return line(isBeforeBell ? 'Pre-market' : 'After hours', last.price, trade);
}
