import { type ReactElement, type Ref, startTransition, useEffect, useRef, useState } from 'react';
import type { RefreshControlProps, ViewStyle } from 'react-native';

import type { DragListHandle, DragRow } from '@Components/Reorder/DragList';
import { useChunk } from '@Hooks/useChunk';
import { keyboardHasFocus } from '@Utils/keys';

import type { PlacedCard } from '../hooks/useBoardLayout';
import { StillCards } from './StillCards';

/** How long the list must have been left alone before it is exchanged. */
const AT_REST_AFTER = 400;

export interface CardListProps {
  ref: Ref<DragListHandle>;
  columns: PlacedCard[][];
  renderCard: (card: PlacedCard, drag?: Pick<DragRow<unknown>, 'lift' | 'lifted'>) => ReactElement;
  header: ReactElement;
  footer: ReactElement;
  contentStyle: ViewStyle;
  refreshControl: ReactElement<RefreshControlProps>;
}

/** A browser starts with still cards, and takes the draggable list once its code has arrived. */
export function CardList(props: CardListProps) {
  const Draggable = useChunk('parts', false).code?.DraggableCards;
  const [exchanged, setExchanged] = useState(Draggable !== undefined);
  const use = useRef({ offset: 0, touched: false, at: 0 }).current;

  useEffect(() => {
    if (!Draggable || exchanged) return;
    const exchangeAtRest = () => {
      if (use.touched || Math.abs(Date.now() - use.at) < AT_REST_AFTER) return;
      // New cards would lose a keyboard's place, and it moves them from their menus.
      if (!keyboardHasFocus()) startTransition(() => setExchanged(true));
    };
    exchangeAtRest();
    const timer = setInterval(exchangeAtRest, AT_REST_AFTER);
    return () => clearInterval(timer);
  }, [Draggable, exchanged, use]);

  if (Draggable && exchanged && props.columns.length === 1) {
    return <Draggable {...props} initialOffset={use.offset} />;
  }
  return (
    <StillCards
      {...props}
      onUse={(change) => {
        Object.assign(use, change, { at: Date.now() });
        // Calls off an exchange that is being prepared.
        setExchanged(false);
      }}
    />
  );
}
