import { Linking, Platform } from 'react-native';

import { notify } from '@Services/notices';
import type { Permission } from '@Types/permission';

export function openSystemSettings() {
  if (Platform.OS === 'web') notify("Allow it in your browser's settings for this site.");
  else void Linking.openSettings();
}

/** Asks while the system lets the app ask, and after that leads to the system's settings. */
export async function obtain(permission: Permission): Promise<boolean> {
  const before = await permission.check();
  if (before.granted) return true;
  if (before.canAskAgain) {
    const { granted, canAskAgain } = await permission.ask();
    // Only iOS tells beforehand that no prompt will show.
    if (granted || Platform.OS === 'ios' || (Platform.OS === 'android' && canAskAgain)) {
      return granted;
    }
  }
  openSystemSettings();
  return false;
}
