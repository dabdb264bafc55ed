import type { GestureResponderEvent, NativeTouchEvent } from 'react-native';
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

const tapAt = ({ pageX, pageY }: NativeTouchEvent, event: GestureResponderEvent): Tap => ({
  x: pageX,
  y: pageY,
  // A browser spells it the other way.
  time: event.nativeEvent.timestamp ?? event.timeStamp,
});

/** Where and when a finger came down. */
export const tapOfTouch = (event: GestureResponderEvent) =>
  tapAt(event.nativeEvent.touches[0] ?? event.nativeEvent, event);

/** Undefined for a key or a screen reader, whose press has no spot or, in a browser, no clicks. */
function tapOfPress(event?: GestureResponderEvent) {
  const press: Partial<Record<'pageX' | 'detail', number>> = event?.nativeEvent ?? {};
  const byPointer = event && press.pageX !== undefined && press.detail !== 0;
  return byPointer ? tapAt(event.nativeEvent, event) : undefined;
}

const repeats = (first: Tap, second: Tap) =>
  second.time - first.time < DOUBLE_TAP.time &&
  Math.max(Math.abs(second.x - first.x), Math.abs(second.y - first.y)) < DOUBLE_TAP.reach;

/** False for the second tap of a double tap, which a busy phone delivers before the shield is up. */
export function acceptPress(event?: GestureResponderEvent): boolean {
  const tap = tapOfPress(event);
  const recent = useRecentTap.getState();
  if (tap && recent && repeats(recent, tap)) return false;
  if (tap) rememberTap(tap);
  return true;
}
