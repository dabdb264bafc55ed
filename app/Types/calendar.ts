import type { Permission } from './permission';

/** One occurrence. An all-day event runs from local midnight on both platforms. */
export interface DeviceEvent {
  eventId: string;
  title: string | null;
  start: string;
  end: string;
  allDay: boolean;
  calendarColor: string | undefined;
}

export interface DeviceCalendar {
  permission: Permission;
  /** Events that the user will attend, in or near the span. */
  eventsAround: (start: Date, end: Date) => Promise<DeviceEvent[]>;
}
