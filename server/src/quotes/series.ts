// Telling real prices from a feed's faults.
import type { PricePoint } from './provider';

/** Prices further apart than this are a fault or another unit, unless the move lasts. */
const MAX_PLAUSIBLE_RATIO = 20;

export function isNear(a: number, b: number) {
  return a / b >= 1 / MAX_PLAUSIBLE_RATIO && a / b <= MAX_PLAUSIBLE_RATIO;
}

/** Far from both neighbours, which agree. After a crash or a split they would not. */
export function isStray(price: number, before: number | undefined, after: number | undefined) {
  if (!before || !after || !isNear(before, after)) return false;
  return [before, after].every((other) => !isNear(Math.abs(price), Math.abs(other)));
}

/** The ends are judged against the close before the series and the price after it. */
export const withoutStrays = (points: PricePoint[], before: number | undefined, after?: number) =>
  points.filter(({ price }, at) => {
    const previous = points[at - 1]?.price ?? before ?? points[at + 2]?.price;
    return !isStray(price, previous, points[at + 1]?.price ?? after);
  });

/** Series come as 32-bit floats: 157.12339782714844 stands for 157.1234. */
export function withoutNoise(price: number) {
  for (let digits = 6; digits <= 9; digits += 1) {
    const short = Number(price.toPrecision(digits));
    if (Math.fround(short) === price) return short;
  }
  return price;
}

/** Drops what binary arithmetic adds: 1.1592 − 1.1593 is −0.0001. */
export const decimal = (value: number) => Number(value.toPrecision(9));

export function changeFrom(base: number, price: number) {
  const change = decimal(price - base);
  return { change, changePct: decimal((change / base) * 100) };
}
