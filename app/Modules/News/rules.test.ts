import fc from 'fast-check';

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

describe('the mix', () => {
  const story = (category, sourceName, minutes) =>
    aged(`${sourceName} ${minutes}`, minutes * MINUTE, { category, sourceName });
  const mix = (headlines, count) => fairMix(freshHeadlines(headlines, Date.now()), count);

  test('a busy feed crowds out no category and no other source', () => {
    const headlines = [
      ...[1, 2, 3, 4, 5, 6, 7, 8].map((minutes) => story('world', 'Busy', minutes)),
      story('world', 'Calm', 300),
      ...['sports', 'economy', 'technology'].flatMap((name, index) =>
        [100, 200].map((minutes) => story(name, name, minutes + index)),
      ),
    ];
    expect(mix(headlines, 3).map(({ title }) => title)).toEqual([
      'Busy 1',
      'sports 100',
      'economy 101',
    ]);
    expect(
      mix(headlines, 8)
        .map(({ sourceName }) => sourceName)
        .join(' '),
    ).toBe('Busy sports economy technology sports economy technology Calm');
  });

  test('is newest first, keeps the closed three when opened, and skips no category', () => {
    const anyStory = fc.tuple(fc.constantFrom('a', 'b', 'c', 'd', 'e'), fc.nat(2), fc.nat(1400));
    fc.assert(
      fc.property(fc.array(anyStory, { maxLength: 40, size: 'max' }), (stories) => {
        const all = stories.map(([category, source, minutes]) =>
          story(category, category + source, minutes),
        );
        const [closed, open] = [mix(all, 3), mix(all, 8)];
        const categories = (list) => new Set(list.map(({ category }) => category)).size;
        const times = open.map(({ publishedAt }) => publishedAt);
        expect(times).toEqual(times.toSorted().reverse());
        expect(open).toEqual(expect.arrayContaining(closed));
        expect([categories(closed), categories(open)]).toEqual([
          Math.min(3, categories(all)),
          categories(all),
        ]);
      }),
      { seed: 12 },
    );
  });
});
