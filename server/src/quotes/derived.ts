// A metal's chart in another currency or weight, from its future and the dollar's rate.
import { isDailyRange, type HistoryRange } from '@morning-board/contract';

import { dayAt, type Chart, type PricePoint } from './provider';
import { decimal } from './series';

/** A chart whose baseline has been chosen. */
export type Leg = Chart & { baseline: number | undefined };

/** The price at an instant; nothing before the first bar. */
const priceAt = ({ last, points }: Chart, time: number) =>
  time >= last.time ? last.price : points.findLast((point) => point.time <= time)?.price;

const firstDay = (chart: Chart) => dayAt(chart, (chart.points[0] ?? chart.last).time);

const closeBefore = (leg: Leg, day: number) =>
  leg.points.findLast(({ time }) => dayAt(leg, time) < day)?.price ??
  (firstDay(leg) <= day ? leg.baseline : undefined);

/** A rate's day ends hours before a future's, and its chart then no longer covers the future's. */
export const hasRolledOver = (rate: Chart, future: Chart) => firstDay(rate) > firstDay(future);

/** The day's chart, reaching back over the days before it. */
export const extendedBack = (day: Leg, week: Leg): Leg => ({
  ...day,
  baseline: week.baseline,
  points: [
    ...week.points.filter(({ time }) => time < (day.points[0] ?? day.last).time),
    ...day.points,
  ],
});

/** Both sides' prices at the older of their two times. */
function lastInCommon(future: Chart, rate: Chart): PricePoint {
  const time = Math.min(future.last.time, rate.last.time);
  const at = (chart: Chart) => priceAt(chart, time) ?? chart.last.price;
  return { time, price: at(future) * at(rate) };
}

function inCurrency(future: Leg, rate: Leg, range: HistoryRange) {
  // A longer range starts on the first day that both sides have.
  const start = Math.max(firstDay(future), range === '1D' ? 0 : firstDay(rate));
  const last = lastInCommon(future, rate);
  const rateDays = isDailyRange(range)
    ? rate.points.map(({ time }) => dayAt(rate, time))
    : undefined;
  const points = future.points.flatMap(({ time, price }) => {
    const day = dayAt(future, time);
    const matching = rateDays
      ? rate.points[rateDays.findLastIndex((rateDay) => rateDay <= day)]?.price
      : priceAt(rate, time);
    return matching && day >= start && time <= last.time ? { time, price: price * matching } : [];
  });
  const [futureBase, rateBase] = [closeBefore(future, start), closeBefore(rate, start)];
  return { last, points, baseline: futureBase && rateBase && futureBase * rateBase };
}

/** With no rate, the price stays in dollars. The day's range is left out: it has no times to match. */
export function deriveChart(
  future: Leg,
  rate: Leg | undefined,
  ounces: number,
  range: HistoryRange,
) {
  const { last, points, baseline } = rate ? inCurrency(future, rate, range) : future;
  const weighed = ({ time, price }: PricePoint) => ({ time, price: decimal(price * ounces) });
  const { zone, session, delayMs } = future;
  return {
    last: weighed(last),
    points: points.map(weighed),
    baselines: [baseline && decimal(baseline * ounces)],
    zone,
    session,
    delayMs,
  } satisfies Chart;
}
