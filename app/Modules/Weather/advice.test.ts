import fc from 'fast-check';

import { HOUR, MINUTE } from '@Constants/durations';

import { at, forecast, hoursFrom } from '../../tests/support/data';
import { describeInEachZone } from '../../tests/support/phone';
import { adviceFor } from './advice';
import { outlookAt } from './outlook';
import { temperatureText } from './wording';

const GOOD = 'Good conditions to head out';

const outlookOf = (fields, now = Date.now(), loadedAt = now) =>
  outlookAt(forecast(fields), loadedAt, now);

const adviceOf = (fields, now = Date.now(), loadedAt = now, clock = 'h24') =>
  adviceFor(outlookOf(fields, now, loadedAt), now, clock);

const lineFor = (fields, clock = 'h24') => adviceOf(fields, Date.now(), Date.now(), clock).line;

const moment = (time, days = 0) => Date.parse(at(time, days));

/** Two mild, dry days from midnight, changed in the hours that `spells` name as "from-to". */
const hoursWith = (spells) =>
  hoursFrom(at('00:00'), 48).map((hour, index) => {
    const changes = Object.entries(spells).filter(([span]) => {
      const [from, to] = span.split('-').map(Number);
      return from <= index && index < to;
    });
    return Object.assign({ ...hour, temp: 8 }, ...changes.map(([, fields]) => fields));
  });

const falling = (precipKind, precipChancePct, more = {}) => ({
  precipKind,
  precipChancePct,
  ...more,
});

const UMBRELLA = 'Rain likely — take an umbrella';
const SNOW = 'Snow likely — allow extra time';
const SHOWERS = 'Possible showers later';
const FREEZING = 'Freezing — watch for ice';

const BAD_MORNINGS = [
  [
    'snow at −4° and 90%',
    { low: -4 },
    { '0-12': falling('snow', 90, { temp: -4 }) },
    [SNOW, 'until 12:00', 'Ice'],
  ],
  ['snow at 35%', {}, { '15-16': falling('snow', 35) }, ['Possible snow later', 'from 15:00']],
  [
    'freezing rain at −1° and 40%',
    { low: -1 },
    { '9-11': falling('freezingRain', 40) },
    [SHOWERS, 'from 09:00', 'Ice'],
  ],
  [
    'freezing rain in air above 0°',
    {},
    { '9-11': falling('freezingRain', 60) },
    [UMBRELLA, 'from 09:00', 'Ice'],
  ],
  [
    '43° with one hour at 30%',
    { high: 43 },
    { '17-18': falling('rain', 30) },
    [SHOWERS, 'from 17:00', 'Hot'],
  ],
  [
    'rain now at 20%',
    { sky: 'rain', shortForecast: 'Rain', precipChancePct: 20 },
    {},
    [UMBRELLA, undefined],
  ],
  ['−0.4° now with a low of 0.4°', { currentTemp: -0.4, low: 0.4 }, {}, [FREEZING, undefined]],
  [
    'a gale this afternoon',
    {},
    { '14-18': { windKph: 55 } },
    ['Strong winds expected', 'from 14:00'],
  ],
  [
    'a windy storm',
    {},
    { '16-18': falling('storm', 70, { windKph: 40 }) },
    [UMBRELLA, 'from 16:00', 'Wind', 'Storm'],
  ],
  [
    'rain that turns to snow',
    {},
    { '7-10': falling('rain', 80), '10-14': falling('snow', 80) },
    [UMBRELLA, 'until 14:00', 'Snow'],
  ],
  [
    'rain with a lull',
    {},
    { '7-9': falling('rain', 80), '16-18': falling('rain', 80) },
    [UMBRELLA, 'until 18:00'],
  ],
  [
    'rain that is over, and rain tomorrow',
    {},
    { '0-7': falling('rain', 90), '24-30': falling('rain', 90) },
    [GOOD, undefined],
  ],
];

const summaryOf = ({ line, when, tags }) => [line, when, ...tags];

