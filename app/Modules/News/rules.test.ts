import { DAY, HOUR, MINUTE } from '@Constants/durations';

import { ago, headline } from '../../tests/support/data';
import { describeInEachZone } from '../../tests/support/phone';
import { ageText, fairMix, freshHeadlines } from './rules';

const aged = (title, age, fields = {}) => headline(title, { publishedAt: ago(age), ...fields });
const titles = (headlines) => freshHeadlines(headlines, Date.now()).map(({ title }) => title);

describeInEachZone(() => {
  test('headlines are newest first, from an hour ahead to 24 hours back', () => {
    const headlines = [
      aged('A day old', DAY),
      aged('Too old', DAY + 1),
      aged('An hour ahead', -HOUR),
      aged('Too far ahead', -HOUR - 1),
      aged('Next week', -7 * DAY),
      aged('Just in', 0),
    ];
    expect(titles(headlines)).toEqual(['An hour ahead', 'Just in', 'A day old']);
  });

  test('times in different zones are sorted as instants', () => {
    const now = Date.parse('2026-03-10T12:00Z');
    const [older, newer] = ['2026-03-10T14:00:00+05:30', '2026-03-10T02:00:00-07:00'].map(
      (publishedAt) => headline(publishedAt, { publishedAt }),
    );
    expect(freshHeadlines([older, newer], now)).toEqual([newer, older]);
  });

  test('an age is never negative', () => {
    const ages = [-10 * MINUTE, MINUTE - 1, MINUTE, HOUR - 1, HOUR, 3 * HOUR - 1];
    expect(ages.map((age) => ageText(aged('Story', age), Date.now()))).toEqual([
      'now',
      'now',
      '1 min',
      '59 min',
      '1 h',
      '2 h',
    ]);
  });
});

test('equal titles under changing links make one row, whatever their case', () => {
  const headlines = [
    aged('Bridge reopens - Daily Example', 1, { url: 'https://links.example/1' }),
    aged('BRIDGE  reopens - Daily Example', 2, { url: 'https://links.example/2' }),
    aged('Bridge reopens', 3),
  ];
  expect(titles(headlines)).toEqual(['Bridge reopens - Daily Example', 'Bridge reopens']);
});

test('repeats do not use up the eight rows', () => {
  const stories = Array.from({ length: 9 }, (_, index) => aged(`Story ${index}`, index));
  expect(fairMix(freshHeadlines([...stories, ...stories], Date.now()), 8)).toEqual(
    stories.slice(0, 8),
  );
});
