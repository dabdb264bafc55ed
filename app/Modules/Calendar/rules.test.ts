import { HOUR } from '@Constants/durations';

import { at } from '../../tests/support/data';
import { describeInEachZone, travelTo } from '../../tests/support/phone';
import { closedRows, dayAround, todaysEvents } from './rules';
import { highlightOf } from './wording';

const event = (title, start, end) => ({ eventId: title, title, start, end, allDay: false });
const listed = (events) =>
  todaysEvents(events, Date.now()).map(({ title, allDay }) =>
    allDay ? `All day: ${title}` : title,
  );

describeInEachZone(() => {
  test('an event is listed if any of it falls between local midnights', () => {
    const events = [
      event('Ends at midnight', at('23:00', -1), at('00:00')),
      event('Last minute', at('23:59'), at('01:00', 1)),
      event('Tomorrow', at('00:00', 1), at('01:00', 1)),
      event('No length', at('00:00'), at('00:00')),
      event('From last night', at('23:00', -1), at('00:01')),
    ];
    expect(listed(events)).toEqual(['From last night', 'No length', 'Last minute']);
  });

  test('24 hours or longer is all day, and comes first', () => {
    const events = [
      event('Shift', at('09:00', -1), at('08:59')),
      event('On call', at('18:00'), at('18:00', 1)),
      event('Trip', at('09:00', -1), at('17:00', 3)),
    ];
    expect(listed(events)).toEqual(['All day: Trip', 'All day: On call', 'Shift']);
  });

  test('the highlight is the coming event, then one that is on, then an all-day one', () => {
    const events = todaysEvents(
      [
        event('Trip', at('00:00'), at('00:00', 2)),
        event('Focus', at('06:30'), at('17:00')),
        event('Lunch', at('12:00'), at('13:00')),
      ],
      Date.now(),
    );
    const highlights = ['07:00', '13:00', '17:00'].map((time) =>
      Object.values(highlightOf(events, Date.parse(at(time)), 'h24')).join(' '),
    );
    expect(highlights).toEqual(['12:00 Lunch', 'Until 17:00 Focus', 'All day Trip']);
  });

  test('finished events give up their rows first, and the next event always has one', () => {
    const hourly = [8, 9, 10, 11, 12, 13, 14, 15, 16].map((hour) =>
      event(hour, at(`${hour}:00`), at(`${hour}:30`)),
    );
    const rowsAt = (time, events) =>
      closedRows(todaysEvents(events, Date.now()), Date.parse(at(time))).map(({ title }) => title);
    expect(rowsAt('07:00', hourly)).toEqual([8, 9, 10, 11, 12, 13]);
    expect(rowsAt('09:45', hourly)).toEqual([10, 11, 12, 13, 14, 15]);
    expect(rowsAt('14:45', hourly)).toEqual([11, 12, 13, 14, 15, 16]);
    const trips = [...'ABCDEFG'].map((title) => event(title, at('00:00'), at('00:00', 2)));
    expect(rowsAt('14:45', [...trips, ...hourly])).toEqual([...'ABCDE', 15]);
  });
});

test.each([
  ['America/Los_Angeles', '2026-03-08', 23],
  ['Europe/London', '2026-10-25', 25],
  ['Pacific/Auckland', '2026-04-05', 25],
  ['America/Santiago', '2026-09-06', 23],
])('in %s, %s has %i hours', (zone, day, hours) => {
  travelTo(zone);
  const { start, end } = dayAround(Date.parse(`${day}T12:00`));
  expect(end - start).toBe(hours * HOUR);
});
