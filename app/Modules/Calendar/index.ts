import type { BoardModule } from '@Types/boardModule';

import { CalendarCard } from './CalendarCard';
import { CalendarTile } from './CalendarTile';
import { sampleEventsOn } from './sample';
import { useCalendarSummary } from './useAgenda';

export const calendar: BoardModule = {
  id: 'calendar',
  title: 'Calendar',
  icon: 'calendar-clear',
  accent: 'calendar',
  Card: CalendarCard,
  Tile: CalendarTile,
  useSummary: useCalendarSummary,
  fillSample: () => sampleEventsOn.set(true),
};
