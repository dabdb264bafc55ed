import { timeOfDaySchema } from '@morning-board/contract';
import { getCalendars, getLocales } from 'expo-localization';
import * as z from 'zod/mini';

import { savedValue } from '@Services/Storage/savedValue';

const preferencesSchema = z.object({
  tempUnit: z.catch(z.enum(['C', 'F']), () =>
    getLocales()[0].temperatureUnit === 'fahrenheit' ? 'F' : 'C',
  ),
  clock: z.catch(z.enum(['h24', 'h12']), () =>
    getCalendars()[0].uses24hourClock === false ? 'h12' : 'h24',
  ),
  reminderOn: z.catch(z.boolean(), false),
  reminderTime: z.catch(timeOfDaySchema, '07:00'),
  onboardingDone: z.catch(z.boolean(), false),
  theme: z.catch(z.enum(['system', 'dark', 'light']), 'system'),
});
export type Preferences = z.infer<typeof preferencesSchema>;

export const preferences = savedValue(
  'preferences',
  (stored) => preferencesSchema.safeParse(stored).data ?? preferencesSchema.parse({}),
);

export const usePreference = <Name extends keyof Preferences>(name: Name) =>
  preferences.useSelected((all) => all[name]);

export const changePreferences = (change: Partial<Preferences>) =>
  preferences.set({ ...preferences.get(), ...change });
