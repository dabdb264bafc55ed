import {
  AttendeeStatus,
  EntityTypes,
  EventStatus,
  type ExpoCalendar,
  type ExpoCalendarEvent,
  getCalendarPermissions,
  getCalendars,
  listEvents,
  requestCalendarPermissions,
} from 'expo-calendar';
import { PermissionsAndroid, Platform } from 'react-native';

import { DAY } from '@Constants/durations';
import type { DeviceCalendar } from '@Types/calendar';
import type { Permission } from '@Types/permission';

const isAndroid = Platform.OS === 'android';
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

/** Android stores an all-day event as UTC midnights, wherever the phone is. */
function localInstant(instant: string | Date, allDay: boolean): string {
  const date = new Date(instant);
  if (!allDay || !isAndroid) return date.toISOString();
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

async function eventsAround(start: Date, end: Date) {
  const calendars = (await getCalendars(EntityTypes.EVENT)).filter(
    ({ isVisible }) => isVisible !== false,
  );
  if (calendars.length === 0) return [];

  // The margin catches Android's all-day events, whose UTC day can miss the local one.
  const margin = isAndroid ? DAY / 2 : 0;
  const events = await listEvents(calendars, new Date(+start - margin), new Date(+end + margin));

  const attended = await Promise.all(
    events.map(async (event) => {
      const calendar = calendars.find(({ id }) => id === event.calendarId);
      if (event.status === EventStatus.CANCELED || (await isDeclined(event, calendar))) return [];
      return {
        eventId: event.id,
        title: event.title,
        start: localInstant(event.startDate, event.allDay),
        end: localInstant(event.endDate ?? event.startDate, event.allDay),
        allDay: event.allDay,
        calendarColor: calendar?.color,
      };
    }),
  );
  return attended.flat();
}

/** Undefined in a browser. */
export const deviceCalendar: DeviceCalendar | undefined = {
  permission: isAndroid ? androidPermission : iosPermission,
  eventsAround,
};