describeInEachZone(() => {
  test('each advice line starts exactly at its threshold', () => {
    const lines = [
      [{ precipChancePct: 50 }, 'Rain likely — take an umbrella'],
      [{ precipChancePct: 49 }, 'Possible showers later'],
      [{ precipChancePct: 30 }, 'Possible showers later'],
      [{ precipChancePct: 29 }, GOOD],
      [{ low: 0 }, 'Freezing — watch for ice'],
      [{ low: 0.1 }, GOOD],
      [{ high: 32 }, 'Hot day — carry water'],
      [{ high: 31.9 }, GOOD],
      [{ windKph: 40 }, 'Strong winds expected'],
      [{ windKph: 39.9 }, GOOD],
      [{ sunrise: at('07:01') }, 'Dark start — sunrise at 07:01'],
      [{ sunrise: new Date().toISOString() }, GOOD],
    ];
    expect(lines.map(([fields]) => [fields, lineFor(fields)])).toEqual(lines);
  });

  test('the first matching line wins', () => {
    const conditions = [
      { precipChancePct: 50 },
      { precipChancePct: 30 },
      { low: -6 },
      { high: 35 },
      { windKph: 60 },
      { sunrise: at('08:00') },
    ];
    const firstWords = conditions.map(
      (_, first) => lineFor(Object.assign({}, ...conditions.slice(first).reverse())).split(' ')[0],
    );
    expect(firstWords).toEqual(['Rain', 'Possible', 'Freezing', 'Hot', 'Strong', 'Dark']);
  });

  test('a missing value matches nothing, and polar night names no sunrise', () => {
    const unknown = { precipChancePct: null, low: null, high: null, windKph: null, sunrise: null };
    expect(lineFor(unknown)).toBe(GOOD);
    expect(lineFor({ ...unknown, polar: 'day' })).toBe(GOOD);
    expect(lineFor({ ...unknown, polar: 'night' })).toBe('Dark start — no sunrise today');
  });

  test("sunrise is on the place's own clock, also in a half-hour zone", () => {
    const inKolkata = { sunrise: '2026-03-11T00:20:00Z', sunriseUtcOffsetMin: 330 };
    expect(lineFor(inKolkata, 'h12')).toBe('Dark start — sunrise at 5:50 AM');
  });

  test.each(BAD_MORNINGS)('%s', (_name, fields, spells, expected) => {
    expect(summaryOf(adviceOf({ ...fields, hourly: hoursWith(spells) }))).toEqual(expected);
  });

  test("at 21:00 it looks past midnight, on the user's clock", () => {
    const fields = { hourly: hoursWith({ '28-34': falling('snow', 95) }) };
    const now = moment('21:00');
    expect(summaryOf(adviceOf(fields, now))).toEqual([SNOW, 'from 04:00']);
    expect(adviceOf(fields, now, now, 'h12').when).toBe('from 4 AM');
  });

  test('the hours start at the running one, and shrink as a forecast runs out', () => {
    const fields = { hourly: hoursFrom(at('00:00'), 24) };
    const times = (time) => outlookOf(fields, moment(time)).hours.map((hour) => hour.time);
    expect([times('07:59')[0], times('08:00')[0]]).toEqual([at('07:00'), at('08:00')]);
    expect(times('22:30')).toEqual([at('22:00'), at('23:00')]);
  });

  test("last night's forecast gives this morning's own day, or leaves it out", () => {
    const lastNight = { high: 35, low: -9, precipChancePct: 90, hourly: hoursWith({}) };
    const [now, loadedAt] = [moment('06:00', 1), moment('21:00')];
    expect(outlookOf(lastNight, now, loadedAt).high).toBeUndefined();
    expect(adviceOf(lastNight, now, loadedAt).line).toBe(GOOD);

    const daily = [{ date: '2026-03-11', high: 12, low: 3, sunrise: at('06:22', 1) }];
    expect(outlookOf({ ...lastNight, daily }, now, loadedAt)).toMatchObject({ temp: 8, high: 12 });
    expect(adviceOf({ ...lastNight, daily }, now, loadedAt).line).toMatch(/sunrise at 06:22$/);
  });

  test('the last hours of a forecast call no day good, and after them there is nothing', () => {
    const fields = { hourly: hoursWith({}) };
    expect(adviceOf(fields, moment('21:00', 1), Date.now())).toBeUndefined();
    expect(outlookOf(fields, moment('00:00', 2), Date.now())).toBeUndefined();
    expect(outlookOf(fields, moment('07:00', -1), Date.now())).toBeUndefined();
  });

  test('a clear sky is a moon between sunset and sunrise', () => {
    const icons = ['06:24', '06:26', '17:56'].map(
      (time) => outlookOf({ sky: 'clear' }, moment(time)).icon,
    );
    expect(icons).toEqual(['moon', 'sunny', 'moon']);
  });
});

test('at any age, the words agree with each other and with the hour that is running', () => {
  const sky = fc.constantFrom(
    { sky: 'clear', precipChancePct: 5 },
    { sky: 'cloudy', ...falling('snow', 35) },
    { sky: 'rain', ...falling('rain', 70) },
    { sky: 'snow', ...falling('snow', 70) },
    { sky: 'thunder', ...falling('storm', null) },
  );
  const hours = fc.array(fc.tuple(sky, fc.integer({ min: -5, max: 36 })), {
    minLength: 36,
    maxLength: 36,
  });
  const check = fc.property(
    hours,
    fc.integer({ min: 31, max: 30 * 60 - 1 }),
    (drawn, minutesOld) => {
      const hourly = hoursFrom(at('07:00'), 36).map((hour, index) => ({
        ...hour,
        ...drawn[index][0],
        temp: drawn[index][1],
      }));
      const loadedAt = moment('07:00');
      const now = loadedAt + minutesOld * MINUTE;
      const running = hourly[Math.floor((now - loadedAt) / HOUR)];
      const outlook = outlookOf({ hourly, currentTemp: 99 }, now, loadedAt);
      const { line, when, tags } = adviceFor(outlook, now, 'h24');

      expect(outlook.temp).toBe(running.temp);
      const dueLine = { Rain: UMBRELLA, Thunderstorm: UMBRELLA, Snow: SNOW }[outlook.text];
      if (dueLine) expect([line, when?.startsWith('from') ?? false]).toEqual([dueLine, false]);
      if (running.temp <= 0) expect(line === FREEZING).not.toBe(tags.includes('Ice'));
      if (line === GOOD) expect(tags).toEqual([]);
    },
  );
  fc.assert(check, { seed: 20270106, numRuns: 200 });
});

test.each([
  [-0.3, 'C', '0°'],
  [-17.9, 'F', '0°'],
  [-0.5, 'C', '−1°'],
  [0, 'F', '32°'],
  [-40, 'F', '−40°'],
  [null, 'C', '–'],
])('%p °C in %s reads %s', (celsius, unit, text) => {
  expect(temperatureText(celsius, unit)).toBe(text);
});
