import {
  Accuracy,
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  getLastKnownPositionAsync,
  type LocationObject,
  requestForegroundPermissionsAsync,
} from 'expo-location';

import { CALL_TIMEOUT } from '@Constants/durations';
import type { Permission } from '@Types/permission';
import { withDeadline } from '@Utils/deadline';
import type { Point } from '@Utils/geo';

const pointOf = ({ coords }: LocationObject): Point => ({
  latitude: coords.latitude,
  longitude: coords.longitude,
});

export const locationPermission: Permission = {
  check: getForegroundPermissionsAsync,
  ask: requestForegroundPermissionsAsync,
};

export async function lastKnownFix() {
  const fix = await getLastKnownPositionAsync();
  return fix && { point: pointOf(fix), takenAt: fix.timestamp };
}

export async function currentPoint(precision: 'town' | 'street'): Promise<Point> {
  const fix = getCurrentPositionAsync({
    accuracy: precision === 'town' ? Accuracy.Low : Accuracy.High,
    // The weather must not raise a system dialog each time the board opens.
    mayShowUserSettingsDialog: precision === 'street',
  });
  return pointOf(await withDeadline(fix, CALL_TIMEOUT));
}
