// First, because loading it starts the fake timers afresh and drops those that are pending.
import '@testing-library/react-native';

import { format } from 'node:util';

import { View } from 'react-native';

import { rereadStore } from '@Services/Storage/store';

import { connectReactNative } from './nativeModules';
import { MORNING, phone, resetPhone, setClock, travelTo } from './phone';

jest.mock('react-native-mmkv', () => require('./nativeModules').mmkv);
jest.mock('expo-location', () => require('./nativeModules').location);
jest.mock('expo-calendar', () => require('./nativeModules').calendar);
jest.mock('expo-notifications', () => require('./nativeModules').notifications);
jest.mock('expo-localization', () => require('./nativeModules').localization);
jest.mock('expo-haptics', () => require('./nativeModules').haptics);
jest.mock('expo-web-browser', () => require('./nativeModules').webBrowser);
jest.mock('@maplibre/maplibre-react-native', () => ({ Map: 'Map', Camera: 'Camera' }));
jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-reanimated', () => ({
  __esModule: true,
  ...jest.requireActual('react-native-reanimated'),
  useReducedMotion: () => require('./phone').phone.reducedMotion,
}));

// A view has no native tag under Jest, and the sheet needs one for its scroll view.
jest.mock('@gorhom/bottom-sheet/src/utilities/findNodeHandle', () => ({ findNodeHandle: () => 1 }));
// The reorder list uses InteractionManager, about which React Native warns once.
jest.mock('react-native/Libraries/Utilities/warnOnce', () => {
  const warnOnce = jest.requireActual('react-native/Libraries/Utilities/warnOnce').default;
  return {
    __esModule: true,
    default: (key, text) => text.startsWith('InteractionManager') || warnOnce(key, text),
  };
});

connectReactNative();
View.prototype.getBoundingClientRect = () => ({ height: phone.viewHeight });
jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] });
travelTo('Europe/London');

const CONSOLE_METHODS = ['debug', 'log', 'info', 'warn', 'error'];

beforeEach(() => {
  resetPhone();
  rereadStore();
  delete process.env.EXPO_PUBLIC_API_URL;
  travelTo('Europe/London');
  setClock(MORNING);
  CONSOLE_METHODS.forEach((method) => (console[method] = jest.fn()));
});

// Any output fails its test, which also shows that nothing personal reaches a log.
afterEach(() => {
  const output = CONSOLE_METHODS.flatMap((method) => console[method].mock.calls);
  expect(output.map((line) => format(...line))).toEqual([]);
});
