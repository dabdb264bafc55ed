import type { DeviceEvent } from '@Types/calendar';
import { countText } from '@Utils/lists';
import { minutesUntil, spanText } from '@Utils/span';
import { capitalise } from '@Utils/text';
import { type Clock, millis, timeText } from '@Utils/time';

import { beganEarlier, isFinished, nextToStart } from './rules';

export const NO_EVENTS = 'Nothing on today';

export const titleOf = ({ title }: DeviceEvent) => title?.trim() || '(No title)';

export const endText = ({ end }: DeviceEvent, clock: Clock) => `until ${timeText(end, clock)}`;

/** Yesterday's start would read as tonight's, so an event from then gives its end. */
export function startText(event: DeviceEvent, now: number, clock: Clock) {
  if (event.allDay) return 'All day';
  return beganEarlier(event, now)
    ? capitalise(endText(event, clock))
    : timeText(event.start, clock);
}

export function countdownText(events: DeviceEvent[], now: number) {
  const next = nextToStart(events, now);
  return next && `next in ${spanText(minutesUntil(millis(next.start), now))}`;
}

/** The next event to start, or else one that is under way, or else one that lasts all day. */
export function highlightOf(events: DeviceEvent[], now: number, clock: Clock) {
  const next = nextToStart(events, now);
  if (next) return { time: timeText(next.start, clock), title: titleOf(next) };
  const current = events.filter((event) => !isFinished(event, now));
  const underWay = current.find(({ allDay }) => !allDay);
  if (underWay) return { time: capitalise(endText(underWay, clock)), title: titleOf(underWay) };
  return current[0] && { time: 'All day', title: titleOf(current[0]) };
}

export function agendaSentence(events: DeviceEvent[], now: number, clock: Clock) {
  if (events.length === 0) return NO_EVENTS;
  const count = `${countText(events.length, 'event')} today`;
  const highlight = highlightOf(events, now, clock);
  if (!highlight) return `${count}, none left`;
  return `${count}, ${countdownText(events, now) ?? 'now'}: ${highlight.title}, ${highlight.time}`;
}
