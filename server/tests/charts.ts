import { unix } from './harness';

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
