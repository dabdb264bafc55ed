import type { Permission } from './permission';

export interface PushService {
  /** False when the user refuses notifications. */
  register(): Promise<boolean>;
  /** Replaces the daily reminder with one at this local HH:mm. */
  schedule(time: string): Promise<void>;
  cancel(): Promise<void>;
  unregister(): Promise<void>;
}

export interface DeviceAlerts {
  permission: Permission;
  scheduleDaily(time: string): Promise<void>;
  cancelDaily(): Promise<void>;
  /** Returns a function that stops listening. */
  onTap(listener: () => void): () => void;
}
