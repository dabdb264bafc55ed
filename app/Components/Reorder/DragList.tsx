import {
  type ReactElement,
  type ReactNode,
  type Ref,
  type RefObject,
  useImperativeHandle,
  useLayoutEffect,
  useReducer,
  useRef,
  useState,
} from 'react';
import { type ScrollViewProps, StyleSheet, View } from 'react-native';
import DraggableFlatList, { type RenderItemParams } from 'react-native-draggable-flatlist';
import type { FlatList } from 'react-native-gesture-handler';
import { useAnimatedRef, useSharedValue } from 'react-native-reanimated';

import { playImpact, playSelection } from '@Services/Device/haptics';

import { ROWS_NOTICE_MOVES, SCROLLER_STYLE, useBrowserDrag } from './browserDrag';
import type { DragValues } from './dragValues';
import { useCarry } from './useCarry';
import { useLift } from './useLift';

/** Quick enough to be at rest within a quarter of a second. */
const DROP_SPRING = { damping: 36, mass: 0.5, stiffness: 650, energyThreshold: 0.001 };
/** Further than any finger goes, so that scrolling and swipes win until a row is lifted. */
const OUT_OF_REACH = 100_000;
/** The least change of width that counts as a new layout. */
const NUDGE = ROWS_NOTICE_MOVES ? StyleSheet.hairlineWidth : 0.05;

export interface DragRow<Item> {
  item: Item;
  index: number;
  lifted: boolean;
  /** Picks the row up with the finger that is on it. */
  lift: () => void;
}

export interface DragListHandle {
  scrollTo: (offset: number, animated?: boolean) => void;
}

export interface DragListProps<Item> extends Pick<
  ScrollViewProps,
  'refreshControl' | 'testID' | 'onLayout' | 'onContentSizeChange'
> {
  ref?: Ref<DragListHandle>;
  items: Item[];
  keyOf: (item: Item) => string;
  /** A row may have any height, and carries the gap below it as its own margin. */
  renderRow: (row: DragRow<Item>) => ReactNode;
  onMove: (from: number, to: number) => void;
  /** The row was lifted and let go without moving. */
  onHold?: (item: Item) => void;
  header?: ReactElement;
  footer?: ReactElement;
  contentStyle?: ScrollViewProps['contentContainerStyle'];
  initialOffset?: number;
  onScroll?: (offset: number) => void;
}

/** A scrolling list whose rows can be dragged to any place. No drag or move remounts a row. */
export function DragList<Item>(props: DragListProps<Item>) {
  const { keyOf, renderRow } = props;
  const list = useAnimatedRef<FlatList>();
  const [values, setValues] = useState<DragValues>();
  const lift = useLift<Item>(values);
  const items = lift.heldOrder ?? props.items;
  const headStart = useSharedValue(0);
  useBrowserDrag(values, headStart, lift.abandon);
  const carry = useCarry({
    list,
    values,
    headStart,
    count: items.length,
    carrying: !!lift.heldOrder,
  });
  const heights = useRef(new Map<string, number>()).current;
  // The list measures and straightens a row only when that row is laid out anew.
  const [nudged, layOutAnew] = useReducer((was: boolean) => !was, false);
  const contentHeight = useRef<number>(undefined);

  const [start] = useState({ x: 0, y: props.initialOffset ?? 0 });
  useLayoutEffect(() => {
    if (start.y === 0) return;
    list.current?.scrollToOffset({ offset: start.y, animated: false });
    values?.scrollOffset.set(start.y);
  }, [list, start, values]);
  useImperativeHandle(props.ref, () => ({
    scrollTo: (offset, animated = false) => list.current?.scrollToOffset({ offset, animated }),
  }));

  /** Only rows that count as visible make room, and the list's own count goes out of date. */
  function countAllAsVisible() {
    values?.viewableIndexMin.set(0);
    values?.viewableIndexMax.set(items.length - 1);
  }

  function pickUp(index: number) {
    const heightOf = (rows: Item[]) =>
      rows.reduce((sum, item) => sum + (heights.get(keyOf(item)) ?? 0), 0);
    carry.start({
      above: heightOf(items.slice(0, index)),
      below: heightOf(items.slice(index + 1)),
    });
    lift.start(items);
    countAllAsVisible();
    playImpact();
  }

  function drop(index: number) {
    const item = items[index];
    if (!lift.release() || item === undefined) return;
    // The list may have changed under the finger, as by an Undo.
    const from = props.items.findIndex((other) => keyOf(other) === keyOf(item));
    const slot = values?.spacerIndexAnim.get() ?? -1;
    if (slot === index && carry.heldStill()) return props.onHold?.(item);
    playImpact();
    const to = Math.min(slot, props.items.length - 1);
    if (from >= 0 && to >= 0 && slot !== index) props.onMove(from, to);
  }

  function resize(width: number, height: number) {
    const pushedRows = height !== (contentHeight.current ?? height);
    if (pushedRows && !ROWS_NOTICE_MOVES) layOutAnew();
    contentHeight.current = height;
    props.onContentSizeChange?.(width, height);
  }

  const renderItem = ({ item, drag, isActive }: RenderItemParams<Item>) => (
    <View onLayout={({ nativeEvent }) => heights.set(keyOf(item), nativeEvent.layout.height)}>
      {renderRow({ item, index: items.indexOf(item), lifted: isActive, lift: drag })}
    </View>
  );

  return (
    <View
      onLayout={props.onLayout}
      onTouchEnd={lift.noteTouchEnd}
      onTouchCancel={lift.noteTouchEnd}
      onPointerUp={lift.noteTouchEnd}
      onPointerCancel={lift.noteTouchEnd}
      style={styles.fill}
    >
      <DraggableFlatList<Item>
        ref={list as RefObject<FlatList<Item> | null>}
        testID={props.testID}
        data={items}
        keyExtractor={keyOf}
        renderItem={renderItem}
        initialNumToRender={Math.max(1, items.length)}
        ListHeaderComponent={props.header}
        ListFooterComponent={props.footer}
        refreshControl={props.refreshControl}
        contentOffset={start}
        activationDistance={lift.heldOrder ? 1 : OUT_OF_REACH}
        autoscrollThreshold={-1}
        dragItemOverflow
        outerScrollOffset={headStart}
        animationConfig={DROP_SPRING}
        onAnimValInit={setValues}
        onDragBegin={pickUp}
        onPlaceholderIndexChange={playSelection}
        onRelease={drop}
        onDragEnd={() => lift.settle() && layOutAnew()}
        onViewableItemsChanged={countAllAsVisible}
        onScrollOffsetChange={props.onScroll}
        onContentSizeChange={resize}
        keyboardShouldPersistTaps="handled"
        showsVerticalScrollIndicator={false}
        containerStyle={styles.fill}
        style={[styles.fill, SCROLLER_STYLE]}
        contentContainerStyle={[props.contentStyle, nudged && styles.nudged]}
      />
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 }, nudged: { marginRight: NUDGE } });
