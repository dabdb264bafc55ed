import { type ReactNode, useMemo } from 'react';
import { SafeAreaFrameContext, SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { useWindow } from '@Hooks/useWindow';

/** `public/index.html` hands the insets to the root's scroll padding, where a script can read them. */
function measure(width: number, height: number) {
  const style = getComputedStyle(document.documentElement);
  const inset = (side: string) => parseFloat(style.getPropertyValue(`scroll-padding-${side}`)) || 0;
  return {
    frame: { x: 0, y: 0, width, height },
    insets: {
      top: inset('top'),
      right: inset('right'),
      bottom: inset('bottom'),
      left: inset('left'),
    },
  };
}

/** The library's provider measures only after the first render, which would then jump. */
export function SafeAreaRoot({ children }: { children: ReactNode }) {
  const { width, height } = useWindow();
  const { frame, insets } = useMemo(() => measure(width, height), [width, height]);
  return (
    <SafeAreaFrameContext value={frame}>
      <SafeAreaInsetsContext value={insets}>{children}</SafeAreaInsetsContext>
    </SafeAreaFrameContext>
  );
}
