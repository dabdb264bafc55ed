/** Writes to the live region in `public/index.html`. */
export function announce(text: string) {
  document.getElementById('announcer')?.replaceChildren(text);
}
