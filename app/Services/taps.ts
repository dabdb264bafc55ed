import type { GestureResponderEvent } from 'react-native';
import { create } from 'zustand';

/** The second tap of a double tap comes within this many milliseconds, and this many points. */
export const DOUBLE_TAP = { time: 400, reach: 20 };

export interface Tap {
  x: number;
  y: number;
  time: number;
}

/** The last tap that did something, for as long as a second one may follow it. */
export const useRecentTap = create<Tap | undefined>(() => undefined);

export const rememberTap = (tap: Tap | undefined) => useRecentTap.setState(tap, true);

/** Where and when a finger or a mouse pressed. Undefined for a key or a screen reader. */
export function tapOf(event?: GestureResponderEvent): Tap | undefined {
  const press: Partial<Record<'pageX' | 'pageY' | 'timestamp' | 'detail', number>> =
    event?.nativeEvent ?? {};
  // A browser counts no clicks for a key or a screen reader.
  if (!event || press.pageX === undefined || press.pageY === undefined || press.detail === 0) {
    return undefined;
  }
  return { x: press.pageX, y: press.pageY, time: press.timestamp ?? event.timeStamp };
}

const repeats = (first: Tap, second: Tap) =>
  second.time - first.time < DOUBLE_TAP.time &&
  Math.max(Math.abs(second.x - first.x), Math.abs(second.y - first.y)) < DOUBLE_TAP.reach;

/** False for the second tap of a double tap, which a busy phone delivers before the shield is up. */
export function acceptPress(event?: GestureResponderEvent): boolean {
  const tap = tapOf(event);
  const recent = useRecentTap.getState();
  if (tap && recent && repeats(recent, tap)) return false;
  if (tap) rememberTap(tap);
  return true;
}
