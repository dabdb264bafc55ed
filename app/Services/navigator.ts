import { createNavigationContainerRef } from '@react-navigation/native';

import type { StackRoutes } from '@Types/navigation';

export const navigatorRef = createNavigationContainerRef<StackRoutes>();

/** Goes back to the screen if it is already on the stack. */
export const goTo = (screen: keyof StackRoutes) =>
  navigatorRef.navigate(screen, undefined, { pop: true });
