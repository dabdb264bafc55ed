export type SettingsPage = 'Places' | 'NewsSources' | 'Assets' | 'Units' | 'Reminder';

export type StackRoutes = Record<'Onboarding' | 'Board' | 'Settings' | SettingsPage, undefined>;
