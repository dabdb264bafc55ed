import { useEffect } from 'react';

import type { DragValues } from './useSlotUnderFinger';

export const HANDLE_STYLE = { touchAction: 'none', cursor: 'grab', userSelect: 'none' };

/** Otherwise a row that is measured while the list is scrolled is out by the scrolled distance. */
export const SCROLLER_STYLE = { position: 'static', transform: 'none' };

/** Keeps the browser from scrolling under a lifted row, and lets Escape put the row back. */
export function useBrowserDrag(values: DragValues | undefined, cancel: () => void) {
  useEffect(() => {
    const listening = new AbortController();
    const options = { signal: listening.signal, capture: true, passive: false };
    const lifted = () => values !== undefined && values.activeIndexAnim.get() >= 0;

    window.addEventListener('touchmove', (event) => lifted() && event.preventDefault(), options);
    window.addEventListener('pointercancel', () => lifted() && cancel(), options);
    window.addEventListener(
      'keydown',
      ({ key }) => key === 'Escape' && lifted() && cancel(),
      options,
    );
    return () => listening.abort();
  }, [values, cancel]);
}
