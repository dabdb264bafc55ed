/** A module adds the route of its settings page from its own folder. */
export interface RouteParams {
  Onboarding: undefined;
  Board: undefined;
  Settings: undefined;
  Units: undefined;
  Reminder: undefined;
}

export type RouteName = keyof RouteParams;

export type StackRoutes = Record<RouteName, undefined>;
