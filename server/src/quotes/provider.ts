import type { HistoryRange } from '@morning-board/contract';

import type { Listing } from '../assets/catalogue';
import type { Zone } from '../util/time';

export interface PricePoint {
  time: number;
  price: number;
}

/** One asset's prices as a provider has them. Times are in milliseconds. */
export interface Chart {
  last: PricePoint;
  /** Oldest first, with no gaps left as nulls. */
  points: PricePoint[];
  /** Values for the last close before the range, the most trusted first. */
  baselines: (number | null | undefined)[];
  dayLow?: number;
  dayHigh?: number;
  /** As the provider spells it: GBp is pence and GBP is pounds. */
  currency?: string;
  zone: Zone;
  /** The session in progress, else the last or the next one. */
  session?: { start: number; end: number };
  /** How far the feed runs behind the exchange. */
  delayMs: number;
}

/** Resolves with null for an asset that the provider does not have; rejects when it fails. */
export type QuoteProvider = (asset: Listing, range: HistoryRange) => Promise<Chart | null>;
