import { AppState } from 'react-native';
import { create } from 'zustand';

import { watchConnection } from './connectivity';

export const usePresence = create(() => ({ online: true, foreground: true, boardShown: true }));

export const useOnline = () => usePresence(({ online }) => online);

export function trackPresence() {
  const report = (state: string) => usePresence.setState({ foreground: state !== 'background' });
  report(AppState.currentState);
  const appState = AppState.addEventListener('change', report);
  const stopWatching = watchConnection((online) => usePresence.setState({ online }));
  return () => {
    appState.remove();
    stopWatching();
  };
}

export const onForeground = (listener: () => void) =>
  usePresence.subscribe((now, before) => {
    if (now.foreground && !before.foreground) listener();
  });
