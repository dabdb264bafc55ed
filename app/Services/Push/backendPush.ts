import { pushDeviceSchema } from '@morning-board/contract';
import { getCalendars } from 'expo-localization';

import { callBackend, readReply } from '@Services/Backend/client';
import { nullIfNotFound } from '@Services/Backend/failure';
import type { PushService } from '@Types/push';
import { createQueue } from '@Utils/queue';

import { abandon, deviceId, devicePath, removeAbandoned } from './registration';

export const currentTimeZone = () => getCalendars()[0].timeZone ?? 'UTC';

/**
 * Keeps the backend's record of the reminder, which `delivery` sounds on the phone. Nothing
 * waits for the backend or fails with it: its record is renewed at each launch, and expires.
 */
export function createBackendPush(delivery: PushService): PushService {
  const inTurn = createQueue();
  const inBackground = (task: () => Promise<unknown>) => void inTurn(task).catch(() => undefined);
  let unregistrations = 0;

  async function putSchedule(time: string, stillWanted: () => boolean) {
    const put = (id: string) =>
      callBackend({
        method: 'PUT',
        url: `${devicePath(id)}/schedule`,
        data: { time, timeZone: currentTimeZone() },
      });

    const known = deviceId.get();
    if (known && (await put(known).catch(nullIfNotFound))) return;
    if (!stillWanted()) return;

    const { id } = readReply(
      pushDeviceSchema,
      await callBackend({ method: 'POST', url: '/push/devices', data: {} }),
    );
    if (!stillWanted()) return abandon(id);
    deviceId.set(id);
    await put(id);
  }

  return {
    register: delivery.register,

    schedule(time) {
      const asOf = unregistrations;
      const scheduled = delivery.schedule(time);
      inBackground(() => scheduled.then(() => putSchedule(time, () => asOf === unregistrations)));
      return scheduled;
    },

    cancel() {
      inBackground(async () => {
        const id = deviceId.get();
        if (id) await callBackend({ method: 'DELETE', url: `${devicePath(id)}/schedule` });
      });
      return delivery.cancel();
    },

    unregister() {
      unregistrations += 1;
      const id = deviceId.get();
      if (id) abandon(id);
      deviceId.set(undefined);
      inBackground(removeAbandoned);
      return delivery.unregister();
    },
  };
}
