import { useEffect, useReducer, useSyncExternalStore } from 'react';

import { MINUTE } from '@Constants/durations';
import { onEachMinute } from '@Services/Device/clock';

const currentMinute = () => Math.floor(Date.now() / MINUTE);

/** The time of this render. The component renders again each minute, and just after `alsoAt`. */
export function useNow(alsoAt = 0): number {
  const minute = useSyncExternalStore(onEachMinute, currentMinute);
  const [, render] = useReducer((count: number) => count + 1, 0);
  useEffect(() => {
    const wait = alsoAt - Date.now();
    if (wait < 0 || wait >= MINUTE) return;
    const timer = setTimeout(render, wait + 1);
    return () => clearTimeout(timer);
  }, [alsoAt, minute]);
  return Date.now();
}
