import { MINUTE } from '@Constants/durations';

import { onForeground } from './presence';

/** Also calls on a return to the app, whose timers stood still meanwhile. */
export function onEachMinute(listener: () => void) {
  let timer: ReturnType<typeof setTimeout>;
  const wind = () => (timer = setTimeout(tick, MINUTE - (Date.now() % MINUTE)));
  function tick() {
    clearTimeout(timer);
    wind();
    listener();
  }
  wind();
  const stopListening = onForeground(tick);
  return () => {
    clearTimeout(timer);
    stopListening();
  };
}
