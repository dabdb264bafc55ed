import type { Headline } from '@morning-board/contract';
import { setImmediate as nextTurn } from 'node:timers/promises';

import type { Resource } from '../cache/cache';
import { Upstream, type UpstreamReply } from '../upstream/client';
import { shortHash } from '../util/text';
import { DAY, HOUR, MINUTE, SECOND, toIso } from '../util/time';
import { readFeed, type FeedItem } from './parseFeed';
import type { FeedSource } from './sources';

const HEADLINES_PER_SOURCE = 10;
const FRESH_MS = 5 * MINUTE;
/** Publishers' clocks run a little fast; a date further ahead would pin its story to the top. */
const MAX_LEAD_MS = HOUR;
const ACCEPT =
  'application/rss+xml, application/atom+xml, application/feed+json, application/xml, */*;q=0.5';

interface Feed {
  headlines: Headline[];
  /** The headers that ask the publisher for this feed only if it has changed. */
  conditions: Record<string, string>;
}

function newest(items: FeedItem[], { id, name, category }: FeedSource) {
  const byUrl = new Map<string, Headline>();
  for (const { title, url, time } of items.toSorted((a, b) => b.time - a.time)) {
    if (byUrl.size === HEADLINES_PER_SOURCE) break;
    if (byUrl.has(url)) continue;
    const publishedAt = toIso(time);
    byUrl.set(url, {
      id: shortHash(id + url),
      title,
      sourceId: id,
      sourceName: name,
      category,
      url,
      publishedAt,
    });
  }
  return [...byUrl.values()];
}

function conditionsFrom({ etag, 'last-modified': modified }: UpstreamReply['headers']) {
  return {
    ...(etag && { 'if-none-match': etag }),
    ...(modified && { 'if-modified-since': modified }),
  };
}

export function feedResource(source: FeedSource, userAgent: string): Resource<Feed> {
  const rate = { calls: 1, perMs: SECOND };
  const upstream = new Upstream({ name: `The feed ${source.id}`, rate, userAgent });

  function toFeed({ status, headers, url, body }: UpstreamReply): Feed {
    if (status >= 300) throw upstream.refusal(status);
    let items;
    try {
      items = readFeed(body, url, headers['content-type']);
    } catch {
      throw upstream.failure('is not a readable feed');
    }
    const due = items.filter(({ time }) => time <= Date.now() + MAX_LEAD_MS);
    return {
      headlines: newest(due, source),
      // An item held back will fall due without the feed changing, so "not modified" won't do.
      conditions: due.length === items.length ? conditionsFrom(headers) : {},
    };
  }

  return {
    key: `feed:${source.id}:${shortHash(JSON.stringify(source))}`,
    keepMs: DAY,
    async load(lastGood) {
      const headers = { accept: ACCEPT, ...lastGood?.conditions };
      const reply = await upstream.request(new URL(source.url), { headers });
      // Parsing is the server's longest task, so replies that arrived with this one go first.
      await nextTurn();
      const value = reply.status === 304 && lastGood ? lastGood : toFeed(reply);
      return { value, freshMs: FRESH_MS };
    },
  };
}
