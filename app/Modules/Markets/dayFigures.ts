import type { AssetKind, Quote } from '@morning-board/contract';

import { priceText } from './figures';

/** The previous close and the day's range, as far as they are known. */
export function dayFiguresOf(quote: Quote | undefined, kind: AssetKind) {
  const { previousClose, dayLow, dayHigh } = quote ?? {};
  const figures = [
    { name: 'Previous close', brief: 'Prev.', prices: [previousClose] },
    { name: 'Day range', brief: 'Range', prices: [dayLow, dayHigh] },
  ];
  return figures.flatMap(({ prices, ...names }) =>
    prices.every((price) => price !== undefined)
      ? { ...names, figure: prices.map((price) => priceText(price, kind)).join(' – ') }
      : [],
  );
}
