import { format } from 'date-fns/format';
import { isSameDay } from 'date-fns/isSameDay';

import { GlanceTile } from '@Components/GlanceTile';
import { DAY } from '@Constants/durations';
import { useNow } from '@Hooks/useNow';
import { usePreference } from '@Services/Saved/preferences';
import { millis } from '@Utils/time';

import { useLastLook } from './lastLook';
import { fairMix, OPEN_HEADLINES } from './rules';
import { useNews } from './useNews';

export function NewsTile() {
  const now = useNow();
  const lastLook = useLastLook(now) ?? 0;
  const since = lastLook <= now && now - lastLook < DAY ? lastLook : 0;
  const time = usePreference('clock') === 'h24' ? 'HH:mm' : 'h:mm';
  const word = since ? `since ${format(since, isSameDay(since, now) ? time : 'EEE')}` : 'in 24 h';
  return (
    <GlanceTile state={useNews()}>
      {(headlines) => {
        const shown = fairMix(headlines, OPEN_HEADLINES);
        const count = shown.filter(({ publishedAt }) => millis(publishedAt) > since).length;
        return { value: `${count || 'No'} new`, word };
      }}
    </GlanceTile>
  );
}
