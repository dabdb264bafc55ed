import { usePreference } from '@Services/Saved/preferences';
import { momentText } from '@Utils/time';

import { useNow } from './useNow';

/** Writes an instant on the user's clock, with the day when that is not today. */
export function useMomentText() {
  const now = useNow();
  const clock = usePreference('clock');
  return (instant: number | string) => momentText(instant, now, clock);
}
