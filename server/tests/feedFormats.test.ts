import fc from 'fast-check';
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { readFeedDate } from '../src/news/dates';
import { readFeed } from '../src/news/parseFeed';
import { stripMarkup } from '../src/news/titles';
import { cleanText } from '../src/util/text';
import { item, rss } from './feeds';
import { SEEDED } from './harness';

process.env.TZ = 'America/Los_Angeles';

const read = (feed, contentType) =>
  [...readFeed(Buffer.from(feed), 'https://news.example/feeds/rss.xml', contentType)].flat();

const NINE = '2026-07-06T09:00:00Z';
const atom = (entry) => `<feed xmlns="http://www.w3.org/2005/Atom"><entry>${entry}</entry></feed>`;

for (const [format, feed] of Object.entries({
  RSS: rss(item({ link: ' https://news.example/a ' })),
  'RSS with a relative link': rss(item({ link: '/a' })),
  'RSS with a permalink': rss(
    item({ link: '' }).replace('<link></link>', '<guid>https://news.example/a</guid>'),
  ),
  Atom: atom(`<title>A story</title><link rel="edit" href="/edit"/><link href="../a"/>
    <updated>2026-07-07T00:00:00Z</updated><published>${NINE}</published>`),
  'Atom with only an id': atom(`<title>A story</title><id>https://news.example/a</id>
    <updated>${NINE}</updated>`),
  RDF: `<rdf:RDF xmlns:rdf="http://www.w3.org/1999/02/22-rdf-syntax-ns#"
    xmlns="http://purl.org/rss/1.0/" xmlns:dc="http://purl.org/dc/elements/1.1/">
    <channel><title>Example</title></channel><item><title>A story</title>
    <link>https://news.example/a</link><dc:date>${NINE}</dc:date></item></rdf:RDF>`,
  'JSON Feed': JSON.stringify({
    version: 'https://jsonfeed.org/version/1.1',
    items: [{ id: '1', title: 'A story', url: 'https://news.example/a', date_published: NINE }],
  }),
})) {
  test(`reads ${format}`, () => {
    const story = { title: 'A story', url: 'https://news.example/a', time: Date.parse(NINE) };
    assert.deepEqual(read(feed), [story]);
  });
}

const cafe = rss(item({ title: 'Café' }));
const declared = `<?xml version="1.0" encoding="ISO-8859-1"?>${cafe}`;
for (const [encoding, bytes, contentType] of [
  ['declared Latin-1', Buffer.from(declared, 'latin1')],
  ['Latin-1 declared after blank lines', Buffer.from(`\r\n\r\n${declared}`, 'latin1')],
  ['undeclared Latin-1', Buffer.from(cafe, 'latin1')],
  ['a header that corrects the declaration', declared, 'text/xml; charset="UTF-8"'],
  ['UTF-8 with a byte-order mark', `\ufeff${cafe}`],
  ['UTF-16', Buffer.from(`\ufeff${cafe}`, 'utf16le')],
]) {
  test(`decodes ${encoding}`, () => assert.equal(read(bytes, contentType)[0].title, 'Café'));
}

for (const [written, title] of [
  ['<![CDATA[&laquo;Rates&raquo; <b>rise</b>]]>', '«Rates» rise'],
  ['<![CDATA[Why 3 < 5]]>', 'Why 3 < 5'],
  ['<![CDATA[If a <b and c> d, Vec<T> wins]]>', 'If a <b and c> d, Vec<T> wins'],
  ['AT&amp;T&amp;#8217;s plan', 'AT&T’s plan'],
  ['&lt;span class="x"&gt;One&lt;/span&gt;&lt;br/&gt;two', 'One two'],
  ['<![CDATA[Safe<script>alert(1)</script>]]>', 'Safe'],
  ['\n  Line\tone\ufeff &#x202e;two&nbsp;', 'Line one two'],
  ['שלום עולם', 'שלום עולם'],
]) {
  test(`the title "${title}" is plain text`, () => {
    assert.equal(read(rss(item({ title: written })))[0].title, title);
  });
}

test('an Atom title that says it is text keeps its angle brackets', () => {
  const entry = `<title type="text">The &lt;b&gt; tag</title><link href="/a"/><updated>${NINE}</updated>`;
  assert.equal(read(atom(entry))[0].title, 'The <b> tag');
});

test('items with no title, no web link or no readable date are left out', () => {
  const flawed = [
    { title: ' ' },
    { link: 'javascript:alert(1)' },
    { link: 'ftp://news.example/a' },
  ];
  const undated = [{ date: '' }, { date: 'soon' }];
  const feed = rss(...[...flawed, ...undated].map(item), item({ title: 'Good' }));
  assert.deepEqual(
    read(feed).map(({ title }) => title),
    ['Good'],
  );
});

