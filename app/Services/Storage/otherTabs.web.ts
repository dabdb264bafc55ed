import { rereadStore } from './store';

export function followOtherTabs() {
  const listening = new AbortController();
  window.addEventListener('storage', rereadStore, listening);
  // A page that comes back from the browser's history was told of no change meanwhile.
  window.addEventListener('pageshow', ({ persisted }) => persisted && rereadStore(), listening);
  return () => listening.abort();
}
