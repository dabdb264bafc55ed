import {
  addNotificationResponseReceivedListener,
  AndroidImportance,
  cancelAllScheduledNotificationsAsync,
  getPermissionsAsync,
  type NotificationPermissionsStatus,
  requestPermissionsAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
  setNotificationHandler,
} from 'expo-notifications';
import { Platform } from 'react-native';

import type { DeviceAlerts } from '@Types/push';

const REMINDER_ID = 'morning-reminder';

async function createChannel() {
  if (Platform.OS !== 'android') return;
  await setNotificationChannelAsync(REMINDER_ID, {
    name: 'Morning reminder',
    importance: AndroidImportance.DEFAULT,
  });
}

/** On Android, `granted` stays true when notifications are switched off for the whole app. */
const stateOf = ({ granted, status, canAskAgain }: NotificationPermissionsStatus) => ({
  granted: granted && status !== 'denied',
  canAskAgain,
});

/** Undefined in a browser. */
export const deviceAlerts: DeviceAlerts | undefined = {
  permission: {
    check: () => getPermissionsAsync().then(stateOf),
    // Android 13 shows no prompt until the app has a channel.
    ask: () =>
      createChannel()
        .then(() => requestPermissionsAsync())
        .then(stateOf),
  },

  async scheduleDaily(time) {
    await createChannel();
    setNotificationHandler({
      handleNotification: async () => ({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: false,
        shouldSetBadge: false,
      }),
    });
    await scheduleNotificationAsync({
      // Scheduling under the same id replaces the earlier reminder.
      identifier: REMINDER_ID,
      content: { title: 'Morning Board', body: 'Time for a look at your day.' },
      trigger: {
        type: SchedulableTriggerInputTypes.DAILY,
        hour: Number(time.slice(0, 2)),
        minute: Number(time.slice(3)),
        channelId: REMINDER_ID,
      },
    });
  },

  cancelDaily: () => cancelAllScheduledNotificationsAsync(),

  onTap(listener) {
    const subscription = addNotificationResponseReceivedListener(listener);
    return () => subscription.remove();
  },
};
