import fc from 'fast-check';

import { DAY, HOUR, MINUTE } from '@Constants/durations';

import { at } from '../../tests/support/data';
import { describeInEachZone, travelTo } from '../../tests/support/phone';
import { arrivalAt, leaveByFor } from './leaveBy';
import { leaveByWording, scheduleText } from './wording';

const SEEDED = { seed: 20270106, numRuns: 300 };
const EVERY_DAY = [0, 1, 2, 3, 4, 5, 6];

const moment = (time, days = 0) => Date.parse(at(time, days));

function cardAt(time, minutes, predictedDeparture = undefined) {
  const arrival = moment('09:00');
  const prediction = predictedDeparture && { arrival, departAt: moment(predictedDeparture) };
  const leaveBy = leaveByFor(
    arrival,
    { durationSec: minutes * 60, prediction },
    moment(time) + 30_000,
  );
  const { title, detail } = leaveByWording(leaveBy, 'h24');
  return `${title} · ${detail}`;
}

describeInEachZone(() => {
  test('it counts down with five minutes to spare, then says go, then how late', () => {
    expect(
      ['07:00', '08:02', '08:26', '08:27', '08:32', '08:33', '09:10'].map((time) =>
        cardAt(time, 28),
      ),
    ).toEqual([
      'Leave by 08:27 · for 09:00 · in 1 h 27 min',
      'Leave by 08:27 · for 09:00 · in 25 min',
      'Leave by 08:27 · for 09:00 · in 1 min',
      'Leave now · for 09:00',
      'Leave now · for 09:00',
      '1 min late · for 09:00 · if you go now',
      '38 min late · for 09:00 · if you go now',
    ]);
  });

  test('the prediction holds until leaving is 20 minutes off', () => {
    expect(cardAt('07:00', 60, '08:30')).toMatch(/^Leave by 08:25/);
    expect(cardAt('08:04', 35, '08:30')).toMatch(/^Leave by 08:25/);
    expect(cardAt('08:05', 35, '08:30')).toMatch(/^Leave by 08:20/);
    expect(cardAt('08:00', 20, '08:15')).toMatch(/^Leave by 08:10/);
  });

  test("a prediction for another day's arrival is not used", () => {
    const prediction = { arrival: moment('09:00', -1), departAt: moment('08:00', -1) };
    const { leaveAt } = leaveByFor(moment('09:00'), { durationSec: 1680, prediction }, Date.now());
    expect(leaveAt).toBe(moment('08:27'));
  });

  test('an arrival belongs to its own weekday, on either side of midnight', () => {
    const wednesdays = (arriveBy, now) => arrivalAt({ arriveBy, weekdays: [3] }, now);
    expect(wednesdays('09:00', moment('07:00'))).toBeUndefined();
    expect(wednesdays('09:00', moment('23:30'))).toBeUndefined();
    expect(wednesdays('09:00', moment('09:29', 1))).toBe(moment('09:00', 1));
    expect(wednesdays('09:00', moment('09:30', 1))).toBeUndefined();
    expect(wednesdays('00:15', moment('23:30'))).toBe(moment('00:15', 1));
    expect(wednesdays('23:55', moment('00:10', 2))).toBe(moment('23:55', 1));
  });
});

const timeOfDay = fc
  .integer({ min: 0, max: 24 * 60 - 1 })
  .map((minutes) => new Date(minutes * MINUTE).toISOString().slice(11, 16));

describe.each([
  ['Europe/London', '2026-03-29'],
  ['Europe/London', '2026-10-25'],
  ['America/Los_Angeles', '2026-11-01'],
  ['America/Santiago', '2026-09-06'],
  ['Australia/Lord_Howe', '2026-04-05'],
])('in %s, around the clock change of %s', (zone, date) => {
  beforeEach(() => travelTo(zone));
  const nearChange = fc
    .integer({ min: -DAY, max: DAY })
    .map((ms) => Date.parse(`${date}T04:00`) + ms);
  const wallTime = (instant) => new Date(instant).toTimeString().slice(0, 5);

  test('the arrival is the set time on a chosen day, and stays until it has passed', () => {
    const check = fc.property(
      timeOfDay,
      fc.subarray(EVERY_DAY),
      nearChange,
      (arriveBy, weekdays, now) => {
        const plan = { arriveBy, weekdays };
        const arrival = arrivalAt(plan, now);
        const today = new Date(now);
        if (
          weekdays.includes(today.getDay()) &&
          wallTime(now + HOUR) < arriveBy &&
          wallTime(now) < arriveBy
        ) {
          expect(arrival).toBeDefined();
        }
        if (arrival === undefined) return;
        expect(weekdays).toContain(new Date(arrival).getDay());
        // A time that the clocks skip falls an hour later.
        const skipped =
          new Date(arrival - HOUR).getTimezoneOffset() > new Date(arrival).getTimezoneOffset();
        if (!skipped) expect(wallTime(arrival)).toBe(arriveBy);
        if (now < arrival) expect(arrivalAt(plan, arrival)).toBe(arrival);
      },
    );
    fc.assert(check, SEEDED);
  });

  test('doing as the card says gets you there with five real minutes to spare', () => {
    const check = fc.property(
      timeOfDay,
      nearChange,
      fc.integer({ min: 1, max: 180 }),
      (arriveBy, now, minutes) => {
        const arrival = arrivalAt({ arriveBy, weekdays: EVERY_DAY }, now);
        fc.pre(arrival !== undefined);
        const leaveBy = leaveByFor(arrival, { durationSec: minutes * 60 }, now);
        const spare = (arrival - (now - (now % MINUTE))) / MINUTE - minutes;
        expect(leaveBy.leaveAt + (minutes + 5) * MINUTE).toBe(arrival);
        if (spare > 5) expect(leaveBy).toMatchObject({ stage: 'ahead', minutesLeft: spare - 5 });
        else if (spare >= 0) expect(leaveBy.stage).toBe('now');
        else expect(leaveBy).toMatchObject({ stage: 'late', minutesLate: -spare });
      },
    );
    fc.assert(check, SEEDED);
  });
});

test.each([
  [[1, 2, 3, 4, 5], '8:45 AM, Mon–Fri'],
  [[0, 2], '8:45 AM, Tue Sun'],
  [EVERY_DAY, '8:45 AM, every day'],
  [[], '8:45 AM, no days'],
])('the days %j read "%s"', (weekdays, text) => {
  expect(scheduleText({ arriveBy: '08:45', weekdays }, 'h12')).toBe(text);
});
