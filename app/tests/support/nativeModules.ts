// Stand-ins for native code, written from each library's source. They act on `phone`.
import {
  AccessibilityInfo,
  AppState,
  BackHandler,
  Linking,
  NativeModules,
  PermissionsAndroid,
  Platform,
} from 'react-native';

import { phone, record, timeZone } from './phone';

const isAndroid = Platform.OS === 'android';

function listen(listeners, listener) {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
}

const accessTo = (what) => ({
  granted: phone.access[what] === 'granted',
  canAskAgain: ['undetermined', 'granted'].includes(phone.access[what]),
});

function prompt(what) {
  if (phone.access[what] !== 'undetermined') return accessTo(what);
  record('prompt', what);
  phone.access[what] = phone.answer;
  // Android stops asking only after a second refusal.
  return { ...accessTo(what), canAskAgain: isAndroid || accessTo(what).granted };
}

function demandAccess(what) {
  record(what);
  if (!accessTo(what).granted) throw new Error(`No access to the ${what}`);
}

const check = (what) => async () => {
  record(what);
  return accessTo(what);
};

const PAGE_SIZE = 16_384;

/** MMKV appends to its file, and clearing it only cuts the file back to its first page. */
export const mmkv = {
  createMMKV() {
    let end = phone.storeFile.length;
    return {
      getString: (key) => phone.store.get(key),
      set(key, value) {
        if (phone.storeIsFull) throw new Error('No space left on device');
        record('write', key);
        phone.store.set(key, value);
        const start = end;
        end += key.length + value.length;
        phone.storeFile =
          phone.storeFile.slice(0, start) + key + value + phone.storeFile.slice(end);
      },
      remove: (key) => phone.store.delete(key),
      getAllKeys: () => [...phone.store.keys()],
      clearAll() {
        phone.store.clear();
        phone.storeFile = phone.storeFile.slice(0, PAGE_SIZE);
        end = 0;
      },
    };
  },
  /** It frees the store, which the library's own listener uses on the next return to the app. */
  deleteMMKV() {
    phone.store.clear();
    phone.storeFile = '';
    listen(phone.appStateListeners, (state) => {
      if (state === 'active') throw new Error('Crash: MMKV was used after it was freed');
    });
  },
};

const positionOf = ({ takenAt = Date.now(), ...coords }) => ({ coords, timestamp: takenAt });

export const location = {
  Accuracy: { Low: 2, High: 4 },
  getForegroundPermissionsAsync: check('location'),
  requestForegroundPermissionsAsync: async () => prompt('location'),
  async getLastKnownPositionAsync() {
    demandAccess('location');
    const fix = await phone.lastFix;
    return fix && positionOf(fix);
  },
  async getCurrentPositionAsync() {
    demandAccess('location');
    return positionOf(await (phone.currentFix ?? new Promise(() => undefined)));
  },
};

/** On Android, Expo's permission calls also demand write access, which the app never has. */
const unlessAndroid = (call) => (isAndroid ? async () => ({ granted: false }) : call);

/** Android formats a date in the phone's locale, and iOS in a fixed one. */
function nativeDate(date) {
  if (!isAndroid || !date) return date;
  const digits = new Intl.NumberFormat(phone.locale.languageTag ?? 'en');
  return date.replace(/\d/g, (digit) => digits.format(digit));
}

const nativeCalendar = ({ ownerAccount = null, isVisible = true, color = null, ...calendar }) => ({
  ...calendar,
  color,
  ...(isAndroid && { ownerAccount, isVisible }),
});

const nativeAttendee = ({ status, email = null, isCurrentUser = false }) =>
  isAndroid ? { status, email } : { status, isCurrentUser, url: `mailto:${email}` };

const nativeEvent = ({ attendees = [], status, startDate, endDate, ...event }) => ({
  getAttendees: async () => attendees.map(nativeAttendee),
  status: /^cancell?ed$/.test(status) ? (isAndroid ? 'canceled' : 'cancelled') : status,
  startDate: nativeDate(startDate),
  endDate: nativeDate(endDate),
  ...event,
});

export const calendar = {
  AttendeeStatus: { DECLINED: 'declined' },
  EntityTypes: { EVENT: 'event' },
  getCalendarPermissions: unlessAndroid(check('calendar')),
  requestCalendarPermissions: unlessAndroid(async () => prompt('calendar')),
  async getCalendars() {
    if (phone.access.calendar !== 'writeOnly') demandAccess('calendar');
    // iOS does not say which calendars are hidden.
    return phone.calendars.map(nativeCalendar);
  },
  async listEvents(calendars, start, end) {
    demandAccess('calendar');
    return phone.events
      .filter(({ calendarId }) => calendars.some(({ id }) => id === calendarId))
      .filter(({ startDate, endDate }) => !(new Date(startDate) > end || new Date(endDate) < start))
      .map(nativeEvent);
  },
};

export const notifications = {
  AndroidImportance: { DEFAULT: 5 },
  SchedulableTriggerInputTypes: { DAILY: 'daily' },
  getPermissionsAsync: async () => accessTo('notifications'),
  // Android 13 shows no prompt to an app without a channel.
  requestPermissionsAsync: async () =>
    isAndroid && phone.channels.size === 0 ? accessTo('notifications') : prompt('notifications'),
  setNotificationChannelAsync: async (id) => phone.channels.add(id),
  setNotificationHandler: () => undefined,
  async scheduleNotificationAsync({ identifier = `new-${phone.reminders.size}`, trigger }) {
    if (phone.schedulingFails) throw new Error('Could not schedule');
    phone.reminders.set(identifier, { ...trigger, scheduledIn: timeZone() });
  },
  cancelAllScheduledNotificationsAsync: async () => phone.reminders.clear(),
  addNotificationResponseReceivedListener: (listener) => listen(phone.tapListeners, listener),
};

export const localization = {
  getLocales: () => [phone.locale],
  getCalendars: () => [{ ...phone.locale, timeZone: timeZone() }],
};

export const haptics = {
  ImpactFeedbackStyle: { Light: 'light' },
  impactAsync: async () => record('haptic', 'impact'),
  selectionAsync: async () => record('haptic', 'selection'),
};

export const webBrowser = { openBrowserAsync: async (url) => record('browser', url) };

export const networkState = () => ({
  type: phone.online ? 'wifi' : 'none',
  isConnected: phone.online,
});

export function connectReactNative() {
  // NetInfo's JavaScript runs for real, so that its probe would show.
  Object.defineProperty(NativeModules, 'RNCNetInfo', {
    value: {
      configure: () => undefined,
      addListener: () => undefined,
      removeListeners: () => undefined,
      getCurrentState: async () => networkState(),
    },
  });
  globalThis.fetch = async (url) => record('fetch', url);

  Object.defineProperty(AppState, 'currentState', { get: () => phone.appState });
  AppState.addEventListener = (_type, listener) => listen(phone.appStateListeners, listener);
  BackHandler.addEventListener = (_type, listener) => listen(phone.backListeners, listener);
  AccessibilityInfo.announceForAccessibility = (text) => record('announcement', text);
  Linking.openSettings = async () => record('systemSettings');
  PermissionsAndroid.check = async () => (await check('calendar')()).granted;
  PermissionsAndroid.request = async () => {
    const blocked = phone.access.calendar === 'denied';
    if (prompt('calendar').granted) return 'granted';
    return blocked ? 'never_ask_again' : 'denied';
  };
}
