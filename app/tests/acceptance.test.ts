import { screen } from '@testing-library/react-native';

import { MINUTE } from '@Constants/durations';

import {
  backToBoard,
  card,
  cardOrder,
  launch,
  openBoard,
  openSettings,
  pullToRefresh,
  restart,
  setOnline,
  setUpBoard,
  tap,
  texts,
  wait,
} from './support/app';
import { backend, callsTo } from './support/backend';
import { at, calendarEvent, forecast, headline, MODULE_IDS, pastTrips } from './support/data';
import { drag, marketsPosition, swipe } from './support/gestures';
import { phone, save } from './support/phone';

const skipOnboarding = async () => {
  for (let step = 0; step < 3; step++) await tap('onboarding-skip');
};

test('1. Empty start', async () => {
  await launch();
  await skipOnboarding();

  expect(cardOrder()).toEqual(MODULE_IDS);
  expect(card('weather')).toContain('Allow location or set Home to see the weather');
  expect(card('commute')).toContain('Set home and destination');
  expect(card('calendar')).toContain('Allow calendar access');
  expect(card('news')).toEqual(['News', 'Bridge reopens', 'Daily Example · World · 2 h']);
  expect(callsTo('/news').map(({ params }) => params)).toEqual([{ categories: 'world' }]);
});

test('2. Disable a module', async () => {
  await openBoard();
  await openSettings();
  await tap('module-switch-markets');
  await backToBoard();
  expect(cardOrder()).toEqual(['weather', 'commute', 'news', 'calendar']);

  await openSettings();
  await tap('module-switch-markets');
  await backToBoard();
  expect(cardOrder()).toEqual(MODULE_IDS);
});

test('3. Reorder', async () => {
  const calendarFirst = ['calendar', 'weather', 'commute', 'news', 'markets'];
  await openBoard();
  await openSettings();
  await drag('module', 'calendar', -4);
  await backToBoard();
  expect(cardOrder()).toEqual(calendarFirst);

  await restart();
  expect(cardOrder()).toEqual(calendarFirst);
});

test('4. Rain advice', async () => {
  backend.answers['/weather'] = forecast({ precipChancePct: 60 });
  await openBoard();
  expect(card('weather')).toContain('Rain likely — take an umbrella');
});

test('5. Delay badge', async () => {
  save('commuteSamples.live', pastTrips([1200, 1200, 1200, 1200, 1200]));
  backend.answers['/route'] = { durationSec: 1680 };
  await openBoard();
  expect(card('commute')).toEqual(expect.arrayContaining(['28 min', 'Heavy', '+8 min']));
});

test('6. Learning state', async () => {
  save('commuteSamples.live', pastTrips([1200, 1200]));
  await openBoard();
  expect(card('commute')).toEqual(expect.arrayContaining(['28 min', 'Learning your usual time']));
  expect(card('commute').join()).not.toMatch(/Clear|Moderate|Heavy/);
});

test('7. Calendar permission denied', async () => {
  setUpBoard();
  phone.access.calendar = 'denied';
  await launch();
  expect(card('calendar')).toContain('Allow calendar access');
});

test('8. Calendar events', async () => {
  setUpBoard();
  phone.events = [
    calendarEvent('Dentist', at('13:00')),
    calendarEvent('Flight', at('08:00', 1)),
    calendarEvent('Football', at('19:00')),
    calendarEvent('Stand-up', at('09:30')),
  ];
  await launch();
  expect(card('calendar')).toEqual([
    'Calendar',
    'next in 2 h 30 min',
    '09:30',
    'Stand-up',
    '13:00',
    'Dentist',
    '19:00',
    'Football',
  ]);
});

test('9. Markets swipe', async () => {
  await openBoard({ assets: 3 });
  expect(marketsPosition()).toEqual({ pages: ['SPX'], dots: [true, false, false] });
  await swipe('left');
  expect(marketsPosition()).toEqual({ pages: ['EURUSD'], dots: [false, true, false] });
});

test('10. Offline', async () => {
  await openBoard();
  await setOnline(false);
  await wait(2 * MINUTE);
  await pullToRefresh();

  expect(screen.getByTestId('offline-banner')).toBeOnTheScreen();
  const cached = { weather: '7°', commute: '28 min', news: 'Bridge reopens', markets: '102.00' };
  for (const [module, content] of Object.entries(cached)) {
    expect(card(module)).toEqual(expect.arrayContaining([content, 'Updated 07:00']));
  }
  expect(card('calendar')).toContain('Stand-up');
});

test('11. Delete data', async () => {
  phone.access.notifications = 'granted';
  await openBoard({ preferences: { reminderOn: true } });
  expect(phone.reminders.size).toBe(1);
  await openSettings();
  await tap('settings-delete');
  await tap('confirm-delete');

  expect(texts()).toContain('Weather where you are');
  expect(phone.reminders.size).toBe(0);
  await skipOnboarding();
  await openSettings();
  expect(screen.getByRole('button', { name: 'Places' })).toHaveTextContent(/Not set/);
  expect(screen.getByRole('button', { name: 'Assets' })).toHaveTextContent(/None/);
});

test('12. Headline dedup', async () => {
  const url = 'https://news.example/bridge';
  backend.answers['/news'] = [
    headline('Bridge reopens', { url, sourceName: 'Daily Example' }),
    headline('Bridge reopens after repairs', { url, sourceName: 'Sample Post' }),
  ];
  await openBoard();
  expect(card('news').filter((text) => text.startsWith('Bridge'))).toHaveLength(1);
});
