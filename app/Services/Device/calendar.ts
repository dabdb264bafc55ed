import {
  AttendeeStatus,
  EntityTypes,
  type ExpoCalendar,
  type ExpoCalendarEvent,
  getCalendarPermissions,
  getCalendars,
  listEvents,
  requestCalendarPermissions,
} from 'expo-calendar';
import { PermissionsAndroid, Platform } from 'react-native';

import { DAY } from '@Constants/durations';
import type { DeviceCalendar, DeviceEvent } from '@Types/calendar';
import type { Permission } from '@Types/permission';

const isAndroid = Platform.OS === 'android';
/** Android's spelling and iOS's. The library's `EventStatus` has only the first. */
const CANCELLED: string[] = ['canceled', 'cancelled'];
const READ_CALENDAR = 'android.permission.READ_CALENDAR';

// Expo's own calls demand write access on Android, which reading does not need.
const androidPermission: Permission = {
  check: async () => ({
    granted: await PermissionsAndroid.check(READ_CALENDAR),
    canAskAgain: true,
  }),
  async ask() {
    const answer = await PermissionsAndroid.request(READ_CALENDAR);
    return { granted: answer === 'granted', canAskAgain: answer !== 'never_ask_again' };
  },
};

const iosPermission: Permission = {
  check: () => getCalendarPermissions(),
  ask: () => requestCalendarPermissions(),
};

/** Android writes dates in the digits of the phone's language, such as ۲۰۲۷ or ২০২৭. */
const withLatinDigits = (text: string) =>
  text.replace(/[^ -~]/g, (digit) => {
    const code = digit.charCodeAt(0);
    // A script's zero starts a row of 16 code points, except in India's, where it is the seventh.
    const isIndic = code >= 0x0900 && code < 0x0e00;
    return String((code % 16) - (isIndic ? 6 : 0));
  });

/** Throws for a date that cannot be read. */
function localInstant(instant: string | Date, allDay: boolean): string {
  const date = new Date(typeof instant === 'string' ? withLatinDigits(instant) : (instant ?? NaN));
  if (!allDay || !isAndroid) return date.toISOString();
  // Android stores an all-day event as UTC midnights, wherever the phone is.
  return new Date(date.getUTCFullYear(), date.getUTCMonth(), date.getUTCDate()).toISOString();
}

async function isDeclined(event: ExpoCalendarEvent, calendar: ExpoCalendar | undefined) {
  const owner = calendar?.ownerAccount?.toLowerCase();
  // An event whose guest list cannot be read is still on the agenda.
  const attendees = await event.getAttendees().catch(() => []);
  return attendees.some(
    ({ status, isCurrentUser, email }) =>
      status === AttendeeStatus.DECLINED &&
      (isCurrentUser || (owner !== undefined && email?.toLowerCase() === owner)),
  );
}

/** Undefined for an event that the user will not attend. */
async function readEvent(
  event: ExpoCalendarEvent,
  calendars: ExpoCalendar[],
): Promise<DeviceEvent | undefined> {
  const calendar = calendars.find(({ id }) => id === event.calendarId);
  if (CANCELLED.includes(event.status) || (await isDeclined(event, calendar))) return undefined;
  return {
    eventId: event.id,
    title: event.title,
    start: localInstant(event.startDate, event.allDay),
    end: localInstant(event.endDate ?? event.startDate, event.allDay),
    allDay: event.allDay,
    calendarColor: calendar?.color,
  };
}

async function eventsAround(start: Date, end: Date) {
  const calendars = (await getCalendars(EntityTypes.EVENT)).filter(
    ({ isVisible }) => isVisible !== false,
  );
  if (calendars.length === 0) return [];

  // The margin catches Android's all-day events, whose UTC day can miss the local one.
  const margin = isAndroid ? DAY / 2 : 0;
  const events = await listEvents(calendars, new Date(+start - margin), new Date(+end + margin));

  const readings = await Promise.allSettled(events.map((event) => readEvent(event, calendars)));
  const failures = readings.filter((reading) => reading.status === 'rejected');
  // One unreadable event costs only itself, but a day of them must not pass for a free one.
  if (failures[0] && failures.length === readings.length) throw failures[0].reason;
  return readings.flatMap((reading) => (reading.status === 'fulfilled' && reading.value) || []);
}

/** Undefined in a browser. */
export const deviceCalendar: DeviceCalendar | undefined = {
  permission: isAndroid ? androidPermission : iosPermission,
  eventsAround,
};
