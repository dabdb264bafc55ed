import { queryClient } from './Engine/queryClient';
import { clearNotice, notify } from './notices';
import { abandonedIds } from './Push/registration';
import { pushService } from './Push/reminder';
import { closeSheet } from './sheets';
import { eraseDisk } from './Storage/disk';
import { reloadSavedValues } from './Storage/savedValue';

/** Runs in one go, so that no reply can land between its steps, and needs no network. */
export function deleteData() {
  closeSheet();
  // An Undo that is still on offer would bring data back.
  clearNotice();
  // Clearing cancels the loads in flight, which then write nothing.
  queryClient.clear();
  pushService?.unregister().catch(() => notify('Could not cancel the reminder.'));

  const unremoved = abandonedIds.get();
  eraseDisk();
  reloadSavedValues();
  if (unremoved?.length) abandonedIds.set(unremoved);
}