test('any title becomes one line of at most 200 whole characters', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme', maxLength: 400, size: 'max' }), (text) => {
      const title = cleanText(stripMarkup(text));
      return title.length <= 200 && title.isWellFormed() && !/\p{Cc}|^\s|\s$/u.test(title);
    }),
    SEEDED,
  );
});

test('a date is read in each of its spellings', () => {
  for (const written of [
    'Mon, 06 Jul 2026 08:00:00 CEST',
    'Mon, 6 Jul 2026 07:00 BST',
    'Mon, 06 Jul 2026 11:30:00 IST',
    'Mon, 06 Jul 2026 16:00:00 AEST',
    'Sun, 05 Jul 26 23:00:00 -0700 (PDT)',
    'MONDAY,  06-JUL-2026 06:00:00 z',
    '06 July 2026 08:00:00 GMT+2',
    'Mon, Jul 6 2026 02:00:00 AM EDT',
    'July 6th, 2026 at 6:00 p.m. +12:00',
    'Mon Jul 06 2026 08:00:00 GMT+0200 (Central European Summer Time)',
    'lun, 06 lug 2026 08:00:00 +0200',
    'lun., 06 juil. 2026 08:00:00 +0200',
    'Mo, 6. Juli 2026 08:00:00 MESZ',
    '2026-07-06T16:30:00.000+10:30',
    '2026-07-06 06:00:00',
    '2026/7/6 6:00',
    'Mon, 06 Jul 2026 14:00:00 WITA',
    'Mon, 06 Jul 2026 01:00:00 COT',
    'Mon, 06 Jul 2026 09:30:00 IRST',
    'Mon, 06 Jul 2026 02:00:00 ET',
    'Mon, 06 Jul 2026 02:00:00 E.D.T.',
    'Mon, 06 Jul 2026 02:00:00 (EDT)',
    'Mon, 06 Jul 2026 02:00:00 Eastern Daylight Time',
    'Mon, 06 Jul 2026 01:00:00 Eastern Standard Time',
    'Mon, 06 Jul 2026 01:00:00 Central Time',
    'Mon, 06 Jul 2026 14:00:00 China Standard Time',
    'Mon, 06 Jul 2026 07:00:00 British Summer Time',
    'Mon, 06 Jul 2026 06:00:00 Greenwich Mean Time',
    'Mon, 06 Jul 2026 08:00:00 Europe/Amsterdam',
    'Mon, 06 Jul 2026 02:00:00 America/New_York',
    'Sun, 05 Jul 2026 23:00:00 US/Pacific',
    'Mon, 06 Jul 2026 06:00:00 Etc/GMT',
    'Mon, 06 Jul 2026 03:00:00 Etc/GMT+3',
    'Mon, 06 Jul 2026 11:30:00 UTC+5:30',
    'Mon, 06 Jul 2026 11:30:00 GMT +0530',
    'Mon, 06 Jul 2026 11:30:00 +530',
    'Mon, 06 Jul 2026 03:00:00 -03',
    'Mon, 06 Jul 2026 01:00:00 −0500',
    'Mon, 06 Jul 2026 14:00:00 CST +0800',
    'Mon, 06 Jul 2026 08:00:00 +0200 CEST',
    'Mon, 06 Jul 2026 08:00:00 0200',
    'Mon Jul  6 08:00:00 CEST 2026',
    'Mon Jul 06 06:00:00 +0000 2026',
    '2026-07-06T08:00:00+02:00[Europe/Paris]',
  ]) {
    assert.equal(readFeedDate(written), Date.parse('2026-07-06T06:00Z'), written);
  }
  assert.equal(readFeedDate('2026-07-06'), Date.parse('2026-07-06T00:00Z'));
});

test("a region's name follows its clocks through the year", () => {
  for (const [written, instant] of [
    ['15 Jan 2026 07:00 ET', '2026-01-15T12:00Z'],
    ['29 Mar 2026 01:30 Europe/Berlin', '2026-03-29T00:30Z'],
    ['29 Mar 2026 03:30 Europe/Berlin', '2026-03-29T01:30Z'],
  ]) {
    assert.equal(readFeedDate(written), Date.parse(instant), written);
  }
});

test('what is no date, or could be two, is not guessed at', () => {
  for (const written of [
    'soon',
    'Episode 12',
    '01/02/2026',
    '31 Feb 2026',
    '2026-13-01',
    '6 Jul 2026 08:00 XYZT',
    '6 Jul 2026 08:00 Mars/Olympus',
    '6 Jul 2026 08:00 Tea Time',
    '6 Jul 2026 08:00 +9900',
    '6 Jul 2026 25:61',
  ]) {
    assert.equal(readFeedDate(written), undefined, written);
  }
});

test('any instant survives both standard forms', () => {
  const second = fc.integer({ min: 0, max: 4e9 }).map((seconds) => new Date(seconds * 1000));
  fc.assert(
    fc.property(second, (date) =>
      [date.toISOString(), date.toUTCString()].every((text) => readFeedDate(text) === +date),
    ),
    SEEDED,
  );
});
