import { notify } from './notices';
import { pushService } from './Push/reminder';
import { changePreferences } from './Saved/preferences';
import { eraseStore } from './Storage/store';

/** Runs in one go, so that no reply can land between its steps, and needs no network. */
export function deleteData() {
  // First, because it stops every load, here and in other tabs.
  changePreferences({ onboardingDone: false });
  pushService
    ?.unregister()
    .catch(() => notify('Could not cancel the reminder. The next launch will try again.'));
  eraseStore();
}
