import { at, forecast, hoursFrom } from '../../tests/support/data';
import { describeInEachZone } from '../../tests/support/phone';
import { adviceFor, nextTwelveHours, skyIcon, temperatureText } from './rules';

const GOOD = 'Good conditions to head out';

const lineFor = (fields, clock = 'h24') => adviceFor(forecast(fields), Date.now(), clock).line;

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

  test('the strip starts at the running hour, and shrinks as a forecast runs out', () => {
    const weather = forecast({ hourly: hoursFrom(at('00:00'), 24) });
    const strip = (time) => nextTwelveHours(weather, Date.parse(at(time))).map((hour) => hour.time);
    expect(strip('07:59')).toEqual(hoursFrom(at('07:00'), 12).map(({ time }) => time));
    expect(strip('08:00')[0]).toBe(at('08:00'));
    expect(strip('22:30')).toEqual([at('22:00'), at('23:00')]);
  });

  test('a clear sky is a moon between sunset and sunrise', () => {
    const icons = ['06:24', '06:26', '17:56'].map((time) =>
      skyIcon(forecast({ sky: 'clear' }), Date.parse(at(time))),
    );
    expect(icons).toEqual(['moon', 'sunny', 'moon']);
  });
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
