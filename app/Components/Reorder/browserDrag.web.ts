import { useEffect, useEffectEvent } from 'react';
import type { SharedValue } from 'react-native-reanimated';

import type { DragValues } from './dragValues';

export const HANDLE_STYLE = { touchAction: 'none', cursor: 'grab', userSelect: 'none' };

/** Otherwise a row that is measured while the list is scrolled is out by the scrolled distance. */
export const SCROLLER_STYLE = { position: 'static', transform: 'none' };

export const ROWS_NOTICE_MOVES = false;

/**
 * Keeps the browser from scrolling under a lifted row, and lets Escape put the row back. Keeps
 * `headStart` at how far the pointer went before the list began to follow it.
 */
export function useBrowserDrag(
  values: DragValues | undefined,
  headStart: SharedValue<number>,
  abandon: () => void,
) {
  const putBack = useEffectEvent(abandon);

  useEffect(() => {
    if (!values) return;
    const listening = new AbortController();
    const { signal } = listening;
    const first = { signal, capture: true, passive: false };
    const lifted = () => values.activeIndexAnim.get() >= 0;
    let pressedAt = 0;

    function press({ clientY, isPrimary }: PointerEvent) {
      if (!isPrimary) return;
      pressedAt = clientY;
      headStart.set(0);
    }
    const follow = ({ clientY, isPrimary, buttons }: PointerEvent) =>
      isPrimary &&
      buttons > 0 &&
      lifted() &&
      !values.disabled.get() &&
      headStart.set(clientY - pressedAt - values.touchTranslate.get());

    window.addEventListener('pointerdown', press, first);
    window.addEventListener('pointermove', follow, { signal });
    window.addEventListener('touchmove', (event) => lifted() && event.preventDefault(), first);
    window.addEventListener('keydown', ({ key }) => key === 'Escape' && putBack(), first);
    return () => listening.abort();
  }, [values, headStart]);
}
