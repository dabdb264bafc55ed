import type { Credit } from '@morning-board/contract';

export const MAX_SUGGESTIONS = 8;

type Parts = (string | undefined)[];

/** Its row reads as `name`, then `region`. */
export interface FoundPlace {
  name: Parts;
  /** What may go between the two to tell it from a namesake, the most telling first. */
  districts: Parts;
  region: Parts;
  latitude: number;
  longitude: number;
}

export interface PlaceProvider {
  finds: 'addresses' | 'towns';
  credit: Credit;
  /** The best match comes first. */
  search(text: string): Promise<FoundPlace[]>;
}
