import { HOUR } from '@Constants/durations';

import { at } from '../../tests/support/data';
import { describeInEachZone, travelTo } from '../../tests/support/phone';
import { dayAround, nextEvent, todaysEvents } from './rules';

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

  test('the next event is the one that is on, then the coming one, then an all-day one', () => {
    const events = todaysEvents(
      [
        event('Trip', at('00:00'), at('00:00', 2)),
        event('Run', at('06:30'), at('07:30')),
        event('Lunch', at('12:00'), at('13:00')),
      ],
      Date.now(),
    );
    const titles = ['07:29', '07:30', '13:00'].map(
      (time) => nextEvent(events, Date.parse(at(time))).title,
    );
    expect(titles).toEqual(['Run', 'Lunch', 'Trip']);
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
