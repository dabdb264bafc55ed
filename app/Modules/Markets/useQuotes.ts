import { type QuoteEntry, quotesSchema } from '@morning-board/contract';

import { MINUTE } from '@Constants/durations';
import { useModuleState } from '@Hooks/useModuleState';
import { callBackend, isPartial, readReply } from '@Services/Backend/client';
import { BackendError } from '@Services/Backend/failure';
import { storedCache } from '@Services/Engine/cache';
import type { ModuleSource } from '@Types/moduleSource';
import { allStaleSince } from '@Utils/payloads';

import { isQuote, keepLastQuotes, stateOfSymbol, withPreviousClose } from './rules';
import { watchlist } from './watchlist';

const cache = storedCache({ name: 'markets', version: 1, schema: quotesSchema });

export const quotesSource: ModuleSource<QuoteEntry[]> = {
  name: 'markets',
  interval: () => MINUTE,
  remote: {
    provider: 'The quote service',
    minInterval: MINUTE,
    staleSince: (saved) => allStaleSince(saved.filter(isQuote)),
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
        const entries = readReply(quotesSchema, response);
        if (entries.every((entry) => 'unavailable' in entry))
          throw new BackendError('providerFailing');
        const payload = keepLastQuotes(entries.map(withPreviousClose), previous);
        return { payload, partial: isPartial(response) };
      },
    };
  },
};

export function useQuotes() {
  const assets = watchlist.use();
  const all = useModuleState(quotesSource);
  return { assets, all, stateOf: (symbol: string) => stateOfSymbol(all, symbol) };
}
