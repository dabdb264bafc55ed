import type { DemoFeed } from '../src/demo/news';
import publishers from '../src/demo/publishers.json' with { type: 'json' };
import { seedOf } from '../src/demo/wire';

const WORDS = publishers.flatMap(({ titles }) => titles.join(' ').toLowerCase().split(' '));

/** Feeds `feed-0`, `feed-1`, … in "world", with titles as long and as varied as real ones. */
export function generateFeeds(count: number, items: number): DemoFeed[] {
  const title = (seed: string) =>
    Array.from({ length: 11 }, (_, at) => WORDS[Math.floor(seedOf(`${seed}:${at}`) * WORDS.length)])
      .join(' ')
      .replace(/^./, (initial) => initial.toUpperCase());
  return Array.from({ length: count }, (_, feed) => ({
    id: `feed-${feed}`,
    name: `Sample Feed ${feed}`,
    category: 'world',
    titles: Array.from({ length: items }, (_, item) => title(`${feed}:${item}`)),
  }));
}

const times = (count: number, write: (turn: number) => string) =>
  Array.from({ length: count }, (_, turn) => write(turn)).join('');
const channel = (items: string) => `<rss version="2.0"><channel>${items}</channel></rss>`;
const shortItem = (id: number) =>
  `<item><title>Story ${id}</title><link>https://news.example/${id}</link>` +
  '<pubDate>6 Jul 2026 09:00 GMT</pubDate></item>';

/** Under the size limit, and as hard to parse as a feed can be. */
export const HEAVY_FEEDS = {
  'a feed of 38,000 items': () => channel(times(38_000, shortItem)),
  'one tag with 400,000 attributes': () =>
    channel(`<item ${times(400_000, (id) => `a${id}="1" `)}></item>${shortItem(0)}`),
};
