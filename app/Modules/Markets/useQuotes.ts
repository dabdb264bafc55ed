import { type QuoteEntry, quotesSchema } from '@morning-board/contract';

import { MINUTE } from '@Constants/durations';
import { useModuleState } from '@Hooks/useModuleState';
import { BackendError, callBackend, isPartial, readReply } from '@Services/Backend/client';
import { useOnline } from '@Services/Device/presence';
import { watchlist } from '@Services/Saved/watchlist';
import { allStaleSince } from '@Utils/payloads';

import { isQuote, keepLastQuotes, stateOfSymbol, withPreviousClose } from './rules';

/** A slow symbol was left out, and has not been asked for again yet. */
let awaitingRest = false;

export function useQuotes() {
  const assets = watchlist.use();
  const online = useOnline();
  // Sorted, so that a reorder is no reason to load.
  const symbols = assets.map(({ symbol }) => symbol).sort();

  const all = useModuleState<QuoteEntry[]>({
    slot: 'markets',
    inputs: symbols.join() || null,
    async load(signal, previous) {
      const params = { symbols: symbols.join() };
      const response = await callBackend({ url: '/quotes', params, signal });
      const entries = readReply(quotesSchema, response);
      awaitingRest = isPartial(response) && !awaitingRest;
      if (entries.every((entry) => 'unavailable' in entry)) throw new BackendError('unreachable');
      return keepLastQuotes(entries.map(withPreviousClose), previous);
    },
    remote: {
      schema: quotesSchema,
      minInterval: MINUTE,
      polls: true,
      standsIn: (saved) => saved.some(({ symbol }) => symbols.includes(symbol)),
      staleSince: (saved) => allStaleSince(saved.filter(isQuote)),
      awaitsRest: () => awaitingRest,
    },
  });

  return { assets, all, stateOf: (symbol: string) => stateOfSymbol(all, symbol, online) };
}
