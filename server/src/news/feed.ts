import { headlinesSchema } from '@morning-board/contract';
import * as z from 'zod';

import type { Resource } from '../cache/cache';
import type { Upstream } from '../upstream/client';
import type { Reply } from '../upstream/transport';
import { shortHash } from '../util/text';
import { DAY, MINUTE, toIso } from '../util/time';
import type { FeedParsers } from './parsers';
import type { FeedSource } from './sources';

const FRESH_MS = 5 * MINUTE;
const ACCEPT =
  'application/rss+xml, application/atom+xml, application/feed+json, application/xml, */*;q=0.5';

const feedSchema = z.object({
  headlines: headlinesSchema,
  /** The headers that ask the publisher for this feed only if it has changed. */
  conditions: z.partialRecord(z.enum(['if-none-match', 'if-modified-since']), z.string()),
});
type Feed = z.output<typeof feedSchema>;

function conditionsFrom(headers: Reply['headers']) {
  const [etag, modified] = [headers.get('etag'), headers.get('last-modified')];
  return {
    ...(etag && { 'if-none-match': etag }),
    ...(modified && { 'if-modified-since': modified }),
  };
}

export function feedResource(
  source: FeedSource,
  upstream: Upstream,
  parsers: FeedParsers,
): Resource<Feed> {
  async function toFeed({ status, headers, url, body }: Reply): Promise<Feed> {
    if (status >= 300) throw upstream.refusal(status);
    const digest = await parsers.digest(body, url, headers.get('content-type') ?? '').catch(() => {
      throw upstream.failure('takes too much time or memory to read');
    });
    if (!digest) throw upstream.failure('is not a readable feed');
    // Publishers serve an empty feed while they rebuild it, and the last headlines are better.
    if (!digest.newest.length) {
      throw upstream.failure(
        digest.holdsBack ? 'has only future items' : 'has no item with a title, link and date',
      );
    }
    return {
      headlines: digest.newest.map(({ title, url, time }) => ({
        id: shortHash(source.id + url),
        title,
        sourceId: source.id,
        sourceName: source.name,
        category: source.category,
        url,
        publishedAt: toIso(time),
      })),
      // An item held back will fall due without the feed changing, so "not modified" won't do.
      conditions: digest.holdsBack ? {} : conditionsFrom(headers),
    };
  }

  return {
    key: `feed:${source.id}:${shortHash(JSON.stringify(source))}`,
    schema: feedSchema,
    keepMs: DAY,
    async load(lastGood) {
      const headers = { accept: ACCEPT, ...lastGood?.conditions };
      const reading: Promise<Feed> = upstream
        .request(new URL(source.url), { headers, onLarge: () => parsers.roomFor(reading) })
        .then((reply) => (reply.status === 304 && lastGood ? lastGood : toFeed(reply)));
      return { value: await reading, freshMs: FRESH_MS };
    },
  };
}
