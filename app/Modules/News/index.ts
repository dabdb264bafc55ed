import { deferred } from '@Components/deferred';
import type { BoardModule } from '@Types/boardModule';

import { NewsCard } from './NewsCard';
import { NewsTile } from './NewsTile';
import { categoriesText, newsPreference } from './preference';
import { newsSource } from './useNews';

declare module '@Types/navigation' {
  interface RouteParams {
    NewsSources: undefined;
  }
}

const useCategories = () => categoriesText(newsPreference.use());

export const news: BoardModule = {
  id: 'news',
  title: 'News',
  icon: 'newspaper',
  accent: 'news',
  sources: [newsSource],
  settings: {
    route: 'NewsSources',
    title: 'News sources',
    icon: 'newspaper-outline',
    Page: deferred('NewsSourcesScreen'),
    useValue: useCategories,
  },
  Card: NewsCard,
  height: (open) => (open ? 490 : 205),
  Tile: NewsTile,
  useSummary: useCategories,
};
