/** Parsing takes about ten times a text's size in memory. Most real feeds are one part. */
const PART_LENGTH = 256 * 1024;
const ITEMS_PER_JSON_PART = 500;

/** An item's tags, and the two places where such a tag is only text. */
const ITEM_TAG =
  /<(?<closes>\/?)(?:item|entry)(?:\s[^<>]*)?(?<!\/)>|<!\[CDATA\[.*?(?:\]\]>|$)|<!--.*?(?:-->|$)/gis;

/** Where the first item starts, where each part ends, and where the last item ends. */
function cutsBetweenItems(xml: string, partLength: number) {
  const cuts: number[] = [];
  let depth = 0;
  let end = 0;
  for (const { 0: tag, index, groups } of xml.matchAll(ITEM_TAG)) {
    if (groups?.closes === undefined) continue;
    const lastCut = cuts.at(-1) ?? -Infinity;
    if (!groups.closes && depth === 0 && index - lastCut >= partLength) cuts.push(index);
    depth = groups.closes ? Math.max(depth - 1, 0) : depth + 1;
    if (depth === 0) end = index + tag.length;
  }
  return [...cuts.filter((cut) => cut < end), end];
}

function* xmlParts(xml: string, partLength: number): Generator<string, void> {
  const cuts = cutsBetweenItems(xml, partLength);
  if (cuts.length <= 2) return yield xml;
  const [head, foot] = [xml.slice(0, cuts[0]), xml.slice(cuts.at(-1))];
  for (let at = 1; at < cuts.length; at += 1) yield head + xml.slice(cuts[at - 1], cuts[at]) + foot;
}

function* jsonParts(feed: { items?: unknown }): Generator<object, void> {
  const { items } = feed;
  if (!Array.isArray(items)) return yield feed;
  do yield { ...feed, items: items.splice(0, ITEMS_PER_JSON_PART) };
  while (items.length);
}

/** A long feed as several short ones, each with the feed's head and a run of its items. */
export function partsOf(feed: string, partLength = PART_LENGTH): Iterable<string | object> {
  if (feed.length <= partLength) return [feed];
  return feed.startsWith('{') ? jsonParts(JSON.parse(feed)) : xmlParts(feed, partLength);
}
