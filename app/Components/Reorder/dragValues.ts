import type { DraggableFlatListProps } from 'react-native-draggable-flatlist';

/** The animated values that the list hands to its owner. */
export type DragValues = Parameters<
  NonNullable<DraggableFlatListProps<unknown>['onAnimValInit']>
>[0];

/** How far a lifted row can go up and down before it stands first or last. */
export interface Room {
  above: number;
  below: number;
}
