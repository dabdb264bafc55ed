import type { DraggableFlatListProps } from 'react-native-draggable-flatlist';
import { useAnimatedReaction } from 'react-native-reanimated';

export type DragValues = Parameters<
  NonNullable<DraggableFlatListProps<unknown>['onAnimValInit']>
>[0];

/**
 * The list moves its gap only while the lifted row overlaps another, so a flick past either end
 * would drop the row short. This sends the gap to that end.
 */
export function useSlotUnderFinger(values: DragValues | undefined, count: number) {
  const { activeIndexAnim, activeCellSize, hoverAnim, spacerIndexAnim } = values ?? {};
  useAnimatedReaction(
    () => {
      const from = activeIndexAnim?.get() ?? -1;
      const rowHeight = activeCellSize?.get() ?? 0;
      if (from < 0 || rowHeight <= 0) return undefined;
      const slot = from + (hoverAnim?.value ?? 0) / rowHeight;
      if (slot <= 0) return 0;
      return slot >= count - 1 ? count - 1 : undefined;
    },
    (end) => {
      if (end !== undefined) spacerIndexAnim?.set(end);
    },
  );
}
