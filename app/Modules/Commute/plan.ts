import { timeOfDaySchema, TRAVEL_MODES, type TravelMode } from '@morning-board/contract';
import * as z from 'zod/mini';

import { storedValue } from '@Services/Storage/storedValue';
import type { IconName } from '@Types/icon';

export const MODES: Record<TravelMode, { title: string; icon: IconName }> = {
  drive: { title: 'By car', icon: 'car' },
  bike: { title: 'By bike', icon: 'bicycle' },
  walk: { title: 'On foot', icon: 'walk' },
};

/** `day` is as `Date.getDay` counts. */
export const WEEK = [
  'Monday',
  'Tuesday',
  'Wednesday',
  'Thursday',
  'Friday',
  'Saturday',
  'Sunday',
].map((name, index) => ({ name, short: name.slice(0, 3), day: (index + 1) % 7 }));

const planSchema = z.object({
  mode: z.catch(z.enum(TRAVEL_MODES), 'drive'),
  /** When to be at work or school, as HH:mm on the device's clock. */
  arriveBy: z.catch(z.optional(timeOfDaySchema), undefined),
  weekdays: z.catch(z.array(z.number()), [1, 2, 3, 4, 5]),
  /** The offer of a leave-by time was taken or turned down. */
  offerClosed: z.catch(z.boolean(), false),
});
export type TripPlan = z.infer<typeof planSchema>;

export const tripPlan = storedValue({
  key: 'commutePlan',
  version: 1,
  schema: planSchema,
  initial: {},
});

export const changePlan = (changes: Partial<TripPlan>) =>
  tripPlan.set({ ...tripPlan.get(), ...changes });
