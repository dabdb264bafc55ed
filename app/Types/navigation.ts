/** A module adds the route of its settings page from its own folder. */
export interface RouteParams {
  Connect: undefined;
  Onboarding: undefined;
  Board: undefined;
  Settings: undefined;
  Units: undefined;
  Reminder: undefined;
  Server: undefined;
}

export type RouteName = keyof RouteParams;

export type StackRoutes = Record<RouteName, undefined>;
