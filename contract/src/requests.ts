// What the API accepts. Messages follow the field's name and never repeat its value.
import * as z from 'zod';

import { HISTORY_RANGES, MAX_WATCHED_ASSETS, timeOfDaySchema, TRAVEL_MODES } from './replies';

const DECIMAL = /^[+-]?(\d+\.?\d*|\.\d+)(e[+-]?\d+)?$/i;

const text = (maxLength: number) =>
  z
    .string({ error: ({ input }) => (input === undefined ? 'is required' : 'must be one text') })
    .trim()
    .max(maxLength, `must be at most ${maxLength} characters`);

const requiredText = (maxLength: number) => text(maxLength).min(1, 'is required');

const isWithin = (digits: string, limit: number) =>
  DECIMAL.test(digits) && Math.abs(Number(digits)) <= limit;

const degrees = (limit: number) =>
  text(40)
    .refine((digits) => isWithin(digits, limit), `must be a number from -${limit} to ${limit}`)
    .transform(Number);

const point = text(80)
  .transform((pair) => pair.split(',').map((part) => part.trim()))
  .refine(
    ([lat = '', lon = '', ...rest]) => isWithin(lat, 90) && isWithin(lon, 180) && !rest.length,
    'must be "lat,lon" in degrees, such as 51.45,-0.97',
  )
  .transform(([lat, lon]) => ({ lat: Number(lat), lon: Number(lon) }));
export type Point = z.output<typeof point>;

const splitList = (list: string) =>
  list
    .split(',')
    .map((item) => item.trim())
    .filter(Boolean);

const idList = text(8000).toLowerCase().transform(splitList).prefault('');

export const weatherQuery = z.object({ lat: degrees(90), lon: degrees(180) });

const moment = text(40)
  .toUpperCase()
  // A space may stand for the T, and a "+" that was not escaped arrives as one.
  .transform((typed) => typed.replace(/^(.{10}) /, '$1T').replace(' ', '+'))
  .transform((typed) => typed.replace(/(T\d\d:\d\d)(?!:)/, '$1:00'))
  .pipe(
    z.iso.datetime({
      offset: true,
      error: 'must be a date and time with a zone, such as 2027-01-06T09:00Z',
    }),
  )
  .transform(Date.parse);

export const routeQuery = z.object({
  from: point,
  to: point,
  mode: text(40)
    .toLowerCase()
    .pipe(z.enum(TRAVEL_MODES, `must be one of ${TRAVEL_MODES.join(', ')}`))
    .prefault('drive'),
  arriveBy: moment.optional(),
});
export type RouteQuery = z.output<typeof routeQuery>;

export const newsQuery = z
  .object({ categories: idList, sources: idList })
  .refine(({ categories, sources }) => categories.length + sources.length > 0, {
    path: ['categories'],
    error: 'is required',
  });
export type NewsQuery = z.output<typeof newsQuery>;

export const quotesQuery = z.object({
  symbols: text(400)
    .toUpperCase()
    .transform(splitList)
    .refine(
      ({ length }) => length >= 1 && length <= MAX_WATCHED_ASSETS,
      `must list 1 to ${MAX_WATCHED_ASSETS} symbols`,
    ),
});

export const historyQuery = z.object({
  symbol: requiredText(40).toUpperCase(),
  range: text(40)
    .toUpperCase()
    .pipe(z.enum(HISTORY_RANGES, `must be one of ${HISTORY_RANGES.join(', ')}`)),
});

export const assetsQuery = z.object({
  q: text(200).default(''),
  scope: text(40)
    .toLowerCase()
    .pipe(z.enum(['catalogue', 'provider'], 'must be catalogue or provider'))
    .optional(),
});

export const placesQuery = z.object({ q: requiredText(200) });

export const deviceParams = z.object({ id: z.string() });

/** Each format holds native memory that the collector does not count, so a zone is tried once. */
const knownZones = new Set<string>();

function isTimeZone(name: string) {
  const timeZone = name.toLowerCase();
  try {
    if (!knownZones.has(timeZone)) new Intl.DateTimeFormat('en', { timeZone });
    knownZones.add(timeZone);
    return true;
  } catch {
    return false;
  }
}

export const scheduleBody = z.object(
  {
    time: text(40).refine(
      (time) => timeOfDaySchema.safeParse(time).success,
      'must be HH:mm, such as 07:00',
    ),
    timeZone: text(64).refine(isTimeZone, 'must be an IANA zone, such as Europe/London'),
  },
  'must be a JSON object with time and timeZone',
);
export type Schedule = z.output<typeof scheduleBody>;
