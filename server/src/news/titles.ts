import { MAX_TITLE_LENGTH } from '@morning-board/contract';
import { decodeHTMLStrict } from 'entities/decode';

/** Room for any markup round a title of full length; it bounds the patterns' work. */
const MAX_MARKUP_LENGTH = 4000;

// Only real elements count as markup, so that "Why 3 < 5" and "Vec<T> explained" survive.
const element = (names: string) =>
  new RegExp(`</?(?:\\w+:)?(?:${names})(?:\\s+[\\w:-]+\\s*=[^<>]*)?\\s*/?>`, 'gi');
const BLOCK = element('br|hr|p|div|h[1-6]|ul|ol|li|blockquote|pre|table|tr|td|figure');
const INLINE = element(
  'a|abbr|b|big|cite|code|del|em|font|i|iframe|img|ins|kbd|mark|nobr|q|s|small|span|strike|' +
    'strong|sub|sup|svg|time|tt|u|var|wbr',
);
const UNSEEN = /<(script|style)\b[^<>]*>.*?<\/\1\s*>|<!--.*?-->/gis;
/** Controls, stray byte-order marks, and overrides that would reverse the text beside a title. */
const INVISIBLE = /[^\P{Cc}\s]|[\u00ad\u200b\ufeff\u202a-\u202e]/gu;

const graphemes = new Intl.Segmenter();

export const stripMarkup = (html: string) =>
  decodeHTMLStrict(
    html.slice(0, MAX_MARKUP_LENGTH).replace(UNSEEN, '').replace(BLOCK, ' ').replace(INLINE, ''),
  );

/** One line that fits a headline, cut between characters as a reader sees them. */
export function toHeadline(text: string) {
  const line = text.replace(INVISIBLE, '').replace(/\s+/g, ' ').trim();
  if (line.length <= MAX_TITLE_LENGTH) return line;
  const cut = graphemes.segment(line).containing(MAX_TITLE_LENGTH - 1)?.index;
  return `${line.slice(0, cut).trimEnd()}…`;
}
