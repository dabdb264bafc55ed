/** Expo's loader of split bundles. It loads each once, and tries again after a failure. */
declare const __loadBundleAsync: (path: string) => Promise<void>;

/** Loads the libraries that the deferred parts share, which the build takes out of start-up. */
export async function loadSharedCode() {
  const path = document.getElementById('shared-code')?.getAttribute('href');
  if (path) await __loadBundleAsync(path);
}
