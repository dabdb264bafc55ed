// Everything but the Board, in one file that a browser fetches after the first paint.
export { NoticeHost } from '@Components/NoticeHost';
export { SheetHost } from '@Components/SheetHost';
export { AssetsScreen } from '@Screens/Assets/AssetsScreen';
export { NewsSourcesScreen } from '@Screens/NewsSources/NewsSourcesScreen';
export { OnboardingScreen } from '@Screens/Onboarding/OnboardingScreen';
export { PlacesScreen } from '@Screens/Places/PlacesScreen';
export { ReminderScreen } from '@Screens/Reminder/ReminderScreen';
export { SettingsScreen } from '@Screens/Settings/SettingsScreen';
export { UnitsScreen } from '@Screens/Units/UnitsScreen';
