import { weatherSchema } from '@morning-board/contract';
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { HOUR, MINUTE } from '../src/util/time';
import { fakeClock, pick, startBoard, unix } from './harness';

// The day must be the place's own, so the server lives far from every place below.
process.env.TZ = 'Pacific/Kiritimati';

/** Three days from `midnight`, cut with that midnight's offset throughout, as Open-Meteo does. */
function forecast({
  timezone = 'Europe/Berlin',
  midnight = '2026-07-06T00:00+02:00',
  current = {},
  chance = () => 0,
  code = () => 3,
  temp = (hour) => hour,
  wind = () => 18,
  sun = [6, 20],
} = {}) {
  const start = unix(midnight);
  const hours = Array.from({ length: 72 }, (_, hour) => hour);
  const days = [0, 1, 2].map((day) => start + day * 86400);
  return {
    timezone,
    utc_offset_seconds: unix(`${midnight.slice(0, 16)}Z`) - start,
    current: { temperature_2m: 12.5, weather_code: 3, wind_speed_10m: 18, ...current },
    hourly: {
      time: hours.map((hour) => start + hour * 3600),
      temperature_2m: hours.map(temp),
      precipitation_probability: hours.map(chance),
      weather_code: hours.map(code),
      apparent_temperature: hours.map((hour) => hour - 4),
      wind_speed_10m: hours.map(wind),
    },
    daily: {
      time: days,
      sunrise: days.map((day) => day + sun[0] * 3600),
      sunset: days.map((day) => day + sun[1] * 3600),
    },
  };
}

async function weatherFor(t, now, body, status = 200) {
  fakeClock(t, now);
  const { providers, get } = await startBoard(t);
  providers.set('weather', { status, body });
  return get('/weather?lat=52.52&lon=13.4');
}

test('a snapshot has the day, 36 hours from the current one, and the credit', async (t) => {
  const { body } = await weatherFor(t, '2026-07-06T07:20+02:00', forecast());
  weatherSchema.parse(body);
  assert.deepEqual(pick(body, 'currentTemp', 'high', 'low', 'windKph'), [12.5, 23, 0, 18]);
  assert.equal(body.feelsLike, 8.5);
  assert.deepEqual(pick(body, 'shortForecast', 'sky'), ['Overcast', 'cloudy']);
  assert.deepEqual(pick(body, 'sunrise', 'sunriseUtcOffsetMin'), ['2026-07-06T04:00:00.000Z', 120]);
  assert.equal(body.hourly.length, 36);
  assert.deepEqual(pick(body.hourly[0], 'time', 'temp'), ['2026-07-06T05:00:00.000Z', 7]);
  assert.match(body.credit.text, /Open-Meteo/);
});

test('the chance of rain is the highest over the rest of the local day', async (t) => {
  // Each row covers the hour before it: 7 is past, 24 ends at midnight, 25 is tomorrow.
  const chance = (hour) => ({ 7: 90, 8: 20, 24: 45, 25: 100 })[hour] ?? 0;
  const { body } = await weatherFor(t, '2026-07-06T07:20+02:00', forecast({ chance }));
  assert.equal(body.precipChancePct, 45);
  assert.equal(body.hourly[0].precipChancePct, 20);
});

test('the night the clocks go back has 02:00 twice and no hour missing', async (t) => {
  const reply = forecast({ midnight: '2026-10-24T00:00+02:00' });
  const { body } = await weatherFor(t, '2026-10-24T22:00+02:00', reply);
  const wallHours = body.hourly
    .slice(0, 12)
    .map(({ time, utcOffsetMin }) => new Date(Date.parse(time) + utcOffsetMin * MINUTE))
    .map((wall) => wall.getUTCHours());
  assert.deepEqual(wallHours, [22, 23, 0, 1, 2, 2, 3, 4, 5, 6, 7, 8]);
});

test('a 25-hour day counts its last hour', async (t) => {
  const chance = (hour) => ({ 25: 70, 26: 100 })[hour] ?? 0;
  const reply = forecast({ midnight: '2026-10-25T00:00+02:00', chance });
  const { body } = await weatherFor(t, '2026-10-25T01:30+02:00', reply);
  assert.equal(body.precipChancePct, 70);
  assert.equal(body.sunriseUtcOffsetMin, 60);
});

test('a half-hour zone starts its day at its own midnight', async (t) => {
  const reply = forecast({ timezone: 'Asia/Kolkata', midnight: '2026-07-05T00:00+05:30' });
  const { body } = await weatherFor(t, '2026-07-06T00:10+05:30', reply);
  assert.deepEqual(pick(body, 'low', 'high'), [24, 47]);
  assert.deepEqual(pick(body.hourly[0], 'time', 'utcOffsetMin'), ['2026-07-05T18:30:00.000Z', 330]);
});

test('a zone that the runtime does not know keeps the offset that came with it', async (t) => {
  const { body } = await weatherFor(t, '2026-07-06T07:20Z', forecast({ timezone: 'New/Zone' }));
  assert.equal(body.hourly[0].utcOffsetMin, 120);
});

for (const [polar, sun] of Object.entries({ night: [0, 0], day: [0, 24] })) {
  test(`polar ${polar} has no sunrise`, async (t) => {
    const { body } = await weatherFor(t, '2026-07-06T07:20Z', forecast({ sun }));
    assert.deepEqual(pick(body, 'polar', 'sunrise', 'sunset'), [polar, null, null]);
  });
}

