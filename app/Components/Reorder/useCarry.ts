import { useEffect } from 'react';
import type { FlatList } from 'react-native-gesture-handler';
import {
  type AnimatedRef,
  scrollTo,
  type SharedValue,
  useAnimatedReaction,
  useFrameCallback,
  useSharedValue,
} from 'react-native-reanimated';

import type { DragValues, Room } from './dragValues';

/** A row is held by its handle or heading, about this far below its top. */
const GRIP = 28;
/** A finger this near the top or the foot scrolls the list, at most so many points a millisecond. */
const EDGE = 64;
const TOP_SPEED = 0.8;
const LONGEST_FRAME = 50;
/** A finger that is held still wanders less than this. */
const TREMOR = 8;

const NO_ROOM: Room = { above: 0, below: 0 };

interface CarryOptions {
  list: AnimatedRef<FlatList>;
  values: DragValues | undefined;
  /** The part of the finger's way that the list's own gesture missed. */
  headStart: SharedValue<number>;
  count: number;
  carrying: boolean;
}

/**
 * Carries a lifted row to any place. The list's own rules go by the row's edges: they scroll as
 * soon as a row is lifted near one, and drop a row short when it is flicked past an end.
 */
export function useCarry({ list, values, headStart, count, carrying }: CarryOptions) {
  const room = useSharedValue(NO_ROOM);
  /** The furthest that the finger has been from where it lifted the row. */
  const travel = useSharedValue({ up: 0, down: 0 });
  const offset = useSharedValue(0);
  const offsetAtLift = useSharedValue(0);
  const { activeIndexAnim, activeCellOffset, spacerIndexAnim, hoverAnim } = values ?? {};
  const { containerSize, scrollViewSize, touchTranslate, isTouchActiveNative } = values ?? {};

  useAnimatedReaction(
    () => {
      const moved = hoverAnim?.value ?? 0;
      if (moved === 0 || (activeIndexAnim?.get() ?? -1) < 0) return undefined;
      if (moved <= -room.get().above) return 0;
      return moved >= room.get().below ? count - 1 : undefined;
    },
    (end) => {
      if (end !== undefined) spacerIndexAnim?.set(end);
    },
  );

  useAnimatedReaction(
    () => (isTouchActiveNative?.get() ? (touchTranslate?.get() ?? 0) + headStart.get() : 0),
    (moved) => {
      const { up, down } = travel.get();
      if (moved < up || moved > down) {
        travel.set({ up: Math.min(up, moved), down: Math.max(down, moved) });
      }
    },
  );

  const edgeScroll = useFrameCallback(({ timeSincePreviousFrame }) => {
    if (!isTouchActiveNative?.get() || !touchTranslate || !activeCellOffset) return;
    const moved = touchTranslate.get() + headStart.get();
    const height = containerSize?.get() ?? 0;
    const finger = activeCellOffset.get() - offsetAtLift.get() + GRIP + moved;
    const stride = (depth: number) =>
      Math.min(1, depth / EDGE) * TOP_SPEED * Math.min(timeSincePreviousFrame ?? 0, LONGEST_FRAME);

    // Only a finger that has moved towards an edge scrolls, and only until that end is in reach.
    const from = offset.get();
    const carried = moved + from - offsetAtLift.get();
    let to = from;
    if (finger < EDGE && moved < travel.get().down - TREMOR && carried > -room.get().above) {
      to = Math.max(0, from - stride(EDGE - finger));
    } else if (
      finger > height - EDGE &&
      moved > travel.get().up + TREMOR &&
      carried < room.get().below
    ) {
      const end = Math.max(from, (scrollViewSize?.get() ?? 0) - height);
      to = Math.min(end, from + stride(finger - height + EDGE));
    }
    if (to === from) return;
    offset.set(to);
    scrollTo(list, 0, to, false);
  }, false);
  useEffect(() => edgeScroll.setActive(carrying), [edgeScroll, carrying]);

  return {
    start(roomAtLift: Room) {
      const scrolled = values?.scrollOffset.get() ?? 0;
      // The list would keep the distance of the last drag, and start this one from there.
      touchTranslate?.set(0);
      room.set(roomAtLift);
      travel.set({ up: 0, down: 0 });
      offset.set(scrolled);
      offsetAtLift.set(scrolled);
    },
    heldStill: () => Math.max(-travel.get().up, travel.get().down) < TREMOR,
  };
}
