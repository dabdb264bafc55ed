import { deviceAlerts } from '@Services/Device/alerts';
import { onForeground } from '@Services/Device/presence';
import { goTo } from '@Services/navigator';
import { notify } from '@Services/notices';
import { changePreferences, type Preferences, preferences } from '@Services/Saved/preferences';
import { closeSheet } from '@Services/sheets';

import { createBackendPush, currentTimeZone } from './backendPush';
import { createLocalPush } from './localPush';
import { removeAbandoned } from './registration';

/** Undefined in a browser. */
export const pushService = deviceAlerts && createBackendPush(createLocalPush(deviceAlerts));

/** Makes the phone's schedule match the preferences, and takes back a change that it refuses. */
async function applyReminder(change: Partial<Preferences> = {}) {
  const before = preferences.get();
  changePreferences(change);
  const { reminderOn, reminderTime } = preferences.get();
  try {
    await (reminderOn ? pushService?.schedule(reminderTime) : pushService?.cancel());
  } catch {
    changePreferences({ reminderOn: before.reminderOn, reminderTime: before.reminderTime });
    notify('Could not change the reminder. Try again.');
  }
}

/** False when notifications are refused, which leaves the reminder off. */
export async function switchReminder(on: boolean): Promise<boolean> {
  if (on && !(await pushService?.register())) return false;
  await applyReminder({ reminderOn: on });
  return true;
}

export async function setReminderTime(reminderTime: string) {
  if (preferences.get().reminderOn) await applyReminder({ reminderTime });
  else changePreferences({ reminderTime });
}

/** Renews the reminder at launch and after travel, and retries an unfinished unregistration. */
export function keepReminderScheduled() {
  if (!deviceAlerts) return undefined;
  const { permission, onTap } = deviceAlerts;
  let scheduledIn: string | undefined;

  async function renew() {
    if (!preferences.get().reminderOn) return;
    if (!(await permission.check()).granted) return void switchReminder(false);
    if (scheduledIn === currentTimeZone()) return;
    scheduledIn = currentTimeZone();
    await applyReminder();
  }

  void renew();
  removeAbandoned().catch(() => undefined);
  const stops = [
    onForeground(renew),
    onTap(() => {
      closeSheet();
      if (preferences.get().onboardingDone) goTo('Board');
    }),
  ];
  return () => stops.forEach((stop) => stop());
}
