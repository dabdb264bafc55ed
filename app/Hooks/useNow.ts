import { useSyncExternalStore } from 'react';

import { MINUTE } from '@Constants/durations';
import { onForeground } from '@Services/Device/presence';

const currentMinute = () => Math.floor(Date.now() / MINUTE);

function onEachMinute(listener: () => void) {
  let timer: ReturnType<typeof setTimeout>;
  const tick = () => {
    clearTimeout(timer);
    timer = setTimeout(tick, MINUTE - (Date.now() % MINUTE));
    listener();
  };
  tick();
  const stopListening = onForeground(tick);
  return () => {
    clearTimeout(timer);
    stopListening();
  };
}

/** The time of this render. The component renders again when the minute changes. */
export function useNow(): number {
  useSyncExternalStore(onEachMinute, currentMinute);
  return Date.now();
}
