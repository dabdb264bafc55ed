import { type ReactElement, type ReactNode, useCallback, useState } from 'react';
import { StyleSheet } from 'react-native';
import DraggableFlatList, { type RenderItemParams } from 'react-native-draggable-flatlist';
import { State } from 'react-native-gesture-handler';

import { announce } from '@Services/Device/announce';
import { thud, tick } from '@Services/Device/haptics';
import { positionText } from '@Utils/actions';
import { moveItem } from '@Utils/lists';

import { useScrollPadding } from '../Screen';
import { SCROLLER_STYLE, useBrowserDrag } from './browserDrag';
import { ReorderRow } from './ReorderRow';
import { type DragValues, useSlotUnderFinger } from './useSlotUnderFinger';

/** Quick enough to be at rest within a quarter of a second. */
const DROP_SPRING = { damping: 36, mass: 0.5, stiffness: 650, energyThreshold: 0.001 };

interface ReorderListProps<Item> {
  /** Prefixes the test ids of rows and handles. */
  name: string;
  items: Item[];
  keyOf: (item: Item) => string;
  titleOf: (item: Item) => string;
  renderContent: (item: Item) => ReactNode;
  /** Stands outside the part of the row that starts a drag. */
  renderControl: (item: Item) => ReactNode;
  onReorder: (items: Item[]) => void;
  header: ReactElement;
  footer: ReactElement;
}

/** A scrolling screen whose rows are ordered by drag, screen reader or keyboard. */
export function ReorderList<Item>(props: ReorderListProps<Item>) {
  const { name, keyOf, titleOf, renderContent, renderControl, onReorder } = props;
  const [values, setValues] = useState<DragValues>();
  /** The order at pick-up. It stays until the row has settled, though a drop is saved at once. */
  const [held, setHeld] = useState<Item[]>();
  const items = held ?? props.items;
  const [cancellations, setCancellations] = useState(0);

  // The list has no way to abandon a drag, so it starts afresh.
  const cancel = useCallback(() => {
    setHeld(undefined);
    setCancellations((count) => count + 1);
  }, []);
  useBrowserDrag(values, cancel);
  useSlotUnderFinger(values, items.length);

  function move(from: number, to: number) {
    const item = items[from];
    if (item === undefined || from === to || to < 0) return;
    onReorder(moveItem(items, from, to));
    announce(positionText(titleOf(item), to, items.length));
  }

  function lift() {
    setHeld(items);
    thud();
    // Only rows that the list counts as visible make room, and a new list may not have counted.
    values?.viewableIndexMin.set(0);
    values?.viewableIndexMax.set(items.length - 1);
  }

  function drop(from: number) {
    if (values?.panGestureState.get() === State.CANCELLED) return cancel();
    thud();
    move(from, values?.spacerIndexAnim.get() ?? from);
  }

  function settle({ from, to }: { from: number; to: number }) {
    setHeld(undefined);
    // The list forgets its lifted row only when the order changes.
    if (from === to) values?.activeIndexAnim.set(-1);
  }

  const renderItem = ({ item, drag, isActive }: RenderItemParams<Item>) => (
    <ReorderRow
      rowId={`${name}-row-${keyOf(item)}`}
      handleId={`${name}-handle-${keyOf(item)}`}
      title={titleOf(item)}
      index={items.indexOf(item)}
      count={items.length}
      lifted={isActive}
      onLift={drag}
      onMove={move}
      control={renderControl(item)}
    >
      {renderContent(item)}
    </ReorderRow>
  );

  return (
    <DraggableFlatList
      key={cancellations}
      data={items}
      keyExtractor={keyOf}
      renderItem={renderItem}
      ListHeaderComponent={props.header}
      ListFooterComponent={props.footer}
      // Until a row is lifted, the list's own scrolling must win the touch.
      activationDistance={held ? 1 : 20}
      animationConfig={DROP_SPRING}
      onAnimValInit={setValues}
      onDragBegin={lift}
      onPlaceholderIndexChange={tick}
      onRelease={drop}
      onDragEnd={settle}
      keyboardShouldPersistTaps="handled"
      showsVerticalScrollIndicator={false}
      containerStyle={styles.fill}
      style={[styles.fill, SCROLLER_STYLE]}
      contentContainerStyle={useScrollPadding()}
    />
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
