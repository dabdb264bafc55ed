import { createHash } from 'node:crypto';

/** The words of a text without case, accents or punctuation, for forgiving matches. */
export const searchWords = (text: string) =>
  text
    .normalize('NFKD')
    .toLowerCase()
    // Escaped, since one wide character in a pattern doubles the bundle's size in memory.
    .replace(/[\p{M}'\u2019.]/gu, '')
    .split(/[^\p{L}\p{N}]+/u)
    .filter(Boolean);

export const shortHash = (text: string) =>
  createHash('sha1').update(text).digest('base64url').slice(0, 8);

const MAX_TEXT_LENGTH = 200;
/** Bounds the patterns' work on a text of any size. */
const MAX_READ_LENGTH = 4000;
/** Controls, half characters, and the overrides and isolates that reverse the text beside them. */
const HARMFUL = /[^\P{Cc}\s]|[\p{Cs}\u00ad\u200b\ufeff\u202a-\u202e\u2066-\u206f\ufff9-\ufffb]/gu;
/** Joiners and direction marks belong in words, but draw nothing by themselves. */
const VISIBLE = /[^\s\p{M}\p{Cf}\p{Default_Ignorable_Code_Point}\u2800]/u;

let graphemes: Intl.Segmenter | undefined;

/**
 * Outside text as one safe line, cut between characters as a reader sees them, or empty if it would
 * draw nothing. `Upstream.json` does this to every text in a reply.
 */
export function cleanText(text: string, maxLength = MAX_TEXT_LENGTH) {
  const line = text
    .slice(0, MAX_READ_LENGTH)
    .replaceAll('\u0085', ' ')
    .replace(HARMFUL, '')
    .replace(/\s+/g, ' ')
    .trim();
  if (!VISIBLE.test(line)) return '';
  if (line.length <= maxLength) return line;
  graphemes ??= new Intl.Segmenter();
  const cut = graphemes.segment(line).containing(maxLength - 1)?.index;
  return cut ? `${line.slice(0, cut).trimEnd()}…` : '';
}

/** Cleans every text in what `JSON.parse` gave. A reviver is far slower over a chart's numbers. */
export function cleanTexts(json: unknown): unknown {
  if (typeof json === 'string') return cleanText(json);
  if (Array.isArray(json)) return json.map(cleanTexts);
  if (!json || typeof json !== 'object') return json;
  return Object.fromEntries(Object.entries(json).map(([key, value]) => [key, cleanTexts(value)]));
}
