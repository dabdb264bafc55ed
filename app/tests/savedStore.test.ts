// fixtures/store-v1.json is a store as release 0.1 saved it. It is never edited: a release that
// changes the format adds a fixture of its own, and must still open this one.
import { screen } from '@testing-library/react-native';

import store from './fixtures/store-v1.json';
import { card, cardOrder, idsAfter, launch, openSettings, tap, texts } from './support/app';
import { callsTo } from './support/backend';
import { phone, setClock } from './support/phone';

beforeEach(() => {
  Object.entries(store).forEach(([key, entry]) => phone.store.set(key, JSON.stringify(entry)));
  phone.access = { location: 'granted', calendar: 'denied', notifications: 'granted' };
  setClock('2026-03-10T07:15:25');
});

test('its board opens offline, as it was left', async () => {
  phone.online = false;
  await launch();
  expect(cardOrder()).toEqual(['markets', 'weather', 'commute', 'news']);
  expect(card('markets')).toEqual(expect.arrayContaining(['futures · 6:59 AM', '102.00']));
  expect(card('weather')).toEqual(expect.arrayContaining(['45°', 'Updated 7:00 AM']));
  expect(card('news')).toContain('Bridge reopens');
  expect(card('commute')).toContain('25 min');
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
  expect(card('commute')).toContain('Heavy');

  await openSettings('Places');
  expect(texts()).toEqual(expect.arrayContaining(['1 Example Street', '2 Sample Square']));
  await tap('Back');
  await tap('Assets');
  expect(idsAfter('asset-row-')).toEqual(['GOLD', 'SPX', 'EURUSD']);
});

test("its demo data opens at the demo's address", async () => {
  process.env.EXPO_PUBLIC_API_URL = 'http://localhost:8090';
  phone.online = false;
  await launch();
  expect(texts()).toEqual(expect.arrayContaining(['Sample data', '−5 min']));
  expect(texts()).not.toContain('Fill in a sample board');
});
