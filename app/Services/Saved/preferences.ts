import { timeOfDaySchema } from '@morning-board/contract';
import { getLocales } from 'expo-localization';
import * as z from 'zod/mini';

import { storedValue } from '@Services/Storage/storedValue';
import { uses12HourClock } from '@Utils/deviceLocale';

const preferencesSchema = z.object({
  tempUnit: z.catch(z.enum(['C', 'F']), () =>
    getLocales()[0].temperatureUnit === 'fahrenheit' ? 'F' : 'C',
  ),
  clock: z.catch(z.enum(['h24', 'h12']), () => (uses12HourClock() ? 'h12' : 'h24')),
  reminderOn: z.catch(z.boolean(), false),
  reminderTime: z.catch(timeOfDaySchema, '07:00'),
  onboardingDone: z.catch(z.boolean(), false),
  theme: z.catch(z.enum(['system', 'dark', 'light']), 'system'),
});
export type Preferences = z.infer<typeof preferencesSchema>;

export const preferences = storedValue({
  key: 'preferences',
  version: 2,
  format1Key: 'preferences',
  schema: preferencesSchema,
  initial: {},
});

export const usePreference = <Name extends keyof Preferences>(name: Name) =>
  preferences.useSelected((all) => all[name]);

export const changePreferences = (change: Partial<Preferences>) =>
  preferences.set({ ...preferences.get(), ...change });
