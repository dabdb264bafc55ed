import type { ExpoConfig } from 'expo/config';

const APP_ID = 'app.morningboard';
const INDIGO = '#405DF0';
const IMAGES = './Assets/Images';

// Android knows these by file name (FamiljenGrotesk_500Medium), and iOS by PostScript name
// (FamiljenGrotesk-Medium).
const TEXT_FONTS = ['400Regular', '500Medium', '600SemiBold'].map(
  (weight) => `@expo-google-fonts/familjen-grotesk/${weight}/FamiljenGrotesk_${weight}.ttf`,
);
const ICON_FONT = '@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/Ionicons.ttf';

const NEEDED_PERMISSIONS = [
  'android.permission.ACCESS_COARSE_LOCATION',
  'android.permission.ACCESS_FINE_LOCATION',
  'android.permission.ACCESS_NETWORK_STATE',
  'android.permission.INTERNET',
  'android.permission.POST_NOTIFICATIONS',
  'android.permission.READ_CALENDAR',
  'android.permission.RECEIVE_BOOT_COMPLETED',
  'android.permission.VIBRATE',
];

const UNNEEDED_PERMISSIONS = [
  // Expo's template, expo-file-system, expo-calendar and NetInfo
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'android.permission.WRITE_CALENDAR',
  'android.permission.ACCESS_WIFI_STATE',
  // What expo-notifications links: Firebase messaging, the install referrer and icon badges
  'android.permission.WAKE_LOCK',
  'com.google.android.c2dm.permission.RECEIVE',
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  'android.permission.READ_APP_BADGE',
  'com.anddoes.launcher.permission.UPDATE_COUNT',
  'com.htc.launcher.permission.READ_SETTINGS',
  'com.htc.launcher.permission.UPDATE_SHORTCUT',
  'com.huawei.android.launcher.permission.CHANGE_BADGE',
  'com.huawei.android.launcher.permission.READ_SETTINGS',
  'com.huawei.android.launcher.permission.WRITE_SETTINGS',
  'com.majeur.launcher.permission.UPDATE_BADGE',
  'com.oppo.launcher.permission.READ_SETTINGS',
  'com.oppo.launcher.permission.WRITE_SETTINGS',
  'com.sec.android.provider.badge.permission.READ',
  'com.sec.android.provider.badge.permission.WRITE',
  'com.sonyericsson.home.permission.BROADCAST_BADGE',
  'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
  'me.everything.badger.permission.BADGE_COUNT_READ',
  'me.everything.badger.permission.BADGE_COUNT_WRITE',
];

const config: ExpoConfig = {
  name: 'Morning Board',
  slug: 'morning-board',
  version: '0.1.0',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: `${IMAGES}/icon.png`,
  updates: { enabled: false },
  ios: { bundleIdentifier: APP_ID },
  android: {
    package: APP_ID,
    allowBackup: false,
    permissions: NEEDED_PERMISSIONS,
    blockedPermissions: UNNEEDED_PERMISSIONS,
    adaptiveIcon: {
      foregroundImage: `${IMAGES}/adaptive-icon.png`,
      monochromeImage: `${IMAGES}/monochrome-icon.png`,
      backgroundColor: INDIGO,
    },
  },
  web: { bundler: 'metro', output: 'single', favicon: `${IMAGES}/favicon.png` },
  plugins: [
    // Plugins edit a file in reverse order, so this one undoes what expo-notifications adds.
    './plugins/withLocalNotificationsOnly.ts',
    './plugins/withoutBackups.ts',
    './plugins/withoutReleaseCleartext.ts',
    // Built with the iOS 27 SDK, an app without scenes stops at launch.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    '@maplibre/maplibre-react-native',
    // The app is in English only, and a mirrored layout would misplace the towns on the map.
    ['expo-localization', { supportsRTL: false }],
    ['expo-notifications', { icon: `${IMAGES}/notification-icon.png`, color: INDIGO }],
    [
      'expo-calendar',
      {
        calendarPermission:
          "Morning Board lists today's events. It only reads them, and they stay on this phone.",
        // expo-calendar checks this permission at launch, and has crashed without its text.
        remindersPermission: 'Morning Board does not use your reminders and never asks for them.',
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Morning Board uses your location for the weather, and to set a place when you ask.',
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        // expo-location links Core Motion, and Apple refuses an upload without this text.
        motionUsagePermission: 'Morning Board does not use motion data and never asks for it.',
      },
    ],
    [
      'expo-font',
      {
        fonts: TEXT_FONTS,
        ios: { fonts: [ICON_FONT] },
        android: {
          // The icon component asks for this family in lower case, which the file name is not.
          fonts: [{ fontFamily: 'ionicons', fontDefinitions: [{ path: ICON_FONT, weight: 400 }] }],
        },
      },
    ],
    [
      'expo-splash-screen',
      {
        image: `${IMAGES}/splash.png`,
        imageWidth: 128,
        backgroundColor: '#FFFFFF',
        dark: { image: `${IMAGES}/splash.png`, backgroundColor: '#303334' },
      },
    ],
  ],
};

export default config;
