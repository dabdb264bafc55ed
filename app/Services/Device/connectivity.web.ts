// NetInfo listens to `navigator.connection` where it exists, and so misses these two events.
export function watchConnection(onChange: (online: boolean) => void) {
  const report = () => onChange(navigator.onLine);
  const listening = new AbortController();
  window.addEventListener('online', report, { signal: listening.signal });
  window.addEventListener('offline', report, { signal: listening.signal });
  report();
  return () => listening.abort();
}
