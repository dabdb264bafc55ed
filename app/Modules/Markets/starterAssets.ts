import type { Asset } from '@morning-board/contract';

import { setWatchlist, watchlist } from './watchlist';

const SPX: Asset = { symbol: 'SPX', displayName: 'S&P 500', kind: 'index' };

const unlessWatching = (assets: Asset[]) => () => {
  if (watchlist.get().length === 0) setWatchlist(assets);
};

export const watchStarterAssets = unlessWatching([
  SPX,
  { symbol: 'EURUSD', displayName: 'EUR/USD', kind: 'fx' },
  { symbol: 'GOLD', displayName: 'Gold', kind: 'commodity' },
]);

export const watchDemoAssets = unlessWatching([
  SPX,
  { symbol: 'SHARE:AAPL', displayName: 'Apple', kind: 'share' },
  { symbol: 'GOLD:EUR:G', displayName: 'Gold €/g', kind: 'commodity' },
  { symbol: 'CRYPTO:BTC-USD', displayName: 'Bitcoin', kind: 'crypto' },
]);
