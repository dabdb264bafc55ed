// Runs in a worker thread. Only a feed's newest few items cross back to the server's thread.
import { worker } from 'workerpool';

import { HOUR } from '../util/time';
import { readFeed, type FeedItem } from './parseFeed';

const ITEMS_PER_FEED = 10;
/** Publishers' clocks run a little fast; a date further ahead would pin its story to the top. */
const MAX_LEAD_MS = HOUR;

function newestOf(items: FeedItem[]) {
  const byUrl = new Map<string, FeedItem>();
  for (const item of items.sort((a, b) => b.time - a.time)) {
    if (byUrl.size === ITEMS_PER_FEED) break;
    if (!byUrl.has(item.url)) byUrl.set(item.url, item);
  }
  return [...byUrl.values()];
}

/** Null when the bytes are not a feed. */
function digest(bytes: Uint8Array, url: string, contentType: string, now: number) {
  const feed = Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length);
  let newest: FeedItem[] = [];
  let holdsBack = false;
  try {
    for (const items of readFeed(feed, url, contentType)) {
      const due = items.filter(({ time }) => time <= now + MAX_LEAD_MS);
      newest = newestOf([...newest, ...due]);
      holdsBack ||= due.length < items.length;
    }
  } catch {
    return null;
  }
  return { newest, holdsBack };
}
export type Digest = typeof digest;

worker({ digest });
