import type { NavigationContainerRef } from '@react-navigation/native';
import { createRef } from 'react';
import { create } from 'zustand';

import type { RouteName, StackRoutes } from '@Types/navigation';

export const navigatorRef = createRef<NavigationContainerRef<StackRoutes>>();

/** A screen that was asked for before a browser had the stack. */
export const useAwaitedScreen = create<RouteName | undefined>(() => undefined);

/** Goes back to the screen if it is already on the stack. */
export function goTo(screen: RouteName) {
  const navigator = navigatorRef.current;
  if (navigator?.isReady()) navigator.navigate(screen, undefined, { pop: true });
  else useAwaitedScreen.setState(screen, true);
}

export function goToAwaitedScreen() {
  const screen = useAwaitedScreen.getState();
  useAwaitedScreen.setState(undefined, true);
  if (screen) goTo(screen);
}

export const goBack = () => navigatorRef.current?.goBack();
