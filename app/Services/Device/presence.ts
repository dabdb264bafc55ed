import { focusManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { create } from 'zustand';

import { watchConnection } from './connectivity';

export interface Presence {
  online: boolean;
  foreground: boolean;
  boardShown: boolean;
  /** Opening the app counts as a touch. */
  touchedAt: number;
}

export const usePresence = create<Presence>(() => ({
  online: true,
  foreground: true,
  boardShown: true,
  touchedAt: 0,
}));

export const useOnline = () => usePresence(({ online }) => online);

export const useBoardInFront = () =>
  usePresence(({ foreground, boardShown }) => foreground && boardShown);

export const noteTouch = () => usePresence.setState({ touchedAt: Date.now() });

export function trackPresence() {
  function report(state: string) {
    const foreground = state !== 'background';
    focusManager.setFocused(foreground);
    usePresence.setState({ foreground, touchedAt: Date.now() });
  }
  usePresence.setState(usePresence.getInitialState());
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
