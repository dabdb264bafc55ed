import type { Asset } from '@morning-board/contract';

/** An asset, with what the server needs to find and to price it. */
export interface Listing extends Asset {
  /** What the price is in, should the provider not say. An index is in points. */
  currency?: string;
  /** What a commodity's price is for: "oz". */
  measure?: string;
  /** Other names for exactly this asset. */
  aliases: string[];
  /** For a pair, the names of its first and of its second currency. */
  sides?: [string[], string[]];
  /** For a share, fund or coin: "BMW.DE". */
  ticker?: string;
  /** For a metal in another currency or weight: its price is future × rate × `ounces`. */
  derived?: { future: string; rate?: string; ounces: number };
}

export const namesIn = (list = '') => list.split(', ').filter(Boolean);

export const toAsset = ({ symbol, displayName, kind, detail, shortName }: Listing): Asset => ({
  symbol,
  displayName,
  kind,
  detail,
  shortName,
});
