import type { Asset } from '@morning-board/contract';

import { useNow } from '@Hooks/useNow';
import { usePreference } from '@Services/Saved/preferences';

import { useQuoteStates } from './useQuotes';
import { describeState, type Moment } from './wording';

export const useMoment = (): Moment => ({ now: useNow(), clock: usePreference('clock') });

/** One asset's state, and its quote in words if it has one. */
export function useQuoteText(asset: Asset) {
  const state = useQuoteStates()(asset.symbol);
  const moment = useMoment();
  return { state, moment, text: describeState(asset, state, moment) };
}
