import { useSheet } from '@Services/sheets';

import { usePresence } from './presence';

const isAtRest = () => usePresence.getState().boardShown && !useSheet.getState();

/**
 * Has the service worker download each release whole, for the next open. An app that is never
 * closed moves to it when that interrupts nothing: as the user leaves the Board for another app.
 */
export async function checkForUpgrade() {
  // Plain HTTP and some private windows have none. They fetch the page at every open.
  if (__DEV__ || !('serviceWorker' in navigator)) return;
  const { serviceWorker } = navigator;
  // Without a network this fails, as does `update`, and the next open or return tries again.
  serviceWorker.register('/service-worker.js').catch(() => undefined);

  const registration = await serviceWorker.ready;
  const openedWith = registration.active;
  openedWith?.postMessage(document.querySelector<HTMLScriptElement>('script[defer]')?.src);

  const lookForRelease = () => void registration.update().catch(() => undefined);
  lookForRelease();
  document.addEventListener('visibilitychange', () => {
    if (!document.hidden) lookForRelease();
    else if (registration.active !== openedWith && isAtRest()) location.reload();
  });
}
