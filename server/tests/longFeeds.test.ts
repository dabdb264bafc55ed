import fc from 'fast-check';
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { readFeed } from '../src/news/parseFeed';
import { FeedParsers } from '../src/news/parsers';
import { item, rss } from './feeds';
import { SEEDED } from './harness';

const FEED_URL = 'https://news.example/feed';
const LIMIT_BYTES = 5_000_000;

const dateOf = (minute) => new Date(Date.UTC(2026, 6, 6, 0, minute)).toISOString();

const FORMATS = {
  RSS: {
    story: (id, minute, extra) =>
      item({ title: `It’s ${id}`, link: `/${id}`, date: dateOf(minute) }).replace(
        '<link>',
        `${extra}<link>`,
      ),
    feed: (stories) => rss(...stories),
  },
  Atom: {
    story: (id, minute, extra) =>
      `<entry xml:lang="en"><title>It’s ${id}</title>${extra}<link href="${id}"/>` +
      `<updated>${dateOf(minute)}</updated></entry >`,
    feed: (stories) =>
      `<feed xmlns="http://www.w3.org/2005/Atom" xml:base="/">${stories.join('\n')}</feed>`,
  },
  'JSON Feed': {
    story: (id, minute, extra) =>
      JSON.stringify({
        id: String(id),
        title: `It’s ${id}`,
        url: `https://news.example/${id}`,
        content_html: extra,
        date_published: dateOf(minute),
      }),
    feed: (stories) => `{"version":"https://jsonfeed.org/version/1.1","items":[${stories}]}`,
  },
};

/** What could be taken for the end of an item, or the start of the next. */
const decoy = fc.constantFrom(
  '',
  '<description><![CDATA[</item><item></entry><entry>]]></description>',
  '<!-- </item><item></entry><entry> -->',
  '<list><item>a</item><item>b</item><entry>c</entry><entry>d</entry></list>',
  '<list><item a="1"/><entry/></list><items></items>',
);

for (const format of ['RSS', 'Atom']) {
  test(`${format} read in parts gives what it gives whole, wherever it is cut`, () => {
    const { story, feed } = FORMATS[format];
    const cuts = fc.integer({ min: 1, max: 600 });
    fc.assert(
      fc.property(fc.array(decoy, { minLength: 2, maxLength: 9 }), cuts, (decoys, partLength) => {
        const bytes = Buffer.from(feed(decoys.map((extra, id) => story(id, id, extra))));
        const read = (length) => [...readFeed(bytes, FEED_URL, '', length)];
        assert.equal(read(1).length, decoys.length);
        assert.equal(read().flat().length, decoys.length);
        assert.deepEqual(read(partLength).flat(), read().flat());
      }),
      SEEDED,
    );
  });
}

for (const [format, { story, feed }] of Object.entries(FORMATS)) {
  test(`the newest stories of 5 MB of ${format} are found within the memory cap`, async (t) => {
    const parsers = await FeedParsers.start();
    t.after(() => parsers.close());
    const padding = `<x>${'word '.repeat(60)}</x>`;
    const count = Math.floor(LIMIT_BYTES / Buffer.byteLength(story(99_999, 0, padding)));
    // The newest lie far apart, from the first part to the last.
    const newest = Array.from({ length: 10 }, (_, rank) => Math.round(((count - 1) * rank) / 9));
    const stories = Array.from({ length: count }, (_, id) =>
      story(id, newest.includes(id) ? 20 - newest.indexOf(id) : 0, padding),
    );
    const digest = await parsers.digest(Buffer.from(feed(stories)), FEED_URL);
    assert.deepEqual(
      digest.newest.map(({ url }) => url),
      newest.map((id) => `https://news.example/${id}`),
    );
  });
}
