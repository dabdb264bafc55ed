import { GlanceTile } from '@Components/GlanceTile';
import { useNow } from '@Hooks/useNow';
import { usePreference } from '@Services/Saved/preferences';

import { useAgenda } from './useAgenda';
import { highlightOf } from './wording';

export function CalendarTile() {
  const now = useNow();
  const clock = usePreference('clock');
  return (
    <GlanceTile state={useAgenda()}>
      {(events) => {
        const highlight = highlightOf(events, now, clock);
        if (!highlight) return { value: '0', word: events.length > 0 ? 'left today' : 'events' };
        return { value: highlight.time, word: highlight.title };
      }}
    </GlanceTile>
  );
}
