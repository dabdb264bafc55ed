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
    },
    daily: {
      time: days,
      temperature_2m_max: [21, 22, 23],
      temperature_2m_min: [11, 12, 13],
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

test('a snapshot has the day, 24 hours from the current one, and the credit', async (t) => {
  const { body } = await weatherFor(t, '2026-07-06T07:20+02:00', forecast());
  weatherSchema.parse(body);
  assert.deepEqual(pick(body, 'currentTemp', 'high', 'low', 'windKph'), [12.5, 21, 11, 18]);
  assert.deepEqual(pick(body, 'shortForecast', 'sky'), ['Overcast', 'cloudy']);
  assert.deepEqual(pick(body, 'sunrise', 'sunriseUtcOffsetMin'), ['2026-07-06T04:00:00.000Z', 120]);
  assert.equal(body.hourly.length, 24);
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
  assert.equal(body.high, 22);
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

for (const [name, reply, expected] of [
  ['snow now', { current: { weather_code: 73 }, code: () => 73 }, 'Snow'],
  ['snow this afternoon', { code: (hour) => (hour === 15 ? 73 : 3) }, 'Snow later'],
  ['snow tomorrow', { code: (hour) => (hour > 24 ? 73 : 3) }, 'Overcast'],
  ['an unknown code', { current: { weather_code: 42 } }, 'No forecast'],
]) {
  test(`the short forecast for ${name} is "${expected}"`, async (t) => {
    const { body } = await weatherFor(t, '2026-07-06T07:20Z', forecast(reply));
    assert.equal(body.shortForecast, expected);
  });
}

test('missing values stay null, and the hour stands in for the current temperature', async (t) => {
  const current = { temperature_2m: null, wind_speed_10m: null };
  const reply = forecast({ current, chance: () => null });
  reply.daily.temperature_2m_min = [null, null, null];
  const { body } = await weatherFor(t, '2026-07-06T07:20+02:00', reply);
  assert.deepEqual(pick(body, 'currentTemp', 'windKph', 'precipChancePct', 'low'), [
    7,
    null,
    null,
    null,
  ]);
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
