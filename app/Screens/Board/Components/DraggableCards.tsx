import { DragList } from '@Components/Reorder/DragList';

import { moveCard } from '../cardActions';
import type { PlacedCard } from '../hooks/useBoardLayout';
import type { CardListProps } from './CardList';
import { openCardMenu } from './CardSlot';

const idOf = ({ module }: PlacedCard) => module.id;

/** One column, in which a held heading lifts its card. */
export function DraggableCards({
  columns: [cards = []],
  renderCard,
  ...list
}: CardListProps & { initialOffset: number }) {
  return (
    <DragList
      {...list}
      testID="board"
      items={cards}
      keyOf={idOf}
      renderRow={({ item, lift, lifted }) => renderCard(item, { lift, lifted })}
      onMove={(from, to) => cards[from] && moveCard(cards[from].module, to)}
      onHold={openCardMenu}
    />
  );
}
