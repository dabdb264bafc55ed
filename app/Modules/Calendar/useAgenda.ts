import { MINUTE } from '@Constants/durations';
import { useModuleState } from '@Hooks/useModuleState';
import { deviceCalendar } from '@Services/Device/calendar';
import type { DeviceEvent } from '@Types/calendar';
import type { ModuleSource } from '@Types/moduleSource';
import type { ModuleState } from '@Types/moduleState';
import { countText } from '@Utils/lists';

import { demoEvents, demoEventsOn } from './demo';
import { dayAround, todaysEvents } from './rules';

/** Null without access. */
async function readDevice(now: number): Promise<DeviceEvent[] | null> {
  if (!deviceCalendar || !(await deviceCalendar.permission.check()).granted) return null;
  const { start, end } = dayAround(now);
  return todaysEvents(await deviceCalendar.eventsAround(start, end), now);
}

export const agendaSource: ModuleSource<DeviceEvent[] | null> = {
  name: 'calendar',
  interval: () => 2 * MINUTE,
  request(now) {
    const demo = demoEventsOn.get();
    if (!demo && !deviceCalendar) return null;
    return {
      inputs: `${+dayAround(now).start} ${demo}`,
      load: async () => ({ payload: demo ? demoEvents(now) : await readDevice(now) }),
    };
  },
};

export function useAgenda(): ModuleState<DeviceEvent[]> {
  const state = useModuleState(agendaSource);
  if (!('payload' in state)) return state;
  return state.payload ? { ...state, payload: state.payload } : { status: 'needsSetup' };
}

export function useCalendarSummary() {
  const state = useAgenda();
  if ('payload' in state) return `${countText(state.payload.length, 'event')} today`;
  if (state.status !== 'needsSetup') return "Today's events";
  return deviceCalendar ? 'Needs setup' : 'Needs the phone app';
}
