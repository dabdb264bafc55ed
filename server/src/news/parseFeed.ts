import { MAX_TITLE_LENGTH } from '@morning-board/contract';
import { decodeBuffer } from 'encoding-sniffer';
import { parseFeed } from 'feedsmith';
import { isUtf8 } from 'node:buffer';

import { cleanText } from '../util/text';
import { readFeedDate } from './dates';
import { partsOf } from './feedParts';
import { stripMarkup } from './titles';

const MAX_URL_LENGTH = 2000;

export interface FeedItem {
  title: string;
  url: string;
  time: number;
}

type Text = string | undefined;

/** An item as its format gives it, with links and dates in order of preference. */
interface RawItem {
  title: Text;
  isPlainText?: boolean;
  base?: Text;
  links: Text[];
  dates: Text[];
}

const ifAbsolute = (id: Text) => (id && /^https?:\/\//i.test(id) ? id : undefined);

const pageLink = (links: { href?: string; rel?: string }[] = []) =>
  links.find(({ rel = 'alternate' }) => rel === 'alternate')?.href;

function rawFeed(part: string | object): { base?: Text; items?: RawItem[] } {
  const { format, feed } = parseFeed(part);
  switch (format) {
    case 'rss':
      return {
        base: feed.xml?.base ?? feed.link,
        items: feed.items?.map(({ title, link, guid, pubDate, dc, atom, xml }) => ({
          title,
          base: xml?.base,
          links: [link, guid?.isPermaLink === false ? undefined : ifAbsolute(guid?.value)],
          dates: [pubDate, dc?.dates?.[0], atom?.published, atom?.updated],
        })),
      };
    case 'rdf':
      return {
        base: feed.link,
        items: feed.items?.map(({ title, link, rdf, dc }) => ({
          title,
          links: [link, ifAbsolute(rdf?.about)],
          dates: [dc?.dates?.[0]],
        })),
      };
    case 'atom':
      return {
        base: feed.xml?.base,
        items: feed.entries?.map(({ title, links, id, published, updated, xml }) => ({
          title: title?.value,
          isPlainText: title?.type === 'text',
          base: xml?.base,
          links: [pageLink(links), ifAbsolute(id)],
          dates: [published, updated],
        })),
      };
    case 'json':
      return {
        items: feed.items?.map((item) => ({
          title: item.title,
          links: [item.url, item.external_url, ifAbsolute(item.id)],
          dates: [item.date_published, item.date_modified],
        })),
      };
  }
}

function webUrl(link: Text, base: string) {
  const url = link ? URL.parse(link, base)?.href : undefined;
  return url && url.length <= MAX_URL_LENGTH ? ifAbsolute(url) : undefined;
}

/** The items that have a title, a web link and a date. */
function usableItems(part: string | object, feedUrl: string): FeedItem[] {
  const { base, items = [] } = rawFeed(part);
  const feedBase = webUrl(base, feedUrl) ?? feedUrl;

  return items.flatMap(({ title: written = '', isPlainText, base, links, dates }) => {
    const title = cleanText(isPlainText ? written : stripMarkup(written), MAX_TITLE_LENGTH);
    const itemBase = webUrl(base, feedBase) ?? feedBase;
    const url = links.map((link) => webUrl(link, itemBase)).find(Boolean);
    const time = dates.map((date) => (date ? readFeedDate(date) : undefined)).find(Boolean);
    return title && url && time ? { title, url, time } : [];
  });
}

/** Gives the items a run at a time, so that few are in memory. Throws when the bytes are no feed. */
export function* readFeed(bytes: Buffer, feedUrl: string, contentType = '', partLength?: number) {
  const text = decodeBuffer(bytes.subarray(bytes.findIndex((byte) => byte > 0x20)), {
    transportLayerEncodingLabel: /charset="?([\w-]+)/i.exec(contentType)?.[1],
    defaultEncoding: isUtf8(bytes) ? 'utf-8' : 'windows-1252',
  });
  for (const part of partsOf(text, partLength)) yield usableItems(part, feedUrl);
}
