import { categoriesText, newsPreference } from '@Services/Saved/newsPreference';
import type { BoardModule } from '@Types/boardModule';

import { NewsCard } from './NewsCard';
import { NewsTile } from './NewsTile';

export const news: BoardModule = {
  id: 'news',
  title: 'News',
  icon: 'newspaper',
  accent: 'news',
  settings: { page: 'NewsSources', title: 'News sources' },
  Card: NewsCard,
  Tile: NewsTile,
  useSummary: () => categoriesText(newsPreference.use()),
};
