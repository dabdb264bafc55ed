import { ASSET_GROUPS, type AssetKind } from '@morning-board/contract';

import { searchWords } from '../util/text';
import { CATALOGUE, FEATURED, inCatalogue } from './catalogue';
import { CURRENCY_SIGNS } from './currencies';
import type { Listing } from './listing';
import { metalsNamedBy } from './metals';

const MAX_RESULTS = 40;
/** "euro against the dollar", "spot price of gold": words that people add and that name no asset. */
const FILLERS = new Set(
  searchWords(`a an the of to in into by for per vs versus against price prices rate rates exchange
    spot quote value today live current inc corp plc ltd ag`),
);
const KIND_WORDS: Record<AssetKind, string[]> = {
  index: ['index', 'indexes', 'stock indices', 'stock market'],
  fx: ['fx', 'forex', 'currency', 'currencies', 'currency pair'],
  commodity: ['commodity', 'futures'],
  share: ['share', 'stock', 'stocks', 'equities'],
  etf: ['etf', 'etfs', 'fund', 'funds', 'index fund', 'index funds'],
  fund: ['fund', 'funds', 'mutual fund', 'mutual funds', 'index fund', 'index funds'],
  crypto: ['cryptocurrency', 'cryptocurrencies', 'coins'],
};

const namesOfKind = (kind: AssetKind) => [ASSET_GROUPS[kind], ...KIND_WORDS[kind]];

/** The words that tell assets apart. A name goes through this too, so it always finds itself. */
function tellingWords(text: string) {
  const spelled = Object.entries(CURRENCY_SIGNS).reduce(
    (rest, [code, sign]) => rest.replaceAll(sign, ` ${code} `),
    text,
  );
  const all = searchWords(spelled);
  const telling = all.filter((word) => !FILLERS.has(word));
  return telling.length ? telling : all;
}

const squash = (text: string) => tellingWords(text).join('');

function toEntry(listing: Listing) {
  const { symbol, displayName, detail = '', kind, ticker, aliases, sides = [[], []] } = listing;
  const names = [displayName, ...aliases, ticker ? [] : symbol].flat();
  // A unit is no name: "pound" should not find copper, nor "usd" Apple.
  const about = kind === 'index' || kind === 'fx' ? detail : '';
  return {
    listing,
    symbol: squash(symbol),
    names: names.map(squash),
    headings: namesOfKind(kind).map(squash),
    bases: sides[0].map(squash),
    quotes: sides[1].map(squash),
    words: [...new Set(searchWords([names, about, namesOfKind(kind), sides].join(' ')))],
  };
}
type Entry = ReturnType<typeof toEntry>;

let index: Entry[] | undefined;
const entries = () => (index ??= CATALOGUE.filter(({ derived }) => !derived).map(toEntry));

/** Lower is better; nothing means no match. */
function rank({ symbol, names, bases, quotes, words }: Entry, typed: string[], whole: string) {
  const isPair = (firsts: string[], seconds: string[]) =>
    firsts.some(
      (first) =>
        whole.length > first.length &&
        whole.startsWith(first) &&
        seconds.some((second) => second.startsWith(whole.slice(first.length))),
    );

  if (symbol === whole || names[0] === whole) return 0;
  if (names.includes(whole)) return 1;
  if (bases.includes(whole) || quotes.includes(whole)) return 2;
  if (names.some((name) => name.startsWith(whole)) || isPair(bases, quotes)) return 3;
  if (isPair(quotes, bases)) return 4;
  if (typed.every((part) => words.includes(part))) return 5;
  if (typed.every((part) => words.some((word) => word.startsWith(part)))) return 6;
  return undefined;
}

/** All that is featured under a heading such as "Currency pairs"; nothing for any other text. */
export function assetsUnderHeading(text: string) {
  const whole = squash(text);
  const kinds = new Set(
    entries().flatMap(({ headings, listing }) => (headings.includes(whole) ? listing.kind : [])),
  );
  return FEATURED.filter(({ kind }) => kinds.has(kind));
}

/** The best match first; among equals, the better known. */
export function searchAssets(text: string): Listing[] {
  if (!text) return FEATURED;
  const typed = tellingWords(text);
  if (!typed.length) return [];
  const group = assetsUnderHeading(text);
  if (group.length) return group;

  const whole = typed.join('');
  const byRank: Listing[][] = [];
  for (const entry of entries()) {
    const place = rank(entry, typed, whole);
    if (place !== undefined) (byRank[place] ??= []).push(entry.listing);
  }
  const [named = [], aliased = [], ...looser] = byRank;
  const asked = metalsNamedBy(whole).flatMap((symbol) => inCatalogue(symbol) ?? []);
  // "gold" also shows that it comes in other currencies.
  const related = FEATURED.filter(({ derived }) => derived && derived.future === named[0]?.symbol);
  const found = [named, aliased, asked, related, ...looser].flatMap((listings = []) => listings);
  return [...new Set(found)].slice(0, MAX_RESULTS);
}
