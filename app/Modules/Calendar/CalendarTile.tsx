import { GlanceTile } from '@Components/GlanceTile';
import { useNow } from '@Hooks/useNow';
import { usePreference } from '@Services/Saved/preferences';
import { timeText } from '@Utils/time';

import { nextEvent, titleOf } from './rules';
import { useAgenda } from './useAgenda';

export function CalendarTile() {
  const now = useNow();
  const clock = usePreference('clock');
  return (
    <GlanceTile state={useAgenda()}>
      {(events) => {
        const next = nextEvent(events, now);
        if (!next) return { value: '0', word: events.length > 0 ? 'left today' : 'events' };
        return {
          value: next.allDay ? 'All day' : timeText(next.start, clock),
          word: titleOf(next),
        };
      }}
    </GlanceTile>
  );
}
