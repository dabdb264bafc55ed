import type { Credit, PlaceSuggestion } from '@morning-board/contract';

export const MAX_SUGGESTIONS = 8;

export interface PlaceProvider {
  finds: 'addresses' | 'towns';
  credit: Credit;
  /** The best match comes first. */
  search(text: string): Promise<PlaceSuggestion[]>;
}

/** Joins the parts of an address that exist, each once: "Singapore", not "Singapore, Singapore". */
export const joinAddress = (...parts: (string | undefined)[]) =>
  [...new Set(parts.filter(Boolean))].join(', ');
