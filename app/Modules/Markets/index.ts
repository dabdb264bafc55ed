import { MAX_WATCHED_ASSETS } from '@morning-board/contract';

import { deferred } from '@Components/deferred';
import type { BoardModule } from '@Types/boardModule';
import { countText } from '@Utils/lists';

import { cardHeight } from './Card/layout';
import { MarketsCard } from './Card/MarketsCard';
import { MarketsTile } from './MarketsTile';
import { watchDemoAssets } from './starterAssets';
import { quotesSource } from './useQuotes';
import { watchlist } from './watchlist';

declare module '@Types/navigation' {
  interface RouteParams {
    Assets: undefined;
  }
}

export const markets: BoardModule = {
  id: 'markets',
  title: 'Markets',
  icon: 'stats-chart',
  accent: 'markets',
  sources: [quotesSource],
  settings: {
    route: 'Assets',
    title: 'Assets',
    icon: 'stats-chart-outline',
    Page: deferred('AssetsScreen'),
    useValue() {
      const { length } = watchlist.use();
      return length > 0 ? `${length} of ${MAX_WATCHED_ASSETS}` : 'None';
    },
  },
  Card: MarketsCard,
  height: (open) => cardHeight(open ? watchlist.get().length : 0),
  Tile: MarketsTile,
  useSummary() {
    const { length } = watchlist.use();
    return length > 0 ? countText(length, 'asset') : 'Needs setup';
  },
  fillDemo: watchDemoAssets,
};
