import { useLayoutEffect, useRef, useState } from 'react';
import { type View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CARD_GAP } from '@Constants/metrics';
import { useWindow } from '@Hooks/useWindow';
import { watchSizes } from '@Utils/sizeWatch';

/** The views that make up the board's height, by name. */
export interface Measured {
  /** Props for the view with that name. */
  track: (name: string) => { ref: (view: View | null) => void; onLayout?: () => void };
  heightOf: (names: string[]) => number;
}

/** Whether a column ends below the screen. Measured before each paint, so the first is right. */
export function useOverflow(columns: string[][], above: string[]) {
  const { top, bottom } = useSafeAreaInsets();
  const room = useWindow().height - top - bottom + CARD_GAP;
  const [overflows, setOverflows] = useState(false);
  const judge = useRef<() => void>(undefined);

  const [measured] = useState((): Measured => {
    const views = new Map<string, View>();
    const { observe, onLayout } = watchSizes(() => judge.current?.());
    const heightOf = (name: string) => views.get(name)?.getBoundingClientRect().height ?? 0;
    return {
      track: (name) => ({
        ref(view) {
          if (!view || view === views.get(name)) return;
          views.set(name, view);
          observe(view);
        },
        onLayout,
      }),
      heightOf: (names) => names.reduce((total, name) => total + heightOf(name), 0),
    };
  });

  useLayoutEffect(() => {
    judge.current = () => {
      const used = measured.heightOf(above);
      // Behind another screen nothing has a size.
      if (used > 0) setOverflows(columns.some((column) => used + measured.heightOf(column) > room));
    };
    judge.current();
  });
  return { overflows, measured };
}
