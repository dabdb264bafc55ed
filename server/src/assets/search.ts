import { searchWords } from '../util/text';
import { CATALOGUE, FEATURED, type Listing } from './catalogue';

const MAX_RESULTS = 40;
/** "euro to dollar", "gold price": words that people add and that name no asset. */
const FILLERS = new Set(['to', 'in', 'vs', 'per', 'the', 'price', 'rate', 'exchange']);
const SIGNS: Record<string, string> = { $: 'usd', '€': 'eur', '£': 'gbp', '¥': 'jpy', '₹': 'inr' };
const KIND_WORDS = { index: 'index stocks', fx: 'fx forex currency', commodity: 'commodity' };

const squash = (text: string) => searchWords(text).join('');

function toEntry(listing: Listing) {
  const { symbol, displayName, detail = '', kind, aliases, sides = [[], []] } = listing;
  const names = [symbol, displayName, ...aliases];
  // A commodity's detail is about its unit: "pound" should not find copper.
  const about = kind === 'commodity' ? 'futures' : detail;
  return {
    listing,
    names: names.map(squash),
    bases: sides[0].map(squash),
    quotes: sides[1].map(squash),
    words: [...new Set(searchWords([...names, about, KIND_WORDS[kind], sides].join(' ')))],
  };
}
type Entry = ReturnType<typeof toEntry>;

let entries: Entry[] | undefined;

/** Lower is better; nothing means no match. */
function rank({ names, bases, quotes, words }: Entry, typed: string[], whole: string) {
  const isPair = (firsts: string[], seconds: string[]) =>
    firsts.some(
      (first) =>
        whole.length > first.length &&
        whole.startsWith(first) &&
        seconds.some((second) => second.startsWith(whole.slice(first.length))),
    );

  if (names.includes(whole)) return 0;
  if (bases.includes(whole) || quotes.includes(whole)) return 1;
  if (names.some((name) => name.startsWith(whole)) || isPair(bases, quotes)) return 2;
  if (isPair(quotes, bases)) return 3;
  if (typed.every((part) => words.includes(part))) return 4;
  if (typed.every((part) => words.some((word) => word.startsWith(part)))) return 5;
  return undefined;
}

/** The best match first; among equals, the better known. */
export function searchAssets(text: string): Listing[] {
  if (!text) return FEATURED;
  const all = searchWords(text.replace(/[$€£¥₹]/g, (sign) => ` ${SIGNS[sign]} `));
  const telling = all.filter((word) => !FILLERS.has(word));
  const typed = telling.length ? telling : all;
  if (!typed.length) return [];

  entries ??= CATALOGUE.map(toEntry);
  const whole = typed.join('');
  const byRank: Listing[][] = [];
  for (const entry of entries) {
    const place = rank(entry, typed, whole);
    if (place !== undefined) (byRank[place] ??= []).push(entry.listing);
  }
  return byRank.flat().slice(0, MAX_RESULTS);
}
