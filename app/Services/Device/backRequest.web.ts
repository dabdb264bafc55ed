export function onBackRequest(listener: () => void) {
  const onKey = ({ key }: KeyboardEvent) => key === 'Escape' && listener();
  window.addEventListener('keydown', onKey, true);
  return () => window.removeEventListener('keydown', onKey, true);
}
