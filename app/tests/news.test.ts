import { screen } from '@testing-library/react-native';

import { HOUR, MINUTE, SECOND } from '@Constants/durations';

import {
  backToBoard,
  card,
  leaveFor,
  openBoard,
  openSettings,
  restart,
  setOnline,
  tap,
  texts,
  tile,
  wait,
} from './support/app';
import { backend, callCounts, callsTo, reply } from './support/backend';
import { ago, headline } from './support/data';
import { recorded, saved } from './support/phone';

const NOTHING_FRESH = 'No fresh headlines from your sources';

const openNews = () => openBoard({ modules: ['news'] });
const partial = (headlines) => reply(200, headlines, { 'x-partial': '1' });

describe('the card', () => {
  test('shows three headlines, eight when open, and opens one in the in-app browser', async () => {
    backend.answers['/news'] = Array.from({ length: 20 }, (_, index) => headline(`Story ${index}`));
    await openNews();
    expect(screen.getAllByRole('link')).toHaveLength(3);
    await tap('5 more');
    expect(screen.getAllByRole('link')).toHaveLength(8);
    await tap('Story 3');
    expect(recorded('browser')).toEqual(['https://news.example/Story%203']);
  });

  test('ages follow the clock, until a cached headline is too old', async () => {
    await openNews();
    await setOnline(false);
    await leaveFor(3 * HOUR);
    expect(card('news')).toContain('Daily Example · World · 5 h');
    await leaveFor(20 * HOUR);
    expect(card('news')).toEqual(['News', 'Offline — no data yet', 'No network']);
  });

  test('an empty result leads to the sources, and a failure is not an empty result', async () => {
    backend.answers['/news'] = reply(502);
    await openNews();
    expect(card('news')).not.toContain(NOTHING_FRESH);
    backend.answers['/news'] = [];
    await tap('Retry');
    expect(card('news')).toContain(NOTHING_FRESH);
    await tap('Choose sources');
    expect(texts()).toContain('Categories');
  });

  test('that nothing is fresh is said only when every feed answered', async () => {
    backend.answers['/news'] = reply(200, [headline('Old', { publishedAt: ago(30 * HOUR) })], {
      'x-failed': '1',
    });
    await openNews();
    expect(card('news')).toEqual([
      'News',
      'Offline — no data yet',
      'A news source is not answering',
      'Retry',
    ]);
    backend.answers['/news'] = [];
    await wait(6 * SECOND);
    expect(card('news')).toContain(NOTHING_FRESH);
  });

  test('a change of sources offline keeps the saved headlines that still match', async () => {
    backend.answers['/news'] = ['daily', 'post'].map((sourceId) =>
      headline(`From ${sourceId}`, { sourceId }),
    );
    const shown = () => card('news').filter((text) => /^From|^Offline|^No /.test(text));
    await openNews();
    await openSettings('News sources');
    await setOnline(false);
    for (const [choice, expected] of [
      ['Technology', ['From daily', 'From post']],
      ['Sample Post', ['From daily']],
      ['World', ['Offline — no data yet', 'No network']],
    ]) {
      await tap(choice);
      await backToBoard();
      expect(shown()).toEqual(expected);
      await openSettings('News sources');
    }
  });

  test('an item without a readable date is never shown as new', async () => {
    backend.answers['/news'] = [
      headline('Undated', { publishedAt: undefined }),
      headline('Vague', { publishedAt: 'soon' }),
      headline('Dated', { publishedAt: ago(HOUR) }),
    ];
    await openNews();
    expect(card('news')).toEqual(['News', 'Dated', 'Daily Example · World · 1 h']);
  });
});

describe('a partial reply', () => {
  test('shows at once, and the rest is asked for a few seconds later', async () => {
    backend.answers['/news'] = partial([headline('Fast feed')]);
    await openNews();
    expect(card('news')).toContain('Fast feed');
    backend.answers['/news'] = [headline('Fast feed'), headline('Slow feed')];
    await wait(6 * SECOND);
    expect(card('news')).toEqual(expect.arrayContaining(['Fast feed', 'Slow feed']));
  });

  test("is followed up only once, and the slow feed's last headlines stay", async () => {
    await openNews();
    backend.answers['/news'] = partial([headline('Fast feed')]);
    await leaveFor(20 * MINUTE);
    await wait(2 * MINUTE);
    expect(callCounts().news).toBe(3);
    expect(card('news')).toEqual(expect.arrayContaining(['Fast feed', 'Bridge reopens']));
  });

  test('that is empty goes on loading, and ends in an error if the follow-up fails', async () => {
    backend.answers['/news'] = partial([]);
    await openNews();
    expect(card('news')).toEqual(['News']);
    expect(tile('news')).toBe('News, Loading');
    backend.answers['/news'] = reply(504);
    await wait(6 * SECOND);
    expect(card('news')).toEqual([
      'News',
      'Offline — no data yet',
      'A news source is not answering',
      'Retry',
    ]);
  });
});

describe('News sources', () => {
  const asked = () => callsTo('/news').findLast(({ url }) => url === '/news').params;

  beforeEach(async () => {
    await openNews();
    await openSettings('News sources');
  });

  test('a category brings its sources, and each can be left out', async () => {
    expect(texts()).not.toContain('Example Bytes');
    await tap('Technology');
    await tap('Sample Post');
    await restart();
    expect(saved('news')).toEqual({
      categories: ['world', 'technology'],
      sourceIds: ['daily', 'bytes'],
    });
    expect(asked()).toEqual({ categories: 'technology,world', sources: 'bytes,daily' });
  });

  test('the last category, and its last source, cannot be switched off', async () => {
    await tap('World');
    expect(texts()).toContain('Keep at least one category');
    await tap('Sample Post');
    await tap('Daily Example');
    expect(screen.getByRole('checkbox', { name: 'Daily Example' })).toBeChecked();
    expect(asked()).toEqual({ categories: 'world', sources: 'daily' });
  });
});
