import { useEffect, useRef, useState } from 'react';
import { State } from 'react-native-gesture-handler';

import type { DragValues } from './dragValues';

/** Long enough for the list to have heard of a release, or of its drag starting. */
const GRACE = 150;

/** One lift of one row, from pick-up until it has settled. */
export function useLift<Item>(values: DragValues | undefined) {
  /** The order at pick-up. It stays until the row has settled, though a drop is saved at once. */
  const [heldOrder, setHeldOrder] = useState<Item[]>();
  const stage = useRef<'resting' | 'carried' | 'dropped' | 'abandoned'>('resting');
  const watchdog = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(watchdog.current), []);
  // The list forgets its lifted row only when the order changes.
  useEffect(() => {
    if (!heldOrder && stage.current === 'resting') values?.activeIndexAnim.set(-1);
  }, [heldOrder, values]);

  function start(order: Item[]) {
    clearTimeout(watchdog.current);
    stage.current = 'carried';
    setHeldOrder(order);
  }

  /** The list has no way to abandon a drag, so it is shown a finger that left without moving. */
  function abandon() {
    if (stage.current !== 'carried' || !values) return;
    stage.current = 'abandoned';
    values.isTouchActiveNative.set(true);
    watchdog.current = setTimeout(() => {
      values.touchTranslate.set(0);
      values.isTouchActiveNative.set(false);
    }, GRACE / 3);
  }

  /** The list misses a touch that ends within a frame, or that the system takes away. */
  function noteTouchEnd() {
    if (stage.current !== 'carried') return;
    clearTimeout(watchdog.current);
    watchdog.current = setTimeout(() => {
      // A phone also cancels the touch when it hands it to the drag.
      if (values?.panGestureState.get() !== State.ACTIVE) abandon();
    }, GRACE);
  }

  /** True when the finger let go, and false when the drag was cancelled. */
  function release() {
    if (stage.current !== 'carried') return false;
    clearTimeout(watchdog.current);
    stage.current = values?.panGestureState.get() === State.CANCELLED ? 'abandoned' : 'dropped';
    return stage.current === 'dropped';
  }

  /** True when the rows were left away from their places. */
  function settle() {
    const abandoned = stage.current === 'abandoned';
    stage.current = 'resting';
    setHeldOrder(undefined);
    return abandoned;
  }

  return { heldOrder, start, abandon, noteTouchEnd, release, settle };
}
