import { type QuoteEntry, quoteEntrySchema } from '@morning-board/contract';
import { useCallback } from 'react';

import { MINUTE } from '@Constants/durations';
import { useModuleState } from '@Hooks/useModuleState';
import { callBackend, isPartial, readReply } from '@Services/Backend/client';
import { BackendError } from '@Services/Backend/failure';
import { storedCache } from '@Services/Engine/cache';
import { reload } from '@Services/Engine/engine';
import type { ModuleSource } from '@Types/moduleSource';
import { allStaleSince } from '@Utils/payloads';
import { lenientList } from '@Utils/schemas';

import { isQuote, keepLastQuotes, stateOfSymbol, withPreviousClose } from './rules';
import { watchlist } from './watchlist';

/** An entry that only a later release can read costs that asset alone. */
const entriesSchema = lenientList(quoteEntrySchema);

const cache = storedCache({ name: 'markets', version: 1, schema: entriesSchema });

export const quotesSource: ModuleSource<QuoteEntry[]> = {
  name: 'markets',
  interval: () => MINUTE,
  remote: {
    provider: 'The quote service',
    minInterval: MINUTE,
    staleSince: (saved) => allStaleSince(saved.filter(isQuote)),
    creditOf: (saved) => saved.find(isQuote)?.credit,
  },
  request() {
    // Sorted, so that a reorder is no reason to load.
    const symbols = watchlist
      .get()
      .map(({ symbol }) => symbol)
      .sort();
    if (symbols.length === 0) return null;
    return {
      inputs: symbols.join(),
      cache,
      standIn: (saved) =>
        saved.some(({ symbol }) => symbols.includes(symbol)) ? saved : undefined,
      async load({ signal, previous }) {
        const params = { symbols: symbols.join() };
        const response = await callBackend({ url: '/quotes', params, signal });
        const entries = readReply(entriesSchema, response);
        if (entries.every((entry) => 'unavailable' in entry))
          throw new BackendError(entries.length > 0 ? 'providerFailing' : 'serverSilent');
        const payload = keepLastQuotes(symbols, entries.map(withPreviousClose), previous);
        return { payload, partial: isPartial(response) };
      },
    };
  },
};

const retry = () => reload(quotesSource);

export const useAllQuotes = () => useModuleState(quotesSource);

export function useQuoteStates() {
  const all = useAllQuotes();
  return useCallback((symbol: string) => stateOfSymbol(all, symbol, retry), [all]);
}
