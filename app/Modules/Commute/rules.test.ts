import { DAY } from '@Constants/durations';

import { ago, at, pastTrips } from '../../tests/support/data';
import { describeInEachZone } from '../../tests/support/phone';
import {
  congestionOf,
  delayText,
  directionAt,
  etaMinutes,
  halfDayOf,
  sampleOf,
  usualSeconds,
} from './rules';

const usualOf = (samples) =>
  usualSeconds(
    samples.map((sample) => ({ mode: 'drive', ...sample })),
    'toWork',
    'drive',
    Date.now(),
  );
const drive = { direction: 'toWork', mode: 'drive', durationSec: 900, liveTraffic: true };
const moment = (time, days = 0) => Date.parse(at(time, days));

describeInEachZone(() => {
  test('the usual time is the median of at least three samples', () => {
    expect(usualOf(pastTrips([900, 1000]))).toBeNull();
    expect(usualOf(pastTrips([5000, 900, 1000]))).toBe(1000);
    expect(usualOf(pastTrips([5000, 900, 1100, 1000]))).toBe(1050);
  });

  test('a sample counts only for a like trip in the last eight weeks', () => {
    const counts = (fields) =>
      usualOf([...pastTrips([900, 900]), ...pastTrips([900], fields)]) !== null;
    const cases = [
      [{ hour: 5 }, false],
      [{ hour: 6 }, true],
      [{ hour: 8 }, true],
      [{ hour: 9 }, false],
      [{ weekday: 3 }, false],
      [{ direction: 'toHome' }, false],
      [{ liveTraffic: false }, false],
      [{ mode: 'bike' }, false],
      [{ recordedAt: at('06:30') }, false],
      [{ recordedAt: at('07:00', 7) }, false],
      [{ recordedAt: ago(56 * DAY) }, true],
      [{ recordedAt: ago(56 * DAY + 1) }, false],
    ];
    expect(cases.map(([fields]) => [fields, counts(fields)])).toEqual(cases);
  });

  test('a day of many looks at a jam weighs no more than any other day', () => {
    const jam = pastTrips(Array(20).fill(3600), { recordedAt: at('07:00', -28) });
    expect(usualOf([...pastTrips([1800, 1800, 1800]), ...jam])).toBe(1800);
  });

  test("a sample takes the phone's weekday and hour", () => {
    expect(sampleOf(drive, moment('00:10'))).toMatchObject({ weekday: 2, hour: 0 });
    expect(sampleOf(drive, moment('23:50'))).toMatchObject({ weekday: 2, hour: 23 });
  });

  test('the direction turns at noon and midnight, where a swap ends', () => {
    const moments = [
      moment('00:00'),
      moment('11:59'),
      moment('12:00'),
      moment('23:59'),
      moment('00:00', 1),
    ];
    const directions = (swappedIn) => moments.map((now) => directionAt(now, swappedIn)).join(' ');
    expect(directions(undefined)).toBe('toWork toWork toHome toHome toWork');
    expect(directions(halfDayOf(moment('07:00')))).toBe('toHome toHome toHome toHome toWork');
    expect(directions(halfDayOf(moment('18:00')))).toBe('toWork toWork toWork toWork toWork');
  });
});

test.each([
  [1020, 'Clear', '−3 min'],
  [1190, 'Clear', 'As usual'],
  [1319, 'Clear', '+2 min'],
  [1320, 'Moderate', '+2 min'],
  [1560, 'Moderate', '+6 min'],
  [1561, 'Heavy', '+6 min'],
])('%i s against a usual 1,200 s is %s, %s', (etaSec, badge, delay) => {
  expect([congestionOf(etaSec, 1200), delayText(etaSec, 1200)]).toEqual([badge, delay]);
});

test('a drive takes whole minutes, and at least one', () => {
  expect([0, 89, 90].map(etaMinutes)).toEqual([1, 1, 2]);
});
