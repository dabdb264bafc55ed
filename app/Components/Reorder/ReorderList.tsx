import type { ReactNode } from 'react';

import { announce } from '@Services/Device/announce';
import { positionText } from '@Utils/actions';
import { moveItem } from '@Utils/lists';

import { useScrollPadding } from '../Screen';
import { DragList, type DragListProps } from './DragList';
import { ReorderRow } from './ReorderRow';

interface ReorderListProps<Item> extends Omit<DragListProps<Item>, 'renderRow' | 'onMove'> {
  /** Prefixes the test ids of rows and handles. */
  name: string;
  titleOf: (item: Item) => string;
  renderContent: (item: Item) => ReactNode;
  /** Stands outside the part of the row that starts a drag. */
  renderControl: (item: Item) => ReactNode;
  onReorder: (items: Item[]) => void;
}

/** A scrolling screen of rows with handles, ordered by drag, screen reader or keyboard. */
export function ReorderList<Item>(props: ReorderListProps<Item>) {
  const { name, titleOf, renderContent, renderControl, onReorder, ...list } = props;
  const { items, keyOf } = list;

  function move(from: number, to: number) {
    const item = items[from];
    if (item === undefined) return;
    onReorder(moveItem(items, from, to));
    announce(positionText(titleOf(item), to, items.length));
  }

  return (
    <DragList
      contentStyle={useScrollPadding()}
      {...list}
      onMove={move}
      renderRow={({ item, index, lifted, lift }) => (
        <ReorderRow
          rowId={`${name}-row-${keyOf(item)}`}
          handleId={`${name}-handle-${keyOf(item)}`}
          title={titleOf(item)}
          index={index}
          count={items.length}
          lifted={lifted}
          onLift={lift}
          onMove={move}
          control={renderControl(item)}
        >
          {renderContent(item)}
        </ReorderRow>
      )}
    />
  );
}
