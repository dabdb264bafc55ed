import { deviceCalendar } from '@Services/Device/calendar';
import type { BoardModule } from '@Types/boardModule';

import { CalendarCard } from './CalendarCard';
import { CalendarTile } from './CalendarTile';
import { demoEventsOn } from './demo';
import { agendaSource, useCalendarSummary } from './useAgenda';

export const calendar: BoardModule = {
  id: 'calendar',
  title: 'Calendar',
  icon: 'calendar-clear',
  accent: 'calendar',
  sources: [agendaSource],
  Card: CalendarCard,
  height: (open) => (open ? 180 : 110),
  Tile: CalendarTile,
  useSummary: useCalendarSummary,
  unavailable: () => (demoEventsOn.get() || deviceCalendar ? undefined : 'needs the phone app'),
  fillDemo: () => demoEventsOn.set(true),
};
