import { DAY, HOUR, MINUTE } from '@Constants/durations';

export const REMOTE_MODULES = ['weather', 'commute', 'news', 'markets'];
export const MODULE_IDS = [...REMOTE_MODULES, 'calendar'];

export const iso = (time) => new Date(time).toISOString();
export const ago = (ms) => iso(Date.now() - ms);

/** HH:mm on the phone's clock, today or some days on. */
export function at(time, days = 0) {
  const date = new Date();
  date.setDate(date.getDate() + days);
  date.setHours(...time.split(':').map(Number), 0, 0);
  return date.toISOString();
}

export const HOME = {
  kind: 'home',
  label: 'Home',
  addressText: '1 Example Street',
  latitude: 51.461312,
  longitude: -0.303742,
};
export const WORK = {
  kind: 'destination',
  label: 'Work',
  addressText: '2 Sample Square',
  latitude: 51.5155,
  longitude: -0.0922,
};

export const CATALOGUE = [
  ['SPX', 'S&P 500', 'index'],
  ['EURUSD', 'EUR/USD', 'fx'],
  ['GOLD', 'Gold', 'commodity'],
  ['DAX', 'DAX', 'index'],
  ['FTSE100', 'FTSE 100', 'index'],
  ['USDJPY', 'USD/JPY', 'fx'],
  ['WTI', 'Crude oil', 'commodity'],
  ['WHEAT', 'Wheat', 'commodity'],
  ['GBPUSD', 'GBP/USD', 'fx'],
  ['N225', 'Nikkei 225', 'index'],
  ['SILVER', 'Silver', 'commodity'],
].map(([symbol, displayName, kind]) => ({ symbol, displayName, kind }));

export const firstAssets = (count) =>
  CATALOGUE.slice(0, count).map((asset, position) => ({ ...asset, position }));

export const NEWS_SOURCES = [
  { id: 'daily', name: 'Daily Example', category: 'world' },
  { id: 'post', name: 'Sample Post', category: 'world' },
  { id: 'bytes', name: 'Example Bytes', category: 'technology' },
];

export const hoursFrom = (start, count) =>
  Array.from({ length: count }, (_, hour) => ({
    time: iso(Date.parse(start) + hour * HOUR),
    temp: 7 + hour,
    precipChancePct: 10,
  }));

export const forecast = (fields = {}) => ({
  latitude: 51.46,
  longitude: -0.3,
  fetchedAt: ago(0),
  currentTemp: 7,
  high: 11,
  low: 4,
  precipChancePct: 10,
  windKph: 12,
  shortForecast: 'Cloudy',
  sunrise: at('06:25'),
  sunset: at('17:55'),
  hourly: hoursFrom(at('07:00'), 24),
  ...fields,
});

export const headline = (title, fields = {}) => ({
  id: title,
  title,
  sourceName: 'Daily Example',
  category: 'world',
  url: `https://news.example/${encodeURIComponent(title)}`,
  publishedAt: ago(2 * HOUR),
  ...fields,
});

export const quote = (symbol, fields = {}) => ({
  symbol,
  price: 102,
  change: 2,
  changePct: 2,
  quotedAt: ago(MINUTE),
  ...fields,
});

/** An event as expo-calendar lists it. */
export const calendarEvent = (title, startDate, fields = {}) => ({
  id: title,
  calendarId: 'own',
  title,
  startDate,
  endDate: iso(Date.parse(startDate) + HOUR),
  allDay: false,
  status: 'confirmed',
  ...fields,
});

/** Drives to work in earlier weeks, on today's weekday at this hour. */
export const pastTrips = (durations, fields = {}) =>
  durations.map((durationSec, index) => ({
    id: `trip-${index}`,
    direction: 'toWork',
    recordedAt: ago((index + 1) * 7 * DAY),
    durationSec,
    weekday: new Date().getDay(),
    hour: new Date().getHours(),
    liveTraffic: true,
    ...fields,
  }));
