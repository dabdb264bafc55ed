import * as z from 'zod/mini';

import { inDemo } from '@Services/Backend/demo';
import { deviceAlerts } from '@Services/Device/alerts';
import { onForeground } from '@Services/Device/presence';
import { goTo } from '@Services/navigator';
import { notify } from '@Services/notices';
import { changePreferences, type Preferences, preferences } from '@Services/Saved/preferences';
import { closeSheet } from '@Services/sheets';
import { deviceValue, onStoreChange } from '@Services/Storage/store';

import { createBackendPush, currentTimeZone } from './backendPush';
import { createLocalPush } from './localPush';
import { removeAbandoned } from './registration';

const localPush = deviceAlerts && createLocalPush(deviceAlerts);

/** Undefined in a browser. */
export const pushService = localPush && createBackendPush(localPush);

/** The user wants the reminder, and the phone allows no notifications. */
export const reminderBlocked = deviceValue({
  key: 'reminderBlocked',
  version: 1,
  schema: z.optional(z.literal(true)),
});

const ignore = () => undefined;

/** Makes the phone's schedule match the preferences, and takes back a change that it refuses. */
async function applyReminder(change?: Partial<Preferences>) {
  const { reminderOn: wasOn, reminderTime: formerTime } = preferences.get();
  if (change) changePreferences(change);
  const wanted = preferences.get();
  try {
    await (wanted.reminderOn ? pushService?.schedule(wanted.reminderTime) : pushService?.cancel());
  } catch {
    // Not once the data is deleted, or the other board's preferences are in use.
    if (change && preferences.get() === wanted) {
      changePreferences({ reminderOn: wasOn, reminderTime: formerTime });
    }
    notify('Could not change the reminder. Try again.');
  }
}

export async function switchReminder(on: boolean) {
  const refused = on && !(await pushService?.register());
  reminderBlocked.set(refused || undefined);
  if (!refused) await applyReminder({ reminderOn: on });
}

export async function setReminderTime(reminderTime: string) {
  if (preferences.get().reminderOn) await applyReminder({ reminderTime });
  else changePreferences({ reminderTime });
}

/**
 * Keeps the phone's schedule true to the preferences: at launch, after travel, and when the demo
 * and the live board change places. It also finishes what Delete data could not.
 */
export function keepReminderScheduled() {
  if (!deviceAlerts) return undefined;
  const { permission, onTap } = deviceAlerts;
  let scheduledIn: string | undefined;
  let demo = inDemo();

  async function renew() {
    if (!preferences.get().reminderOn && !reminderBlocked.get()) return;
    const { granted } = await permission.check();
    if (granted && reminderBlocked.get()) reminderBlocked.set(undefined);
    if (!preferences.get().reminderOn) return;

    if (!granted) {
      reminderBlocked.set(true);
      notify('Your morning reminder is off, because notifications are off for Morning Board.');
      await applyReminder({ reminderOn: false });
    } else if (scheduledIn !== currentTimeZone()) {
      scheduledIn = currentTimeZone();
      await applyReminder();
    }
  }

  function followBoard() {
    if (demo === inDemo()) return;
    demo = inDemo();
    scheduledIn = undefined;
    void (preferences.get().reminderOn ? renew() : applyReminder());
  }

  // The phone may have refused an earlier cancellation, and one too many does no harm.
  if (!preferences.get().reminderOn) localPush?.cancel().catch(ignore);
  void renew();
  removeAbandoned().catch(ignore);
  const stops = [
    onForeground(renew),
    onStoreChange(followBoard),
    onTap(() => {
      closeSheet();
      if (preferences.get().onboardingDone) goTo('Board');
    }),
  ];
  return () => stops.forEach((stop) => stop());
}
