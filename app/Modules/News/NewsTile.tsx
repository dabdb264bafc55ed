import { GlanceTile } from '@Components/GlanceTile';
import { useNow } from '@Hooks/useNow';

import { freshHeadlines } from './rules';
import { useNews } from './useNews';

export function NewsTile() {
  const now = useNow();
  return (
    <GlanceTile state={useNews()}>
      {({ headlines }) => {
        const count = freshHeadlines(headlines, now).length;
        return { value: String(count), word: count === 1 ? 'headline' : 'headlines' };
      }}
    </GlanceTile>
  );
}
