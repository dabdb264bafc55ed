// Each fixture is a store as a release saved it, and is never edited. They hold the same user.
import { screen } from '@testing-library/react-native';

import format1 from './fixtures/store-v1.json';
import format2 from './fixtures/store-v2.json';
import {
  card,
  cardOrder,
  find,
  idsAfter,
  launch,
  openSettings,
  restart,
  tap,
  texts,
} from './support/app';
import { callsTo } from './support/backend';
import { phone, saved, setClock } from './support/phone';

function install(store) {
  Object.entries(store).forEach(([key, entry]) => phone.store.set(key, JSON.stringify(entry)));
  phone.access = { location: 'granted', calendar: 'denied', notifications: 'granted' };
  setClock('2026-03-10T07:15:25');
}

describe.each([
  [1, format1, { homeward: '25 min', assets: [], demoText: '−5 min' }],
  [2, format2, { homeward: '28 min', assets: ['SHARE:AAPL', 'GOLD:EUR:G'], demoText: 'Dentist' }],
])('format %i', (_format, store, { homeward, assets, demoText }) => {
  beforeEach(() => install(store));

  test('its board opens offline, as it was left', async () => {
    phone.online = false;
    await launch();
    expect(cardOrder()).toEqual(['markets', 'weather', 'commute', 'news']);
    expect(card('markets')).toEqual(expect.arrayContaining(['futures · 6:59 AM', '102.00']));
    expect(card('weather')).toEqual(expect.arrayContaining(['45°', 'Updated 7:00 AM']));
    expect(card('news')).toContain('Bridge reopens');
    expect(card('commute')).toContain(homeward);
    await tap('to home, swap direction');
    expect(card('commute')).toEqual(expect.arrayContaining(['28 min', 'to school', '+8 min']));
    expect(screen.getByLabelText('Dark theme')).toBeChecked();
  });

  test('its settings, samples and reminder are all found', async () => {
    setClock('2026-03-10T07:20');
    await launch();
    expect(callsTo('/news')[0].params).toEqual({
      categories: 'technology,world',
      sources: 'bytes,daily',
    });
    expect([...phone.reminders.values()]).toMatchObject([{ hour: 6, minute: 45 }]);
    expect(
      callsTo('/push')
        .map(({ method, url }) => `${method} ${url}`)
        .sort(),
    ).toEqual(['DELETE /push/devices/device-0', 'PUT /push/devices/device-1/schedule']);
    await tap('to home, swap direction');
    await restart();
    expect(card('commute')).toContain('Heavy');

    await openSettings('Places');
    expect(texts()).toEqual(expect.arrayContaining(['1 Example Street', '2 Sample Square']));
    await tap('Back');
    await tap('Assets');
    expect(idsAfter('asset-row-')).toEqual(['GOLD', 'SPX', 'EURUSD', ...assets]);
  });

  test("its demo data opens at the demo's address", async () => {
    process.env.EXPO_PUBLIC_API_URL = 'http://localhost:8090';
    phone.online = false;
    await launch();
    expect(texts()).toEqual(expect.arrayContaining(['Sample data', demoText]));
    expect(texts()).not.toContain('Fill in a sample board');
  });
});

test("format 1's drives all move to their new entry, and leave no copy behind", async () => {
  install(format1);
  await launch();
  const drives = format1['commuteSamples.live'].data.map((drive) => ({ ...drive, mode: 'drive' }));
  expect(saved('commuteSamples').slice(0, -1)).toEqual(drives);
  expect(phone.store.has('commuteSamples.live')).toBe(false);
});

test("format 2's leave-by time and opened card are found", async () => {
  install(format2);
  await launch();
  await tap('to home, swap direction');
  expect(card('commute')).toContain('Leave by 7:57 AM');
  expect(find('expand-news').props.accessibilityState.expanded).toBe(true);
});
