import type { DeviceAlerts, PushService } from '@Types/push';
import { createQueue } from '@Utils/queue';

/** Delivers the reminder from the phone itself, and records its calls in memory. */
export function createLocalPush(alerts: DeviceAlerts): PushService & { calls: string[] } {
  const calls: string[] = [];
  const inTurn = createQueue();
  const record = <Result>(call: string, task: () => Promise<Result>) => {
    calls.push(call);
    return inTurn(task);
  };

  return {
    calls,
    register: () => record('register', async () => (await alerts.permission.ask()).granted),
    schedule: (time) => record(`schedule ${time}`, () => alerts.scheduleDaily(time)),
    cancel: () => record('cancel', alerts.cancelDaily),
    unregister: () => record('unregister', alerts.cancelDaily),
  };
}
