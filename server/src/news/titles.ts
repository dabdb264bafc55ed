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

export const stripMarkup = (html: string) =>
  decodeHTMLStrict(
    html.slice(0, MAX_MARKUP_LENGTH).replace(UNSEEN, '').replace(BLOCK, ' ').replace(INLINE, ''),
  );
