import { useModuleState } from '@Hooks/useModuleState';
import { useNow } from '@Hooks/useNow';
import { useDataSource } from '@Services/Backend/dataSource';
import { deviceCalendar } from '@Services/Device/calendar';
import type { DeviceEvent } from '@Types/calendar';
import type { ModuleState } from '@Types/moduleState';
import { countText } from '@Utils/lists';

import { dayAround, todaysEvents } from './rules';
import { sampleEvents, sampleEventsOn } from './sample';

/** Null without access. */
async function readDevice(now: number): Promise<DeviceEvent[] | null> {
  if (!deviceCalendar || !(await deviceCalendar.permission.check()).granted) return null;
  const { start, end } = dayAround(now);
  return todaysEvents(await deviceCalendar.eventsAround(start, end), now);
}

export function useAgenda(): ModuleState<DeviceEvent[]> {
  const now = useNow();
  const inDemo = useDataSource() === 'sample';
  const sampled = sampleEventsOn.use() && inDemo;

  const state = useModuleState<DeviceEvent[] | null>({
    slot: 'calendar',
    inputs: sampled || deviceCalendar ? `${+dayAround(now).start} ${sampled}` : null,
    load: async () => (sampled ? sampleEvents(now) : readDevice(now)),
  });
  if (!('payload' in state)) return state;
  return state.payload ? { ...state, payload: state.payload } : { status: 'needsSetup' };
}

export function useCalendarSummary() {
  const state = useAgenda();
  if ('payload' in state) return `${countText(state.payload.length, 'event')} today`;
  if (state.status !== 'needsSetup') return "Today's events";
  return deviceCalendar ? 'Needs setup' : 'Needs the phone app';
}
