import type { Tone } from '@Constants/palette';
import { deviceCalendar } from '@Services/Device/calendar';
import { locationPermission } from '@Services/Device/location';
import type { IconName } from '@Types/icon';
import type { Permission } from '@Types/permission';

export interface Step {
  id: 'location' | 'calendar' | 'places';
  icon: IconName;
  accent: Tone;
  title: string;
  reason: string;
  action: string;
  permission?: Permission;
}

export const STEPS: Step[] = [
  {
    id: 'location',
    icon: 'partly-sunny',
    accent: 'weather',
    title: 'Weather where you are',
    reason:
      'Your location picks the forecast. It is used only while the app is open, and is rounded to about a kilometre before it is sent.',
    action: 'Allow location',
    permission: locationPermission,
  },
  {
    id: 'calendar',
    icon: 'calendar-clear',
    accent: 'calendar',
    title: 'Your day at a glance',
    reason: deviceCalendar
      ? "Today's events come from the calendars on this phone. They are only read, and never leave it."
      : "In the phone app, today's events come from your calendars. A browser cannot read them.",
    action: deviceCalendar ? 'Allow calendar' : 'Continue',
    permission: deviceCalendar?.permission,
  },
  {
    id: 'places',
    icon: 'car',
    accent: 'commute',
    title: 'Know your drive',
    reason: 'Set home and where you are heading, to see delays before you leave.',
    action: 'Done',
  },
];
