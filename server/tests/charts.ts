import { quotesSchema } from '@morning-board/contract';

import { fakeClock, startBoard, unix } from './harness';

export const session = (start, end) => ({ regular: { start: unix(start), end: unix(end) } });

/** A Yahoo reply from New York on Monday 6 July 2026, with `bars` as closes by time. */
export function chart(meta = {}, bars = {}) {
  const result = {
    meta: {
      currency: 'USD',
      exchangeTimezoneName: 'America/New_York',
      range: '1d',
      regularMarketPrice: 102,
      regularMarketTime: unix('2026-07-06T14:59Z'),
      previousClose: 100,
      currentTradingPeriod: session('2026-07-06T13:30Z', '2026-07-06T20:00Z'),
      ...meta,
    },
    timestamp: Object.keys(bars).map(unix),
    indicators: { quote: [{ close: Object.values(bars) }] },
  };
  return { body: { chart: { result: [result], error: null } } };
}

/** A board whose clock stands at `now`, and whose provider has these charts, by our symbols. */
export async function startMarket(t, now, charts = {}, options) {
  const clock = fakeClock(t, now);
  const board = await startBoard(t, options);
  for (const [symbol, reply] of Object.entries(charts))
    board.providers.set(`quotes:${symbol}`, reply);
  const ask = async (path, query) =>
    (await board.get(`${path}?${new URLSearchParams(query)}`)).body;
  return {
    ...board,
    clock,
    quote: async (symbols) => quotesSchema.parse(await ask('/quotes', { symbols }))[0],
    history: (symbol, range) => ask('/history', { symbol, range }),
  };
}
