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
