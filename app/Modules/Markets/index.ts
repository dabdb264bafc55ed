import { watchlist } from '@Services/Saved/watchlist';
import type { BoardModule } from '@Types/boardModule';
import { countText } from '@Utils/lists';

import { MarketsCard } from './MarketsCard';
import { MarketsTile } from './MarketsTile';
import { watchStarterAssets } from './starterAssets';

export const markets: BoardModule = {
  id: 'markets',
  title: 'Markets',
  icon: 'stats-chart',
  accent: 'markets',
  settings: { page: 'Assets', title: 'Assets' },
  Card: MarketsCard,
  Tile: MarketsTile,
  useSummary() {
    const { length } = watchlist.use();
    return length > 0 ? countText(length, 'asset') : 'Needs setup';
  },
  fillSample: watchStarterAssets,
};
