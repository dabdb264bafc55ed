import { useEffect } from 'react';

import { SECOND } from '@Constants/durations';
import { announce } from '@Services/Device/announce';
import { dismissNotice, useNotices } from '@Services/notices';

/** Milliseconds for each letter, for someone half awake. */
const READING_PACE = 100;

/** Reads out and times each notice, whichever screen or sheet draws it. */
export function NoticeHost() {
  const notice = useNotices((notices) => notices.at(-1));
  useEffect(() => {
    if (!notice) return;
    announce(notice.text);
    const shortest = (notice.undo ? 8 : 4) * SECOND;
    const timer = setTimeout(dismissNotice, Math.max(shortest, notice.text.length * READING_PACE));
    return () => clearTimeout(timer);
  }, [notice]);
  return null;
}