test('late in the day the chance looks 12 hours ahead, and the next day comes along', async (t) => {
  const chance = (hour) => ({ 29: 95, 34: 100 })[hour] ?? 0;
  const reply = forecast({ chance, code: (hour) => (hour === 29 ? 73 : 3) });
  const { body } = await weatherFor(t, '2026-07-06T21:00+02:00', reply);
  assert.equal(body.precipChancePct, 95);
  assert.deepEqual(pick(body.hourly[7], 'time', 'precipKind', 'sky'), [
    '2026-07-07T02:00:00.000Z',
    'snow',
    'snow',
  ]);
  assert.deepEqual(body.daily[1], {
    date: '2026-07-07',
    high: 47,
    low: 24,
    sunrise: '2026-07-07T04:00:00.000Z',
    sunset: '2026-07-07T18:00:00.000Z',
    sunriseUtcOffsetMin: 120,
  });
});

for (const firstRow of ['2026-07-05', '2026-07-06']) {
  test(`near the date line, rows from ${firstRow} give the sun of the place's today`, async (t) => {
    const midnight = `${firstRow}T00:00+13:00`;
    const reply = forecast({ timezone: 'Pacific/Apia', midnight, sun: [24 + 7, 24 + 18] });
    const { body } = await weatherFor(t, '2026-07-06T12:00+13:00', reply);
    assert.deepEqual(pick(body, 'sunrise', 'sunset').map(unix), [
      unix('2026-07-06T07:00+13:00'),
      unix('2026-07-06T18:00+13:00'),
    ]);
  });
}

test('what is falling now is certain, whatever chance the hour was given', async (t) => {
  const reply = forecast({ current: { weather_code: 61 }, chance: () => 20 });
  const { body } = await weatherFor(t, '2026-07-06T07:20Z', reply);
  assert.deepEqual(pick(body, 'shortForecast', 'precipChancePct'), ['Rain', 100]);
  assert.deepEqual(
    body.hourly.slice(0, 2).map((hour) => pick(hour, 'precipChancePct', 'precipKind')),
    [
      [100, 'rain'],
      [20, undefined],
    ],
  );
});

for (const [name, code, chance, temp, expected] of [
  ['a storm at 0%', 95, 0, 20, ['cloudy', undefined, 0]],
  ['a storm at 60%', 95, 60, 20, ['thunder', 'storm', 60]],
  ['freezing rain at 40%', 66, 40, -1, ['cloudy', 'freezingRain', 40]],
  ['cloud at 80% and −4°', 3, 80, -4, ['snow', 'snow', 80]],
  ['sun at 30%', 0, 30, 20, ['clear', 'rain', 30]],
  ['rain from a model without chances', 63, null, 9, ['rain', 'rain', 100]],
]) {
  test(`coming hours of ${name} leave the sky now as it is`, async (t) => {
    const reply = forecast({ code: () => code, chance: () => chance, temp: () => temp });
    const { body } = await weatherFor(t, '2026-07-06T07:20Z', reply);
    assert.equal(body.shortForecast, 'Overcast');
    const hour = body.hourly[3];
    assert.deepEqual([hour.sky, hour.precipKind, body.precipChancePct], expected);
  });
}

test('missing values stay null, and the hour stands in for the current temperature', async (t) => {
  const current = { temperature_2m: null, wind_speed_10m: null, weather_code: 42 };
  const reply = forecast({ current, chance: () => null, wind: () => null });
  delete reply.hourly.apparent_temperature;
  const { body } = await weatherFor(t, '2026-07-06T07:20+02:00', reply);
  assert.deepEqual(pick(body, 'currentTemp', 'shortForecast'), [7, 'No forecast']);
  assert.deepEqual(pick(body, 'windKph', 'precipChancePct', 'feelsLike'), [null, null, null]);
});

for (const [name, reply, providerStatus, status] of [
  ['no temperature', forecast({ current: { temperature_2m: null }, temp: () => null }), 200, 404],
  ['nothing but null days', { daily: { temperature_2m_max: [null] } }, 200, 404],
  ['"no data"', { error: true, reason: 'No data is available for this location' }, 400, 404],
  ['another refusal', { error: true, reason: 'Cannot initialize a variable' }, 400, 502],
  ['a missing page', 'Not found', 404, 502],
  ['another day', forecast({ midnight: '2026-01-01T00:00+01:00' }), 200, 502],
  ['Fahrenheit', { ...forecast(), current_units: { temperature_2m: '°F' } }, 200, 502],
]) {
  test(`a reply with ${name} is a ${status}`, async (t) => {
    assert.equal((await weatherFor(t, '2026-07-06T07:20Z', reply, providerStatus)).status, status);
  });
}

test('neighbours share one call, made with rounded coordinates and the key', async (t) => {
  fakeClock(t);
  const { providers, get } = await startBoard(t, { environment: { OPEN_METEO_KEY: 'paid' } });
  await get('/weather?lat=51.45123&lon=-0.00123');
  await get('/weather?lat=51.44901&lon=0.00111');
  assert.equal(providers.calls('weather'), 1);
  const query = Object.fromEntries(providers.lastCall('weather').url.searchParams);
  assert.deepEqual(pick(query, 'latitude', 'longitude', 'apikey'), ['51.45', '0', 'paid']);
  const variables = pick(query, 'current', 'hourly', 'daily').flatMap((list) => list.split(','));
  assert.ok(variables.length <= 10, 'more variables would count as more than one call');
});

test('a snapshot is not served past the end of its hour', async (t) => {
  const clock = fakeClock(t, '2026-07-06T23:58Z');
  const { get } = await startBoard(t);
  const firstHour = async () =>
    Date.parse((await get('/weather?lat=51&lon=0')).body.hourly[0].time);
  const before = await firstHour();
  clock.advance(3 * MINUTE);
  assert.equal(await firstHour(), before + HOUR);
});
