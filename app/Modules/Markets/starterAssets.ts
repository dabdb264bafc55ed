import { setWatchlist, watchlist } from './watchlist';

export function watchStarterAssets() {
  if (watchlist.get().length > 0) return;
  setWatchlist([
    { symbol: 'SPX', displayName: 'S&P 500', kind: 'index' },
    { symbol: 'EURUSD', displayName: 'EUR/USD', kind: 'fx' },
    { symbol: 'GOLD', displayName: 'Gold', kind: 'commodity' },
  ]);
}
