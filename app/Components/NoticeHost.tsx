import { useEffect } from 'react';

import { SECOND } from '@Constants/durations';
import { announce } from '@Services/Device/announce';
import { dismissNotice, useNotices } from '@Services/notices';

/** Reads out and times each notice, whichever screen or sheet draws it. */
export function NoticeHost() {
  const notice = useNotices((notices) => notices.at(-1));
  useEffect(() => {
    if (!notice) return;
    announce(notice.text);
    const timer = setTimeout(dismissNotice, (notice.undo ? 8 : 4) * SECOND);
    return () => clearTimeout(timer);
  }, [notice]);
  return null;
}
