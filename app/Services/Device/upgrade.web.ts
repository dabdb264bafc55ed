/**
 * The browser opens the page from its cache, so that the first frame waits for no network. This
 * renews that copy, and switches to a new release if there is one.
 */
export async function checkForUpgrade() {
  // A reload has just asked the server, and stopping here rules out a loop.
  const [opening] = performance.getEntriesByType('navigation') as PerformanceNavigationTiming[];
  if (opening?.type === 'reload') return;

  const scripts = document.querySelectorAll('script[defer]');
  const page = await fetch(location.pathname, { cache: 'no-cache' })
    .then((response) => (response.ok ? response.text() : undefined))
    .catch(() => undefined);
  if (page && [...scripts].some((script) => !page.includes(script.getAttribute('src') ?? ''))) {
    location.reload();
  }
}
